import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { describeStatusCounts } from '@app/components/describeStatusCounts';
import { IconTile } from '@app/components/IconTile';
import { StatusIcon } from '@app/components/StatusIcon';
import { Touchable } from '@app/components/Touchable';
import { formatCount } from '@app/domain/formatting';
import type { SpaceSummary } from '@app/domain/space';
import {
  ITEM_STATUSES,
  type StatusCounts,
  sumStatusCounts,
} from '@app/domain/status';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { PhotoMosaic } from './PhotoMosaic';

export const DRAG_ACTIVATION_DELAY_MS = 350;

const REORDER_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
];

function StatusCountRow({ counts }: { counts: StatusCounts }): ReactElement {
  return (
    <View style={styles.counts}>
      {ITEM_STATUSES.map(status => (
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
      ))}
    </View>
  );
}

type Props = {
  space: SpaceSummary;
  onPress(): void;
  onMoveEarlier(): void;
  onMoveLater(): void;
};

export function SpaceCard({
  space,
  onPress,
  onMoveEarlier,
  onMoveLater,
}: Props): ReactElement {
  const { colors } = useTheme();
  const itemCount = sumStatusCounts(space.statusCounts);

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'moveEarlier') {
      onMoveEarlier();
    } else if (nativeEvent.actionName === 'moveLater') {
      onMoveLater();
    }
  }

  return (
    <Touchable
      label={`${space.name}, ${describeStatusCounts(space.statusCounts)}`}
      accessibilityActions={REORDER_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={onPress}
      // A long press starts a drag. Handling it keeps the release from being a press.
      onLongPress={() => undefined}
      delayLongPress={DRAG_ACTIVATION_DELAY_MS}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <PhotoMosaic space={space} />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <IconTile icon={space.icon} colorHex={space.colorHex} size={28} />
          <AppText weight="semibold" numberOfLines={1} style={styles.name}>
            {space.name}
          </AppText>
          {itemCount > 0 && (
            <AppText variant="callout" tone="textSecondary">
              {formatCount(itemCount)}
            </AppText>
          )}
        </View>
        {itemCount > 0 ? (
          <StatusCountRow counts={space.statusCounts} />
        ) : (
          <AppText variant="footnote" tone="textSecondary">
            0 items
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: RADIUS.card },
  details: { gap: 8, paddingHorizontal: 11, paddingTop: 10, paddingBottom: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  name: { flex: 1 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 2,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
