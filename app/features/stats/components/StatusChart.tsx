import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StatusIcon } from '@app/components/StatusIcon';
import { STATUS_LABELS } from '@app/constants/statusLabels';
import {
  ITEM_STATUSES,
  type ItemStatus,
  type StatusCounts,
} from '@app/domain/status';

import { ChartCard } from './ChartCard';
import { Donut } from './Donut';
import { LegendRow } from './LegendRow';

// With less room, the legend wraps below the donut.
const MIN_LEGEND_WIDTH = 148;

type Props = { counts: StatusCounts; onOpenStatus(status: ItemStatus): void };

export function StatusChart({ counts, onOpenStatus }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <ChartCard title="By status">
      <View style={styles.content}>
        <Donut counts={counts} />
        <View
          style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}
        >
          {ITEM_STATUSES.map(status => (
            <LegendRow
              key={status}
              icon={<StatusIcon status={status} size={17} />}
              label={STATUS_LABELS[status]}
              itemCount={counts[status]}
              onPress={() => onOpenStatus(status)}
            />
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 22,
  },
  legend: { flexGrow: 1, flexShrink: 1 },
});
