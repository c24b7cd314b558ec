import assert from 'node:assert/strict';
import { truncateSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { selectTrack } from '@/services/library/track-repository';

import {
  collectGarbage,
  getResourceUsage,
  waitForRenderedSeconds,
  waitUntil,
} from './host/runtime';
import {
  assertCloseTo,
  disableTimers,
  importPaths,
  launchNativeApp,
  measureTone,
  playPaths,
  playTracks,
  waitForIndex,
  waitForStatus,
} from './support/native-app';
import { createToneFile, TONE_AMPLITUDE } from './support/tone-file';

async function importDamagedPair(context, damageFile) {
  const app = await launchNativeApp(context);
  const trackIds = await importPaths(app, [
    createToneFile('damaged.flac'),
    createToneFile('intact.flac', { frequencyHz: 2000 }),
  ]);
  const track = await selectTrack(app.services.database, trackIds[0]);
  damageFile(fileURLToPath(app.services.fileStorage.getUri(track.uri)));
  return { app, trackIds };
}

for (const fileName of [
  'tone.mp3',
  'tone.flac',
  'tone.opus',
  'tone.ogg',
  'tone.m4a',
  'tone.wav',
  '50% off #1 [live].mp3',
]) {
  test(`plays "${fileName}" at its own level`, async (context) => {
    await playPaths(await launchNativeApp(context), [createToneFile(fileName)]);

    assertCloseTo(await measureTone(), TONE_AMPLITUDE, 0.03);
  });
}

test('opens a path whose URI is percent-encoded', async (context) => {
  const { services } = await launchNativeApp(context);
  context.after(services.audioOutput.acquire());
  const uri = pathToFileURL(createToneFile('50% off #1 [live].mp3')).href;
  const { destination } = services.audioOutput.context;

  const source = await services.audioSourceFactory.openSource(
    { kind: 'file', uri, format: 'mp3' },
    { destination, startPositionSec: 0, onEvent() {} },
  );
  source.start();
  await waitUntil(() => source.getPositionSec() > 0);

  assertCloseTo(await measureTone(), TONE_AMPLITUDE, 0.03);
});

test('plays a mono file in the right channel too', async (context) => {
  await playPaths(await launchNativeApp(context), [
    createToneFile('mono.flac', { channelCount: 1 }),
  ]);

  assertCloseTo(await measureTone(1000, 1), TONE_AMPLITUDE, 0.01);
});

test('continues from the position of a seek', async (context) => {
  const app = await launchNativeApp(context);
  await playPaths(app, [createToneFile('tone.flac', { durationSec: 60 })]);

  app.playerStore.getState().seekTo(40_000);
  await waitForRenderedSeconds(1);

  assertCloseTo(app.positionStore.getState().positionMs, 40_900, 500);
});

test('advances after a seek to the end of an Ogg file', async (context) => {
  const app = await launchNativeApp(context);
  // In whole milliseconds, this duration is beyond the last sample.
  await playPaths(app, [
    createToneFile('1.ogg', { durationSec: 7.3456 }),
    createToneFile('2.flac'),
  ]);

  app.playerStore.getState().seekTo(7346);
  await waitForRenderedSeconds(2);

  assert.equal(app.playerStore.getState().currentIndex, 1);
});

test('suspends the audio context while paused', async (context) => {
  const app = await launchNativeApp(context);
  await playPaths(app, [createToneFile('tone.flac')]);

  app.playerStore.getState().pause();

  await assert.doesNotReject(
    waitUntil(() => app.services.audioOutput.context.state === 'suspended'),
  );
});

test('is audible again after a pause', async (context) => {
  const app = await launchNativeApp(context);
  await playPaths(app, [createToneFile('tone.flac')]);
  app.playerStore.getState().pause();
  await waitUntil(() => app.services.audioOutput.context.state === 'suspended');

  await app.playerStore.getState().play();
  await waitForStatus(app, 'playing');

  assertCloseTo(await measureTone(), TONE_AMPLITUDE, 0.01);
});

for (const gapless of [true, false]) {
  test(`advances without JavaScript timers when gapless is ${gapless}`, async (context) => {
    disableTimers(context);
    const app = await launchNativeApp(context);
    app.settingsStore.getState().updateSettings({ gapless });

    await playPaths(app, [
      createToneFile('1.ogg', { durationSec: 0.6 }),
      createToneFile('2.m4a', { durationSec: 0.6 }),
      createToneFile('3.flac', { frequencyHz: 3000 }),
    ]);
    await waitForIndex(app, 2);

    assertCloseTo(await measureTone(3000), TONE_AMPLITUDE, 0.01);
  });
}

test('skips a corrupt file', async (context) => {
  const { app, trackIds } = await importDamagedPair(context, (path) =>
    writeFileSync(path, Buffer.alloc(50_000, 'corrupt')),
  );

  await playTracks(app, trackIds);

  assertCloseTo(await measureTone(2000), TONE_AMPLITUDE, 0.01);
});

test('marks a file whose data ends early as unplayable', async (context) => {
  const { app, trackIds } = await importDamagedPair(context, (path) => truncateSync(path, 40_000));

  await playTracks(app, trackIds);
  await waitForIndex(app, 1);

  assert.equal((await selectTrack(app.services.database, trackIds[0])).availability, 'unplayable');
});

test('200 track changes leave no extra thread or descriptor', async (context) => {
  const app = await launchNativeApp(context);
  await playPaths(app, [
    createToneFile('1.flac', { durationSec: 60 }),
    createToneFile('2.mp3', { durationSec: 60 }),
  ]);
  await collectGarbage();
  const initialUsage = getResourceUsage();

  for (let changeCount = 1; changeCount <= 200; changeCount++) {
    await app.playerStore.getState().skipToIndex(changeCount % 2);
    await waitForStatus(app, 'playing');
  }
  await collectGarbage();

  const { threadCount, descriptorCount } = getResourceUsage();
  assert.ok(threadCount <= initialUsage.threadCount, `threadCount grew to ${threadCount}`);
  assert.ok(
    descriptorCount <= initialUsage.descriptorCount,
    `descriptorCount grew to ${descriptorCount}`,
  );
});
