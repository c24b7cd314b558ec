import type { BaseAudioContext, GainNode } from 'react-native-audio-api';

/** A source that was just paused or closed still renders a few frames. */
const RESTORE_DELAY_SEC = 0.05;
const RESTORE_DURATION_SEC = 0.2;

interface GainRamp {
  startGain: number;
  endGain: number;
  durationSec: number;
  delaySec?: number;
}

/**
 * Replaces the node's automation with a linear ramp. The ramp states its start, because the native
 * `gain.value` is not updated while the node has no input.
 */
export function scheduleGainRamp(
  { currentTime }: BaseAudioContext,
  { gain }: GainNode,
  { startGain, endGain, durationSec, delaySec = 0 }: GainRamp,
): void {
  gain.cancelAndHoldAtTime(currentTime);
  gain.setValueAtTime(startGain, currentTime + delaySec);
  gain.linearRampToValueAtTime(endGain, currentTime + delaySec + durationSec);
}

/** Returns the node to full volume without a click. */
export function restoreGain(
  context: BaseAudioContext,
  node: GainNode,
  durationSec = RESTORE_DURATION_SEC,
): void {
  const startGain = node.gain.value;
  scheduleGainRamp(context, node, {
    startGain,
    endGain: 1,
    durationSec,
    delaySec: RESTORE_DELAY_SEC,
  });
}
