import { NewerDatabaseError } from '@app/domain/operationError';
import { NOW } from '@test/factories';
import { createFakeDataServices } from '@test/fakes/createFakeDataServices';

import { openDataContext } from '../DataContext';
import { loadAllItems } from '../repositories/itemRepository';
import { getSettings } from '../repositories/settingsRepository';
import { initialSchema } from './001-initialSchema';

const VERSION_1_DATABASE = [
  ...initialSchema,
  `INSERT INTO spaces VALUES ('space', 'Closet', '#5352CF', 'hanger', 0, '${NOW}', '${NOW}')`,
  `INSERT INTO items (id, spaceId, name, purchaseDate, memo, status, createdAt, updatedAt, nameKey, searchKey, unusedDaysAtReview, unusedSince, unreviewedSince)
    VALUES ('item', 'space', 'Coat', '2021-11-02', 'Wool', 'stored', '${NOW}', '${NOW}', 'coat', 'coat wool', 0, '${NOW}', '${NOW}')`,
  "INSERT INTO settings VALUES (1, 'dark', '#5352CF', 1, '08:30', 30, 60, NULL)",
  'PRAGMA user_version = 1',
];

async function createServicesWithDatabase(statements: string[]) {
  const services = createFakeDataServices();
  const database = await services.openDatabase();
  await database.executeBatch(statements.map(sql => ({ sql })));
  return services;
}

it('keeps a version 1 item, with defaults for the later fields', async () => {
  const services = await createServicesWithDatabase(VERSION_1_DATABASE);

  const { database } = await openDataContext(services);

  expect(await loadAllItems(database)).toMatchObject([
    {
      name: 'Coat',
      memo: 'Wool',
      purchaseDate: '2021-11-02',
      containerName: '',
      quantity: 1,
      unitPrice: null,
      disposalMethod: null,
    },
  ]);
});

it('keeps version 1 settings, and adds the currency of the region', async () => {
  const services = await createServicesWithDatabase(VERSION_1_DATABASE);
  services.appInfo.regionCurrencyCode = 'EUR';

  const { database } = await openDataContext(services);

  expect(await getSettings(database)).toMatchObject({
    theme: 'dark',
    remindersEnabled: true,
    reviewIntervalDays: 30,
    currencyCode: 'EUR',
  });
});

it('keeps the currency when the region changes later', async () => {
  const services = createFakeDataServices();
  await openDataContext(services);
  services.appInfo.regionCurrencyCode = 'EUR';

  const { database } = await openDataContext(services);

  expect(await getSettings(database)).toMatchObject({ currencyCode: 'USD' });
});

it('gives a new database the default settings', async () => {
  const { database } = await openDataContext(createFakeDataServices());

  expect(await getSettings(database)).toMatchObject({
    theme: 'system',
    remindersEnabled: false,
    reminderTime: '20:00',
    reviewIntervalDays: 90,
    unusedThresholdDays: 180,
  });
});

it('refuses a database from a newer version without writing to it', async () => {
  const services = await createServicesWithDatabase([
    'PRAGMA user_version = 999',
  ]);
  const expectedFiles = new Map(services.fileStorage.files);

  await expect(openDataContext(services)).rejects.toThrow(NewerDatabaseError);

  expect(services.fileStorage.files).toEqual(expectedFiles);
});
