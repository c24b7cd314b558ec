import { ALL_SONGS, type CollectionReference, type SegmentKind } from '@/domain/library/collection';
import type { CollectionOrder } from '@/domain/library/sort-orders';
import type { Track } from '@/domain/track';
import {
  selectCollections,
  selectCollectionTrackIds,
} from '@/services/library/collection-repository';
import { insertTracks } from '@/services/library/library-writer';
import { selectTracks } from '@/services/library/track-repository';
import { invalidateLibraryQueries } from '@/stores/library/library-queries';
import type { FakeAudio } from '@test/fakeAudioSourceFactory';

import { createTrack } from './create-track';
import { launchTestApp, type TestApp } from './test-app';

/** A title, or the fields that differ from createTrack's. `audio` is what the file really holds. */
export type TrackSeed = string | (Partial<Track> & { audio?: Partial<FakeAudio> });

export function writeFakeAudio(
  app: TestApp,
  { uri, title, durationMs }: Track,
  audio?: Partial<FakeAudio>,
) {
  return app.services.fileStorage.writeFile(
    uri,
    Buffer.from(JSON.stringify({ title, durationMs, ...audio })),
  );
}

/** Adds tracks whose files the fake audio source can play. Returns their ids. */
export async function seedTracks(app: TestApp, seeds: TrackSeed[]) {
  const tracks: Track[] = [];
  for (const seed of seeds) {
    const { audio, ...fields } = typeof seed === 'string' ? { title: seed, audio: {} } : seed;
    const track = createTrack(fields);
    if (track.source === 'local' || track.downloaded) await writeFakeAudio(app, track, audio);
    tracks.push(track);
  }
  await app.services.database.runTransaction((transaction) => insertTracks(transaction, tracks));
  invalidateLibraryQueries(app.context.queryClient);
  return tracks.map(({ id }) => id);
}

export async function selectLibraryTracks(
  { services }: TestApp,
  collection: CollectionReference = ALL_SONGS,
) {
  const trackIds = await selectCollectionTrackIds(services.database, collection);
  return (await selectTracks(services.database, trackIds)) as Track[];
}

export async function readCollectionTitles(
  { services }: TestApp,
  kind: SegmentKind,
  order?: CollectionOrder,
) {
  const collections = await selectCollections(services.database, kind, order);
  return collections.map(({ title }) => title);
}

export async function launchWithTracks(seeds: TrackSeed[]) {
  const app = await launchTestApp();
  await seedTracks(app, seeds);
  return app;
}
