import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import type { ItemFilter } from '@app/domain/itemFilter';
import type { ItemList, ItemOrder } from '@app/domain/itemList';
import { useAppStore } from '@app/hooks/useAppStore';
import { useRowLimit } from '@app/hooks/useRowLimit';
import { api } from '@app/redux/api';
import { useGetItemListQuery } from '@app/redux/endpoints/itemLists';

import { type ItemSelection, useItemSelection } from './useItemSelection';

export type ItemListQuery = {
  /** Undefined until the first result. It keeps the previous result while the next one loads. */
  list: ItemList | undefined;
  /** Changes with the filter and the order. */
  listKey: string;
  selection: ItemSelection;
  /** The checked items that match the filter. Actions apply only to these. */
  selectedIds: string[];
  isError: boolean;
  /** Also retries the screen's other item queries, which can fail together with the list. */
  refetch(): void;
  loadMoreItems(): void;
};

export function useItemList(
  filter: ItemFilter,
  order: ItemOrder,
): ItemListQuery {
  const { dispatch } = useAppStore();
  const isFocused = useIsFocused();
  const selection = useItemSelection();
  const { isSelecting, checkedIds } = selection;
  const listKey = JSON.stringify([filter, order]);
  const { rowLimit, loadMoreRows } = useRowLimit(listKey);
  const { data: list, isError } = useGetItemListQuery(
    { filter, order, rowLimit, hasMatchingIds: isSelecting },
    { skip: !isFocused },
  );
  const selectedIds = useMemo(() => {
    // The loaded rows are the fallback until matchingIds arrives.
    const listedIds =
      list?.matchingIds ?? list?.items.map(item => item.id) ?? [];
    return listedIds.filter(itemId => checkedIds?.has(itemId));
  }, [list, checkedIds]);
  return {
    list,
    listKey,
    selection,
    // After an error, `list` can belong to an earlier filter.
    selectedIds: isError ? [] : selectedIds,
    isError,
    refetch: () => dispatch(api.util.invalidateTags(['Item'])),
    loadMoreItems: () => loadMoreRows(list?.items.length ?? 0),
  };
}
