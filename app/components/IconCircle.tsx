import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';

// On a shorter screen, the full size pushes the action out of the viewport.
const MIN_FULL_SIZE_SCREEN_HEIGHT = 700;

type Props = { icon: IconName; isWarning?: boolean };

/** The standard illustration of an `EmptyState`. */
export function IconCircle({ icon, isWarning }: Props): ReactElement {
  const { colors, getTint, getStatusColors } = useTheme();
  const size =
    useSafeAreaFrame().height < MIN_FULL_SIZE_SCREEN_HEIGHT ? 64 : 120;
  const color = isWarning
    ? getStatusColors('to_organize').graphic
    : colors.accent;
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: getTint(color) },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
