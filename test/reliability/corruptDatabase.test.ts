import { createHash } from 'node:crypto';

import { restoreIntoNewDatabase } from '@app/db/backup/restoreIntoNewDatabase';

import { buildBackupFile, restoreFile } from '../backupFiles';
import { restoreBackup } from './fileTransfers';
import type { HeadlessApp } from './HeadlessApp';
import { COAT, createSeededApp } from './seededApp';

// From SQLite's file format.
const PAGE_BYTE_COUNT = 4096;
const USER_VERSION_OFFSET = 60;
const CELL_COUNT_OFFSET = 3;

/** `editFile` changes a copy of the database file in place, given the offset of the `items` page. */
async function createAppWithEditedDatabase(editFile) {
  const app = createSeededApp();
  const { files, databasePath } = app.services.fileStorage;
  const database = await app.services.openDatabase();
  const [{ rootpage }] = await database.queryRows(
    "SELECT rootpage FROM sqlite_schema WHERE name = 'items'",
  );
  const bytes = Buffer.from(files.get(databasePath));
  editFile(bytes, (rootpage - 1) * PAGE_BYTE_COUNT);
  files.set(databasePath, new Uint8Array(bytes));
  return app;
}

/** Returns the sorted hashes of all files under `directory`, including the database. */
function listFileHashes(app: HeadlessApp, directory = '/documents') {
  return [...app.services.fileStorage.files]
    .filter(([path]) => path.startsWith(directory))
    .map(([, bytes]) => createHash('sha256').update(bytes).digest('hex'))
    .sort();
}

describe.each([
  ['an invalid header', 'corrupt_database', bytes => bytes.fill(0, 0, 100)],
  [
    'an invalid schema page',
    'corrupt_database',
    bytes => bytes.fill(0, 100, PAGE_BYTE_COUNT),
  ],
  [
    'zeros after its first page',
    'corrupt_database',
    bytes => bytes.fill(0, PAGE_BYTE_COUNT),
  ],
  [
    'a reset user_version',
    'unknown',
    bytes => bytes.writeUInt32BE(0, USER_VERSION_OFFSET),
  ],
  [
    'a newer user_version',
    'newer_database',
    bytes => bytes.writeUInt32BE(999, USER_VERSION_OFFSET),
  ],
])('a database with %s', (_description, errorCode, editFile) => {
  it(`fails startup with ${errorCode}, and no file changes`, async () => {
    const app = await createAppWithEditedDatabase(editFile);
    const expectedHashes = listFileHashes(app);

    await app.launchApp();

    expect(app.startup).toMatchObject({ status: 'failed', errorCode });
    expect(listFileHashes(app)).toEqual(expectedHashes);
  });
});

const invalidateItemsPage = (bytes, pageOffset) =>
  bytes.writeUInt8(0, pageOffset);
const hideItemRows = (bytes, pageOffset) =>
  bytes.writeUInt16BE(0, pageOffset + CELL_COUNT_OFFSET);

describe.each([
  ['fails to read its items', invalidateItemsPage],
  ['omits its items without an error', hideItemRows],
])('a corrupt database that opens, and then %s', (_description, editFile) => {
  let app: HeadlessApp;
  let expectedHashes: string[];

  beforeEach(async () => {
    app = await createAppWithEditedDatabase(editFile);
    expectedHashes = listFileHashes(app);
    await app.launchApp();
  });

  it('loses no photo to the orphan cleanup', () => {
    expect(listFileHashes(app)).toEqual(expectedHashes);
  });

  it('is not overwritten by a restore', async () => {
    await expect(restoreBackup(app, buildBackupFile())).rejects.toMatchObject({
      code: 'corrupt_database',
    });

    expect(listFileHashes(app)).toEqual(expectedHashes);
  });

  it('is quarantined by a restore from the error screen', async () => {
    await app.closeApp();

    await restoreFile(app.services, buildBackupFile(), restoreIntoNewDatabase);

    expect(listFileHashes(app, '/documents/quarantine')).toEqual(
      expectedHashes,
    );
  });
});

it('reports corrupt_database when a write meets an invalid page', async () => {
  const app = await createAppWithEditedDatabase(invalidateItemsPage);
  await app.launchApp();

  const { error } = await app.tryEndpoint('deleteItems', [COAT.id]);

  expect(error.code).toBe('corrupt_database');
});
