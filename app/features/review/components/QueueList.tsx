import type { ReactElement } from 'react';

import type { ReviewQueue } from '@app/db/reads/reviewReads';
import type { ReviewReason } from '@app/domain/review';

import { useSaveDecision } from '../hooks/useSaveDecision';
import { DeferredToggle } from './DeferredToggle';
import { EmptyQueue } from './EmptyQueue';
import { ReasonHeader } from './ReasonHeader';
import { createCardRow, ReviewList, type ReviewRow } from './ReviewList';

type Props = {
  queue: ReviewQueue;
  isDeferredExpanded: boolean;
  onToggleDeferred(): void;
  onEndReached(loadedRowCount: number): void;
};

export function QueueList({
  queue,
  isDeferredExpanded,
  onToggleDeferred,
  onEndReached,
}: Props): ReactElement {
  const { counts, dueCount, dueItems, deferredItems, emptyDetails } = queue;
  const saveDecision = useSaveDecision();

  function createDeferredRows(): ReviewRow[] {
    const hasUnloadedDueItems = dueItems.length < dueCount;
    if (counts.deferred === 0 || hasUnloadedDueItems) {
      return [];
    }
    const toggle = (
      <DeferredToggle
        deferredCount={counts.deferred}
        isExpanded={isDeferredExpanded}
        onPress={onToggleDeferred}
      />
    );
    return [
      { key: 'deferred', content: toggle },
      ...deferredItems.map(createCardRow),
    ];
  }

  function createSectionRows(reason: ReviewReason): ReviewRow[] {
    const header = <ReasonHeader reason={reason} dueCount={counts[reason]} />;
    const rows = [
      ...dueItems.filter(item => item.reason === reason).map(createCardRow),
      ...(reason === 'unused' ? createDeferredRows() : []),
    ];
    return rows.length > 0 ? [{ key: reason, content: header }, ...rows] : [];
  }

  return (
    <ReviewList
      rows={[...createSectionRows('held_long'), ...createSectionRows('unused')]}
      header={
        emptyDetails && (
          <EmptyQueue
            {...emptyDetails}
            spaceId={queue.spaceId}
            reviewedTodayCount={queue.reviewedTodayCount}
          />
        )
      }
      onDecide={saveDecision}
      onEndReached={() => onEndReached(dueItems.length + deferredItems.length)}
    />
  );
}
