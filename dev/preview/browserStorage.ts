import { clear, createStore, entries, set } from 'idb-keyval';

import { storageNamespace } from './scenario';

type Files = Map<string, Uint8Array>;

/** Paths by content. Unlike an array, a Blob does not count toward the size limit of an IndexedDB value. */
type SerializedFiles = Map<Blob, string[]>;

// One value holds all initial files, so photos that share an array are stored once.
const INITIAL_FILES_KEY = 'initialFiles';

const fileStore = createStore(storageNamespace, 'files');

function serializeFiles(files: Files): SerializedFiles {
  const entriesByContent = Map.groupBy(files, ([, bytes]) => bytes);
  return new Map(
    [...entriesByContent].map(([bytes, fileEntries]) => [
      new Blob([bytes.slice()]),
      fileEntries.map(([path]) => path),
    ]),
  );
}

async function deserializeFiles(
  serializedFiles: SerializedFiles,
): Promise<Files> {
  const fileEntries = await Promise.all(
    [...serializedFiles].map(async ([blob, paths]) => {
      const bytes = new Uint8Array(await blob.arrayBuffer());
      return paths.map(path => [path, bytes] as const);
    }),
  );
  return new Map(fileEntries.flat());
}

/** Returns the initial files with the persisted changes applied. */
export async function loadFiles(
  createInitialFiles: () => Promise<Files>,
): Promise<Files> {
  const { [INITIAL_FILES_KEY]: initialFiles, ...changes } = Object.fromEntries(
    await entries<string>(fileStore),
  );
  const files = await (initialFiles
    ? deserializeFiles(initialFiles)
    : createInitialFiles());
  if (!initialFiles) {
    await set(INITIAL_FILES_KEY, serializeFiles(files), fileStore);
  }
  for (const [path, bytes] of Object.entries<Uint8Array | null>(changes)) {
    if (bytes) {
      files.set(path, bytes);
    } else {
      files.delete(path);
    }
  }
  return files;
}

/** Null `bytes` record a deletion. */
export function persistFile(
  path: string,
  bytes: Uint8Array | null,
): Promise<void> {
  return set(path, bytes, fileStore);
}

export function getStoredValue(key: string): string | null {
  return localStorage.getItem(`${storageNamespace}:${key}`);
}

export function setStoredValue(key: string, value: string): void {
  localStorage.setItem(`${storageNamespace}:${key}`, value);
}

export async function clearScenarioStorage(): Promise<void> {
  await clear(fileStore);
  Object.keys(localStorage)
    .filter(key => key.startsWith(`${storageNamespace}:`))
    .forEach(key => localStorage.removeItem(key));
}
