import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useOverlays } from '@app/components/overlays/OverlayContext';
import { createEditorDraft } from '@app/domain/itemForm';
import { useWriteErrorToast } from '@app/hooks/useWriteErrorToast';
import {
  useSaveDraftMutation,
  useSaveDraftPhotoMutation,
} from '@app/redux/endpoints/drafts';
import { useServices } from '@app/services/ServicesContext';

import type { ItemFormState } from './useItemForm';

export type PhotoSource = 'camera' | 'library';

const DENIED_MESSAGES: Record<PhotoSource, string> = {
  camera: 'Camera access is off. You can still save the item without a photo.',
  library: 'Photo access is off. You can still save the item without a photo.',
};
const FAILED_MESSAGE =
  'We couldn’t save that photo. You can still save the item without it.';

type DraftPhoto = {
  isAdding: boolean;
  addPhoto(source: PhotoSource): void;
  /** Resolves once the photo that is being added, if any, is in the form or has failed. */
  waitForPhoto(): Promise<void>;
};

/** Adds photos to `form`. Until the item is saved, the draft `itemId` owns the file. */
export function useDraftPhoto(itemId: string, form: ItemFormState): DraftPhoto {
  const { photoPicker, systemUi, crashReporter } = useServices();
  const { showToast } = useOverlays();
  const showWriteError = useWriteErrorToast();
  const [saveDraft] = useSaveDraftMutation();
  const [saveDraftPhoto] = useSaveDraftPhotoMutation();
  const [isAdding, setIsAdding] = useState(false);
  const pendingTaskRef = useRef(Promise.resolve());

  async function importPhoto(sourcePath: string): Promise<void> {
    const draft = createEditorDraft(itemId, {
      ...form.getValues(),
      photoPath: undefined,
    });
    const { data: photoPath } = await saveDraftPhoto({ draft, sourcePath });
    if (photoPath) {
      form.updateValues({ photoPath });
    } else {
      showToast({ message: FAILED_MESSAGE });
    }
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    // Android can kill the process while the system camera or library is open.
    const { error } = await saveDraft(
      createEditorDraft(itemId, form.getValues()),
    );
    if (error) {
      showWriteError(error);
      return;
    }
    const result = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickPhotos(1));
    if (result.status === 'denied') {
      showToast({
        message: DENIED_MESSAGES[source],
        action: { label: 'Settings', onPress: systemUi.openAppSettings },
      });
    } else if (result.status === 'picked' && result.paths[0]) {
      await importPhoto(result.paths[0]);
    }
  }

  function addPhoto(source: PhotoSource): void {
    Keyboard.dismiss();
    setIsAdding(true);
    pendingTaskRef.current = pickPhoto(source)
      .catch(error => {
        crashReporter.captureException(error);
        showToast({ message: FAILED_MESSAGE });
      })
      .finally(() => setIsAdding(false));
  }

  return { isAdding, addPhoto, waitForPhoto: () => pendingTaskRef.current };
}
