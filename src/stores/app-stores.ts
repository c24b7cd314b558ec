import type { AccountStore } from './account/account-store';
import type { FavouriteSyncStore } from './account/favourite-sync-store';
import type { AlarmStore } from './alarm/alarm-store';
import type { BackupStore } from './backup/backup-store';
import type { CloudQueries } from './cloud/cloud-queries';
import type { CloudStore } from './cloud/cloud-store';
import type { TransferStore } from './cloud/transfer-state';
import type { DeviceLibraryStore } from './device-library/device-library-store';
import type { EqualizerStore } from './equalizer/equalizer-store';
import type { ImportStore } from './import/import-store';
import type { LibraryQueries } from './library/library-queries';
import type { LibraryStore } from './library/library-store';
import type { NetworkStore } from './network/network-store';
import type { NoticeStore } from './notices/notice-store';
import type { PositionStore } from './player/player-state';
import type { PlayerStore } from './player/player-store';
import type { PlaylistQueries } from './playlists/playlist-queries';
import type { PlaylistStore } from './playlists/playlist-store';
import type { EntitlementStore } from './premium/entitlement-store';
import type { PremiumStore } from './premium/premium-store';
import type { StationSearchStore } from './radio/station-search-store';
import type { StationStore } from './radio/station-store';
import type { SettingsStore } from './settings/settings-store';
import type { SleepStore } from './sleep/sleep-store';
import type { StoreContext } from './store-context';
import type { ToastStore } from './toast/toast-store';

export interface AppStores {
  accountStore: AccountStore;
  alarmStore: AlarmStore;
  backupStore: BackupStore;
  cloudQueries: CloudQueries;
  cloudStore: CloudStore;
  deviceLibraryStore: DeviceLibraryStore;
  downloadStore: TransferStore;
  entitlementStore: EntitlementStore;
  equalizerStore: EqualizerStore;
  favouriteSyncStore: FavouriteSyncStore;
  importStore: ImportStore;
  libraryQueries: LibraryQueries;
  libraryStore: LibraryStore;
  networkStore: NetworkStore;
  noticeStore: NoticeStore;
  playerStore: PlayerStore;
  playlistQueries: PlaylistQueries;
  playlistStore: PlaylistStore;
  positionStore: PositionStore;
  premiumStore: PremiumStore;
  settingsStore: SettingsStore;
  sleepStore: SleepStore;
  stationSearchStore: StationSearchStore;
  stationStore: StationStore;
  toastStore: ToastStore;
  uploadStore: TransferStore;
}

/** The running app. It exists outside React, and works with no screen mounted. */
export interface App {
  context: StoreContext;
  stores: AppStores;
  /** Resolves when the work that the first screen does not wait for has finished. */
  backgroundLaunch: Promise<void>;
}
