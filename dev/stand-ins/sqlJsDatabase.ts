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

  // Like the phone's driver, it compiles the statement on every call.
  function runStatement<Row>(sql: string, params: SqlValue[] = []): Row[] {
    const statement = connection.prepare(sql);
    try {
      // The phone's driver silently ignores every statement after the first.
      if (statement.getSQL().trim() !== sql.trim()) {
        throw new Error(`Invalid sql "${sql}": expected one statement`);
      }
      const rows: Row[] = [];
      statement.bind(params);
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  // export() reopens the connection, which resets pragmas.
  function exportBytes(): Uint8Array {
    const foreignKeys = connection.exec('PRAGMA foreign_keys')[0]
      ?.values[0]?.[0];
    const exportedBytes = connection.export();
    connection.run(`PRAGMA foreign_keys = ${foreignKeys}`);
    return exportedBytes;
  }

  return {
    queryRows: async (sql, params) => runStatement(sql, params),
    async executeBatch(statements) {
      connection.run('BEGIN');
      try {
        for (const { sql, params } of statements) {
          runStatement(sql, params);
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
