import { type ItemFilter, parseSearchTerms } from '@app/domain/itemFilter';
import {
  ITEM_SUMMARY_FIELD_NAMES,
  type ItemPageRequest,
  type ItemSort,
  type ItemSummary,
} from '@app/domain/itemList';
import {
  createEmptyStatusCounts,
  ITEM_STATUSES,
  type ItemStatus,
  type StatusCounts,
  sumStatusCounts,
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

const SUMMARY_COLUMNS = joinColumns(ITEM_SUMMARY_FIELD_NAMES);

// Up to this share of the items, sorting the matches is faster than finding them in a sorted index.
const MAX_RARE_MATCH_RATIO = 0.1;

type Matches = {
  statusCounts: StatusCounts;
  /** The matching rows, if the filter is a search within `MAX_RARE_MATCH_RATIO`. */
  rowIdsJson: string | null;
};

/** `rowIds` is comma-separated. */
type MatchesRow = {
  status: ItemStatus;
  itemCount: number;
  rowIds: string | null;
};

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

/** A null `status` lists every status, so SQLite can seek to the start of each sorted range. */
function buildStatusCondition(status: ItemStatus | null): SqlStatement {
  return sql`status IN ${buildValueList(status ? [status] : ITEM_STATUSES)}`;
}

/** Builds the `FROM … WHERE …` clause of the items that match `filter`. */
function buildFilterClause(
  { searchText, status, spaceId, containerName }: ItemFilter,
  sort: ItemSort = 'newest',
): SqlStatement {
  // Unlike LIKE, instr has no wildcards to escape.
  const condition = parseSearchTerms(searchText).reduce(
    (left, term) => sql`${left} AND instr(searchKey, ${term}) > 0`,
    sql`${buildSpaceCondition(spaceId)} AND ${buildStatusCondition(status)}`,
  );
  if (containerName === null) {
    return sql`FROM items INDEXED BY ${SORTS[sort].index} WHERE ${condition}`;
  }
  // The last term qualifies the partial index.
  return sql`FROM items INDEXED BY items_by_container
    WHERE ${condition} AND containerName = ${containerName} AND containerName <> ''`;
}

function buildRowIdsClause(
  rowIdsJson: string,
  status: ItemStatus | null,
): SqlStatement {
  return sql`FROM items NOT INDEXED
    WHERE rowid IN (SELECT value FROM json_each(${rowIdsJson})) AND ${buildStatusCondition(status)}`;
}

/** With `rowIdsJson` from `findMatches`, it reads those rows instead of searching again. */
export async function listItemsPage(
  database: SqlDatabase,
  { filter, order, rowLimit }: ItemPageRequest,
  rowIdsJson: string | null = null,
): Promise<ItemSummary[]> {
  function listSortedItems(
    status: ItemStatus | null,
    limit: number,
  ): Promise<ItemSummary[]> {
    const fromClause =
      rowIdsJson === null
        ? buildFilterClause({ ...filter, status }, order.sort)
        : buildRowIdsClause(rowIdsJson, status);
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

/** Builds a query with one row per space and status. Only a search has `rowIds`. */
function buildMatchesQuery(filter: ItemFilter): SqlStatement {
  const isSearch = parseSearchTerms(filter.searchText).length > 0;
  if (!isSearch && filter.status === null && filter.containerName === null) {
    return sql`SELECT status, itemCount, NULL AS rowIds
      FROM item_counts WHERE ${buildSpaceCondition(filter.spaceId)}`;
  }
  const rowIds = isSearch ? sql`group_concat(rowid)` : null;
  return sql`SELECT status, count(*) AS itemCount, ${rowIds} AS rowIds
    ${buildFilterClause(filter)} GROUP BY spaceId, status`;
}

function countAllItems(database: SqlDatabase): Promise<number> {
  return queryNumber(database, sql`SELECT sum(itemCount) FROM item_counts`);
}

export async function findMatches(
  database: SqlDatabase,
  filter: ItemFilter,
): Promise<Matches> {
  const rows = await queryRows<MatchesRow>(
    database,
    sql`SELECT status, sum(itemCount) AS itemCount, group_concat(rowIds) AS rowIds
      FROM (${buildMatchesQuery(filter)}) GROUP BY status`,
  );
  const statusCounts = createEmptyStatusCounts();
  for (const { status, itemCount } of rows) {
    statusCounts[status] = itemCount;
  }
  const rowIdLists = rows.flatMap(row => row.rowIds ?? []);
  const isRareSearch =
    rowIdLists.length > 0 &&
    sumStatusCounts(statusCounts) <=
      MAX_RARE_MATCH_RATIO * (await countAllItems(database));
  return {
    statusCounts,
    rowIdsJson: isRareSearch ? `[${rowIdLists.join(',')}]` : null,
  };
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
