import type { StoreApi } from 'zustand/vanilla';

import { SLEEP_FADE_MS, type SleepTimer } from '@/domain/sleep/sleep-timer';
import { restoreGain, scheduleGainRamp } from '@/services/audio/gain-ramp';
import type { CancelDeadline } from '@/services/scheduler/scheduler';
import { isPlaybackActive } from '@/stores/player/player-state';
import type { PlayerStore } from '@/stores/player/player-store';
import type { StoreContext } from '@/stores/store-context';

/** Keeps the deadline and the sleep gain consistent with the timer and with playback. */
export function startSleepCountdown(
  { scheduler, audioGraph }: StoreContext,
  timerStore: Pick<StoreApi<SleepTimer>, 'getState' | 'subscribe'>,
  playerStore: PlayerStore,
  onEnd: () => void,
): void {
  const { context, sleepGain } = audioGraph;
  let cancelDeadline: CancelDeadline | undefined;
  let isFading = false;

  function updateGain(): void {
    const { endsAt, fadeOut } = timerStore.getState();
    const remainingMs = Math.max(0, (endsAt ?? Infinity) - scheduler.getCurrentTimeMs());
    const wasFading = isFading;
    isFading = fadeOut && remainingMs <= SLEEP_FADE_MS && isPlaybackActive(playerStore.getState());
    if (isFading) {
      const startGain = remainingMs / SLEEP_FADE_MS;
      scheduleGainRamp(context, sleepGain.gain, {
        startGain,
        endGain: 0,
        durationSec: remainingMs / 1000,
      });
    } else if (wasFading) {
      restoreGain(context, sleepGain.gain);
    }
  }

  function updateCountdown(): void {
    cancelDeadline?.();
    updateGain();
    const { endsAt } = timerStore.getState();
    if (endsAt === null) return;
    const fadeStartsAt = endsAt - SLEEP_FADE_MS;
    cancelDeadline =
      scheduler.getCurrentTimeMs() < fadeStartsAt
        ? scheduler.scheduleDeadline(fadeStartsAt, updateCountdown)
        : scheduler.scheduleDeadline(endsAt, onEnd);
  }

  updateCountdown();
  timerStore.subscribe(updateCountdown);
  playerStore.subscribe((state, previousState) => {
    if (isPlaybackActive(state) !== isPlaybackActive(previousState)) updateGain();
  });
}
