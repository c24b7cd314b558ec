import { AudioContext, AudioManager, GainNode } from 'react-native-audio-api';

import type { AppServices } from '@/services/app-services';
import type { Logger } from '@/services/logging/logger';

import {
  type AudioDriver,
  createAudioOutput,
  OUTPUT_SAMPLE_RATE,
  STEREO_NODE_OPTIONS,
} from './audio-output';
import { createNativeSourceFactory } from './native-source-factory';

export function createNativeAudio(
  logger: Logger,
): Pick<AppServices, 'audioOutput' | 'audioSourceFactory'> {
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
  const context = new AudioContext({ sampleRate: OUTPUT_SAMPLE_RATE });
  const driver: AudioDriver = {
    context,
    createStereoGain: () => new GainNode(context, STEREO_NODE_OPTIONS),
    async start() {
      await AudioManager.setAudioSessionActivity(true);
      await context.resume();
    },
    // The session stays active, so that the lock screen keeps its controls while paused.
    stop: () => context.suspend(),
  };
  return {
    audioOutput: createAudioOutput(driver, logger),
    audioSourceFactory: createNativeSourceFactory(context),
  };
}
