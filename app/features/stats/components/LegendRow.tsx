import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Touchable } from '@app/components/Touchable';
import { formatCount, pluralize } from '@app/domain/formatting';
import { SPACING } from '@app/theme/theme';

type Props = {
  icon: ReactNode;
  label: string;
  itemCount: number;
  onPress(): void;
};

export function LegendRow({
  icon,
  label,
  itemCount,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      label={`${label}, ${pluralize(itemCount, 'item')}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon}
      <AppText variant="callout" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant="callout"
        weight="semibold"
        tone={itemCount > 0 ? 'text' : 'textSecondary'}
      >
        {formatCount(itemCount)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: SPACING.minTouchTarget,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
