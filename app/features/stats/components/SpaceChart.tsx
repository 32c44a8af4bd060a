import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { describeStatusCounts } from '@app/components/describeStatusCounts';
import { Touchable } from '@app/components/Touchable';
import { formatCount } from '@app/domain/formatting';
import type { SpaceSummary } from '@app/domain/space';
import { sumStatusCounts } from '@app/domain/status';
import { SPACING } from '@app/theme/theme';

import { ChartCard, useChartWidth } from './ChartCard';
import { StackedBar } from './StackedBar';

// An estimate for the labels, because all bars must share one origin and one scale.
const CHARACTER_WIDTH = 8.5;
const MIN_NAME_WIDTH = 68;
const MAX_NAME_WIDTH_RATIO = 0.3;
const LABEL_GAP = 8;

type Props = { spaces: SpaceSummary[]; onOpenSpace(spaceId: string): void };

export function SpaceChart({ spaces, onOpenSpace }: Props): ReactElement {
  const chartWidth = useChartWidth();
  const { fontScale } = useWindowDimensions();
  const maxNameLength = Math.max(...spaces.map(space => space.name.length));
  const maxItemCount = Math.max(
    ...spaces.map(space => sumStatusCounts(space.statusCounts)),
  );
  const nameWidth =
    Math.max(MIN_NAME_WIDTH, maxNameLength * CHARACTER_WIDTH) * fontScale;
  const totalWidth =
    formatCount(maxItemCount).length * CHARACTER_WIDTH * fontScale;
  const isNameInline = nameWidth <= chartWidth * MAX_NAME_WIDTH_RATIO;
  const barStart = isNameInline ? nameWidth + LABEL_GAP : 0;
  const maxBarWidth = chartWidth - barStart - LABEL_GAP - totalWidth;

  return (
    <ChartCard title="By space">
      {spaces.map(({ id, name, statusCounts }) => {
        const itemCount = sumStatusCounts(statusCounts);
        return (
          <Touchable
            key={id}
            label={`${name}, ${describeStatusCounts(statusCounts)}`}
            onPress={() => onOpenSpace(id)}
            style={isNameInline ? styles.inlineRow : styles.twoLineRow}
          >
            <AppText
              variant="callout"
              style={isNameInline && { width: nameWidth }}
            >
              {name}
            </AppText>
            <View style={styles.barWithTotal}>
              <StackedBar
                counts={statusCounts}
                width={(maxBarWidth * itemCount) / maxItemCount}
              />
              <AppText variant="footnote" weight="semibold" tone="accent">
                {formatCount(itemCount)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  inlineRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: LABEL_GAP,
    minHeight: SPACING.minTouchTarget,
  },
  twoLineRow: { gap: 3, paddingVertical: 6 },
  barWithTotal: { flexDirection: 'row', alignItems: 'center', gap: LABEL_GAP },
});
