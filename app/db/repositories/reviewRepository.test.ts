import type { Item } from '@app/domain/item';
import { ITEM_STATUSES } from '@app/domain/status';
import {
  buildItem,
  CLOSET,
  DESK,
  getTimestampDaysAgo,
  NOW,
} from '@test/factories';
import {
  buildDeferredItem,
  buildHeldLongItem,
  buildUnusedItem,
  buildUnusedItems,
} from '@test/reviewFactories';
import { setTimeZone } from '@test/setTimeZone';
import { openTestContext } from '@test/testContext';

import { getDueCriteria } from './dueRepository';
import {
  countReviewedItems,
  listDeferredItems,
  listDueItems,
  listUndecidedItems,
} from './reviewRepository';

async function openQueue(items: Item[]) {
  const { database } = await openTestContext({ spaces: [CLOSET, DESK], items });
  return { database, criteria: await getDueCriteria(database, new Date(NOW)) };
}

function listNames(items: { name: string }[]) {
  return items.map(item => item.name);
}

it('sorts held_long items by lastReviewedAt ?? createdAt', async () => {
  const { database, criteria } = await openQueue([
    buildItem({
      name: 'Second',
      createdAt: getTimestampDaysAgo(170),
      lastReviewedAt: getTimestampDaysAgo(95),
    }),
    buildItem({ name: 'First', createdAt: getTimestampDaysAgo(120) }),
  ]);

  const items = await listDueItems(database, criteria, 10);

  expect(listNames(items)).toEqual(['First', 'Second']);
});

it('sorts unused items by lastUsedAt ?? createdAt', async () => {
  const { database, criteria } = await openQueue([
    buildItem({
      name: 'Second',
      createdAt: getTimestampDaysAgo(900),
      lastUsedAt: getTimestampDaysAgo(190),
    }),
    buildItem({ name: 'First', createdAt: getTimestampDaysAgo(300) }),
  ]);

  const items = await listDueItems(database, criteria, 10);

  expect(listNames(items)).toEqual(['First', 'Second']);
});

it('applies rowLimit across both reasons, held_long first', async () => {
  const { database, criteria } = await openQueue([
    ...buildUnusedItems(3),
    buildHeldLongItem(),
  ]);

  const items = await listDueItems(database, criteria, 2);

  expect(items.map(item => item.reason)).toEqual(['held_long', 'unused']);
});

it('lists deferred items without the due items', async () => {
  const { database, criteria } = await openQueue([
    buildUnusedItem(),
    buildDeferredItem({ name: 'Skis' }),
  ]);

  const items = await listDeferredItems(database, criteria, 10);

  expect(listNames(items)).toEqual(['Skis']);
});

it.each([
  ['2026-06-14T23:59-10:00', 0],
  ['2026-06-15T00:00-10:00', 1],
  ['2026-06-15T23:59-10:00', 1],
  ['2026-06-16T00:00-10:00', 0],
])(
  'counts a review at %s as %i on June 15 in Honolulu',
  async (reviewedAt, expectedCount) => {
    setTimeZone('Pacific/Honolulu');
    const lastReviewedAt = new Date(reviewedAt).toISOString();
    const { database, criteria } = await openQueue([
      buildHeldLongItem({ lastReviewedAt }),
    ]);

    expect(await countReviewedItems(database, criteria)).toBe(expectedCount);
  },
);

describe('listUndecidedItems', () => {
  const criteria = { spaceId: CLOSET.id, decidedItemIds: [] };

  it('lists stored and to_organize items that are not due', async () => {
    const { database } = await openQueue(
      ITEM_STATUSES.map(status => buildItem({ name: status, status })),
    );

    const items = await listUndecidedItems(database, criteria, 10);

    expect(listNames(items).sort()).toEqual(['stored', 'to_organize']);
  });

  it('lists the items of an interrupted space review last', async () => {
    const { database } = await openQueue([
      buildUnusedItem({ name: 'Decided', lastReviewedAt: NOW }),
      buildHeldLongItem({ name: 'Undecided' }),
    ]);

    const items = await listUndecidedItems(database, criteria, 10);

    expect(listNames(items)).toEqual(['Undecided', 'Decided']);
  });

  it('excludes the items of other spaces', async () => {
    const { database } = await openQueue([buildItem({ spaceId: DESK.id })]);

    expect(await listUndecidedItems(database, criteria, 10)).toEqual([]);
  });

  it('fills the page after excluding decidedItemIds', async () => {
    const allItems = buildUnusedItems(4);
    const { database } = await openQueue(allItems);

    const items = await listUndecidedItems(
      database,
      { ...criteria, decidedItemIds: [allItems[0].id] },
      2,
    );

    expect(listNames(items)).toEqual(['Item 2', 'Item 3']);
  });
});
