import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { Touchable } from '@app/components/Touchable';
import {
  type CalendarMonth,
  parseCalendarDate,
} from '@app/domain/calendarDate';
import { formatCount } from '@app/domain/formatting';
import type { MonthTotal } from '@app/domain/stats';
import { useTheme } from '@app/theme/ThemeProvider';
import { FONT_FAMILIES } from '@app/theme/typography';

import { useChartWidth } from './ChartCard';

const FONT_SIZE = 11;
const DIGIT_WIDTH_IN_EMS = 0.83;
const LABEL_HEIGHT = 20;
const LABEL_GAP = 5;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 96;
const BASELINE_Y = LABEL_HEIGHT + MAX_BAR_HEIGHT;
const BAR_WIDTH_RATIO = 0.66;
// A narrower column is labelled with the month's initial.
const MONTH_ABBREVIATION_WIDTH = 26;

function formatMonth(month: CalendarMonth, pattern: string): string {
  return format(parseCalendarDate(`${month}-01`), pattern);
}

/** Fits a column: "999", "12k". */
function abbreviateCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.round(count / 1000)}k`;
}

function describeMonthTotals(monthTotals: MonthTotal[]): string {
  return monthTotals
    .filter(({ itemCount }) => itemCount > 0)
    .map(
      ({ month, itemCount }) =>
        `${formatCount(itemCount)} in ${formatMonth(month, 'MMMM')}`,
    )
    .join(', ');
}

type Props = { monthTotals: MonthTotal[]; onPress(): void };

export function MonthlyBars({ monthTotals, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const chartWidth = useChartWidth();
  const columnWidth = chartWidth / monthTotals.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const monthPattern = columnWidth < MONTH_ABBREVIATION_WIDTH ? 'MMMMM' : 'MMM';
  const heightPerItem =
    (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) /
    Math.max(...monthTotals.map(({ itemCount }) => itemCount));

  function renderColumn(
    { month, itemCount }: MonthTotal,
    index: number,
  ): ReactElement {
    const centerX = (index + 0.5) * columnWidth;
    const height = MIN_BAR_HEIGHT + itemCount * heightPerItem;
    const countText = abbreviateCount(itemCount);
    const maxFontSize = columnWidth / (countText.length * DIGIT_WIDTH_IN_EMS);
    return (
      <G
        key={month}
        fontFamily={FONT_FAMILIES.medium}
        fontSize={FONT_SIZE}
        textAnchor="middle"
      >
        {itemCount > 0 && (
          <Text
            x={centerX}
            y={BASELINE_Y - height - LABEL_GAP}
            fill={colors.accent}
            fontSize={Math.min(FONT_SIZE, maxFontSize)}
          >
            {countText}
          </Text>
        )}
        <Rect
          x={centerX - barWidth / 2}
          y={BASELINE_Y - height}
          width={barWidth}
          height={height}
          rx={Math.min(5, height / 2)}
          fill={itemCount > 0 ? colors.accent : colors.fill}
        />
        <Text
          x={centerX}
          y={BASELINE_Y + LABEL_HEIGHT - LABEL_GAP}
          fill={colors.textSecondary}
        >
          {formatMonth(month, monthPattern)}
        </Text>
      </G>
    );
  }

  return (
    <Touchable
      label={`Let go by month: ${describeMonthTotals(monthTotals)}`}
      onPress={() => onPress()}
    >
      <View aria-hidden style={styles.chart}>
        <Svg width={chartWidth} height={BASELINE_Y + LABEL_HEIGHT}>
          {monthTotals.map(renderColumn)}
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: 4, paddingBottom: 10, pointerEvents: 'none' },
});
