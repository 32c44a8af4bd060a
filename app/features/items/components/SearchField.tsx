import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppTextInput } from '@app/components/AppTextInput';
import { Icon } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

// Each word is one SQL condition, and SQLite limits the depth of an expression.
const MAX_SEARCH_LENGTH = 200;

type Props = { searchText: string; onChange(searchText: string): void };

export function SearchField({ searchText, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearSearch(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="magnify" size={22} color={colors.textSecondary} />
      <AppTextInput
        ref={inputRef}
        label="Search"
        placeholder="Search names and memos"
        value={searchText}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        returnKeyType="search"
        onChangeText={onChange}
        style={styles.input}
      />
      {searchText !== '' && (
        <Touchable
          label="Clear search"
          onPress={clearSearch}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={19} color={colors.textSecondary} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 6,
    paddingLeft: 10,
    borderRadius: RADIUS.control,
  },
  input: { flex: 1, minHeight: SPACING.minTouchTarget, paddingHorizontal: 6 },
  clearButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SPACING.minTouchTarget,
    height: SPACING.minTouchTarget,
  },
});
