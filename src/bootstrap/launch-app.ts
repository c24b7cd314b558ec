import { ALL_SONGS } from '@/domain/library/collection';
import { INTERRUPTED_MIGRATION_NOTICE } from '@/domain/storage/notices';
import type { AppServices } from '@/services/app-services';
import { migrateDatabase } from '@/services/database/migrate-database';
import { recordMigrationAttempt } from '@/services/database/migration-journal';
import type { App, AppStores } from '@/stores/app-stores';
import type { StoreContext } from '@/stores/store-context';

import { restoreAccount } from './connect-account';
import { connectAlarm } from './connect-alarm';
import { connectStores } from './connect-stores';
import { createStoreContext } from './create-store-context';
import { createStores } from './create-stores';

/** Reads the first screen's rows before a long saved queue occupies the database. */
async function prefetchFirstScreen(
  { queryClient }: StoreContext,
  { libraryQueries, libraryStore }: AppStores,
): Promise<void> {
  const order = libraryStore.getState().collectionOrders.folder;
  await queryClient.prefetchQuery(libraryQueries.getCollection(ALL_SONGS));
  await queryClient.prefetchQuery(libraryQueries.getCollections('folder', order));
}

async function finishLaunch(context: StoreContext, stores: AppStores): Promise<void> {
  await stores.playerStore.getState().restoreSavedQueue().catch(context.logger.logError);
  connectAlarm(context, stores);
  await context.playbackCache.trimFiles().catch(context.logger.logError);
  await restoreAccount(stores).catch(context.logger.logError);
}

/** Resolves when the first screen can render. */
export async function launchApp(services: AppServices): Promise<App> {
  const wasMigrationInterrupted = await recordMigrationAttempt(services);
  await migrateDatabase(services.database);
  const context = createStoreContext(services);
  if (wasMigrationInterrupted) {
    context.noticeStore.getState().addNotice(INTERRUPTED_MIGRATION_NOTICE);
  }
  await context.libraryStorage.recoverFiles().catch(context.logger.logError);
  const stores = await createStores(context);
  await prefetchFirstScreen(context, stores);
  connectStores(context, stores);
  return { context, stores, backgroundLaunch: finishLaunch(context, stores) };
}
