import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@app/components/AppText';
import { useContentMargin } from '@app/components/useContentMargin';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

const CARD_PADDING = 14;

/** Returns the width inside a `ChartCard`. It is computed, so charts are right in their first frame. */
export function useChartWidth(): number {
  return useSafeAreaFrame().width - 2 * (useContentMargin() + CARD_PADDING);
}

type Props = PropsWithChildren<{ title: string; note?: string }>;

export function ChartCard({ title, note, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.header}>
        <AppText role="heading" weight="semibold">
          {title}
        </AppText>
        {note !== undefined && (
          <AppText variant="footnote" tone="textSecondary">
            {note}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, paddingBottom: 8, borderRadius: RADIUS.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    marginBottom: 4,
  },
});
