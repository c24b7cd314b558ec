import type { Database } from './database';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database user_version is ${version}; this build supports up to ${MIGRATIONS.length}`);
    this.name = 'NewerDatabaseError';
  }
}

export async function selectSchemaVersion(database: Database): Promise<number> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Applies each pending migration in its own transaction. Refuses a database from a newer build. */
export async function migrateDatabase(database: Database): Promise<void> {
  const version = await selectSchemaVersion(database);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

  await database.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  for (const [offset, migration] of MIGRATIONS.slice(version).entries()) {
    await database.runTransaction(async (transaction) => {
      await transaction.executeScript(migration);
      await transaction.executeScript(`PRAGMA user_version = ${version + offset + 1}`);
    });
  }
}
