import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SPACING } from '@app/theme/theme';

import type { ItemListQuery } from '../hooks/useItemList';
import { ItemTile, TILE_PADDING } from './ItemTile';
import { PagedList } from './PagedList';

const MAX_COLUMN_WIDTH = 150;

type Props = {
  query: ItemListQuery;
  header: ReactElement;
  emptyState: ReactElement;
};

export function ItemGrid({ query, header, emptyState }: Props): ReactElement {
  const { list, selection } = query;
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.ceil(
    width / (MAX_COLUMN_WIDTH * Math.max(1, fontScale)),
  );
  return (
    <PagedList
      query={query}
      data={list?.items}
      numColumns={columnCount}
      renderItem={({ item }) => (
        <ItemTile
          item={item}
          isChecked={selection.checkedIds?.has(item.id)}
          onToggle={selection.toggleItem}
        />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.screenMargin - TILE_PADDING,
    paddingBottom: SPACING.cardGap,
  },
  header: { paddingHorizontal: TILE_PADDING, paddingBottom: 8 },
});
