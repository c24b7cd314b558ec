import difference from 'lodash/difference';

import { getArtworkPath } from '@/domain/artwork';
import type { TrackOrder } from '@/domain/library/sort-orders';
import type { Track } from '@/domain/track';
import type { SqlExecutor } from '@/services/database/database';
import { insertRows, JSON_VALUES, selectIds, selectJson } from '@/services/database/json-sql';
import { TRACK_ORDERINGS } from '@/services/library/collection-sql';
import { deleteTracks } from '@/services/library/library-writer';
import { addOrphanCandidates } from '@/services/library/orphan-files';
import { selectTrack, selectTracksWhere } from '@/services/library/track-repository';
import type { CloudArtwork, CloudFile } from '@functions/api-types';

/** Matches the track whose id is ?1, and the other tracks of its disc image. */
const SHARES_FILE = `(contentHash, source, ownerId) IS (
  SELECT contentHash, source, ownerId FROM tracks WHERE id = ?1)`;

export interface MissingArtwork {
  /** One of the files that have this cover. */
  key: string;
  artwork: CloudArtwork;
}

export async function selectActiveUserId(executor: SqlExecutor): Promise<string | null> {
  const [row] = await executor.selectRows<{ userId: string | null }>(
    'SELECT userId FROM activeAccount',
  );
  return row?.userId ?? null;
}

export function updateActiveUserId(executor: SqlExecutor, userId: string | null): Promise<void> {
  return executor.executeStatement('UPDATE activeAccount SET userId = ?', [userId]);
}

export function insertCloudFiles(
  executor: SqlExecutor,
  ownerId: string,
  files: readonly CloudFile[],
): Promise<void> {
  const rows = files.map((file) => ({
    key: file.key,
    ownerId,
    contentHash: file.contentHash,
    artworkPath: file.artwork && getArtworkPath(file.artwork),
    json: JSON.stringify(file),
  }));
  return insertRows(executor, 'cloudFiles', rows, 'REPLACE');
}

export async function replaceCloudFiles(
  transaction: SqlExecutor,
  ownerId: string,
  files: readonly CloudFile[],
): Promise<void> {
  // A file never changes under its key, so only the difference is written.
  const sql = 'SELECT key AS id FROM cloudFiles WHERE ownerId = ?';
  const storedKeys = new Set(await selectIds(transaction, sql, [ownerId]));
  const deletedKeys = difference(
    [...storedKeys],
    files.map(({ key }) => key),
  );
  await transaction.executeStatement(`DELETE FROM cloudFiles WHERE key IN ${JSON_VALUES}`, [
    JSON.stringify(deletedKeys),
  ]);
  const newFiles = files.filter(({ key }) => !storedKeys.has(key));
  await insertCloudFiles(transaction, ownerId, newFiles);
}

export function deleteCloudFile(executor: SqlExecutor, key: string): Promise<void> {
  return executor.executeStatement('DELETE FROM cloudFiles WHERE key = ?', [key]);
}

/** Deletes the account's listing, cloud tracks and downloads. Returns the ids of those tracks. */
export async function deleteOwnerRows(
  transaction: SqlExecutor,
  ownerId: string,
): Promise<string[]> {
  await replaceCloudFiles(transaction, ownerId, []);
  const sql = `SELECT id FROM tracks WHERE ownerId = ? AND source = 'cloud'`;
  const trackIds = await selectIds(transaction, sql, [ownerId]);
  await deleteTracks(transaction, trackIds);
  return trackIds;
}

export function selectFileTracks(executor: SqlExecutor, track: Track): Promise<Track[]> {
  return selectTracksWhere(executor, `${SHARES_FILE} ORDER BY segmentStartSample`, [track.id]);
}

/** Changes nothing if an import has made the track local in the meantime. */
export function markDownloaded(
  executor: SqlExecutor,
  trackId: string,
  path: string,
): Promise<void> {
  return executor.executeStatement(
    `UPDATE tracks SET uri = ?2, downloaded = TRUE, availability = 'available'
     WHERE ${SHARES_FILE} AND source = 'cloud'`,
    [trackId, path],
  );
}

/** Run this in LibraryStorage.commitChange, which then deletes the file. */
export async function unmarkDownloaded(transaction: SqlExecutor, trackId: string): Promise<void> {
  const track = await selectTrack(transaction, trackId);
  if (!track?.downloaded) return;
  await addOrphanCandidates(transaction, [track.uri]);
  await transaction.executeStatement(
    `UPDATE tracks SET uri = '', downloaded = FALSE, availability = 'available' WHERE ${SHARES_FILE}`,
    [trackId],
  );
}

/** Returns the account's cloud tracks and uploaded local tracks. */
export function selectCloudTrackIds(
  executor: SqlExecutor,
  ownerId: string,
  order: TrackOrder,
): Promise<string[]> {
  // Only local tracks have an albumId, so ordering by it would split a partly local album.
  return selectIds(
    executor,
    `SELECT id, albumKey AS albumId FROM tracks AS track
     WHERE ownerId = ? ORDER BY ${TRACK_ORDERINGS[order].terms}`,
    [ownerId],
  );
}

export function selectStreamOnlyTrackIds(
  executor: SqlExecutor,
  ownerId: string,
): Promise<string[]> {
  return selectIds(
    executor,
    `SELECT id FROM tracks WHERE ownerId = ? AND source = 'cloud' AND NOT downloaded`,
    [ownerId],
  );
}

export function selectUploadableTrackIds(executor: SqlExecutor): Promise<string[]> {
  return selectIds(
    executor,
    `SELECT id FROM tracks WHERE source = 'local' AND cloudKey IS NULL ORDER BY titleSortKey`,
  );
}

/** Returns the cloud tracks of the accounts that are not signed in. */
export function selectHiddenTrackIds(executor: SqlExecutor): Promise<string[]> {
  return selectIds(executor, 'SELECT id FROM hiddenTracks');
}

/** Returns each cover that the account's cloud tracks lack, once, in list order. */
export function selectMissingArtwork(
  executor: SqlExecutor,
  ownerId: string,
): Promise<MissingArtwork[]> {
  return selectJson(
    executor,
    `SELECT json_group_array(json_object('key', key, 'artwork', json -> 'artwork')) AS json
     FROM (
       SELECT file.key, file.json FROM cloudFiles AS file JOIN tracks ON cloudKey = file.key
       WHERE file.ownerId = ? AND file.artworkPath NOT NULL
         AND source = 'cloud' AND tracks.artworkPath IS NULL
       GROUP BY file.artworkPath ORDER BY min(titleSortKey))`,
    [ownerId],
  );
}

/** Gives a downloaded cover to the cloud tracks whose files name it. */
export function assignArtwork(executor: SqlExecutor, artworkPath: string): Promise<void> {
  return executor.executeStatement(
    `UPDATE tracks SET artworkPath = ?1
     WHERE source = 'cloud' AND cloudKey IN (SELECT key FROM cloudFiles WHERE artworkPath = ?1)`,
    [artworkPath],
  );
}
