import { createAccountStore } from '@/stores/account/account-store';
import { createFavouriteSyncStore } from '@/stores/account/favourite-sync-store';
import { createAlarmStore } from '@/stores/alarm/alarm-store';
import type { AppStores } from '@/stores/app-stores';
import { createBackupStore } from '@/stores/backup/backup-store';
import { createCloudQueries } from '@/stores/cloud/cloud-queries';
import { createCloudStore } from '@/stores/cloud/cloud-store';
import { createDownloadStore } from '@/stores/cloud/download-store';
import { createUploadStore } from '@/stores/cloud/upload-store';
import { createDeviceLibraryStore } from '@/stores/device-library/device-library-store';
import { createEqualizerStore } from '@/stores/equalizer/equalizer-store';
import { createImportStore } from '@/stores/import/import-store';
import { createLibraryQueries } from '@/stores/library/library-queries';
import { createLibraryStore } from '@/stores/library/library-store';
import { createNetworkStore } from '@/stores/network/network-store';
import { createPositionStore } from '@/stores/player/player-state';
import { createPlayerStore } from '@/stores/player/player-store';
import { createPlaylistQueries } from '@/stores/playlists/playlist-queries';
import { createPlaylistStore } from '@/stores/playlists/playlist-store';
import { createEntitlementStore } from '@/stores/premium/entitlement-store';
import { createPremiumStore } from '@/stores/premium/premium-store';
import { createStationSearchStore } from '@/stores/radio/station-search-store';
import { createStationStore } from '@/stores/radio/station-store';
import { createSettingsStore } from '@/stores/settings/settings-store';
import { createSleepStore } from '@/stores/sleep/sleep-store';
import type { StoreContext } from '@/stores/store-context';

import { createPlayableFactory } from './create-playable';

/** Creates each store after the stores that it depends on. */
export async function createStores(context: StoreContext): Promise<AppStores> {
  const networkStore = createNetworkStore(context);
  const settingsStore = await createSettingsStore(context);
  const entitlementStore = await createEntitlementStore(context);
  const positionStore = createPositionStore();
  const createPlayable = createPlayableFactory(context, { networkStore, settingsStore });
  const playerStore = createPlayerStore({ context, positionStore, settingsStore, createPlayable });
  const libraryStore = await createLibraryStore(context, playerStore);
  const playlistQueries = createPlaylistQueries(context);
  const stationStore = await createStationStore(context, playerStore);
  const sleepStore = await createSleepStore(context, { playerStore, stationStore });
  const accountStore = await createAccountStore(context);
  const premiumStore = createPremiumStore(context, accountStore, entitlementStore);
  const cloudStore = createCloudStore(context, playerStore);
  const stores = {
    accountStore,
    alarmStore: await createAlarmStore(context, { networkStore, playerStore, sleepStore }),
    cloudQueries: createCloudQueries(context),
    cloudStore,
    deviceLibraryStore: createDeviceLibraryStore(context, playerStore),
    downloadStore: createDownloadStore(context),
    entitlementStore,
    equalizerStore: await createEqualizerStore(context, entitlementStore),
    favouriteSyncStore: await createFavouriteSyncStore(context, stationStore),
    importStore: createImportStore(context),
    libraryQueries: createLibraryQueries(context),
    libraryStore,
    networkStore,
    noticeStore: context.noticeStore,
    playerStore,
    playlistQueries,
    playlistStore: createPlaylistStore(context, libraryStore, playlistQueries),
    positionStore,
    premiumStore,
    settingsStore,
    sleepStore,
    stationSearchStore: await createStationSearchStore(context),
    stationStore,
    toastStore: context.toastStore,
    uploadStore: createUploadStore(context, cloudStore, premiumStore),
  };
  return { ...stores, backupStore: createBackupStore(context, stores) };
}
