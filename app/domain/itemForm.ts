import { DEFAULT_ITEM_FIELDS, type ItemFields } from './item';
import type { ItemDraft } from './itemDraft';
import { formatPriceAmount, parsePrice } from './price';

/** `ItemFields` as the editor holds them, with the numbers as typed text. */
export type ItemFormValues = Omit<ItemFields, 'quantity' | 'unitPrice'> & {
  quantity: string;
  unitPrice: string;
};

export function toFormValues(fields: ItemFields): ItemFormValues {
  return {
    spaceId: fields.spaceId,
    name: fields.name,
    photoPath: fields.photoPath,
    purchaseDate: fields.purchaseDate,
    memo: fields.memo,
    status: fields.status,
    containerName: fields.containerName,
    quantity: String(fields.quantity),
    unitPrice:
      fields.unitPrice === null ? '' : formatPriceAmount(fields.unitPrice),
  };
}

function parseQuantity(text: string): number {
  if (text === '') {
    return DEFAULT_ITEM_FIELDS.quantity;
  }
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

function parseUnitPrice(text: string): number | null {
  if (text === '') {
    return null;
  }
  return parsePrice(text) ?? NaN;
}

/** An unparsable number becomes NaN, which `itemFieldsSchema` reports with the other field errors. */
export function toItemFields(values: ItemFormValues): ItemFields {
  return {
    ...values,
    quantity: parseQuantity(values.quantity.trim()),
    unitPrice: parseUnitPrice(values.unitPrice.trim()),
  };
}

/** Without `values.photoPath`, the form is restored with the photo that the draft owns. */
export function createEditorDraft(
  itemId: string,
  values: Partial<ItemFormValues>,
): Omit<ItemDraft, 'photoPath'> {
  return {
    id: itemId,
    source: 'editor',
    spaceId: null,
    formJson: JSON.stringify(values),
  };
}

export function getDraftValues(draft: ItemDraft): Partial<ItemFormValues> {
  return { photoPath: draft.photoPath, ...JSON.parse(draft.formJson ?? '{}') };
}
