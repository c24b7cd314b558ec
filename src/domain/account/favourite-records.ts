import * as z from 'zod';

import type { FavouriteChanges } from '@/domain/radio/saved-stations';
import { type Station, stationSchema } from '@/domain/station';

export const favouriteRecordSchema = z.object({ station: stationSchema, updatedAt: z.number() });

/** The latest change to one station. `station.favourite` is false if that was a removal. */
export type FavouriteRecord = z.infer<typeof favouriteRecordSchema>;

function indexRecords(records: readonly FavouriteRecord[]): Map<string, FavouriteRecord> {
  return new Map(records.map((record) => [record.station.stationId, record]));
}

/** Returns the stations that were added, edited or removed. An unchanged one keeps its identity. */
export function getChangedStations(
  previous: readonly Station[],
  current: readonly Station[],
): Station[] {
  const previousStations = new Set(previous);
  const currentIds = new Set(current.map(({ stationId }) => stationId));
  const removedStations = previous.filter(({ stationId }) => !currentIds.has(stationId));
  return [
    ...current.filter((station) => !previousStations.has(station)),
    ...removedStations.map((station) => ({ ...station, favourite: false })),
  ];
}

/** A change is newer than the record that it replaces, even if another phone's clock is ahead. */
export function createRecords(
  stations: readonly Station[],
  knownRecords: readonly FavouriteRecord[],
  currentTimeMs: number,
): FavouriteRecord[] {
  const recordsById = indexRecords(knownRecords);
  return stations.map((station) => {
    const previousTimeMs = recordsById.get(station.stationId)?.updatedAt ?? 0;
    return { station, updatedAt: Math.max(currentTimeMs, previousTimeMs + 1) };
  });
}

/** Returns those of `records` for which `otherRecords` has nothing as recent. */
export function getNewerRecords(
  records: readonly FavouriteRecord[],
  otherRecords: readonly FavouriteRecord[],
): FavouriteRecord[] {
  const otherRecordsById = indexRecords(otherRecords);
  return records.filter(
    ({ station, updatedAt }) =>
      updatedAt > (otherRecordsById.get(station.stationId)?.updatedAt ?? -1),
  );
}

export function replaceRecords(
  records: readonly FavouriteRecord[],
  newRecords: readonly FavouriteRecord[],
): FavouriteRecord[] {
  return [...indexRecords([...records, ...newRecords]).values()];
}

export function getFavouriteChanges(records: readonly FavouriteRecord[]): FavouriteChanges {
  const stations = records.map(({ station }) => station);
  return {
    added: stations.filter(({ favourite }) => favourite),
    removedIds: stations.filter(({ favourite }) => !favourite).map(({ stationId }) => stationId),
  };
}
