import random from 'lodash/random';

import {
  getCurrentItem,
  type Queue,
  type QueueInput,
  type QueueItem,
  replaceQueue,
} from '@/domain/queue/queue';
import {
  appendToQueue,
  clearUpcomingItems,
  insertAfterCurrent,
  insertQueueItems,
  moveQueueItem,
  removeQueueItems,
} from '@/domain/queue/queue-edits';
import {
  restoreOriginalOrder,
  shuffleAllItems,
  shuffleUpcomingItems,
} from '@/domain/queue/shuffle';

import type { PlaybackController } from './playback-controller';
import { isPlaybackActive, type PlayerStateAccess } from './player-state';

const MAX_SHUFFLE_SEED = 2 ** 31 - 1;

export interface QueueActions {
  /** Replaces the queue. An empty `input` changes nothing. */
  playQueue(input: QueueInput, startIndex?: number): Promise<void>;
  shufflePlayQueue(input: QueueInput): Promise<void>;
  playNext(input: QueueInput): Promise<void>;
  addToQueue(input: QueueInput): Promise<void>;
  moveItem(fromIndex: number, toIndex: number): void;
  /** Playback advances if the current item is removed. */
  removeItems(shouldRemove: (item: QueueItem) => boolean): Promise<void>;
  /** Undoes the removal of `item`. */
  restoreItem(item: QueueItem, index: number): Promise<void>;
  clearUpcoming(): void;
  toggleShuffle(): void;
}

export function createQueueActions(
  controller: PlaybackController,
  { getState }: PlayerStateAccess,
): QueueActions {
  /** Loads the current item of `queue` only if it is another item than before. */
  async function commitQueue(queue: Queue, { shouldPlay = false } = {}): Promise<void> {
    if (getCurrentItem(queue)?.id === getCurrentItem(getState())?.id) controller.applyEdit(queue);
    else await controller.loadItem(queue, { shouldPlay });
  }

  return {
    async playQueue(input, startIndex = 0) {
      if (!input.references[startIndex]) return;
      await commitQueue(replaceQueue(getState(), input, startIndex), { shouldPlay: true });
    },

    async shufflePlayQueue(input) {
      if (input.references.length === 0) return;
      const queue = shuffleAllItems(replaceQueue(getState(), input, 0), random(MAX_SHUFFLE_SEED));
      await commitQueue(queue, { shouldPlay: true });
    },

    playNext: (input) => commitQueue(insertAfterCurrent(getState(), input)),
    addToQueue: (input) => commitQueue(appendToQueue(getState(), input)),
    moveItem: (fromIndex, toIndex) =>
      controller.applyEdit(moveQueueItem(getState(), fromIndex, toIndex)),

    removeItems(shouldRemove) {
      const state = getState();
      const hasLaterItem = !state.items.slice(state.currentIndex).every(shouldRemove);
      const shouldPlay = isPlaybackActive(state) && (hasLaterItem || state.repeat !== 'off');
      return commitQueue(removeQueueItems(state, shouldRemove), { shouldPlay });
    },

    restoreItem: (item, index) => commitQueue(insertQueueItems(getState(), index, [item])),
    clearUpcoming: () => controller.applyEdit(clearUpcomingItems(getState())),

    toggleShuffle() {
      const state = getState();
      controller.applyEdit(
        state.shuffle
          ? restoreOriginalOrder(state)
          : shuffleUpcomingItems(state, random(MAX_SHUFFLE_SEED)),
      );
    },
  };
}
