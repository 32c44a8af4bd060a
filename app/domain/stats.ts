import type { CalendarMonth, Timestamp } from './calendarDate';
import { DISPOSAL_METHODS, type MonthlyDisposalCount } from './disposal';
import type { Item } from './item';
import type { SpaceSummary } from './space';
import {
  createEmptyStatusCounts,
  ITEM_STATUSES,
  type StatusCounts,
} from './status';

export const DISPOSAL_MONTH_COUNT = 12;

export type OldestUnusedItem = Pick<Item, 'id' | 'name' | 'photoPath'> & {
  unusedSince: Timestamp;
};

export type MonthTotal = Omit<MonthlyDisposalCount, 'disposalMethod'>;

export type DisposalSummary = {
  itemCount: number;
  /** Oldest first, including the months with no items. */
  monthTotals: MonthTotal[];
  /** Only the methods with items. */
  methodTotals: Omit<MonthlyDisposalCount, 'month'>[];
};

export type Stats = {
  spaces: SpaceSummary[];
  statusCounts: StatusCounts;
  organizedThisMonthCount: number;
  oldestUnusedItem: OldestUnusedItem | null;
  /** Scaled by `PRICE_SCALE`. Null if no item has a price. */
  ownedValue: number | null;
  disposals: DisposalSummary;
};

export function mergeStatusCounts(spaces: SpaceSummary[]): StatusCounts {
  const counts = createEmptyStatusCounts();
  for (const { statusCounts } of spaces) {
    for (const status of ITEM_STATUSES) {
      counts[status] += statusCounts[status];
    }
  }
  return counts;
}

function sumItemCounts(counts: MonthlyDisposalCount[]): number {
  return counts.reduce((sum, { itemCount }) => sum + itemCount, 0);
}

export function summarizeDisposals(
  months: CalendarMonth[],
  counts: MonthlyDisposalCount[],
): DisposalSummary {
  return {
    itemCount: sumItemCounts(counts),
    monthTotals: months.map(month => ({
      month,
      itemCount: sumItemCounts(counts.filter(count => count.month === month)),
    })),
    methodTotals: [...DISPOSAL_METHODS, 'unspecified' as const]
      .map(disposalMethod => ({
        disposalMethod,
        itemCount: sumItemCounts(
          counts.filter(count => count.disposalMethod === disposalMethod),
        ),
      }))
      .filter(({ itemCount }) => itemCount > 0),
  };
}
