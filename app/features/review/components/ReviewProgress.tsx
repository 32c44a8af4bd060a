import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { ProgressBar } from '@app/components/ProgressBar';
import { useContentMargin } from '@app/components/useContentMargin';
import { formatCount, pluralize } from '@app/domain/formatting';

import { useIsCompact } from '../hooks/useIsCompact';

type Props = { remainingCount: number; doneCount: number };

export function ReviewProgress({
  remainingCount,
  doneCount,
}: Props): ReactElement {
  const marginHorizontal = useContentMargin();
  const remainingText = useIsCompact()
    ? `${formatCount(remainingCount)} waiting`
    : `${pluralize(remainingCount, 'item is', 'items are')} waiting for a decision`;
  return (
    <View style={[styles.progress, { marginHorizontal }]}>
      <View style={styles.texts}>
        {/* One line, so that a changing count never moves the cards. */}
        <AppText
          variant="callout"
          weight="semibold"
          numberOfLines={1}
          style={styles.remaining}
        >
          {remainingText}
        </AppText>
        <AppText variant="callout" tone="textSecondary">
          {formatCount(doneCount)} done
        </AppText>
      </View>
      <ProgressBar
        label="Review progress"
        fraction={doneCount / (doneCount + remainingCount)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 7, paddingHorizontal: 4, paddingBottom: 12 },
  texts: { flexDirection: 'row', gap: 8 },
  remaining: { flex: 1 },
});
