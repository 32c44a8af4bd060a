import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { loadAllItems } from '@app/db/repositories/itemRepository';
import { buildItem, CLOSET, NOW } from '@test/factories';
import { getPhotoUri, renderNewItemEditor } from '@test/itemScreens';
import { renderApp } from '@test/renderApp';
import {
  fillField,
  flushUpdates,
  openTab,
  pickDateTime,
  pressButton,
  pressRadio,
} from '@test/userActions';

async function addWoolCoat() {
  await pressButton('Choose photo');
  await fillField('Name', 'Wool coat');
  await pressButton(/^Purchase date/);
  await pickDateTime(new Date(2021, 10, 2));
  await pressRadio('Stored');
  await pressButton('Save');
}

it('check 3: an item saved with a photo appears in the grid with it', async () => {
  const { database } = await renderNewItemEditor();

  await addWoolCoat();

  const [item] = await loadAllItems(database);
  expect(item).toMatchObject({ purchaseDate: '2021-11-02', status: 'stored' });
  expect(screen.getByRole('button', { name: /^Wool coat/ })).toBeOnTheScreen();
  expect(getPhotoUri()).toBe(`file:///documents/${item.photoPath}`);
});

it('check 3: the card of its space counts 1 stored item', async () => {
  await renderNewItemEditor();

  await addWoolCoat();
  await openTab('Spaces');

  expect(
    screen.getByRole('button', { name: /^Closet, 1 item.*1 stored/i }),
  ).toBeOnTheScreen();
});

it('check 4: a future purchase date shows an error and saves nothing', async () => {
  const { database } = await renderNewItemEditor();
  await fillField('Name', 'Wool coat');

  await pressButton(/^Purchase date/);
  await pickDateTime(addDays(NOW, 1));
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The purchase date can’t be later than today.',
  );
  expect(await loadAllItems(database)).toEqual([]);
});

describe('offline', () => {
  async function renderOfflineItems(items = []) {
    const app = await renderApp({ spaces: [CLOSET], items });
    await openTab('Items');
    await flushUpdates(() => app.services.networkMonitor.setOnline(false));
    return app;
  }

  it('check 12: adding an item succeeds', async () => {
    const { database } = await renderOfflineItems();

    await pressButton('Add item');
    await addWoolCoat();

    expect(await loadAllItems(database)).toMatchObject([{ name: 'Wool coat' }]);
  });

  it('check 12: editing an item succeeds', async () => {
    const { database } = await renderOfflineItems([buildItem()]);

    await pressButton(/^Wool coat/);
    await pressButton('Edit');
    await fillField('Name', 'Raincoat');
    await pressButton('Save');

    expect(await loadAllItems(database)).toMatchObject([{ name: 'Raincoat' }]);
  });

  it('check 12: deleting an item succeeds', async () => {
    const { database } = await renderOfflineItems([buildItem()]);

    await pressButton(/^Wool coat/);
    await pressButton('More');
    await pressButton('Delete item');
    await pressButton('Delete');

    expect(await loadAllItems(database)).toEqual([]);
  });

  it('check 12: the ad slot is hidden', async () => {
    const { services } = await renderApp({ spaces: [CLOSET] });
    await openTab('Items');
    expect(screen.getByText('Test banner')).toBeOnTheScreen();

    await flushUpdates(() => services.networkMonitor.setOnline(false));

    expect(screen.queryByText('Test banner')).not.toBeOnTheScreen();
  });
});
