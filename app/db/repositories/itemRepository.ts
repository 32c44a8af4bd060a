import { countDaysBetween, type Timestamp } from '@app/domain/calendarDate';
import type { Item } from '@app/domain/item';
import type { ItemTransition } from '@app/domain/itemTransitions';
import { compareNames, toSearchKey, toSortKey } from '@app/domain/text';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import {
  buildValueList,
  createBulkUpsertBuilder,
  joinColumns,
  queryColumn,
  queryFirstRow,
  queryRows,
  sql,
} from '../sql';
import { buildStatusChangeUpserts } from './statusChangeRepository';

const COLUMN_NAMES = [
  'id',
  'spaceId',
  'name',
  'photoPath',
  'purchaseDate',
  'memo',
  'status',
  'containerName',
  'quantity',
  'unitPrice',
  'disposalMethod',
  'lastUsedAt',
  'lastReviewedAt',
  'organizedAt',
  'createdAt',
  'updatedAt',
] as const satisfies (keyof Item)[];

/** The select list that yields an `Item`. */
export const ITEM_COLUMNS = joinColumns(COLUMN_NAMES);

const buildRowUpserts = createBulkUpsertBuilder('items', [
  ...COLUMN_NAMES,
  'nameKey',
  'searchKey',
  'unusedDaysAtReview',
  'unusedSince',
  'unreviewedSince',
]);

export function buildItemUpserts(items: Item[]): SqlStatement[] {
  const rows = items.map(item => {
    const unusedSince = item.lastUsedAt ?? item.createdAt;
    return {
      nameKey: toSortKey(item.name),
      searchKey: toSearchKey(`${item.name} ${item.containerName} ${item.memo}`),
      unusedDaysAtReview: item.lastReviewedAt
        ? countDaysBetween(unusedSince, item.lastReviewedAt)
        : 0,
      unusedSince,
      unreviewedSince: item.lastReviewedAt ?? item.createdAt,
      ...item,
    };
  });
  return buildRowUpserts(rows);
}

export function buildTransitionUpserts(
  transitions: ItemTransition[],
): SqlStatement[] {
  return [
    ...buildItemUpserts(transitions.map(({ updatedItem }) => updatedItem)),
    ...buildStatusChangeUpserts(
      transitions.flatMap(({ statusChange }) => statusChange ?? []),
    ),
  ];
}

export function buildItemsDelete(condition: SqlStatement): SqlStatement {
  return sql`DELETE FROM items WHERE ${condition}`;
}

export function buildSpaceItemsMove(
  sourceSpaceId: string,
  targetSpaceId: string,
  now: Timestamp,
): SqlStatement {
  return sql`UPDATE items SET spaceId = ${targetSpaceId}, updatedAt = ${now}
    WHERE spaceId = ${sourceSpaceId}`;
}

export function buildIdCondition(ids: string[]): SqlStatement {
  return sql`id IN ${buildValueList(ids)}`;
}

/** A null `spaceId` lists every space, so SQLite can still seek in an index that starts with it. */
export function buildSpaceCondition(spaceId: string | null): SqlStatement {
  return spaceId === null
    ? sql`spaceId IN (SELECT id FROM spaces)`
    : sql`spaceId = ${spaceId}`;
}

/**
 * Builds the `FROM … ORDER BY …` clause of the first `rowLimit` rows of `fromClause`.
 * The subquery sorts index entries, so only the rows of the page are read from the table.
 */
export function buildPageClause(
  fromClause: SqlStatement,
  orderTerms: SqlStatement,
  rowLimit: number,
): SqlStatement {
  return sql`FROM items
    WHERE rowid IN (SELECT rowid ${fromClause} ORDER BY ${orderTerms} LIMIT ${rowLimit})
    ORDER BY ${orderTerms}`;
}

export function findItem(
  database: SqlDatabase,
  itemId: string,
): Promise<Item | null> {
  return queryFirstRow(
    database,
    sql`SELECT ${ITEM_COLUMNS} FROM items WHERE id = ${itemId}`,
  );
}

export function listItemsByIds(
  database: SqlDatabase,
  itemIds: string[],
): Promise<Item[]> {
  return queryRows(
    database,
    sql`SELECT ${ITEM_COLUMNS} FROM items WHERE ${buildIdCondition(itemIds)}`,
  );
}

/** Reads every row into memory. Screens must page instead. */
export function loadAllItems(database: SqlDatabase): Promise<Item[]> {
  return queryRows(
    database,
    sql`SELECT ${ITEM_COLUMNS} FROM items ORDER BY rowid`,
  );
}

export function listItemPhotoPaths(
  database: SqlDatabase,
  condition: SqlStatement = sql`TRUE`,
): Promise<string[]> {
  return queryColumn(
    database,
    sql`SELECT photoPath FROM items WHERE photoPath IS NOT NULL AND ${condition}`,
  );
}

export async function listContainerNames(
  database: SqlDatabase,
  spaceId: string,
  condition: SqlStatement = sql`TRUE`,
): Promise<string[]> {
  const containerNames = await queryColumn<string>(
    database,
    sql`SELECT DISTINCT containerName FROM items INDEXED BY items_by_container
      WHERE spaceId = ${spaceId} AND containerName <> '' AND ${condition}`,
  );
  return containerNames.sort(compareNames);
}

/** Sums quantity × unitPrice over the items not organized. Null if no item has a price. */
export async function getOwnedValue(
  database: SqlDatabase,
  spaceId: string | null,
): Promise<number | null> {
  // Floating point, because an integer sum() fails on overflow.
  const [value] = await queryColumn<number | null>(
    database,
    sql`SELECT sum(iif(status = 'organized', 0.0, 1.0 * quantity * unitPrice))
      FROM items INDEXED BY items_with_price
      WHERE unitPrice IS NOT NULL AND ${buildSpaceCondition(spaceId)}`,
  );
  return value ?? null;
}
