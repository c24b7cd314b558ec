import { createAlarmStore } from '@/stores/alarm/alarm-store';
import type { AppStores } from '@/stores/app-stores';
import { createBackupStore } from '@/stores/backup/backup-store';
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
import { createStationSearchStore } from '@/stores/radio/station-search-store';
import { createStationStore } from '@/stores/radio/station-store';
import { createSettingsStore } from '@/stores/settings/settings-store';
import { createSleepStore } from '@/stores/sleep/sleep-store';
import type { StoreContext } from '@/stores/store-context';

import { createAccountStores } from './create-account-stores';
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
  const stores = {
    ...(await createAccountStores(context, { entitlementStore, playerStore, stationStore })),
    alarmStore: await createAlarmStore(context, { networkStore, playerStore, sleepStore }),
    deviceLibraryStore: createDeviceLibraryStore(context, playerStore),
    entitlementStore,
    equalizerStore: await createEqualizerStore(context, entitlementStore),
    importStore: createImportStore(context),
    libraryQueries: createLibraryQueries(context),
    libraryStore,
    networkStore,
    noticeStore: context.noticeStore,
    playerStore,
    playlistQueries,
    playlistStore: createPlaylistStore(context, libraryStore, playlistQueries),
    positionStore,
    settingsStore,
    sleepStore,
    stationSearchStore: await createStationSearchStore(context),
    stationStore,
    toastStore: context.toastStore,
  };
  return { ...stores, backupStore: createBackupStore(context, stores) };
}
