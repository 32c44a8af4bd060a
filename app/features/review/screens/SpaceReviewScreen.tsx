import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { ErrorState } from '@app/components/ErrorState';
import { IconCircle } from '@app/components/IconCircle';
import { ScreenHeader } from '@app/components/ScreenHeader';
import type { SpaceReview } from '@app/db/reads/reviewReads';
import { useRowLimit } from '@app/hooks/useRowLimit';
import { useSpace } from '@app/hooks/useSpaces';
import type { RootScreenProps } from '@app/navigation/routeTypes';
import { useGetSpaceReviewQuery } from '@app/redux/endpoints/review';

import { createCardRow, ReviewList } from '../components/ReviewList';
import { ReviewProgress } from '../components/ReviewProgress';
import { SpaceReviewSummary } from '../components/SpaceReviewSummary';
import { useDecisionLog } from '../hooks/useDecisionLog';

export function SpaceReviewScreen({
  navigation,
  route,
}: RootScreenProps<'SpaceReview'>): ReactElement {
  const { spaceId } = route.params;
  const isFocused = useIsFocused();
  const space = useSpace(spaceId);
  const { entries, logDecision } = useDecisionLog();
  const { rowLimit, loadMoreRows } = useRowLimit(spaceId);
  const {
    data: review,
    isError,
    refetch,
  } = useGetSpaceReviewQuery(
    { spaceId, decidedItemIds: entries.map(entry => entry.itemId), rowLimit },
    { skip: !isFocused },
  );

  function renderEmptyState({
    decidedCount,
    toOrganizeCount,
  }: SpaceReview): ReactElement {
    if (decidedCount === 0) {
      return (
        <EmptyState
          illustration={<IconCircle icon="clipboard-check-outline" />}
          title="Nothing to go through"
          message="Nothing in this space is Stored or To organize."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      );
    }
    return (
      <SpaceReviewSummary
        spaceId={spaceId}
        decisions={entries.map(entry => entry.decision)}
        toOrganizeCount={toOrganizeCount}
        onDone={navigation.goBack}
      />
    );
  }

  function renderContent(): ReactElement | null {
    if (isError) {
      return (
        <ErrorState title="We couldn’t load this space" onRetry={refetch} />
      );
    }
    if (!review) {
      return null;
    }
    const { undecidedItems, undecidedCount, decidedCount } = review;
    return (
      <>
        {undecidedCount > 0 && (
          <ReviewProgress
            remainingCount={undecidedCount}
            doneCount={decidedCount}
          />
        )}
        <ReviewList
          rows={undecidedItems.map(createCardRow)}
          header={undecidedCount === 0 ? renderEmptyState(review) : null}
          onDecide={logDecision}
          onEndReached={() => loadMoreRows(undecidedItems.length)}
        />
      </>
    );
  }

  return (
    <>
      <ScreenHeader title={`Review ${space?.name ?? ''}`} />
      {renderContent()}
    </>
  );
}
