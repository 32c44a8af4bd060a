import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type {
  ProgressListener,
  ZipArchiver,
} from '@app/services/fileTransferServices';

async function runWithProgress(
  runOperation: () => Promise<unknown>,
  onProgress: ProgressListener,
): Promise<void> {
  // Events are not filtered: the library runs one operation at a time, and iOS omits the archive path.
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await runOperation();
  } finally {
    subscription.remove();
  }
}

export const zipArchiver: ZipArchiver = {
  // Most of a backup is JPEG data, which a higher compression level does not shrink.
  createArchive: (sourceDirectory, archivePath, onProgress) =>
    runWithProgress(
      () => zip(sourceDirectory, archivePath, BEST_SPEED),
      onProgress,
    ),
  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries
      .filter(({ isDirectory }) => !isDirectory)
      .map(({ path, size }) => ({ path, uncompressedByteCount: size }));
  },
  extractArchive: (archivePath, outputDirectory, onProgress) =>
    runWithProgress(() => unzip(archivePath, outputDirectory), onProgress),
};
