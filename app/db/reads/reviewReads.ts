import { addDays } from 'date-fns/addDays';

import type { CalendarDate } from '@app/domain/calendarDate';
import type { QueueName, ReviewItem } from '@app/domain/review';
import type { SpaceSummary } from '@app/domain/space';
import type { SqlDatabase } from '@app/services/SqlDatabase';

import type { DataContext } from '../DataContext';
import {
  countDueItems,
  countQueueItems,
  type DueCriteria,
  findFirstDueDate,
  getDueCriteria,
} from '../repositories/dueRepository';
import {
  countReviewedItems,
  countToOrganizeItems,
  countUndecidedItems,
  listDeferredItems,
  listDueItems,
  listUndecidedItems,
  type SpaceReviewCriteria,
} from '../repositories/reviewRepository';
import { listSpaceSummaries } from '../repositories/spaceRepository';

type ReviewQueueRequest = {
  /** Null means every space. */
  spaceId: string | null;
  isDeferredIncluded: boolean;
  /** Limits the due and the deferred items together. */
  rowLimit: number;
};

export type EmptyQueueDetails = {
  nextDueDate: CalendarDate | null;
  otherSpacesDueCount: number;
  toOrganizeCount: number;
  spaces: SpaceSummary[];
};

export type ReviewQueue = {
  spaceId: string | null;
  counts: Record<QueueName, number>;
  dueCount: number;
  reviewedTodayCount: number;
  dueItems: ReviewItem[];
  deferredItems: ReviewItem[];
  /** Null unless `dueCount` is 0. */
  emptyDetails: EmptyQueueDetails | null;
};

export type SpaceReview = {
  undecidedItems: ReviewItem[];
  undecidedCount: number;
  decidedCount: number;
  toOrganizeCount: number;
};

async function getEmptyQueueDetails(
  database: SqlDatabase,
  criteria: DueCriteria,
): Promise<EmptyQueueDetails> {
  return {
    nextDueDate: await findFirstDueDate(database, {
      ...criteria,
      date: addDays(criteria.date, 1),
    }),
    otherSpacesDueCount:
      criteria.spaceId === null
        ? 0
        : await countDueItems(database, {
            ...criteria,
            spaceId: null,
          }),
    toOrganizeCount: await countToOrganizeItems(database, criteria.spaceId),
    spaces: await listSpaceSummaries(database),
  };
}

/** Returns the rows, counts and empty state as one result, so that they change in one render. */
export async function getReviewQueue(
  { database, clock }: DataContext,
  { spaceId, isDeferredIncluded, rowLimit }: ReviewQueueRequest,
): Promise<ReviewQueue> {
  const criteria = await getDueCriteria(database, clock.getNow(), spaceId);
  const counts = await countQueueItems(database, criteria);
  const dueCount = counts.held_long + counts.unused;
  // With a limit above its count, a query would scan on after its last match.
  const dueLimit = Math.min(rowLimit, dueCount);
  const deferredLimit = Math.min(rowLimit - dueLimit, counts.deferred);
  return {
    spaceId,
    counts,
    dueCount,
    reviewedTodayCount: await countReviewedItems(database, criteria),
    dueItems: await listDueItems(
      database,
      criteria,
      dueLimit,
      counts.held_long,
    ),
    deferredItems: isDeferredIncluded
      ? await listDeferredItems(database, criteria, deferredLimit)
      : [],
    emptyDetails:
      dueCount === 0 ? await getEmptyQueueDetails(database, criteria) : null,
  };
}

export async function getSpaceReview(
  { database }: DataContext,
  { rowLimit, ...criteria }: SpaceReviewCriteria & { rowLimit: number },
): Promise<SpaceReview> {
  return {
    undecidedItems: await listUndecidedItems(database, criteria, rowLimit),
    undecidedCount: await countUndecidedItems(database, criteria),
    decidedCount: criteria.decidedItemIds.length,
    toOrganizeCount: await countToOrganizeItems(database, criteria.spaceId),
  };
}
