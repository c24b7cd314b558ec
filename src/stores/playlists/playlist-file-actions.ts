import { nanoid } from 'nanoid/non-secure';

import { matchEntries, type OmittedEntry } from '@/domain/m3u/match-entries';
import { type M3uPlaylist, parseM3u } from '@/domain/m3u/parse-m3u';
import { serializeM3u } from '@/domain/m3u/serialize-m3u';
import type { PlaylistIdentity, PlaylistSummary } from '@/domain/playlists/playlist';
import { createPlaylistNameAllocator } from '@/domain/playlists/playlist-name';
import { TextFileError } from '@/domain/text/text-file-error';
import type { SqlExecutor } from '@/services/database/database';
import {
  selectAllReferableTracks,
  selectReferableTracks,
} from '@/services/library/reference-repository';
import {
  selectPlaylist,
  selectPlaylistIdentities,
  selectPlaylistTrackIds,
} from '@/services/playlists/playlist-repository';
import { appendPlaylistItems, insertPlaylist } from '@/services/playlists/playlist-writer';
import type { TextExport } from '@/services/sharing/share-text-file';
import type { StoreContext } from '@/stores/store-context';
import { exportTextFile, type FileResult, importTextFile } from '@/stores/text-file-actions';

import { commitPlaylistChange } from './commit-playlist-change';

export interface PlaylistImportReport {
  /** Null if no entry matched, in which case no playlist was created. */
  playlist: PlaylistSummary | null;
  matchedCount: number;
  /** The matches that were left out because a playlist holds each track once. */
  repeatedCount: number;
  omittedEntries: OmittedEntry[];
}

export interface PlaylistFileActions {
  /** Opens the system picker, and creates a playlist from the M3U file that the user chooses. */
  importPlaylist(): Promise<FileResult<PlaylistImportReport>>;
  /** Shares the playlist as an M3U8 file, and resolves when the share sheet has closed. */
  exportPlaylist(playlist: PlaylistIdentity): Promise<void>;
}

function saveImportedPlaylist(
  context: StoreContext,
  { name, entries }: M3uPlaylist,
): Promise<PlaylistImportReport> {
  const id = nanoid();
  const createdAt = context.scheduler.getCurrentTimeMs();
  return commitPlaylistChange(context, id, async (transaction) => {
    const tracks = await selectAllReferableTracks(transaction);
    const { trackIds, omittedEntries } = matchEntries(entries, tracks);
    if (trackIds.length > 0) {
      const allocateName = createPlaylistNameAllocator(await selectPlaylistIdentities(transaction));
      const playlist = { id, name: allocateName(name), createdAt, updatedAt: createdAt };
      await insertPlaylist(transaction, playlist);
      await appendPlaylistItems(transaction, id, trackIds);
    }
    return {
      playlist: await selectPlaylist(transaction, id),
      matchedCount: entries.length - omittedEntries.length,
      repeatedCount: trackIds.length - new Set(trackIds).size,
      omittedEntries,
    };
  });
}

async function createPlaylistExport(
  executor: SqlExecutor,
  { id, name }: PlaylistIdentity,
): Promise<TextExport> {
  const tracks = await selectReferableTracks(executor, await selectPlaylistTrackIds(executor, id));
  if (tracks.length === 0) throw new TextFileError('This playlist has no songs to export.');
  const text = serializeM3u(name, tracks);
  return { baseName: name, extension: 'm3u8', mimeType: 'audio/x-mpegurl', text };
}

export function createPlaylistFileActions(context: StoreContext): PlaylistFileActions {
  return {
    importPlaylist: () =>
      importTextFile(context, (text, fileName) =>
        saveImportedPlaylist(context, parseM3u(text, fileName)),
      ),
    exportPlaylist: (playlist) =>
      exportTextFile(context, () => createPlaylistExport(context.database, playlist)),
  };
}
