// Not implemented yet: these exports reserve the routes.
export function ItemDetailScreen(): null {
  return null;
}

export function PhotoViewerScreen(): null {
  return null;
}
