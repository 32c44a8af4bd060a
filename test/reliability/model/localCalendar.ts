// Uses Intl with an explicit zone, where the app uses date-fns and the process's zone.

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// Every zone's UTC offset is a multiple of this.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

const dateFormats: Record<string, Intl.DateTimeFormat> = {};

export function addMilliseconds(timestamp: string, milliseconds: number) {
  return new Date(Date.parse(timestamp) + milliseconds).toISOString();
}

/** Returns `YYYY-MM-DD`, which is how the `sv` locale writes dates. */
export function getLocalDate(timestamp: string, timeZone: string) {
  dateFormats[timeZone] ??= new Intl.DateTimeFormat('sv', { timeZone });
  return dateFormats[timeZone].format(Date.parse(timestamp));
}

export function getLocalMonth(timestamp: string, timeZone: string) {
  return getLocalDate(timestamp, timeZone).slice(0, 7);
}

/** Counts local calendar days since 1970-01-01. */
export function getDayNumber(timestamp: string, timeZone: string) {
  return Date.parse(getLocalDate(timestamp, timeZone)) / DAY_MS;
}

export function formatDayNumber(dayNumber: number) {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function addMonths(month: string, monthCount: number) {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

export function countMillisecondsToNextDay(now: string, timeZone: string) {
  const today = getLocalDate(now, timeZone);
  let milliseconds = -(Date.parse(now) % QUARTER_HOUR_MS);
  while (getLocalDate(addMilliseconds(now, milliseconds), timeZone) <= today) {
    milliseconds += QUARTER_HOUR_MS;
  }
  return milliseconds;
}
