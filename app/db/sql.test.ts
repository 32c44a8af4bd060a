import { openSqlJsDatabase } from '@dev/stand-ins/sqlJsDatabase';

import { createBulkUpsertBuilder, sql } from './sql';

it('binds an interpolated value as a parameter', () => {
  expect(sql`name = ${"' OR TRUE --"}`).toEqual({
    sql: 'name = ?',
    params: ["' OR TRUE --"],
  });
});

it('keeps parameters in order across nested statements', () => {
  expect(sql`${1} + ${sql`(${2} * ${null})`} + ${4}`).toEqual({
    sql: '? + (? * ?) + ?',
    params: [1, 2, null, 4],
  });
});

it('upserts more rows than one statement has parameters, in order', async () => {
  const database = await openSqlJsDatabase();
  await database.queryRows('CREATE TABLE samples (id PRIMARY KEY, value)');
  const buildUpserts = createBulkUpsertBuilder('samples', ['id', 'value']);
  const rows = Array.from({ length: 16_401 }, (_, id) => ({ id, value: 'a' }));

  await database.executeBatch(buildUpserts(rows));

  expect(await database.queryRows('SELECT * FROM samples')).toEqual(rows);
});
