import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { AudioDriver } from '@/services/audio/audio-output';
import type { SourceLocation, SourceRequest } from '@/services/audio/audio-source';
import type { Scheduler } from '@/services/scheduler/scheduler';

const POSITION_INTERVAL_MS = 250;

/** What a fake source plays. seedTracks stores it as JSON in place of audio. */
export interface FakeAudio {
  title: string;
  durationMs: number;
  isCorrupt?: boolean;
}

function readFakeAudio(location: SourceLocation): FakeAudio {
  if (location.kind === 'stream') return { title: location.url, durationMs: Infinity };
  const content = readFileSync(fileURLToPath(location.uri), 'utf8');
  return content.startsWith('{')
    ? JSON.parse(content)
    : { title: location.uri, durationMs: 60_000 };
}

function createFakeSource(
  scheduler: Scheduler,
  driver: AudioDriver,
  audio: FakeAudio,
  { startPositionSec, onEvent }: SourceRequest,
) {
  let positionMs = startPositionSec * 1000;
  let cancelTick = () => {};

  function scheduleTick(delayMs: number, playedMs: number) {
    cancelTick();
    cancelTick = scheduler.scheduleDeadline(scheduler.getCurrentTimeMs() + delayMs, () => {
      positionMs += playedMs;
      if (positionMs >= audio.durationMs) return source.emitEnded();
      const stepMs = Math.min(POSITION_INTERVAL_MS, audio.durationMs - positionMs);
      source.state = 'playing';
      scheduleTick(stepMs, stepMs);
      onEvent({ type: 'position', positionSec: positionMs / 1000 });
    });
  }

  function stopTicks(state: string) {
    cancelTick();
    source.state = state;
  }

  const source = {
    title: audio.title,
    state: 'paused',
    icyMetadata: '',
    start(contextTime = 0) {
      if (source.state === 'ended' || source.state === 'closed') return;
      source.state = 'scheduled';
      scheduleTick(Math.max(0, Math.round((contextTime - driver.context.currentTime) * 1000)), 0);
    },
    pause: () => stopTicks('paused'),
    seek(positionSec: number) {
      positionMs = positionSec * 1000;
      if (source.state === 'playing') scheduleTick(0, 0);
    },
    getPositionSec: () => positionMs / 1000,
    getIcyMetadata: () => source.icyMetadata,
    close: () => stopTicks('closed'),
    emitStall() {
      stopTicks('stalled');
      onEvent({ type: 'buffering' });
    },
    emitEnded() {
      stopTicks('ended');
      onEvent({ type: 'ended' });
    },
  };
  return source;
}

/** Sources that emit the native source's events as `scheduler` advances. */
export function createFakeAudioSourceFactory(scheduler: Scheduler, driver: AudioDriver) {
  const sources: ReturnType<typeof createFakeSource>[] = [];
  const failingUrls = new Set<string>();
  let openDelayMs = 0;

  function openFakeSource(audio: FakeAudio, request: SourceRequest) {
    const source = createFakeSource(scheduler, driver, audio, request);
    sources.push(source);
    return source;
  }

  return {
    /** Every source that was opened, in order. */
    sources,
    /** The streams that do not open. */
    failingUrls,
    openFakeSource,
    setOpenDelay(delayMs: number) {
      openDelayMs = delayMs;
    },
    getAudibleTitles: () =>
      sources.filter(({ state }) => state === 'playing').map(({ title }) => title),
    getOpenTitles: () =>
      sources.filter(({ state }) => state !== 'closed').map(({ title }) => title),
    async openSource(location: SourceLocation, request: SourceRequest) {
      const audio = readFakeAudio(location);
      if (openDelayMs > 0) {
        const openedAt = scheduler.getCurrentTimeMs() + openDelayMs;
        await new Promise<void>((resolve) => scheduler.scheduleDeadline(openedAt, resolve));
      }
      if (audio.isCorrupt || failingUrls.has(audio.title)) throw new Error('openFileSource failed');
      return openFakeSource(audio, request);
    },
  };
}
