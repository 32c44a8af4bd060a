import type { Statement } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlDatabase, SqlValue } from '@app/services/SqlDatabase';

type Options = {
  /** The database file. Omit it for an empty database. */
  bytes?: Uint8Array;
  /** Receives the database file after each transaction. */
  onCommit?(bytes: Uint8Array): Promise<void>;
};

/** Opens SQLite compiled to WebAssembly, for the preview, tests and benchmarks. */
export async function openSqlJsDatabase({
  bytes,
  onCommit,
}: Options = {}): Promise<SqlDatabase> {
  const { Database } = await initSqlJs();
  const connection = new Database(bytes?.slice());
  const preparedStatements = new Map<string, Statement>();

  function prepareStatement(sql: string): Statement {
    let statement = preparedStatements.get(sql);
    if (!statement) {
      // The phone's driver silently ignores every statement after the first.
      if (/;\s*\S/.test(sql)) {
        throw new Error(`Invalid sql "${sql}": expected one statement`);
      }
      statement = connection.prepare(sql);
      preparedStatements.set(sql, statement);
    }
    return statement;
  }

  // export() reopens the connection, which frees statements and resets pragmas.
  function exportBytes(): Uint8Array {
    const foreignKeys = connection.exec('PRAGMA foreign_keys')[0]
      ?.values[0]?.[0];
    const exportedBytes = connection.export();
    preparedStatements.clear();
    connection.run(`PRAGMA foreign_keys = ${foreignKeys}`);
    return exportedBytes;
  }

  return {
    async queryRows<Row>(sql: string, params: SqlValue[] = []) {
      const statement = prepareStatement(sql);
      const rows: Row[] = [];
      statement.bind(params);
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    },
    async executeBatch(statements) {
      connection.run('BEGIN');
      try {
        for (const { sql, params } of statements) {
          prepareStatement(sql).run(params);
        }
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
      await onCommit?.(exportBytes());
    },
    async closeDatabase() {
      connection.close();
    },
  };
}
