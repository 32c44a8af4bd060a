// Not implemented yet: these exports reserve the routes.
export function StatsScreen(): null {
  return null;
}
