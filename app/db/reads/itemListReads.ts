import { EMPTY_ITEM_FILTER } from '@app/domain/itemFilter';
import type { ItemList, ItemListRequest } from '@app/domain/itemList';
import { type StatusCounts, sumStatusCounts } from '@app/domain/status';

import type { DataContext } from '../DataContext';
import { countDueItems, getDueCriteria } from '../repositories/dueRepository';
import {
  findMatches,
  hasItems,
  listItemsPage,
  listMatchingItemIds,
} from '../repositories/itemListRepository';

/** Reads everything that a list shows as one result, so its parts never disagree on screen. */
export async function getItemList(
  { database }: DataContext,
  request: ItemListRequest,
): Promise<ItemList> {
  const { filter, order, hasMatchingIds } = request;
  const { statusCounts, rowIdsJson } = await findMatches(database, {
    ...filter,
    status: null,
  });
  const matchCount = filter.status
    ? statusCounts[filter.status]
    : sumStatusCounts(statusCounts);
  return {
    items:
      matchCount > 0 ? await listItemsPage(database, request, rowIdsJson) : [],
    order,
    matchCount,
    hasAnyItem: matchCount > 0 || (await hasItems(database)),
    statusCounts,
    matchingIds: hasMatchingIds
      ? await listMatchingItemIds(database, filter)
      : null,
  };
}

export async function getSpaceCounts(
  { database, clock }: DataContext,
  spaceId: string,
): Promise<{ statusCounts: StatusCounts; dueCount: number }> {
  const dueCriteria = await getDueCriteria(database, clock.getNow(), spaceId);
  const { statusCounts } = await findMatches(database, {
    ...EMPTY_ITEM_FILTER,
    spaceId,
  });
  return {
    statusCounts,
    dueCount: await countDueItems(database, dueCriteria),
  };
}
