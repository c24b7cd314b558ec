import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ListReference } from '@/domain/library/list-reference';
import { getAdditionMessage } from '@/domain/playlists/addition-message';
import type { PlaylistIdentity } from '@/domain/playlists/playlist';
import { getPlaylistNameError } from '@/domain/playlists/playlist-name';
import { cleanText } from '@/domain/text/normalize';
import { selectPlaylistIdentities } from '@/services/playlists/playlist-repository';
import {
  appendPlaylistItems,
  deletePlaylist,
  insertPlaylist,
  updatePlaylistName,
} from '@/services/playlists/playlist-writer';
import type { LibraryStore } from '@/stores/library/library-store';
import type { StoreContext } from '@/stores/store-context';

import { commitPlaylistChange, SAVE_FAILURE_MESSAGE } from './commit-playlist-change';
import { createPlaylistFileActions, type PlaylistFileActions } from './playlist-file-actions';
import { createPlaylistItemActions, type PlaylistItemActions } from './playlist-item-actions';
import { invalidatePlaylistItems, type PlaylistQueries } from './playlist-queries';

export interface PlaylistState extends PlaylistFileActions, PlaylistItemActions {
  /** Fills the new playlist from `list`. Resolves to a message for the name field, or to null. */
  createPlaylist(name: string, list?: ListReference): Promise<string | null>;
  /** Resolves to a message for the name field, or to null. */
  renamePlaylist(playlistId: string, name: string): Promise<string | null>;
  deletePlaylist(playlist: PlaylistIdentity): Promise<void>;
  /** Appends the tracks of `list` that the playlist lacks, and reports their number. */
  addToPlaylist(playlist: PlaylistIdentity, list: ListReference): Promise<void>;
}

export type PlaylistStore = StoreApi<PlaylistState>;

export function createPlaylistStore(
  context: StoreContext,
  libraryStore: LibraryStore,
  playlistQueries: PlaylistQueries,
): PlaylistStore {
  const { database, logger, queryClient, scheduler, toastStore } = context;
  const { showToast, showError } = toastStore.getState();
  const { readTrackIds } = libraryStore.getState();

  /** Passes the trimmed name to `saveName` if it is valid. Otherwise resolves to the reason. */
  async function submitName(
    playlistId: string,
    typedName: string,
    saveName: (name: string) => Promise<void>,
  ): Promise<string | null> {
    try {
      const name = cleanText(typedName);
      const playlists = await selectPlaylistIdentities(database);
      const otherPlaylists = playlists.filter(({ id }) => id !== playlistId);
      const errorMessage = getPlaylistNameError(
        name,
        otherPlaylists.map((other) => other.name),
      );
      if (errorMessage === null) await saveName(name);
      return errorMessage;
    } catch (error) {
      logger.logError(error);
      return SAVE_FAILURE_MESSAGE;
    }
  }

  return createStore<PlaylistState>(() => ({
    ...createPlaylistFileActions(context),
    ...createPlaylistItemActions(context, playlistQueries),

    createPlaylist(typedName, list) {
      const id = nanoid();
      return submitName(id, typedName, async (name) => {
        const trackIds = list ? await readTrackIds(list) : [];
        const createdAt = scheduler.getCurrentTimeMs();
        const addedCount = await commitPlaylistChange(context, id, async (transaction) => {
          await insertPlaylist(transaction, { id, name, createdAt, updatedAt: createdAt });
          return appendPlaylistItems(transaction, id, trackIds);
        });
        const counts = { addedCount, requestedCount: trackIds.length };
        showToast(list ? getAdditionMessage(name, counts) : `Created “${name}”`);
      });
    },

    renamePlaylist: (id, typedName) =>
      submitName(id, typedName, (name) =>
        commitPlaylistChange(context, id, (transaction) =>
          updatePlaylistName(transaction, id, name),
        ),
      ),

    async deletePlaylist({ id, name }) {
      try {
        await commitPlaylistChange(context, id, (transaction) => deletePlaylist(transaction, id));
        showToast(`Deleted “${name}”`);
      } catch (error) {
        showError('The playlist couldn’t be deleted. Try again.', error);
      }
    },

    async addToPlaylist({ id, name }, list) {
      try {
        const trackIds = await readTrackIds(list);
        const addedCount = await commitPlaylistChange(context, id, (transaction) =>
          appendPlaylistItems(transaction, id, trackIds),
        );
        invalidatePlaylistItems(queryClient, id);
        showToast(getAdditionMessage(name, { addedCount, requestedCount: trackIds.length }));
      } catch (error) {
        showError(SAVE_FAILURE_MESSAGE, error);
      }
    },
  }));
}
