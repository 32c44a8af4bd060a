import { openSqlJsDatabase } from '@dev/stand-ins/sqlJsDatabase';
import { createFakeDataServices } from '@test/fakes/createFakeDataServices';

import { openDataContext } from './DataContext';

const TEMP_STORE_MEMORY = 2;

it('keeps temporary data in memory', async () => {
  const { database } = await openDataContext({
    ...createFakeDataServices(),
    openDatabase: openSqlJsDatabase,
  });

  const rows = await database.queryRows('PRAGMA temp_store');

  expect(rows).toEqual([{ temp_store: TEMP_STORE_MEMORY }]);
});
