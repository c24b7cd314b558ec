// Each cloud file of the signed-in account has exactly one track, which holds its key: the local
// track with the same content if there is one, and otherwise a track whose source is "cloud".
// A disc image has one such track for each of its segments.
// A local track is shared by all accounts, so its cloudKey and ownerId follow the signed-in one.
import { createCloudTracks } from '@/domain/cloud/cloud-metadata';
import { getTrackIndex } from '@/domain/library/track-index';
import type { Track } from '@/domain/track';
import type { SqlExecutor } from '@/services/database/database';
import { insertRows, selectIds, selectJson } from '@/services/database/json-sql';
import { deleteTracks } from '@/services/library/library-writer';
import { createTrackId } from '@/services/library/track-id';
import type { CloudFile } from '@functions/api-types';

import { selectActiveUserId } from './cloud-repository';

/** The files that may lack a track: those that have none, and disc images. */
const CANDIDATE_FILES = `(
  SELECT * FROM cloudFiles
  WHERE ownerId = ?1
    AND NOT EXISTS (SELECT 1 FROM tracks WHERE cloudKey = key AND segmentStartSample IS NULL))`;

interface CandidateFile {
  file: CloudFile;
  linkedStartSamples: number[];
}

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
       SELECT file.key, track.id AS trackId
       FROM ${CANDIDATE_FILES} AS file
       CROSS JOIN tracks AS track INDEXED BY tracksByContentHash USING (contentHash)
       WHERE source = 'local' OR track.ownerId = ?1
       GROUP BY file.key, segmentStartSample HAVING count(cloudKey) = 0) AS link
     WHERE id = link.trackId`,
    [userId],
  );
}

function createMissingTracks({ file, linkedStartSamples }: CandidateFile, userId: string): Track[] {
  const tracks = createCloudTracks(file, userId, createTrackId);
  if (linkedStartSamples.length === 0) return tracks;
  return tracks.filter(
    ({ segmentStartSample }) =>
      segmentStartSample !== null && !linkedStartSamples.includes(segmentStartSample),
  );
}

async function insertMissingTracks(transaction: SqlExecutor, userId: string): Promise<void> {
  const candidates = await selectJson<CandidateFile[]>(
    transaction,
    `SELECT json_group_array(json_object(
       'file', json(json),
       'linkedStartSamples',
       json((SELECT json_group_array(segmentStartSample) FROM tracks WHERE cloudKey = key))
     )) AS json
     FROM ${CANDIDATE_FILES}`,
    [userId],
  );
  const tracks = candidates.flatMap((candidate) => createMissingTracks(candidate, userId));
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
