import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  type ReadDirResItemT,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';

import type { FileStorage } from '@app/services/FileStorage';

import { DATABASE_FILE_NAME } from './databaseFileName';
import { toFileUri } from './fileUri';

async function listChildren(path: string): Promise<ReadDirResItemT[]> {
  return (await exists(path)) ? readDir(path) : [];
}

export const fileStorage: FileStorage = {
  documentDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  // nitro-sqlite defaults to the same directory: Documents on iOS, filesDir on Android.
  databasePath: `${DocumentDirectoryPath}/${DATABASE_FILE_NAME}`,
  getFileUri: toFileUri,
  hasPath: path => exists(path),
  createDirectory: path => mkdir(path),
  listDirectory: async path =>
    (await listChildren(path)).map(({ name }) => name),
  getDirectoryByteCount: async path =>
    (await listChildren(path))
      .filter(child => child.isFile())
      .reduce((byteCount, { size }) => byteCount + size, 0),
  movePath: (sourcePath, targetPath) => moveFile(sourcePath, targetPath),
  copyFile: (sourcePath, targetPath) => copyFile(sourcePath, targetPath),
  async deletePath(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },
  readBytes: async path => toByteArray(await readFile(path, 'base64')),
  readText: path => readFile(path, 'utf8'),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  getFreeByteCount: async () => (await getFSInfo()).freeSpace,
};
