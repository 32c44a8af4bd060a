import { format } from 'date-fns/format';

const DAYS_PER_YEAR = 365;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;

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

/** "today", "12 days ago", "8 months ago", "2 years ago". Rounds down. */
export function formatTimeAgo(dayCount: number): string {
  if (dayCount >= DAYS_PER_YEAR) {
    return `${pluralize(Math.floor(dayCount / DAYS_PER_YEAR), 'year')} ago`;
  }
  if (dayCount >= DAYS_PER_MONTH) {
    return `${pluralize(Math.floor(dayCount / DAYS_PER_MONTH), 'month')} ago`;
  }
  return formatDaysAgo(dayCount);
}

/** "Nov 2, 2021" */
export function formatDate(date: Date): string {
  return format(date, 'MMM d, yyyy');
}

/** "November 2, 2021" */
export function formatLongDate(date: Date): string {
  return format(date, 'MMMM d, yyyy');
}

/** "Nov 2" in the year of `today`, otherwise "Nov 2, 2021". */
export function formatShortDate(date: Date, today: Date): string {
  return date.getFullYear() === today.getFullYear()
    ? format(date, 'MMM d')
    : formatDate(date);
}
