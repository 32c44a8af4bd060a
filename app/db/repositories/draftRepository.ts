import type { ItemDraft } from '@app/domain/itemDraft';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import {
  createUpsertBuilder,
  joinColumns,
  queryColumn,
  queryFirstRow,
  queryRows,
  sql,
} from '../sql';

const COLUMN_NAMES = [
  'id',
  'source',
  'spaceId',
  'photoPath',
  'formJson',
] as const;
const DRAFT_COLUMNS = joinColumns(COLUMN_NAMES);

export type DraftFilter = Pick<ItemDraft, 'source' | 'spaceId'>;

export const buildDraftUpsert = createUpsertBuilder(
  'item_drafts',
  COLUMN_NAMES,
);

export function buildDraftsDelete(condition: SqlStatement): SqlStatement {
  return sql`DELETE FROM item_drafts WHERE ${condition}`;
}

export function buildSpaceDraftsMove(
  sourceSpaceId: string,
  targetSpaceId: string,
): SqlStatement {
  return sql`UPDATE item_drafts SET spaceId = ${targetSpaceId} WHERE spaceId = ${sourceSpaceId}`;
}

export function findDraft(
  database: SqlDatabase,
  draftId: string,
): Promise<ItemDraft | null> {
  return queryFirstRow(
    database,
    sql`SELECT ${DRAFT_COLUMNS} FROM item_drafts WHERE id = ${draftId}`,
  );
}

/** Oldest first. */
export function listDrafts(
  database: SqlDatabase,
  { source, spaceId }: DraftFilter,
): Promise<ItemDraft[]> {
  return queryRows(
    database,
    sql`SELECT ${DRAFT_COLUMNS} FROM item_drafts
      WHERE source = ${source} AND spaceId IS ${spaceId} ORDER BY rowid`,
  );
}

export function listDraftPhotoPaths(
  database: SqlDatabase,
  condition: SqlStatement = sql`TRUE`,
): Promise<string[]> {
  return queryColumn(
    database,
    sql`SELECT photoPath FROM item_drafts WHERE photoPath IS NOT NULL AND ${condition}`,
  );
}
