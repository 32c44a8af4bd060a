import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';

import { RowKeysContext, SlidingCell } from '@app/components/SlidingCell';

import type { ItemListQuery } from '../hooks/useItemList';

// Holding the visible row in place would shift a list that was just re-sorted.
const CONTENT_POSITION_OPTIONS = { disabled: true };

type Props<Entry> = FlashListProps<Entry> & { query: ItemListQuery };

/** Loads more of `query` near the end, and returns to the top when its filter or order changes. */
export function PagedList<Entry extends { id: string }>({
  query,
  ...listProps
}: Props<Entry>): ReactElement {
  const listRef = useRef<FlashListRef<Entry>>(null);
  const rowKeys = useMemo(
    () => listProps.data?.map(entry => entry.id) ?? [],
    [listProps.data],
  );
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.listKey]);

  return (
    <RowKeysContext value={rowKeys}>
      <FlashList
        ref={listRef}
        testID="item-list"
        keyExtractor={entry => entry.id}
        CellRendererComponent={SlidingCell}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
        onEndReached={query.loadMoreItems}
        onEndReachedThreshold={1}
        {...listProps}
      />
    </RowKeysContext>
  );
}
