import { AudioContext, type AudioTagHandle, GainNode } from 'react-native-audio-api';

import type { AppServices } from '@/services/app-services';
import {
  type AudioDriver,
  createAudioOutput,
  OUTPUT_SAMPLE_RATE,
  STEREO_NODE_OPTIONS,
} from '@/services/audio/audio-output';
import type { AudioSource, SourceLocation, SourceRequest } from '@/services/audio/audio-source';
import type { Logger } from '@/services/logging/logger';

export async function loadAudioElement(url: string): Promise<HTMLAudioElement> {
  const element = new Audio();
  // Without CORS, audio from another origin is silent in the graph.
  element.crossOrigin = 'anonymous';
  element.src = url;
  await new Promise((resolve, reject) => {
    element.oncanplay = resolve;
    element.onerror = () => reject(new Error(`Cannot open url ${url}: ${element.error?.message}`));
  });
  return element;
}

export function createElementSource(
  element: HTMLAudioElement,
  { startPositionSec, onEvent }: Pick<SourceRequest, 'startPositionSec' | 'onEvent'>,
): AudioSource {
  const listenerController = new AbortController();
  const options = { signal: listenerController.signal };

  function reportPosition(): void {
    if (!element.paused) onEvent({ type: 'position', positionSec: element.currentTime });
  }

  function playElement(): void {
    element.play().catch((error: DOMException) => {
      // A pause that follows at once rejects the pending play() with AbortError.
      if (error.name !== 'AbortError') console.error(error);
    });
  }

  element.addEventListener('playing', reportPosition, options);
  element.addEventListener('timeupdate', reportPosition, options);
  element.addEventListener('waiting', () => onEvent({ type: 'buffering' }), options);
  element.addEventListener('ended', () => onEvent({ type: 'ended' }), options);
  element.addEventListener('error', () => onEvent({ type: 'ended' }), options);
  if (startPositionSec > 0) element.currentTime = startPositionSec;

  return {
    start: playElement,
    pause: () => element.pause(),
    seek(positionSec) {
      element.currentTime = positionSec;
    },
    getPositionSec: () => element.currentTime,
    close() {
      listenerController.abort();
      element.pause();
      element.removeAttribute('src');
      element.load();
    },
  };
}

async function openSource(
  context: AudioContext,
  location: SourceLocation,
  request: SourceRequest,
): Promise<AudioSource> {
  const element = await loadAudioElement(location.kind === 'file' ? location.uri : location.url);
  // The library's web build takes an HTMLMediaElement, but it publishes only the native types.
  const node = context.createMediaElementSource(element as unknown as AudioTagHandle);
  node.connect(request.destination);
  const source = createElementSource(element, request);
  let startTimer: ReturnType<typeof setTimeout> | undefined;
  return {
    ...source,
    start(contextTime = 0) {
      startTimer = setTimeout(source.start, (contextTime - context.currentTime) * 1000);
    },
    pause() {
      clearTimeout(startTimer);
      source.pause();
    },
    close() {
      clearTimeout(startTimer);
      source.close();
      node.disconnect();
    },
  };
}

export function createBrowserAudio(
  logger: Logger,
): Pick<AppServices, 'audioOutput' | 'audioSourceFactory'> {
  const context = new AudioContext({ sampleRate: OUTPUT_SAMPLE_RATE });
  const driver: AudioDriver = {
    context,
    createStereoGain: () => new GainNode(context, STEREO_NODE_OPTIONS),
    start: () => context.resume(),
    stop: () => context.suspend(),
  };
  return {
    audioOutput: createAudioOutput(driver, logger),
    audioSourceFactory: {
      openSource: (location, request) => openSource(context, location, request),
    },
  };
}
