import { screen } from '@testing-library/react-native';

import { COAT, renderBackupScreen } from '@test/backupScreen';
import { createPendingPromise } from '@test/createPendingPromise';
import { getTimestampDaysAgo } from '@test/factories';
import { pressButton } from '@test/userActions';

describe('backing up', () => {
  it('says how many items a backup would hold', async () => {
    await renderBackupScreen();

    expect(screen.getByText(/^One file with all 2 items/)).toBeOnTheScreen();
  });

  it('shows when the last backup was made', async () => {
    await renderBackupScreen({ lastBackupAt: getTimestampDaysAgo(3) });

    expect(screen.getByText('Last backup 3 days ago')).toBeOnTheScreen();
  });

  it('offers a dated ZIP file in the save dialog', async () => {
    const { services } = await renderBackupScreen();

    await pressButton('Back up now');

    expect(services.documentPicker.saveDocument).toHaveBeenCalledWith(
      expect.stringMatching(/\/Tuckaway-backup-2026-06-15\.zip$/),
      'application/zip',
    );
  });

  it('confirms a saved backup', async () => {
    await renderBackupScreen();

    await pressButton('Back up now');

    expect(screen.getByText('Backup saved.')).toBeOnTheScreen();
    expect(screen.getByText('Last backup today')).toBeOnTheScreen();
  });

  it('does not count a cancelled save as a backup', async () => {
    const { services } = await renderBackupScreen();
    services.documentPicker.saveDocument.mockResolvedValue('cancelled');

    await pressButton('Back up now');

    expect(screen.queryByText('Backup saved.')).toBeNull();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('shows progress in front of the blocked screen', async () => {
    const { services } = await renderBackupScreen();
    jest
      .spyOn(services.zipArchiver, 'createArchive')
      .mockReturnValue(createPendingPromise());

    await pressButton('Back up now');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 50,
    });
    expect(screen.queryByRole('button')).toBeNull();
  });

  it('says how many photos it could not find', async () => {
    const { services } = await renderBackupScreen();
    await services.fileStorage.deletePath(`/documents/${COAT.photoPath}`);

    await pressButton('Back up now');

    expect(
      screen.getByText(/^Backup saved, without 1 photo/),
    ).toBeOnTheScreen();
  });

  it('says how much storage is missing', async () => {
    const { services } = await renderBackupScreen();
    services.fileStorage.getDirectoryByteCount = async () => 900_000_000;
    services.fileStorage.getFreeByteCount = async () => 550_000_000;

    await pressButton('Back up now');

    expect(
      screen.getByText('Free up at least 1.3 GB, then try again.'),
    ).toBeOnTheScreen();
  });

  it('refuses a dataset that a restore would find too large', async () => {
    const { database } = await renderBackupScreen();
    const { queryRows } = database;
    database.queryRows = async (sql, params) =>
      sql.endsWith('FROM items ORDER BY rowid')
        ? Array(100_001).fill(COAT)
        : queryRows(sql, params);

    await pressButton('Back up now');

    expect(
      screen.getByText(/^A backup holds up to 100,000 items/),
    ).toBeOnTheScreen();
  });

  it('explains a failed save', async () => {
    const { services } = await renderBackupScreen();
    services.documentPicker.saveDocument.mockRejectedValue(new Error('EIO'));

    await pressButton('Back up now');

    expect(screen.getByText('We couldn’t make a backup')).toBeOnTheScreen();
  });
});
