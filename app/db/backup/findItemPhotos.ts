import type { Item } from '@app/domain/item';
import { PHOTO_DIRECTORY_NAME } from '@app/domain/photoPath';
import type { FileStorage } from '@app/services/FileStorage';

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
  const fileNames = await fileStorage.listDirectory(
    `${baseDirectory}/${PHOTO_DIRECTORY_NAME}`,
  );
  const existingPaths = new Set(
    fileNames.map(fileName => `${PHOTO_DIRECTORY_NAME}/${fileName}`),
  );
  const referencedPaths = items.flatMap(item => item.photoPath ?? []);
  const photoPaths = referencedPaths.filter(path => existingPaths.has(path));
  return {
    photoPaths,
    missingPhotoCount: referencedPaths.length - photoPaths.length,
  };
}
