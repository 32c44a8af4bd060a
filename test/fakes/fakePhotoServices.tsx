import { useEffect, useImperativeHandle } from 'react';

import type {
  CameraViewProps,
  PhotoPickResult,
} from '@app/services/photoServices';
import type { MemoryFileStorage } from '@dev/stand-ins/memoryFileStorage';
import { writeTemporaryFile } from '@dev/stand-ins/writeTemporaryFile';

/** By default, every permission is granted and every pick returns one new image. */
export function createFakePhotoServices(fileStorage: MemoryFileStorage) {
  let imageCount = 0;

  function createImageFile() {
    imageCount += 1;
    return writeTemporaryFile(
      fileStorage,
      new TextEncoder().encode(`image ${imageCount}`),
    );
  }

  async function pickOnePhoto(): Promise<PhotoPickResult> {
    return { status: 'picked', paths: [await createImageFile()] };
  }

  const capturePhoto = jest.fn(createImageFile);

  function CameraView({ ref, onReady }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    useEffect(() => onReady(), []);
    return null;
  }

  return {
    createImageFile,
    capturePhoto,
    CameraView,
    photoPicker: {
      requestCameraPermission: jest.fn(async () => 'granted'),
      takePhoto: jest.fn(pickOnePhoto),
      pickPhotos: jest.fn(pickOnePhoto),
    },
    imageResizer: {
      resizeImage: jest.fn(async sourcePath =>
        writeTemporaryFile(
          fileStorage,
          await fileStorage.readBytes(sourcePath),
        ),
      ),
    },
  };
}
