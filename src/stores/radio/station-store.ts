import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  addRecentStation,
  applyFavouriteChanges,
  type FavouriteChanges,
  isFavouriteStation,
  MAX_FAVOURITE_COUNT,
  type SavedStations,
  savedStationsSchema,
} from '@/domain/radio/saved-stations';
import type { Station } from '@/domain/station';
import { formatInteger } from '@/domain/text/format';
import { persistStore } from '@/stores/persist-store';
import type { PlayerStore } from '@/stores/player/player-store';
import type { StoreContext } from '@/stores/store-context';

import { createStationQueueActions, type StationQueueActions } from './station-queue-actions';

const FAVOURITE_LIMIT_MESSAGE = `You can keep ${formatInteger(MAX_FAVOURITE_COUNT)} favourite stations. Remove one to add another.`;

export interface StationState extends SavedStations, StationQueueActions {
  /** A removal shows a toast that offers Undo. */
  toggleFavourite(station: Station): void;
  /** Applies `changes` in one update, with no toast. */
  mergeFavourites(changes: FavouriteChanges): void;
  recordPlayback(station: Station): void;
}

export type StationStore = StoreApi<StationState>;

export function createStationStore(
  context: StoreContext,
  playerStore: PlayerStore,
): Promise<StationStore> {
  const { showToast, showError } = context.toastStore.getState();

  const store = createStore<StationState>((set, get) => {
    function mergeFavourites(changes: FavouriteChanges): void {
      set(applyFavouriteChanges(get(), changes));
    }

    function addFavourite(station: Station): void {
      if (get().favourites.length >= MAX_FAVOURITE_COUNT) showError(FAVOURITE_LIMIT_MESSAGE);
      else mergeFavourites({ added: [station], removedIds: [] });
    }

    function removeFavourite(station: Station): void {
      mergeFavourites({ added: [], removedIds: [station.stationId] });
      showToast(`Removed “${station.name}” from Favourites`, {
        label: 'Undo',
        onPress: () => addFavourite(station),
      });
    }

    return {
      favourites: [],
      recents: [],
      ...createStationQueueActions(context, playerStore),
      mergeFavourites,
      toggleFavourite(station) {
        if (isFavouriteStation(get(), station.stationId)) removeFavourite(station);
        else addFavourite(station);
      },
      recordPlayback(station) {
        set({ recents: addRecentStation(get(), station, context.scheduler.getCurrentTimeMs()) });
      },
    };
  });

  return persistStore(context, store, {
    key: 'stations',
    version: 1,
    schema: savedStationsSchema,
    label: 'favourite stations',
  });
}
