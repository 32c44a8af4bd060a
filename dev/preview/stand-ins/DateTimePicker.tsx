// Not implemented yet.
export function DateTimePicker(): null {
  return null;
}
