import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync } from 'fflate/browser';

import { createPhotoPath } from '@app/domain/photoPath';
import { addDraftPhoto } from '@test/addDraftPhoto';
import { datasetArbitrary, settingsArbitrary } from '@test/arbitraries';
import {
  buildBackupDocument,
  buildBackupFile,
  buildZipFile,
  loadStoredData,
  restoreFile,
  saveBackupFile,
  TEAPOT,
} from '@test/backupFiles';
import { buildItem, CLOSET, KITCHEN, NOW } from '@test/factories';
import {
  failNextCommit,
  listPhotoFiles,
  openTestContext,
} from '@test/testContext';

import { loadDataset } from '../repositories/datasetRepository';
import { findDraft } from '../repositories/draftRepository';

const COAT = buildItem({ photoPath: createPhotoPath() });
const SEED = {
  items: [COAT],
  statusChanges: [
    {
      id: 'change',
      itemId: COAT.id,
      fromStatus: null,
      toStatus: 'stored',
      changedAt: NOW,
    },
  ],
  monthlyDisposalCounts: [
    { month: '2026-01', disposalMethod: 'sold', itemCount: 4 },
  ],
  settings: { theme: 'dark' },
};

it('round-trips generated datasets', () =>
  fc.assert(
    fc.asyncProperty(
      datasetArbitrary,
      settingsArbitrary,
      async (dataset, settings) => {
        const source = await openTestContext({ ...dataset, settings });
        const target = await openTestContext(SEED);

        await restoreFile(target, (await saveBackupFile(source)).bytes);

        expect(await loadStoredData(target)).toEqual(
          await loadStoredData(source),
        );
      },
    ),
    { seed: 20260615, numRuns: 50 },
  ));

it('restores the checked-in version 1 backup', async () => {
  const bytes = new Uint8Array(
    readFileSync('test/fixtures/backups/version-1.zip'),
  );
  const files = unzipSync(bytes);
  const expected = JSON.parse(strFromU8(files['backup.json']));
  const context = await openTestContext();

  await restoreFile(context, bytes);

  expect(await loadStoredData(context)).toMatchObject({
    settings: expected.settings,
    spaces: expected.spaces,
    items: expected.items.map(({ photoPath, ...item }) => ({
      ...item,
      photoBytes: files[photoPath] ?? null,
    })),
    statusChanges: expected.statusChanges,
    monthlyDisposalCounts: expected.monthlyDisposalCounts,
  });
});

it('restores a backup over the dataset that it was made from', async () => {
  const context = await openTestContext(SEED);
  const { bytes } = await saveBackupFile(context);
  const expectedData = await loadStoredData(context);

  await restoreFile(context, bytes);

  expect(await loadStoredData(context)).toEqual(expectedData);
});

it('restores a backup that macOS unzipped and zipped again', async () => {
  const context = await openTestContext();
  const bytes = buildZipFile({
    '__MACOSX/My backup/._backup.json': 'attributes',
    'My backup/.DS_Store': 'view options',
    'My backup/backup.json': JSON.stringify(buildBackupDocument()),
    [`My backup/${TEAPOT.photoPath}`]: 'teapot image',
  });

  await restoreFile(context, bytes);

  expect((await loadStoredData(context)).items).toMatchObject([
    { name: 'Teapot', photoBytes: strToU8('teapot image') },
  ]);
});

it('restores an item without its photo if the file is missing', async () => {
  const context = await openTestContext();
  const kettle = buildItem({
    spaceId: KITCHEN.id,
    photoPath: createPhotoPath(),
  });

  await restoreFile(context, buildBackupFile({ items: [kettle] }));

  expect((await loadDataset(context.database)).items).toEqual([
    { ...kettle, photoPath: null },
  ]);
});

it('keeps only the photos of the restored items', async () => {
  const context = await openTestContext(SEED);

  await restoreFile(
    context,
    buildBackupFile({}, { [createPhotoPath()]: 'unreferenced image' }),
  );

  const { items } = await loadDataset(context.database);
  expect(await listPhotoFiles(context)).toEqual([items[0].photoPath]);
});

it('deletes a draft with its photo', async () => {
  const context = await openTestContext(SEED);
  const photoPath = await addDraftPhoto(context, {
    id: 'draft',
    spaceId: CLOSET.id,
  });

  await restoreFile(context, buildBackupFile());

  expect(await findDraft(context.database, 'draft')).toBeNull();
  expect(await listPhotoFiles(context)).not.toContain(photoPath);
});

it('deletes the moved photos if the commit fails', async () => {
  const context = await openTestContext(SEED);
  failNextCommit(context.database);

  await expect(restoreFile(context, buildBackupFile())).rejects.toThrow(
    'disk is full',
  );

  expect(await listPhotoFiles(context)).toEqual([COAT.photoPath]);
});

it('extracts nothing from an archive with an unsafe entry path', async () => {
  const context = await openTestContext();
  const extractArchive = jest.spyOn(context.zipArchiver, 'extractArchive');
  const bytes = buildBackupFile({}, { 'photos/../../a.jpg': 'image' });

  await expect(restoreFile(context, bytes)).rejects.toMatchObject({
    code: 'unsafe_path',
  });

  expect(extractArchive).not.toHaveBeenCalled();
});
