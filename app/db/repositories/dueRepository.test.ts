import type { Item } from '@app/domain/item';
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
} from '@test/reviewFactories';
import { setTimeZone } from '@test/setTimeZone';
import { openTestContext } from '@test/testContext';

import { queryNumber, sql } from '../sql';
import {
  buildQueueClauses,
  countDueItems,
  findFirstDueDate,
  getDueCriteria,
} from './dueRepository';

async function openQueue(
  items: Item[],
  { now = NOW, settings = {}, spaceId = null } = {},
) {
  const { database } = await openTestContext({
    spaces: [CLOSET, DESK],
    items,
    settings,
  });
  const criteria = await getDueCriteria(database, new Date(now), spaceId);
  return { database, criteria };
}

/** Returns the name of each queue that contains `item`. */
async function listQueueNames(item: Item, options = {}) {
  const { database, criteria } = await openQueue([item], options);
  const queueNames = [];
  for (const [name, clause] of Object.entries(buildQueueClauses(criteria))) {
    if ((await queryNumber(database, sql`SELECT count(*) ${clause}`)) > 0) {
      queueNames.push(name);
    }
  }
  return queueNames;
}

describe('buildQueueClauses', () => {
  it.each([
    ['stored', 89, []],
    ['stored', 90, ['held_long']],
    ['stored', 179, ['held_long']],
    ['stored', 180, ['unused']],
    ['to_organize', 179, []],
    ['to_organize', 180, ['unused']],
    ['keepsake', 5000, []],
    ['organized', 5000, []],
  ] as const)(
    'puts a %s item created %i days ago in %j',
    async (status, dayCount, expectedNames) => {
      const item = buildItem({
        status,
        createdAt: getTimestampDaysAgo(dayCount),
      });

      expect(await listQueueNames(item)).toEqual(expectedNames);
    },
  );

  it.each([
    [89, []],
    [90, ['held_long']],
  ])(
    'puts an item in use and reviewed %i days ago in %j',
    async (dayCount, expectedNames) => {
      const item = buildHeldLongItem({
        lastUsedAt: NOW,
        lastReviewedAt: getTimestampDaysAgo(dayCount),
      });

      expect(await listQueueNames(item)).toEqual(expectedNames);
    },
  );

  it.each([
    [179, ['held_long']],
    [180, ['unused']],
  ])(
    'puts an unreviewed item used %i days ago in %j',
    async (dayCount, expectedNames) => {
      const item = buildUnusedItem({
        lastUsedAt: getTimestampDaysAgo(dayCount),
      });

      expect(await listQueueNames(item)).toEqual(expectedNames);
    },
  );

  it('puts an item that meets both rules only in unused', async () => {
    const item = buildUnusedItem({ lastReviewedAt: getTimestampDaysAgo(150) });

    expect(await listQueueNames(item)).toEqual(['unused']);
  });

  it.each([
    [{ reviewIntervalDays: 1 }, ['held_long']],
    [{ unusedThresholdDays: 1 }, ['unused']],
  ])('applies the setting %j', async (settings, expectedNames) => {
    const item = buildItem({ createdAt: getTimestampDaysAgo(1) });

    expect(await listQueueNames(item, { settings })).toEqual(expectedNames);
  });

  it('queues no item whose createdAt is in the future', async () => {
    const item = buildItem({ createdAt: getTimestampDaysAgo(-200) });

    expect(await listQueueNames(item)).toEqual([]);
  });
});

describe('deferral', () => {
  it('defers an item reviewed on the day it became unused', async () => {
    const item = buildItem({
      createdAt: getTimestampDaysAgo(200),
      lastReviewedAt: getTimestampDaysAgo(20),
    });

    expect(await listQueueNames(item)).toEqual(['deferred']);
  });

  it('does not defer an item reviewed the day before it became unused', async () => {
    const item = buildItem({
      createdAt: getTimestampDaysAgo(200),
      lastReviewedAt: getTimestampDaysAgo(21),
    });

    expect(await listQueueNames(item)).toEqual(['unused']);
  });

  it.each([
    ['stored', 89, ['deferred']],
    ['stored', 90, ['unused']],
    ['to_organize', 89, ['deferred']],
    ['to_organize', 90, ['unused']],
  ] as const)(
    'puts an unused %s item reviewed %i days ago in %j',
    async (status, dayCount, expectedNames) => {
      const item = buildItem({
        status,
        createdAt: getTimestampDaysAgo(500),
        lastReviewedAt: getTimestampDaysAgo(dayCount),
      });

      expect(await listQueueNames(item)).toEqual(expectedNames);
    },
  );
});

// `dueAt` is the local midnight that starts the 90th day after `createdAt`.
describe.each([
  [
    'UTC−10',
    'Pacific/Honolulu',
    '2026-01-01T23:59-10:00',
    '2026-04-01T00:00-10:00',
  ],
  [
    'UTC+14',
    'Pacific/Kiritimati',
    '2026-01-01T00:00+14:00',
    '2026-04-01T00:00+14:00',
  ],
  [
    'the start of daylight saving',
    'America/New_York',
    '2026-01-01T23:59-05:00',
    '2026-04-01T00:00-04:00',
  ],
  [
    'the end of daylight saving',
    'America/New_York',
    '2026-10-01T00:00-04:00',
    '2026-12-30T00:00-05:00',
  ],
  [
    'a skipped midnight',
    'America/Santiago',
    '2026-06-08T23:59-04:00',
    '2026-09-06T01:00-03:00',
  ],
])('with %s', (_description, timeZone, createdAt, dueAt) => {
  const item = buildItem({ createdAt: new Date(createdAt).toISOString() });
  beforeEach(() => setTimeZone(timeZone));

  it('does not queue the item 1 ms before local midnight', async () => {
    const now = new Date(Date.parse(dueAt) - 1).toISOString();

    expect(await listQueueNames(item, { now })).toEqual([]);
  });

  it('queues the item at local midnight', async () => {
    expect(await listQueueNames(item, { now: dueAt })).toEqual(['held_long']);
  });
});

describe('countDueItems', () => {
  it('adds the held_long and the unused items', async () => {
    const { database, criteria } = await openQueue([
      buildHeldLongItem(),
      buildUnusedItem(),
      buildItem(),
    ]);

    expect(await countDueItems(database, criteria)).toBe(2);
  });

  it('excludes deferred items', async () => {
    const { database, criteria } = await openQueue([buildDeferredItem()]);

    expect(await countDueItems(database, criteria)).toBe(0);
  });

  it('counts only the items of spaceId', async () => {
    const { database, criteria } = await openQueue(
      [
        buildHeldLongItem(),
        buildUnusedItem(),
        buildUnusedItem({ spaceId: DESK.id }),
      ],
      { spaceId: DESK.id },
    );

    expect(await countDueItems(database, criteria)).toBe(1);
  });
});

describe('findFirstDueDate on 2026-06-15', () => {
  it.each([
    ['2026-06-15', 'a due item', [buildUnusedItem()]],
    ['2026-09-13', 'a new stored item', [buildItem()]],
    [
      '2026-12-12',
      'a new to_organize item',
      [buildItem({ status: 'to_organize' })],
    ],
    ['2026-09-03', 'an item deferred 10 days ago', [buildDeferredItem()]],
    [
      '2026-06-16',
      'the older of two items',
      [buildItem(), buildItem({ createdAt: getTimestampDaysAgo(89) })],
    ],
    [
      '2027-09-13',
      'an item created a year in the future',
      [buildItem({ createdAt: getTimestampDaysAgo(-365) })],
    ],
    [null, 'a keepsake', [buildItem({ status: 'keepsake' })]],
    [null, 'no items', []],
  ])('returns %s for %s', async (expectedDate, _description, items) => {
    const { database, criteria } = await openQueue(items);

    expect(await findFirstDueDate(database, criteria)).toBe(expectedDate);
  });
});
