import fc from 'fast-check';

import { ITEM_FIELDS } from '@test/factories';

import {
  createEditorDraft,
  getDraftValues,
  toFormValues,
  toItemFields,
} from './itemForm';
import { createPhotoPath } from './photoPath';
import { MAX_UNIT_PRICE } from './price';

const VALUES = toFormValues(ITEM_FIELDS);

describe('toItemFields', () => {
  it('returns any price unchanged after toFormValues', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_UNIT_PRICE }), unitPrice => {
        const fields = { ...ITEM_FIELDS, unitPrice };

        expect(toItemFields(toFormValues(fields))).toEqual(fields);
      }),
    );
  });

  it.each([
    ['', 1],
    [' 12 ', 12],
    ['1.5', NaN],
    ['1e3', NaN],
  ])('parses the quantity "%s" as %d', (quantity, expected) => {
    expect(toItemFields({ ...VALUES, quantity }).quantity).toBe(expected);
  });

  it.each([
    [' ', null],
    ['0', 0],
    ['16,55', 16_550],
    ['1,249', NaN],
  ])('parses the price "%s" as %s', (unitPrice, expected) => {
    expect(toItemFields({ ...VALUES, unitPrice }).unitPrice).toBe(expected);
  });
});

describe('getDraftValues', () => {
  const photoPath = createPhotoPath();

  it('uses the photo of the draft when the values name none', () => {
    const draft = createEditorDraft('id', { ...VALUES, photoPath: undefined });

    expect(getDraftValues({ ...draft, photoPath })).toEqual({
      ...VALUES,
      photoPath,
    });
  });

  it('keeps a removed photo removed', () => {
    const draft = createEditorDraft('id', { ...VALUES, photoPath: null });

    expect(getDraftValues({ ...draft, photoPath }).photoPath).toBeNull();
  });
});
