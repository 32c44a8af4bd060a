import {
  type ItemStatus,
  listStatusesWithItems,
  type StatusCounts,
  sumStatusCounts,
} from '@app/domain/status';

export const SEGMENT_GAP = 2;

/** Keeps one item visible beside thousands. */
export const MIN_SEGMENT_LENGTH = 3;

type Segment = { status: ItemStatus; start: number; end: number };

/**
 * Divides `totalLength` among the statuses that have items, with gaps between them.
 * The result is longer than `totalLength` if the minimum lengths do not fit.
 */
export function computeBarSegments(
  counts: StatusCounts,
  totalLength: number,
): Segment[] {
  const statuses = listStatusesWithItems(counts);
  const reservedLength =
    statuses.length * (MIN_SEGMENT_LENGTH + SEGMENT_GAP) - SEGMENT_GAP;
  const lengthPerItem =
    Math.max(0, totalLength - reservedLength) / sumStatusCounts(counts);

  const segments: Segment[] = [];
  let start = 0;
  for (const status of statuses) {
    const end = start + MIN_SEGMENT_LENGTH + counts[status] * lengthPerItem;
    segments.push({ status, start, end });
    start = end + SEGMENT_GAP;
  }
  return segments;
}

/** Also leaves a gap between the last segment and the first, unless they are the same. */
export function computeRingSegments(
  counts: StatusCounts,
  circumference: number,
): Segment[] {
  const statusCount = listStatusesWithItems(counts).length;
  return computeBarSegments(
    counts,
    statusCount > 1 ? circumference - SEGMENT_GAP : circumference,
  );
}
