import { subMonths } from 'date-fns/subMonths';

import { toCalendarMonth } from '@app/domain/calendarDate';
import {
  DISPOSAL_MONTH_COUNT,
  type DisposalSummary,
  mergeStatusCounts,
  type OldestUnusedItem,
  type Stats,
  summarizeDisposals,
} from '@app/domain/stats';
import type { SqlDatabase } from '@app/services/SqlDatabase';

import { queryFirstRow, sql } from '../sql';
import { listMonthDisposalCounts } from './disposalRepository';
import { buildReviewableClause } from './dueRepository';
import { getOwnedValue } from './itemRepository';
import { listSpaceSummaries } from './spaceRepository';

function findOldestUnusedItem(
  database: SqlDatabase,
): Promise<OldestUnusedItem | null> {
  return queryFirstRow(
    database,
    sql`SELECT id, name, photoPath, unusedSince ${buildReviewableClause(null)}
      ORDER BY unusedSince, id LIMIT 1`,
  );
}

async function getDisposalSummary(
  database: SqlDatabase,
  now: Date,
): Promise<DisposalSummary> {
  const monthDates = Array.from({ length: DISPOSAL_MONTH_COUNT }, (_, index) =>
    subMonths(now, DISPOSAL_MONTH_COUNT - 1 - index),
  );
  const counts = await listMonthDisposalCounts(database, monthDates);
  return summarizeDisposals(monthDates.map(toCalendarMonth), counts);
}

export async function getStats(
  database: SqlDatabase,
  now: Date,
): Promise<Stats> {
  const [spaces, oldestUnusedItem, ownedValue, disposals] = await Promise.all([
    listSpaceSummaries(database),
    findOldestUnusedItem(database),
    getOwnedValue(database, null),
    getDisposalSummary(database, now),
  ]);
  return {
    spaces,
    statusCounts: mergeStatusCounts(spaces),
    organizedThisMonthCount: disposals.monthTotals.at(-1)?.itemCount ?? 0,
    oldestUnusedItem,
    ownedValue,
    disposals,
  };
}
