import type { Item } from '@app/domain/item';
import { EMPTY_ITEM_FILTER } from '@app/domain/itemFilter';
import { DEFAULT_ITEM_ORDER } from '@app/domain/itemList';
import { buildItem, CLOSET, DESK, getTimestampDaysAgo } from '@test/factories';
import { openTestContext } from '@test/testContext';

import { listItemsPage } from './itemListRepository';

function buildRequest({ filter = {}, order = {}, rowLimit = 48 }) {
  return {
    filter: { ...EMPTY_ITEM_FILTER, ...filter },
    order: { ...DEFAULT_ITEM_ORDER, ...order },
    rowLimit,
  };
}

async function listNames(itemFields: Partial<Item>[], request) {
  const { database } = await openTestContext({
    spaces: [CLOSET, DESK],
    items: itemFields.map(fields => buildItem(fields)),
  });
  const items = await listItemsPage(database, buildRequest(request));
  return items.map(item => item.name);
}

describe('search', () => {
  it.each([
    ['шуруповерт', 'Шуруповерт'],
    ['etagere', 'Étagère'],
    ['ÉTAGÈRE', 'etagere'],
    ['jack', 'Jacket'],
    ['acke', 'Jacket'],
    ['코트', '겨울 코트'],
    ["dad's", 'Dad’s camera'],
    ['dad’s', "Dad's camera"],
    ['φακοσ', 'Φακός'],
    ['φακος', 'ΦΑΚΟΣΤΑΤΗΣ'],
    ['  coat   wool ', 'Wool coat'],
    ['%', '100% cotton'],
    ['_', 'usb_c cable'],
    ['"', '27" monitor'],
    ['\\', 'A\\B switch'],
  ])('finds with %j only %j', async (searchText, name) => {
    const names = await listNames([{ name }, { name: 'Lamp' }], {
      filter: { searchText },
    });

    expect(names).toEqual([name]);
  });

  it('requires every word to match', async () => {
    const names = await listNames(
      [{ name: 'Wool coat' }, { name: 'Wool hat' }, { name: 'Rain coat' }],
      { filter: { searchText: 'wool coat' } },
    );

    expect(names).toEqual(['Wool coat']);
  });

  it.each(['memo', 'containerName'])('matches %s', async fieldName => {
    const names = await listNames(
      [{ name: 'Hat', [fieldName]: 'Winter' }, { name: 'Lamp' }],
      {
        filter: { searchText: 'winter' },
      },
    );

    expect(names).toEqual(['Hat']);
  });

  it('sorts the matches', async () => {
    const names = await listNames(
      [{ name: 'Rain coat' }, { name: 'Lamp' }, { name: 'Wool coat' }],
      { filter: { searchText: 'coat' }, order: { sort: 'name' } },
    );

    expect(names).toEqual(['Rain coat', 'Wool coat']);
  });

  it('matches every item with blank text', async () => {
    const names = await listNames([{ name: 'Hat' }], {
      filter: { searchText: '   ' },
    });

    expect(names).toEqual(['Hat']);
  });
});

describe('filter', () => {
  it('combines space, status and container', async () => {
    const filter = {
      spaceId: DESK.id,
      status: 'keepsake',
      containerName: 'Drawer',
    } as const;

    const names = await listNames(
      [
        { ...filter, name: 'Match' },
        { ...filter, spaceId: CLOSET.id },
        { ...filter, status: 'stored' },
        { ...filter, containerName: 'Drawer 2' },
      ],
      { filter },
    );

    expect(names).toEqual(['Match']);
  });
});

describe('sort', () => {
  it('puts the newest item first', async () => {
    const names = await listNames(
      [
        { name: 'Middle', createdAt: getTimestampDaysAgo(5) },
        { name: 'Oldest', createdAt: getTimestampDaysAgo(9) },
        { name: 'Newest', createdAt: getTimestampDaysAgo(1) },
      ],
      { order: { sort: 'newest' } },
    );

    expect(names).toEqual(['Newest', 'Middle', 'Oldest']);
  });

  it('ignores case and accents in names', async () => {
    const names = await listNames(
      [
        { name: 'Fan' },
        { name: 'Étagère' },
        { name: 'apron' },
        { name: 'Bag' },
      ],
      { order: { sort: 'name' } },
    );

    expect(names).toEqual(['apron', 'Bag', 'Étagère', 'Fan']);
  });

  it('orders the numbers in names by value', async () => {
    const names = await listNames([{ name: 'Vol. 10' }, { name: 'Vol. 2' }], {
      order: { sort: 'name' },
    });

    expect(names).toEqual(['Vol. 2', 'Vol. 10']);
  });

  it('puts the newest purchase first and missing dates last', async () => {
    const names = await listNames(
      [
        { name: 'Undated' },
        { name: 'Newer', purchaseDate: '2024-01-01' },
        { name: 'Older', purchaseDate: '2021-11-02' },
      ],
      { order: { sort: 'purchase_date' } },
    );

    expect(names).toEqual(['Newer', 'Older', 'Undated']);
  });

  it('puts the longest unused first, by createdAt when no use is recorded', async () => {
    const createdAt = getTimestampDaysAgo(100);

    const names = await listNames(
      [
        { name: 'Used lately', createdAt, lastUsedAt: getTimestampDaysAgo(1) },
        {
          name: 'Used long ago',
          createdAt,
          lastUsedAt: getTimestampDaysAgo(90),
        },
        { name: 'Never used', createdAt: getTimestampDaysAgo(30) },
      ],
      { order: { sort: 'longest_unused' } },
    );

    expect(names).toEqual(['Used long ago', 'Never used', 'Used lately']);
  });
});

describe('paging and grouping', () => {
  const ITEMS: Partial<Item>[] = [
    { name: 'A', status: 'organized' },
    { name: 'B', status: 'keepsake' },
    { name: 'D', status: 'to_organize' },
    { name: 'C', status: 'to_organize' },
    { name: 'E', status: 'stored' },
  ];
  const GROUPED_ORDER = { sort: 'name', isGroupedByStatus: true };

  it('returns the first rowLimit items', async () => {
    const names = await listNames(ITEMS, {
      order: { sort: 'name' },
      rowLimit: 3,
    });

    expect(names).toEqual(['A', 'B', 'C']);
  });

  it('sorts within each status group', async () => {
    const names = await listNames(ITEMS, { order: GROUPED_ORDER });

    expect(names).toEqual(['E', 'C', 'D', 'B', 'A']);
  });

  it('applies rowLimit across the groups', async () => {
    const names = await listNames(ITEMS, { order: GROUPED_ORDER, rowLimit: 2 });

    expect(names).toEqual(['E', 'C']);
  });
});
