import type { BackupTrack, LibraryBackup } from '@/domain/backup/library-backup';
import type { Playlist } from '@/domain/playlists/playlist';
import type { SqlExecutor } from '@/services/database/database';
import { selectJson } from '@/services/database/json-sql';
import { TRACK_REFERENCE_FIELDS } from '@/services/library/reference-repository';
import { selectPlaylistTrackIds } from '@/services/playlists/playlist-repository';

/** The order depends only on content, so that two phones with the same data write the same file. */
function selectUsedTracks(executor: SqlExecutor): Promise<[trackId: string, BackupTrack][]> {
  return selectJson(
    executor,
    `SELECT json_group_array(json_array(id, json_object(
       ${TRACK_REFERENCE_FIELDS}, 'favourite', json(iif(favourite, 'true', 'false')),
       'playCount', playCount, 'lastPlayedAt', lastPlayedAt
     ))) AS json
     FROM (
       SELECT * FROM visibleTracks
       WHERE favourite OR playCount > 0 OR EXISTS (SELECT 1 FROM playlistItems WHERE trackId = id)
       ORDER BY contentHash, segmentStartSample, id) AS track`,
  );
}

/** Leaves out the cloud tracks of other accounts, and their playlist items. */
export async function selectLibraryBackup(transaction: SqlExecutor): Promise<LibraryBackup> {
  const usedTracks = await selectUsedTracks(transaction);
  const indexesById = new Map(usedTracks.map(([trackId], index) => [trackId, index]));
  const playlists = await transaction.selectRows<Playlist>(
    'SELECT id, name, createdAt, updatedAt FROM playlists ORDER BY nameKey',
  );
  const backup: LibraryBackup = { tracks: usedTracks.map(([, track]) => track), playlists: [] };
  for (const playlist of playlists) {
    const trackIds = await selectPlaylistTrackIds(transaction, playlist.id);
    const trackIndexes = trackIds.flatMap((trackId) => indexesById.get(trackId) ?? []);
    backup.playlists.push({ ...playlist, trackIndexes });
  }
  return backup;
}
