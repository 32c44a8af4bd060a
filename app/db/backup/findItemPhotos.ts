import type { Item } from '@app/domain/item';
import type { FileStorage } from '@app/services/FileStorage';

import { listPhotoFilePaths } from '../writes/photoFiles';

export type ItemPhotos = {
  /** Each `photoPath` that has a file. */
  photoPaths: string[];
  missingPhotoCount: number;
};

/** Matches the `photoPath` of each item against the files under `baseDirectory`. */
export async function findItemPhotos(
  fileStorage: FileStorage,
  baseDirectory: string,
  items: Item[],
): Promise<ItemPhotos> {
  const existingPaths = new Set(
    await listPhotoFilePaths(fileStorage, baseDirectory),
  );
  const referencedPaths = items.flatMap(item => item.photoPath ?? []);
  const photoPaths = referencedPaths.filter(path => existingPaths.has(path));
  return {
    photoPaths,
    missingPhotoCount: referencedPaths.length - photoPaths.length,
  };
}
