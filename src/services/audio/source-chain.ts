import { PlaybackError } from '@/domain/playback/playback-error';

import { type AudioGraph, connectInSeries } from './audio-graph';
import type { SourceEvent } from './audio-source';
import { scheduleEqualPowerFade } from './fades';
import type { Playable } from './playable';

const RENDER_QUANTUM_FRAME_COUNT = 128;
const MAX_DELAY_SEC = 0.02;
const CLOCK_SAMPLE_COUNT = 3;
/** A source that ends more than this before its duration is damaged. */
const PREMATURE_END_TOLERANCE_SEC = 2;

/** One source with its own nodes: source -> track gain -> delay -> end gain. Frames are context frames. */
export interface SourceChain {
  start(): void;
  pause(): void;
  seek(positionSec: number): void;
  /** Returns the frame after the source's last, or null unless it is playing with a known length. */
  getEndFrame(): number | null;
  /** Starts at exactly `startFrame`, and fades in until `fadeEndFrame` if that is later. */
  scheduleStart(startFrame: number, fadeEndFrame: number): void;
  /** Falls silent at exactly `endFrame`, and fades out from `fadeStartFrame` if that is earlier. */
  scheduleEnd(fadeStartFrame: number, endFrame: number): void;
  cancelScheduledEnd(): void;
  close(): void;
}

export interface SourceChainOptions {
  startPositionSec: number;
  signal: AbortSignal;
  onEvent(event: SourceEvent): void;
}

function getEndEvent({ durationSec }: Playable, positionSec: number): SourceEvent {
  const missingSec = (durationSec ?? 0) - positionSec;
  if (positionSec > 0 && missingSec <= PREMATURE_END_TOLERANCE_SEC) return { type: 'ended' };
  const message = `The source ended at positionSec ${positionSec} of durationSec ${durationSec}`;
  return { type: 'failed', error: new PlaybackError('decode', message) };
}

export async function openSourceChain(
  graph: AudioGraph,
  playable: Playable,
  { startPositionSec, signal, onEvent }: SourceChainOptions,
): Promise<SourceChain> {
  const { context } = graph;
  const { sampleRate } = context;
  const trackGain = graph.createStereoGain();
  let positionSec = startPositionSec;
  let delayFrameCount = 0;
  /** Recent measurements of the context frame at which the source's position was zero. */
  let originFrames: number[] = [];

  function measureOriginFrame(): void {
    // A render between the two reads makes the result too low, never too high.
    const contextFrame = Math.round(context.currentTime * sampleRate);
    const originFrame = contextFrame - Math.round(source.getPositionSec() * sampleRate);
    originFrames = [...originFrames, originFrame].slice(-CLOCK_SAMPLE_COUNT);
  }

  function handleEvent(event: SourceEvent): void {
    if (event.type === 'position') {
      positionSec = event.positionSec;
      measureOriginFrame();
    }
    onEvent(event.type === 'ended' ? getEndEvent(playable, positionSec) : event);
  }

  const source = await playable.openSource({
    destination: trackGain,
    startPositionSec,
    signal,
    onEvent: handleEvent,
  });
  const delay = context.createDelay(MAX_DELAY_SEC);
  const endGain = graph.createStereoGain();
  const nodes = [trackGain, delay, endGain];
  trackGain.gain.value = playable.gain;
  connectInSeries([...nodes, playable.bypassesEqualizer ? graph.bypassInput : graph.effectsInput]);

  return {
    start: () => source.start(),
    pause() {
      originFrames = [];
      source.pause();
    },
    seek(targetSec) {
      originFrames = [];
      positionSec = targetSec;
      source.seek(targetSec);
    },
    getEndFrame() {
      if (playable.durationSec === null || originFrames.length === 0) return null;
      const frameCount = Math.round(playable.durationSec * sampleRate);
      return Math.max(...originFrames) + frameCount + delayFrameCount;
    },
    scheduleStart(startFrame, fadeEndFrame) {
      // A source starts only on a quantum boundary, so the delay supplies the remaining frames.
      // The library truncates times to frames; half a frame more makes that exact.
      delayFrameCount = startFrame % RENDER_QUANTUM_FRAME_COUNT;
      delay.delayTime.value = (delayFrameCount + 0.5) / sampleRate;
      const startTime = (startFrame - delayFrameCount) / sampleRate;
      if (fadeEndFrame > startFrame) {
        const endTime = (fadeEndFrame - delayFrameCount) / sampleRate;
        trackGain.gain.value = 0;
        scheduleEqualPowerFade(trackGain.gain, {
          direction: 'in',
          startTime,
          endTime,
          peakGain: playable.gain,
        });
      }
      source.start(startTime + 0.5 / sampleRate);
    },
    scheduleEnd(fadeStartFrame, endFrame) {
      const startTime = fadeStartFrame / sampleRate;
      const endTime = (endFrame - 0.5) / sampleRate;
      if (fadeStartFrame < endFrame) {
        scheduleEqualPowerFade(endGain.gain, { direction: 'out', startTime, endTime, peakGain: 1 });
      } else {
        // Removes the ramp to silence that the library appends to the last frame.
        endGain.gain.setValueAtTime(0, endTime);
      }
    },
    cancelScheduledEnd() {
      endGain.gain.cancelScheduledValues(0);
      endGain.gain.value = 1;
    },
    close() {
      source.close();
      nodes.forEach((node) => node.disconnect());
    },
  };
}
