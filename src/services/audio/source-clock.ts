import type { BaseAudioContext } from 'react-native-audio-api';

import type { AudioSource } from './audio-source';

const MEASUREMENT_COUNT = 3;

/** Converts a playing source's positions to context frames. */
export interface SourceClock {
  /** Call on each position event. */
  recordPosition(source: AudioSource): void;
  /** Call on a pause or a seek. */
  reset(): void;
  /** Returns null until a position has been recorded. */
  getFrameAt(positionSec: number): number | null;
}

export function createSourceClock(context: BaseAudioContext): SourceClock {
  const convertToFrames = (timeSec: number): number => Math.round(timeSec * context.sampleRate);
  /** Recent measurements of the context frame at which the source's position was zero. */
  let originFrames: number[] = [];
  return {
    recordPosition(source) {
      // A render between the two reads makes the result too low, never too high.
      const contextFrame = convertToFrames(context.currentTime);
      const originFrame = contextFrame - convertToFrames(source.getPositionSec());
      originFrames = [...originFrames, originFrame].slice(-MEASUREMENT_COUNT);
    },
    reset() {
      originFrames = [];
    },
    getFrameAt: (positionSec) =>
      originFrames.length > 0 ? Math.max(...originFrames) + convertToFrames(positionSec) : null,
  };
}
