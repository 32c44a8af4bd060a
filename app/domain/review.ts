import type { Item } from './item';

export type ReviewReason = 'held_long' | 'unused';

/** The due items by reason, and the unused items that a recent decision defers. */
export type QueueName = ReviewReason | 'deferred';

export const REVIEW_DECISIONS = [
  'keep',
  'to_organize',
  'keepsake',
  'used_recently',
  'organized',
] as const;

export type ReviewDecision = (typeof REVIEW_DECISIONS)[number];

export const REVIEW_ITEM_FIELD_NAMES = [
  'id',
  'spaceId',
  'name',
  'photoPath',
  'status',
  'containerName',
  'lastUsedAt',
  'lastReviewedAt',
  'createdAt',
] as const;

export type ReviewItem = Pick<
  Item,
  (typeof REVIEW_ITEM_FIELD_NAMES)[number]
> & {
  /** Null in a space review, which ignores the due rule. */
  reason: ReviewReason | null;
};
