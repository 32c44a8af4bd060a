import type { SqlDatabase } from '@app/services/SqlDatabase';

import type { MemoryFileStorage } from './memoryFileStorage';
import { openSqlJsDatabase } from './sqlJsDatabase';

/** Opens the file at `databasePath`, and writes it back after each transaction. */
export function openDatabaseFile(
  fileStorage: MemoryFileStorage,
): Promise<SqlDatabase> {
  return openSqlJsDatabase({
    bytes: fileStorage.files.get(fileStorage.databasePath),
    onCommit: bytes => fileStorage.writeBytes(fileStorage.databasePath, bytes),
  });
}
