import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { StatusBadge } from '@app/components/StatusBadge';
import { formatDaysAgo, pluralize } from '@app/domain/formatting';
import type { Item } from '@app/domain/item';
import { countDaysSinceUse, countHeldDays } from '@app/domain/itemDayCounts';
import { useToday } from '@app/hooks/useToday';

function describeDayCounts(item: Item, today: Date): string {
  const unusedDayCount = countDaysSinceUse(item, today);
  const lastUse =
    unusedDayCount === null
      ? 'No use recorded'
      : `Last used ${formatDaysAgo(unusedDayCount)}`;
  return `Held for ${pluralize(countHeldDays(item, today), 'day')} · ${lastUse}`;
}

type Props = { item: Item };

export function ItemHeading({ item }: Props): ReactElement {
  const today = useToday();
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.name}>
          {item.name}
        </AppText>
        <StatusBadge status={item.status} />
      </View>
      <AppText variant="callout" tone="textSecondary">
        {describeDayCounts(item, today)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, marginVertical: -2, paddingHorizontal: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
  name: { flexShrink: 1, minWidth: 0 },
});
