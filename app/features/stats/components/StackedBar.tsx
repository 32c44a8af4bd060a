import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { StatusCounts } from '@app/domain/status';
import { useTheme } from '@app/theme/ThemeProvider';

import { computeBarSegments } from '../chartGeometry';

const BAR_HEIGHT = 18;

type Props = { counts: StatusCounts; width: number };

export function StackedBar({ counts, width }: Props): ReactElement | null {
  const { getStatusColors } = useTheme();
  const segments = computeBarSegments(counts, width);
  const lastSegment = segments.at(-1);
  if (!lastSegment) {
    return null;
  }
  return (
    <View aria-hidden style={styles.bar}>
      <Svg width={lastSegment.end} height={BAR_HEIGHT}>
        {segments.map(({ status, start, end }) => (
          <Rect
            key={status}
            x={start}
            width={end - start}
            height={BAR_HEIGHT}
            fill={getStatusColors(status).graphic}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: 5, pointerEvents: 'none' },
});
