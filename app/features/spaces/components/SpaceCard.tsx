import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@app/components/AppText';
import { describeStatusCounts } from '@app/components/describeStatusCounts';
import { IconTile } from '@app/components/IconTile';
import { Touchable } from '@app/components/Touchable';
import { formatCount } from '@app/domain/formatting';
import type { SpaceSummary } from '@app/domain/space';
import { sumStatusCounts } from '@app/domain/status';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { PhotoMosaic } from './PhotoMosaic';
import { StatusCountRow } from './StatusCountRow';

export const DRAG_ACTIVATION_DELAY_MS = 350;

const MIN_SCREEN_WIDTH_FOR_TOTAL = 360;
const MAX_SINGLE_LINE_NAME_LENGTH = 9;

const REORDER_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
];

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
  const canFitTotal = useSafeAreaFrame().width >= MIN_SCREEN_WIDTH_FOR_TOTAL;
  const isNameLong = space.name.length > MAX_SINGLE_LINE_NAME_LENGTH;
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
          <AppText
            weight="semibold"
            numberOfLines={isNameLong ? 2 : 1}
            style={[styles.name, isNameLong && styles.longName]}
          >
            {space.name}
          </AppText>
          {itemCount > 0 && canFitTotal && (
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
  details: { gap: 6, paddingHorizontal: 11, paddingTop: 8, paddingBottom: 12 },
  // Fits two lines of a long name, so that all cards have one height.
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: 34,
  },
  name: { flex: 1, minWidth: 0 },
  longName: { fontSize: 14, lineHeight: 17 },
});
