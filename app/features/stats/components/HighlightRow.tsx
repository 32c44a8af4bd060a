import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Icon } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

type Props = {
  leading: ReactNode;
  label: string;
  value: string;
  note?: string;
  onPress(): void;
};

export function HighlightRow({
  leading,
  label,
  value,
  note,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={[`${label}: ${value}`, note].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      {leading}
      <View style={styles.texts}>
        <View style={styles.labeledValue}>
          <AppText variant="footnote" tone="textSecondary">
            {label}
          </AppText>
          <AppText weight="semibold" numberOfLines={2}>
            {value}
          </AppText>
        </View>
        {note !== undefined && <AppText tone="textSecondary">{note}</AppText>}
      </View>
      <Icon name="chevron-right" size={22} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 8,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
    marginLeft: 12,
    marginRight: 2,
  },
  labeledValue: { flexShrink: 1 },
});
