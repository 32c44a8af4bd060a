import { type ItemFilter, parseSearchTerms } from '@app/domain/itemFilter';
import {
  ITEM_SUMMARY_FIELDS,
  type ItemPageRequest,
  type ItemSort,
  type ItemSummary,
} from '@app/domain/itemList';
import {
  createEmptyStatusCounts,
  ITEM_STATUSES,
  type StatusCounts,
} from '@app/domain/status';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import {
  joinColumns,
  queryColumn,
  queryFirstRow,
  queryNumber,
  queryRows,
  sql,
} from '../sql';
import { buildIdCondition, buildSpaceCondition } from './itemRepository';

const SUMMARY_COLUMNS = joinColumns(ITEM_SUMMARY_FIELDS);

// Unlike GROUP BY, these aggregates need no sort.
const STATUS_COUNT_COLUMNS = joinColumns(
  ITEM_STATUSES.map(
    status => `count(*) FILTER (WHERE status = '${status}') AS ${status}`,
  ),
);

const SORTS: Record<
  ItemSort,
  { index: SqlStatement; spaceIndex: SqlStatement; terms: SqlStatement }
> = {
  newest: {
    index: sql`items_by_creation`,
    spaceIndex: sql`space_items_by_creation`,
    terms: sql`createdAt DESC, id DESC`,
  },
  name: {
    index: sql`items_by_name`,
    spaceIndex: sql`space_items_by_name`,
    terms: sql`nameKey, id`,
  },
  // NULL is the smallest value, so missing dates come last.
  purchase_date: {
    index: sql`items_by_purchase_date`,
    spaceIndex: sql`space_items_by_purchase_date`,
    terms: sql`purchaseDate DESC, id DESC`,
  },
  longest_unused: {
    index: sql`items_by_last_use`,
    spaceIndex: sql`space_items_by_last_use`,
    terms: sql`unusedSince, id`,
  },
};

function buildFilterCondition(filter: ItemFilter): SqlStatement {
  // Unlike LIKE, instr has no wildcards to escape.
  const conditions = parseSearchTerms(filter.searchText).map(
    term => sql`instr(searchKey, ${term}) > 0`,
  );
  if (filter.status !== null) {
    conditions.push(sql`status = ${filter.status}`);
  }
  if (filter.containerName !== null) {
    // The second term qualifies the partial index items_by_container.
    conditions.push(
      sql`containerName = ${filter.containerName} AND containerName <> ''`,
    );
  }
  return conditions.reduce(
    (left, right) => sql`${left} AND ${right}`,
    buildSpaceCondition(filter.spaceId),
  );
}

/**
 * A sort index covers `status` and `spaceId`, so scanning it stops at the LIMIT.
 * Other filters would cost it a table lookup per entry, so they match first and then sort.
 */
function buildIndexClause(filter: ItemFilter, sort: ItemSort): SqlStatement {
  if (filter.containerName !== null) {
    return sql`INDEXED BY items_by_container`;
  }
  if (parseSearchTerms(filter.searchText).length > 0) {
    return sql`NOT INDEXED`;
  }
  const { index, spaceIndex } = SORTS[sort];
  return sql`INDEXED BY ${filter.spaceId === null ? index : spaceIndex}`;
}

function listSortedItems(
  database: SqlDatabase,
  filter: ItemFilter,
  sort: ItemSort,
  rowLimit: number,
): Promise<ItemSummary[]> {
  return queryRows(
    database,
    sql`SELECT ${SUMMARY_COLUMNS} FROM items ${buildIndexClause(filter, sort)}
      WHERE ${buildFilterCondition(filter)}
      ORDER BY ${SORTS[sort].terms} LIMIT ${rowLimit}`,
  );
}

export async function listItemsPage(
  database: SqlDatabase,
  { filter, order, rowLimit }: ItemPageRequest,
): Promise<ItemSummary[]> {
  if (!order.isGroupedByStatus || filter.status !== null) {
    return listSortedItems(database, filter, order.sort, rowLimit);
  }
  // One query per group, because ordering by status first would sort every match.
  let items: ItemSummary[] = [];
  for (const status of ITEM_STATUSES) {
    if (items.length < rowLimit) {
      items = items.concat(
        await listSortedItems(
          database,
          { ...filter, status },
          order.sort,
          rowLimit - items.length,
        ),
      );
    }
  }
  return items;
}

export async function countItemsByStatus(
  database: SqlDatabase,
  filter: ItemFilter,
): Promise<StatusCounts> {
  const statusCounts = await queryFirstRow<StatusCounts>(
    database,
    sql`SELECT ${STATUS_COUNT_COLUMNS} FROM items WHERE ${buildFilterCondition(filter)}`,
  );
  return statusCounts ?? createEmptyStatusCounts();
}

export function listMatchingItemIds(
  database: SqlDatabase,
  filter: ItemFilter,
): Promise<string[]> {
  return queryColumn(
    database,
    sql`SELECT id FROM items WHERE ${buildFilterCondition(filter)}`,
  );
}

export async function hasItems(
  database: SqlDatabase,
  condition: SqlStatement = sql`TRUE`,
): Promise<boolean> {
  const query = sql`SELECT EXISTS (SELECT 1 FROM items WHERE ${condition}) AS hasItems`;
  return (await queryNumber(database, query)) === 1;
}

export function hasItemsInContainers(
  database: SqlDatabase,
  itemIds: string[],
): Promise<boolean> {
  return hasItems(
    database,
    sql`${buildIdCondition(itemIds)} AND containerName <> ''`,
  );
}
