import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

const LABEL_HEIGHT = 26;

type Props = AppTextInputProps & { errorMessage?: string };

/** A `ListSection` row with a label above its input and an error below. */
export function TextFieldRow({
  errorMessage,
  style,
  ...inputProps
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="footnote"
        tone="textSecondary"
        style={styles.label}
      >
        {inputProps.label}
      </AppText>
      <AppTextInput
        {...inputProps}
        style={[
          inputProps.multiline ? styles.multilineInput : styles.input,
          style,
        ]}
      />
      {errorMessage !== undefined && (
        <View style={styles.error}>
          <FieldError message={errorMessage} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14 },
  label: { paddingTop: 8 },
  // The input extends over the label, so the whole row is its touch target.
  input: {
    marginTop: -LABEL_HEIGHT,
    paddingTop: LABEL_HEIGHT + 2,
    paddingBottom: 10,
  },
  // The height limit keeps the whole input above the keyboard on a small phone.
  multilineInput: {
    minHeight: 64,
    maxHeight: 168,
    marginTop: 2,
    marginBottom: 8,
    verticalAlign: 'top',
  },
  error: { paddingBottom: 10 },
});
