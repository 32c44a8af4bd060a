import { addDays } from 'date-fns/addDays';

import {
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from './calendarDate';
import { formatCount } from './formatting';
import { getNextReminderDate, parseReminderTime } from './reminderTime';

/** iOS keeps at most 64 pending notifications. */
export const REMINDER_DAY_COUNT = 60;

/** The future due counts, assuming that no item is written. */
export type DueForecast = {
  firstDueDate: CalendarDate;
  /** The count of each consecutive day from `firstDueDate`. */
  dueCounts: number[];
  /** The count once every item that can fall due has done so. */
  finalDueCount: number;
};

export type PlannedReminder =
  | { type: 'daily'; timeHHmm: string; body: string }
  | { type: 'dated'; triggerDate: Date; body: string };

// The product's wording is the same for a count of 1.
function formatReminderBody(dueCount: number): string {
  return `${formatCount(dueCount)} items are waiting for a decision.`;
}

/**
 * Plans one repeating reminder if its body stays correct from the next `timeHHmm` on,
 * and otherwise one dated reminder for each day of `forecast`.
 */
export function planReminders(
  { firstDueDate, dueCounts, finalDueCount }: DueForecast,
  timeHHmm: string,
  now: Date,
): PlannedReminder[] {
  const isDueAtNextReminder =
    firstDueDate === getNextReminderDate(timeHHmm, now);
  if (isDueAtNextReminder && dueCounts[0] === finalDueCount) {
    return [
      { type: 'daily', timeHHmm, body: formatReminderBody(finalDueCount) },
    ];
  }
  return dueCounts.map((dueCount, dayOffset) => {
    const date = addDays(parseCalendarDate(firstDueDate), dayOffset);
    return {
      type: 'dated',
      triggerDate: parseReminderTime(timeHHmm, toCalendarDate(date)),
      body: formatReminderBody(dueCount),
    };
  });
}
