import { useCallback, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { ItemFields } from '@app/domain/item';
import type { ItemDraft } from '@app/domain/itemDraft';
import {
  getDraftValues,
  type ItemFormValues,
  toFormValues,
} from '@app/domain/itemForm';
import type { FieldErrors } from '@app/domain/validation';

export type ItemFormState = {
  values: ItemFormValues;
  errors: FieldErrors;
  hasChanges: boolean;
  /** Returns the current values, for code that resumes after an `await`. */
  getValues(): ItemFormValues;
  /** Also clears the errors of the fields in `patch`. Its identity is stable. */
  updateValues(patch: Partial<ItemFormValues>): void;
  setErrors(errors: FieldErrors): void;
};

export function useItemForm(
  initialFields: ItemFields,
  draft: ItemDraft | null,
): ItemFormState {
  const [initialValues] = useState(() => toFormValues(initialFields));
  const [values, setValues] = useState(() =>
    draft ? { ...initialValues, ...getDraftValues(draft) } : initialValues,
  );
  const valuesRef = useRef(values);
  const [errors, setErrors] = useState<FieldErrors>({});

  const updateValues = useCallback((patch: Partial<ItemFormValues>) => {
    valuesRef.current = { ...valuesRef.current, ...patch };
    setValues(valuesRef.current);
    setErrors(currentErrors =>
      Object.fromEntries(
        Object.entries(currentErrors).filter(([name]) => !(name in patch)),
      ),
    );
  }, []);

  return {
    values,
    errors,
    hasChanges: !shallowEqual(values, initialValues),
    getValues: () => valuesRef.current,
    updateValues,
    setErrors,
  };
}
