import type { Timestamp } from './calendarDate';
import type { DisposalMethod } from './disposal';
import { createId } from './id';
import type { Item, ItemFields, StatusChange } from './item';
import type { ItemStatus } from './status';

/** The result of a rule. `updatedItem` is the same object if nothing changed. */
export type ItemTransition = {
  updatedItem: Item;
  statusChange: StatusChange | null;
};

type ItemPatch = Partial<
  Omit<Item, 'id' | 'status' | 'organizedAt' | 'updatedAt'>
>;

function createStatusChange(
  item: Item,
  fromStatus: ItemStatus | null,
  now: Timestamp,
): StatusChange {
  return {
    id: createId(),
    itemId: item.id,
    fromStatus,
    toStatus: item.status,
    changedAt: now,
  };
}

export function createItem(
  id: string,
  fields: ItemFields,
  now: Timestamp,
): ItemTransition {
  const updatedItem: Item = {
    ...fields,
    id,
    disposalMethod: null,
    lastUsedAt: null,
    lastReviewedAt: null,
    organizedAt: fields.status === 'organized' ? now : null,
    createdAt: now,
    updatedAt: now,
  };
  return {
    updatedItem,
    statusChange: createStatusChange(updatedItem, null, now),
  };
}

/** Sets fields that no other field depends on. */
export function applyPatch(
  item: Item,
  patch: ItemPatch,
  now: Timestamp,
): ItemTransition {
  const fieldNames = Object.keys(patch) as (keyof ItemPatch)[];
  const hasChanges = fieldNames.some(name => patch[name] !== item[name]);
  return {
    updatedItem: hasChanges ? { ...item, ...patch, updatedAt: now } : item,
    statusChange: null,
  };
}

export function applyStatusChange(
  item: Item,
  status: ItemStatus,
  now: Timestamp,
): ItemTransition {
  if (status === item.status) {
    return { updatedItem: item, statusChange: null };
  }
  const updatedItem: Item = {
    ...item,
    status,
    organizedAt: status === 'organized' ? now : null,
    disposalMethod: null,
    lastReviewedAt: now,
    updatedAt: now,
  };
  return {
    updatedItem,
    statusChange: createStatusChange(updatedItem, item.status, now),
  };
}

export function applyFields(
  item: Item,
  { status, ...patch }: ItemFields,
  now: Timestamp,
): ItemTransition {
  return applyStatusChange(
    applyPatch(item, patch, now).updatedItem,
    status,
    now,
  );
}

/** Only an organized item has a `disposalMethod`. */
export function applyDisposalMethod(
  item: Item,
  disposalMethod: DisposalMethod | null,
  now: Timestamp,
): ItemTransition {
  return applyPatch(
    item,
    item.status === 'organized' ? { disposalMethod } : {},
    now,
  );
}
