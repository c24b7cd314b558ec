import { type QueueInput, replaceQueue } from '@/domain/queue/queue';

import type { PlaybackController } from './playback-controller';
import { getListenerSnapshot, type PlayerStateAccess } from './player-state';

/** The alarm's queue is not saved and shows no toasts. It fails by entering the `error` status. */
export interface AlarmQueueActions {
  /** Sets the listener's queue aside and repeats `input`. An empty `input` plays nothing. */
  playAlarmQueue(input: QueueInput): Promise<void>;
  /** Discards the alarm's queue. The listener's queue returns paused, at its position. */
  restoreSuspendedQueue(): Promise<void>;
  /** Makes the alarm's queue the listener's, without interrupting it. */
  keepAlarmQueue(): void;
}

export function createAlarmQueueActions(
  controller: PlaybackController,
  access: PlayerStateAccess,
): AlarmQueueActions {
  const { getState } = access;
  return {
    playAlarmQueue(input) {
      const suspendedQueue = getListenerSnapshot(access);
      const queue = replaceQueue(getState(), input, 0);
      return controller.loadItem({ ...queue, repeat: 'all', suspendedQueue }, { shouldPlay: true });
    },

    async restoreSuspendedQueue() {
      const { suspendedQueue } = getState();
      if (!suspendedQueue) return;
      const { positionMs, ...queue } = suspendedQueue;
      await controller.loadItem(
        { ...queue, suspendedQueue: null },
        { shouldPlay: false, positionMs },
      );
    },

    keepAlarmQueue() {
      const { suspendedQueue } = getState();
      if (suspendedQueue)
        controller.applyEdit({ repeat: suspendedQueue.repeat, suspendedQueue: null });
    },
  };
}
