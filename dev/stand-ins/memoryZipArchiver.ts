import { unzipSync, zipSync } from 'fflate/browser';

import type {
  ArchiveEntry,
  ZipArchiver,
} from '@app/services/fileTransferServices';

import type { MemoryFileStorage } from './memoryFileStorage';

// fflate writes no ZIP64, and silently overflows the entry count.
const MAX_ENTRY_COUNT = 65_535;

export function createMemoryZipArchiver(
  fileStorage: MemoryFileStorage,
): ZipArchiver {
  return {
    async createArchive(sourceDirectory, archivePath, onProgress) {
      const entries = [...fileStorage.files]
        .filter(([path]) => path.startsWith(`${sourceDirectory}/`))
        .map(([path, bytes]) => [
          path.slice(sourceDirectory.length + 1),
          [bytes, { level: path.endsWith('.jpg') ? 0 : 1 }],
        ]);
      if (entries.length > MAX_ENTRY_COUNT) {
        throw new Error(
          `Invalid entry count ${entries.length}: expected at most ${MAX_ENTRY_COUNT}`,
        );
      }
      await fileStorage.writeBytes(
        archivePath,
        zipSync(Object.fromEntries(entries)),
      );
      onProgress(1);
    },
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await fileStorage.readBytes(archivePath), {
        filter: ({ name, originalSize }) => {
          entries.push({ path: name, uncompressedByteCount: originalSize });
          return false;
        },
      });
      return entries.filter(entry => !entry.path.endsWith('/'));
    },
    async extractArchive(archivePath, outputDirectory, onProgress) {
      const files = unzipSync(await fileStorage.readBytes(archivePath), {
        filter: ({ name }) => !name.endsWith('/'),
      });
      for (const [entryPath, bytes] of Object.entries(files)) {
        const path = `${outputDirectory}/${entryPath}`;
        await fileStorage.createDirectory(path.slice(0, path.lastIndexOf('/')));
        await fileStorage.writeBytes(path, bytes);
      }
      onProgress(1);
    },
  };
}
