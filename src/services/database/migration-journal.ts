import type { AppServices } from '@/services/app-services';

import { selectSchemaVersion } from './migrate-database';
import { MIGRATIONS } from './migrations';

/** Holds the schema version that the latest upgrade set out to reach. */
const TARGET_VERSION_KEY = 'migrationTarget';

/**
 * Call before migrateDatabase. Resolves to true if an earlier launch began the pending upgrade and
 * did not finish it. Never rejects, so that it cannot prevent a launch.
 */
export async function recordMigrationAttempt({
  database,
  keyValueStorage,
  logger,
}: Pick<AppServices, 'database' | 'keyValueStorage' | 'logger'>): Promise<boolean> {
  try {
    const version = await selectSchemaVersion(database);
    if (version === 0 || version >= MIGRATIONS.length) return false;
    const targetVersion = String(MIGRATIONS.length);
    if ((await keyValueStorage.getItem(TARGET_VERSION_KEY)) === targetVersion) return true;
    await keyValueStorage.setItem(TARGET_VERSION_KEY, targetVersion);
  } catch (error) {
    logger.logError(error);
  }
  return false;
}
