import type { SqlDatabase } from '@app/services/SqlDatabase';

import { getDeviceState } from '../deviceState';

function assertStorageWorks(): void {
  if (getDeviceState().hasStorageErrors) {
    throw new Error('disk I/O error');
  }
}

/** Makes every read and write of `database` fail while `hasStorageErrors` is set. */
export function addStorageErrors(database: SqlDatabase): SqlDatabase {
  return {
    ...database,
    async queryRows(sql, params) {
      assertStorageWorks();
      return database.queryRows(sql, params);
    },
    async executeBatch(statements) {
      assertStorageWorks();
      return database.executeBatch(statements);
    },
  };
}
