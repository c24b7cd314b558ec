import type { AlarmPlaylist } from '@/domain/alarm/readiness';
import type { SqlExecutor } from '@/services/database/database';
import { selectIds } from '@/services/database/json-sql';
import {
  selectPlaylist,
  selectPlaylistIdentities,
  selectPlaylistTrackIds,
} from '@/services/playlists/playlist-repository';

/** Returns null if the playlist does not exist. */
export async function selectAlarmPlaylist(
  executor: SqlExecutor,
  playlistId: string,
  isOnline: boolean,
): Promise<AlarmPlaylist | null> {
  const playlist = await selectPlaylist(executor, playlistId);
  if (!playlist) return null;
  const trackIds = await selectIds(
    executor,
    `SELECT track.id FROM json_each(?) AS item CROSS JOIN tracks AS track ON track.id = item.value
     WHERE availability = 'available'
       AND (source = 'local' OR (source = 'cloud' AND (downloaded OR ?)))
     ORDER BY item.key`,
    [JSON.stringify(await selectPlaylistTrackIds(executor, playlistId)), Number(isOnline)],
  );
  return { name: playlist.name, trackIds };
}

/** Returns the first playlist of the Playlists tab, which replaces a station that fails. */
export async function selectFallbackPlaylist(
  executor: SqlExecutor,
  isOnline: boolean,
): Promise<AlarmPlaylist | null> {
  const [playlist] = await selectPlaylistIdentities(executor);
  return playlist ? selectAlarmPlaylist(executor, playlist.id, isOnline) : null;
}
