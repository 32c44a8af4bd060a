import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@app/components/AppText';
import { describeStatusCounts } from '@app/components/describeStatusCounts';
import { formatCount } from '@app/domain/formatting';
import { type StatusCounts, sumStatusCounts } from '@app/domain/status';
import { useTheme } from '@app/theme/ThemeProvider';

import { computeRingSegments } from '../chartGeometry';

const SIZE = 128;
const STROKE_WIDTH = 17;
const CENTER = SIZE / 2;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

type Props = { counts: StatusCounts };

export function Donut({ counts }: Props): ReactElement {
  const { getStatusColors } = useTheme();
  const itemCount = sumStatusCounts(counts);
  return (
    <View
      accessible
      role="img"
      aria-label={`By status: ${describeStatusCounts(counts)}`}
      style={styles.donut}
    >
      <Svg width={SIZE} height={SIZE}>
        {computeRingSegments(counts, CIRCUMFERENCE).map(
          ({ status, start, end }) => (
            <Circle
              key={status}
              cx={CENTER}
              cy={CENTER}
              r={RING_RADIUS}
              fill="none"
              stroke={getStatusColors(status).graphic}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[end - start, CIRCUMFERENCE]}
              transform={`rotate(${(360 * start) / CIRCUMFERENCE - 90} ${CENTER} ${CENTER})`}
            />
          ),
        )}
      </Svg>
      {/* The hole has a fixed size, and the totals repeat this count in scalable text. */}
      <View style={[StyleSheet.absoluteFill, styles.hole]}>
        <AppText
          variant={itemCount < 10_000 ? 'title' : 'sectionTitle'}
          tone="accent"
          allowFontScaling={false}
        >
          {formatCount(itemCount)}
        </AppText>
        <AppText
          variant="footnote"
          tone="textSecondary"
          allowFontScaling={false}
          style={styles.unit}
        >
          {itemCount === 1 ? 'item' : 'items'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { marginVertical: 8 },
  hole: { alignItems: 'center', justifyContent: 'center' },
  unit: { marginTop: -3 },
});
