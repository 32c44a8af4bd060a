import { ITEM_FIELDS } from '@test/factories';

import { validateItemFields } from './item';
import { ValidationError } from './validation';

const TODAY = '2026-06-15';

it.each([
  ['a name of 60 emoji', { name: '📦'.repeat(60) }],
  ['a memo of 1,000 Cyrillic letters', { memo: 'я'.repeat(1000) }],
  ['a purchase date of today', { purchaseDate: TODAY }],
])('accepts %s', (_description, overrides) => {
  expect(
    validateItemFields({ ...ITEM_FIELDS, ...overrides }, TODAY),
  ).toMatchObject(overrides);
});

it.each([
  ['name', 'required', '  '],
  ['name', 'too_long', 'x'.repeat(61)],
  ['memo', 'too_long', 'x'.repeat(1001)],
  ['spaceId', 'required', ''],
  ['purchaseDate', 'future_date', '2026-06-16'],
  ['purchaseDate', 'invalid', '2021-02-30'],
  ['quantity', 'invalid', 0],
  ['unitPrice', 'invalid', -1],
  ['photoPath', 'invalid', 'photos/../tuckaway.db'],
])('rejects %s with the code %s', (fieldName, expectedCode, value) => {
  expect(() =>
    validateItemFields({ ...ITEM_FIELDS, [fieldName]: value }, TODAY),
  ).toThrow(new ValidationError({ [fieldName]: expectedCode }));
});

it('reports every invalid field at once', () => {
  const fields = { ...ITEM_FIELDS, name: '', purchaseDate: '2999-01-01' };

  expect(() => validateItemFields(fields, TODAY)).toThrow(
    new ValidationError({ name: 'required', purchaseDate: 'future_date' }),
  );
});

it('strips NUL characters', () => {
  expect(validateItemFields({ ...ITEM_FIELDS, memo: 'a\0b' }, TODAY).memo).toBe(
    'ab',
  );
});
