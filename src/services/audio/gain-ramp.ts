import type { AudioParam, BaseAudioContext } from 'react-native-audio-api';

/** A source that was just paused or closed still renders a few frames. */
const RESTORE_DELAY_SEC = 0.05;
const RESTORE_DURATION_SEC = 0.2;

interface GainRamp {
  /** Defaults to `gain.value`, which the native graph does not update while a node has no input. */
  startGain?: number;
  endGain: number;
  durationSec: number;
  delaySec?: number;
  shape?: 'linear' | 'exponential';
}

/** Replaces the automation of `gain` with one ramp. */
export function scheduleGainRamp(
  { currentTime }: BaseAudioContext,
  gain: AudioParam,
  { startGain = gain.value, endGain, durationSec, delaySec = 0, shape = 'linear' }: GainRamp,
): void {
  const startTime = currentTime + delaySec;
  // cancelScheduledValues would jump back to where a running ramp started.
  gain.cancelAndHoldAtTime(currentTime);
  gain.setValueAtTime(startGain, startTime);
  if (shape === 'linear') gain.linearRampToValueAtTime(endGain, startTime + durationSec);
  else gain.exponentialRampToValueAtTime(endGain, startTime + durationSec);
}

/** Returns `gain` to full volume without a click. */
export function restoreGain(
  context: BaseAudioContext,
  gain: AudioParam,
  durationSec = RESTORE_DURATION_SEC,
): void {
  scheduleGainRamp(context, gain, { endGain: 1, durationSec, delaySec: RESTORE_DELAY_SEC });
}
