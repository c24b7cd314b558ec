import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';

import { isImageTrack } from '@/domain/playback/segment';
import type { Track } from '@/domain/track';
import type { SqlExecutor } from '@/services/database/database';
import { JSON_VALUES } from '@/services/database/json-sql';
import { insertTracks } from '@/services/library/library-writer';
import { replaceTracks } from '@/services/library/replace-tracks';
import { selectTracksWhere } from '@/services/library/track-repository';

import { linkCloudTracks } from './link-cloud-tracks';

const INHERITED_FIELDS = ['id', 'favourite', 'playCount', 'lastPlayedAt'] as const;
const STORAGE_FIELDS = [
  ...(['source', 'uri', 'folder', 'fileName', 'artworkPath', 'addedAt'] as const),
  ...(['cloudKey', 'ownerId', 'downloaded', 'availability'] as const),
];

/** Returns what to store for `track`. `cloudTracks` have its content, the preferred account's last. */
function mergeCloudTracks(track: Track, cloudTracks: Track[] = []): Track[] {
  const accountTracks = cloudTracks.filter(
    ({ ownerId }) => ownerId === cloudTracks.at(-1)?.ownerId,
  );
  // An image stays split as it is in the cloud, whether or not its sheet follows.
  if (!isImageTrack(track) && accountTracks.some(isImageTrack)) {
    return accountTracks.map((cloudTrack) => ({ ...cloudTrack, ...pick(track, STORAGE_FIELDS) }));
  }
  const replacedTrack = accountTracks.find(
    ({ segmentStartSample }) => segmentStartSample === track.segmentStartSample,
  );
  return [{ ...track, ...pick(replacedTrack, INHERITED_FIELDS) }];
}

/**
 * Inserts local tracks. One that has the content of a cloud track replaces it and inherits its id,
 * so that the song stays one track and keeps its playlist and queue items.
 */
export async function insertImportedTracks(
  transaction: SqlExecutor,
  tracks: readonly Track[],
): Promise<void> {
  const cloudTracks = await selectTracksWhere(
    transaction,
    `source = 'cloud' AND contentHash IN ${JSON_VALUES}
     ORDER BY ownerId IS (SELECT userId FROM activeAccount)`,
    [JSON.stringify(tracks.map(({ contentHash }) => contentHash))],
  );
  if (cloudTracks.length === 0) return insertTracks(transaction, tracks);

  const cloudTracksByHash = groupBy(cloudTracks, 'contentHash');
  await replaceTracks(
    transaction,
    tracks.flatMap((track) => mergeCloudTracks(track, cloudTracksByHash[track.contentHash ?? ''])),
  );
  await linkCloudTracks(transaction);
}
