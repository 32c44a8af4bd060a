import { countDaysBetween, type Timestamp } from '@app/domain/calendarDate';
import type { Item } from '@app/domain/item';
import type { ItemTransition } from '@app/domain/itemTransitions';
import { toSearchKey } from '@app/domain/text';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import {
  buildValueList,
  createUpsertBuilder,
  joinColumns,
  queryColumn,
  queryFirstRow,
  queryRows,
  sql,
} from '../sql';
import { buildStatusChangeUpsert } from './statusChangeRepository';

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

const buildRowUpsert = createUpsertBuilder('items', [
  ...COLUMN_NAMES,
  'nameKey',
  'searchKey',
  'unusedDaysAtReview',
]);

export function buildItemUpsert(item: Item): SqlStatement {
  return buildRowUpsert({
    ...item,
    nameKey: toSearchKey(item.name),
    searchKey: toSearchKey(`${item.name} ${item.containerName} ${item.memo}`),
    unusedDaysAtReview: item.lastReviewedAt
      ? countDaysBetween(item.lastUsedAt ?? item.createdAt, item.lastReviewedAt)
      : 0,
  });
}

export function buildTransitionStatements({
  updatedItem,
  statusChange,
}: ItemTransition): SqlStatement[] {
  const itemUpsert = buildItemUpsert(updatedItem);
  return statusChange
    ? [itemUpsert, buildStatusChangeUpsert(statusChange)]
    : [itemUpsert];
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

/** Matches every row if `spaceId` is null. */
export function buildSpaceCondition(spaceId: string | null): SqlStatement {
  return spaceId === null ? sql`TRUE` : sql`spaceId = ${spaceId}`;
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

const nameCollator = new Intl.Collator('en', { numeric: true });

export async function listContainerNames(
  database: SqlDatabase,
  spaceId: string,
): Promise<string[]> {
  const containerNames = await queryColumn<string>(
    database,
    sql`SELECT DISTINCT containerName FROM items INDEXED BY items_by_container
      WHERE spaceId = ${spaceId} AND containerName <> ''`,
  );
  return containerNames.sort((left, right) =>
    nameCollator.compare(left, right),
  );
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
