import pLimit from 'p-limit';

import type { AppServices } from '@app/services/AppServices';
import type { SqlDatabase } from '@app/services/SqlDatabase';

import { quarantinePhotos } from './backup/quarantine';
import { isEmptyDatabase, migrateDatabase } from './migrations/migrateDatabase';
import { initializeSettings } from './repositories/settingsRepository';

export type DataServices = Pick<
  AppServices,
  | 'openDatabase'
  | 'appInfo'
  | 'clock'
  | 'crashReporter'
  | 'fileStorage'
  | 'imageResizer'
  | 'zipArchiver'
>;

/** What reads and writes run against: a migrated database and the device's files. */
export type DataContext = DataServices & {
  database: SqlDatabase;
  /** Runs writes one at a time, each with its read, commit and file deletion. Not reentrant. */
  enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result>;
};

/** On failure it closes the connection, so it can be called again. */
export async function openDataContext(
  services: DataServices,
): Promise<DataContext> {
  const database = await services.openDatabase();
  try {
    // SQLite ignores foreign_keys inside a transaction, so these are not a batch.
    await database.queryRows('PRAGMA foreign_keys = ON');
    await database.queryRows('PRAGMA secure_delete = ON');
    // Older Android versions give SQLite no temporary directory, which large sorts and statement journals need.
    await database.queryRows('PRAGMA temp_store = MEMORY');
    // In KiB. It holds 10,000 items; the default of 2,000 makes every search reread the file.
    await database.queryRows('PRAGMA cache_size = -32768');
    // Before the migration, after which the photos of a lost database would look like orphans.
    if (await isEmptyDatabase(database)) {
      await quarantinePhotos(services.fileStorage);
    }
    await migrateDatabase(database);
    await initializeSettings(database, services.appInfo.regionCurrencyCode);
    return { ...services, database, enqueueWrite: pLimit(1) };
  } catch (error) {
    await database.closeDatabase();
    throw error;
  }
}

/** Closes the database after the queued writes. */
export function closeDataContext(context: DataContext): Promise<void> {
  return context.enqueueWrite(() => context.database.closeDatabase());
}
