import { getLocalDate, getLocalMonth } from './localCalendar';
import type { Model, ModelItem } from './Model';

export const DEFAULT_FIELDS = {
  purchaseDate: null,
  memo: '',
  containerName: '',
  quantity: 1,
  unitPrice: null,
};

export function addItem(model: Model, fields: Partial<ModelItem>) {
  const { status = 'stored', createdAt = model.now } = fields;
  const item = {
    ...DEFAULT_FIELDS,
    photoText: null,
    status,
    disposalMethod: null,
    lastUsedAt: null,
    lastReviewedAt: null,
    organizedAt: status === 'organized' ? createdAt : null,
    createdAt,
    history: [{ fromStatus: null, toStatus: status, changedAt: createdAt }],
    ...fields,
  } as ModelItem;
  model.items.push(item);
}

export function changeStatus({ now }: Model, item: ModelItem, status: string) {
  if (status === item.status) {
    return;
  }
  item.history.unshift({
    fromStatus: item.status,
    toStatus: status,
    changedAt: now,
  });
  item.status = status;
  item.lastReviewedAt = now;
  item.organizedAt = status === 'organized' ? now : null;
  item.disposalMethod = null;
}

export function isValidName(name: string, maxLength: number) {
  const codePointCount = [...name.trim()].length;
  return codePointCount >= 1 && codePointCount <= maxLength;
}

/** A stored date stays valid after the clock moves back, and so does any earlier one. */
export function isValidPurchaseDate(
  { now, timeZone }: Model,
  purchaseDate: string | null,
  storedItem: ModelItem | undefined,
) {
  return (
    purchaseDate === null ||
    purchaseDate <= getLocalDate(now, timeZone) ||
    purchaseDate <= (storedItem?.purchaseDate ?? '')
  );
}

export function getUnusedSince(item: ModelItem) {
  return item.lastUsedAt ?? item.createdAt;
}

export function isReviewable(item: ModelItem) {
  return item.status === 'stored' || item.status === 'to_organize';
}

export function listLiveDisposals({ items, timeZone }: Model) {
  return items
    .filter(item => item.status === 'organized')
    .map(item => ({
      month: getLocalMonth(item.organizedAt, timeZone),
      disposalMethod: item.disposalMethod ?? 'unspecified',
    }));
}

/** Sorts in ascending order of `getKey`, then of `id`. */
export function sortItems(
  items: ModelItem[],
  getKey: (item: ModelItem) => string,
) {
  const getUniqueKey = item => `${getKey(item)}\0${item.id}`;
  return [...items].sort((left, right) =>
    getUniqueKey(left) < getUniqueKey(right) ? -1 : 1,
  );
}

export function toIdRows(items: ModelItem[], otherFields = {}) {
  return items.map(({ id }) => ({ id, ...otherFields }));
}
