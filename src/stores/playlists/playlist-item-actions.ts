import { insertItems, moveItem } from '@/domain/ordered-list';
import type { PlaylistItem } from '@/domain/playlists/playlist';
import { updatePlaylistItems } from '@/services/playlists/playlist-writer';
import type { StoreContext } from '@/stores/store-context';

import { commitPlaylistChange, SAVE_FAILURE_MESSAGE } from './commit-playlist-change';
import { invalidatePlaylistItems, type PlaylistQueries } from './playlist-queries';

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
      await commitPlaylistChange(context, playlistId, (transaction) =>
        updatePlaylistItems(transaction, playlistId, savedItems, items),
      );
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
