import { clear, createStore, entries, set } from 'idb-keyval';

import { storageNamespace } from './scenario';

type Files = Map<string, Uint8Array>;

// One value holds all initial files, so photos that share an array are stored once.
const INITIAL_FILES_KEY = 'initialFiles';

const fileStore = createStore(storageNamespace, 'files');

/** Returns the initial files with the persisted changes applied. */
export async function loadFiles(
  createInitialFiles: () => Promise<Files>,
): Promise<Files> {
  const { [INITIAL_FILES_KEY]: initialFiles, ...changes } = Object.fromEntries(
    await entries<string>(fileStore),
  );
  const files: Files = initialFiles ?? (await createInitialFiles());
  if (!initialFiles) {
    await set(INITIAL_FILES_KEY, files, fileStore);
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
