import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch } from 'react-native';
import { Switch as MaterialSwitch } from 'react-native-paper';

import { SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

type Props = {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
};

export function AppSwitch({ label, value, onChange }: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const switchProps = {
    accessibilityLabel: label,
    value,
    onValueChange: onChange,
  };
  return Platform.OS === 'android' ? (
    <MaterialSwitch
      {...switchProps}
      color={colors.accent}
      theme={{ dark: scheme === 'dark' }}
      style={styles.material}
    />
  ) : (
    <Switch
      {...switchProps}
      trackColor={{ true: colors.accent, false: colors.separator }}
      style={styles.standard}
    />
  );
}

const styles = StyleSheet.create({
  material: { minHeight: SPACING.minTouchTarget },
  standard: { alignSelf: 'center' },
});
