// Each value that crosses to SQLite costs a native call, so bulk data crosses as one JSON text.
import partition from 'lodash/partition';

import type { SqlExecutor, SqlValue } from './database';

/** A subquery over a parameter that is bound to a JSON array, for use after IN. */
export const JSON_VALUES = '(SELECT value FROM json_each(?))';

/** Runs a query whose only row has the JSON text in a column named `json`, and parses it. */
export async function selectJson<Value>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Value> {
  const [row] = await executor.selectRows<{ json: string }>(sql, parameters);
  if (!row) throw new Error(`sql returned no row: ${sql}`);
  return JSON.parse(row.json) as Value;
}

/** Returns the `id` column of `sql`, in its order. */
export function selectIds(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<string[]> {
  return selectJson(executor, `SELECT json_group_array(id) AS json FROM (${sql})`, parameters);
}

/** Returns one array for each of `columns`, which for many rows is half the JSON of objects. */
export function selectColumns<Row>(
  executor: SqlExecutor,
  columns: readonly (keyof Row & string)[],
  sql: string,
  parameters?: SqlValue[],
): Promise<{ [Column in keyof Row & string]: Row[Column][] }> {
  const entries = columns.map((column) => `'${column}', json_group_array(${column})`);
  return selectJson(
    executor,
    `SELECT json_object(${entries.join()}) AS json FROM (${sql})`,
    parameters,
  );
}

export interface InsertSource {
  /** What follows the table name in an INSERT. A WHERE clause over the columns may be appended. */
  sql: string;
  parameters: SqlValue[];
}

/** `rows` must not be empty. Their keys, and each value that all of them share, are sent once. */
export function createInsertSource<Row extends object>(rows: readonly Row[]): InsertSource {
  const firstRow = rows[0]!;
  const [sharedColumns, varyingColumns] = partition(
    Object.keys(firstRow) as (keyof Row & string)[],
    (column) => rows.every((row) => row[column] === firstRow[column]),
  );
  const values = [
    ...sharedColumns.map((column, index) => `?1 ->> ${index} AS ${column}`),
    ...varyingColumns.map((column, index) => `value ->> ${index} AS ${column}`),
  ];
  const columns = [...sharedColumns, ...varyingColumns];
  return {
    sql: `(${columns.join()}) SELECT ${values.join()} FROM json_each(?2)`,
    parameters: [
      JSON.stringify(sharedColumns.map((column) => firstRow[column])),
      JSON.stringify(rows.map((row) => varyingColumns.map((column) => row[column]))),
    ],
  };
}

/** Inserts `rows`, whose keys are column names, in one statement. */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: readonly object[],
  onConflict: 'ABORT' | 'IGNORE' | 'REPLACE' = 'ABORT',
): Promise<void> {
  if (rows.length === 0) return;
  const { sql, parameters } = createInsertSource(rows);
  await executor.executeStatement(`INSERT OR ${onConflict} INTO ${table} ${sql}`, parameters);
}
