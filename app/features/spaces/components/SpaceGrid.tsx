import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Sortable from 'react-native-sortables';

import { AppText } from '@app/components/AppText';
import { pluralize } from '@app/domain/formatting';
import type { SpaceSummary } from '@app/domain/space';
import { mergeStatusCounts } from '@app/domain/stats';
import { sumStatusCounts } from '@app/domain/status';
import { useWriteErrorToast } from '@app/hooks/useWriteErrorToast';
import { useReorderSpacesMutation } from '@app/redux/endpoints/spaces';
import { useServices } from '@app/services/ServicesContext';
import { SPACING } from '@app/theme/theme';

import { DRAG_ACTIVATION_DELAY_MS, SpaceCard } from './SpaceCard';

const PREFERRED_COLUMN_WIDTH = 200;

type Props = { spaces: SpaceSummary[]; onOpenSpace(spaceId: string): void };

// Memoized, because its screen renders on every change of focus.
export const SpaceGrid = memo(function SpaceGrid({
  spaces,
  onOpenSpace,
}: Props): ReactElement {
  const { hapticFeedback } = useServices();
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [reorderSpaces] = useReorderSpacesMutation();
  const showWriteError = useWriteErrorToast();
  const [isDragging, setIsDragging] = useState(false);

  const columnCount = Math.max(
    1,
    Math.round(width / (PREFERRED_COLUMN_WIDTH * Math.max(1, fontScale))),
  );
  const itemCount = sumStatusCounts(mergeStatusCounts(spaces));

  async function moveSpace(fromIndex: number, toIndex: number): Promise<void> {
    if (fromIndex === toIndex) {
      return;
    }
    const spaceIds = spaces.map(space => space.id);
    const movedIds = spaceIds.splice(fromIndex, 1);
    spaceIds.splice(toIndex, 0, ...movedIds);
    const { error } = await reorderSpaces(spaceIds);
    if (error) {
      showWriteError(error);
    }
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
    >
      <Sortable.Grid
        data={spaces}
        columns={columnCount}
        columnGap={SPACING.cardGap}
        rowGap={SPACING.cardGap}
        activeItemScale={1.04}
        dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        scrollableRef={scrollViewRef}
        // While enabled, auto-scroll runs a worklet on every frame, even without a drag.
        autoScrollEnabled={isDragging}
        onDragStart={() => {
          setIsDragging(true);
          hapticFeedback.playImpact();
        }}
        onOrderChange={() => hapticFeedback.playSelection()}
        onDragEnd={({ fromIndex, toIndex }) => {
          setIsDragging(false);
          moveSpace(fromIndex, toIndex);
        }}
        renderItem={({ item: space, index }) => (
          <SpaceCard
            space={space}
            onPress={() => onOpenSpace(space.id)}
            onMoveEarlier={() => moveSpace(index, Math.max(0, index - 1))}
            onMoveLater={() =>
              moveSpace(index, Math.min(spaces.length - 1, index + 1))
            }
          />
        )}
      />
      <AppText variant="footnote" tone="textSecondary" style={styles.total}>
        {pluralize(itemCount, 'item')} in {pluralize(spaces.length, 'space')}
      </AppText>
    </Animated.ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screenMargin, paddingTop: 2 },
  total: { paddingVertical: 18, textAlign: 'center' },
});
