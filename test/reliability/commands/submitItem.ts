import type { HeadlessApp } from '../HeadlessApp';
import {
  addItem,
  changeStatus,
  isValidName,
  isValidPurchaseDate,
} from '../model/itemRules';
import type { Model } from '../model/Model';

/** Saves a new or existing item. Invalid `fields` must be refused, and leave its draft. */
export async function submitItem(
  model: Model,
  app: HeadlessApp,
  itemId: string,
  fields,
  { photoPath, photoText },
) {
  const storedItem = model.items.find(item => item.id === itemId);
  const isValid =
    isValidName(fields.name, 60) &&
    isValidPurchaseDate(model, fields.purchaseDate, storedItem);

  const { error } = await app.tryEndpoint('saveItem', {
    itemId,
    fields: { ...fields, photoPath },
  });

  expect(error?.code).toBe(isValid ? undefined : 'validation');
  if (!isValid) {
    return;
  }
  const { status, ...values } = {
    ...fields,
    name: fields.name.trim(),
    photoText,
  };
  if (storedItem) {
    changeStatus(model, Object.assign(storedItem, values), status);
  } else {
    addItem(model, { id: itemId, status, ...values });
  }
  model.drafts = model.drafts.filter(draft => draft.id !== itemId);
  model.undoItems = null;
}
