import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

type Props = {
  label: string;
  icon: IconName;
  onPress(): void;
  isPrimary?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
};

/** A large icon button beside the shutter. */
export function RoundButton({
  label,
  icon,
  onPress,
  isPrimary,
  isDisabled,
  isBusy,
}: Props): ReactElement {
  const { colors } = useTheme();
  const color = isPrimary ? colors.onAccent : colors.accent;
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: isPrimary ? colors.accent : colors.surface },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={26} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    borderRadius: RADIUS.pill,
  },
});
