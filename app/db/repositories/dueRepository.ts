import { addDays } from 'date-fns/addDays';

import {
  type CalendarDate,
  getCutoffTimestamp,
  toCalendarDate,
} from '@app/domain/calendarDate';
import type { QueueName } from '@app/domain/review';
import type { Settings } from '@app/domain/settings';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import { queryFirstRow, queryNumber, sql } from '../sql';
import { buildSpaceCondition } from './itemRepository';
import { getSettings } from './settingsRepository';

// Rising upper bounds of the search for a due date, which is usually near. The last is far above
// the day settings' maximum, because timestamps lie in the future after the clock moves back.
const MAX_DAY_OFFSETS = [0, 16, 256, 30_000];

export type DueCriteria = Pick<
  Settings,
  'reviewIntervalDays' | 'unusedThresholdDays'
> & {
  /** The rule is evaluated for the local calendar day of this instant. */
  date: Date;
  /** Null means every space. */
  spaceId: string | null;
};

export async function getDueCriteria(
  database: SqlDatabase,
  date: Date,
  spaceId: string | null = null,
): Promise<DueCriteria> {
  const { reviewIntervalDays, unusedThresholdDays } =
    await getSettings(database);
  return { reviewIntervalDays, unusedThresholdDays, date, spaceId };
}

function buildSpaceItemsClause(spaceId: string | null): SqlStatement {
  return sql`FROM items INDEXED BY items_by_last_use WHERE ${buildSpaceCondition(spaceId)}`;
}

/** Builds the `FROM … WHERE …` clause of the items that can be reviewed, due or not. */
export function buildReviewableClause(spaceId: string | null): SqlStatement {
  return sql`${buildSpaceItemsClause(spaceId)} AND status IN ('stored', 'to_organize')`;
}

/**
 * The only definition of the due rule, as conditions on reviewable items.
 * An item is due if it is held long, or unused and not deferred.
 */
function buildDueRule(
  criteria: DueCriteria,
): Record<'isHeldLong' | 'isUnused' | 'isDeferred', SqlStatement> {
  const { date, reviewIntervalDays, unusedThresholdDays } = criteria;
  const useCutoff = getCutoffTimestamp(date, unusedThresholdDays);
  const reviewCutoff = getCutoffTimestamp(date, reviewIntervalDays);
  return {
    isHeldLong: sql`(status = 'stored' AND unreviewedSince < ${reviewCutoff} AND unusedSince >= ${useCutoff})`,
    isUnused: sql`(unusedSince < ${useCutoff})`,
    isDeferred: sql`(unusedDaysAtReview >= ${unusedThresholdDays} AND unreviewedSince >= ${reviewCutoff})`,
  };
}

/** Builds the condition that a reviewable item is due. It ignores `criteria.spaceId`. */
export function buildDueCondition(criteria: DueCriteria): SqlStatement {
  const { isHeldLong, isUnused, isDeferred } = buildDueRule(criteria);
  return sql`((${isUnused} AND NOT ${isDeferred}) OR ${isHeldLong})`;
}

/** Builds the `FROM … WHERE …` clause of each of the disjoint queues. */
export function buildQueueClauses(
  criteria: DueCriteria,
): Record<QueueName, SqlStatement> {
  const { isHeldLong, isUnused, isDeferred } = buildDueRule(criteria);
  const fromUnusedItems = sql`${buildReviewableClause(criteria.spaceId)} AND ${isUnused}`;
  return {
    held_long: sql`FROM items INDEXED BY items_held_long_queue
      WHERE ${isHeldLong} AND ${buildSpaceCondition(criteria.spaceId)}`,
    unused: sql`${fromUnusedItems} AND NOT ${isDeferred}`,
    deferred: sql`${fromUnusedItems} AND ${isDeferred}`,
  };
}

/** Visits each item at most once: the two scans cover disjoint ranges of `unusedSince`. */
export async function countQueueItems(
  database: SqlDatabase,
  criteria: DueCriteria,
): Promise<Record<QueueName, number>> {
  const { isHeldLong, isUnused, isDeferred } = buildDueRule(criteria);
  const counts = await queryFirstRow<Record<QueueName, number>>(
    database,
    sql`SELECT (SELECT count(*) ${buildSpaceItemsClause(criteria.spaceId)} AND ${isHeldLong}) AS held_long,
      count(*) FILTER (WHERE NOT ${isDeferred}) AS unused,
      count(*) FILTER (WHERE ${isDeferred}) AS deferred
      ${buildReviewableClause(criteria.spaceId)} AND ${isUnused}`,
  );
  return counts ?? { held_long: 0, unused: 0, deferred: 0 };
}

export async function countDueItems(
  database: SqlDatabase,
  criteria: DueCriteria,
): Promise<number> {
  const counts = await countQueueItems(database, criteria);
  return counts.held_long + counts.unused;
}

async function hasDueItems(
  database: SqlDatabase,
  criteria: DueCriteria,
): Promise<boolean> {
  const clauses = buildQueueClauses(criteria);
  // On a distant date every item is unused, so testing `held_long` first would scan its whole index.
  const query = sql`SELECT CASE WHEN EXISTS (SELECT 1 ${clauses.unused}) THEN 1
    ELSE EXISTS (SELECT 1 ${clauses.held_long}) END AS isDue`;
  return (await queryNumber(database, query)) === 1;
}

/**
 * Finds the first day from `criteria.date` on which any item is due, or null if
 * none ever is. A due item stays due until it is written, which permits a binary search.
 */
export async function findFirstDueDate(
  database: SqlDatabase,
  criteria: DueCriteria,
): Promise<CalendarDate | null> {
  function isDueAfter(dayOffset: number): Promise<boolean> {
    const date = addDays(criteria.date, dayOffset);
    return hasDueItems(database, { ...criteria, date });
  }

  async function findDayOffset(
    minOffset: number,
    maxOffset: number,
  ): Promise<number> {
    if (minOffset === maxOffset) {
      return minOffset;
    }
    const middleOffset = Math.floor((minOffset + maxOffset) / 2);
    return (await isDueAfter(middleOffset))
      ? findDayOffset(minOffset, middleOffset)
      : findDayOffset(middleOffset + 1, maxOffset);
  }

  let minOffset = 0;
  for (const maxOffset of MAX_DAY_OFFSETS) {
    if (await isDueAfter(maxOffset)) {
      const dayOffset = await findDayOffset(minOffset, maxOffset);
      return toCalendarDate(addDays(criteria.date, dayOffset));
    }
    minOffset = maxOffset + 1;
  }
  return null;
}
