// Each value that crosses to SQLite costs a native call, so bulk data crosses as one JSON text.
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

/** Inserts `rows`, whose keys are column names, in one statement. */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: readonly object[],
  onConflict: 'ABORT' | 'IGNORE' | 'REPLACE' = 'ABORT',
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const values = columns.map((column) => `value ->> '${column}'`);
  await executor.executeStatement(
    `INSERT OR ${onConflict} INTO ${table} (${columns.join()})
     SELECT ${values.join()} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
