import { migrateDatabase } from '@app/db/migrations/migrateDatabase';
import { buildDatasetInserts } from '@app/db/repositories/datasetRepository';
import { getPhotoDirectory } from '@app/db/writes/photoFiles';
import { resolvePhotoPath } from '@app/domain/photoPath';
import type { SqlDatabase } from '@app/services/SqlDatabase';
import type { SampleDataset } from '@dev/datasets/buildDataset';
import { createDemoDataset } from '@dev/datasets/demoDataset';
import { generateDataset } from '@dev/datasets/generateDataset';
import {
  createMemoryFileStorage,
  type MemoryFileStorage,
} from '@dev/stand-ins/memoryFileStorage';
import { openDatabaseFile } from '@dev/stand-ins/openDatabaseFile';
import { openSqlJsDatabase } from '@dev/stand-ins/sqlJsDatabase';

import { loadFiles, persistFile } from './browserStorage';
import { loadSamplePhoto } from './samplePhotos';
import { largeItemCount, scenarioName } from './scenario';
import { getObjectUrl } from './stand-ins/browserFiles';

const EMPTY_FILE = new Uint8Array();

async function seedDataset(
  fileStorage: MemoryFileStorage,
  dataset: SampleDataset,
): Promise<void> {
  await fileStorage.createDirectory(getPhotoDirectory(fileStorage));
  await Promise.all(
    [...dataset.photoNames].map(async ([photoPath, photoName]) =>
      fileStorage.writeBytes(
        resolvePhotoPath(fileStorage.documentDirectory, photoPath),
        await loadSamplePhoto(photoName),
      ),
    ),
  );
  const database = await openDatabaseFile(fileStorage);
  await migrateDatabase(database);
  await database.executeBatch(buildDatasetInserts(dataset));
  await database.closeDatabase();
}

async function createInitialFiles(): Promise<Map<string, Uint8Array>> {
  const fileStorage = createMemoryFileStorage();
  const now = new Date();
  if (scenarioName === 'demo') {
    await seedDataset(fileStorage, createDemoDataset(now));
  } else if (scenarioName === 'large') {
    await seedDataset(
      fileStorage,
      generateDataset({ itemCount: largeItemCount, seed: 1, now }),
    );
  } else if (scenarioName === 'corrupt') {
    await fileStorage.writeText(
      fileStorage.databasePath,
      'corrupt'.repeat(1000),
    );
  }
  return fileStorage.files;
}

/** Opens the current scenario's files, and creates them on its first visit. */
export async function openScenarioStorage(): Promise<{
  fileStorage: MemoryFileStorage;
  openDatabase(): Promise<SqlDatabase>;
}> {
  const files = await loadFiles(createInitialFiles);
  // Exporting a large database after each commit would add a delay that a phone does not have.
  const isPersistent = scenarioName !== 'large';
  const fileStorage = {
    ...createMemoryFileStorage({
      files,
      onChange: isPersistent ? persistFile : undefined,
    }),
    getFileUri: (path: string) => getObjectUrl(files.get(path) ?? EMPTY_FILE),
  };
  return {
    fileStorage,
    openDatabase: () =>
      isPersistent
        ? openDatabaseFile(fileStorage)
        : openSqlJsDatabase({ bytes: files.get(fileStorage.databasePath) }),
  };
}
