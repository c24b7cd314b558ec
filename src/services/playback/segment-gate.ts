import type { GainNode } from 'react-native-audio-api';

import type { AudioGraph } from '@/services/audio/audio-graph';
import type { AudioSource } from '@/services/audio/audio-source';
import { createSourceClock } from '@/services/audio/source-clock';

/** With less than this left to play, the end can pass before a position event arrives. */
const MIN_REMAINING_SEC = 0.05;

/** A decoder cannot be stopped at an exact frame, so this mutes what it plays after a segment. */
export interface SegmentGate {
  node: GainNode;
  /** Call on each position event. The positions of `source` are relative to the segment. */
  scheduleClose(source: AudioSource): void;
  /** Call when the source stops advancing. A gate that has closed stays closed. */
  cancelClose(): void;
  /** Call when the source moves to `positionSec`. */
  resetPosition(positionSec: number): void;
}

export function createSegmentGate(graph: AudioGraph, durationSec: number): SegmentGate {
  const { context } = graph;
  const node = graph.createStereoGain();
  const clock = createSourceClock(context);
  let closeFrame: number | null = null;

  function setOpen(isOpen: boolean): void {
    node.gain.cancelScheduledValues(context.currentTime);
    node.gain.value = isOpen ? 1 : 0;
  }

  function resetClock(): void {
    clock.reset();
    closeFrame = null;
  }

  return {
    node,
    scheduleClose(source) {
      clock.recordPosition(source);
      const endFrame = clock.getFrameAt(durationSec);
      if (endFrame === null || endFrame === closeFrame) return;
      closeFrame = endFrame;
      const closeTime = (endFrame - 0.5) / context.sampleRate;
      const isBeforeEnd = context.currentTime < closeTime;
      setOpen(isBeforeEnd);
      if (isBeforeEnd) node.gain.setValueAtTime(0, closeTime);
    },
    cancelClose() {
      resetClock();
      node.gain.cancelScheduledValues(context.currentTime);
    },
    resetPosition(positionSec) {
      resetClock();
      setOpen(durationSec - positionSec >= MIN_REMAINING_SEC);
    },
  };
}
