import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  /** Names the setting for screen readers, as in "Sort". */
  label: string;
  value: string;
  onPress(): void;
  hasBackground?: boolean;
};

export function DropdownButton({
  label,
  value,
  onPress,
  hasBackground,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={`${label}: ${value}`}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.content,
          hasBackground && [styles.pill, { backgroundColor: colors.surface }],
        ]}
      >
        <AppText
          variant="callout"
          weight="medium"
          tone="accent"
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </AppText>
        <Icon name="chevron-down" size={19} color={colors.accent} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SPACING.minTouchTarget,
    paddingVertical: 5,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  pill: {
    marginRight: 3,
    paddingLeft: 13,
    paddingRight: 8,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
  },
  value: { flexShrink: 1 },
});
