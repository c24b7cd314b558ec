import type { ReferableTrack } from '@/domain/library/track-reference';
import type { SqlExecutor } from '@/services/database/database';
import { selectJson } from '@/services/database/json-sql';

/** The arguments of json_object that make a TrackReference from a row named `track`. */
export const TRACK_REFERENCE_FIELDS = `
  'contentHash', contentHash, 'segmentStartSample', segmentStartSample,
  'deviceId', iif(contentHash IS NULL, track.id, NULL),
  'fileName', fileName, 'title', title, 'artist', artist, 'album', album, 'durationMs', durationMs`;

const SELECT_REFERABLE_TRACKS = `SELECT json_group_array(json_object(
  'id', track.id, 'source', source, 'folder', folder, 'sampleRate', sampleRate,
  ${TRACK_REFERENCE_FIELDS})) AS json`;

/** Leaves out the cloud tracks of other accounts, and video tracks, which no playlist may gain. */
export function selectAllReferableTracks(executor: SqlExecutor): Promise<ReferableTrack[]> {
  return selectJson(
    executor,
    `${SELECT_REFERABLE_TRACKS}
     FROM (SELECT * FROM visibleTracks WHERE source <> 'video' ORDER BY segmentStartSample) AS track`,
  );
}

/** Returns the tracks in the order of `trackIds`. */
export function selectReferableTracks(
  executor: SqlExecutor,
  trackIds: readonly string[],
): Promise<ReferableTrack[]> {
  return selectJson(
    executor,
    `${SELECT_REFERABLE_TRACKS} FROM json_each(?) CROSS JOIN tracks AS track ON track.id = value`,
    [JSON.stringify(trackIds)],
  );
}
