import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  /** A swatch's light hex. Defaults to the accent. */
  colorHex?: string;
  size?: number;
};

export function IconTile({ icon, colorHex, size = 30 }: Props): ReactElement {
  const { colors, getSwatchColor } = useTheme();
  const backgroundColor = colorHex ? getSwatchColor(colorHex) : colors.accent;
  return (
    <View
      style={[
        styles.tile,
        {
          backgroundColor,
          width: size,
          height: size,
          borderRadius: size * 0.29,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.6)} color={colors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
