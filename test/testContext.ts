import { type DataContext, openDataContext } from '@app/db/DataContext';
import { buildDatasetInserts } from '@app/db/repositories/datasetRepository';
import { getPhotoDirectory } from '@app/db/writes/photoFiles';
import { updateSettings } from '@app/db/writes/updateSettings';
import type { Dataset } from '@app/domain/dataset';
import { resolvePhotoPath } from '@app/domain/photoPath';
import type { Settings } from '@app/domain/settings';

import { CLOSET } from './factories';
import { createFakeDataServices } from './fakes/createFakeDataServices';

/** With `items` but no `spaces`, the only space is `CLOSET`. Each `photoPath` gets a file. */
export type Seed = Partial<Dataset> & { settings?: Partial<Settings> };

/** Opens a real SQLite database that holds `seed`. */
export async function openTestContext(
  seed: Seed = {},
  services = createFakeDataServices(),
) {
  const {
    items = [],
    spaces = items.length > 0 ? [CLOSET] : [],
    statusChanges = [],
    monthlyDisposalCounts = [],
    settings = {},
  } = seed;
  const { fileStorage } = services;
  const context = await openDataContext(services);
  await context.database.executeBatch(
    buildDatasetInserts({
      spaces,
      items,
      statusChanges,
      monthlyDisposalCounts,
    }),
  );
  await updateSettings(context, settings);
  for (const { photoPath } of items.filter(item => item.photoPath)) {
    await fileStorage.createDirectory(getPhotoDirectory(fileStorage));
    await fileStorage.writeText(
      resolvePhotoPath(fileStorage.documentDirectory, photoPath),
      `image at ${photoPath}`,
    );
  }
  return context as DataContext & typeof services;
}

/** Returns the `photoPath` of each file in the photo directory. */
export async function listPhotoFiles({ fileStorage }) {
  const fileNames = await fileStorage.listDirectory(
    getPhotoDirectory(fileStorage),
  );
  return fileNames.map(fileName => `photos/${fileName}`);
}

/** Makes the next transaction fail as it does on a full disk. */
export function failNextCommit(database) {
  jest
    .spyOn(database, 'executeBatch')
    .mockRejectedValueOnce(new Error('database or disk is full'));
}

/** Makes every query fail while `action` runs. */
export async function failQueriesDuring(
  database,
  action: () => Promise<unknown>,
) {
  const queryRows = jest
    .spyOn(database, 'queryRows')
    .mockRejectedValue(new Error('disk I/O error'));
  await action();
  queryRows.mockRestore();
}
