import type { Database } from './database';
import { MIGRATIONS } from './migrations';

/** Holds the indexes of 50,000 tracks, which the default 2 MB does not. It fills only on demand. */
const PAGE_CACHE_KIB = 32_768;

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

  await database.executeScript(
    `PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -${PAGE_CACHE_KIB}`,
  );
  for (const [offset, migration] of MIGRATIONS.slice(version).entries()) {
    await database.runTransaction(async (transaction) => {
      await transaction.executeScript(migration);
      await transaction.executeScript(`PRAGMA user_version = ${version + offset + 1}`);
    });
  }
}
