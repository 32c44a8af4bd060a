import { createId } from './id';

export const PHOTO_DIRECTORY_NAME = 'photos';

const PHOTO_PATH_PATTERN =
  /^photos\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.jpg$/;

/** The path is relative to the document directory, which iOS moves on updates. */
export function createPhotoPath(): string {
  return `${PHOTO_DIRECTORY_NAME}/${createId()}.jpg`;
}

export function isPhotoPath(path: string): boolean {
  return PHOTO_PATH_PATTERN.test(path);
}

/** Returns the absolute path. It validates, because deleting a directory path is recursive. */
export function resolvePhotoPath(
  baseDirectory: string,
  photoPath: string,
): string {
  if (!isPhotoPath(photoPath)) {
    throw new Error(
      `Invalid photoPath "${photoPath}": expected "photos/<uuid>.jpg"`,
    );
  }
  return `${baseDirectory}/${photoPath}`;
}
