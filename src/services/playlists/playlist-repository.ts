import {
  BUILT_IN_PLAYLIST_NAMES,
  type BuiltInPlaylistId,
  isBuiltInPlaylistId,
  type PlaylistIdentity,
  type PlaylistItem,
  type PlaylistSummary,
} from '@/domain/playlists/playlist';
import type { SqlExecutor, SqlValue } from '@/services/database/database';
import { selectIds, selectJson } from '@/services/database/json-sql';
import { TRACK_ORDERINGS } from '@/services/library/collection-sql';

const RECENTLY_ADDED_LIMIT = 100;
const MOST_PLAYED_LIMIT = 50;

const BUILT_IN_TRACK_QUERIES: Record<BuiltInPlaylistId, string> = {
  favourites: 'SELECT * FROM visibleTracks WHERE favourite ORDER BY titleSortKey',
  recentlyAdded: `SELECT *
    FROM (SELECT * FROM visibleTracks ORDER BY addedAt DESC LIMIT ${RECENTLY_ADDED_LIMIT}) AS track
    ORDER BY ${TRACK_ORDERINGS.recentlyAdded.terms}`,
  mostPlayed: `SELECT * FROM visibleTracks WHERE playCount > 0
    ORDER BY playCount DESC, lastPlayedAt DESC LIMIT ${MOST_PLAYED_LIMIT}`,
};

const ITEM_TRACK_QUERY = `SELECT track.id, track.durationMs, track.artworkPath, item.position
  FROM playlistItems AS item JOIN visibleTracks AS track ON track.id = item.trackId
  WHERE item.playlistId = ?1 ORDER BY item.position`;

function getTrackQuery(playlistId: string): { sql: string; parameters: SqlValue[] } {
  return isBuiltInPlaylistId(playlistId)
    ? { sql: BUILT_IN_TRACK_QUERIES[playlistId], parameters: [] }
    : { sql: ITEM_TRACK_QUERY, parameters: [playlistId] };
}

async function selectSummary(
  executor: SqlExecutor,
  playlist: PlaylistIdentity,
): Promise<PlaylistSummary> {
  const { sql, parameters } = getTrackQuery(playlist.id);
  const totals = await selectJson<Omit<PlaylistSummary, keyof PlaylistIdentity>>(
    executor,
    `WITH covers AS (SELECT DISTINCT artworkPath FROM (${sql}) WHERE artworkPath NOT NULL LIMIT 4)
     SELECT json_object(
       'trackCount', count(*), 'durationMs', total(durationMs),
       'artworkPaths', json((SELECT json_group_array(artworkPath) FROM covers))
     ) AS json
     FROM (${sql})`,
    parameters,
  );
  return { ...playlist, ...totals };
}

/** Returns the user's playlists in the natural order of their names. */
export function selectPlaylistIdentities(executor: SqlExecutor): Promise<PlaylistIdentity[]> {
  return executor.selectRows('SELECT id, name FROM playlists ORDER BY sortKey');
}

/** Returns the user's playlists with their totals, in the natural order of their names. */
export async function selectPlaylists(executor: SqlExecutor): Promise<PlaylistSummary[]> {
  const playlists = await selectPlaylistIdentities(executor);
  return Promise.all(playlists.map((playlist) => selectSummary(executor, playlist)));
}

/** Returns a user's playlist or a built-in one, or null if it does not exist. */
export async function selectPlaylist(
  executor: SqlExecutor,
  id: string,
): Promise<PlaylistSummary | null> {
  const [playlist] = isBuiltInPlaylistId(id)
    ? [{ id, name: BUILT_IN_PLAYLIST_NAMES[id] }]
    : await executor.selectRows<PlaylistIdentity>('SELECT id, name FROM playlists WHERE id = ?', [
        id,
      ]);
  return playlist ? selectSummary(executor, playlist) : null;
}

/** Returns the tracks of a user's playlist or a built-in one, in order; none if it does not exist. */
export function selectPlaylistTrackIds(
  executor: SqlExecutor,
  playlistId: string,
): Promise<string[]> {
  const { sql, parameters } = getTrackQuery(playlistId);
  return selectIds(executor, sql, parameters);
}

export function selectPlaylistItems(
  executor: SqlExecutor,
  playlistId: string,
): Promise<PlaylistItem[]> {
  return selectJson(
    executor,
    `SELECT json_group_array(json_object(
       'playlistId', ?1, 'trackId', id, 'position', position
     )) AS json
     FROM (${ITEM_TRACK_QUERY})`,
    [playlistId],
  );
}
