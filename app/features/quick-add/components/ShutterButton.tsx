import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@app/components/Touchable';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

type Props = { isDisabled: boolean; onPress(): void };

export function ShutterButton({ isDisabled, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label="Take photo"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.ring, { borderColor: colors.text }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.text }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 80,
    height: 80,
    padding: 3,
    borderWidth: 4,
    borderRadius: RADIUS.pill,
  },
  disc: { flex: 1, borderRadius: RADIUS.pill },
});
