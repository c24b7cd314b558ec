import compact from 'lodash/compact';

import type { BackupPlaylist, BackupTrack, LibraryBackup } from '@/domain/backup/library-backup';
import { mergeTrackIds } from '@/domain/backup/merge-rules';
import { resolveTrackReferences } from '@/domain/library/track-reference';
import { createPlaylistNameAllocator } from '@/domain/playlists/playlist-name';
import type { SqlExecutor } from '@/services/database/database';
import { selectIds } from '@/services/database/json-sql';
import { selectAllReferableTracks } from '@/services/library/reference-repository';
import { selectPlaylistIdentities } from '@/services/playlists/playlist-repository';
import { appendPlaylistItems, insertPlaylist } from '@/services/playlists/playlist-writer';

export interface LibraryRestoreReport {
  foundTrackCount: number;
  missingTracks: BackupTrack[];
  addedPlaylistCount: number;
  /** The added playlists that were numbered, because another playlist had their name. */
  renamedPlaylistCount: number;
}

type PlaylistCounts = Pick<LibraryRestoreReport, 'addedPlaylistCount' | 'renamedPlaylistCount'>;

/** Keeps the higher of each pair of values. A sum would grow with each repeated restore. */
function mergeTrackUsage(
  transaction: SqlExecutor,
  tracks: readonly BackupTrack[],
  trackIds: readonly (string | null)[],
): Promise<void> {
  const rows = tracks.map(({ favourite, playCount, lastPlayedAt }, index) => [
    trackIds[index],
    favourite,
    playCount,
    lastPlayedAt,
  ]);
  return transaction.executeStatement(
    `UPDATE tracks SET
       favourite = max(tracks.favourite, backup.favourite),
       playCount = max(tracks.playCount, backup.playCount),
       lastPlayedAt = coalesce(
         max(tracks.lastPlayedAt, backup.lastPlayedAt), tracks.lastPlayedAt, backup.lastPlayedAt)
     FROM (
       SELECT value ->> 0 AS trackId, max(value ->> 1) AS favourite, max(value ->> 2) AS playCount,
         max(value ->> 3) AS lastPlayedAt
       FROM json_each(?) GROUP BY trackId) AS backup
     WHERE tracks.id = backup.trackId`,
    [JSON.stringify(rows)],
  );
}

/** A playlist keeps its id, by which a later restore and the alarm find it under any name. */
async function insertNewPlaylists(
  transaction: SqlExecutor,
  playlists: readonly BackupPlaylist[],
): Promise<PlaylistCounts> {
  const currentPlaylists = await selectPlaylistIdentities(transaction);
  const currentIds = new Set(currentPlaylists.map(({ id }) => id));
  const allocateName = createPlaylistNameAllocator(currentPlaylists);
  const newPlaylists = playlists.filter(({ id }) => !currentIds.has(id));
  let renamedPlaylistCount = 0;
  for (const { id, name: backupName, createdAt, updatedAt } of newPlaylists) {
    const name = allocateName(backupName);
    if (name !== backupName) renamedPlaylistCount++;
    await insertPlaylist(transaction, { id, name, createdAt, updatedAt });
  }
  return { addedPlaylistCount: newPlaylists.length, renamedPlaylistCount };
}

async function mergePlaylistItems(
  transaction: SqlExecutor,
  playlistId: string,
  backupTrackIds: readonly string[],
): Promise<void> {
  // Unlike selectPlaylistTrackIds, this includes the hidden tracks of other accounts.
  const currentIds = await selectIds(
    transaction,
    'SELECT trackId AS id FROM playlistItems WHERE playlistId = ? ORDER BY position',
    [playlistId],
  );
  const mergedIds = mergeTrackIds(currentIds, backupTrackIds);
  if (mergedIds.length === currentIds.length) return;
  await transaction.executeStatement('DELETE FROM playlistItems WHERE playlistId = ?', [
    playlistId,
  ]);
  await appendPlaylistItems(transaction, playlistId, mergedIds);
}

/** Adds the playlists, favourites and play counts of a backup to the database. */
export async function restoreLibrary(
  transaction: SqlExecutor,
  { tracks, playlists }: LibraryBackup,
): Promise<LibraryRestoreReport> {
  const trackIds = resolveTrackReferences(tracks, await selectAllReferableTracks(transaction));
  await mergeTrackUsage(transaction, tracks, trackIds);
  const playlistCounts = await insertNewPlaylists(transaction, playlists);
  for (const { id, trackIndexes } of playlists) {
    const playlistTrackIds = compact(trackIndexes.map((index) => trackIds[index]));
    await mergePlaylistItems(transaction, id, playlistTrackIds);
  }
  const missingTracks = tracks.filter((_track, index) => trackIds[index] === null);
  const foundTrackCount = tracks.length - missingTracks.length;
  return { ...playlistCounts, foundTrackCount, missingTracks };
}
