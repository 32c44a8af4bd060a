import type { ReactElement, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';

import { useTheme } from '@app/theme/ThemeProvider';
import { TEXT_STYLES } from '@app/theme/typography';

export type AppTextInputProps = TextInputProps & {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput>;
};

export function AppTextInput({
  label,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      cursorColor={colors.accent}
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      placeholderTextColor={colors.textSecondary}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

// No lineHeight: on iOS it moves the text of a single-line input off center.
const { fontFamily, fontSize, letterSpacing } = TEXT_STYLES.body;

const styles = StyleSheet.create({
  input: {
    fontFamily,
    fontSize,
    letterSpacing,
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
