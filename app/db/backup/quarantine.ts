import { createId } from '@app/domain/id';
import { PHOTO_DIRECTORY_NAME } from '@app/domain/photoPath';
import type { FileStorage } from '@app/services/FileStorage';

import { getPhotoDirectory } from '../writes/photoFiles';

// A database and its photos cannot be moved in one step, so the name of the
// directory that receives them records the state, and an atomic rename advances it:
//   moving: each old file is either in this directory or at its original path
//   moved:  every old file is in this directory, so those at the original paths are new
//   <id>:   the new files are complete, and the old ones stay here

const DATABASE_FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

function getQuarantinePath(fileStorage: FileStorage, name: string): string {
  return `${fileStorage.documentDirectory}/quarantine/${name}`;
}

function listDataPaths(
  fileStorage: FileStorage,
): { originalPath: string; movingPath: string }[] {
  return [
    ...DATABASE_FILE_SUFFIXES.map(suffix => fileStorage.databasePath + suffix),
    getPhotoDirectory(fileStorage),
  ].map(originalPath => ({
    originalPath,
    movingPath: getQuarantinePath(
      fileStorage,
      `moving/${originalPath.split('/').at(-1)}`,
    ),
  }));
}

/** Moves the closed database, its journal and its photos into the quarantine directory. */
export async function beginQuarantine(fileStorage: FileStorage): Promise<void> {
  const movingDirectory = getQuarantinePath(fileStorage, 'moving');
  await fileStorage.createDirectory(movingDirectory);
  for (const { originalPath, movingPath } of listDataPaths(fileStorage)) {
    if (await fileStorage.hasPath(originalPath)) {
      await fileStorage.movePath(originalPath, movingPath);
    }
  }
  await fileStorage.movePath(
    movingDirectory,
    getQuarantinePath(fileStorage, 'moved'),
  );
}

export function commitQuarantine(fileStorage: FileStorage): Promise<void> {
  return fileStorage.movePath(
    getQuarantinePath(fileStorage, 'moved'),
    getQuarantinePath(fileStorage, createId()),
  );
}

/** Reverts an uncommitted quarantine, if there is one. The database must be closed. */
export async function rollBackQuarantine(
  fileStorage: FileStorage,
): Promise<void> {
  const movingDirectory = getQuarantinePath(fileStorage, 'moving');
  const movedDirectory = getQuarantinePath(fileStorage, 'moved');
  if (await fileStorage.hasPath(movedDirectory)) {
    for (const { originalPath } of listDataPaths(fileStorage)) {
      await fileStorage.deletePath(originalPath);
    }
    await fileStorage.movePath(movedDirectory, movingDirectory);
  }
  if (await fileStorage.hasPath(movingDirectory)) {
    for (const { originalPath, movingPath } of listDataPaths(fileStorage)) {
      if (await fileStorage.hasPath(movingPath)) {
        await fileStorage.movePath(movingPath, originalPath);
      }
    }
    await fileStorage.deletePath(movingDirectory);
  }
}

/** Moves the photos of a lost database, if there are any, to where no cleanup deletes them. */
export async function quarantinePhotos(
  fileStorage: FileStorage,
): Promise<void> {
  const photoDirectory = getPhotoDirectory(fileStorage);
  if (await fileStorage.hasPath(photoDirectory)) {
    const outputDirectory = getQuarantinePath(fileStorage, createId());
    await fileStorage.createDirectory(outputDirectory);
    await fileStorage.movePath(
      photoDirectory,
      `${outputDirectory}/${PHOTO_DIRECTORY_NAME}`,
    );
  }
}
