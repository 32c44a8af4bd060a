import { CorruptDatabaseError } from '@app/domain/operationError';
import type { SqlDatabase } from '@app/services/SqlDatabase';

import { queryColumn, sql } from './sql';

/** A corrupt database can open, and omit rows without an error. This reads the whole file. */
export async function assertDatabaseIntegrity(
  database: SqlDatabase,
): Promise<void> {
  const [result] = await queryColumn(database, sql`PRAGMA quick_check(1)`);
  if (result !== 'ok') {
    throw new CorruptDatabaseError(String(result));
  }
}
