import assert from 'node:assert/strict';
import { test } from 'node:test';

import { consoleLogger } from '@/services/logging/logger';
import { createNativeMediaSession } from '@/services/media-session/native-media-session';
import { flushPromises } from '@test/fakeScheduler';

import { emitSystemEvent, takeModuleCalls, waitUntil } from './host/runtime';
import {
  assertCloseTo,
  disableTimers,
  launchNativeApp,
  measureTone,
  playPaths,
  waitForIndex,
  waitForStatus,
} from './support/native-app';
import { createToneFile, TONE_AMPLITUDE } from './support/tone-file';

const NOW_PLAYING = {
  title: 'First Ferry',
  subtitle: 'Saltmarsh',
  album: 'Tides',
  artworkUri: 'file:///Application%20Support/a.jpg',
  durationMs: 60_000,
  positionMs: 1500,
  isPlaying: false,
  canSkipToNext: false,
  canSkipToPrevious: true,
};

function createSession(addBecomingNoisyListener = (_listener) => {}) {
  return createNativeMediaSession({
    defaultArtworkUri: 'default_artwork',
    logger: consoleLogger,
    addBecomingNoisyListener,
  });
}

/** Sets each of `values` in turn, and returns the module calls that the last one caused. */
async function recordCalls(...values) {
  const session = createSession();
  for (const value of values) {
    await flushPromises();
    takeModuleCalls();
    session.setNowPlaying(value);
  }
  await flushPromises();
  return takeModuleCalls();
}

function getShownOptions(calls) {
  return calls.filter(({ method }) => method === 'showNotification').map(({ args }) => args[2]);
}

function getShownArtwork(calls) {
  return getShownOptions(calls).flatMap(({ artwork }) => artwork ?? []);
}

/** Plays two tones with the screen off. The app stops receiving system events when the test ends. */
async function startPlayback(context, session = createSession()) {
  disableTimers(context);
  const subscribe = (listener) => context.after(session.subscribe(listener));
  const app = await launchNativeApp(context, () => ({ mediaSession: { ...session, subscribe } }));
  takeModuleCalls();
  await playPaths(app, [
    createToneFile('1.flac', { durationSec: 30 }),
    createToneFile('2.flac', { frequencyHz: 2000 }),
  ]);
  return app;
}

test('sends the metadata in the units and forms that both platforms read', async () => {
  const [options] = getShownOptions(await recordCalls(NOW_PLAYING));

  assert.deepEqual(options, {
    title: 'First Ferry',
    artist: 'Saltmarsh',
    album: 'Tides',
    artwork: { uri: '/Application Support/a.jpg' },
    duration: 60,
    elapsedTime: 1.5,
    state: 'paused',
    speed: 0,
  });
});

test('enables the controls again after the notification was hidden', async () => {
  const options = getShownOptions(await recordCalls(NOW_PLAYING, null, NOW_PLAYING));

  assert.deepEqual(
    options.filter(({ enabled }) => enabled).map(({ control }) => control),
    ['play', 'pause', 'stop', 'previousTrack', 'seekTo'],
  );
});

test('does not send unchanged artwork again', async () => {
  const calls = await recordCalls(NOW_PLAYING, { ...NOW_PLAYING, isPlaying: true });

  assert.deepEqual(getShownArtwork(calls), []);
});

test('replaces the previous artwork with the default for a track that has none', async () => {
  const calls = await recordCalls(NOW_PLAYING, { ...NOW_PLAYING, artworkUri: null });

  assert.deepEqual(getShownArtwork(calls), [{ uri: 'default_artwork' }]);
});

test('shows the default artwork until a station logo has loaded', async () => {
  const artworkUri = 'http://127.0.0.1/logo.png';

  const calls = await recordCalls(NOW_PLAYING, { ...NOW_PLAYING, artworkUri });

  assert.deepEqual(getShownArtwork(calls), [{ uri: 'default_artwork' }, artworkUri]);
});

test('abandons audio focus with the notification', async () => {
  const calls = await recordCalls(NOW_PLAYING, null);

  assert.deepEqual(calls, [
    { method: 'observeAudioInterruptions', args: ['gain', false] },
    { method: 'hideNotification', args: ['playback'] },
  ]);
});

test('keeps the playback category when it mixes with the system player', () => {
  const session = createSession();
  takeModuleCalls();

  session.setMixingEnabled(true);

  assert.deepEqual(takeModuleCalls()[0].args.slice(0, 3), [
    'playback',
    'default',
    ['mixWithOthers'],
  ]);
});

test('requests audio focus when playback starts', async (context) => {
  await startPlayback(context);

  const calls = takeModuleCalls().filter(({ method }) => method === 'observeAudioInterruptions');

  assert.deepEqual(calls, [{ method: 'observeAudioInterruptions', args: ['gain', true] }]);
});

test('the lock screen’s Next plays the next track', async (context) => {
  const app = await startPlayback(context);

  emitSystemEvent('playbackNotificationNextTrack');
  await waitForIndex(app, 1);

  assertCloseTo(await measureTone(2000), TONE_AMPLITUDE, 0.01);
});

test('the lock screen’s seek bar moves the position', async (context) => {
  const app = await startPlayback(context);
  app.playerStore.getState().pause();

  emitSystemEvent('playbackNotificationSeekTo', { value: 7.5 });

  await assert.doesNotReject(waitUntil(() => app.positionStore.getState().positionMs === 7500));
});

test('is audible again after a call', async (context) => {
  const app = await startPlayback(context);
  emitSystemEvent('interruption', { type: 'began', shouldResume: false });
  await waitUntil(() => app.services.audioOutput.context.state === 'suspended');

  emitSystemEvent('interruption', { type: 'ended', shouldResume: true });
  await waitForStatus(app, 'playing');

  assertCloseTo(await measureTone(), TONE_AMPLITUDE, 0.01);
});

test('pauses when iOS reports that the output has gone', async (context) => {
  const app = await startPlayback(context);

  emitSystemEvent('routeChange', { reason: 'OldDeviceUnavailable' });

  await assert.doesNotReject(waitForStatus(app, 'paused'));
});

test('pauses when Android reports that audio is becoming noisy', async (context) => {
  let emitBecomingNoisy;
  const app = await startPlayback(
    context,
    createSession((listener) => (emitBecomingNoisy = listener)),
  );

  emitBecomingNoisy();

  assert.equal(app.playerStore.getState().status, 'paused');
});
