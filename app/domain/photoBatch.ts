import type { ItemFields } from './item';
import type { ItemDraft } from './itemDraft';
import { sanitizeText } from './text';

export type BatchFields = Pick<ItemFields, 'name' | 'status'>;

export type BatchPhoto = {
  /** The id of the draft, and of the item that replaces it. */
  id: string;
  /** Null until the photo is imported. */
  photoPath: string | null;
  fields: BatchFields;
  /** The last committed `fields`, by identity. Null if the item does not exist yet. */
  savedFields: BatchFields | null;
  /** Set before the save commits, so that the next name can be typed at once. */
  isNamed: boolean;
};

/** The photos of one Quick Add. */
export type PhotoBatch = {
  photos: BatchPhoto[];
  /** The photo being named. Null while the camera is shown. */
  selectedId: string | null;
};

export type BatchAction =
  | { type: 'added'; id: string }
  | { type: 'imported'; id: string; photoPath: string }
  | { type: 'removed'; id: string }
  | { type: 'selected'; id: string | null }
  | { type: 'naming_started' }
  | { type: 'edited'; id: string; fields: BatchFields }
  | { type: 'submitted'; id: string }
  | { type: 'saved'; id: string; fields: BatchFields }
  | { type: 'save_failed'; id: string };

function createBatchPhoto(id: string, photoPath: string | null): BatchPhoto {
  return {
    id,
    photoPath,
    fields: { name: '', status: 'stored' },
    savedFields: null,
    isNamed: false,
  };
}

/** Starts at the naming step if `drafts` remain from an interrupted batch. */
export function createPhotoBatch(
  drafts: Pick<ItemDraft, 'id' | 'photoPath'>[],
): PhotoBatch {
  return {
    photos: drafts.map(draft => createBatchPhoto(draft.id, draft.photoPath)),
    selectedId: drafts[0]?.id ?? null,
  };
}

/** Searches after the photo `id`, then wraps around. The result is never that photo. */
export function findNextUnnamedPhoto(
  photos: BatchPhoto[],
  id: string | null,
): BatchPhoto | undefined {
  const startIndex = photos.findIndex(photo => photo.id === id) + 1;
  return [...photos.slice(startIndex), ...photos].find(
    photo => !photo.isNamed && photo.id !== id,
  );
}

/** Returns the typed name, else the saved name, else a default numbered by `index`. */
export function resolveItemName(photo: BatchPhoto, index: number): string {
  return (
    sanitizeText(photo.fields.name) ||
    sanitizeText(photo.savedFields?.name ?? '') ||
    `Unnamed item ${index + 1}`
  );
}

function updatePhoto(
  batch: PhotoBatch,
  id: string,
  patch: Partial<BatchPhoto>,
): PhotoBatch {
  const photos = batch.photos.map(photo =>
    photo.id === id ? { ...photo, ...patch } : photo,
  );
  return { ...batch, photos };
}

function selectNextPhoto(batch: PhotoBatch): PhotoBatch {
  const { photos, selectedId } = batch;
  const nextPhoto =
    findNextUnnamedPhoto(photos, selectedId) ??
    photos.filter(photo => photo.id !== selectedId).at(-1);
  return { photos, selectedId: nextPhoto?.id ?? null };
}

function removePhoto(batch: PhotoBatch, id: string): PhotoBatch {
  const { photos, selectedId } =
    batch.selectedId === id ? selectNextPhoto(batch) : batch;
  return { photos: photos.filter(photo => photo.id !== id), selectedId };
}

function revertSubmission(batch: PhotoBatch, id: string): PhotoBatch {
  const isNamed = batch.photos.some(
    photo => photo.id === id && photo.savedFields !== null,
  );
  return { ...updatePhoto(batch, id, { isNamed }), selectedId: id };
}

export function reducePhotoBatch(
  batch: PhotoBatch,
  action: BatchAction,
): PhotoBatch {
  switch (action.type) {
    case 'added':
      return {
        ...batch,
        photos: [...batch.photos, createBatchPhoto(action.id, null)],
      };
    case 'imported':
      return updatePhoto(batch, action.id, { photoPath: action.photoPath });
    case 'removed':
      return removePhoto(batch, action.id);
    case 'selected':
      return { ...batch, selectedId: action.id };
    case 'naming_started':
      return batch.selectedId === null ? selectNextPhoto(batch) : batch;
    case 'edited':
      return updatePhoto(batch, action.id, { fields: action.fields });
    case 'submitted':
      return selectNextPhoto(updatePhoto(batch, action.id, { isNamed: true }));
    case 'saved':
      return updatePhoto(batch, action.id, {
        savedFields: action.fields,
        isNamed: true,
      });
    case 'save_failed':
      return revertSubmission(batch, action.id);
  }
}
