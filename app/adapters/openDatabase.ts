import { type BatchQueryCommand, open } from 'react-native-nitro-sqlite';

import type {
  SqlDatabase,
  SqlStatement,
  SqlValue,
} from '@app/services/SqlDatabase';

import { DATABASE_FILE_NAME } from './databaseFileName';

function toBatchCommand({ sql, params }: SqlStatement): BatchQueryCommand {
  // The library can read `params: []` as zero parameter sets, and skip the statement.
  return params?.length ? { query: sql, params } : { query: sql };
}

export async function openDatabase(): Promise<SqlDatabase> {
  const connection = open({ name: DATABASE_FILE_NAME });
  const pendingOperations = new Set<Promise<unknown>>();

  function trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    pendingOperations.add(operation);
    return operation.finally(() => pendingOperations.delete(operation));
  }

  return {
    async queryRows<Row>(sql: string, params?: SqlValue[]) {
      const { rows } = await trackOperation(
        connection.executeAsync(sql, params),
      );
      // `results` is a native getter that would convert every row again.
      return rows._array as Row[];
    },
    async executeBatch(statements) {
      if (statements.length > 0) {
        await trackOperation(
          connection.executeBatchAsync(statements.map(toBatchCommand)),
        );
      }
    },
    async closeDatabase() {
      // `close` throws while anything is queued, and a read can start during the wait.
      while (pendingOperations.size > 0) {
        await Promise.allSettled([...pendingOperations]);
      }
      connection.close();
    },
  };
}
