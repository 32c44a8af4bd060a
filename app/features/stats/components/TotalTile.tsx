import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Touchable } from '@app/components/Touchable';
import { formatCount } from '@app/domain/formatting';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

const TILE_PADDING = 12;
const MIN_LABEL_WIDTH = 64;
const DIGIT_WIDTH = 16;

type Props = { icon: ReactNode; label: string; count: number; onPress(): void };

export function TotalTile({
  icon,
  label,
  count,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const countText = formatCount(count);
  // The row of tiles wraps before a count or a word would break.
  const minTextWidth =
    Math.max(MIN_LABEL_WIDTH, countText.length * DIGIT_WIDTH) * fontScale;
  return (
    <Touchable
      label={`${label}: ${countText}`}
      onPress={() => onPress()}
      style={[
        styles.tile,
        {
          flexBasis: minTextWidth + 2 * TILE_PADDING,
          backgroundColor: colors.surface,
        },
      ]}
    >
      {icon}
      <AppText variant="title">{countText}</AppText>
      <AppText variant="footnote" tone="textSecondary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: TILE_PADDING, borderRadius: RADIUS.card },
});
