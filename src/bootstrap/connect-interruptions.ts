import type { MediaSessionEvent } from '@/services/media-session/media-session';
import type { AppStores } from '@/stores/app-stores';
import { isPlaybackActive } from '@/stores/player/player-state';
import type { StoreContext } from '@/stores/store-context';

/** Pauses for a call, another app or a disconnected output, and resumes after a call. */
export function connectInterruptions(
  { appLifecycle, audioOutput, mediaSession, scheduler }: StoreContext,
  { alarmStore, playerStore, sleepStore }: AppStores,
): void {
  const { play, pause } = playerStore.getState();
  let isInterrupted = false;
  let isResumePending = false;

  function endInterruption(): void {
    isInterrupted = false;
    isResumePending = false;
    // Also while nothing plays: the alarm waits on the audio clock, which the system has stopped.
    audioOutput.restart();
  }

  function handleEvent(event: MediaSessionEvent): void {
    const { ringing, snoozeAlarm } = alarmStore.getState();
    switch (event.type) {
      case 'interruptionBegan':
        isInterrupted = true;
        if (ringing) return snoozeAlarm();
        isResumePending ||= isPlaybackActive(playerStore.getState());
        return pause();
      case 'interruptionEnded': {
        const shouldPlay = isResumePending && event.shouldResume;
        endInterruption();
        if (shouldPlay) void play();
        return;
      }
      case 'outputDisconnected':
        isResumePending = false;
        if (!ringing) pause();
        return;
      // A voice assistant sends its command during its own interruption.
      case 'pause':
      case 'stop':
        isResumePending = false;
        return;
      default:
        return;
    }
  }

  mediaSession.subscribe(handleEvent);
  sleepStore.subscribe((_state, { endsAt }) => {
    const hasTimerEnded = endsAt !== null && endsAt <= scheduler.getCurrentTimeMs();
    if (hasTimerEnded) isResumePending = false;
  });
  // The system does not report the end of every interruption.
  playerStore.subscribe((state) => {
    if (isInterrupted && isPlaybackActive(state)) endInterruption();
  });
  alarmStore.subscribe(({ ringing }, previousState) => {
    if (isInterrupted && ringing && !previousState.ringing) endInterruption();
  });
  appLifecycle.subscribeToForeground(() => {
    if (isInterrupted) audioOutput.restart();
  });
}
