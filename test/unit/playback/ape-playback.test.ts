import { selectTrack } from '@/services/library/track-repository';
import { openGrowingFileSource } from '@/services/playback/growing-file-source';
import { advanceTime, getAudibleTitles, startPlayback } from '@test/support/playback';
import { getToastMessage, launchTestApp } from '@test/support/test-app';

const DISC_IMAGE = { title: 'Disc', format: 'ape', durationMs: 74 * 60_000 };
const APE_TRACKS = ['A', 'B', 'C'].map((title) => ({ title, format: 'ape' }));

function getJobs(app) {
  return app.services.apeDecoder.jobs;
}

async function seekTo(app, positionMs) {
  app.playerStore.getState().seekTo(positionMs);
  await advanceTime(app);
}

async function skipToNext(app) {
  await app.playerStore.getState().skipToNext();
  await advanceTime(app);
}

async function playFailingTrack(errorMessage) {
  const app = await startPlayback({ tracks: APE_TRACKS });
  app.services.apeDecoder.errorMessages.B = errorMessage;
  await skipToNext(app);
  return app;
}

test('an APE track plays', async () => {
  expect(getAudibleTitles(await startPlayback({ tracks: APE_TRACKS }))).toEqual(['A']);
});

test('a disc image is decoded only 30 seconds ahead of playback', async () => {
  const app = await startPlayback({ tracks: [DISC_IMAGE], playedMs: 20_000 });

  expect(getJobs(app)).toMatchObject([{ endSec: 50 }]);
});

test('a seek within the decoded part does not restart decoding', async () => {
  const app = await startPlayback({ tracks: [DISC_IMAGE] });

  await seekTo(app, 20_000);

  expect(getJobs(app)).toHaveLength(1);
});

test('a seek beyond the decoded part restarts decoding there', async () => {
  const app = await startPlayback({ tracks: [DISC_IMAGE] });

  await seekTo(app, 3_600_000);

  expect(getJobs(app)).toMatchObject([{ endSec: 30 }, { startSec: 3600, endSec: 3630 }]);
});

test('a seek before the decoded part restarts decoding there', async () => {
  const app = await startPlayback({ tracks: [DISC_IMAGE] });
  await seekTo(app, 3_600_000);

  await seekTo(app, 3_599_000);

  expect(getJobs(app).at(-1).startSec).toBe(3599);
});

test('the position after a restart is relative to the track', async () => {
  const app = await startPlayback({ tracks: [DISC_IMAGE] });

  await seekTo(app, 3_600_000);
  await advanceTime(app, 2000);

  expect(app.positionStore.getState().positionMs).toBe(3_602_000);
});

test('a seek while paused stays silent', async () => {
  const app = await startPlayback({ tracks: [DISC_IMAGE] });
  app.playerStore.getState().pause();

  await seekTo(app, 3_600_000);

  expect(getAudibleTitles(app)).toEqual([]);
});

test('the next APE track is decoded before the current one ends', async () => {
  const app = await startPlayback({ tracks: APE_TRACKS, playedMs: 40_000 });

  expect(getJobs(app)).toMatchObject([{ title: 'A' }, { title: 'B' }]);
});

test('the next track follows the end of an APE track', async () => {
  const app = await startPlayback({ tracks: APE_TRACKS, playedMs: 60_500 });

  expect(getAudibleTitles(app)).toEqual(['B']);
});

test('a skip cancels decoding', async () => {
  const app = await startPlayback({ tracks: APE_TRACKS });

  await skipToNext(app);

  expect(getJobs(app)[0].signal.aborted).toBe(true);
});

test('a skip deletes the decoded file', async () => {
  const app = await startPlayback({ tracks: [DISC_IMAGE, 'MP3'] });

  await skipToNext(app);

  expect(await app.context.playbackCache.getByteCount()).toBe(0);
});

test.each([
  ['unsupported: version is 3970, expected 3990', 'APE version 3.97 isn’t supported, only 3.99.'],
  ['unsupported: bitsPerSample is 32, expected 8, 16 or 24', '32-bit APE files aren’t supported.'],
  [
    'unsupported: channelCount is 9, expected 1 to 8',
    'APE files with 9 channels aren’t supported.',
  ],
  ['damaged: frame 0 fails its CRC check', 'The file is damaged.'],
  ['unwritable: writing the output failed', 'There isn’t enough free space to play it.'],
])('the listener is told why after "%s"', async (errorMessage, expectedMessage) => {
  expect(getToastMessage(await playFailingTrack(errorMessage))).toBe(
    `Skipped “B”. ${expectedMessage}`,
  );
});

test.each([
  ['unplayable', 'damaged: frame 0 fails its CRC check'],
  ['available', 'unwritable: writing the output failed'],
  ['available', 'std::bad_alloc'],
])('a track is %s after "%s"', async (expectedAvailability, errorMessage) => {
  const app = await playFailingTrack(errorMessage);

  expect((await selectTrack(app.services.database, 'B')).availability).toBe(expectedAvailability);
});

test('a streamed APE file is decoded from the cache', async () => {
  const app = await launchTestApp();
  const bytes = Buffer.from(JSON.stringify(DISC_IMAGE));
  const writeFile = ({ path }) => app.services.cacheStorage.writeFile(path, bytes);

  await openGrowingFileSource(
    app.context,
    { kind: 'download', cacheKey: 'disc', format: 'ape', writeFile },
    { startPositionSec: 600, signal: new AbortController().signal },
  );

  expect(getJobs(app)).toMatchObject([{ title: 'Disc', startSec: 600 }]);
});
