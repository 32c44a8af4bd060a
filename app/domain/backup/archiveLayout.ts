import { BackupError } from './backupError';

export const DOCUMENT_FILE_NAME = 'backup.json';

/** The document is parsed in memory, unlike the photos. */
export const MAX_DOCUMENT_BYTE_COUNT = 250_000_000;

type Entry = { path: string; uncompressedByteCount: number };

// Some Windows tools separate directories with backslashes.
function normalizeSeparators(path: string): string {
  return path.replaceAll('\\', '/');
}

function isUnsafePath(path: string): boolean {
  return path.startsWith('/') || path.split('/').includes('..');
}

/**
 * Validates an archive's `entries` before extraction, and returns the document's.
 * Zipping an extracted backup again can nest it in a directory.
 */
export function validateArchiveLayout(entries: Entry[]): Entry {
  const normalizedEntries = entries.map(entry => ({
    ...entry,
    path: normalizeSeparators(entry.path),
  }));
  const documentEntries = normalizedEntries.filter(
    ({ path }) => path.split('/').at(-1) === DOCUMENT_FILE_NAME,
  );
  const [documentEntry] = documentEntries;
  if (!documentEntry || documentEntries.length > 1) {
    throw new BackupError(
      'foreign_archive',
      `Found ${documentEntries.length} entries named "${DOCUMENT_FILE_NAME}": expected 1`,
    );
  }
  if (normalizedEntries.some(({ path }) => isUnsafePath(path))) {
    throw new BackupError(
      'unsafe_path',
      'Invalid entry path: expected a relative path without ".."',
    );
  }
  if (documentEntry.uncompressedByteCount > MAX_DOCUMENT_BYTE_COUNT) {
    throw new BackupError(
      'oversized_document',
      `Invalid uncompressedByteCount ${documentEntry.uncompressedByteCount}: expected at most ${MAX_DOCUMENT_BYTE_COUNT}`,
    );
  }
  return documentEntry;
}
