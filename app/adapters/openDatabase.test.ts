import { NitroSQLite } from 'react-native-nitro-sqlite';

import type { SqlDatabase } from '@app/services/SqlDatabase';

import { openDatabase } from './openDatabase';

// Only the native object is mocked, so the library's own queue and its errors apply.
jest.mock('react-native-nitro-modules', () => {
  const hybridObject = {
    init: jest.fn(),
    open: jest.fn(),
    close: jest.fn(),
    executeAsync: jest.fn(async () => ({ results: [{ name: 'Closet' }] })),
    executeBatchAsync: jest.fn(async () => ({ rowsAffected: 1 })),
  };
  return { NitroModules: { createHybridObject: () => hybridObject } };
});

const nativeSqlite = jest.mocked(NitroSQLite.native);

beforeEach(() => jest.clearAllMocks());

describe('an open database', () => {
  let database: SqlDatabase;

  beforeEach(async () => {
    database = await openDatabase();
  });

  afterEach(() => database.closeDatabase());

  it('is tuckaway.db in the default directory', () => {
    expect(nativeSqlite.open).toHaveBeenCalledWith('tuckaway.db', undefined);
  });

  it('returns the rows of a query', async () => {
    const rows = await database.queryRows('SELECT name FROM spaces');

    expect(rows).toEqual([{ name: 'Closet' }]);
  });

  it('binds the params of a query', async () => {
    await database.queryRows('SELECT ?, ?', ['Closet', null]);

    expect(nativeSqlite.executeAsync).toHaveBeenCalledWith(
      'tuckaway.db',
      'SELECT ?, ?',
      ['Closet', null],
    );
  });

  it('omits only the empty params of a batch', async () => {
    await database.executeBatch([
      { sql: 'DELETE FROM items', params: [] },
      { sql: 'DELETE FROM spaces WHERE id = ?', params: ['1'] },
    ]);

    expect(nativeSqlite.executeBatchAsync).toHaveBeenCalledWith('tuckaway.db', [
      { query: 'DELETE FROM items' },
      { query: 'DELETE FROM spaces WHERE id = ?', params: ['1'] },
    ]);
  });

  it('skips an empty batch', async () => {
    await database.executeBatch([]);

    expect(nativeSqlite.executeBatchAsync).not.toHaveBeenCalled();
  });
});

describe('closeDatabase', () => {
  it('waits for a queued batch', async () => {
    const database = await openDatabase();
    database.executeBatch([{ sql: 'DELETE FROM items' }]);

    await database.closeDatabase();

    expect(nativeSqlite.executeBatchAsync).toHaveBeenCalledTimes(1);
  });

  it('waits for a query that starts during the wait', async () => {
    const database = await openDatabase();
    database.queryRows('SELECT 1');

    await Promise.all([
      database.closeDatabase(),
      database.queryRows('SELECT 2'),
    ]);

    expect(nativeSqlite.close).toHaveBeenCalledTimes(1);
  });

  it('closes after a queued query fails', async () => {
    const database = await openDatabase();
    nativeSqlite.executeAsync.mockRejectedValueOnce(new Error('disk is full'));

    await Promise.allSettled([
      database.queryRows('SELECT 1'),
      database.closeDatabase(),
    ]);

    expect(nativeSqlite.close).toHaveBeenCalledTimes(1);
  });
});

it('rejects when the file cannot be opened', async () => {
  nativeSqlite.open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  await expect(openDatabase()).rejects.toThrow('unable to open database file');
});
