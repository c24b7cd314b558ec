import type { Station } from '@/domain/station';
import type { StreamContent } from '@/services/radio/stream-probe';

import { advanceTime } from './playback';
import type { TestApp } from './test-app';

/** Queues `stations` and plays the first. */
export async function playStations(app: TestApp, ...stations: Station[]) {
  await app.stationStore.getState().playStations(stations, 0, 'Favourites');
  await advanceTime(app);
}

/** Makes the decoder reject `url`, and the probe identify it as `content`. */
export function setUndecodableContent(app: TestApp, url: string, content: StreamContent) {
  app.services.audioSourceFactory.failingUrls.add(url);
  app.services.streamProbe.contents.set(url, content);
}
