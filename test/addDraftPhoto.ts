import { saveDraftPhoto } from '@app/db/writes/draftWrites';
import type { ItemDraft } from '@app/domain/itemDraft';

/** Stores a draft with a new photo, and returns its `photoPath`. */
export async function addDraftPhoto(
  context,
  overrides: Partial<ItemDraft> = {},
) {
  const draft = {
    id: 'draft',
    source: 'editor',
    spaceId: null,
    formJson: null,
    ...overrides,
  } as const;
  return saveDraftPhoto(context, {
    draft,
    sourcePath: await context.createImageFile(),
  });
}
