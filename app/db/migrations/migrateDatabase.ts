import { NewerDatabaseError } from '@app/domain/operationError';
import type { SqlDatabase } from '@app/services/SqlDatabase';

import { queryNumber } from '../sql';
import { initialSchema } from './001-initialSchema';
import { itemDetails } from './002-itemDetails';
import { lastBackup } from './003-lastBackup';

/** `user_version` counts the applied entries. A released entry never changes. */
export const MIGRATIONS: string[][] = [initialSchema, itemDetails, lastBackup];

export async function isEmptyDatabase(database: SqlDatabase): Promise<boolean> {
  const query = { sql: 'SELECT count(*) FROM sqlite_schema' };
  return (await queryNumber(database, query)) === 0;
}

/** Applies the pending migrations in one transaction. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const version = await queryNumber(database, { sql: 'PRAGMA user_version' });
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(version, MIGRATIONS.length);
  }
  if (version < MIGRATIONS.length) {
    const statements = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await database.executeBatch(statements.map(sql => ({ sql })));
  }
}
