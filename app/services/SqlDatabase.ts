export type SqlValue = string | number | null;

/** Exactly one SQL statement, with `?` placeholders for `params`. */
export type SqlStatement = { sql: string; params?: SqlValue[] };

export type SqlDatabase = {
  queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements` as one transaction. An empty array does nothing. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  /** Waits for pending operations, then closes the connection. */
  closeDatabase(): Promise<void>;
};
