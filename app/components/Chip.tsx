import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@app/domain/formatting';
import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  icon?: IconName;
  iconColor?: string;
  count?: number;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  /** Use `fill` inside a `ListSection`, whose background is `surface`. */
  background?: 'surface' | 'fill';
};

export function Chip({
  label,
  onPress,
  icon,
  iconColor,
  count,
  isSelected,
  background = 'surface',
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={count === undefined ? label : `${label}, ${formatCount(count)}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.accent : colors[background] },
        ]}
      >
        {icon && (
          <Icon
            name={icon}
            size={16}
            color={isSelected ? colors.onAccent : (iconColor ?? colors.accent)}
          />
        )}
        <AppText
          variant="callout"
          weight="medium"
          tone={isSelected ? 'onAccent' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {count !== undefined && (
          <AppText
            variant="callout"
            tone={isSelected ? 'onAccent' : 'textSecondary'}
          >
            {formatCount(count)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minWidth: SPACING.minTouchTarget,
    minHeight: SPACING.minTouchTarget,
    paddingVertical: 5,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
  },
  label: { maxWidth: 220 },
});
