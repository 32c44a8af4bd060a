import { toCalendarDate } from '@app/domain/calendarDate';
import { type ItemFields, validateItemFields } from '@app/domain/item';
import {
  applyFields,
  createItem,
  type ItemTransition,
} from '@app/domain/itemTransitions';
import { ValidationError } from '@app/domain/validation';

import type { DataContext } from '../DataContext';
import { buildDraftsDelete, findDraft } from '../repositories/draftRepository';
import {
  buildIdCondition,
  buildTransitionUpserts,
  findItem,
} from '../repositories/itemRepository';
import { hasSpace } from '../repositories/spaceRepository';
import { copyPhoto, deletePhotos } from './photoFiles';
import { resolveContainerName } from './resolveContainerName';

/**
 * Creates or updates the item `itemId`, and consumes the draft with that id.
 * A `fields.photoPath` that belongs to another item is copied.
 */
export async function saveItem(
  context: DataContext,
  { itemId, fields }: { itemId: string; fields: ItemFields },
): Promise<ItemTransition> {
  const { database, clock } = context;
  const now = clock.getNow().toISOString();
  const storedItem = await findItem(database, itemId);
  const draft = await findDraft(database, itemId);

  // After a time zone change, a stored purchaseDate can be later than today.
  const today = toCalendarDate(now);
  const storedDate = storedItem?.purchaseDate ?? today;
  const validFields = validateItemFields(
    fields,
    storedDate > today ? storedDate : today,
  );
  // A draft can outlive the space that its form names.
  if (!(await hasSpace(database, validFields.spaceId))) {
    throw new ValidationError({ spaceId: 'required' });
  }
  validFields.containerName = await resolveContainerName(
    database,
    validFields,
    [itemId],
  );

  const ownedPhotoPaths = [
    storedItem?.photoPath ?? null,
    draft?.photoPath ?? null,
  ];
  let copiedPhotoPath: string | null = null;
  if (
    validFields.photoPath &&
    !ownedPhotoPaths.includes(validFields.photoPath)
  ) {
    copiedPhotoPath = await copyPhoto(context, validFields.photoPath);
    validFields.photoPath = copiedPhotoPath;
  }

  const transition = storedItem
    ? applyFields(storedItem, validFields, now)
    : createItem(itemId, validFields, now);
  try {
    await database.executeBatch([
      ...buildTransitionUpserts([transition]),
      buildDraftsDelete(buildIdCondition([itemId])),
    ]);
  } catch (error) {
    await deletePhotos(context, [copiedPhotoPath]);
    throw error;
  }
  await deletePhotos(
    context,
    ownedPhotoPaths.filter(path => path !== validFields.photoPath),
  );
  return transition;
}
