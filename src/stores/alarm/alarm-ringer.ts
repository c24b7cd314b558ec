import { restoreGain, scheduleGainRamp } from '@/services/audio/gain-ramp';
import type { StoreContext } from '@/stores/store-context';

import {
  attemptQueue,
  attemptTone,
  EMPTY_INPUT,
  type EndAttempt,
  loadFallbackInput,
  loadSourceInput,
} from './alarm-sounds';
import type { AlarmDependencies, AlarmSound, AlarmStateAccess, Ringing } from './alarm-state';

/** The time in which music that keeps playing rises from the alarm's volume to full volume. */
const KEEP_LISTENING_RAMP_SEC = 3;

/** Owns `ringing`, the alarm gain and the order of the fallbacks. */
export interface AlarmRinger {
  startRinging(): void;
  /** Restores the listener's queue, paused. */
  stopRinging(): void;
  /** Ends the alarm and leaves its music playing. With no music, it restores the listener's queue. */
  keepListening(): void;
}

export function createAlarmRinger(
  context: StoreContext,
  { networkStore, playerStore, sleepStore }: AlarmDependencies,
  { getState, setState }: AlarmStateAccess,
): AlarmRinger {
  const { context: audioContext, alarmGain } = context.audioGraph;
  const { playAlarmQueue, restoreSuspendedQueue, keepAlarmQueue } = playerStore.getState();
  let endAttempt: EndAttempt | null = null;
  let hasRampStarted = false;

  function updateRinging(changes: Partial<Ringing>): void {
    const { ringing } = getState();
    if (ringing) setState({ ringing: { ...ringing, ...changes } });
  }

  /** A fallback continues the ramp, so that a failure never makes the alarm quieter. */
  function startRamp(): void {
    if (hasRampStarted) return;
    hasRampStarted = true;
    const { volumePercent, rampSec } = getState();
    const ramp = { startGain: 0, endGain: volumePercent / 100, durationSec: rampSec };
    scheduleGainRamp(audioContext, alarmGain.gain, ramp);
  }

  function handleAudio(): void {
    startRamp();
    if (!getState().ringing?.hasAudio) updateRinging({ hasAudio: true });
  }

  /** Silences the previous sound, so that only one is ever audible. */
  function switchSound(sound: AlarmSound): void {
    endAttempt?.();
    void playAlarmQueue(EMPTY_INPUT);
    updateRinging({ sound });
  }

  function playTone(): void {
    switchSound('tone');
    startRamp();
    endAttempt = attemptTone(context, handleAudio);
  }

  function playFallback(): void {
    switchSound('fallback');
    const input = loadFallbackInput(context, networkStore.getState().isOnline);
    endAttempt = attemptQueue(context, playerStore, input, {
      onAudio: handleAudio,
      onFailure: playTone,
    });
  }

  function playSource(): void {
    const { sourceRef } = getState();
    if (!sourceRef) return playTone();
    switchSound('source');
    const input = loadSourceInput(context, sourceRef, networkStore.getState().isOnline);
    const onFailure = sourceRef.kind === 'station' ? playFallback : playTone;
    endAttempt = attemptQueue(context, playerStore, input, { onAudio: handleAudio, onFailure });
  }

  function endRinging(gainRestoreSec?: number): void {
    if (!getState().ringing) return;
    endAttempt?.();
    endAttempt = null;
    setState({ ringing: null });
    restoreGain(audioContext, alarmGain.gain, gainRestoreSec);
  }

  return {
    startRinging() {
      if (getState().ringing) return;
      const startedAt = context.scheduler.getCurrentTimeMs();
      setState({ ringing: { startedAt, sound: 'source', hasAudio: false } });
      sleepStore.getState().cancelTimer();
      hasRampStarted = false;
      scheduleGainRamp(audioContext, alarmGain.gain, { startGain: 0, endGain: 0, durationSec: 0 });
      playSource();
    },
    stopRinging() {
      endRinging();
      void restoreSuspendedQueue();
    },
    keepListening() {
      endRinging(KEEP_LISTENING_RAMP_SEC);
      if (playerStore.getState().items.length > 0) keepAlarmQueue();
      else void restoreSuspendedQueue();
    },
  };
}
