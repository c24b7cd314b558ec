import assert from 'node:assert/strict';
import { test } from 'node:test';

import range from 'lodash/range';
import sum from 'lodash/sum';

import {
  convertToDecibels,
  measureAmplitude,
  measureSampleError,
  takeOutput,
  waitForRenderedSeconds,
  waitUntil,
} from './host/runtime';
import {
  assertCloseTo,
  launchNativeApp,
  measureTone,
  playPaths,
  waitForIndex,
  waitForStatus,
} from './support/native-app';
import { createToneFile, decodeFile, TONE_AMPLITUDE } from './support/tone-file';

const SAMPLE_RATE = 44_100;
// Not multiples of the 128-frame render quantum.
const PART_SAMPLE_COUNTS = [66_191, 57_003, 30_000];

/** Plays a sine split into three files, and compares the output with the files decoded end to end. */
async function measureJoinError(context, extension) {
  const app = await launchNativeApp(context);
  const paths = PART_SAMPLE_COUNTS.map((sampleCount, index) => {
    const firstSampleIndex = sum(PART_SAMPLE_COUNTS.slice(0, index));
    return createToneFile(`${index}.${extension}`, { firstSampleIndex, sampleCount });
  });
  await playPaths(app, paths);
  await waitForStatus(app, 'paused');
  return measureSampleError(takeOutput().channels[0], paths.flatMap(decodeFile));
}

/** A 1 kHz track of 4 s fades into a 3 kHz track from its second 2. */
async function playCrossfade(context) {
  const app = await launchNativeApp(context);
  app.settingsStore.getState().updateSettings({ crossfadeSec: 2 });
  await playPaths(app, [
    createToneFile('1.flac', { durationSec: 4 }),
    createToneFile('2.flac', { frequencyHz: 3000 }),
  ]);
  return app;
}

test('joins a sine split across FLAC files with no added or dropped frame', async (context) => {
  assertCloseTo(await measureJoinError(context, 'flac'), 0, 0.001);
});

test('joins a sine split across LAME MP3 files with no added or dropped frame', async (context) => {
  assertCloseTo(await measureJoinError(context, 'mp3'), 0, 0.001);
});

test('a crossfade holds its power within 0.5 dB', async (context) => {
  await playCrossfade(context);
  takeOutput();
  await waitForRenderedSeconds(4.5);

  const [samples] = takeOutput().channels;
  const levels = range(4410, samples.length - 2205, 2205).map((startIndex) =>
    [1000, 3000].map((frequencyHz) =>
      measureAmplitude(samples.subarray(startIndex, startIndex + 2205), frequencyHz, SAMPLE_RATE),
    ),
  );
  assert.ok(
    levels.some((pair) => Math.min(...pair) > 0.3),
    'the tracks never overlapped',
  );
  for (const pair of levels)
    assertCloseTo(convertToDecibels(Math.hypot(...pair) / TONE_AMPLITUDE), 0, 0.5);
});

test('a pause during a crossfade resumes without the outgoing track', async (context) => {
  const app = await playCrossfade(context);
  await waitForIndex(app, 1);

  app.playerStore.getState().pause();
  await app.playerStore.getState().play();
  await waitForRenderedSeconds(0.1);

  assertCloseTo(await measureTone(1000), 0, 0.001);
});

test('clearing the queue cancels a fade-out that was already scheduled', async (context) => {
  const app = await playCrossfade(context);
  await waitUntil(() => app.positionStore.getState().positionMs > 1400);

  app.playerStore.getState().clearUpcoming();
  await waitUntil(() => app.positionStore.getState().positionMs > 3000);

  assertCloseTo(await measureTone(1000), TONE_AMPLITUDE, 0.01);
});
