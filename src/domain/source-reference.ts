import * as z from 'zod';

import { type Station, stationSchema } from './station';

/** A station is a copy, so that it plays without the catalogue and after it leaves Favourites. */
export const sourceReferenceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('playlist'), playlistId: z.string() }),
  z.object({ kind: z.literal('station'), station: stationSchema }),
]);

/** What the sleep timer or the alarm plays. */
export type SourceReference = z.infer<typeof sourceReferenceSchema>;

/** Two references with the same key play the same source. */
export function getSourceKey(sourceRef: SourceReference | null): string {
  if (!sourceRef) return 'none';
  return sourceRef.kind === 'playlist'
    ? `playlist:${sourceRef.playlistId}`
    : `station:${sourceRef.station.stationId}`;
}

/** Returns `sourceRef`, or a reference to the version of its station that `stations` holds. */
export function refreshStationSource(
  sourceRef: SourceReference | null,
  stations: readonly Station[],
): SourceReference | null {
  if (sourceRef?.kind !== 'station') return sourceRef;
  const station = stations.find(({ stationId }) => stationId === sourceRef.station.stationId);
  return station ? { kind: 'station', station } : sourceRef;
}
