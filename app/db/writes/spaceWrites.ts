import {
  createSpace,
  type Space,
  type SpaceFields,
  validateSpaceFields,
} from '@app/domain/space';

import type { DataContext } from '../DataContext';
import {
  buildDraftsDelete,
  buildSpaceDraftsMove,
} from '../repositories/draftRepository';
import {
  buildItemsDelete,
  buildSpaceCondition,
  buildSpaceItemsMove,
} from '../repositories/itemRepository';
import {
  buildSortOrderUpdate,
  buildSpaceDelete,
  buildSpaceUpsert,
  listSpaces,
} from '../repositories/spaceRepository';
import { deletePhotos, listReferencedPhotoPaths } from './photoFiles';

/** Creates or updates the space `spaceId`, so repeating a call creates no duplicate. */
export async function saveSpace(
  { database, clock }: DataContext,
  { spaceId, fields }: { spaceId: string; fields: SpaceFields },
): Promise<void> {
  const now = clock.getNow().toISOString();
  const spaces = await listSpaces(database);
  const storedSpace = spaces.find(space => space.id === spaceId);
  const otherSpaces = spaces.filter(space => space !== storedSpace);
  const validFields = validateSpaceFields(fields, otherSpaces);
  const space: Space = storedSpace
    ? { ...storedSpace, ...validFields, updatedAt: now }
    : createSpace(spaceId, validFields, spaces.at(-1), now);
  await database.executeBatch([buildSpaceUpsert(space)]);
}

export function reorderSpaces(
  { database }: DataContext,
  orderedSpaceIds: string[],
): Promise<void> {
  return database.executeBatch(
    orderedSpaceIds.map((spaceId, index) =>
      buildSortOrderUpdate(spaceId, index),
    ),
  );
}

/** Deletes the space with its items, drafts and photos. */
export async function deleteSpace(
  context: DataContext,
  spaceId: string,
): Promise<void> {
  const { database } = context;
  const isInSpace = buildSpaceCondition(spaceId);
  const photoPaths = await listReferencedPhotoPaths(database, isInSpace);
  await database.executeBatch([
    buildItemsDelete(isInSpace),
    buildDraftsDelete(isInSpace),
    buildSpaceDelete(spaceId),
  ]);
  await deletePhotos(context, photoPaths);
}

/** Moves the items and drafts of `sourceSpaceId` to `targetSpaceId`, and deletes the source. */
export function mergeSpaces(
  { database, clock }: DataContext,
  {
    sourceSpaceId,
    targetSpaceId,
  }: { sourceSpaceId: string; targetSpaceId: string },
): Promise<void> {
  return database.executeBatch([
    buildSpaceItemsMove(
      sourceSpaceId,
      targetSpaceId,
      clock.getNow().toISOString(),
    ),
    buildSpaceDraftsMove(sourceSpaceId, targetSpaceId),
    buildSpaceDelete(sourceSpaceId),
  ]);
}
