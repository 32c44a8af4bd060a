import { NitroSQLite } from 'react-native-nitro-sqlite';

import { DATABASE_FILE_NAME } from '@app/adapters/databaseFileName';

/** The native connection survives a Metro reload, and a second `open` of its name throws. */
export function closeStaleConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_FILE_NAME);
  } catch {
    // A cold start has no connection, and the library has no call that tests for one.
  }
}
