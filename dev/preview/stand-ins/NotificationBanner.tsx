// Not implemented yet.
export function NotificationBanner(): null {
  return null;
}
