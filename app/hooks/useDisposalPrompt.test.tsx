import { screen } from '@testing-library/react-native';

import { findItem } from '@app/db/repositories/itemRepository';
import { renderItemDetail } from '@test/itemScreens';
import type { Seed } from '@test/testContext';
import { pressButton, pressRadio } from '@test/userActions';

async function renderDisposalPrompt(seed?: Seed) {
  const app = await renderItemDetail({}, seed);
  await pressButton('Change status');
  await pressRadio(/^Organized/);
  return app;
}

it('counts the item among the disposals of this month', async () => {
  await renderDisposalPrompt({
    monthlyDisposalCounts: [
      { month: '2026-05', disposalMethod: 'sold', itemCount: 9 },
      { month: '2026-06', disposalMethod: 'sold', itemCount: 2 },
    ],
  });

  expect(
    screen.getByText('That’s 3 things let go this month.'),
  ).toBeOnTheScreen();
});

it('leaves the item organized without a method after Skip', async () => {
  const { database, item } = await renderDisposalPrompt();

  await pressButton('Skip');

  expect(await findItem(database, item.id)).toMatchObject({
    status: 'organized',
    disposalMethod: null,
  });
});
