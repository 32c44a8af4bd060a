import type { FileStorage } from '@app/services/FileStorage';

export type MemoryFileStorage = FileStorage & {
  /** File contents by absolute path. */
  files: Map<string, Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
};

type Options = {
  files?: Map<string, Uint8Array>;
  documentDirectory?: string;
  /** Called for each written file, and with null for each deleted one. */
  onChange?(path: string, bytes: Uint8Array | null): Promise<void>;
};

const CACHE_DIRECTORY = '/cache';

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function isWithin(path: string, rootPath: string): boolean {
  return path === rootPath || path.startsWith(`${rootPath}/`);
}

/** A file system in a Map. It rejects whatever either phone platform rejects. */
export function createMemoryFileStorage({
  files = new Map(),
  documentDirectory = '/documents',
  onChange,
}: Options = {}): MemoryFileStorage {
  const directories = new Set<string>();

  function addDirectory(path: string): void {
    if (path !== '' && !directories.has(path)) {
      directories.add(path);
      addDirectory(getParentPath(path));
    }
  }

  function hasPath(path: string): boolean {
    return files.has(path) || directories.has(path);
  }

  function assertPathExists(path: string): void {
    if (!hasPath(path)) {
      throw new Error(`ENOENT: path "${path}" does not exist`);
    }
  }

  function assertTargetIsFree(targetPath: string): void {
    assertPathExists(getParentPath(targetPath));
    if (hasPath(targetPath)) {
      throw new Error(`EEXIST: targetPath "${targetPath}" already exists`);
    }
  }

  function listFilePaths(rootPath: string): string[] {
    return directories.has(rootPath)
      ? [...files.keys()].filter(path => isWithin(path, rootPath))
      : [rootPath];
  }

  function getBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: file "${path}" does not exist`);
    }
    return bytes;
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    assertPathExists(getParentPath(path));
    files.set(path, bytes);
    await onChange?.(path, bytes);
  }

  async function deletePath(rootPath: string): Promise<void> {
    for (const path of listFilePaths(rootPath)) {
      files.delete(path);
      await onChange?.(path, null);
    }
    for (const directory of directories) {
      if (isWithin(directory, rootPath)) {
        directories.delete(directory);
      }
    }
  }

  addDirectory(documentDirectory);
  addDirectory(CACHE_DIRECTORY);
  files.forEach((_bytes, path) => addDirectory(getParentPath(path)));

  return {
    files,
    documentDirectory,
    cacheDirectory: CACHE_DIRECTORY,
    databasePath: `${documentDirectory}/tuckaway.db`,
    writeBytes,
    deletePath,
    getFileUri: path => `file://${path}`,
    hasPath: async path => hasPath(path),
    createDirectory: async path => addDirectory(path),
    listDirectory: async directory =>
      [...files.keys(), ...directories]
        .filter(path => getParentPath(path) === directory)
        .map(path => path.slice(directory.length + 1)),
    async movePath(sourcePath, targetPath) {
      assertPathExists(sourcePath);
      assertTargetIsFree(targetPath);
      const toTargetPath = (path: string): string =>
        targetPath + path.slice(sourcePath.length);
      [...directories]
        .filter(path => isWithin(path, sourcePath))
        .map(toTargetPath)
        .forEach(addDirectory);
      for (const path of listFilePaths(sourcePath)) {
        await writeBytes(toTargetPath(path), getBytes(path));
      }
      await deletePath(sourcePath);
    },
    async copyFile(sourcePath, targetPath) {
      assertTargetIsFree(targetPath);
      await writeBytes(targetPath, getBytes(sourcePath));
    },
    readBytes: async path => getBytes(path),
    readText: async path => new TextDecoder().decode(getBytes(path)),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    getDirectoryByteCount: async directory =>
      [...files]
        .filter(([path]) => getParentPath(path) === directory)
        .reduce((sum, [, bytes]) => sum + bytes.length, 0),
    getFreeByteCount: async () => Number.MAX_SAFE_INTEGER,
  };
}
