import { buildItem, getTimestampDaysAgo, NOW } from '@test/factories';

import { describeEmptyQueue, describeReason } from './reviewTexts';

const TODAY = new Date(NOW);

it.each([
  [
    'Last checked 124 days ago',
    'held_long',
    { lastReviewedAt: getTimestampDaysAgo(124) },
  ],
  [
    'Not checked in 100 days',
    'held_long',
    { createdAt: getTimestampDaysAgo(100) },
  ],
  [
    'Last used 412 days ago',
    'unused',
    { lastUsedAt: getTimestampDaysAgo(412) },
  ],
  [
    'No use recorded in 200 days',
    'unused',
    { createdAt: getTimestampDaysAgo(200) },
  ],
  ['Last used today', null, { lastUsedAt: NOW }],
  ['No use recorded', null, { createdAt: NOW }],
] as const)(
  'describeReason returns "%s" for the reason %s',
  (expectedText, reason, fields) => {
    const item = { ...buildItem(fields), reason };

    expect(describeReason(item, TODAY)).toBe(expectedText);
  },
);

it.each([
  ['2026-06-16', 'The next item is due tomorrow.'],
  ['2026-09-13', 'The next item is due on September 13.'],
  ['2027-01-23', 'The next item is due on January 23, 2027.'],
  [null, 'Nothing else is coming up.'],
])(
  'describeEmptyQueue formats the nextDueDate %s',
  (nextDueDate, expectedText) => {
    expect(describeEmptyQueue(0, nextDueDate, TODAY)).toBe(expectedText);
  },
);
