import { useIsFocused } from '@react-navigation/native';

import type { ItemFilter } from '@app/domain/itemFilter';
import type { ItemList, ItemOrder } from '@app/domain/itemList';
import { useRowLimit } from '@app/hooks/useRowLimit';
import { useGetItemListQuery } from '@app/redux/endpoints/itemLists';

export type ItemListQuery = {
  /** Undefined until the first result. It keeps the previous result while the next one loads. */
  list: ItemList | undefined;
  /** Changes with the filter and the order. */
  listKey: string;
  isError: boolean;
  refetch(): void;
  loadMoreItems(): void;
};

export function useItemList(
  filter: ItemFilter,
  order: ItemOrder,
  hasMatchingIds: boolean,
): ItemListQuery {
  const isFocused = useIsFocused();
  const listKey = JSON.stringify([filter, order]);
  const { rowLimit, loadMoreRows } = useRowLimit(listKey);
  const {
    data: list,
    isError,
    refetch,
  } = useGetItemListQuery(
    { filter, order, rowLimit, hasMatchingIds },
    { skip: !isFocused },
  );
  return {
    list,
    listKey,
    isError,
    refetch,
    loadMoreItems: () => loadMoreRows(list?.items.length ?? 0),
  };
}
