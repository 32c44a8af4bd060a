import { createId } from '@app/domain/id';

import type { MemoryFileStorage } from './memoryFileStorage';

/** Writes `bytes` to a new file in the cache directory, as a native picker does, and returns its path. */
export async function writeTemporaryFile(
  fileStorage: MemoryFileStorage,
  bytes: Uint8Array,
): Promise<string> {
  const path = `${fileStorage.cacheDirectory}/${createId()}`;
  await fileStorage.writeBytes(path, bytes);
  return path;
}
