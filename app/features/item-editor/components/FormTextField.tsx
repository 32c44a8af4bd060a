import type { ReactElement } from 'react';

import type { AppTextInputProps } from '@app/components/AppTextInput';
import { TextFieldRow } from '@app/components/TextFieldRow';

import type { FieldName } from '../fieldErrorMessages';
import type { ItemFormState } from '../hooks/useItemForm';
import { FormError } from './FormError';

type Props = AppTextInputProps & {
  form: ItemFormState;
  fieldName: Exclude<FieldName, 'spaceId' | 'purchaseDate'>;
};

export function FormTextField({
  form,
  fieldName,
  ...inputProps
}: Props): ReactElement {
  return (
    <>
      <TextFieldRow
        {...inputProps}
        value={form.values[fieldName]}
        onChangeText={text => form.updateValues({ [fieldName]: text })}
      />
      <FormError fieldName={fieldName} errors={form.errors} />
    </>
  );
}
