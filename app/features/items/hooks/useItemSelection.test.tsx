import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { loadAllItems } from '@app/db/repositories/itemRepository';
import { buildItem, buildNumberedItems } from '@test/factories';
import { renderItemsTab, selectItems } from '@test/itemLists';
import {
  pressAndroidBackButton,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '@test/userActions';

const COAT = buildItem({ name: 'Coat' });
const SCARF = buildItem({ name: 'Scarf', status: 'keepsake' });
const SEED = { items: [COAT, SCARF] };

it('selects an item with a long press', async () => {
  await renderItemsTab(SEED);

  await selectItems('Coat');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    /^Coat/,
  );
});

it('deselects a selected item with a press', async () => {
  await renderItemsTab(SEED);
  await selectItems('Coat', 'Scarf');

  await pressCheckbox(/^Coat/);

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

it('disables the actions while nothing is selected', async () => {
  await renderItemsTab(SEED);

  await pressButton('More');
  await pressButton('Select items');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('selects every match with Select all, also those not loaded', async () => {
  await renderItemsTab({ items: [SCARF, ...buildNumberedItems(120)] });
  await pressRadio('Stored');
  await selectItems('Item 1');

  await pressButton('Select all');

  expect(screen.getByText('120 selected')).toBeOnTheScreen();
});

it('empties a complete selection with Deselect all', async () => {
  await renderItemsTab(SEED);
  await selectItems('Coat', 'Scarf');

  await pressButton('Deselect all');

  expect(screen.getByText('0 selected')).toBeOnTheScreen();
});

it('does not act on a selected item that a changed filter hides', async () => {
  const { database } = await renderItemsTab(SEED);
  await selectItems('Coat', 'Scarf');
  await pressRadio('Stored');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(await loadAllItems(database)).toEqual([SCARF]);
});

it('hides the tab bar and the ad slot while selecting', async () => {
  await renderItemsTab(SEED);

  await selectItems('Coat');

  expect(screen.queryByTestId('tab-Items')).not.toBeOnTheScreen();
  expect(screen.queryByText('Test banner')).not.toBeOnTheScreen();
});

it('restores the tab bar and the ad slot after Done', async () => {
  await renderItemsTab(SEED);
  await selectItems('Coat');

  await pressButton('Done');

  expect(screen.getByTestId('tab-Items')).toBeOnTheScreen();
  expect(screen.getByText('Test banner')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('leaves selection mode, but not the tab, with the back button', async () => {
    await renderItemsTab(SEED);
    await selectItems('Coat');

    await pressAndroidBackButton();

    expect(screen.getByRole('button', { name: /^Coat/ })).toBeOnTheScreen();
  });
}
