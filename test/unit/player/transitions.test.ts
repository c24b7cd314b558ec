import { createTrackInput } from '@/domain/queue/queue';
import { advanceTime, getAudibleTitles, startPlayback } from '@test/support/playback';

const ALBUM_TRACKS = ['A', 'B'].map((title, index) => ({
  title,
  album: 'Tides',
  trackNumber: index + 1,
}));

/** Returns two seconds into the four-second crossfade at the end of the first track. */
function startCrossfade(options = {}) {
  return startPlayback({ settings: { crossfadeSec: 4 }, playedMs: 58_000, ...options });
}

test('both tracks are audible during a crossfade', async () => {
  expect(getAudibleTitles(await startCrossfade())).toEqual(['A', 'B']);
});

test('the incoming track is current during a crossfade', async () => {
  expect((await startCrossfade()).playerStore.getState().currentIndex).toBe(1);
});

test('the outgoing source is closed after a crossfade', async () => {
  const app = await startCrossfade({ playedMs: 61_000 });

  expect(app.services.audioSourceFactory.getOpenTitles()).toEqual(['B']);
});

test('with gapless on, consecutive tracks of an album are not crossfaded', async () => {
  expect(getAudibleTitles(await startCrossfade({ tracks: ALBUM_TRACKS }))).toEqual(['A']);
});

test('with gapless off, consecutive tracks of an album are crossfaded', async () => {
  const app = await startCrossfade({
    tracks: ALBUM_TRACKS,
    settings: { crossfadeSec: 4, gapless: false },
  });

  expect(getAudibleTitles(app)).toEqual(['A', 'B']);
});

test('a pause during a crossfade silences both tracks', async () => {
  const app = await startCrossfade();

  app.playerStore.getState().pause();

  expect(getAudibleTitles(app)).toEqual([]);
});

test('a seek during a crossfade ends the outgoing track', async () => {
  const app = await startCrossfade();

  app.playerStore.getState().seekTo(20_000);

  expect(getAudibleTitles(app)).toEqual(['B']);
});

test('a skip during a crossfade leaves only the next track', async () => {
  const app = await startCrossfade();

  await app.playerStore.getState().skipToNext();
  await advanceTime(app);

  expect(getAudibleTitles(app)).toEqual(['C']);
});

test('a queue edit does not interrupt a crossfade', async () => {
  const app = await startCrossfade();

  await app.playerStore.getState().playNext(createTrackInput(['A'], 'Music'));
  await advanceTime(app, 500);

  expect(getAudibleTitles(app)).toEqual(['A', 'B']);
});

test('a pause just before a gapless join does not start the next track', async () => {
  const app = await startPlayback({ playedMs: 59_500 });

  app.playerStore.getState().pause();
  await advanceTime(app, 5000);

  expect(getAudibleTitles(app)).toEqual([]);
});

test('a seek back just before a gapless join postpones it', async () => {
  const app = await startPlayback({ playedMs: 59_500 });

  app.playerStore.getState().seekTo(10_000);
  await advanceTime(app, 5000);

  expect(getAudibleTitles(app)).toEqual(['A']);
});

test('tracks shorter than the crossfade each play in turn', async () => {
  const tracks = [...['A', 'B', 'C'].map((title) => ({ title, durationMs: 2000 })), 'D'];

  const app = await startPlayback({ tracks, settings: { crossfadeSec: 10 }, playedMs: 2500 });

  expect(getAudibleTitles(app)).toEqual(['B', 'C']);
});

test.each([45_000, 59_500])('an edit at %d ms replaces the preloaded track', async (playedMs) => {
  const app = await startPlayback({ playedMs });

  app.playerStore.getState().moveItem(2, 1);
  await advanceTime(app, 61_000 - playedMs);

  expect(app.services.audioSourceFactory.getOpenTitles()).toEqual(['C']);
});
