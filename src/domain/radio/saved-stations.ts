import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import * as z from 'zod';

import { type Station, stationSchema } from '@/domain/station';
import { getSortKey } from '@/domain/text/normalize';

/** Keeps the stored value well below the 2 MB that Android can read from one AsyncStorage key. */
export const MAX_FAVOURITE_COUNT = 1000;
const MAX_RECENT_COUNT = 20;

export const savedStationsSchema = z.object({
  /** Sorted by name, so that the order is the same on each phone of an account. */
  favourites: z.array(stationSchema),
  /** The most recently played first. */
  recents: z.array(stationSchema),
});

export type SavedStations = z.infer<typeof savedStationsSchema>;

export interface FavouriteChanges {
  /** Each replaces the favourite that has its `stationId`. */
  added: readonly Station[];
  removedIds: readonly string[];
}

export function isFavouriteStation({ favourites }: SavedStations, stationId: string): boolean {
  return favourites.some((station) => station.stationId === stationId);
}

export function applyFavouriteChanges(
  saved: SavedStations,
  { added, removedIds }: FavouriteChanges,
): SavedStations {
  const favouritesById = new Map(saved.favourites.map((station) => [station.stationId, station]));
  removedIds.forEach((stationId) => favouritesById.delete(stationId));
  added.forEach((station) =>
    favouritesById.set(station.stationId, { ...station, favourite: true }),
  );
  return {
    favourites: sortBy([...favouritesById.values()], ({ name }) => getSortKey(name), 'stationId'),
    recents: saved.recents.map((recent) => ({
      ...(favouritesById.get(recent.stationId) ?? { ...recent, favourite: false }),
      lastPlayedAt: recent.lastPlayedAt,
    })),
  };
}

/** Returns the recents with `station` first. */
export function addRecentStation(
  saved: SavedStations,
  station: Station,
  lastPlayedAt: number,
): Station[] {
  const favourite = isFavouriteStation(saved, station.stationId);
  const recents = unionBy([{ ...station, favourite, lastPlayedAt }], saved.recents, 'stationId');
  return recents.slice(0, MAX_RECENT_COUNT);
}
