import type { AppStores } from '@/stores/app-stores';
import { isAlarmQueue } from '@/stores/player/player-state';
import type { StoreContext } from '@/stores/store-context';

/** Starts the alarm's schedule. Call it after the saved queue is restored, since a due alarm rings. */
export function connectAlarm(
  { appLifecycle, audioOutput }: StoreContext,
  { alarmStore, playerStore }: AppStores,
): void {
  const { checkAlarm, snoozeAlarm, keepListening } = alarmStore.getState();

  appLifecycle.subscribeToForeground(checkAlarm);
  // The scheduler acquires the output when the alarm comes within 12 hours, and the lock screen
  // shows the alarm from then on.
  audioOutput.subscribeToStart(checkAlarm);
  // Audio makes the backup notification unnecessary.
  alarmStore.subscribe(({ ringing }, previousState) => {
    if (ringing?.hasAudio && !previousState.ringing?.hasAudio) checkAlarm();
  });
  // While the alarm rings, starting other music ends it and pausing snoozes it.
  playerStore.subscribe((state, previousState) => {
    if (!alarmStore.getState().ringing || !isAlarmQueue(previousState)) return;
    if (!isAlarmQueue(state)) keepListening();
    else if (state.status === 'paused') snoozeAlarm();
  });

  checkAlarm();
}
