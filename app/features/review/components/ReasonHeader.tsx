import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { CountHeading } from '@app/components/CountHeading';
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
      <CountHeading title={title} count={dueCount} />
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
});
