// Not implemented yet: these exports reserve the routes.
export function SpreadsheetImportScreen(): null {
  return null;
}

export function SpreadsheetSection(): null {
  return null;
}
