import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useServices } from '@app/services/ServicesContext';

type Props = Omit<PressableProps, 'style'> & {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a label, a pressed state, and a haptic tick on selection. */
export function Touchable({
  label,
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: Props): ReactElement {
  const { hapticFeedback } = useServices();

  function handlePress(event: GestureResponderEvent): void {
    if (role === 'radio' || role === 'checkbox') {
      hapticFeedback.playSelection();
    }
    onPress?.(event);
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
