import type { Track } from '@/domain/track';
import type { SqlExecutor, SqlValue } from '@/services/database/database';
import { JSON_VALUES, selectIds } from '@/services/database/json-sql';

type BooleanColumn = 'isCompilation' | 'downloaded' | 'favourite';
type TrackRow = Omit<Track, BooleanColumn> & Record<BooleanColumn, number>;

/** The fields that no collection or derived column depends on. */
export type TrackChanges = Partial<
  Pick<
    Track,
    | 'uri'
    | 'availability'
    | 'favourite'
    | 'playCount'
    | 'lastPlayedAt'
    | 'cloudKey'
    | 'downloaded'
    | 'ownerId'
  >
>;

const TRACK_COLUMNS = `
  id, source, uri, folder, fileName, byteCount, contentHash, artworkPath, addedAt, cloudKey,
  downloaded, ownerId, availability, favourite, playCount, lastPlayedAt, title, artist, album,
  albumArtist, isCompilation, genre, year, trackNumber, discNumber, format, durationMs, sampleRate,
  sampleCount, bitDepth, bitrateKbps, segmentStartSample, imageSampleCount, trackGainDb, trackPeak,
  albumGainDb, albumPeak`;

const HAS_LOCAL_CONTENT = `contentHash = ? AND source = 'local'`;

export async function selectTracksWhere(
  executor: SqlExecutor,
  condition: string,
  parameters?: SqlValue[],
): Promise<Track[]> {
  const rows = await executor.selectRows<TrackRow>(
    `SELECT ${TRACK_COLUMNS} FROM tracks WHERE ${condition}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    isCompilation: Boolean(row.isCompilation),
    downloaded: Boolean(row.downloaded),
    favourite: Boolean(row.favourite),
  }));
}

/** Returns one entry for each id, in order; null where the track does not exist. */
export async function selectTracks(
  executor: SqlExecutor,
  trackIds: readonly string[],
): Promise<(Track | null)[]> {
  const tracks = await selectTracksWhere(executor, `id IN ${JSON_VALUES}`, [
    JSON.stringify(trackIds),
  ]);
  const tracksById = new Map(tracks.map((track) => [track.id, track]));
  return trackIds.map((trackId) => tracksById.get(trackId) ?? null);
}

export async function selectTrack(executor: SqlExecutor, trackId: string): Promise<Track | null> {
  const [track] = await selectTracksWhere(executor, 'id = ?', [trackId]);
  return track ?? null;
}

export function selectLocalTracksByHash(
  executor: SqlExecutor,
  contentHash: string,
): Promise<Track[]> {
  return selectTracksWhere(executor, HAS_LOCAL_CONTENT, [contentHash]);
}

export async function selectLocalPathByHash(
  executor: SqlExecutor,
  contentHash: string,
): Promise<string | null> {
  const sql = `SELECT uri FROM tracks WHERE ${HAS_LOCAL_CONTENT}`;
  const [row] = await executor.selectRows<Pick<Track, 'uri'>>(sql, [contentHash]);
  return row?.uri ?? null;
}

export function updateTrack(
  executor: SqlExecutor,
  trackId: string,
  changes: TrackChanges,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?1 ->> '${column}'`);
  return executor.executeStatement(`UPDATE tracks SET ${assignments.join()} WHERE id = ?2`, [
    JSON.stringify(changes),
    trackId,
  ]);
}

export function incrementPlayCount(
  executor: SqlExecutor,
  trackId: string,
  playedAt: number,
): Promise<void> {
  return executor.executeStatement(
    'UPDATE tracks SET playCount = playCount + 1, lastPlayedAt = ? WHERE id = ?',
    [playedAt, trackId],
  );
}

export function selectVideoTrackIds(executor: SqlExecutor): Promise<string[]> {
  return selectIds(executor, `SELECT id FROM tracks WHERE source = 'video'`);
}

/** Returns those of `trackIds` that exist and are neither device tracks nor cloud-only tracks. */
export function selectDeletableTrackIds(
  executor: SqlExecutor,
  trackIds: readonly string[],
): Promise<string[]> {
  return selectIds(executor, `SELECT id FROM libraryTracks WHERE id IN ${JSON_VALUES}`, [
    JSON.stringify(trackIds),
  ]);
}
