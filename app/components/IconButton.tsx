import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  icon: IconName;
  onPress(): void;
  isPrimary?: boolean;
};

export function IconButton({
  label,
  icon,
  onPress,
  isPrimary,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.target}>
      <View
        style={[
          styles.circle,
          { backgroundColor: isPrimary ? colors.accent : colors.surface },
        ]}
      >
        <Icon
          name={icon}
          size={23}
          color={isPrimary ? colors.onAccent : colors.accent}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SPACING.minTouchTarget,
    height: SPACING.minTouchTarget,
    padding: 3,
  },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
