import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createRecords,
  type FavouriteRecord,
  favouriteRecordSchema,
  getFavouriteChanges,
  getNewerRecords,
  replaceRecords,
} from '@/domain/account/favourite-records';
import type { FavouriteChanges } from '@/domain/radio/saved-stations';
import type { Station } from '@/domain/station';
import { persistStore } from '@/stores/persist-store';
import type { StationStore } from '@/stores/radio/station-store';
import type { StoreContext } from '@/stores/store-context';

const storedSyncSchema = z.object({
  /** The account whose favourites the station store holds, or null if they are this phone's own. */
  ownerId: z.string().nullable(),
  recordsByOwnerId: z.record(z.string(), z.array(favouriteRecordSchema)),
});

export interface FavouriteSyncState extends z.infer<typeof storedSyncSchema> {
  /** Hides the previous account's favourites. Those saved while signed out join the new account. */
  setOwner(ownerId: string | null): void;
  /** Records and sends changes to the station store's favourites. */
  recordChanges(stations: readonly Station[]): void;
  /** Exchanges changes with the server. After a failure, the next call repeats what is left. */
  syncFavourites(): Promise<void>;
  deleteOwnerData(ownerId: string): void;
}

export type FavouriteSyncStore = StoreApi<FavouriteSyncState>;

export function createFavouriteSyncStore(
  context: StoreContext,
  stationStore: StationStore,
): Promise<FavouriteSyncStore> {
  const { remoteFavourites, scheduler } = context;
  let isApplyingChanges = false;

  /** These changes are not the user's, so recordChanges ignores them. */
  function applyChanges(changes: FavouriteChanges): void {
    isApplyingChanges = true;
    stationStore.getState().mergeFavourites(changes);
    isApplyingChanges = false;
  }

  async function sendRecords(ownerId: string, records: FavouriteRecord[]): Promise<void> {
    await Promise.allSettled(records.map((record) => remoteFavourites.saveRecord(ownerId, record)));
  }

  const store = createStore<FavouriteSyncState>((set, get) => {
    function getRecords(ownerId: string): FavouriteRecord[] {
      return get().recordsByOwnerId[ownerId] ?? [];
    }

    function storeRecords(ownerId: string, newRecords: FavouriteRecord[]): void {
      const records = replaceRecords(getRecords(ownerId), newRecords);
      set({ recordsByOwnerId: { ...get().recordsByOwnerId, [ownerId]: records } });
    }

    function storeChanges(ownerId: string, stations: readonly Station[]): FavouriteRecord[] {
      const records = createRecords(stations, getRecords(ownerId), scheduler.getCurrentTimeMs());
      storeRecords(ownerId, records);
      return records;
    }

    function switchOwner(ownerId: string | null): void {
      if (get().ownerId !== null) {
        const removedIds = stationStore.getState().favourites.map(({ stationId }) => stationId);
        applyChanges({ added: [], removedIds });
      }
      set({ ownerId });
      if (ownerId !== null) storeChanges(ownerId, stationStore.getState().favourites);
    }

    return {
      ownerId: null,
      recordsByOwnerId: {},

      setOwner(ownerId) {
        if (ownerId !== get().ownerId) switchOwner(ownerId);
        // Also for the same account at launch, which restores a list that could not be read.
        if (ownerId !== null) applyChanges(getFavouriteChanges(getRecords(ownerId)));
      },

      recordChanges(stations) {
        const { ownerId } = get();
        if (ownerId === null || isApplyingChanges) return;
        void sendRecords(ownerId, storeChanges(ownerId, stations));
      },

      async syncFavourites() {
        const { ownerId } = get();
        if (ownerId === null) return;
        const remoteRecords = await remoteFavourites.listRecords(ownerId).catch(() => null);
        if (remoteRecords === null || ownerId !== get().ownerId) return;
        const newerRecords = getNewerRecords(remoteRecords, getRecords(ownerId));
        if (newerRecords.length > 0) {
          applyChanges(getFavouriteChanges(newerRecords));
          storeRecords(ownerId, newerRecords);
        }
        await sendRecords(ownerId, getNewerRecords(getRecords(ownerId), remoteRecords));
      },

      deleteOwnerData(ownerId) {
        const { [ownerId]: deletedRecords, ...recordsByOwnerId } = get().recordsByOwnerId;
        set({ recordsByOwnerId });
      },
    };
  });
  return persistStore(context, store, {
    key: 'favouriteSync',
    version: 1,
    schema: storedSyncSchema,
    label: 'synced stations',
  });
}
