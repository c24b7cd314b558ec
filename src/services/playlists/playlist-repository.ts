import {
  BUILT_IN_PLAYLIST_NAMES,
  type BuiltInPlaylistId,
  isBuiltInPlaylistId,
  type PlaylistIdentity,
  type PlaylistItem,
  type PlaylistSummary,
} from '@/domain/playlists/playlist';
import type { SqlExecutor, SqlValue } from '@/services/database/database';
import { selectColumns, selectIds, selectJson } from '@/services/database/json-sql';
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

const ITEM_TRACK_QUERY = `SELECT trackId AS id, position FROM playlistItems
  WHERE playlistId = ?1 AND trackId NOT IN (SELECT id FROM hiddenTracks) ORDER BY position`;

function getTrackQuery(playlistId: string): { sql: string; parameters: SqlValue[] } {
  return isBuiltInPlaylistId(playlistId)
    ? { sql: BUILT_IN_TRACK_QUERIES[playlistId], parameters: [] }
    : { sql: ITEM_TRACK_QUERY, parameters: [playlistId] };
}

/** Returns the first four distinct covers. */
export function selectPlaylistCovers(executor: SqlExecutor, playlistId: string): Promise<string[]> {
  const { sql, parameters } = getTrackQuery(playlistId);
  return selectIds(
    executor,
    `SELECT DISTINCT path AS id
     FROM (SELECT (SELECT artworkPath FROM tracks WHERE id = item.id) AS path FROM (${sql}) AS item)
     WHERE path NOT NULL LIMIT 4`,
    parameters,
  );
}

async function selectSummary(
  executor: SqlExecutor,
  playlist: PlaylistIdentity,
): Promise<PlaylistSummary> {
  const { sql, parameters } = getTrackQuery(playlist.id);
  const totals = await selectJson<Pick<PlaylistSummary, 'trackCount' | 'durationMs'>>(
    executor,
    `SELECT json_object('trackCount', count(*), 'durationMs', total(track.durationMs)) AS json
     FROM (${sql}) CROSS JOIN tracks AS track INDEXED BY trackDurations USING (id)`,
    parameters,
  );
  const artworkPaths = await selectPlaylistCovers(executor, playlist.id);
  return { ...playlist, ...totals, artworkPaths };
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

export async function selectPlaylistItems(
  executor: SqlExecutor,
  playlistId: string,
): Promise<PlaylistItem[]> {
  const { id: trackIds, position: positions } = await selectColumns<{
    id: string;
    position: number;
  }>(executor, ['id', 'position'], ITEM_TRACK_QUERY, [playlistId]);
  return trackIds.map((trackId, index) => ({ playlistId, trackId, position: positions[index]! }));
}
