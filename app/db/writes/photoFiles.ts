import {
  createPhotoPath,
  isPhotoPath,
  PHOTO_DIRECTORY_NAME,
  resolvePhotoPath,
} from '@app/domain/photoPath';
import type { FileStorage } from '@app/services/FileStorage';
import type { ResizeOptions } from '@app/services/photoServices';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import { assertDatabaseIntegrity } from '../assertDatabaseIntegrity';
import type { DataContext, DataServices } from '../DataContext';
import { listDraftPhotoPaths } from '../repositories/draftRepository';
import { listItemPhotoPaths } from '../repositories/itemRepository';
import { listUnreferencedPhotoPaths } from '../repositories/photoRepository';

const PHOTO_RESIZE_OPTIONS: ResizeOptions = {
  maxLongEdge: 1280,
  jpegQuality: 0.7,
};

export function getPhotoDirectory(fileStorage: FileStorage): string {
  return `${fileStorage.documentDirectory}/${PHOTO_DIRECTORY_NAME}`;
}

/** Reports a failure instead of throwing: cleanup must not fail a committed write. */
export function tryDeletePath(
  { fileStorage, crashReporter }: DataServices,
  path: string,
): Promise<void> {
  return fileStorage.deletePath(path).catch(crashReporter.captureException);
}

/** Skips nulls. A file that cannot be deleted is left for `deleteOrphanPhotos`. */
export async function deletePhotos(
  services: DataServices,
  photoPaths: (string | null)[],
): Promise<void> {
  for (const photoPath of photoPaths) {
    if (photoPath !== null) {
      await tryDeletePath(
        services,
        resolvePhotoPath(services.fileStorage.documentDirectory, photoPath),
      );
    }
  }
}

/** Resizes the temporary image at `sourcePath` into a new photo file, and deletes the source. */
export async function importPhoto(
  services: DataServices,
  sourcePath: string,
): Promise<string> {
  const { fileStorage, imageResizer } = services;
  const temporaryPaths = [sourcePath];
  try {
    const resizedPath = await imageResizer.resizeImage(
      sourcePath,
      PHOTO_RESIZE_OPTIONS,
    );
    temporaryPaths.push(resizedPath);
    const photoPath = createPhotoPath();
    await fileStorage.createDirectory(getPhotoDirectory(fileStorage));
    await fileStorage.movePath(
      resizedPath,
      resolvePhotoPath(fileStorage.documentDirectory, photoPath),
    );
    return photoPath;
  } finally {
    await Promise.all(
      temporaryPaths.map(path => tryDeletePath(services, path)),
    );
  }
}

/** Returns the `photoPath` of the copy, or null if the source file is missing. */
export async function copyPhoto(
  { fileStorage }: DataServices,
  sourcePhotoPath: string,
): Promise<string | null> {
  const sourcePath = resolvePhotoPath(
    fileStorage.documentDirectory,
    sourcePhotoPath,
  );
  if (!(await fileStorage.hasPath(sourcePath))) {
    return null;
  }
  const photoPath = createPhotoPath();
  await fileStorage.copyFile(
    sourcePath,
    resolvePhotoPath(fileStorage.documentDirectory, photoPath),
  );
  return photoPath;
}

/** Returns the `photoPath` of each file in the photo directory under `baseDirectory`. */
export async function listPhotoFilePaths(
  fileStorage: FileStorage,
  baseDirectory: string,
): Promise<string[]> {
  const fileNames = await fileStorage.listDirectory(
    `${baseDirectory}/${PHOTO_DIRECTORY_NAME}`,
  );
  return fileNames.map(fileName => `${PHOTO_DIRECTORY_NAME}/${fileName}`);
}

/** Returns the `photoPath` of each item and draft that matches `condition`. */
export async function listReferencedPhotoPaths(
  database: SqlDatabase,
  condition?: SqlStatement,
): Promise<string[]> {
  return [
    ...(await listItemPhotoPaths(database, condition)),
    ...(await listDraftPhotoPaths(database, condition)),
  ];
}

/** Deletes the photo files that no item or draft references, as an interrupted write leaves. */
export async function deleteOrphanPhotos(context: DataContext): Promise<void> {
  const { database, fileStorage } = context;
  const filePaths = await listPhotoFilePaths(
    fileStorage,
    fileStorage.documentDirectory,
  );
  const orphanPaths = (
    await listUnreferencedPhotoPaths(database, filePaths)
  ).filter(isPhotoPath);
  if (orphanPaths.length > 0) {
    await assertDatabaseIntegrity(database);
    await deletePhotos(context, orphanPaths);
  }
}
