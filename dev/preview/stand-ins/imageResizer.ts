import type { ImageResizer } from '@app/services/photoServices';
import type { MemoryFileStorage } from '@dev/stand-ins/memoryFileStorage';

import { createBlob, writeTemporaryBlob } from './browserFiles';

export function createImageResizer(
  fileStorage: MemoryFileStorage,
): ImageResizer {
  return {
    async resizeImage(sourcePath, { maxLongEdge, jpegQuality }) {
      const bitmap = await createImageBitmap(
        createBlob(await fileStorage.readBytes(sourcePath)),
      );
      const scale = Math.min(
        1,
        maxLongEdge / Math.max(bitmap.width, bitmap.height),
      );
      const canvas = new OffscreenCanvas(
        Math.round(bitmap.width * scale),
        Math.round(bitmap.height * scale),
      );
      canvas
        .getContext('2d')
        ?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
      bitmap.close();
      return writeTemporaryBlob(
        fileStorage,
        await canvas.convertToBlob({
          type: 'image/jpeg',
          quality: jpegQuality,
        }),
      );
    },
  };
}
