import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  EMPTY_STATION_SEARCH,
  hasFilters,
  type StationSearch,
} from '@/domain/radio/station-search';
import { type Station, stationSchema } from '@/domain/station';
import { persistStore } from '@/stores/persist-store';
import type { StoreContext } from '@/stores/store-context';

const MAX_LAST_RESULT_COUNT = 20;

export interface StationSearchState {
  /** `query` is the text of the search field, as typed. */
  search: StationSearch;
  /** Makes an empty search list every station in place of Favourites. */
  isBrowsingAll: boolean;
  /** The first results of the latest search that found something. It is shown offline. */
  lastResults: Station[];
  updateSearch(changes: Partial<StationSearch>): void;
  clearFilters(): void;
  showFavourites(): void;
  showAllStations(): void;
  setLastResults(stations: Station[]): void;
}

export type StationSearchStore = StoreApi<StationSearchState>;

export function isShowingResults({ search, isBrowsingAll }: StationSearchState): boolean {
  return isBrowsingAll || search.query.trim() !== '' || hasFilters(search);
}

export function createStationSearchStore(context: StoreContext): Promise<StationSearchStore> {
  const store = createStore<StationSearchState>((set, get) => ({
    search: EMPTY_STATION_SEARCH,
    isBrowsingAll: false,
    lastResults: [],
    updateSearch: (changes) => set({ search: { ...get().search, ...changes } }),
    clearFilters: () => set({ search: { ...EMPTY_STATION_SEARCH, query: get().search.query } }),
    showFavourites: () => set({ search: EMPTY_STATION_SEARCH, isBrowsingAll: false }),
    showAllStations: () => set({ search: EMPTY_STATION_SEARCH, isBrowsingAll: true }),
    setLastResults: (stations) => set({ lastResults: stations.slice(0, MAX_LAST_RESULT_COUNT) }),
  }));
  return persistStore(context, store, {
    key: 'stationResults',
    version: 1,
    schema: z.object({ lastResults: z.array(stationSchema) }),
    label: 'last station results',
  });
}
