import { createTrackInput } from '@/domain/queue/queue';
import type { Settings } from '@/stores/settings/settings-store';

import { seedTracks, type TrackSeed } from './library';
import { launchTestApp, type TestApp } from './test-app';

export interface PlaybackOptions {
  tracks?: TrackSeed[];
  startIndex?: number;
  /** How long to play before returning. */
  playedMs?: number;
  settings?: Partial<Settings>;
}

/** Launches the app and plays a queue: by default the one-minute tracks A, B and C. */
export async function startPlayback({
  tracks = ['A', 'B', 'C'],
  startIndex = 0,
  playedMs = 0,
  settings = {},
}: PlaybackOptions = {}) {
  const app = await launchTestApp();
  app.settingsStore.getState().updateSettings(settings);
  const trackIds = await seedTracks(app, tracks);
  await app.playerStore.getState().playQueue(createTrackInput(trackIds, 'Music'), startIndex);
  await advanceTime(app, playedMs);
  return app;
}

/** With no duration, lets the sources that are due now start. */
export function advanceTime(app: TestApp, durationMs = 0) {
  return app.services.scheduler.advanceTime(durationMs);
}

export function getAudibleTitles(app: TestApp) {
  return app.services.audioSourceFactory.getAudibleTitles();
}

export function getQueuedIds(app: TestApp) {
  return app.playerStore.getState().items.map((item) => item.trackId ?? item.stationId);
}
