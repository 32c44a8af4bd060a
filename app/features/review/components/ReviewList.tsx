import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { RowKeysContext } from '@app/components/SlidingCell';
import { useContentMargin } from '@app/components/useContentMargin';
import type { ReviewItem } from '@app/domain/review';

import { useDecisionLock } from '../hooks/useDecisionLock';
import type { SaveDecision } from '../hooks/useSaveDecision';
import { AnimatedCell, ExitingRowKeyContext } from './AnimatedCell';
import { ReviewCard } from './ReviewCard';

const TOAST_CLEARANCE = 100;

export type ReviewRow =
  { key: string; item: ReviewItem } | { key: string; content: ReactElement };

export function createCardRow(item: ReviewItem): ReviewRow {
  return { key: item.id, item };
}

type Props = {
  rows: ReviewRow[];
  /** Centered in the height that `rows` leave. */
  header: ReactElement | null;
  onDecide: SaveDecision;
  onEndReached(): void;
};

export function ReviewList({
  rows,
  header,
  onDecide,
  onEndReached,
}: Props): ReactElement {
  const paddingHorizontal = useContentMargin();
  const { pendingItemId, submitDecision } = useDecisionLock(onDecide);
  const rowKeys = useMemo(() => rows.map(row => row.key), [rows]);
  const renderRow = useCallback(
    ({ item: row }: { item: ReviewRow }) =>
      'item' in row ? (
        <ReviewCard item={row.item} onDecide={submitDecision} />
      ) : (
        row.content
      ),
    [submitDecision],
  );

  return (
    <RowKeysContext value={rowKeys}>
      <ExitingRowKeyContext value={pendingItemId}>
        <FlashList
          testID="review-list"
          data={rows}
          keyExtractor={row => row.key}
          getItemType={row => ('item' in row ? 'card' : row.key)}
          renderItem={renderRow}
          CellRendererComponent={AnimatedCell}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={[
            styles.header,
            pendingItemId !== null && styles.locked,
          ]}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={[styles.content, { paddingHorizontal }]}
          onEndReached={onEndReached}
          onEndReachedThreshold={2}
        />
      </ExitingRowKeyContext>
    </RowKeysContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: TOAST_CLEARANCE },
  header: { flexGrow: 1, justifyContent: 'center' },
  locked: { pointerEvents: 'none' },
});
