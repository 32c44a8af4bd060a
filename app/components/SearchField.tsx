import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE } from '@app/theme/typography';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Each word can become a SQL condition, and SQLite limits the depth of an expression.
const MAX_SEARCH_LENGTH = 200;

type Props = {
  /** The accessible name, and the placeholder at text sizes where it fits. */
  label: string;
  value: string;
  onChangeText(text: string): void;
};

export function SearchField({
  label,
  value,
  onChangeText,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="magnify" size={20} color={colors.textSecondary} />
      <AppTextInput
        label={label}
        placeholder={fontScale > MAX_BAR_FONT_SCALE ? 'Search' : label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable
          label="Clear search"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={18} color={colors.textSecondary} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    borderRadius: RADIUS.control,
  },
  input: { flex: 1, minHeight: SPACING.minTouchTarget },
  clearButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SPACING.minTouchTarget,
    height: SPACING.minTouchTarget,
  },
});
