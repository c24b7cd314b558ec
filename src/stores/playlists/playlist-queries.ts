import type { QueryClient } from '@tanstack/react-query';

import {
  isBuiltInPlaylistId,
  type PlaylistItem,
  type PlaylistSummary,
} from '@/domain/playlists/playlist';
import {
  selectPlaylist,
  selectPlaylistItems,
  selectPlaylists,
  selectPlaylistTrackIds,
} from '@/services/playlists/playlist-repository';
import {
  createLibraryQuery,
  invalidateLibraryQueries,
  type LibraryQuery,
} from '@/stores/library/library-queries';
import type { StoreContext } from '@/stores/store-context';

/** Cached reads of playlists. A change to the library refreshes them too. */
export interface PlaylistQueries {
  /** The user's playlists, without the built-in ones. */
  getPlaylists(): LibraryQuery<PlaylistSummary[]>;
  getPlaylist(playlistId: string): LibraryQuery<PlaylistSummary | null>;
  getTrackIds(playlistId: string): LibraryQuery<string[]>;
  getItems(playlistId: string): LibraryQuery<PlaylistItem[]>;
}

/** Refreshes every read of the playlist but its items, which an edit updates in the cache. */
export function invalidatePlaylistQueries(queryClient: QueryClient, playlistId: string): void {
  invalidateLibraryQueries(queryClient, 'playlist', playlistId);
  if (!isBuiltInPlaylistId(playlistId)) invalidateLibraryQueries(queryClient, 'playlists');
}

export function invalidatePlaylistItems(queryClient: QueryClient, playlistId: string): void {
  invalidateLibraryQueries(queryClient, 'playlistItems', playlistId);
}

export function createPlaylistQueries({ database }: StoreContext): PlaylistQueries {
  return {
    getPlaylists: () => createLibraryQuery(['playlists'], () => selectPlaylists(database)),
    getPlaylist: (playlistId) =>
      createLibraryQuery(['playlist', playlistId, 'summary'], () =>
        selectPlaylist(database, playlistId),
      ),
    getTrackIds: (playlistId) =>
      createLibraryQuery(['playlist', playlistId, 'trackIds'], () =>
        selectPlaylistTrackIds(database, playlistId),
      ),
    getItems: (playlistId) =>
      createLibraryQuery(['playlistItems', playlistId], () =>
        selectPlaylistItems(database, playlistId),
      ),
  };
}
