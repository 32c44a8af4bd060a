import { setTimeZone } from '@test/setTimeZone';

import {
  countDaysBetween,
  getCutoffTimestamp,
  parseCalendarDate,
  toCalendarDate,
} from './calendarDate';

it.each(['Pacific/Honolulu', 'Pacific/Auckland', 'Pacific/Kiritimati'])(
  'round-trips a calendar date in %s',
  timeZone => {
    setTimeZone(timeZone);

    expect(toCalendarDate(parseCalendarDate('2021-11-02'))).toBe('2021-11-02');
  },
);

describe('countDaysBetween', () => {
  it('counts one day across local midnight', () => {
    setTimeZone('Pacific/Honolulu');

    expect(
      countDaysBetween('2026-06-15T09:59:00.000Z', '2026-06-15T10:01:00.000Z'),
    ).toBe(1);
  });

  it('counts a 23-hour daylight saving day as one day', () => {
    setTimeZone('America/New_York');

    expect(countDaysBetween(new Date(2026, 2, 8), new Date(2026, 2, 9))).toBe(
      1,
    );
  });

  it('returns 0 when end precedes start', () => {
    expect(countDaysBetween(new Date(2026, 2, 9), new Date(2026, 2, 1))).toBe(
      0,
    );
  });
});

it('puts a cutoff of one day at the last local midnight', () => {
  setTimeZone('Pacific/Auckland');

  expect(getCutoffTimestamp(new Date(2026, 5, 15, 9), 1)).toBe(
    '2026-06-14T12:00:00.000Z',
  );
});
