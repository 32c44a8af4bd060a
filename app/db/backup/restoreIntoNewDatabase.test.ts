import { strFromU8, strToU8 } from 'fflate/browser';

import { createPhotoPath } from '@app/domain/photoPath';
import { createMemoryFileStorage } from '@dev/stand-ins/memoryFileStorage';
import {
  buildBackupFile,
  loadStoredData,
  restoreFile,
} from '@test/backupFiles';
import { createFakeDataServices } from '@test/fakes/createFakeDataServices';
import { forEachFault } from '@test/injectFault';

import { openDataContext } from '../DataContext';
import { beginQuarantine, rollBackQuarantine } from './quarantine';
import { restoreIntoNewDatabase } from './restoreIntoNewDatabase';

const OLD_FILES = {
  'tuckaway.db': 'corrupt database',
  'tuckaway.db-journal': 'journal',
  [createPhotoPath()]: 'old image',
};

function createCorruptServices() {
  const files = new Map(
    Object.entries(OLD_FILES).map(([path, text]) => [
      `/documents/${path}`,
      strToU8(text),
    ]),
  );
  return createFakeDataServices(createMemoryFileStorage({ files }));
}

/** Leaves the files as a kill does after the new database was created. */
async function createInterruptedServices() {
  const services = createCorruptServices();
  await beginQuarantine(services.fileStorage);
  await openDataContext(services);
  return services;
}

function runRestore(services) {
  return restoreFile(services, buildBackupFile(), restoreIntoNewDatabase);
}

function readDirectory({ fileStorage }, directory: string) {
  return Object.fromEntries(
    [...fileStorage.files]
      .filter(([path]) => path.startsWith(`${directory}/`))
      .map(([path, bytes]) => [
        path.slice(directory.length + 1),
        strFromU8(bytes),
      ]),
  );
}

async function readQuarantines(services) {
  const names = await services.fileStorage.listDirectory(
    '/documents/quarantine',
  );
  return names.map(name =>
    readDirectory(services, `/documents/quarantine/${name}`),
  );
}

it('restores the backup in place of a corrupt database', async () => {
  const services = createCorruptServices();

  await runRestore(services);

  const { items } = await loadStoredData(await openDataContext(services));
  expect(items).toMatchObject([
    { name: 'Teapot', photoBytes: strToU8('teapot image') },
  ]);
});

it('quarantines the database with its journal and photos', async () => {
  const services = createCorruptServices();

  await runRestore(services);

  expect(await readQuarantines(services)).toEqual([OLD_FILES]);
});

it('keeps an earlier quarantine', async () => {
  const services = createCorruptServices();
  await runRestore(services);

  await runRestore(services);

  expect(await readQuarantines(services)).toEqual([
    OLD_FILES,
    expect.anything(),
  ]);
});

it('quarantines the original files when it follows an interrupted attempt', async () => {
  const services = await createInterruptedServices();

  await runRestore(services);

  expect(await readQuarantines(services)).toEqual([OLD_FILES]);
});

it.each(['full disk', 'kill'] as const)(
  'keeps the old files together after a %s at any call',
  faultKind =>
    forEachFault(faultKind, async injectFault => {
      const services = createCorruptServices();

      const [{ status }] = await Promise.allSettled([
        runRestore(injectFault(services)),
      ]);
      await rollBackQuarantine(services.fileStorage);

      expect(
        status === 'fulfilled'
          ? await readQuarantines(services)
          : [readDirectory(services, '/documents')],
      ).toEqual([OLD_FILES]);
    }),
);

it('resumes a rollback that was killed at any call', () =>
  forEachFault('kill', async injectFault => {
    const services = await createInterruptedServices();
    await Promise.allSettled([
      rollBackQuarantine(injectFault(services).fileStorage),
    ]);

    await rollBackQuarantine(services.fileStorage);

    expect(readDirectory(services, '/documents')).toEqual(OLD_FILES);
  }));
