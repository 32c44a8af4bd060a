import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CountHeading } from '@app/components/CountHeading';
import { useContentMargin } from '@app/components/useContentMargin';
import { STATUS_LABELS } from '@app/constants/statusLabels';
import { SPACING } from '@app/theme/theme';

import { buildListEntries, type ListEntry } from '../buildListEntries';
import type { ItemListQuery } from '../hooks/useItemList';
import { ItemRow } from './ItemRow';
import { PagedList } from './PagedList';

const MIN_WIDTH_FOR_BADGE = 360;

type Props = {
  query: ItemListQuery;
  header: ReactElement | null;
  emptyState: ReactElement;
};

export function ItemRowList({
  query,
  header,
  emptyState,
}: Props): ReactElement {
  const { list, selection } = query;
  const paddingHorizontal = useContentMargin();
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const entries = useMemo(() => list && buildListEntries(list), [list]);
  const canFitBadge =
    width / fontScale >= MIN_WIDTH_FOR_BADGE && !selection.isSelecting;
  const statusDisplay = canFitBadge ? 'badge' : 'icon';

  function renderEntry(entry: ListEntry, index: number): ReactElement {
    if (entry.type === 'heading') {
      return (
        <View style={[styles.heading, index > 0 && styles.laterHeading]}>
          <CountHeading
            title={STATUS_LABELS[entry.id]}
            count={entry.itemCount}
          />
        </View>
      );
    }
    return (
      <ItemRow
        item={entry.item}
        statusDisplay={list?.order.isGroupedByStatus ? 'none' : statusDisplay}
        isFirst={entry.isFirst}
        isLast={entry.isLast}
        isChecked={selection.checkedIds?.has(entry.id)}
        onToggle={selection.toggleItem}
      />
    );
  }

  return (
    <PagedList
      query={query}
      data={entries}
      getItemType={entry => entry.type}
      renderItem={({ item, index }) => renderEntry(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, { paddingHorizontal }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.sectionGap },
  heading: { paddingHorizontal: 4, paddingBottom: 8 },
  laterHeading: { paddingTop: 20 },
});
