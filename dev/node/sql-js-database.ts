import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import { createDatabase, type Database } from '@/services/database/database';

/** Opens an in-memory database, which is empty unless `fileBytes` holds an SQLite file. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(fileBytes);
}

export function createSqlJsDatabase(connection: SqlJsDatabase): Database {
  return createDatabase({
    async executeScript(sql) {
      connection.exec(sql);
    },
    async executeStatement(sql, parameters = []) {
      connection.run(sql, parameters);
    },
    async selectRows<Row>(sql: string, parameters = []) {
      const statement = connection.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  });
}
