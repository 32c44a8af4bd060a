import { screen } from '@testing-library/react-native';

import { loadDataset } from '@app/db/repositories/datasetRepository';
import { createPhotoPath } from '@app/domain/photoPath';
import { DEFAULT_SETTINGS } from '@app/domain/settings';
import {
  buildBackupFile,
  buildZipFile,
  listCachedFiles,
  stubPickedFile,
  TEAPOT,
} from '@test/backupFiles';
import { ITEMS, renderBackupScreen } from '@test/backupScreen';
import { buildItem, getTimestampDaysAgo, KITCHEN } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { failNextCommit } from '@test/testContext';
import {
  advanceTimers,
  openBackupScreen,
  pressButton,
} from '@test/userActions';

function pickBackup(services, bytes = buildBackupFile()) {
  stubPickedFile(services, bytes);
  return pressButton(/^Restore (from )?a backup$/);
}

async function completeRestore(services, bytes?: Uint8Array) {
  await pickBackup(services, bytes);
  await pressButton('Replace everything');
  await pressButton('Done');
}

describe('restoring', () => {
  it('shows what the file holds and what it replaces', async () => {
    const { services } = await renderBackupScreen();

    await pickBackup(services);

    expect(screen.getByText('It was made on Jun 12, 2026.')).toBeOnTheScreen();
    expect(screen.getByText('1 space, 1 item and 1 photo')).toBeOnTheScreen();
    expect(screen.getByText('1 space, 2 items and 1 photo')).toBeOnTheScreen();
  });

  it('changes nothing if the user cancels', async () => {
    const { services, database } = await renderBackupScreen();
    await pickBackup(services);

    await pressButton('Cancel');

    expect((await loadDataset(database)).items).toEqual(ITEMS);
  });

  it.each(['Cancel', 'Replace everything'])(
    'leaves no temporary file after %s',
    async buttonName => {
      const { services } = await renderBackupScreen();
      await pickBackup(services);

      await pressButton(buttonName);

      expect(listCachedFiles(services)).toEqual([]);
    },
  );

  it('returns to the Spaces grid from a space that no longer exists', async () => {
    const { services } = await renderApp({ items: ITEMS });
    await pressButton(/^Closet,/);
    await openBackupScreen();

    await completeRestore(services);

    expect(
      screen.getByRole('button', { name: /^Kitchen, 1 item/ }),
    ).toBeOnTheScreen();
    expect(
      screen.queryByText('Closet', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('applies the restored theme', async () => {
    const { services } = await renderBackupScreen();
    const settings = { ...DEFAULT_SETTINGS, theme: 'dark' };

    await completeRestore(services, buildBackupFile({ settings }));

    expect(services.systemUi.setTheme).toHaveBeenLastCalledWith('dark');
  });

  it('schedules the restored reminders on a phone that was never asked for permission', async () => {
    const { services } = await renderBackupScreen();
    const scheduleDaily = jest.spyOn(
      services.reminderScheduler,
      'scheduleDaily',
    );
    const bytes = buildBackupFile({
      settings: { ...DEFAULT_SETTINGS, remindersEnabled: true },
      items: [{ ...TEAPOT, createdAt: getTimestampDaysAgo(200) }],
    });

    await completeRestore(services, bytes);
    await advanceTimers(2000);

    expect(scheduleDaily).toHaveBeenLastCalledWith(
      '20:00',
      '1 items are waiting for a decision.',
    );
  });

  it('dates the last backup from the restored file', async () => {
    const { services } = await renderBackupScreen();
    await completeRestore(services);

    await openBackupScreen();

    expect(screen.getByText('Last backup 3 days ago')).toBeOnTheScreen();
  });

  describe('a file that lacks a photo', () => {
    const kettle = buildItem({
      spaceId: KITCHEN.id,
      photoPath: createPhotoPath(),
    });

    beforeEach(async () => {
      const { services } = await renderBackupScreen();
      await pickBackup(services, buildBackupFile({ items: [TEAPOT, kettle] }));
    });

    it('says so in the preview', () => {
      expect(screen.getByText('1 photo is missing')).toBeOnTheScreen();
    });

    it('says so in the result', async () => {
      await pressButton('Replace everything');

      expect(
        screen.getByText(/1 photo was missing from the backup\.$/),
      ).toBeOnTheScreen();
    });
  });

  it('shows the result after the empty Spaces screen is replaced', async () => {
    const { services } = await renderApp();
    await pickBackup(services);

    await pressButton('Restore');

    expect(
      screen.getByText('1 space, 1 item and 1 photo are on this phone now.'),
    ).toBeOnTheScreen();
  });
});

describe('refusing a restore', () => {
  it.each([
    [
      'a truncated file',
      () => buildBackupFile().slice(0, -40),
      'We can’t open this file',
    ],
    ['an empty file', () => new Uint8Array(), 'We can’t open this file'],
    [
      'another app’s ZIP',
      () => buildZipFile({ 'notes.txt': 'notes' }),
      'This isn’t a Tuckaway backup',
    ],
    [
      'a newer format',
      () => buildBackupFile({ version: 2 }),
      'Update Tuckaway first',
    ],
    [
      'a photo path that leaves the photo directory',
      () =>
        buildBackupFile({
          items: [{ ...TEAPOT, photoPath: 'photos/../tuckaway.db' }],
        }),
      'This backup isn’t safe to restore',
    ],
    [
      'more than 100,000 items',
      () => buildBackupFile({ items: Array(100_001).fill({}) }),
      'This backup has too many items',
    ],
    [
      'inconsistent records',
      () => buildBackupFile({ spaces: [] }),
      'This backup is damaged',
    ],
  ])('explains %s', async (_description, buildFile, expectedTitle) => {
    const { services } = await renderApp();

    await pickBackup(services, buildFile());

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('explains a document that is too large to parse', async () => {
    const { services } = await renderApp();
    services.zipArchiver.listEntries = async () => [
      { path: 'backup.json', uncompressedByteCount: 250_000_001 },
    ];

    await pickBackup(services);

    expect(
      screen.getByText(/^Tuckaway can restore up to 250 MB/),
    ).toBeOnTheScreen();
  });

  it('explains a backup that does not fit in free storage', async () => {
    const { services } = await renderApp();
    services.fileStorage.getFreeByteCount = async () => 100;

    await pickBackup(services);

    expect(screen.getByText(/^Free up at least 1 MB/)).toBeOnTheScreen();
  });

  it('explains a disk that fills up during the commit', async () => {
    const { services, database } = await renderApp();
    await pickBackup(services);
    failNextCommit(database);

    await pressButton('Restore');

    expect(
      screen.getByText(
        'Free up some room, then try again. Nothing on this phone was changed.',
      ),
    ).toBeOnTheScreen();
  });

  it('explains a failure of the file picker', async () => {
    const { services } = await renderApp();
    services.documentPicker.pickDocument.mockRejectedValue(new Error('EIO'));

    await pressButton('Restore a backup');

    expect(
      screen.getByText('We couldn’t restore this backup'),
    ).toBeOnTheScreen();
  });

  it('deletes its copy of a refused file', async () => {
    const { services } = await renderApp();

    await pickBackup(services, buildBackupFile({ version: 2 }));

    expect(listCachedFiles(services)).toEqual([]);
  });
});
