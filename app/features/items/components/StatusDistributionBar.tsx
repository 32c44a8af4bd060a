import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeStatusCounts } from '@app/components/describeStatusCounts';
import { listStatusesWithItems, type StatusCounts } from '@app/domain/status';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

type Props = { counts: StatusCounts };

export function StatusDistributionBar({ counts }: Props): ReactElement {
  const { getStatusColors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={describeStatusCounts(counts)}
      style={styles.bar}
    >
      {listStatusesWithItems(counts).map(status => (
        <View
          key={status}
          style={[
            styles.segment,
            {
              flexGrow: counts[status],
              backgroundColor: getStatusColors(status).graphic,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
  segment: { minWidth: 4 },
});
