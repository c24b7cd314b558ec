import { QueryClient } from '@tanstack/react-query';

import { ALL_SONGS } from '@/domain/library/collection';
import { INTERRUPTED_MIGRATION_NOTICE } from '@/domain/storage/notices';
import { createApeSourceFactory } from '@/services/ape/ape-source-factory';
import type { AppServices } from '@/services/app-services';
import { createAudioGraph } from '@/services/audio/audio-graph';
import { addDecodeErrors } from '@/services/audio/decode-errors';
import { migrateDatabase } from '@/services/database/migrate-database';
import { recordMigrationAttempt } from '@/services/database/migration-journal';
import { createLibraryStorage } from '@/services/library/library-storage';
import { PlaybackCache } from '@/services/playback/playback-cache';
import type { App, AppStores } from '@/stores/app-stores';
import { addStorageFullNotice, createNoticeStore } from '@/stores/notices/notice-store';
import type { StoreContext } from '@/stores/store-context';
import { createToastStore } from '@/stores/toast/toast-store';

import { connectAccount, restoreAccount } from './connect-account';
import { connectAlarm } from './connect-alarm';
import { connectAudioOutput } from './connect-audio-output';
import { connectCloud } from './connect-cloud';
import { connectDeviceLibrary } from './connect-device-library';
import { connectEqualizer } from './connect-equalizer';
import { connectImportJournal } from './connect-import-journal';
import { connectInterruptions } from './connect-interruptions';
import { connectMediaSession } from './connect-media-session';
import { connectPlayCounts } from './connect-play-counts';
import { connectRadio } from './connect-radio';
import { connectSharedFiles } from './connect-shared-files';
import { connectSystemPlayer } from './connect-system-player';
import { createStores } from './create-stores';

function createStoreContext(services: AppServices): StoreContext {
  const audioSourceFactory = addDecodeErrors(services.audioSourceFactory);
  const noticeStore = createNoticeStore();
  const logger = addStorageFullNotice(services.logger, noticeStore);
  const playbackCache = new PlaybackCache(services);
  return {
    ...services,
    audioGraph: createAudioGraph(services.audioOutput),
    audioSourceFactory: createApeSourceFactory({ ...services, audioSourceFactory, playbackCache }),
    libraryStorage: createLibraryStorage(services.database, services.fileStorage),
    logger,
    noticeStore,
    playbackCache,
    // Screens offer Retry and show their own offline states.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { retry: false, networkMode: 'always', structuralSharing: false },
      },
    }),
    toastStore: createToastStore(logger),
  };
}

/** Reads the first screen's rows before a long saved queue occupies the database. */
async function prefetchFirstScreen(
  { queryClient }: StoreContext,
  { libraryQueries, libraryStore }: AppStores,
): Promise<void> {
  const order = libraryStore.getState().collectionOrders.folder;
  await queryClient.prefetchQuery(libraryQueries.getCollection(ALL_SONGS));
  await queryClient.prefetchQuery(libraryQueries.getCollections('folder', order));
}

/** Subscribes each part of the app that reacts to another. */
function connectStores(context: StoreContext, stores: AppStores): void {
  connectAccount(context, stores);
  connectAudioOutput(context, stores);
  connectCloud(context, stores);
  connectDeviceLibrary(context, stores);
  connectEqualizer(context, stores);
  connectImportJournal(context, stores);
  connectInterruptions(context, stores);
  connectMediaSession(context, stores);
  connectPlayCounts(stores);
  connectRadio(context, stores);
  connectSharedFiles(context, stores);
  connectSystemPlayer(context, stores);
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
