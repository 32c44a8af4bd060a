import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { EMPTY_ITEM_FILTER } from '@app/domain/itemFilter';
import { ITEM_SORTS } from '@app/domain/itemList';
import type { SqlDatabase } from '@app/services/SqlDatabase';
import { buildItem, CLOSET, DESK, NOW } from '@test/factories';
import { openTestContext } from '@test/testContext';

import { listMonthDisposalCounts } from './disposalRepository';
import { countDueItems } from './dueRepository';
import { findMatches, listItemsPage } from './itemListRepository';
import { getOwnedValue } from './itemRepository';
import { listDueItems } from './reviewRepository';
import { listSpaceSummaries } from './spaceRepository';

const DUE_CRITERIA = {
  date: new Date(NOW),
  spaceId: null,
  reviewIntervalDays: 90,
  unusedThresholdDays: 180,
};

function listFirstItem(
  database: SqlDatabase,
  filter = {},
  sort = 'newest',
  rowIdsJson?: string,
) {
  return listItemsPage(
    database,
    {
      filter: { ...EMPTY_ITEM_FILTER, ...filter },
      order: { sort, isGroupedByStatus: false },
      rowLimit: 1,
    },
    rowIdsJson,
  );
}

/** Returns the plan steps in which the queries of `read` access the table `items`. */
async function explainItemAccess(
  read: (database: SqlDatabase) => Promise<unknown>,
) {
  const { database } = await openTestContext();
  const steps = [];
  await read({
    ...database,
    async queryRows(sql, params) {
      steps.push(
        ...(await database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, params)),
      );
      return database.queryRows(sql, params);
    },
  });
  return steps
    .map(step => step.detail)
    .filter(detail => /\bitems\b/.test(detail));
}

describe('item lists', () => {
  it.each(ITEM_SORTS)(
    'seeks each space and status in the %s index',
    async sort => {
      const steps = await explainItemAccess(database =>
        listFirstItem(database, {}, sort),
      );

      expect(steps).toEqual([
        expect.stringContaining('(rowid=?)'),
        expect.stringMatching(
          /COVERING INDEX \w+ \(spaceId=\? AND status=\?\)/,
        ),
      ]);
    },
  );

  it('reads the known matches of a search without scanning an index', async () => {
    const steps = await explainItemAccess(database =>
      listFirstItem(database, { searchText: 'coat' }, 'name', '[1]'),
    );

    expect(steps).toEqual([
      expect.stringContaining('(rowid=?)'),
      expect.stringContaining('(rowid=?)'),
    ]);
  });

  it('seeks each status of a container', async () => {
    const filter = { spaceId: CLOSET.id, containerName: 'Box' };

    const steps = await explainItemAccess(database =>
      listFirstItem(database, filter),
    );

    expect(steps).toContain(
      'SEARCH items USING COVERING INDEX items_by_container (spaceId=? AND containerName=? AND status=?)',
    );
  });

  // A plan does not show this, so the test counts the index entries that the search visits.
  it('leaves each sorted range once the page is full', async () => {
    const items = [CLOSET, DESK].flatMap(space =>
      Array.from({ length: 50 }, () => buildItem({ spaceId: space.id })),
    );
    const { database, fileStorage } = await openTestContext({
      spaces: [CLOSET, DESK],
      items,
    });
    const queryRows = jest.spyOn(database, 'queryRows');
    await listFirstItem(database, { searchText: 'coat' });
    const { Database } = await initSqlJs();
    const connection = new Database(
      fileStorage.files.get(fileStorage.databasePath),
    );
    const visitedKeys = [];
    connection.create_function('instr', (searchKey, term) => {
      visitedKeys.push(searchKey);
      return searchKey.indexOf(term) + 1;
    });

    connection.exec(...queryRows.mock.lastCall);

    // The match and the entry after it, then the first entry of the other range.
    expect(visitedKeys).toHaveLength(3);
  });

  it('counts by status without reading items', async () => {
    const steps = await explainItemAccess(database =>
      findMatches(database, EMPTY_ITEM_FILTER),
    );

    expect(steps).toEqual([]);
  });

  it('counts the matches of a search in a covering index', async () => {
    const filter = { ...EMPTY_ITEM_FILTER, searchText: 'coat' };

    const steps = await explainItemAccess(database =>
      findMatches(database, filter),
    );

    expect(steps).toEqual([
      expect.stringContaining('COVERING INDEX items_by_creation'),
    ]);
  });
});

describe('review', () => {
  it('counts the due items in two disjoint ranges of a covering index', async () => {
    const steps = await explainItemAccess(database =>
      countDueItems(database, DUE_CRITERIA),
    );

    expect(steps).toEqual([
      'SEARCH items USING COVERING INDEX items_by_last_use (spaceId=? AND status=? AND unusedSince<?)',
      'SEARCH items USING COVERING INDEX items_by_last_use (spaceId=? AND status=? AND unusedSince>?)',
    ]);
  });

  it('lists each queue from the overdue range of a covering index', async () => {
    const steps = await explainItemAccess(database =>
      listDueItems(database, DUE_CRITERIA, 1),
    );

    expect(steps.filter(step => !step.includes('(rowid=?)'))).toEqual([
      'SEARCH items USING COVERING INDEX items_held_long_queue (spaceId=? AND unreviewedSince<?)',
      'SEARCH items USING COVERING INDEX items_by_last_use (spaceId=? AND status=? AND unusedSince<?)',
    ]);
  });
});

describe('spaces and statistics', () => {
  it('reads items only for the cover photos of a space', async () => {
    const steps = await explainItemAccess(listSpaceSummaries);

    expect(steps).toEqual([
      expect.stringContaining('items_with_cover_photo (spaceId=?)'),
    ]);
  });

  it('sums the prices in a covering index', async () => {
    const steps = await explainItemAccess(database =>
      getOwnedValue(database, null),
    );

    expect(steps).toEqual([
      expect.stringContaining('COVERING INDEX items_with_price'),
    ]);
  });

  it('counts the disposals in one index range per month and method', async () => {
    const steps = await explainItemAccess(database =>
      listMonthDisposalCounts(database, [new Date(NOW)]),
    );

    expect(steps).toEqual([
      expect.stringContaining(
        '(disposalMethod=? AND organizedAt>? AND organizedAt<?)',
      ),
    ]);
  });
});
