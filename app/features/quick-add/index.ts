// Not implemented yet: these exports reserve the routes.
export function QuickAddScreen(): null {
  return null;
}

export function UnnamedPhotosNotice(): null {
  return null;
}
