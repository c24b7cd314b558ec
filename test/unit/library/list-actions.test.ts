import { launchWithTracks, seedTracks } from '@test/support/library';
import { advanceTime, getAudibleTitles, getQueuedIds, startPlayback } from '@test/support/playback';
import { getToastMessage } from '@test/support/test-app';

const JAZZ_FOLDER = { kind: 'folder', id: 'Jazz', title: 'Jazz' };
const JAZZ_TRACKS = [
  { title: 'X', folder: 'Jazz' },
  { title: 'Y', folder: 'Jazz' },
];
const VIDEO_TRACK = { title: 'Video', folder: 'Jazz', source: 'video' };

test('"Play next" puts a collection after the current track', async () => {
  const app = await startPlayback();
  await seedTracks(app, JAZZ_TRACKS);

  await app.libraryStore.getState().playListNext(JAZZ_FOLDER);

  expect(getQueuedIds(app)).toEqual(['A', 'X', 'Y', 'B', 'C']);
});

test('"Add to queue" puts a collection at the end', async () => {
  const app = await startPlayback();
  await seedTracks(app, JAZZ_TRACKS);

  await app.libraryStore.getState().addListToQueue(JAZZ_FOLDER);

  expect(getQueuedIds(app)).toEqual(['A', 'B', 'C', 'X', 'Y']);
});

test('a collection is queued without its video tracks', async () => {
  const app = await launchWithTracks([VIDEO_TRACK, ...JAZZ_TRACKS]);

  await app.libraryStore.getState().playList(JAZZ_FOLDER);

  expect(getQueuedIds(app)).toEqual(['X', 'Y']);
});

test('the tapped track plays when a video track precedes it', async () => {
  const app = await launchWithTracks([VIDEO_TRACK, ...JAZZ_TRACKS]);

  await app.libraryStore.getState().playTracks(['Video', 'X', 'Y'], 'Jazz', 'X');
  await advanceTime(app);

  expect(getAudibleTitles(app)).toEqual(['X']);
});

test('shuffling an empty playlist says that it has no songs', async () => {
  const app = await launchWithTracks([]);

  await app.libraryStore
    .getState()
    .shufflePlayList({ kind: 'playlist', id: 'favourites', title: 'Favourites' });

  expect(getToastMessage(app)).toBe('Favourites has no songs to play.');
});
