import { ConstantSourceNode } from 'react-native-audio-api';

import type { AudioOutput } from '@/services/audio/audio-output';
import type { Logger } from '@/services/logging/logger';

import { createAudioClockScheduler } from './audio-clock-scheduler';
import type { Scheduler } from './scheduler';

export function createNativeScheduler(audioOutput: AudioOutput, logger: Logger): Scheduler {
  const { context } = audioOutput;

  /** A silent source reports its end only while it is connected and referenced. */
  function startAudioTimer(delayMs: number, callback: () => void): () => void {
    const source = new ConstantSourceNode(context, { offset: 0 });
    source.connect(context.destination);
    source.onEnded = callback;
    source.start();
    source.stop(context.currentTime + delayMs / 1000);
    return () => {
      source.onEnded = null;
      // The library frees a source only after rendering its end, so it is stopped, not disconnected.
      source.stop();
    };
  }

  return createAudioClockScheduler(audioOutput, startAudioTimer, logger);
}
