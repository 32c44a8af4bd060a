import { type Timestamp, toCalendarDate } from '../calendarDate';
import { createId } from '../id';
import { DEFAULT_ITEM_FIELDS, type Item, validateItemFields } from '../item';
import {
  applyDisposalMethod,
  applyFields,
  createItem,
  type ItemTransition,
} from '../itemTransitions';

/** What a spreadsheet can say about an item. */
export type ImportValues = Omit<
  Item,
  'id' | 'spaceId' | 'photoPath' | 'updatedAt'
> & { spaceName: string };

export type ImportField = keyof ImportValues;

/** One item to create or update. A null `itemId` gets a new id. */
export type ImportEntry = {
  itemId: string | null;
  changes: Partial<ImportValues>;
};

/** Updates `storedItem`, or creates an item without it. Throws a `ValidationError`. */
export function applyImportEntry(
  { itemId, changes }: ImportEntry,
  storedItem: Item | undefined,
  spaceIdsByName: Map<string, string>,
  now: Timestamp,
): ItemTransition {
  const baseFields = storedItem ?? DEFAULT_ITEM_FIELDS;
  const spaceId =
    spaceIdsByName.get(changes.spaceName ?? '') ?? baseFields.spaceId;
  // After a time zone change, an unchanged purchaseDate can be later than today.
  const maxPurchaseDate = changes.purchaseDate
    ? toCalendarDate(now)
    : (baseFields.purchaseDate ?? '');
  const fields = validateItemFields(
    { ...baseFields, ...changes, spaceId },
    maxPurchaseDate,
  );
  const { updatedItem, statusChange } = storedItem
    ? applyFields(storedItem, fields, now)
    : createItem(itemId ?? createId(), fields, changes.createdAt ?? now);

  const { createdAt, lastUsedAt, lastReviewedAt, organizedAt, disposalMethod } =
    { ...updatedItem, ...changes };
  const datedItem: Item = {
    ...updatedItem,
    createdAt,
    lastUsedAt,
    lastReviewedAt,
    organizedAt: fields.status === 'organized' ? organizedAt : null,
    updatedAt: now,
  };
  return {
    ...applyDisposalMethod(datedItem, disposalMethod, now),
    statusChange,
  };
}
