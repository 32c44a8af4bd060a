import { countDaysBetween } from '@app/domain/calendarDate';
import { formatShortDate, formatTimeAgo } from '@app/domain/formatting';
import type { ItemSummary } from '@app/domain/itemList';

/** "let go Jan 4", "used 12 days ago" or "added 8 months ago" */
export function describeItemActivity(item: ItemSummary, today: Date): string {
  if (item.organizedAt) {
    return `let go ${formatShortDate(new Date(item.organizedAt), today)}`;
  }
  const dayCount = countDaysBetween(item.lastUsedAt ?? item.createdAt, today);
  return `${item.lastUsedAt ? 'used' : 'added'} ${formatTimeAgo(dayCount)}`;
}
