import { createId } from '@app/domain/id';
import { InsufficientStorageError } from '@app/domain/operationError';
import type { FileStorage } from '@app/services/FileStorage';

import type { DataServices } from '../DataContext';
import { tryDeletePath } from '../writes/photoFiles';

function getStagingRoot({ cacheDirectory }: FileStorage): string {
  return `${cacheDirectory}/staging`;
}

/** Runs `task` with a new temporary directory, and deletes the directory afterwards. */
export async function runInStagingDirectory<Result>(
  services: DataServices,
  task: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const stagingDirectory = `${getStagingRoot(services.fileStorage)}/${createId()}`;
  try {
    await services.fileStorage.createDirectory(stagingDirectory);
    return await task(stagingDirectory);
  } finally {
    await tryDeletePath(services, stagingDirectory);
  }
}

/** Deletes what a killed process left. It keeps the root, so a task can start meanwhile. */
export async function deleteStaleStagingDirectories({
  fileStorage,
}: DataServices): Promise<void> {
  const stagingRoot = getStagingRoot(fileStorage);
  for (const name of await fileStorage.listDirectory(stagingRoot)) {
    await fileStorage.deletePath(`${stagingRoot}/${name}`);
  }
}

export async function assertFreeStorage(
  fileStorage: FileStorage,
  requiredByteCount: number,
): Promise<void> {
  const freeByteCount = await fileStorage.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new InsufficientStorageError(freeByteCount, requiredByteCount);
  }
}
