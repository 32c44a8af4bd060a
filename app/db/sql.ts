import type {
  SqlDatabase,
  SqlStatement,
  SqlValue,
} from '@app/services/SqlDatabase';

/** Template tag that binds interpolated values and inlines interpolated statements. */
export function sql(
  segments: TemplateStringsArray,
  ...values: (SqlValue | SqlStatement)[]
): SqlStatement {
  const fragments = values.map(value =>
    typeof value === 'object' && value !== null
      ? value
      : { sql: '?', params: [value] },
  );
  return {
    sql: segments
      .map((segment, index) => segment + (fragments[index]?.sql ?? ''))
      .join(''),
    params: fragments.flatMap(fragment => fragment.params ?? []),
  };
}

export function joinColumns(columnNames: readonly string[]): SqlStatement {
  return { sql: columnNames.join(', ') };
}

/** Builds the operand of `IN` from one parameter, so `values` can have any length. */
export function buildValueList(values: string[]): SqlStatement {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Returns a builder of statements that insert a row, or update the row with its `id`. */
export function createUpsertBuilder<Column extends string>(
  tableName: string,
  columnNames: readonly Column[],
): (row: Record<Column, SqlValue>) => SqlStatement {
  const assignments = columnNames
    .filter(name => name !== 'id')
    .map(name => `${name} = excluded.${name}`);
  const upsertSql = `INSERT INTO ${tableName} (${columnNames.join(', ')})
    VALUES (${columnNames.map(() => '?').join(', ')})
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
  return row => ({
    sql: upsertSql,
    params: columnNames.map(name => row[name]),
  });
}

export function queryRows<Row>(
  database: SqlDatabase,
  query: SqlStatement,
): Promise<Row[]> {
  return database.queryRows<Row>(query.sql, query.params);
}

export async function queryFirstRow<Row>(
  database: SqlDatabase,
  query: SqlStatement,
): Promise<Row | null> {
  const [row] = await queryRows<Row>(database, query);
  return row ?? null;
}

/** Returns the values of a `query` that selects one column. */
export async function queryColumn<Value>(
  database: SqlDatabase,
  query: SqlStatement,
): Promise<Value[]> {
  const rows = await queryRows<Record<string, Value>>(database, query);
  return rows.flatMap(row => Object.values(row));
}

/** Returns the value of a `query` that selects one number. NULL becomes 0. */
export async function queryNumber(
  database: SqlDatabase,
  query: SqlStatement,
): Promise<number> {
  const [value] = await queryColumn<number | null>(database, query);
  return value ?? 0;
}
