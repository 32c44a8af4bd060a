import type { CalendarMonth } from './calendarDate';

export const DISPOSAL_METHODS = [
  'donated',
  'sold',
  'given_away',
  'recycled',
  'thrown_out',
] as const;

export type DisposalMethod = (typeof DISPOSAL_METHODS)[number];

/** How many items were organized in one local month with one method. */
export type MonthlyDisposalCount = {
  month: CalendarMonth;
  disposalMethod: DisposalMethod | 'unspecified';
  itemCount: number;
};
