import { getCutoffTimestamp } from '@app/domain/calendarDate';
import {
  REVIEW_ITEM_FIELD_NAMES,
  type ReviewItem,
  type ReviewReason,
} from '@app/domain/review';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import { joinColumns, queryNumber, queryRows, sql } from '../sql';
import {
  buildQueueClauses,
  buildReviewableClause,
  type DueCriteria,
} from './dueRepository';
import {
  buildIdCondition,
  buildPageClause,
  buildSpaceCondition,
} from './itemRepository';

const REVIEW_ITEM_COLUMNS = joinColumns(REVIEW_ITEM_FIELD_NAMES);

export type SpaceReviewCriteria = { spaceId: string; decidedItemIds: string[] };

function countRows(
  database: SqlDatabase,
  fromClause: SqlStatement,
): Promise<number> {
  return queryNumber(database, sql`SELECT count(*) ${fromClause}`);
}

/** Sorts `unused` items by their last use and all others by their last review, oldest first. */
async function listReviewItems(
  database: SqlDatabase,
  fromClause: SqlStatement,
  reason: ReviewReason | null,
  rowLimit: number,
): Promise<ReviewItem[]> {
  if (rowLimit === 0) {
    return [];
  }
  const orderTerms =
    reason === 'unused' ? sql`unusedSince, id` : sql`unreviewedSince, id`;
  return queryRows(
    database,
    sql`SELECT ${REVIEW_ITEM_COLUMNS}, ${reason} AS reason
      ${buildPageClause(fromClause, orderTerms, rowLimit)}`,
  );
}

/**
 * Lists the `held_long` items, then the `unused` items, each longest overdue first.
 * A known `heldLongCount` ends the first scan at its last match.
 */
export async function listDueItems(
  database: SqlDatabase,
  criteria: DueCriteria,
  rowLimit: number,
  heldLongCount = Infinity,
): Promise<ReviewItem[]> {
  const clauses = buildQueueClauses(criteria);
  const heldLongItems = await listReviewItems(
    database,
    clauses.held_long,
    'held_long',
    Math.min(rowLimit, heldLongCount),
  );
  const unusedItems = await listReviewItems(
    database,
    clauses.unused,
    'unused',
    rowLimit - heldLongItems.length,
  );
  return [...heldLongItems, ...unusedItems];
}

export function listDeferredItems(
  database: SqlDatabase,
  criteria: DueCriteria,
  rowLimit: number,
): Promise<ReviewItem[]> {
  const clauses = buildQueueClauses(criteria);
  return listReviewItems(database, clauses.deferred, 'unused', rowLimit);
}

/** Counts the items whose `lastReviewedAt` is on the local day of `date`. */
export function countReviewedItems(
  database: SqlDatabase,
  { date, spaceId }: DueCriteria,
): Promise<number> {
  const dayStart = getCutoffTimestamp(date, 1);
  const dayEnd = getCutoffTimestamp(date, 0);
  return countRows(
    database,
    sql`FROM items INDEXED BY items_by_last_review
      WHERE lastReviewedAt >= ${dayStart} AND lastReviewedAt < ${dayEnd}
      AND ${buildSpaceCondition(spaceId)}`,
  );
}

function buildUndecidedClause({
  spaceId,
  decidedItemIds,
}: SpaceReviewCriteria): SqlStatement {
  return sql`${buildReviewableClause(spaceId)} AND NOT ${buildIdCondition(decidedItemIds)}`;
}

/** Lists the most recently reviewed last, so an interrupted space review resumes at its next item. */
export function listUndecidedItems(
  database: SqlDatabase,
  criteria: SpaceReviewCriteria,
  rowLimit: number,
): Promise<ReviewItem[]> {
  return listReviewItems(
    database,
    buildUndecidedClause(criteria),
    null,
    rowLimit,
  );
}

export function countUndecidedItems(
  database: SqlDatabase,
  criteria: SpaceReviewCriteria,
): Promise<number> {
  return countRows(database, buildUndecidedClause(criteria));
}

export function countToOrganizeItems(
  database: SqlDatabase,
  spaceId: string | null,
): Promise<number> {
  return queryNumber(
    database,
    sql`SELECT sum(itemCount) FROM item_counts
      WHERE status = 'to_organize' AND ${buildSpaceCondition(spaceId)}`,
  );
}
