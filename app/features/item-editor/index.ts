// Not implemented yet: these exports reserve the routes.
export function ItemEditorScreen(): null {
  return null;
}

export function useDraftRestore(): null {
  return null;
}
