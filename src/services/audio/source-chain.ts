import { PlaybackError } from '@/domain/playback/playback-error';

import { type AudioGraph, connectInSeries } from './audio-graph';
import type { SourceEvent } from './audio-source';
import { scheduleEqualPowerFade } from './fades';
import { scheduleGainRamp } from './gain-ramp';
import type { Playable } from './playable';
import { createSourceClock } from './source-clock';

const RENDER_QUANTUM_FRAME_COUNT = 128;
const MAX_DELAY_SEC = 0.02;
const GAIN_RAMP_SEC = 0.1;
/** A source that ends more than this before its duration is damaged. */
const PREMATURE_END_TOLERANCE_SEC = 2;

/**
 * One source with its own nodes: source -> track gain -> start gain -> delay -> end gain.
 * Frames are context frames.
 */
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
  /** Ramps to the playable's gain if that has changed. */
  updateGain(): void;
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
  const clock = createSourceClock(context);
  let positionSec = startPositionSec;
  let delayFrameCount = 0;

  function handleEvent(event: SourceEvent): void {
    if (event.type === 'position') {
      positionSec = event.positionSec;
      clock.recordPosition(source);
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
  const startGain = graph.createStereoGain();
  const endGain = graph.createStereoGain();
  const nodes = [trackGain, startGain, delay, endGain];
  let appliedGain = playable.getGain();
  trackGain.gain.value = appliedGain;
  connectInSeries([...nodes, playable.bypassesEqualizer ? graph.bypassInput : graph.effectsInput]);

  return {
    start: () => source.start(),
    pause() {
      clock.reset();
      source.pause();
    },
    seek(targetSec) {
      clock.reset();
      positionSec = targetSec;
      source.seek(targetSec);
    },
    getEndFrame() {
      if (playable.durationSec === null) return null;
      const endFrame = clock.getFrameAt(playable.durationSec);
      return endFrame === null ? null : endFrame + delayFrameCount;
    },
    scheduleStart(startFrame, fadeEndFrame) {
      // A source starts only on a quantum boundary, so the delay supplies the remaining frames.
      // The library truncates times to frames; half a frame more makes that exact.
      delayFrameCount = startFrame % RENDER_QUANTUM_FRAME_COUNT;
      delay.delayTime.value = (delayFrameCount + 0.5) / sampleRate;
      const startTime = (startFrame - delayFrameCount) / sampleRate;
      if (fadeEndFrame > startFrame) {
        const endTime = (fadeEndFrame - delayFrameCount) / sampleRate;
        startGain.gain.value = 0;
        scheduleEqualPowerFade(startGain.gain, { direction: 'in', startTime, endTime });
      }
      source.start(startTime + 0.5 / sampleRate);
    },
    scheduleEnd(fadeStartFrame, endFrame) {
      const startTime = fadeStartFrame / sampleRate;
      const endTime = (endFrame - 0.5) / sampleRate;
      if (fadeStartFrame < endFrame) {
        scheduleEqualPowerFade(endGain.gain, { direction: 'out', startTime, endTime });
      } else {
        // Removes the ramp to silence that the library appends to the last frame.
        endGain.gain.setValueAtTime(0, endTime);
      }
    },
    cancelScheduledEnd() {
      endGain.gain.cancelScheduledValues(0);
      endGain.gain.value = 1;
    },
    updateGain() {
      if (playable.getGain() === appliedGain) return;
      appliedGain = playable.getGain();
      scheduleGainRamp(context, trackGain.gain, {
        endGain: appliedGain,
        durationSec: GAIN_RAMP_SEC,
      });
    },
    close() {
      source.close();
      nodes.forEach((node) => node.disconnect());
    },
  };
}
