import type { ListReference, TitledListReference } from '@/domain/library/list-reference';
import { createTrackInput, type QueueInput } from '@/domain/queue/queue';
import { formatQuantity } from '@/domain/text/format';
import { selectVideoTrackIds } from '@/services/library/track-repository';
import type { PlayerStore } from '@/stores/player/player-store';
import type { StoreContext } from '@/stores/store-context';

import type { TrackActions } from './track-actions';

/** Actions on a whole list. Only `deleteList` includes video tracks, which cannot be played. */
export interface ListActions {
  /** Returns the tracks of `list` in the order that its screen shows. Rejects if the read fails. */
  readTrackIds(list: ListReference): Promise<string[]>;
  /** Replaces the queue with `trackIds`, and starts at `startTrackId`. */
  playTracks(trackIds: readonly string[], origin: string, startTrackId: string): Promise<void>;
  playList(list: TitledListReference): Promise<void>;
  shufflePlayList(list: TitledListReference): Promise<void>;
  playListNext(list: TitledListReference): Promise<void>;
  addListToQueue(list: TitledListReference): Promise<void>;
  deleteList(list: ListReference): Promise<void>;
}

interface ListActionDependencies extends Pick<TrackActions, 'deleteTracks'> {
  playerStore: PlayerStore;
  resolveList(list: ListReference): Promise<readonly string[]>;
}

export function createListActions(
  { database, toastStore }: StoreContext,
  { playerStore, resolveList, deleteTracks }: ListActionDependencies,
): ListActions {
  const { showToast, showError } = toastStore.getState();
  const { playQueue, shufflePlayQueue, playNext, addToQueue } = playerStore.getState();

  function reportReadFailure(error: unknown): void {
    showError('Your library couldn’t be read. Try again.', error);
  }

  async function omitVideoTracks(trackIds: readonly string[]): Promise<string[]> {
    const videoTrackIds = new Set(await selectVideoTrackIds(database));
    return trackIds.filter((trackId) => !videoTrackIds.has(trackId));
  }

  async function readTrackIds(list: ListReference): Promise<string[]> {
    return omitVideoTracks(await resolveList(list));
  }

  async function queueList(
    list: TitledListReference,
    queueInput: (input: QueueInput) => Promise<void>,
    toastSuffix?: string,
  ): Promise<void> {
    try {
      const trackIds = await readTrackIds(list);
      if (trackIds.length === 0) return showError(`${list.title} has no songs to play.`);
      if (toastSuffix) showToast(`${formatQuantity(trackIds.length, 'song')} ${toastSuffix}`);
      await queueInput(createTrackInput(trackIds, list.title));
    } catch (error) {
      reportReadFailure(error);
    }
  }

  return {
    readTrackIds,
    playList: (list) => queueList(list, playQueue),
    shufflePlayList: (list) => queueList(list, shufflePlayQueue),
    playListNext: (list) => queueList(list, playNext, 'will play next'),
    addListToQueue: (list) => queueList(list, addToQueue, 'added to the queue'),

    async playTracks(listedIds, origin, startTrackId) {
      try {
        const trackIds = await omitVideoTracks(listedIds);
        await playQueue(createTrackInput(trackIds, origin), trackIds.indexOf(startTrackId));
      } catch (error) {
        reportReadFailure(error);
      }
    },

    async deleteList(list) {
      try {
        const trackIds = await resolveList(list);
        const isDeleted = await deleteTracks(trackIds);
        if (isDeleted) showToast(`${formatQuantity(trackIds.length, 'song')} deleted`);
      } catch (error) {
        reportReadFailure(error);
      }
    },
  };
}
