import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ErrorState } from '@app/components/ErrorState';
import { SpaceFilterButton } from '@app/components/SpaceFilterButton';
import { TabScreen } from '@app/components/TabScreen';
import { useRowLimit } from '@app/hooks/useRowLimit';
import { useSpace, useSpaces } from '@app/hooks/useSpaces';
import type { TabScreenProps } from '@app/navigation/routeTypes';
import { useGetReviewQueueQuery } from '@app/redux/endpoints/review';

import { QueueList } from '../components/QueueList';
import { ReviewProgress } from '../components/ReviewProgress';

export function ReviewScreen({
  navigation,
  route,
}: TabScreenProps<'Review'>): ReactElement {
  const isFocused = useIsFocused();
  const spaces = useSpaces();
  // The lookup drops the filter when its space is deleted.
  const spaceId = useSpace(route.params?.spaceId)?.id ?? null;
  const [isDeferredExpanded, setIsDeferredExpanded] = useState(false);
  const { rowLimit, loadMoreRows } = useRowLimit(spaceId ?? '');
  const {
    data: queue,
    isError,
    refetch,
  } = useGetReviewQueueQuery(
    { spaceId, isDeferredIncluded: isDeferredExpanded, rowLimit },
    { skip: !isFocused },
  );
  const hasRows =
    queue !== undefined && queue.dueCount + queue.counts.deferred > 0;
  const canFilter = spaceId !== null || (hasRows && spaces.length > 1);

  function renderContent(): ReactElement | null {
    if (isError) {
      return (
        <ErrorState title="We couldn’t load your review" onRetry={refetch} />
      );
    }
    if (!queue) {
      return null;
    }
    return (
      <>
        {queue.dueCount > 0 && (
          <ReviewProgress
            remainingCount={queue.dueCount}
            doneCount={queue.reviewedTodayCount}
          />
        )}
        <QueueList
          // Resets the scroll offset for each filter.
          key={queue.spaceId}
          queue={queue}
          isDeferredExpanded={isDeferredExpanded}
          onToggleDeferred={() => setIsDeferredExpanded(!isDeferredExpanded)}
          onEndReached={loadMoreRows}
        />
      </>
    );
  }

  return (
    <TabScreen
      title="Review"
      actions={
        canFilter && (
          <SpaceFilterButton
            spaces={spaces}
            spaceId={spaceId}
            hasBackground
            onChange={nextSpaceId =>
              navigation.setParams({ spaceId: nextSpaceId ?? undefined })
            }
          />
        )
      }
    >
      {renderContent()}
    </TabScreen>
  );
}
