import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { AppText, type TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  titleTone?: TextTone;
  subtitle?: string;
  value?: string;
  valueTone?: TextTone;
  /** Drawn before `value`. */
  valueIcon?: ReactNode;
  leading?: ReactNode;
  /** A control here requires a row without `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  /** When defined, the row is a disclosure button. */
  isExpanded?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
};

function getChevronIcon(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) {
    return 'chevron-right';
  }
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  value,
  valueTone = 'textSecondary',
  valueIcon,
  leading,
  trailing,
  hasChevron,
  isSelected,
  isExpanded,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.texts}>
        <View style={styles.shrinkable}>
          <AppText tone={titleTone}>{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="footnote" tone="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <View style={styles.value}>
            {valueIcon}
            <AppText tone={valueTone} style={styles.shrinkable}>
              {value}
            </AppText>
          </View>
        )}
      </View>
      {trailing}
      {isSelected && <Icon name="check" size={22} color={colors.accent} />}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon
            name={getChevronIcon(isExpanded)}
            size={22}
            color={colors.textSecondary}
          />
        </View>
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SPACING.minRowHeight,
    paddingHorizontal: 14,
  },
  leading: { alignItems: 'center', minWidth: 30 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
    paddingVertical: 10,
  },
  value: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 8 },
  shrinkable: { flexShrink: 1, minWidth: 0 },
  chevron: { marginLeft: -8, marginRight: -6, opacity: 0.7 },
});
