import { openDatabaseAsync } from 'expo-sqlite';
import once from 'lodash/once';

import { createDatabase, type Database } from './database';

const DATABASE_NAME = 'duskdial.db';

/**
 * Opens the database on first use. `directoryUri` defaults to expo-sqlite's own directory. It must be
 * a file URI: iOS would percent-encode the space in a plain path to "Application Support".
 */
export function createExpoDatabase(directoryUri?: string): Database {
  const getConnection = once(() => openDatabaseAsync(DATABASE_NAME, {}, directoryUri));
  return createDatabase({
    async executeScript(sql) {
      await (await getConnection()).execAsync(sql);
    },
    async executeStatement(sql, parameters = []) {
      await (await getConnection()).runAsync(sql, parameters);
    },
    async selectRows(sql, parameters = []) {
      return (await getConnection()).getAllAsync(sql, parameters);
    },
  });
}
