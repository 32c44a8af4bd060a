import { z } from 'zod';

import type { CalendarDate, Timestamp } from './calendarDate';
import type { DisposalMethod } from './disposal';
import { isPhotoPath } from './photoPath';
import { MAX_UNIT_PRICE } from './price';
import { ITEM_STATUSES, type ItemStatus } from './status';
import { createTextSchema, parseFields } from './validation';

export const MAX_ITEM_NAME_LENGTH = 60;
export const MAX_MEMO_LENGTH = 1000;
export const MAX_CONTAINER_NAME_LENGTH = 60;
export const MAX_QUANTITY = 99_999;

export const itemFieldsSchema = z.object({
  spaceId: z.string().min(1, 'required'),
  name: createTextSchema(MAX_ITEM_NAME_LENGTH).min(1, 'required'),
  photoPath: z.string().refine(isPhotoPath).nullable(),
  purchaseDate: z.iso.date().nullable(),
  memo: createTextSchema(MAX_MEMO_LENGTH),
  status: z.enum(ITEM_STATUSES),
  /** Empty when the item is in no container. */
  containerName: createTextSchema(MAX_CONTAINER_NAME_LENGTH),
  quantity: z.int().min(1).max(MAX_QUANTITY),
  /** Scaled by `PRICE_SCALE`. */
  unitPrice: z.int().min(0).max(MAX_UNIT_PRICE).nullable(),
});

/** The fields of an item that the user edits. */
export type ItemFields = z.infer<typeof itemFieldsSchema>;

export type Item = ItemFields & {
  id: string;
  disposalMethod: DisposalMethod | null;
  lastUsedAt: Timestamp | null;
  lastReviewedAt: Timestamp | null;
  organizedAt: Timestamp | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

export type StatusChange = {
  id: string;
  itemId: string;
  fromStatus: ItemStatus | null;
  toStatus: ItemStatus;
  changedAt: Timestamp;
};

export const DEFAULT_ITEM_FIELDS: ItemFields = {
  spaceId: '',
  name: '',
  photoPath: null,
  purchaseDate: null,
  memo: '',
  status: 'stored',
  containerName: '',
  quantity: 1,
  unitPrice: null,
};

const datedItemFieldsSchema = z
  .object({ fields: itemFieldsSchema, maxPurchaseDate: z.string() })
  .refine(
    ({ fields, maxPurchaseDate }) =>
      (fields.purchaseDate ?? '') <= maxPurchaseDate,
    {
      path: ['purchaseDate'],
      message: 'future_date',
    },
  );

/** Returns the sanitized `fields`, or throws a `ValidationError`. */
export function validateItemFields(
  fields: ItemFields,
  maxPurchaseDate: CalendarDate,
): ItemFields {
  return parseFields(datedItemFieldsSchema, { fields, maxPurchaseDate }).fields;
}
