import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

/** `YYYY-MM-DD`. It has no time zone, so it reads the same everywhere. */
export type CalendarDate = string;

/** `YYYY-MM`. */
export type CalendarMonth = string;

/** A UTC instant in the format of `Date.toISOString`, which sorts as text. */
export type Timestamp = string;

export function toCalendarDate(instant: Date | Timestamp): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toCalendarMonth(instant: Date | Timestamp): CalendarMonth {
  return lightFormat(instant, 'yyyy-MM');
}

/** Returns local noon, because daylight saving can skip midnight. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00:00`);
}

/** Counts local calendar days from `start` to `end`, never below 0. */
export function countDaysBetween(
  start: Date | Timestamp,
  end: Date | Timestamp,
): number {
  return Math.max(0, differenceInCalendarDays(end, start));
}

/** Timestamps below the result are at least `dayCount` calendar days before `now`. */
export function getCutoffTimestamp(now: Date, dayCount: number): Timestamp {
  return startOfDay(addDays(now, 1 - dayCount)).toISOString();
}
