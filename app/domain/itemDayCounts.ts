import { countDaysBetween, parseCalendarDate } from './calendarDate';
import type { Item } from './item';

/** Counts from `purchaseDate ?? createdAt`. The count stops when the item is organized. */
export function countHeldDays(item: Item, today: Date): number {
  const start = item.purchaseDate
    ? parseCalendarDate(item.purchaseDate)
    : item.createdAt;
  return countDaysBetween(start, item.organizedAt ?? today);
}

/** Returns null if no use is recorded. */
export function countDaysSinceUse(item: Item, today: Date): number | null {
  return item.lastUsedAt === null
    ? null
    : countDaysBetween(item.lastUsedAt, today);
}
