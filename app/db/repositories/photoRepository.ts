import type { SqlDatabase } from '@app/services/SqlDatabase';

import { buildValueList, queryColumn, sql } from '../sql';

/** Returns those of `photoPaths` that no item or draft references. */
export function listUnreferencedPhotoPaths(
  database: SqlDatabase,
  photoPaths: string[],
): Promise<string[]> {
  return queryColumn(
    database,
    sql`SELECT * FROM ${buildValueList(photoPaths)}
      EXCEPT SELECT photoPath FROM items
      EXCEPT SELECT photoPath FROM item_drafts`,
  );
}
