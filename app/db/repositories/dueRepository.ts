import { addDays } from 'date-fns/addDays';

import {
  type CalendarDate,
  getCutoffTimestamp,
  toCalendarDate,
} from '@app/domain/calendarDate';
import type { QueueName } from '@app/domain/review';
import type { Settings } from '@app/domain/settings';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import { queryNumber, sql } from '../sql';
import { buildSpaceCondition } from './itemRepository';
import { getSettings } from './settingsRepository';

// Far above the day settings' maximum, because timestamps lie in the future after the clock moves back.
const MAX_DUE_DAY_OFFSET = 30_000;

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

/** Builds the `FROM … WHERE …` clause of the items that can be reviewed, due or not. */
export function buildReviewableClause(spaceId: string | null): SqlStatement {
  return sql`FROM items INDEXED BY items_unused_queue
    WHERE status IN ('stored', 'to_organize') AND ${buildSpaceCondition(spaceId)}`;
}

/**
 * The only definition of the due rule: a condition on reviewable items for each of
 * three disjoint sets. The `held_long` and `unused` items are due.
 */
function buildQueueConditions(
  criteria: DueCriteria,
): Record<QueueName, SqlStatement> {
  const { date, reviewIntervalDays, unusedThresholdDays } = criteria;
  const isUnused = sql`unusedSince < ${getCutoffTimestamp(date, unusedThresholdDays)}`;
  const isReviewExpired = sql`unreviewedSince < ${getCutoffTimestamp(date, reviewIntervalDays)}`;
  const isDeferred = sql`unusedDaysAtReview >= ${unusedThresholdDays} AND NOT (${isReviewExpired})`;
  return {
    held_long: sql`${isReviewExpired} AND NOT (${isUnused}) AND status = 'stored'`,
    unused: sql`${isUnused} AND NOT (${isDeferred})`,
    deferred: sql`${isUnused} AND ${isDeferred}`,
  };
}

/** Builds the condition that a reviewable item is due. It ignores `criteria.spaceId`. */
export function buildDueCondition(criteria: DueCriteria): SqlStatement {
  const conditions = buildQueueConditions(criteria);
  return sql`((${conditions.unused}) OR (${conditions.held_long}))`;
}

/** Builds the `FROM … WHERE …` clause of each queue. */
export function buildQueueClauses(
  criteria: DueCriteria,
): Record<QueueName, SqlStatement> {
  const conditions = buildQueueConditions(criteria);
  const fromReviewableItems = buildReviewableClause(criteria.spaceId);
  return {
    held_long: sql`FROM items INDEXED BY items_held_long_queue
      WHERE ${conditions.held_long} AND ${buildSpaceCondition(criteria.spaceId)}`,
    unused: sql`${fromReviewableItems} AND ${conditions.unused}`,
    deferred: sql`${fromReviewableItems} AND ${conditions.deferred}`,
  };
}

export function countDueItems(
  database: SqlDatabase,
  criteria: DueCriteria,
): Promise<number> {
  const clauses = buildQueueClauses(criteria);
  return queryNumber(
    database,
    sql`SELECT (SELECT count(*) ${clauses.held_long}) + (SELECT count(*) ${clauses.unused}) AS dueCount`,
  );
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

  if (!(await isDueAfter(MAX_DUE_DAY_OFFSET))) {
    return null;
  }
  let minDayOffset = 0;
  let maxDayOffset = MAX_DUE_DAY_OFFSET;
  while (minDayOffset < maxDayOffset) {
    const dayOffset = Math.floor((minDayOffset + maxDayOffset) / 2);
    if (await isDueAfter(dayOffset)) {
      maxDayOffset = dayOffset;
    } else {
      minDayOffset = dayOffset + 1;
    }
  }
  return toCalendarDate(addDays(criteria.date, minDayOffset));
}
