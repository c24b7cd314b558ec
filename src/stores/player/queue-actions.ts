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
import type { PlayerSnapshot } from '@/services/queue/queue-repository';

import type { AlarmQueueActions } from './alarm-queue-actions';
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
  /** Undoes the removal of `items`. */
  restoreItems(items: readonly QueueItem[], index: number): Promise<void>;
  clearUpcoming(): void;
  toggleShuffle(): void;
}

function removeSnapshotItems(
  snapshot: PlayerSnapshot,
  shouldRemove: (item: QueueItem) => boolean,
): PlayerSnapshot {
  const queue = removeQueueItems(snapshot, shouldRemove);
  const isSameItem = getCurrentItem(queue)?.id === getCurrentItem(snapshot)?.id;
  return { ...snapshot, ...queue, positionMs: isSameItem ? snapshot.positionMs : 0 };
}

export function createQueueActions(
  controller: PlaybackController,
  { getState, setState }: PlayerStateAccess,
  { keepAlarmQueue }: AlarmQueueActions,
): QueueActions {
  /** Loads the current item of `queue` only if it is another item than before. */
  async function commitQueue(queue: Queue, { shouldPlay = false } = {}): Promise<void> {
    if (getCurrentItem(queue)?.id === getCurrentItem(getState())?.id) controller.applyEdit(queue);
    else await controller.loadItem(queue, { shouldPlay });
  }

  return {
    async playQueue(input, startIndex = 0) {
      if (!input.references[startIndex]) return;
      keepAlarmQueue();
      await commitQueue(replaceQueue(getState(), input, startIndex), { shouldPlay: true });
    },

    async shufflePlayQueue(input) {
      if (input.references.length === 0) return;
      keepAlarmQueue();
      const queue = shuffleAllItems(replaceQueue(getState(), input, 0), random(MAX_SHUFFLE_SEED));
      await commitQueue(queue, { shouldPlay: true });
    },

    playNext: (input) => commitQueue(insertAfterCurrent(getState(), input)),
    addToQueue: (input) => commitQueue(appendToQueue(getState(), input)),
    moveItem: (fromIndex, toIndex) =>
      controller.applyEdit(moveQueueItem(getState(), fromIndex, toIndex)),

    removeItems(shouldRemove) {
      const { suspendedQueue } = getState();
      if (suspendedQueue)
        setState({ suspendedQueue: removeSnapshotItems(suspendedQueue, shouldRemove) });
      const state = getState();
      const hasLaterItem = !state.items.slice(state.currentIndex).every(shouldRemove);
      const shouldPlay = isPlaybackActive(state) && (hasLaterItem || state.repeat !== 'off');
      return commitQueue(removeQueueItems(state, shouldRemove), { shouldPlay });
    },

    restoreItems: (items, index) => commitQueue(insertQueueItems(getState(), index, items)),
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
