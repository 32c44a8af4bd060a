import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { loadAllItems } from '@app/db/repositories/itemRepository';
import { listSpaces } from '@app/db/repositories/spaceRepository';
import { listStatusChanges } from '@app/db/repositories/statusChangeRepository';
import { createPhotoPath } from '@app/domain/photoPath';
import {
  buildItem,
  CLOSET,
  DESK,
  getTimestampDaysAgo,
  NOW,
} from '@test/factories';
import {
  openItemDetail,
  renderItemDetail,
  renderItemEditor,
  renderNewItemEditor,
} from '@test/itemScreens';
import { renderApp, restartApp } from '@test/renderApp';
import { setTimeZone } from '@test/setTimeZone';
import { failNextCommit, listPhotoFiles } from '@test/testContext';
import {
  fillField,
  fireAndFlush,
  openTab,
  pickDateTime,
  pressAndroidBackButton,
  pressButton,
  pressRadio,
} from '@test/userActions';

describe('validation', () => {
  it.each([
    ['Name', 'Give this item a name.', '   '],
    ['Name', 'Keep the name to 60 characters or fewer.', 'x'.repeat(61)],
    ['Memo', 'Keep the memo to 1,000 characters or fewer.', 'я'.repeat(1001)],
    ['Box or shelf', 'Keep this to 60 characters or fewer.', 'x'.repeat(61)],
    ['Quantity', 'Enter a whole number from 1 to 99,999.', '0'],
    ['Price per unit (USD)', 'Enter a price like 16.55 or 1249.', 'free'],
  ])(
    'rejects an invalid %s with "%s"',
    async (label, expectedMessage, text) => {
      await renderItemEditor();
      await pressButton('More details');

      await fillField(label, text);
      await pressButton('Save');

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    },
  );

  it('saves a memo of 1,000 × я', async () => {
    const { database } = await renderItemEditor();
    const memo = 'я'.repeat(1000);

    await fillField('Memo', memo);
    await pressButton('Save');

    expect(await loadAllItems(database)).toMatchObject([{ memo }]);
  });

  it('clears an error when its field is edited', async () => {
    await renderNewItemEditor();
    await pressButton('Save');

    await fillField('Name', 'W');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('expands More details to show an error in it', async () => {
    await renderItemEditor({ quantity: 2 });
    await fillField('Quantity', 'two');
    await pressButton('More details');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/whole number/);
  });

  it('keeps the form when the save fails', async () => {
    const { database } = await renderItemEditor();
    await fillField('Name', 'Raincoat');
    failNextCommit(database);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Raincoat');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('cancelling', () => {
  /** Presses the back button on Android, and swipes the modal down on iOS. */
  function dismissNatively() {
    if (Platform.OS === 'android') {
      return pressAndroidBackButton();
    }
    const modal = screen.UNSAFE_getByProps({
      stackPresentation: 'modal',
      preventNativeDismiss: true,
    });
    return fireAndFlush(modal, 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });
  }

  it('asks before the system gesture discards changes', async () => {
    await renderItemEditor();
    await fillField('Name', 'Raincoat');

    await dismissNatively();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes an unchanged form without asking', async () => {
    await renderItemEditor({ quantity: 2, unitPrice: 16_550 });

    await pressButton('Cancel');

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });

  it('keeps the changes when the user declines to discard them', async () => {
    await renderItemEditor();
    await fillField('Name', 'Raincoat');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Raincoat');
  });

  it('leaves the item as it was after a discard', async () => {
    const { database, item } = await renderItemEditor();
    await fillField('Name', 'Raincoat');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(await loadAllItems(database)).toEqual([item]);
  });
});

describe('space', () => {
  it('moves the item to the picked space', async () => {
    const { database } = await renderItemEditor({}, { spaces: [CLOSET, DESK] });

    await pressButton('Space, Closet');
    await fireAndFlush(
      screen.getByLabelText('Choose a space'),
      'valueChange',
      DESK.id,
    );
    await pressButton('Save');

    expect(await loadAllItems(database)).toMatchObject([{ spaceId: DESK.id }]);
  });

  it('selects a space created from the picker', async () => {
    await renderNewItemEditor();
    await pressButton('Space, Closet');

    await pressButton('New space');
    await fillField('Name', 'Attic');
    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: 'Space, Attic' }),
    ).toBeOnTheScreen();
  });

  it('leads through creating the first space, and keeps the typed name', async () => {
    const { database } = await renderApp();
    await openTab('Items');
    await pressButton('Add item');
    await fillField('Name', 'Wool coat');

    await pressButton('Save');
    await fillField('Name', 'Attic');
    await pressButton('Save');
    await pressButton('Save');

    const [space] = await listSpaces(database);
    expect(await loadAllItems(database)).toMatchObject([
      { name: 'Wool coat', spaceId: space.id },
    ]);
  });
});

describe('purchase date', () => {
  it.each([
    ['Pacific/Honolulu', 'Pacific/Auckland'],
    ['Pacific/Auckland', 'Pacific/Honolulu'],
  ])('picked in %s reads the same in %s', async (pickZone, readZone) => {
    setTimeZone(pickZone);
    const { services } = await renderItemEditor();
    await pressButton(/^Purchase date/);
    await pickDateTime(new Date(2021, 10, 2, 12));
    await pressButton('Save');

    setTimeZone(readZone);
    await restartApp(services);
    await openItemDetail('Wool coat');

    expect(screen.getByText('Nov 2, 2021')).toBeOnTheScreen();
  });

  it.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
    'reads the same after five unchanged saves in %s',
    async timeZone => {
      setTimeZone(timeZone);
      await renderItemDetail({ purchaseDate: '2021-11-02' });

      for (let saveIndex = 0; saveIndex < 5; saveIndex += 1) {
        await pressButton('Edit');
        await pressButton('Save');
      }

      expect(screen.getByText('Nov 2, 2021')).toBeOnTheScreen();
    },
  );

  it('can be cleared', async () => {
    const { database } = await renderItemEditor({ purchaseDate: '2021-11-02' });

    await pressButton('Clear purchase date');
    await pressButton('Save');

    expect(await loadAllItems(database)).toMatchObject([
      { purchaseDate: null },
    ]);
  });
});

describe('status', () => {
  it('explains Stored with the review interval', async () => {
    await renderNewItemEditor({ settings: { reviewIntervalDays: 30 } });

    expect(
      screen.getByText('You’re keeping this. We’ll check in every 30 days.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['To organize', 'You’re ready to let this go.'],
    ['Keepsake', 'It means something. We won’t ask again.'],
    ['Organized', 'You’ve let this go.'],
  ])('explains %s in one line', async (label, expectedText) => {
    await renderNewItemEditor();

    await pressRadio(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('records a change as a review with a history entry', async () => {
    const { database } = await renderItemEditor();

    await pressRadio('Keepsake');
    await pressButton('Save');

    expect(screen.getByText('Stored → Keepsake')).toBeOnTheScreen();
    expect(await loadAllItems(database)).toMatchObject([
      { lastReviewedAt: NOW },
    ]);
  });

  it('asks for the disposal method of a newly organized item', async () => {
    const { database } = await renderItemEditor();

    await pressRadio('Organized');
    await pressButton('Save');
    await pressButton('Donated');

    expect(await loadAllItems(database)).toMatchObject([
      { status: 'organized', disposalMethod: 'donated' },
    ]);
  });

  it('asks nothing about an item that was already organized', async () => {
    await renderItemEditor({ status: 'organized' });

    await pressButton('Save');

    expect(screen.queryByText('Where did it go?')).not.toBeOnTheScreen();
  });
});

describe('More details', () => {
  it('starts collapsed', async () => {
    await renderNewItemEditor();

    expect(
      screen.getByRole('button', { name: 'More details' }),
    ).toBeCollapsed();
  });

  it('saves the quantity and the price', async () => {
    const { database } = await renderItemEditor();

    await pressButton('More details');
    await fillField('Quantity', '3');
    await fillField('Price per unit (USD)', '16,55');
    await pressButton('Save');

    expect(await loadAllItems(database)).toMatchObject([
      { quantity: 3, unitPrice: 16_550 },
    ]);
  });

  it('suggests the containers of the selected space only', async () => {
    await renderNewItemEditor({
      spaces: [CLOSET, DESK],
      items: [
        buildItem({ containerName: 'Top shelf' }),
        buildItem({ containerName: 'Top drawer', spaceId: DESK.id }),
      ],
    });
    await pressButton('More details');

    await fillField('Box or shelf', 'top');
    await pressButton(/^Top/);

    expect(screen.getByLabelText('Box or shelf')).toHaveDisplayValue(
      'Top shelf',
    );
  });
});

describe('Save and add another', () => {
  it('starts an empty form in the same space and container', async () => {
    const { database } = await renderNewItemEditor();
    await fillField('Name', 'Wool coat');
    await fillField('Memo', 'Dry clean only');
    await pressButton('More details');
    await fillField('Box or shelf', 'Winter box');

    await pressButton('Save and add another');
    await fillField('Name', 'Scarf');
    await pressButton('Save');

    expect(await loadAllItems(database)).toMatchObject([
      { name: 'Wool coat', memo: 'Dry clean only' },
      {
        name: 'Scarf',
        memo: '',
        spaceId: CLOSET.id,
        containerName: 'Winter box',
      },
    ]);
  });
});

describe('Duplicate', () => {
  async function saveDuplicate() {
    await pressButton('More');
    await pressButton('Duplicate');
    await pressButton('Save');
  }

  it('copies the fields, with new timestamps and history', async () => {
    const { database } = await renderItemDetail({
      memo: 'Dry clean only',
      createdAt: getTimestampDaysAgo(30),
      lastUsedAt: getTimestampDaysAgo(3),
    });

    await saveDuplicate();

    const [, duplicate] = await loadAllItems(database);
    expect(duplicate).toMatchObject({
      memo: 'Dry clean only',
      createdAt: NOW,
      lastUsedAt: null,
    });
    expect(await listStatusChanges(database, duplicate.id)).toMatchObject([
      { fromStatus: null },
    ]);
  });

  it('says where the new item was added', async () => {
    await renderItemDetail();

    await saveDuplicate();

    expect(screen.getByRole('alert')).toHaveTextContent(
      '“Wool coat” added to Closet',
    );
  });

  it('gives the new item its own photo file', async () => {
    const { database, services, item } = await renderItemDetail({
      photoPath: createPhotoPath(),
    });

    await saveDuplicate();

    const [, duplicate] = await loadAllItems(database);
    expect(await listPhotoFiles(services)).toEqual([
      item.photoPath,
      duplicate.photoPath,
    ]);
  });
});

it('opens with the saved values immediately after a save', async () => {
  await renderItemEditor();
  await fillField('Name', 'Raincoat');
  // Advances no timer, so the cache entry of the first editor still exists.
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Save' })),
  );

  await pressButton('Edit');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Raincoat');
});
