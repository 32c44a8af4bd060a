import { NitroSQLite } from 'react-native-nitro-sqlite';

import { closeStaleConnection } from './closeStaleConnection';

jest.mock('react-native-nitro-sqlite', () => ({
  NitroSQLite: { native: { close: jest.fn() } },
}));

const nativeSqlite = jest.mocked(NitroSQLite.native);

it('closes the connection that a reload left open', () => {
  closeStaleConnection();

  expect(nativeSqlite.close).toHaveBeenCalledWith('tuckaway.db');
});

it('accepts a cold start, which has no connection', () => {
  nativeSqlite.close.mockImplementationOnce(() => {
    throw new Error('tuckaway.db is not open');
  });

  expect(closeStaleConnection).not.toThrow();
});
