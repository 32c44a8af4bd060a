import { EMPTY_ITEM_FILTER, type ItemFilter } from '@app/domain/itemFilter';
import { DEFAULT_ITEM_ORDER } from '@app/domain/itemList';
import { buildItem, CLOSET, DESK, getTimestampDaysAgo } from '@test/factories';
import { openTestContext } from '@test/testContext';

import { getItemList, getSpaceCounts } from './itemListReads';

const COAT = buildItem({ name: 'Wool coat' });
const HAT = buildItem({ name: 'Wool hat' });
const SCARF = buildItem({ name: 'Wool scarf', status: 'keepsake' });
// Enough other items to make "wool" a rare search.
const LAMPS = Array.from({ length: 30 }, () => buildItem({ name: 'Lamp' }));

async function getOneRowList(filter: Partial<ItemFilter>) {
  const context = await openTestContext({
    items: [COAT, HAT, SCARF, ...LAMPS],
  });
  return getItemList(context, {
    filter: { ...EMPTY_ITEM_FILTER, ...filter },
    order: DEFAULT_ITEM_ORDER,
    rowLimit: 1,
    hasMatchingIds: true,
  });
}

it.each([
  [null, SCARF.name],
  ['stored', HAT.name],
])(
  'lists the newest match of a search with status %s',
  async (status, name) => {
    const list = await getOneRowList({ searchText: 'wool', status });

    expect(list.items).toMatchObject([{ name }]);
  },
);

it('counts the matches beyond rowLimit', async () => {
  const list = await getOneRowList({ searchText: 'wool', status: 'stored' });

  expect(list.matchCount).toBe(2);
});

it('returns the ids of the matches beyond rowLimit', async () => {
  const list = await getOneRowList({ searchText: 'wool', status: 'stored' });

  expect(new Set(list.matchingIds)).toEqual(new Set([COAT.id, HAT.id]));
});

it('counts each status under the other filters', async () => {
  const list = await getOneRowList({ searchText: 'wool', status: 'stored' });

  expect(list.statusCounts).toEqual({
    stored: 2,
    to_organize: 0,
    keepsake: 1,
    organized: 0,
  });
});

it('reports that items exist when none matches', async () => {
  const list = await getOneRowList({ searchText: 'piano' });

  expect(list).toMatchObject({ items: [], hasAnyItem: true });
});

it('counts only the due items of the space', async () => {
  const createdAt = getTimestampDaysAgo(200);
  const context = await openTestContext({
    spaces: [CLOSET, DESK],
    items: [
      buildItem(),
      buildItem({ createdAt }),
      buildItem({ createdAt, spaceId: DESK.id }),
    ],
  });

  const { dueCount } = await getSpaceCounts(context, CLOSET.id);

  expect(dueCount).toBe(1);
});
