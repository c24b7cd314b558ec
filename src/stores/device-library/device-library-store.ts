import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DevicePermission } from '@/domain/device-library/device-item';
import { createTaskQueue } from '@/services/async/task-queue';
import {
  type DeviceTrackList,
  markGoneTracks,
  selectDeviceTrackList,
} from '@/services/device-library/device-track-repository';
import { synchronizeDeviceTracks } from '@/services/device-library/synchronize-device-tracks';
import {
  createLibraryQuery,
  createTrackQueries,
  invalidateLibraryQueries,
  type LibraryQuery,
} from '@/stores/library/library-queries';
import type { PlayerStore } from '@/stores/player/player-store';
import type { StoreContext } from '@/stores/store-context';

import { createDetailReader, type DetailReader } from './detail-reader';

export type DeviceScan =
  | { status: 'listing'; itemCount: number }
  | { status: 'readingTags'; percent: number }
  | { status: 'done' | 'failed' };

export interface DeviceLibraryState extends Pick<DetailReader, 'readShownTrack'> {
  /** Null until the first check has finished. */
  permission: DevicePermission | null;
  scan: DeviceScan;
  trackListQuery: LibraryQuery<DeviceTrackList>;
  /** Checks the permission, then makes the stored tracks match the device. */
  synchronizeTracks(): Promise<void>;
  /** Synchronizes the tracks, then reads their missing tags until `signal` aborts. */
  scanLibrary(signal: AbortSignal): Promise<void>;
  /** Shows the system's prompt. */
  requestPermission(): Promise<void>;
}

export type DeviceLibraryStore = StoreApi<DeviceLibraryState>;

const SCAN_START: DeviceScan = { status: 'listing', itemCount: 0 };

export function createDeviceLibraryStore(
  context: StoreContext,
  playerStore: PlayerStore,
): DeviceLibraryStore {
  const { database, deviceLibrary, logger, queryClient, toastStore } = context;
  const { readShownTrack, readRemainingTags } = createDetailReader(context, playerStore);
  const { prefetchTracks } = createTrackQueries(context);
  const enqueueTask = createTaskQueue();

  async function readTrackList(): Promise<DeviceTrackList> {
    const list = await selectDeviceTrackList(database);
    await prefetchTracks(list.trackIds);
    return list;
  }

  return createStore<DeviceLibraryState>((set) => {
    async function synchronizeTracks(): Promise<void> {
      const permission = await deviceLibrary.getPermission();
      set({ permission, scan: SCAN_START });
      const changedCount =
        permission === 'granted'
          ? await synchronizeDeviceTracks(context, (itemCount) =>
              set({ scan: { status: 'listing', itemCount } }),
            )
          : await markGoneTracks(database, []);
      if (changedCount > 0) invalidateLibraryQueries(queryClient);
    }

    function enqueueScan(runScan: () => Promise<void>): Promise<void> {
      return enqueueTask(async () => {
        try {
          await runScan();
          set({ scan: { status: 'done' } });
        } catch (error) {
          logger.logError(error);
          // The pages before the failure have been stored.
          invalidateLibraryQueries(queryClient);
          set({ scan: { status: 'failed' } });
        }
      });
    }

    return {
      permission: null,
      scan: SCAN_START,
      trackListQuery: createLibraryQuery(['deviceTracks'], readTrackList),
      readShownTrack,
      synchronizeTracks: () => enqueueScan(synchronizeTracks),

      scanLibrary: (signal) =>
        enqueueScan(async () => {
          if (signal.aborted) return;
          await synchronizeTracks();
          await readRemainingTags(signal, (percent) =>
            set({ scan: { status: 'readingTags', percent } }),
          );
        }),

      async requestPermission() {
        try {
          set({ permission: await deviceLibrary.requestPermission(), scan: SCAN_START });
        } catch (error) {
          toastStore.getState().showError('Access couldn’t be requested. Try again.', error);
        }
      },
    };
  });
}
