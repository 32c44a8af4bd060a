import { buildItem, getTimestampDaysAgo, NOW } from '@test/factories';

import { countDaysSinceUse, countHeldDays } from './itemDayCounts';

const TODAY = new Date(NOW);

describe('countHeldDays', () => {
  it('counts from purchaseDate', () => {
    expect(
      countHeldDays(buildItem({ purchaseDate: '2026-06-05' }), TODAY),
    ).toBe(10);
  });

  it('counts from createdAt without a purchaseDate', () => {
    const item = buildItem({ createdAt: getTimestampDaysAgo(30) });

    expect(countHeldDays(item, TODAY)).toBe(30);
  });

  it('stops at organizedAt', () => {
    const item = buildItem({
      status: 'organized',
      createdAt: getTimestampDaysAgo(30),
      organizedAt: getTimestampDaysAgo(10),
    });

    expect(countHeldDays(item, TODAY)).toBe(20);
  });
});

describe('countDaysSinceUse', () => {
  it('counts from lastUsedAt', () => {
    const item = buildItem({ lastUsedAt: getTimestampDaysAgo(12) });

    expect(countDaysSinceUse(item, TODAY)).toBe(12);
  });

  it('returns null without lastUsedAt', () => {
    expect(countDaysSinceUse(buildItem(), TODAY)).toBeNull();
  });
});
