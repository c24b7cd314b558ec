import type { BaseAudioContext, GainNode } from 'react-native-audio-api';

import { createEmitter, type Unsubscribe } from '@/services/async/emitter';
import { createTaskQueue } from '@/services/async/task-queue';
import type { Logger } from '@/services/logging/logger';

export const OUTPUT_SAMPLE_RATE = 44_100;

/** Mixes mono and surround input to stereo. Channel settings work only as constructor options. */
export const STEREO_NODE_OPTIONS = { channelCount: 2, channelCountMode: 'explicit' } as const;

export type ReleaseOutput = () => void;

/** The platform's part of an AudioOutput. */
export interface AudioDriver {
  context: BaseAudioContext;
  createStereoGain(): GainNode;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** The one audio context. It renders only while something has acquired it. */
export interface AudioOutput extends Pick<AudioDriver, 'context' | 'createStereoGain'> {
  acquire(): ReleaseOutput;
  /** Starts rendering again after the system has stopped it, if the output is still acquired. */
  restart(): void;
  /** Calls `listener` each time a request to render has succeeded. */
  subscribeToStart(listener: () => void): Unsubscribe;
}

export function createAudioOutput(driver: AudioDriver, logger: Logger): AudioOutput {
  const enqueueTask = createTaskQueue();
  const holders = new Set<symbol>();
  const startEmitter = createEmitter();

  async function startDriver(): Promise<void> {
    await driver.start();
    startEmitter.emit();
  }

  function synchronizeDriver(): void {
    enqueueTask(() => (holders.size > 0 ? startDriver() : driver.stop())).catch(logger.logError);
  }

  return {
    context: driver.context,
    createStereoGain: driver.createStereoGain,
    subscribeToStart: startEmitter.subscribe,
    acquire() {
      const holder = Symbol('output holder');
      holders.add(holder);
      synchronizeDriver();
      return () => {
        if (holders.delete(holder) && holders.size === 0) synchronizeDriver();
      };
    },
    restart() {
      // After an interruption the context still reports "running", so start() alone does nothing.
      enqueueTask(driver.stop).catch(logger.logError);
      synchronizeDriver();
    },
  };
}
