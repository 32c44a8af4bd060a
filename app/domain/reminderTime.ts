import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { type CalendarDate, toCalendarDate } from './calendarDate';

// A date without a daylight saving transition, on which every time of day exists.
const REFERENCE_DATE = '2025-01-15';

/** Returns the instant of the local time `timeHHmm` on `date`. */
export function parseReminderTime(
  timeHHmm: string,
  date: CalendarDate = REFERENCE_DATE,
): Date {
  return parseISO(`${date}T${timeHHmm}`);
}

/** "20:00" */
export function toReminderTime(instant: Date): string {
  return lightFormat(instant, 'HH:mm');
}

/** "8:00 PM" */
export function formatReminderTime(timeHHmm: string): string {
  return lightFormat(parseReminderTime(timeHHmm), 'h:mm a');
}

/** Returns the date of the first `timeHHmm` after `now`: today or tomorrow. */
export function getNextReminderDate(timeHHmm: string, now: Date): CalendarDate {
  const today = toCalendarDate(now);
  return parseReminderTime(timeHHmm, today) > now
    ? today
    : toCalendarDate(addDays(now, 1));
}
