// Not implemented yet: these exports reserve the routes.
export function BackupScreen(): null {
  return null;
}

export function RestoreBackupButton(): null {
  return null;
}
