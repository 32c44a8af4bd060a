import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@app/components/FieldError';
import type { FieldErrors } from '@app/domain/validation';

import {
  type FieldName,
  findFirstInvalidField,
  getErrorMessage,
} from '../fieldErrorMessages';
import { FirstErrorRefContext } from './FormScrollView';

type Props = { fieldName: FieldName; errors: FieldErrors };

export function FormError({ fieldName, errors }: Props): ReactElement | null {
  const firstErrorRef = useContext(FirstErrorRefContext);
  const code = errors[fieldName];
  if (!code) {
    return null;
  }
  const isFirstError = findFirstInvalidField(errors) === fieldName;
  return (
    <View ref={isFirstError ? firstErrorRef : null} style={styles.error}>
      <FieldError message={getErrorMessage(fieldName, code)} />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: 14, paddingBottom: 10 },
});
