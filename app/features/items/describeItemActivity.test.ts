import { buildItem, getTimestampDaysAgo, NOW } from '@test/factories';

import { describeItemActivity } from './describeItemActivity';

const TODAY = new Date(NOW);

it.each([
  [0, 'used today'],
  [1, 'used 1 day ago'],
  [30, 'used 30 days ago'],
  [31, 'used 1 month ago'],
  [364, 'used 11 months ago'],
  [365, 'used 1 year ago'],
  [900, 'used 2 years ago'],
])('describes a use %i days ago as %j', (dayCount, expectedText) => {
  const item = buildItem({ lastUsedAt: getTimestampDaysAgo(dayCount) });

  expect(describeItemActivity(item, TODAY)).toBe(expectedText);
});

it('describes the creation when no use is recorded', () => {
  const item = buildItem({ createdAt: getTimestampDaysAgo(250) });

  expect(describeItemActivity(item, TODAY)).toBe('added 8 months ago');
});

it('describes the disposal of an organized item instead of its use', () => {
  const item = buildItem({
    status: 'organized',
    organizedAt: '2026-01-04T12:00:00.000Z',
    lastUsedAt: NOW,
  });

  expect(describeItemActivity(item, TODAY)).toBe('let go Jan 4');
});
