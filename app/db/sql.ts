import type {
  SqlDatabase,
  SqlStatement,
  SqlValue,
} from '@app/services/SqlDatabase';

// A statement takes at most 32,766 parameters.
const UPSERT_ROW_COUNT = 500;

/** Template tag that binds interpolated values and inlines interpolated statements. */
export function sql(
  segments: TemplateStringsArray,
  ...values: (SqlValue | SqlStatement)[]
): SqlStatement {
  let text = segments[0] ?? '';
  const params: SqlValue[] = [];
  values.forEach((value, index) => {
    const fragment =
      typeof value === 'object' && value !== null
        ? value
        : { sql: '?', params: [value] };
    text += fragment.sql + segments[index + 1];
    params.push(...(fragment.params ?? []));
  });
  return { sql: text, params };
}

export function joinColumns(columnNames: readonly string[]): SqlStatement {
  return { sql: columnNames.join(', ') };
}

/** Builds the operand of `IN` from one parameter, so `values` can have any length. */
export function buildValueList(values: readonly string[]): SqlStatement {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

function buildUpsert<Column extends string>(
  tableName: string,
  columnNames: readonly Column[],
  rows: Record<Column, SqlValue>[],
): SqlStatement {
  const rowPlaceholders = `(${columnNames.map(() => '?').join(', ')})`;
  const assignments = columnNames
    .filter(name => name !== 'id')
    .map(name => `${name} = excluded.${name}`);
  return {
    sql: `INSERT INTO ${tableName} (${columnNames.join(', ')})
      VALUES ${rows.map(() => rowPlaceholders).join(', ')}
      ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    params: rows.flatMap(row => columnNames.map(name => row[name])),
  };
}

/** Returns a builder of statements that insert a row, or update the row with its `id`. */
export function createUpsertBuilder<Column extends string>(
  tableName: string,
  columnNames: readonly Column[],
): (row: Record<Column, SqlValue>) => SqlStatement {
  return row => buildUpsert(tableName, columnNames, [row]);
}

/** Upserts many rows per statement, because the phone's driver compiles every statement of a batch. */
export function createBulkUpsertBuilder<Column extends string>(
  tableName: string,
  columnNames: readonly Column[],
): (rows: Record<Column, SqlValue>[]) => SqlStatement[] {
  return rows => {
    const statements: SqlStatement[] = [];
    for (let start = 0; start < rows.length; start += UPSERT_ROW_COUNT) {
      const chunk = rows.slice(start, start + UPSERT_ROW_COUNT);
      statements.push(buildUpsert(tableName, columnNames, chunk));
    }
    return statements;
  };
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
