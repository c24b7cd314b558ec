import pick from 'lodash/pick';

import type { Track } from '@/domain/track';
import type { SqlExecutor } from '@/services/database/database';
import { JSON_VALUES } from '@/services/database/json-sql';
import { deleteTracks, insertTracks } from '@/services/library/library-writer';
import { selectTracksWhere } from '@/services/library/track-repository';

import { linkCloudTracks } from './link-cloud-tracks';

const REPLACED_ID_PREFIX = 'replaced/';
const INHERITED_FIELDS = ['id', 'favourite', 'playCount', 'lastPlayedAt'] as const;

/** Deletes tracks but not the rows that refer to them. The transaction must reuse their ids. */
async function releaseTrackIds(transaction: SqlExecutor, trackIds: string[]): Promise<void> {
  await transaction.executeScript('PRAGMA defer_foreign_keys = ON');
  // Under its own id, a track's deletion would cascade to its playlist and queue items.
  await transaction.executeStatement(`UPDATE tracks SET id = ? || id WHERE id IN ${JSON_VALUES}`, [
    REPLACED_ID_PREFIX,
    JSON.stringify(trackIds),
  ]);
  await deleteTracks(
    transaction,
    trackIds.map((trackId) => REPLACED_ID_PREFIX + trackId),
  );
}

/**
 * Inserts local tracks. One that has the content of a cloud track replaces it and inherits its id,
 * so that the song stays one track and keeps its playlist and queue items.
 */
export async function insertImportedTracks(
  transaction: SqlExecutor,
  tracks: readonly Track[],
): Promise<void> {
  // If several accounts have the content, the map keeps the last row: the signed-in account's.
  const cloudTracks = await selectTracksWhere(
    transaction,
    `source = 'cloud' AND contentHash IN ${JSON_VALUES}
     ORDER BY ownerId IS (SELECT userId FROM activeAccount)`,
    [JSON.stringify(tracks.map(({ contentHash }) => contentHash))],
  );
  if (cloudTracks.length === 0) return insertTracks(transaction, tracks);

  const replacedTracks = new Map(cloudTracks.map((track) => [track.contentHash, track]));
  await releaseTrackIds(
    transaction,
    [...replacedTracks.values()].map(({ id }) => id),
  );
  await insertTracks(
    transaction,
    tracks.map((track) => ({
      ...track,
      ...pick(replacedTracks.get(track.contentHash), INHERITED_FIELDS),
    })),
  );
  await linkCloudTracks(transaction);
}
