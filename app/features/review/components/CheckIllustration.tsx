import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

export function CheckIllustration(): ReactElement {
  const { colors, getTint } = useTheme();
  return (
    <View style={[styles.ring, { backgroundColor: getTint(colors.accent) }]}>
      <View style={[styles.circle, { backgroundColor: colors.accent }]}>
        <Icon name="check" size={52} color={colors.onAccent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 24, borderRadius: RADIUS.pill },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 96,
    height: 96,
    borderRadius: RADIUS.pill,
  },
});
