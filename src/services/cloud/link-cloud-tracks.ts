// Each cloud file of the signed-in account has exactly one track, which holds its key: the local
// track with the same content if there is one, and otherwise a track whose source is "cloud".
// A local track is shared by all accounts, so its cloudKey and ownerId follow the signed-in one.
import { createCloudTrack } from '@/domain/cloud/cloud-file';
import { getTrackIndex } from '@/domain/library/track-index';
import type { SqlExecutor } from '@/services/database/database';
import { insertRows, selectIds, selectJson } from '@/services/database/json-sql';
import { createTrackId } from '@/services/import/stage-track';
import { deleteTracks } from '@/services/library/library-writer';
import type { CloudFile } from '@functions/api-types';

import { selectActiveUserId } from './cloud-repository';

const UNLINKED_FILES = `(
  SELECT * FROM cloudFiles
  WHERE ownerId = ?1 AND NOT EXISTS (SELECT 1 FROM tracks WHERE cloudKey = key))`;

function clearStaleLinks(transaction: SqlExecutor, userId: string | null): Promise<void> {
  return transaction.executeStatement(
    `UPDATE tracks SET cloudKey = NULL, ownerId = iif(source = 'cloud', ownerId, NULL)
     WHERE cloudKey NOT NULL
       AND (cloudKey NOT IN (SELECT key FROM cloudFiles) OR (source = 'local' AND ownerId IS NOT ?))`,
    [userId],
  );
}

/** Also links a cloud track whose file was deleted and then uploaded again under a new key. */
function linkTracksByHash(transaction: SqlExecutor, userId: string): Promise<void> {
  return transaction.executeStatement(
    `UPDATE tracks SET cloudKey = link.key, ownerId = ?1
     FROM (
       SELECT file.key, (
         SELECT id FROM tracks INDEXED BY tracksByContentHash
         WHERE contentHash = file.contentHash AND (source = 'local' OR ownerId = ?1)
       ) AS trackId
       FROM ${UNLINKED_FILES} AS file) AS link
     WHERE id = link.trackId`,
    [userId],
  );
}

async function insertMissingTracks(transaction: SqlExecutor, userId: string): Promise<void> {
  const sql = `SELECT json_group_array(json(json)) AS json FROM ${UNLINKED_FILES}`;
  const files = await selectJson<CloudFile[]>(transaction, sql, [userId]);
  const tracks = files.map((file) => createCloudTrack(createTrackId(), userId, file));
  // Cloud tracks belong to no collection, so the totals that insertTracks recomputes cannot change.
  const rows = tracks.map((track) => ({ ...track, ...getTrackIndex(track) }));
  await insertRows(transaction, 'tracks', rows);
}

/**
 * Makes the tracks agree with the tables cloudFiles and activeAccount. Run it in
 * LibraryStorage.commitChange. Returns the ids of the cloud tracks that it deleted: those that have
 * neither a cloud file nor a download.
 */
export async function linkCloudTracks(transaction: SqlExecutor): Promise<string[]> {
  const userId = await selectActiveUserId(transaction);
  await clearStaleLinks(transaction, userId);
  if (userId !== null) {
    await linkTracksByHash(transaction, userId);
    await insertMissingTracks(transaction, userId);
  }
  const trackIds = await selectIds(
    transaction,
    `SELECT id FROM tracks
     WHERE ownerId NOT NULL AND source = 'cloud' AND cloudKey IS NULL AND NOT downloaded`,
  );
  await deleteTracks(transaction, trackIds);
  return trackIds;
}
