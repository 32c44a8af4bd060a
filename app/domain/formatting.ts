import { format } from 'date-fns/format';

const countFormat = new Intl.NumberFormat('en-US');

/** "1,893" */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** "1 item", "1,893 items" */
export function pluralize(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** "today", "1 day ago", "412 days ago" */
export function formatDaysAgo(dayCount: number): string {
  return dayCount === 0 ? 'today' : `${pluralize(dayCount, 'day')} ago`;
}

/** "Nov 2, 2021" */
export function formatDate(date: Date): string {
  return format(date, 'MMM d, yyyy');
}

/** "Nov 2" in the year of `today`, otherwise "Nov 2, 2021". */
export function formatShortDate(date: Date, today: Date): string {
  return date.getFullYear() === today.getFullYear()
    ? format(date, 'MMM d')
    : formatDate(date);
}
