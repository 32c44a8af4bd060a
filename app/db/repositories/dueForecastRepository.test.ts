import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';

import { parseCalendarDate } from '@app/domain/calendarDate';
import { ITEM_STATUSES } from '@app/domain/status';
import { buildItem, getTimestampDaysAgo, NOW } from '@test/factories';
import { openTestContext, type Seed } from '@test/testContext';

import { findDueForecast } from './dueForecastRepository';
import { countDueItems, getDueCriteria } from './dueRepository';

async function loadForecast(seed: Seed) {
  const { database } = await openTestContext(seed);
  const criteria = await getDueCriteria(database, new Date(NOW));
  return {
    database,
    criteria,
    forecast: await findDueForecast(database, criteria),
  };
}

it('returns null when no item can fall due', async () => {
  const { forecast } = await loadForecast({
    items: [
      buildItem({ status: 'keepsake' }),
      buildItem({ status: 'organized' }),
    ],
  });

  expect(forecast).toBeNull();
});

it('covers 60 days from the first due date', async () => {
  const { forecast } = await loadForecast({ items: [buildItem()] });

  expect(forecast).toEqual({
    firstDueDate: '2026-09-13',
    dueCounts: Array(60).fill(1),
    finalDueCount: 1,
  });
});

it('counts an item that falls due after the 60 days only in finalDueCount', async () => {
  const { forecast } = await loadForecast({
    items: [
      buildItem({ createdAt: getTimestampDaysAgo(90) }),
      buildItem({ createdAt: getTimestampDaysAgo(30) }),
    ],
  });

  expect(forecast.dueCounts.at(-1)).toBe(1);
  expect(forecast.finalDueCount).toBe(2);
});

it('leaves out a deferred item until its review interval ends', async () => {
  const { forecast } = await loadForecast({
    items: [
      buildItem({
        createdAt: getTimestampDaysAgo(400),
        lastReviewedAt: getTimestampDaysAgo(80),
      }),
    ],
  });

  expect(forecast.firstDueDate).toBe('2026-06-25');
});

const timestampArbitrary = fc.nat(120).map(getTimestampDaysAgo);
const daySettingArbitrary = fc.integer({ min: 1, max: 120 });
const itemArbitrary = fc
  .record({
    status: fc.constantFrom(...ITEM_STATUSES),
    createdAt: timestampArbitrary,
    lastUsedAt: fc.option(timestampArbitrary),
    lastReviewedAt: fc.option(timestampArbitrary),
  })
  .map(buildItem);
const seedArbitrary = fc.record({
  items: fc.array(itemArbitrary).map(items => [...items, buildItem()]),
  settings: fc.record({
    reviewIntervalDays: daySettingArbitrary,
    unusedThresholdDays: daySettingArbitrary,
  }),
});

it('agrees with countDueItems on each day', () =>
  fc.assert(
    fc.asyncProperty(seedArbitrary, async seed => {
      const { database, criteria, forecast } = await loadForecast(seed);

      const expectedCounts = forecast.dueCounts.map((_count, dayOffset) =>
        countDueItems(database, {
          ...criteria,
          date: addDays(parseCalendarDate(forecast.firstDueDate), dayOffset),
        }),
      );
      expect(forecast.dueCounts).toEqual(await Promise.all(expectedCounts));
    }),
    { numRuns: 30 },
  ));
