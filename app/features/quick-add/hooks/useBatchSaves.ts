import { type Dispatch, useRef, useState } from 'react';

import { useOverlays } from '@app/components/overlays/OverlayContext';
import { DEFAULT_ITEM_FIELDS } from '@app/domain/item';
import {
  type BatchAction,
  type BatchPhoto,
  findNextUnnamedPhoto,
  resolveItemName,
} from '@app/domain/photoBatch';
import type { Space } from '@app/domain/space';
import { useDiscardGuard } from '@app/hooks/useDiscardGuard';
import {
  describeWriteError,
  useWriteErrorToast,
} from '@app/hooks/useWriteErrorToast';
import { useSaveItemMutation } from '@app/redux/endpoints/items';

import { createDiscardConfirmation, describeSavedBatch } from '../messages';
import type { PhotoImports } from './usePhotoImports';

type Options = {
  space: Space;
  photos: BatchPhoto[];
  imports: PhotoImports;
  dispatch: Dispatch<BatchAction>;
};

type BatchSaves = {
  isFinishing: boolean;
  /** Saves `photo` and selects the next unnamed one. After the last, it finishes the batch. */
  submitPhoto(photo: BatchPhoto): Promise<void>;
  /** Saves every unsaved photo, then closes the screen. A failed save keeps it open. */
  finishBatch(): Promise<void>;
};

/** Saves the photos as items, and asks before the screen closes with unsaved ones. */
export function useBatchSaves({
  space,
  photos,
  imports,
  dispatch,
}: Options): BatchSaves {
  const { showRootToast } = useOverlays();
  const showWriteError = useWriteErrorToast();
  const [saveItem] = useSaveItemMutation();
  const [isFinishing, setIsFinishing] = useState(false);
  const isDiscardedRef = useRef(false);

  const unnamedPhotos = photos.filter(photo => !photo.isNamed);
  const unsavedPhotos = photos.filter(
    photo => photo.fields !== photo.savedFields,
  );

  function discardBatch(): Promise<void> {
    isDiscardedRef.current = true;
    return imports.discardPhotos(
      unnamedPhotos.map(photo => photo.id),
      // The screen closes next, and its own toast with it.
      error => showRootToast({ message: describeWriteError(error) }),
    );
  }

  const closeScreen = useDiscardGuard(
    unsavedPhotos.length > 0,
    createDiscardConfirmation(photos.length, unnamedPhotos.length),
    discardBatch,
  );

  async function savePhoto(
    photo: BatchPhoto,
  ): Promise<'saved' | 'skipped' | 'failed'> {
    const photoPath = await imports.waitForImport(photo);
    if (photoPath === null) {
      return 'skipped';
    }
    const { error } = await saveItem({
      itemId: photo.id,
      fields: {
        ...DEFAULT_ITEM_FIELDS,
        spaceId: space.id,
        photoPath,
        name: resolveItemName(photo, photos.indexOf(photo)),
        status: photo.fields.status,
      },
    });
    if (error) {
      dispatch({ type: 'save_failed', id: photo.id });
      // The name field shows its own validation error.
      if (error.code !== 'validation') {
        showWriteError(error);
      }
      return 'failed';
    }
    dispatch({ type: 'saved', id: photo.id, fields: photo.fields });
    return 'saved';
  }

  async function finishBatch(): Promise<void> {
    setIsFinishing(true);
    let skippedCount = 0;
    for (const photo of unsavedPhotos) {
      const result = await savePhoto(photo);
      if (result === 'failed' || isDiscardedRef.current) {
        setIsFinishing(false);
        return;
      }
      if (result === 'skipped') {
        skippedCount += 1;
      }
    }
    const savedCount = photos.length - skippedCount;
    showRootToast({
      message: describeSavedBatch(space.name, savedCount, skippedCount),
    });
    closeScreen();
  }

  async function submitPhoto(photo: BatchPhoto): Promise<void> {
    if (!findNextUnnamedPhoto(photos, photo.id)) {
      return finishBatch();
    }
    dispatch({ type: 'submitted', id: photo.id });
    await savePhoto(photo);
  }

  return { isFinishing, submitPhoto, finishBatch };
}
