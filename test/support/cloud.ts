import { createHash } from 'node:crypto';

import type { Track } from '@/domain/track';
import { selectTracksWhere } from '@/services/library/track-repository';
import { createFakeMediaStore } from '@dev/fakeMediaStore';
import { flushPromises } from '@test/fakeScheduler';

import { launchWithAccount, PREMIUM_USER } from './account';
import { seedTracks } from './library';
import type { TestApp } from './test-app';

/** Adds local tracks whose size and hash describe their fake audio files. Each id is the title. */
export function seedUploadableTracks(app: TestApp, titles: string[]) {
  return seedTracks(
    app,
    titles.map((title) => {
      const content = Buffer.from(JSON.stringify({ title, durationMs: 60_000 }));
      const contentHash = createHash('md5').update(content).digest('hex');
      return { title, byteCount: content.length, contentHash };
    }),
  );
}

export async function uploadTracks(app: TestApp, trackIds: string[]) {
  app.uploadStore.getState().addJobs(trackIds);
  await flushPromises();
}

export async function launchWithUploads(titles: string[]) {
  const app = await launchWithAccount(PREMIUM_USER);
  await uploadTracks(app, await seedUploadableTracks(app, titles));
  return app;
}

/** Signs the premium user in on a phone with an empty library. */
export function launchSecondPhone(firstPhone: TestApp) {
  return launchWithAccount(PREMIUM_USER, {
    prepareServices(services) {
      services.mediaStore = createFakeMediaStore(services, firstPhone.services.mediaStore.cloud);
    },
  });
}

/** Returns a phone on which `titles` are in the cloud only. */
export async function launchWithCloudTracks(titles: string[]) {
  return launchSecondPhone(await launchWithUploads(titles));
}

/** Returns the tracks that search and playlists can show, by title. */
export function selectVisibleTracks({ services }: TestApp) {
  return selectTracksWhere(
    services.database,
    'id IN (SELECT id FROM visibleTracks) ORDER BY title',
  );
}

export async function findTrack(app: TestApp, title: string) {
  return (await selectVisibleTracks(app)).find((track) => track.title === title) as Track;
}

/** Returns the track as it is after the download. */
export async function downloadTrack(app: TestApp, title: string) {
  app.downloadStore.getState().addJobs([(await findTrack(app, title)).id]);
  await flushPromises();
  return findTrack(app, title);
}

/** Queues every visible track, and plays from `title`. */
export async function playVisibleTracks(app: TestApp, title: string) {
  const trackIds = (await selectVisibleTracks(app)).map(({ id }) => id);
  await app.libraryStore.getState().playTracks(trackIds, 'Cloud', (await findTrack(app, title)).id);
  await app.services.scheduler.advanceTime(0);
}

export async function listCloudTitles({ services }: TestApp) {
  return (await services.mediaStore.list()).files.map(({ tags }) => tags.title).sort();
}
