import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createCustomStation,
  CUSTOM_STATION_ID_PREFIX,
  type CustomStationInput,
  EMPTY_CUSTOM_STATION,
} from '@/domain/radio/custom-station';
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
import { saveQueuedStations } from '@/services/queue/queue-repository';
import { persistStore } from '@/stores/persist-store';
import type { PlayerStore } from '@/stores/player/player-store';
import type { StoreContext } from '@/stores/store-context';

import { createStationQueueActions, type StationQueueActions } from './station-queue-actions';

const FAVOURITE_LIMIT_MESSAGE = `You can keep ${formatInteger(MAX_FAVOURITE_COUNT)} favourite stations. Remove one to add another.`;

export interface StationState extends SavedStations, StationQueueActions {
  /** What the Add station sheet held when it closed without saving. */
  customStationDraft: CustomStationInput;
  /** A removal shows a toast that offers Undo. */
  toggleFavourite(station: Station): void;
  /** Applies `changes` in one update, with no toast. */
  mergeFavourites(changes: FavouriteChanges): void;
  recordPlayback(station: Station): void;
  setCustomStationDraft(draft: CustomStationInput): void;
  /** Adds a favourite, or replaces the one with `stationId`. Returns a message if it is refused. */
  saveCustomStation(input: CustomStationInput, stationId?: string): string | null;
}

export type StationStore = StoreApi<StationState>;

function getRefusalMessage(favourites: Station[], station: Station): string | null {
  const otherFavourites = favourites.filter(({ stationId }) => stationId !== station.stationId);
  const duplicate = otherFavourites.find(({ streamUrl }) => streamUrl === station.streamUrl);
  if (duplicate) return `This stream is already in Favourites as “${duplicate.name}”.`;
  return otherFavourites.length >= MAX_FAVOURITE_COUNT ? FAVOURITE_LIMIT_MESSAGE : null;
}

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
      customStationDraft: EMPTY_CUSTOM_STATION,
      ...createStationQueueActions(context, playerStore),
      mergeFavourites,
      toggleFavourite(station) {
        if (isFavouriteStation(get(), station.stationId)) removeFavourite(station);
        else addFavourite(station);
      },
      recordPlayback(station) {
        set({ recents: addRecentStation(get(), station, context.scheduler.getCurrentTimeMs()) });
      },
      setCustomStationDraft: (customStationDraft) => set({ customStationDraft }),
      saveCustomStation(input, stationId = `${CUSTOM_STATION_ID_PREFIX}${nanoid()}`) {
        const station = createCustomStation(stationId, input);
        const refusalMessage = getRefusalMessage(get().favourites, station);
        if (refusalMessage) return refusalMessage;
        mergeFavourites({ added: [station], removedIds: [] });
        // The queue has its own copy, and Retry must use a corrected address.
        saveQueuedStations(context.database, [station]).catch(context.logger.logError);
        showToast(`Saved “${station.name}” to Favourites`);
        return null;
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
