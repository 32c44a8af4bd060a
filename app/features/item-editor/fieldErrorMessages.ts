import {
  MAX_CONTAINER_NAME_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_MEMO_LENGTH,
  MAX_QUANTITY,
} from '@app/domain/item';
import type { FieldErrors, ValidationCode } from '@app/domain/validation';
import {
  describeIntegerRange,
  describeLengthLimit,
} from '@app/domain/validationMessages';

/** The fields that can hold an invalid value, in screen order. */
const FIELD_NAMES = [
  'name',
  'spaceId',
  'purchaseDate',
  'memo',
  'containerName',
  'quantity',
  'unitPrice',
] as const;

export type FieldName = (typeof FIELD_NAMES)[number];

export function findFirstInvalidField(
  errors: FieldErrors,
): FieldName | undefined {
  return FIELD_NAMES.find(fieldName => errors[fieldName]);
}

export function getErrorMessage(
  fieldName: FieldName,
  code: ValidationCode,
): string {
  switch (fieldName) {
    case 'name':
      return code === 'too_long'
        ? describeLengthLimit('the name', MAX_ITEM_NAME_LENGTH)
        : 'Give this item a name.';
    case 'spaceId':
      return 'Create a space to keep this item in.';
    case 'purchaseDate':
      return 'The purchase date can’t be later than today.';
    case 'memo':
      return describeLengthLimit('the memo', MAX_MEMO_LENGTH);
    case 'containerName':
      return describeLengthLimit('this', MAX_CONTAINER_NAME_LENGTH);
    case 'quantity':
      return describeIntegerRange(MAX_QUANTITY);
    case 'unitPrice':
      return 'Enter a price like 16.55 or 1249.';
  }
}
