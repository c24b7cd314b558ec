import { getInitialPosition, getListChanges, type PositionedItem } from '@/domain/ordered-list';
import type { Playlist, PlaylistItem } from '@/domain/playlists/playlist';
import { getIdentityKey, getSortKey } from '@/domain/text/normalize';
import type { SqlExecutor } from '@/services/database/database';
import { insertRows, JSON_VALUES } from '@/services/database/json-sql';

export function insertPlaylist(transaction: SqlExecutor, playlist: Playlist): Promise<void> {
  const { name } = playlist;
  const row = { ...playlist, nameKey: getIdentityKey(name), sortKey: getSortKey(name) };
  return insertRows(transaction, 'playlists', [row]);
}

export function updatePlaylistName(
  transaction: SqlExecutor,
  playlistId: string,
  name: string,
): Promise<void> {
  return transaction.executeStatement(
    'UPDATE playlists SET name = ?, nameKey = ?, sortKey = ? WHERE id = ?',
    [name, getIdentityKey(name), getSortKey(name), playlistId],
  );
}

export function updatePlaylistTime(
  transaction: SqlExecutor,
  playlistId: string,
  updatedAt: number,
): Promise<void> {
  return transaction.executeStatement('UPDATE playlists SET updatedAt = ? WHERE id = ?', [
    updatedAt,
    playlistId,
  ]);
}

export function deletePlaylist(executor: SqlExecutor, playlistId: string): Promise<void> {
  return executor.executeStatement('DELETE FROM playlists WHERE id = ?', [playlistId]);
}

/** Appends, once each and in order, the `trackIds` that the playlist lacks. Returns their count. */
export async function appendPlaylistItems(
  transaction: SqlExecutor,
  playlistId: string,
  trackIds: readonly string[],
): Promise<number> {
  const [lastItem] = await transaction.selectRows<PositionedItem>(
    'SELECT position FROM playlistItems WHERE playlistId = ? ORDER BY position DESC LIMIT 1',
    [playlistId],
  );
  const positionStep = getInitialPosition(1);
  await transaction.executeStatement(
    `INSERT OR IGNORE INTO playlistItems (playlistId, trackId, position)
     SELECT ?, value, ? + (key + 1) * ? FROM json_each(?)`,
    [playlistId, lastItem?.position ?? 0, positionStep, JSON.stringify(trackIds)],
  );
  const [result] = await transaction.selectRows<{ addedCount: number }>(
    'SELECT changes() AS addedCount',
  );
  return result?.addedCount ?? 0;
}

/** Writes only the items that differ between `savedItems` and `items`. */
export async function updatePlaylistItems(
  transaction: SqlExecutor,
  playlistId: string,
  savedItems: readonly PlaylistItem[],
  items: readonly PlaylistItem[],
): Promise<void> {
  const { removedItems, addedItems } = getListChanges(savedItems, items);
  await transaction.executeStatement(
    `DELETE FROM playlistItems WHERE playlistId = ? AND trackId IN ${JSON_VALUES}`,
    [playlistId, JSON.stringify(removedItems.map(({ trackId }) => trackId))],
  );
  await insertRows(transaction, 'playlistItems', addedItems);
}
