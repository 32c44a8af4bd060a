import { setTimeZone } from '@test/setTimeZone';

import {
  formatReminderTime,
  getNextReminderDate,
  parseReminderTime,
} from './reminderTime';

it.each([
  ['2026-06-15T19:59:59Z', '2026-06-15'],
  ['2026-06-15T20:00:00Z', '2026-06-16'],
  ['2026-12-31T23:00:00Z', '2027-01-01'],
])('at %s, the next 20:00 reminder is on %s', (now, expectedDate) => {
  expect(getNextReminderDate('20:00', new Date(now))).toBe(expectedDate);
});

it('finds the next reminder date in the local time zone', () => {
  setTimeZone('Asia/Seoul');

  expect(getNextReminderDate('20:00', new Date('2026-06-15T12:00:00Z'))).toBe(
    '2026-06-16',
  );
});

it('moves a time that daylight saving skips to the following hour', () => {
  setTimeZone('America/New_York');

  expect(parseReminderTime('02:30', '2026-03-08')).toEqual(
    new Date('2026-03-08T03:30:00-04:00'),
  );
});

it.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['20:00', '8:00 PM'],
])('formats %s as %s', (timeHHmm, expectedText) => {
  expect(formatReminderTime(timeHHmm)).toBe(expectedText);
});
