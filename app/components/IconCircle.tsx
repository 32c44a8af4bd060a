import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; isWarning?: boolean };

/** The standard illustration of an `EmptyState`. */
export function IconCircle({ icon, isWarning }: Props): ReactElement {
  const { colors, getTint, getStatusColors } = useTheme();
  const color = isWarning
    ? getStatusColors('to_organize').graphic
    : colors.accent;
  return (
    <View style={[styles.circle, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} size={56} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 120,
    height: 120,
    borderRadius: RADIUS.pill,
  },
});
