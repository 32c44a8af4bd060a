import type { StatusChange } from '@app/domain/item';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import {
  buildValueList,
  createBulkUpsertBuilder,
  joinColumns,
  queryRows,
  sql,
} from '../sql';

const COLUMN_NAMES = [
  'id',
  'itemId',
  'fromStatus',
  'toStatus',
  'changedAt',
] as const;
const STATUS_CHANGE_COLUMNS = joinColumns(COLUMN_NAMES);

export const buildStatusChangeUpserts = createBulkUpsertBuilder(
  'status_changes',
  COLUMN_NAMES,
);

export function buildStatusChangesDelete(ids: string[]): SqlStatement {
  return sql`DELETE FROM status_changes WHERE id IN ${buildValueList(ids)}`;
}

/** Latest first. Insertion order stays correct when the device clock moves back. */
export function listStatusChanges(
  database: SqlDatabase,
  itemId: string,
): Promise<StatusChange[]> {
  return queryRows(
    database,
    sql`SELECT ${STATUS_CHANGE_COLUMNS} FROM status_changes
      WHERE itemId = ${itemId} ORDER BY rowid DESC`,
  );
}

export function loadAllStatusChanges(
  database: SqlDatabase,
): Promise<StatusChange[]> {
  return queryRows(
    database,
    sql`SELECT ${STATUS_CHANGE_COLUMNS} FROM status_changes ORDER BY rowid`,
  );
}
