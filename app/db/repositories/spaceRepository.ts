import type { Space, SpaceSummary } from '@app/domain/space';
import { createEmptyStatusCounts } from '@app/domain/status';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import {
  createUpsertBuilder,
  joinColumns,
  queryNumber,
  queryRows,
  sql,
} from '../sql';

const COVER_PHOTO_COUNT = 3;

const COLUMN_NAMES = [
  'id',
  'name',
  'colorHex',
  'icon',
  'sortOrder',
  'createdAt',
  'updatedAt',
] as const;
const SPACE_COLUMNS = joinColumns(COLUMN_NAMES);

type SpaceSummaryRow = Space & {
  statusCountsJson: string;
  coverPhotosJson: string;
};

export const buildSpaceUpsert = createUpsertBuilder('spaces', COLUMN_NAMES);

export function buildSpaceDelete(spaceId: string): SqlStatement {
  return sql`DELETE FROM spaces WHERE id = ${spaceId}`;
}

export function buildSortOrderUpdate(
  spaceId: string,
  sortOrder: number,
): SqlStatement {
  return sql`UPDATE spaces SET sortOrder = ${sortOrder} WHERE id = ${spaceId}`;
}

export function listSpaces(database: SqlDatabase): Promise<Space[]> {
  return queryRows(
    database,
    sql`SELECT ${SPACE_COLUMNS} FROM spaces ORDER BY sortOrder, id`,
  );
}

export async function hasSpace(
  database: SqlDatabase,
  spaceId: string,
): Promise<boolean> {
  return (
    (await queryNumber(
      database,
      sql`SELECT count(*) FROM spaces WHERE id = ${spaceId}`,
    )) > 0
  );
}

/** Counts what deleting the space would delete: its items and its unnamed photos. */
export function countSpaceContents(
  database: SqlDatabase,
  spaceId: string,
): Promise<number> {
  return queryNumber(
    database,
    sql`SELECT (SELECT count(*) FROM items WHERE spaceId = ${spaceId})
      + (SELECT count(*) FROM item_drafts WHERE spaceId = ${spaceId}) AS rowCount`,
  );
}

export async function listSpaceSummaries(
  database: SqlDatabase,
): Promise<SpaceSummary[]> {
  const rows = await queryRows<SpaceSummaryRow>(
    database,
    sql`SELECT ${SPACE_COLUMNS},
      (SELECT json_group_object(status, itemCount) FROM item_counts
        WHERE spaceId = spaces.id) AS statusCountsJson,
      (SELECT json_group_array(photoPath) FROM (
        SELECT photoPath FROM items INDEXED BY items_with_cover_photo
        WHERE spaceId = spaces.id AND photoPath IS NOT NULL AND status <> 'organized'
        ORDER BY createdAt DESC, id DESC LIMIT ${COVER_PHOTO_COUNT}
      )) AS coverPhotosJson
    FROM spaces ORDER BY sortOrder, id`,
  );
  return rows.map(({ statusCountsJson, coverPhotosJson, ...space }) => ({
    ...space,
    statusCounts: {
      ...createEmptyStatusCounts(),
      ...JSON.parse(statusCountsJson),
    },
    coverPhotoPaths: JSON.parse(coverPhotosJson),
  }));
}
