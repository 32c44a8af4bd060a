import { unzipSync } from 'fflate/browser';

import { createPhotoPath } from '@app/domain/photoPath';
import { listCachedFiles, saveBackupFile } from '@test/backupFiles';
import { buildItem, NOW } from '@test/factories';
import { failNextCommit, openTestContext } from '@test/testContext';

import { getSettings } from '../repositories/settingsRepository';
import { deleteItems } from '../writes/itemDeletes';
import { createBackup } from './createBackup';

const COAT = buildItem({ photoPath: createPhotoPath() });
const SCARF = buildItem({ name: 'Scarf', photoPath: createPhotoPath() });
const SEED = { items: [COAT, SCARF] };

function listEntryPaths(bytes: Uint8Array) {
  return Object.keys(unzipSync(bytes));
}

it('archives the document and only the photos of items', async () => {
  const context = await openTestContext(SEED);
  await context.fileStorage.writeText(
    `/documents/${createPhotoPath()}`,
    'orphan',
  );

  const { bytes } = await saveBackupFile(context);

  expect(listEntryPaths(bytes)).toEqual([
    'backup.json',
    COAT.photoPath,
    SCARF.photoPath,
  ]);
});

it('skips and counts a photo whose file is missing', async () => {
  const context = await openTestContext(SEED);
  await context.fileStorage.deletePath(`/documents/${COAT.photoPath}`);

  const { bytes, missingPhotoCount } = await saveBackupFile(context);

  expect(missingPhotoCount).toBe(1);
  expect(listEntryPaths(bytes)).toEqual(['backup.json', SCARF.photoPath]);
});

it('reads no photo into memory', async () => {
  const context = await openTestContext(SEED);
  const readBytes = jest.spyOn(context.fileStorage, 'readBytes');

  await saveBackupFile(context);

  expect(readBytes).not.toHaveBeenCalledWith(expect.stringMatching(/\.jpg$/));
});

it('keeps the photo of an item that is deleted during the backup', async () => {
  const context = await openTestContext(SEED);
  const deleteScarf = jest.fn(() =>
    context.enqueueWrite(() => deleteItems(context, [SCARF.id])),
  );
  jest
    .spyOn(context.fileStorage, 'getDirectoryByteCount')
    .mockImplementation(async () => {
      deleteScarf();
      await new Promise(setImmediate);
      return 0;
    });

  const { bytes } = await saveBackupFile(context);

  expect(deleteScarf).toHaveBeenCalled();
  expect(listEntryPaths(bytes)).toContain(SCARF.photoPath);
});

it('reports progress for each photo, then for the archive', async () => {
  const context = await openTestContext(SEED);
  const onProgress = jest.fn();

  await saveBackupFile(context, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 1]);
});

it.each([
  ['saved', NOW],
  ['cancelled', null],
])(
  'after the dialog reports %s, lastBackupAt is %s',
  async (dialogResult, expectedTimestamp) => {
    const context = await openTestContext(SEED);

    await createBackup(context, {
      saveArchive: async () => dialogResult,
      onProgress: jest.fn(),
    });

    expect((await getSettings(context.database)).lastBackupAt).toBe(
      expectedTimestamp,
    );
  },
);

it('reports a saved file even if lastBackupAt cannot be stored', async () => {
  const context = await openTestContext(SEED);
  failNextCommit(context.database);

  expect((await saveBackupFile(context)).isSaved).toBe(true);
});

it('refuses records that a restore would reject', async () => {
  const context = await openTestContext({
    items: [buildItem({ quantity: 0 })],
  });

  await expect(saveBackupFile(context)).rejects.toThrow(
    'Invalid value at items.0.quantity',
  );
});

it('refuses an archive that lacks a staged photo', async () => {
  const context = await openTestContext(SEED);
  jest.spyOn(context.fileStorage, 'copyFile').mockResolvedValueOnce();

  await expect(saveBackupFile(context)).rejects.toThrow(
    'Invalid entry count 2: expected 3',
  );
});

it('deletes its staging files after a failure', async () => {
  const context = await openTestContext(SEED);
  jest
    .spyOn(context.zipArchiver, 'createArchive')
    .mockRejectedValue(new Error('EIO'));

  await expect(saveBackupFile(context)).rejects.toThrow('EIO');

  expect(listCachedFiles(context)).toEqual([]);
});
