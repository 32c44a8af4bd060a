import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { formatCount } from '@app/domain/formatting';
import type { ReviewReason } from '@app/domain/review';
import { useSettings } from '@app/hooks/useSettings';

type Props = { reason: ReviewReason; dueCount: number };

export function ReasonHeader({ reason, dueCount }: Props): ReactElement {
  const { reviewIntervalDays, unusedThresholdDays } = useSettings();
  const { title, rule } = {
    held_long: {
      title: 'Held long',
      rule: `Not checked for ${formatCount(reviewIntervalDays)}+ days`,
    },
    unused: {
      title: 'Unused',
      rule: `Not used for ${formatCount(unusedThresholdDays)}+ days`,
    },
  }[reason];
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <AppText role="heading" variant="sectionTitle">
          {title}
        </AppText>
        {dueCount > 0 && (
          <AppText tone="textSecondary">{formatCount(dueCount)}</AppText>
        )}
      </View>
      <AppText variant="footnote" tone="textSecondary">
        {rule}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 6,
    paddingHorizontal: 4,
    paddingTop: 4,
    paddingBottom: 9,
  },
  title: { flexDirection: 'row', alignItems: 'baseline', gap: 7 },
});
