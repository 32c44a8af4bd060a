import { openSqlJsDatabase } from './sqlJsDatabase';

it('rejects a second statement, which the phone would ignore', async () => {
  const database = await openSqlJsDatabase();

  await expect(database.queryRows('SELECT 1; SELECT 2')).rejects.toThrow(
    'expected one statement',
  );
});
