import { PlaybackError } from '@/domain/playback/playback-error';
import { selectTrack } from '@/services/library/track-repository';
import { advanceTime, getAudibleTitles, startPlayback } from '@test/support/playback';
import { getToastMessage } from '@test/support/test-app';

function createCorruptTrack(title) {
  return { title, audio: { isCorrupt: true } };
}

async function selectAvailability(app, trackId) {
  return (await selectTrack(app.services.database, trackId)).availability;
}

test('a file that fails to decode is marked unplayable', async () => {
  const app = await startPlayback({ tracks: [createCorruptTrack('A'), 'B'] });

  expect(await selectAvailability(app, 'A')).toBe('unplayable');
});

test('a corrupt file in the middle of the queue is skipped', async () => {
  const app = await startPlayback({
    tracks: ['A', createCorruptTrack('B'), 'C'],
    playedMs: 61_000,
  });

  expect(getAudibleTitles(app)).toEqual(['C']);
});

test('a file that ends long before its duration is marked unplayable', async () => {
  const app = await startPlayback({
    tracks: [{ title: 'A', audio: { durationMs: 5000 } }, 'B'],
    playedMs: 6000,
  });

  expect(await selectAvailability(app, 'A')).toBe('unplayable');
});

test('three failures in a row stop playback with a message', async () => {
  const app = await startPlayback({ tracks: [...['A', 'B', 'C'].map(createCorruptTrack), 'D'] });

  expect(app.playerStore.getState()).toMatchObject({ status: 'error', currentIndex: 2 });
  expect(getToastMessage(app)).toBe('Playback stopped: three songs in a row couldn’t be played.');
});

test('failures stop playback under repeat too', async () => {
  const tracks = ['A', 'B', 'C', 'D'].map((title) => ({ title, audio: { durationMs: 1000 } }));
  const app = await startPlayback({ tracks, startIndex: 3 });

  app.playerStore.getState().cycleRepeatMode();
  await advanceTime(app, 60_000);

  expect(app.playerStore.getState()).toMatchObject({ status: 'error', currentIndex: 1 });
});

test('a track that plays to its end resets the count of failures', async () => {
  const tracks = [
    createCorruptTrack('A'),
    createCorruptTrack('B'),
    'C',
    createCorruptTrack('D'),
    'E',
  ];

  const app = await startPlayback({ tracks, playedMs: 61_000 });

  expect(getAudibleTitles(app)).toEqual(['E']);
});

test('the mark clears when a later attempt works', async () => {
  const app = await startPlayback({
    tracks: [{ title: 'A', availability: 'unplayable' }],
    playedMs: 500,
  });

  expect(await selectAvailability(app, 'A')).toBe('available');
});

test('a file that has gone is marked unavailable', async () => {
  const app = await startPlayback();
  await app.services.fileStorage.deleteFile('tracks/B.flac');

  await app.playerStore.getState().skipToNext();
  await advanceTime(app);

  expect(await selectAvailability(app, 'B')).toBe('unavailable');
});

test('a network failure never marks a track', async () => {
  const app = await startPlayback();
  app.services.audioSourceFactory.openSource = () =>
    Promise.reject(new PlaybackError('network', 'timeout'));

  await app.playerStore.getState().skipToNext();
  await advanceTime(app);

  expect(app.playerStore.getState().status).toBe('error');
  expect(await selectAvailability(app, 'B')).toBe('available');
});

test('a full disk never marks a track', async () => {
  const app = await startPlayback({ tracks: ['A', { title: 'B', format: 'ape' }] });
  jest.spyOn(app.services.cacheStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await app.playerStore.getState().skipToNext();
  await advanceTime(app);

  expect(app.playerStore.getState().status).toBe('error');
  expect(await selectAvailability(app, 'B')).toBe('available');
});

test('video tracks are passed over without counting as failures', async () => {
  const videoTracks = ['A', 'B', 'C'].map((title) => ({ title, source: 'video' }));

  const app = await startPlayback({ tracks: [...videoTracks, 'D'] });

  expect(getAudibleTitles(app)).toEqual(['D']);
});
