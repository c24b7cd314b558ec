import { createTrackInput } from '@/domain/queue/queue';
import { selectTrack } from '@/services/library/track-repository';
import { consoleLogger } from '@/services/logging/logger';
import { createNativeSystemPlayer } from '@/services/system-player/native-system-player';
import { createFakeSystemPlayerModule } from '@test/fakeSystemPlayerModule';
import { seedTracks } from '@test/support/library';
import { advanceTime, getAudibleTitles } from '@test/support/playback';
import { getToastMessage, launchTestApp } from '@test/support/test-app';

/** Starts a queue of one-minute tracks on the phone's adapter: device A, local B, device C. */
async function startQueue({ startIndex = 0, missingUris = [] } = {}) {
  const nativeModule = createFakeSystemPlayerModule(missingUris);
  const systemPlayer = createNativeSystemPlayer(nativeModule, consoleLogger);
  const app = await launchTestApp({ overrides: { systemPlayer } });
  const trackIds = await seedTracks(app, [
    { title: 'A', uri: 'a', source: 'deviceLibrary' },
    'B',
    { title: 'C', uri: 'c', source: 'deviceLibrary' },
  ]);
  await app.playerStore.getState().playQueue(createTrackInput(trackIds, 'Mix'), startIndex);
  await advanceTime(app);

  async function emitStatus(state, positionSec = 0, sourceId = nativeModule.sourceId) {
    nativeModule.emitStatus({ sourceId, state, positionSec });
    await advanceTime(app);
  }

  return { app, nativeModule, emitStatus, player: app.playerStore.getState() };
}

async function playDeviceTrack(positionSec = 10) {
  const playback = await startQueue();
  await playback.emitStatus('ready');
  await playback.emitStatus('playing', positionSec);
  return playback;
}

async function getAvailability(app, trackId) {
  return (await selectTrack(app.services.database, trackId)).availability;
}

test('a device track plays in the system player', async () => {
  const { nativeModule } = await playDeviceTrack();

  expect(nativeModule).toMatchObject({ uri: 'a', isPlaying: true });
});

test('the position comes from the system player', async () => {
  const { app } = await playDeviceTrack(12.5);

  expect(app.positionStore.getState().positionMs).toBe(12_500);
});

test('pause reaches the system player', async () => {
  const { nativeModule, player } = await playDeviceTrack();

  player.pause();

  expect(nativeModule.isPlaying).toBe(false);
});

test('a seek reaches the system player', async () => {
  const { nativeModule, player } = await playDeviceTrack();

  player.seekTo(30_000);

  expect(nativeModule.positionSec).toBe(30);
});

test('a seek while the track opens applies when it is ready', async () => {
  const { app, nativeModule, emitStatus, player } = await startQueue();
  player.seekTo(30_000);
  await advanceTime(app);

  await emitStatus('ready');

  expect(nativeModule).toMatchObject({ positionSec: 30, isPlaying: true });
});

describe('only one player is audible', () => {
  test('after a skip to a local track', async () => {
    const { nativeModule, player } = await playDeviceTrack();

    await player.skipToNext();

    expect(nativeModule).toMatchObject({ uri: null, isPlaying: false });
  });

  test('after a skip to a device track', async () => {
    const { app, player } = await startQueue({ startIndex: 1 });

    await player.skipToNext();

    expect(getAudibleTitles(app)).toEqual([]);
  });

  test('with crossfade on', async () => {
    const { app, nativeModule } = await startQueue({ startIndex: 1 });
    app.settingsStore.getState().updateSettings({ crossfadeSec: 10 });

    await advanceTime(app, 59_000);

    expect(nativeModule.uri).toBeNull();
  });
});

test('a late status of a skipped track does not affect the next one', async () => {
  const { nativeModule, emitStatus, player } = await startQueue();
  const skippedSourceId = nativeModule.sourceId;
  await player.skipToIndex(2);

  await emitStatus('ready');
  await emitStatus('refused', 0, skippedSourceId);

  expect(nativeModule).toMatchObject({ uri: 'c', isPlaying: true });
});

test.each([
  ['Android ends before the listed duration', 50, 'ended', 0],
  ['iOS pauses at the end', 59.8, 'paused', 60],
  ['iOS stops and rewinds', 20, 'paused', 0],
])('the queue advances when %s', async (_description, playedSec, state, positionSec) => {
  const { app, emitStatus } = await playDeviceTrack(playedSec);

  await emitStatus(state, positionSec);

  expect(getAudibleTitles(app)).toEqual(['B']);
  expect(getToastMessage(app)).toBeUndefined();
});

test('a track that iOS is still buffering stays in the loading state', async () => {
  const { app, emitStatus } = await startQueue();
  await emitStatus('ready');

  await emitStatus('paused');

  expect(app.playerStore.getState()).toMatchObject({ currentIndex: 0, status: 'loading' });
});

test('the app follows a pause by the system', async () => {
  const { app, emitStatus } = await playDeviceTrack(10);

  await emitStatus('paused', 10);

  expect(app.playerStore.getState()).toMatchObject({ currentIndex: 0, status: 'paused' });
});

test('the app follows a resume by the system', async () => {
  const { app, emitStatus } = await playDeviceTrack(10);
  await emitStatus('paused', 10);

  await emitStatus('playing', 10.25);

  expect(app.playerStore.getState().status).toBe('playing');
});

test('a status from before a pause does not resume playback', async () => {
  const { app, emitStatus, player } = await playDeviceTrack(10);
  player.pause();

  await emitStatus('playing', 10.25);

  expect(app.playerStore.getState().status).toBe('paused');
});

test('a pause before the first status is not undone by it', async () => {
  const { app, emitStatus, player } = await startQueue();
  await emitStatus('ready');
  player.pause();

  await emitStatus('playing');

  expect(app.playerStore.getState().status).toBe('paused');
});

test('a track that has left the device is marked unavailable', async () => {
  const { app } = await startQueue({ missingUris: ['a'] });

  expect(await getAvailability(app, 'A')).toBe('unavailable');
});

test('a track that fails while it plays is marked unplayable', async () => {
  const { app, emitStatus } = await playDeviceTrack();

  await emitStatus('failed');

  expect(await getAvailability(app, 'A')).toBe('unplayable');
});

test('a subscription track that iOS refuses is skipped with the reason', async () => {
  const { app, emitStatus } = await startQueue();

  await emitStatus('refused');

  expect(getToastMessage(app)).toBe(
    'Skipped “A”. It may need a connection or an Apple Music subscription.',
  );
});

test('the audio session mixes before a device track starts', async () => {
  const { app } = await startQueue();

  expect(app.services.mediaSession.isMixingEnabled).toBe(true);
});

test('the audio session stops mixing for a local track', async () => {
  const { app, player } = await playDeviceTrack();

  await player.skipToNext();

  expect(app.services.mediaSession.isMixingEnabled).toBe(false);
});
