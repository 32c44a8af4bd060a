import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { StatusIcon } from '@app/components/StatusIcon';
import { formatCount } from '@app/domain/formatting';
import {
  ITEM_STATUSES,
  type ItemStatus,
  type StatusCounts,
} from '@app/domain/status';

type Props = { counts: StatusCounts };

/** Wraps in pairs when the counts are too long for one line. */
export function StatusCountRow({ counts }: Props): ReactElement {
  function renderCount(status: ItemStatus): ReactElement {
    return (
      <View key={status} style={styles.count}>
        <StatusIcon status={status} size={14} />
        <AppText
          variant="footnote"
          weight="semibold"
          tone={counts[status] > 0 ? 'text' : 'textSecondary'}
        >
          {formatCount(counts[status])}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.pair}>
        {ITEM_STATUSES.slice(0, 2).map(renderCount)}
      </View>
      <View style={styles.pair}>{ITEM_STATUSES.slice(2).map(renderCount)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 },
  pair: { flexDirection: 'row', flexGrow: 1, gap: 2 },
  count: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', gap: 2 },
});
