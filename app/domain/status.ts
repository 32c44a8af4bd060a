export const ITEM_STATUSES = [
  'stored',
  'to_organize',
  'keepsake',
  'organized',
] as const;

export type ItemStatus = (typeof ITEM_STATUSES)[number];

export type StatusCounts = Record<ItemStatus, number>;

export function createEmptyStatusCounts(): StatusCounts {
  return { stored: 0, to_organize: 0, keepsake: 0, organized: 0 };
}

export function sumStatusCounts(counts: StatusCounts): number {
  return ITEM_STATUSES.reduce((sum, status) => sum + counts[status], 0);
}

export function listStatusesWithItems(counts: StatusCounts): ItemStatus[] {
  return ITEM_STATUSES.filter(status => counts[status] > 0);
}
