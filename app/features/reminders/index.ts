// Not implemented yet: these exports reserve the routes.
export function useReminders(): null {
  return null;
}

export function ReminderOffer(): null {
  return null;
}
