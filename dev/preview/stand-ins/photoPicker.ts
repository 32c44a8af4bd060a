import type { PhotoPicker, PhotoPickResult } from '@app/services/photoServices';
import type { MemoryFileStorage } from '@dev/stand-ins/memoryFileStorage';

import { getDeviceState } from '../deviceState';
import { chooseFiles, writeTemporaryBlob } from './browserFiles';

export function createPhotoPicker(fileStorage: MemoryFileStorage): PhotoPicker {
  async function pickPhotos(maxCount: number): Promise<PhotoPickResult> {
    if (getDeviceState().isPermissionDenied) {
      return { status: 'denied' };
    }
    const files = await chooseFiles({
      accept: 'image/*',
      multiple: maxCount > 1,
    });
    const paths = await Promise.all(
      files
        .slice(0, maxCount)
        .map(file => writeTemporaryBlob(fileStorage, file)),
    );
    return paths.length > 0
      ? { status: 'picked', paths }
      : { status: 'cancelled' };
  }

  return {
    requestCameraPermission: async () =>
      getDeviceState().isPermissionDenied ? 'denied' : 'granted',
    takePhoto: () => pickPhotos(1),
    pickPhotos,
  };
}
