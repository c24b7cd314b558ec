import { insertItems, moveItem } from '@/domain/ordered-list';
import type { PlaylistItem, PlaylistSummary } from '@/domain/playlists/playlist';
import { selectPlaylistCovers } from '@/services/playlists/playlist-repository';
import { updatePlaylistItems } from '@/services/playlists/playlist-writer';
import { updateQueryData } from '@/stores/library/library-queries';
import type { StoreContext } from '@/stores/store-context';

import { SAVE_FAILURE_MESSAGE, savePlaylistChange } from './commit-playlist-change';
import {
  invalidatePlaylistItems,
  invalidatePlaylistQueries,
  type PlaylistQueries,
} from './playlist-queries';

export interface PlaylistItemActions {
  moveTrack(playlistId: string, fromIndex: number, toIndex: number): Promise<void>;
  /** Shows a toast that offers Undo. */
  removeTrack(playlistId: string, trackId: string): Promise<void>;
}

export function createPlaylistItemActions(
  context: StoreContext,
  playlistQueries: PlaylistQueries,
): PlaylistItemActions {
  const { queryClient, toastStore } = context;
  const { showToast, showError } = toastStore.getState();

  async function refreshCovers(playlistId: string): Promise<void> {
    const artworkPaths = await selectPlaylistCovers(context.database, playlistId);
    const setCovers = (playlist: PlaylistSummary): PlaylistSummary =>
      playlist.id === playlistId ? { ...playlist, artworkPaths } : playlist;
    updateQueryData(queryClient, playlistQueries.getPlaylist(playlistId), setCovers);
    updateQueryData(queryClient, playlistQueries.getPlaylists(), (playlists) =>
      playlists.map(setCovers),
    );
  }

  /** If the cached items are current, they change before this function first yields. */
  async function editItems(
    playlistId: string,
    applyEdit: (items: PlaylistItem[]) => PlaylistItem[],
  ): Promise<void> {
    const query = playlistQueries.getItems(playlistId);
    try {
      const queryState = queryClient.getQueryState(query.queryKey);
      if (!queryState?.data || queryState.isInvalidated) await queryClient.fetchQuery(query);
      const savedItems = queryClient.getQueryData<PlaylistItem[]>(query.queryKey) ?? [];
      const items = applyEdit(savedItems);
      queryClient.setQueryData(query.queryKey, items);
      await savePlaylistChange(context, playlistId, (transaction) =>
        updatePlaylistItems(transaction, playlistId, savedItems, items),
      );
      // A move keeps the totals, which take a pass over the whole playlist to read.
      if (items.length === savedItems.length) await refreshCovers(playlistId);
      else invalidatePlaylistQueries(queryClient, playlistId);
    } catch (error) {
      invalidatePlaylistItems(queryClient, playlistId);
      showError(SAVE_FAILURE_MESSAGE, error);
    }
  }

  function restoreItem(item: PlaylistItem, index: number): Promise<void> {
    return editItems(item.playlistId, (items) =>
      items.some(({ trackId }) => trackId === item.trackId)
        ? items
        : insertItems(items, Math.min(index, items.length), [item]),
    );
  }

  return {
    moveTrack: (playlistId, fromIndex, toIndex) =>
      editItems(playlistId, (items) =>
        // A drag reports an index outside the list if the list shrank meanwhile.
        items[fromIndex] && items[toIndex] ? moveItem(items, fromIndex, toIndex) : items,
      ),

    removeTrack: (playlistId, trackId) =>
      editItems(playlistId, (items) => {
        const index = items.findIndex((item) => item.trackId === trackId);
        const removedItem = items[index];
        if (!removedItem) return items;
        showToast('Removed from the playlist', {
          label: 'Undo',
          onPress: () => void restoreItem(removedItem, index),
        });
        return items.filter((item) => item !== removedItem);
      }),
  };
}
