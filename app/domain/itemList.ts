import type { Item } from './item';
import type { ItemFilter } from './itemFilter';
import type { StatusCounts } from './status';

export const ITEM_SORTS = [
  'newest',
  'name',
  'purchase_date',
  'longest_unused',
] as const;

export type ItemSort = (typeof ITEM_SORTS)[number];

export type ItemOrder = { sort: ItemSort; isGroupedByStatus: boolean };

export const DEFAULT_ITEM_ORDER: ItemOrder = {
  sort: 'newest',
  isGroupedByStatus: false,
};

export const ITEM_SUMMARY_FIELD_NAMES = [
  'id',
  'spaceId',
  'name',
  'photoPath',
  'status',
  'containerName',
  'lastUsedAt',
  'organizedAt',
  'createdAt',
] as const;

/** The fields that a row or a tile shows. */
export type ItemSummary = Pick<Item, (typeof ITEM_SUMMARY_FIELD_NAMES)[number]>;

export type ItemPageRequest = {
  filter: ItemFilter;
  order: ItemOrder;
  rowLimit: number;
};

export type ItemListRequest = ItemPageRequest & { hasMatchingIds: boolean };

export type ItemList = {
  /** The first `rowLimit` matches. */
  items: ItemSummary[];
  /** The order of `items`, which lags behind a newly requested one. */
  order: ItemOrder;
  matchCount: number;
  /** Whether any item exists, whatever the filter. */
  hasAnyItem: boolean;
  /** Disregards `filter.status`, so each count is what selecting that status would list. */
  statusCounts: StatusCounts;
  /** The id of every match. Null unless `hasMatchingIds` was requested. */
  matchingIds: string[] | null;
};
