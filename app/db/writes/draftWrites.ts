import type { ItemDraft } from '@app/domain/itemDraft';

import type { DataContext } from '../DataContext';
import {
  buildDraftsDelete,
  buildDraftUpsert,
  findDraft,
  listDraftPhotoPaths,
} from '../repositories/draftRepository';
import { buildIdCondition } from '../repositories/itemRepository';
import { deletePhotos, importPhoto } from './photoFiles';

type DraftFields = Omit<ItemDraft, 'photoPath'>;

/** Creates or updates a draft, and keeps the photo that it owns. */
export async function saveDraft(
  { database }: DataContext,
  draft: DraftFields,
): Promise<void> {
  const storedDraft = await findDraft(database, draft.id);
  await database.executeBatch([
    buildDraftUpsert({ ...draft, photoPath: storedDraft?.photoPath ?? null }),
  ]);
}

/** Saves `draft` with the temporary image at `sourcePath` as its photo, and returns the `photoPath`. */
export async function saveDraftPhoto(
  context: DataContext,
  { draft, sourcePath }: { draft: DraftFields; sourcePath: string },
): Promise<string> {
  const { database } = context;
  const replacedPhotoPaths = await listDraftPhotoPaths(
    database,
    buildIdCondition([draft.id]),
  );
  const photoPath = await importPhoto(context, sourcePath);
  try {
    await database.executeBatch([buildDraftUpsert({ ...draft, photoPath })]);
  } catch (error) {
    await deletePhotos(context, [photoPath]);
    throw error;
  }
  await deletePhotos(context, replacedPhotoPaths);
  return photoPath;
}

/** Deletes the drafts with their photos. Unknown ids are ignored. */
export async function deleteDrafts(
  context: DataContext,
  draftIds: string[],
): Promise<void> {
  const condition = buildIdCondition(draftIds);
  const photoPaths = await listDraftPhotoPaths(context.database, condition);
  await context.database.executeBatch([buildDraftsDelete(condition)]);
  await deletePhotos(context, photoPaths);
}
