import { screen } from '@testing-library/react-native';

import { loadAllItems } from '@app/db/repositories/itemRepository';
import { createPhotoPath } from '@app/domain/photoPath';
import { createMemoryFileStorage } from '@dev/stand-ins/memoryFileStorage';
import { buildItem, getTimestampDaysAgo, NOW } from '@test/factories';
import { createFakeServices } from '@test/fakes/createFakeServices';
import {
  getPhotoUri,
  openItemDetail,
  renderItemDetail,
  renderItemEditor,
} from '@test/itemScreens';
import { renderApp, restartApp } from '@test/renderApp';
import {
  failNextCommit,
  failQueriesDuring,
  listPhotoFiles,
} from '@test/testContext';
import {
  fireAndFlush,
  openTab,
  pressButton,
  pressRadio,
} from '@test/userActions';

describe('fields', () => {
  it.each([
    ['Top shelf', { containerName: 'Top shelf' }],
    ['Dry clean only', { memo: 'Dry clean only' }],
    ['1,200', { quantity: 1200 }],
    ['$16.55', { unitPrice: 16_550 }],
    ['$20.00', { quantity: 2, unitPrice: 10_000 }],
    ['Held for 1 day · No use recorded', { createdAt: getTimestampDaysAgo(1) }],
    [
      'Held for 1,686 days · Last used 12 days ago',
      { purchaseDate: '2021-11-02', lastUsedAt: getTimestampDaysAgo(12) },
    ],
  ])('shows "%s"', async (expectedText, overrides) => {
    await renderItemDetail(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the space of the item', async () => {
    await renderItemDetail();

    await pressButton('Space, Closet');

    expect(screen.getByRole('button', { name: 'Quick add' })).toBeOnTheScreen();
  });

  it('changes the disposal method', async () => {
    const { database } = await renderItemDetail({
      status: 'organized',
      disposalMethod: 'sold',
    });

    await pressButton('Where it went, Sold');
    await pressButton('Recycled');

    expect(await loadAllItems(database)).toMatchObject([
      { disposalMethod: 'recycled' },
    ]);
  });
});

describe('actions', () => {
  it('sets only lastUsedAt on Used today', async () => {
    const { database, item } = await renderItemDetail();

    await pressButton('Used today');

    expect(await loadAllItems(database)).toEqual([
      { ...item, lastUsedAt: NOW },
    ]);
  });

  it('lists status changes with the latest first', async () => {
    await renderItemDetail();

    await pressButton('Change status');
    await pressRadio(/^Keepsake/);
    await pressButton('Change status');
    await pressRadio(/^To organize/);

    const [latestEntry, earliestEntry] = screen.getAllByText(/→/);
    expect(latestEntry).toHaveTextContent('Keepsake → To organize');
    expect(earliestEntry).toHaveTextContent('Stored → Keepsake');
  });

  it('undoes a change to organized with its disposal method', async () => {
    const { database, item } = await renderItemDetail();
    await pressButton('Change status');
    await pressRadio(/^Organized/);
    await pressButton('Sold');

    await pressButton('Undo');

    expect(await loadAllItems(database)).toEqual([item]);
  });
});

describe('deleting', () => {
  async function answerDeletion(answer: 'Delete' | 'Cancel') {
    await pressButton('More');
    await pressButton('Delete item');
    await pressButton(answer);
  }

  it('returns to the list', async () => {
    await renderItemDetail();

    await answerDeletion('Delete');

    expect(screen.getByRole('button', { name: 'Add item' })).toBeOnTheScreen();
  });

  it('leaves no photo file', async () => {
    const { services } = await renderItemDetail({
      photoPath: createPhotoPath(),
    });

    await answerDeletion('Delete');

    expect(await listPhotoFiles(services)).toEqual([]);
  });

  it('keeps the item when the user cancels', async () => {
    const { database, item } = await renderItemDetail();

    await answerDeletion('Cancel');

    expect(await loadAllItems(database)).toEqual([item]);
  });

  it('reports a failure', async () => {
    const { database } = await renderItemDetail();
    failNextCommit(database);

    await answerDeletion('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  });
});

describe('photo', () => {
  it('opens in the viewer', async () => {
    await renderItemDetail({ photoPath: createPhotoPath() });

    await pressButton('View photo');

    expect(screen.getByLabelText('Photo of Wool coat')).toBeOnTheScreen();
  });

  it('can be added from the placeholder', async () => {
    await renderItemDetail();

    await pressButton('Add a photo');

    expect(
      screen.getByRole('button', { name: 'Take photo' }),
    ).toBeOnTheScreen();
  });

  it('becomes a placeholder when its file fails to load', async () => {
    await renderItemDetail({ photoPath: createPhotoPath() });

    await fireAndFlush(screen.getByTestId('item-photo'), 'error', {
      nativeEvent: { error: 'ENOENT' },
    });

    expect(screen.getByText('We can’t find this photo.')).toBeOnTheScreen();
  });

  it('still shows after the document directory has moved', async () => {
    const { services } = await renderItemEditor();
    await pressButton('Take photo');
    await pressButton('Save');
    await services.fileStorage.createDirectory('/moved');
    await services.fileStorage.movePath('/documents', '/moved/documents');
    const fileStorage = createMemoryFileStorage({
      files: services.fileStorage.files,
      documentDirectory: '/moved/documents',
    });

    await restartApp(createFakeServices(fileStorage));
    await openItemDetail('Wool coat');

    const displayedPath = getPhotoUri().replace('file://', '');
    expect(await fileStorage.readText(displayedPath)).toBe('image 1');
  });
});

describe('loading', () => {
  it('says so when the item no longer exists', async () => {
    const { database } = await renderApp({ items: [buildItem()] });
    await openTab('Items');
    await database.executeBatch([{ sql: 'DELETE FROM items' }]);

    await pressButton(/^Wool coat/);

    expect(screen.getByText('This item is gone')).toBeOnTheScreen();
  });

  it('retries a failed read', async () => {
    const { database } = await renderApp({ items: [buildItem()] });
    await openTab('Items');
    await failQueriesDuring(database, () => pressButton(/^Wool coat/));

    await pressButton('Try again');

    expect(
      screen.getByRole('heading', { name: 'Wool coat' }),
    ).toBeOnTheScreen();
  });
});
