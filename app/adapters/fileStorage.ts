import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readDir,
  type ReadDirResItemT,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';

import type { FileStorage } from '@app/services/FileStorage';

import { DATABASE_FILE_NAME } from './databaseFileName';
import { toFileUri } from './fileUri';

// The library passes content as one base64 string, which for a large backup exceeds
// Android's heap limit. Its own UTF-8 codec also allocates an array element per byte.
const CHUNK_BYTE_COUNT = 1_000_000;

async function listChildren(path: string): Promise<ReadDirResItemT[]> {
  return (await exists(path)) ? readDir(path) : [];
}

async function readBytes(path: string): Promise<Uint8Array> {
  const bytes = new Uint8Array((await stat(path)).size);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = await read(path, CHUNK_BYTE_COUNT, offset, 'base64');
    bytes.set(toByteArray(chunk), offset);
  }
  return bytes;
}

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  await writeFile(path, '');
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await appendFile(path, fromByteArray(chunk), 'base64');
  }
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
  readBytes,
  readText: async path => new TextDecoder().decode(await readBytes(path)),
  writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
  getFreeByteCount: async () => (await getFSInfo()).freeSpace,
};
