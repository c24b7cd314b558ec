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
  createTrackQueries,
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

export function createPlaylistQueries(context: StoreContext): PlaylistQueries {
  const { database } = context;
  const { prefetchTracks } = createTrackQueries(context);
  return {
    getPlaylists: () => createLibraryQuery(['playlists'], () => selectPlaylists(database)),
    getPlaylist: (playlistId) =>
      createLibraryQuery(['playlist', playlistId, 'summary'], () =>
        selectPlaylist(database, playlistId),
      ),
    getTrackIds: (playlistId) =>
      createLibraryQuery(['playlist', playlistId, 'trackIds'], async () => {
        const trackIds = await selectPlaylistTrackIds(database, playlistId);
        await prefetchTracks(trackIds);
        return trackIds;
      }),
    getItems: (playlistId) =>
      createLibraryQuery(['playlistItems', playlistId], async () => {
        const items = await selectPlaylistItems(database, playlistId);
        await prefetchTracks(items.map(({ trackId }) => trackId));
        return items;
      }),
  };
}
