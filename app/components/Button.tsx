import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { AppText, type TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'plain' | 'destructive';

const VARIANT_COLORS: Record<
  Variant,
  { tone: TextTone; background?: 'accent' | 'surface' }
> = {
  primary: { tone: 'onAccent', background: 'accent' },
  secondary: { tone: 'accent', background: 'surface' },
  plain: { tone: 'accent' },
  destructive: { tone: 'danger' },
};

type Props = {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { tone, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={colors[tone]} />}
      <AppText weight="semibold" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    minHeight: SPACING.minRowHeight,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.section,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
