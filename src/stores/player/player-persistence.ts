import { createTaskQueue } from '@/services/async/task-queue';
import {
  deleteUnqueuedStations,
  selectPlayerSnapshot,
  updatePlayerSnapshot,
} from '@/services/queue/queue-repository';
import type { StoreContext } from '@/stores/store-context';

import type { PlaybackController } from './playback-controller';
import { getListenerSnapshot, isAlarmQueue, type PlayerStateAccess } from './player-state';

const POSITION_SAVE_INTERVAL_MS = 5000;
const LONG_QUEUE_ITEM_COUNT = 1000;

/** Restores the saved queue, paused, and from then on saves each change. */
export async function persistPlayer(
  { database, logger, toastStore }: StoreContext,
  controller: PlaybackController,
  access: PlayerStateAccess,
): Promise<void> {
  const { getState, subscribe, positionStore } = access;
  // Apart from the read, so that the queue also returns while the disk is full.
  deleteUnqueuedStations(database).catch(logger.logError);
  let savedSnapshot = await database.runTransaction(selectPlayerSnapshot);
  const enqueueTask = createTaskQueue();
  let isSavePending = false;
  let attemptedPositionMs = savedSnapshot.positionMs;
  let hasReportedFailure = false;

  async function saveSnapshot(): Promise<void> {
    isSavePending = false;
    const snapshot = getListenerSnapshot(access);
    attemptedPositionMs = snapshot.positionMs;
    await database.runTransaction((transaction) =>
      updatePlayerSnapshot(transaction, savedSnapshot.items, snapshot),
    );
    savedSnapshot = snapshot;
    hasReportedFailure = false;
  }

  // Playback repeats a failed save every few seconds.
  function reportSaveFailure(error: unknown): void {
    if (hasReportedFailure) return;
    hasReportedFailure = true;
    toastStore.getState().showError('Your queue still plays, but it couldn’t be saved.', error);
  }

  function requestSave(): void {
    const { status, items } = getState();
    // Writing a long queue would delay its first sample. The next status requests the save again.
    const shouldWait = status === 'loading' && items.length >= LONG_QUEUE_ITEM_COUNT;
    if (isSavePending || shouldWait) return;
    isSavePending = true;
    enqueueTask(saveSnapshot).catch(reportSaveFailure);
  }

  const { positionMs, ...queueState } = savedSnapshot;
  const loading = controller.loadItem(queueState, { shouldPlay: false, positionMs });
  subscribe(requestSave);
  positionStore.subscribe((position) => {
    if (isAlarmQueue(getState())) return;
    const unsavedMs = Math.abs(position.positionMs - attemptedPositionMs);
    if (getState().status !== 'playing' || unsavedMs >= POSITION_SAVE_INTERVAL_MS) requestSave();
  });
  await loading;
}
