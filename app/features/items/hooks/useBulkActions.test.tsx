import { screen } from '@testing-library/react-native';

import { findItem, loadAllItems } from '@app/db/repositories/itemRepository';
import { createPhotoPath } from '@app/domain/photoPath';
import {
  buildItem,
  buildNumberedItems,
  CLOSET,
  DESK,
  NOW,
} from '@test/factories';
import { getListedNames, renderItemsTab, selectItems } from '@test/itemLists';
import { failNextCommit, listPhotoFiles } from '@test/testContext';
import { fillField, pressButton } from '@test/userActions';

const COAT = buildItem({
  name: 'Coat',
  containerName: 'Box 1',
  photoPath: createPhotoPath(),
});
const HAT = buildItem({ name: 'Hat' });
const PEN = buildItem({
  name: 'Pen',
  spaceId: DESK.id,
  containerName: 'Drawer',
});
const SEED = { spaces: [CLOSET, DESK], items: [COAT, HAT, PEN] };

async function renderWithSelection(firstName: string, ...otherNames: string[]) {
  const app = await renderItemsTab(SEED);
  await selectItems(firstName, ...otherNames);
  return app;
}

describe('Move', () => {
  async function startMoveToDesk(itemName: string) {
    const app = await renderWithSelection(itemName);
    await pressButton('Move');
    await pressButton('Desk');
    return app;
  }

  it.each([
    ['Keep the current box or shelf', 'Box 1'],
    ['No box or shelf', ''],
    ['Drawer', 'Drawer'],
  ])('with %j sets containerName to %j', async (label, containerName) => {
    const { database } = await startMoveToDesk('Coat');

    await pressButton(label);

    expect(await findItem(database, COAT.id)).toMatchObject({
      spaceId: DESK.id,
      containerName,
    });
  });

  it('does not ask for a space when only one exists', async () => {
    await renderItemsTab({ items: [HAT] });
    await selectItems('Hat');

    await pressButton('Move');

    expect(screen.getByText('Where in Closet?')).toBeOnTheScreen();
  });

  it('moves the items to a space that is created from the sheet', async () => {
    await renderWithSelection('Coat', 'Hat');
    await pressButton('Move');

    await pressButton('New space');
    await fillField('Name', 'Attic');
    await pressButton('Save');
    await pressButton('No box or shelf');

    expect(screen.getAllByRole('button', { name: /, Attic,/ })).toHaveLength(2);
  });

  it('resumes with the same items when the new space is cancelled', async () => {
    await renderWithSelection('Coat', 'Hat');
    await pressButton('Move');
    await pressButton('New space');

    await pressButton('Cancel');

    expect(screen.getByText('Move 2 items')).toBeOnTheScreen();
  });

  it('sets a typed container name', async () => {
    const { database } = await startMoveToDesk('Coat');

    await fillField('Box or shelf', ' Crate ');
    await pressButton('Move to “Crate”');

    expect(await findItem(database, COAT.id)).toMatchObject({
      containerName: 'Crate',
    });
  });

  it('rejects a container name that is too long', async () => {
    await startMoveToDesk('Coat');

    await fillField('Box or shelf', 'x'.repeat(61));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Keep this to 60 characters or fewer.',
    );
    expect(
      screen.queryByRole('button', { name: /^Move to/ }),
    ).not.toBeOnTheScreen();
  });

  it('does not offer to keep containers when the items have none', async () => {
    await startMoveToDesk('Hat');

    expect(
      screen.queryByText('Keep the current box or shelf'),
    ).not.toBeOnTheScreen();
  });
});

describe('Used today', () => {
  it('sets lastUsedAt of the selected items', async () => {
    const { database } = await renderWithSelection('Coat', 'Hat');

    await pressButton('Used today');

    const items = await loadAllItems(database);
    expect(items.map(item => item.lastUsedAt)).toEqual([NOW, NOW, null]);
  });

  it('keeps the selection after a failed write', async () => {
    const { database } = await renderWithSelection('Coat', 'Hat');
    failNextCommit(database);

    await pressButton('Used today');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });
});

describe('Share', () => {
  it('shares the selected items as text', async () => {
    const { services } = await renderWithSelection('Coat', 'Hat');

    await pressButton('Share');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      'Closet\n• Coat (Box 1)\n• Hat',
    );
  });

  it('reports a failure of the share sheet', async () => {
    const { services } = await renderWithSelection('Coat');
    services.shareSheet.shareText.mockRejectedValue(new Error('No activity'));

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t share/);
  });

  it('refuses more than 1,000 items', async () => {
    const { services } = await renderItemsTab({
      items: buildNumberedItems(1001),
    });
    await selectItems('Item 1');
    await pressButton('Select all');

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 1,000 items/);
    expect(services.shareSheet.shareText).not.toHaveBeenCalled();
  });
});

describe('Delete', () => {
  it('asks for confirmation with the count', async () => {
    await renderWithSelection('Coat', 'Hat');

    await pressButton('Delete');

    expect(screen.getByText('Delete 2 items?')).toBeOnTheScreen();
  });

  it('deletes nothing after Cancel', async () => {
    const { database } = await renderWithSelection('Coat', 'Hat');

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(await loadAllItems(database)).toEqual(SEED.items);
  });

  it('deletes the selected items with their photos', async () => {
    const { services } = await renderWithSelection('Coat', 'Hat');

    await pressButton('Delete');
    await pressButton('Delete');

    expect(getListedNames()).toEqual(['Pen']);
    expect(await listPhotoFiles(services)).toEqual([]);
  });
});
