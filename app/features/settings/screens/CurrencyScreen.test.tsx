import { screen } from '@testing-library/react-native';

import { findItem } from '@app/db/repositories/itemRepository';
import { buildItem } from '@test/factories';
import { renderTab } from '@test/renderApp';
import type { Seed } from '@test/testContext';
import { fillField, pressButton, pressRadio } from '@test/userActions';

async function openCurrencies(seed?: Seed) {
  const app = await renderTab('Settings', seed);
  await pressButton(/^Currency/);
  return app;
}

it('marks the current currency', async () => {
  await openCurrencies({ settings: { currencyCode: 'ZAR' } });

  expect(
    screen.getByRole('radio', { name: 'South African Rand, ZAR' }),
  ).toBeChecked();
});

it('saves the selected currency and returns to Settings', async () => {
  await openCurrencies();

  await fillField('Search currencies', 'euro');
  await pressRadio('Euro, EUR');

  expect(
    screen.getByRole('button', { name: 'Currency, EUR' }),
  ).toBeOnTheScreen();
});

it('changes no amount, even for a currency without decimals', async () => {
  const item = buildItem({ unitPrice: 16_550 });
  const { database } = await openCurrencies({ items: [item] });

  await fillField('Search currencies', 'yen');
  await pressRadio('Japanese Yen, JPY');

  expect(await findItem(database, item.id)).toEqual(item);
});

it('offers to clear a search without results', async () => {
  await openCurrencies();
  await fillField('Search currencies', 'doubloon');

  await pressButton('Show all currencies');

  expect(
    screen.getByRole('radio', { name: 'US Dollar, USD' }),
  ).toBeOnTheScreen();
});
