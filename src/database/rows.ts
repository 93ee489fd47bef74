import type { SqlConnection, SqlValue } from './database';

/** `Model` as SQLite returns it, with 0 or 1 in place of each boolean. */
export type StoredRow<Model> = {
  [Key in keyof Model]: Model[Key] extends boolean ? number : Model[Key];
};

/** Returns the first row of a query that must have one. */
export async function queryRequiredRow<Row>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const [row] = await connection.query<Row>(sql, parameters);
  if (!row) throw new Error(`Query returned no row for ${JSON.stringify(parameters)}: ${sql}`);
  return row;
}

/**
 * Inserts `rows`, each with one value for each of `columns`, in a single statement. Passing them
 * as one JSON parameter avoids a native call per row and SQLite's limit on bound values.
 */
export async function insertRows(
  connection: SqlConnection,
  table: string,
  columns: readonly string[],
  rows: readonly (SqlValue | boolean)[][],
): Promise<void> {
  if (rows.length === 0) return;
  const values = columns.map((_, index) => `value ->> ${index}`);
  await connection.execute(
    `INSERT INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
