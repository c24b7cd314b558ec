import type { AudioParam } from 'react-native-audio-api';

// A running setValueCurveAtTime cannot be cancelled, so the curve is built from linear ramps.
const FADE_SEGMENT_COUNT = 16;

export interface Fade {
  direction: 'in' | 'out';
  startTime: number;
  endTime: number;
}

/** A fade-in and a fade-out over the same interval sum to constant power. */
export function scheduleEqualPowerFade(gain: AudioParam, fade: Fade): void {
  const { direction, startTime, endTime } = fade;
  const getLevel = direction === 'in' ? Math.sin : Math.cos;
  gain.setValueAtTime(getLevel(0), startTime);
  for (let segmentIndex = 1; segmentIndex <= FADE_SEGMENT_COUNT; segmentIndex++) {
    const progress = segmentIndex / FADE_SEGMENT_COUNT;
    gain.linearRampToValueAtTime(
      getLevel((progress * Math.PI) / 2),
      startTime + progress * (endTime - startTime),
    );
  }
}
