import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import {
  type CalendarDate,
  countDaysBetween,
  parseCalendarDate,
} from '@app/domain/calendarDate';
import {
  formatDaysAgo,
  formatLongDate,
  pluralize,
} from '@app/domain/formatting';
import type { ReviewItem } from '@app/domain/review';

export function describeReason(
  { reason, lastReviewedAt, lastUsedAt, createdAt }: ReviewItem,
  today: Date,
): string {
  const ageInDays = countDaysBetween(createdAt, today);
  if (reason === 'held_long') {
    return lastReviewedAt
      ? `Last checked ${formatDaysAgo(countDaysBetween(lastReviewedAt, today))}`
      : `Not checked in ${pluralize(ageInDays, 'day')}`;
  }
  if (lastUsedAt) {
    return `Last used ${formatDaysAgo(countDaysBetween(lastUsedAt, today))}`;
  }
  return ageInDays === 0
    ? 'No use recorded'
    : `No use recorded in ${pluralize(ageInDays, 'day')}`;
}

function describeNextDueDate(dueDate: CalendarDate, today: Date): string {
  const date = parseCalendarDate(dueDate);
  if (countDaysBetween(today, date) === 1) {
    return 'The next item is due tomorrow.';
  }
  const dateText = isSameYear(date, today)
    ? format(date, 'MMMM d')
    : formatLongDate(date);
  return `The next item is due on ${dateText}.`;
}

export function describeEmptyQueue(
  reviewedTodayCount: number,
  nextDueDate: CalendarDate | null,
  today: Date,
): string {
  const nextDueText = nextDueDate
    ? describeNextDueDate(nextDueDate, today)
    : 'Nothing else is coming up.';
  return reviewedTodayCount === 0
    ? nextDueText
    : `You made ${pluralize(reviewedTodayCount, 'decision')} today.\n${nextDueText}`;
}
