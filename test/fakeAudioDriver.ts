import { GainNode, OfflineAudioContext } from 'node-web-audio-api';

import {
  type AudioDriver,
  OUTPUT_SAMPLE_RATE,
  STEREO_NODE_OPTIONS,
} from '@/services/audio/audio-output';
import type { Scheduler } from '@/services/scheduler/scheduler';

/** Real Web Audio nodes on an offline context of one second, whose clock follows `scheduler`. */
export function createFakeAudioDriver(scheduler: Scheduler) {
  const context = new OfflineAudioContext(2, OUTPUT_SAMPLE_RATE, OUTPUT_SAMPLE_RATE);
  const startTimeMs = scheduler.getCurrentTimeMs();
  Object.defineProperty(context, 'currentTime', {
    get: () => Math.max(0, scheduler.getCurrentTimeMs() - startTimeMs) / 1000,
  });
  const driver = {
    context,
    isRunning: false,
    createStereoGain: () => new GainNode(context, STEREO_NODE_OPTIONS),
    async start() {
      driver.isRunning = true;
    },
    async stop() {
      driver.isRunning = false;
    },
  };
  return driver as unknown as AudioDriver & { isRunning: boolean };
}
