import { createEmitter, type Unsubscribe } from '@/services/async/emitter';
import { deleteTracks } from '@/services/library/library-writer';
import {
  incrementPlayCount,
  selectDeletableTrackIds,
  updateTrack,
} from '@/services/library/track-repository';
import type { PlayerStore } from '@/stores/player/player-store';
import { invalidatePlaylistQueries } from '@/stores/playlists/playlist-queries';
import type { StoreContext } from '@/stores/store-context';

import { invalidateLibraryQueries, invalidateTrackQuery } from './library-queries';

export interface TrackActions {
  setFavourite(trackId: string, isFavourite: boolean): Promise<void>;
  recordPlay(trackId: string): Promise<void>;
  /**
   * Deletes the tracks with their files, playlist items and queue items. Ignores device tracks and
   * cloud-only tracks. Resolves to false after it has reported a failure.
   */
  deleteTracks(trackIds: readonly string[]): Promise<boolean>;
  /** `listener` runs after each deletion has been committed. */
  subscribeToDeletions(listener: (trackIds: string[]) => void): Unsubscribe;
}

export function createTrackActions(context: StoreContext, playerStore: PlayerStore): TrackActions {
  const { database, libraryStorage, logger, queryClient, scheduler, toastStore } = context;
  const { showToast, showError } = toastStore.getState();
  const deletions = createEmitter<string[]>();
  return {
    subscribeToDeletions: deletions.subscribe,

    async setFavourite(trackId, isFavourite) {
      try {
        await updateTrack(database, trackId, { favourite: isFavourite });
        invalidateTrackQuery(queryClient, trackId);
        invalidatePlaylistQueries(queryClient, 'favourites');
        showToast(isFavourite ? 'Added to Favourites' : 'Removed from Favourites');
      } catch (error) {
        showError('Your favourites couldn’t be saved. Try again.', error);
      }
    },

    async recordPlay(trackId) {
      await incrementPlayCount(database, trackId, scheduler.getCurrentTimeMs()).catch(
        logger.logError,
      );
      invalidateTrackQuery(queryClient, trackId);
      invalidatePlaylistQueries(queryClient, 'mostPlayed');
    },

    async deleteTracks(requestedIds) {
      try {
        const trackIds = await selectDeletableTrackIds(database, requestedIds);
        const trackIdSet = new Set<string | null>(trackIds);
        const removeFromQueue = (): Promise<void> =>
          playerStore.getState().removeItems(({ trackId }) => trackIdSet.has(trackId));
        // First, so that the player never holds a file or a row that is gone.
        await removeFromQueue();
        await libraryStorage.commitChange([], async (transaction) => {
          await deleteTracks(transaction, trackIds);
          // These reads wait for the commit, but not for the deletion of thousands of files.
          invalidateLibraryQueries(queryClient);
        });
        // The tracks stay on screen until the commit, and may have been queued again.
        await removeFromQueue();
        deletions.emit(trackIds);
        return true;
      } catch (error) {
        showError('Those songs couldn’t be deleted. Try again.', error);
        return false;
      }
    },
  };
}
