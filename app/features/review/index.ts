// Not implemented yet: these exports reserve the routes.
export function ReviewScreen(): null {
  return null;
}

export function SpaceReviewScreen(): null {
  return null;
}
