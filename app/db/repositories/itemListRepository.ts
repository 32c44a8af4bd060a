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
  type ItemStatus,
  type StatusCounts,
} from '@app/domain/status';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import {
  buildValueList,
  joinColumns,
  queryColumn,
  queryNumber,
  queryRows,
  sql,
} from '../sql';
import {
  buildIdCondition,
  buildPageClause,
  buildSpaceCondition,
} from './itemRepository';

const SUMMARY_COLUMNS = joinColumns(ITEM_SUMMARY_FIELDS);

const MAX_RARE_MATCH_COUNT = 1000;

const SORTS: Record<ItemSort, { index: SqlStatement; terms: SqlStatement }> = {
  newest: {
    index: sql`items_by_creation`,
    terms: sql`createdAt DESC, id DESC`,
  },
  name: { index: sql`items_by_name`, terms: sql`nameKey, id` },
  // NULL is the smallest value, so missing dates come last.
  purchase_date: {
    index: sql`items_by_purchase_date`,
    terms: sql`purchaseDate DESC, id DESC`,
  },
  longest_unused: {
    index: sql`items_by_last_use`,
    terms: sql`unusedSince, id`,
  },
};

/** Builds the `FROM … WHERE …` clause of the items that match `filter`. */
function buildFilterClause(
  { searchText, status, spaceId, containerName }: ItemFilter,
  sort: ItemSort = 'newest',
): SqlStatement {
  // Listing every status lets SQLite seek to the start of each sorted range.
  const statuses = buildValueList(status ? [status] : ITEM_STATUSES);
  // Unlike LIKE, instr has no wildcards to escape.
  const condition = parseSearchTerms(searchText).reduce(
    (left, term) => sql`${left} AND instr(searchKey, ${term}) > 0`,
    sql`${buildSpaceCondition(spaceId)} AND status IN ${statuses}`,
  );
  if (containerName === null) {
    return sql`FROM items INDEXED BY ${SORTS[sort].index} WHERE ${condition}`;
  }
  // The last term qualifies the partial index.
  return sql`FROM items INDEXED BY items_by_container
    WHERE ${condition} AND containerName = ${containerName} AND containerName <> ''`;
}

/** `matchCount`, if the caller knows it, only selects the faster index. */
export async function listItemsPage(
  database: SqlDatabase,
  { filter, order, rowLimit }: ItemPageRequest,
  matchCount = Infinity,
): Promise<ItemSummary[]> {
  // Only the index of `newest` holds searchKey. To find rare matches, the others would look up every item.
  const isRareSearch =
    filter.searchText !== '' && matchCount <= MAX_RARE_MATCH_COUNT;
  const indexedSort = isRareSearch ? 'newest' : order.sort;

  function listSortedItems(
    status: ItemStatus | null,
    limit: number,
  ): Promise<ItemSummary[]> {
    const fromClause = buildFilterClause({ ...filter, status }, indexedSort);
    return queryRows(
      database,
      sql`SELECT ${SUMMARY_COLUMNS} ${buildPageClause(fromClause, SORTS[order.sort].terms, limit)}`,
    );
  }

  if (!order.isGroupedByStatus || filter.status !== null) {
    return listSortedItems(filter.status, rowLimit);
  }
  // One query per group, because ordering by status first would sort every match.
  let items: ItemSummary[] = [];
  for (const status of ITEM_STATUSES) {
    if (items.length < rowLimit) {
      items = items.concat(
        await listSortedItems(status, rowLimit - items.length),
      );
    }
  }
  return items;
}

/** Builds a query with one row per space and status. */
function buildCountsQuery(filter: ItemFilter): SqlStatement {
  const isFilteredOnlyBySpace =
    filter.status === null &&
    filter.containerName === null &&
    parseSearchTerms(filter.searchText).length === 0;
  return isFilteredOnlyBySpace
    ? sql`SELECT status, itemCount FROM item_counts WHERE ${buildSpaceCondition(filter.spaceId)}`
    : sql`SELECT status, count(*) AS itemCount ${buildFilterClause(filter)} GROUP BY spaceId, status`;
}

export async function countItemsByStatus(
  database: SqlDatabase,
  filter: ItemFilter,
): Promise<StatusCounts> {
  const rows = await queryRows<{ status: ItemStatus; itemCount: number }>(
    database,
    sql`SELECT status, sum(itemCount) AS itemCount FROM (${buildCountsQuery(filter)}) GROUP BY status`,
  );
  const statusCounts = createEmptyStatusCounts();
  for (const { status, itemCount } of rows) {
    statusCounts[status] = itemCount;
  }
  return statusCounts;
}

export function listMatchingItemIds(
  database: SqlDatabase,
  filter: ItemFilter,
): Promise<string[]> {
  return queryColumn(database, sql`SELECT id ${buildFilterClause(filter)}`);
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
