import { screen } from '@testing-library/react-native';

import type { Item } from '@app/domain/item';
import { PRICE_SCALE } from '@app/domain/price';
import { buildItem, CLOSET, DESK, getTimestampDaysAgo } from '@test/factories';
import { getListedNames, selectItems } from '@test/itemLists';
import { renderApp } from '@test/renderApp';
import { failQueriesDuring } from '@test/testContext';
import { fillField, pressButton, pressRadio } from '@test/userActions';

const COAT = buildItem({ name: 'Coat', createdAt: getTimestampDaysAgo(1) });
const SCARF = buildItem({
  name: 'Scarf',
  status: 'keepsake',
  containerName: 'Box 1',
});
const LAMP = buildItem({ name: 'Lamp', spaceId: DESK.id });

async function openCloset(items: Item[]) {
  await renderApp({ spaces: [CLOSET, DESK], items });
  await pressButton(/^Closet/);
}

it('shows the empty state in a space without items', async () => {
  await openCloset([LAMP]);

  expect(screen.getByText('No items here yet.')).toBeOnTheScreen();
});

it('lists only the items of the space, newest first', async () => {
  await openCloset([COAT, SCARF, LAMP]);

  expect(getListedNames()).toEqual(['Scarf', 'Coat']);
});

it('filters by a status chip that shows its count', async () => {
  await openCloset([COAT, SCARF, LAMP]);

  await pressRadio('Stored, 1');

  expect(getListedNames()).toEqual(['Coat']);
});

it('clears a filter without matches', async () => {
  await openCloset([COAT, LAMP]);
  await pressRadio('Keepsake, 0');

  await pressButton('Clear filters');

  expect(getListedNames()).toEqual(['Coat']);
});

it('filters by container', async () => {
  await openCloset([COAT, SCARF]);

  await pressRadio('Box 1');

  expect(getListedNames()).toEqual(['Scarf']);
});

it('has no container filter in a space without containers', async () => {
  await openCloset([COAT]);

  expect(
    screen.queryByRole('radio', { name: 'Whole space' }),
  ).not.toBeOnTheScreen();
});

it('drops the filter of a container that was emptied', async () => {
  await openCloset([COAT, SCARF]);
  await pressRadio('Box 1');
  await selectItems('Scarf');

  await pressButton('Move');
  await pressButton('Desk');
  await pressButton('No box or shelf');

  expect(getListedNames()).toEqual(['Coat']);
});

it('shows the value of what is still owned', async () => {
  const unitPrice = 10 * PRICE_SCALE;

  await openCloset([
    buildItem({ unitPrice, quantity: 2 }),
    buildItem({ unitPrice, status: 'organized' }),
  ]);

  expect(screen.getByText('Worth $20.00')).toBeOnTheScreen();
});

it('shows no value until an item has a price', async () => {
  await openCloset([COAT]);

  expect(screen.queryByText(/^Worth/)).not.toBeOnTheScreen();
});

it('opens Review filtered to the space', async () => {
  await openCloset([buildItem({ createdAt: getTimestampDaysAgo(200) })]);

  await pressButton('1 to review');

  expect(
    screen.getByRole('button', { name: 'Space: Closet' }),
  ).toBeOnTheScreen();
});

it('lists an item that was added to the space', async () => {
  await renderApp({ spaces: [CLOSET, DESK] });
  await pressButton(/^Desk/);

  await pressButton('Add item');
  await fillField('Name', 'Stapler');
  await pressButton('Save');

  expect(getListedNames()).toEqual(['Stapler']);
});

it('recovers from a failed read with Try again', async () => {
  const { database } = await renderApp({ items: [COAT, SCARF] });
  await failQueriesDuring(database, () => pressButton(/^Closet/));

  await pressButton('Try again');

  expect(getListedNames()).toEqual(['Scarf', 'Coat']);
  expect(screen.getByRole('radio', { name: 'Box 1' })).toBeOnTheScreen();
});
