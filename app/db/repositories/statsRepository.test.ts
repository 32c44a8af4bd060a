import { PRICE_SCALE } from '@app/domain/price';
import {
  buildItem,
  CLOSET,
  DESK,
  getTimestampDaysAgo,
  NOW,
} from '@test/factories';
import { setTimeZone } from '@test/setTimeZone';
import { openTestContext, type Seed } from '@test/testContext';

import { clearOrganizedItems } from '../writes/itemDeletes';
import { getStats } from './statsRepository';

async function getSeedStats(seed: Seed, now = NOW) {
  const { database } = await openTestContext(seed);
  return getStats(database, new Date(now));
}

function buildOrganizedItem(organizedAt: string, disposalMethod = null) {
  return buildItem({ status: 'organized', organizedAt, disposalMethod });
}

describe('statusCounts', () => {
  it('sums every space, including organized items', async () => {
    const { statusCounts } = await getSeedStats({
      spaces: [CLOSET, DESK],
      items: [
        buildItem(),
        buildItem({ spaceId: DESK.id }),
        buildItem({ spaceId: DESK.id, status: 'organized' }),
      ],
    });

    expect(statusCounts).toEqual({
      stored: 2,
      to_organize: 0,
      keepsake: 0,
      organized: 1,
    });
  });
});

describe('oldestUnusedItem', () => {
  it('compares lastUsedAt, or createdAt for an item never used', async () => {
    const neverUsedItem = buildItem({ createdAt: getTimestampDaysAgo(50) });
    const usedItem = buildItem({
      createdAt: getTimestampDaysAgo(900),
      lastUsedAt: getTimestampDaysAgo(49),
    });

    const stats = await getSeedStats({ items: [usedItem, neverUsedItem] });

    expect(stats.oldestUnusedItem.id).toBe(neverUsedItem.id);
  });

  it.each(['stored', 'to_organize'])('can have the status %s', async status => {
    const item = buildItem({ status });

    const stats = await getSeedStats({ items: [item] });

    expect(stats.oldestUnusedItem.id).toBe(item.id);
  });

  it.each(['keepsake', 'organized'])('excludes the status %s', async status => {
    const stats = await getSeedStats({ items: [buildItem({ status })] });

    expect(stats.oldestUnusedItem).toBeNull();
  });
});

describe('organizedThisMonthCount', () => {
  it.each([
    ['Pacific/Auckland', 1],
    ['Pacific/Honolulu', 0],
  ])('uses the local month in %s', async (timeZone, expectedCount) => {
    setTimeZone(timeZone);

    const stats = await getSeedStats({
      items: [buildOrganizedItem('2026-06-01T00:00:00.000Z')],
    });

    expect(stats.organizedThisMonthCount).toBe(expectedCount);
  });

  it('adds the stored counts to the live rows', async () => {
    const stats = await getSeedStats({
      items: [buildOrganizedItem(NOW, 'sold')],
      monthlyDisposalCounts: [
        { month: '2026-06', disposalMethod: 'sold', itemCount: 4 },
        { month: '2026-05', disposalMethod: 'sold', itemCount: 9 },
      ],
    });

    expect(stats.organizedThisMonthCount).toBe(5);
  });
});

describe('ownedValue', () => {
  it('excludes organized items', async () => {
    const stats = await getSeedStats({
      items: [
        buildItem({ unitPrice: 3 * PRICE_SCALE }),
        buildItem({ unitPrice: 50 * PRICE_SCALE, status: 'organized' }),
      ],
    });

    expect(stats.ownedValue).toBe(3 * PRICE_SCALE);
  });
});

describe('disposals', () => {
  it('lists 12 distinct months on the 31st, oldest first', async () => {
    const { disposals } = await getSeedStats({}, '2026-03-31T12:00:00.000Z');

    const months = disposals.monthTotals.map(({ month }) => month);
    expect(new Set(months).size).toBe(12);
    expect([months[0], months[11]]).toEqual(['2025-04', '2026-03']);
  });

  it('excludes items organized before the first month', async () => {
    const { disposals } = await getSeedStats({
      items: [
        buildOrganizedItem('2025-06-30T23:59:59.999Z'),
        buildOrganizedItem('2025-07-01T00:00:00.000Z'),
      ],
    });

    expect(disposals.itemCount).toBe(1);
  });

  it('totals each method across months', async () => {
    const { disposals } = await getSeedStats({
      items: [
        buildOrganizedItem(NOW),
        buildOrganizedItem(NOW, 'donated'),
        buildOrganizedItem(getTimestampDaysAgo(100), 'donated'),
      ],
    });

    expect(disposals.methodTotals).toEqual([
      { disposalMethod: 'donated', itemCount: 2 },
      { disposalMethod: 'unspecified', itemCount: 1 },
    ]);
  });

  it('is unchanged by clearOrganizedItems', async () => {
    const context = await openTestContext({
      items: [
        buildOrganizedItem(NOW),
        buildOrganizedItem(getTimestampDaysAgo(100), 'donated'),
      ],
    });
    const previousStats = await getStats(context.database, new Date(NOW));

    await clearOrganizedItems(context);

    const { disposals } = await getStats(context.database, new Date(NOW));
    expect(disposals).toEqual({ ...previousStats.disposals, itemCount: 2 });
  });
});
