import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import {
  type CalendarDate,
  parseCalendarDate,
  type Timestamp,
  toCalendarDate,
} from '../calendarDate';
import { normalizeCell } from './cellText';
import type { CellFormat, CellParser, Readings } from './columnValues';

const DATE_ORDERS: CellFormat[] = ['day_first', 'month_first', 'year_first'];
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MIN_YEAR = 1800;
const MAX_SHORT_YEAR_LEAD = 10;
const SERIAL_NUMBER_EPOCH = '1899-12-30';

const ZONED_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d(:?\d\d)?)$/;
const MIDNIGHT_PATTERN = /[T ]00:00:00/;
// Twelve digits that start with 1 or 2 are more likely yyyyMMddHHmm.
const EPOCH_MILLISECONDS_PATTERN = /^(\d{13}|[3-9]\d{11})(\.0+)?$/;
const EPOCH_SECONDS_PATTERN = /^1\d{9}(\.0+)?$/;
const SERIAL_NUMBER_PATTERN = /^[2-6]\d{4}([.,]\d+)?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_PATTERN = /( at |[ t])\d\d?:\d\d.*$/;
const ORDINAL_SUFFIX_PATTERN = /(\d)(st|nd|rd|th)( of)?\b/;
const SEPARATOR_PATTERN = /[\s,./\-–年月日년월일]+/;

function readInEveryOrder<Value>(value: Value | null): Readings<Value> {
  return { day_first: value, month_first: value, year_first: value };
}

function expandYear(yearText: string, now: Date): number {
  if (yearText.length !== 2) {
    return Number(yearText);
  }
  const year = 2000 + Number(yearText);
  return year > now.getFullYear() + MAX_SHORT_YEAR_LEAD ? year - 100 : year;
}

/** Returns 1 to 12 for a month's name or abbreviation, and 0 for other words. */
function parseMonth(monthText: string): number {
  return monthText.length <= 2
    ? Number(monthText)
    : MONTH_NAMES.findIndex(name => name.startsWith(monthText)) + 1;
}

function buildDate(
  [yearText, monthText, dayText]: [string, string, string],
  now: Date,
): CalendarDate | null {
  if (!/^(\d\d){1,2}$/.test(yearText) || !/^\d\d?$/.test(dayText)) {
    return null;
  }
  const year = expandYear(yearText, now);
  const month = parseMonth(monthText);
  return year >= MIN_YEAR && isExists(year, month - 1, Number(dayText))
    ? `${year}-${String(month).padStart(2, '0')}-${dayText.padStart(2, '0')}`
    : null;
}

function splitDate(text: string): string[] {
  return normalizeCell(text)
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '$1')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .split(SEPARATOR_PATTERN)
    .filter(part => part !== '');
}

function parseWrittenDate(text: string, now: Date): Readings<CalendarDate> {
  if (SERIAL_NUMBER_PATTERN.test(text)) {
    const epoch = parseCalendarDate(SERIAL_NUMBER_EPOCH);
    return readInEveryOrder(toCalendarDate(addDays(epoch, parseInt(text, 10))));
  }
  const [first, second, third, ...extraParts] = splitDate(text);
  if (!first || !second || !third || extraParts.length > 0) {
    return {};
  }
  const dayFirst = buildDate([third, second, first], now);
  const monthFirst = buildDate([third, first, second], now);
  const yearFirst = buildDate([first, second, third], now);
  // A leading full year or a month name fixes the order of this cell only.
  return first.length > 2 || second.length > 2
    ? readInEveryOrder(dayFirst ?? monthFirst ?? yearFirst)
    : { day_first: dayFirst, month_first: monthFirst, year_first: yearFirst };
}

function parseInstant(text: string): Date | null {
  if (EPOCH_MILLISECONDS_PATTERN.test(text)) {
    return new Date(Number(text));
  }
  if (EPOCH_SECONDS_PATTERN.test(text)) {
    return new Date(Number(text) * 1000);
  }
  const instant = ZONED_TIME_PATTERN.test(text) ? parseISO(text) : null;
  return instant && isValid(instant) && instant.getFullYear() >= MIN_YEAR
    ? instant
    : null;
}

export const CALENDAR_DATE_PARSER: CellParser<CalendarDate> = {
  formats: DATE_ORDERS,
  parseCell(text, now) {
    // Exporters write a plain date as midnight UTC, which is the previous day in America.
    const instant = MIDNIGHT_PATTERN.test(text) ? null : parseInstant(text);
    return instant
      ? readInEveryOrder(toCalendarDate(instant))
      : parseWrittenDate(text, now);
  },
};

/** A date without a time zone becomes local noon. */
export const TIMESTAMP_PARSER: CellParser<Timestamp> = {
  formats: DATE_ORDERS,
  parseCell(text, now) {
    const instant = parseInstant(text);
    if (instant) {
      return readInEveryOrder(instant.toISOString());
    }
    return Object.fromEntries(
      Object.entries(parseWrittenDate(text, now)).map(([order, date]) => [
        order,
        date && parseCalendarDate(date).toISOString(),
      ]),
    );
  },
};
