// Not implemented yet: these exports reserve the routes.
export function SettingsScreen(): null {
  return null;
}

export function PrivacyScreen(): null {
  return null;
}
