import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@app/components/EmptyState';
import { IconCircle } from '@app/components/IconCircle';
import { ListSection } from '@app/components/ListSection';
import type { EmptyQueueDetails } from '@app/db/reads/reviewReads';
import { pluralize } from '@app/domain/formatting';
import { createId } from '@app/domain/id';
import { sumStatusCounts } from '@app/domain/status';
import { ReminderOffer } from '@app/features/reminders';
import { useToday } from '@app/hooks/useToday';
import type { TabScreenProps } from '@app/navigation/routeTypes';
import { SPACING } from '@app/theme/theme';

import { describeEmptyQueue } from '../reviewTexts';
import { CheckIllustration } from './CheckIllustration';
import { countReviewableItems, SpaceReviewRow } from './SpaceReviewRow';
import { ToOrganizeRow } from './ToOrganizeRow';

type Props = EmptyQueueDetails & {
  spaceId: string | null;
  reviewedTodayCount: number;
};

export function EmptyQueue({
  spaces,
  spaceId,
  nextDueDate,
  otherSpacesDueCount,
  reviewedTodayCount,
  toOrganizeCount,
}: Props): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Review'>['navigation']>();
  const today = useToday();
  const selectedSpace = spaces.find(space => space.id === spaceId);
  const reviewableSpaces = spaces.filter(
    space => countReviewableItems(space) > 0,
  );

  function renderEmptyState(): ReactElement {
    if (spaces.every(space => sumStatusCounts(space.statusCounts) === 0)) {
      return (
        <EmptyState
          illustration={<IconCircle icon="clipboard-check-outline" />}
          title="All caught up."
          message="Things you haven’t checked or used in a long time will show up here."
          action={{
            label: 'Add an item',
            icon: 'plus',
            onPress: () =>
              navigation.navigate('ItemEditor', { itemId: createId() }),
          }}
        />
      );
    }
    if (selectedSpace && otherSpacesDueCount > 0) {
      return (
        <EmptyState
          illustration={<IconCircle icon={selectedSpace.icon} />}
          title={`Nothing due in ${selectedSpace.name}`}
          message={`${pluralize(otherSpacesDueCount, 'item is', 'items are')} waiting elsewhere.`}
          action={{
            label: 'Show all spaces',
            onPress: () => navigation.setParams({ spaceId: undefined }),
          }}
        />
      );
    }
    return (
      <EmptyState
        illustration={<CheckIllustration />}
        title="All caught up."
        message={describeEmptyQueue(reviewedTodayCount, nextDueDate, today)}
      />
    );
  }

  return (
    <View style={styles.container}>
      {renderEmptyState()}
      {reviewableSpaces.length > 0 && (
        <ListSection separatorInset="icon">
          {toOrganizeCount > 0 && (
            <ToOrganizeRow
              itemCount={toOrganizeCount}
              spaceId={selectedSpace?.id}
            />
          )}
          <SpaceReviewRow spaces={reviewableSpaces} />
        </ListSection>
      )}
      {otherSpacesDueCount === 0 && <ReminderOffer />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.cardGap, paddingBottom: SPACING.cardGap },
});
