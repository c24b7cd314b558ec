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

/** Restores the saved queue, paused, and from then on saves each change. */
export async function persistPlayer(
  { database, logger }: StoreContext,
  controller: PlaybackController,
  access: PlayerStateAccess,
): Promise<void> {
  const { getState, subscribe, positionStore } = access;
  let savedSnapshot = await database.runTransaction(async (transaction) => {
    await deleteUnqueuedStations(transaction);
    return selectPlayerSnapshot(transaction);
  });
  const enqueueTask = createTaskQueue();
  let isSavePending = false;

  async function saveSnapshot(): Promise<void> {
    isSavePending = false;
    const snapshot = getListenerSnapshot(access);
    await database.runTransaction((transaction) =>
      updatePlayerSnapshot(transaction, savedSnapshot.items, snapshot),
    );
    savedSnapshot = snapshot;
  }

  function requestSave(): void {
    if (isSavePending) return;
    isSavePending = true;
    enqueueTask(saveSnapshot).catch(logger.logError);
  }

  const { positionMs, ...queueState } = savedSnapshot;
  const loading = controller.loadItem(queueState, { shouldPlay: false, positionMs });
  subscribe(requestSave);
  positionStore.subscribe((position) => {
    if (isAlarmQueue(getState())) return;
    const unsavedMs = Math.abs(position.positionMs - savedSnapshot.positionMs);
    if (getState().status !== 'playing' || unsavedMs >= POSITION_SAVE_INTERVAL_MS) requestSave();
  });
  await loading;
}
