import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import range from 'lodash/range';

import { selectTrack } from '@/services/library/track-repository';
import {
  BLOCKS_PER_FRAME,
  FRAME_DURATION_SEC,
  getApeFixturePath,
  joinApeFiles,
  readApeFixture,
  TONE_FREQUENCY_HZ,
} from '@test/support/ape';
import { createGains, setGains } from '@test/support/equalizer';

import {
  collectGarbage,
  convertToDecibels,
  getResourceUsage,
  measurePeak,
  measureSampleError,
  setRenderSpeed,
  takeOutput,
  waitForRenderedSeconds,
  waitUntil,
} from './host/runtime';
import {
  assertCloseTo,
  disableTimers,
  launchNativeApp,
  measureTone,
  playPaths,
  waitForIndex,
  waitForStatus,
} from './support/native-app';
import { createRunDirectory, TONE_AMPLITUDE } from './support/tone-file';

// The host runtime installs the TurboModule, so this import must follow it.
const { nativeApeDecoder } = await import('@/services/ape/native-ape-decoder');

const SAMPLE_RATE = 44_100;
const LOW_FRAME = readApeFixture('tone-1khz.ape');
const HIGH_FRAME = readApeFixture('tone-3khz.ape');

function repeatFrame(frame, durationSec) {
  return Array(Math.floor(durationSec / FRAME_DURATION_SEC)).fill(frame);
}

function createApeFile(frames) {
  const path = join(createRunDirectory(), 'tone.ape');
  writeFileSync(path, joinApeFiles(frames));
  return path;
}

function computeToneSamples(startIndex, endIndex) {
  return range(startIndex, endIndex).map(
    (index) => TONE_AMPLITUDE * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE),
  );
}

function launchApp(context) {
  return launchNativeApp(context, () => ({ apeDecoder: nativeApeDecoder }));
}

async function playFrames(context, ...frameLists) {
  const app = await launchApp(context);
  await playPaths(app, frameLists.map(createApeFile));
  return app;
}

/** Plays 74 minutes whose tone changes from 1 kHz to 3 kHz just before minute 60, and seeks there. */
async function seekInDiscImage(context) {
  const app = await playFrames(context, [
    ...repeatFrame(LOW_FRAME, 3600),
    ...repeatFrame(HIGH_FRAME, 840),
  ]);
  app.playerStore.getState().seekTo(3_600_000);
  await waitUntil(() => app.positionStore.getState().positionMs > 3_600_100);
  return app;
}

test('plays APE at its own level', async (context) => {
  await playFrames(context, repeatFrame(LOW_FRAME, 60));

  assertCloseTo(await measureTone(), TONE_AMPLITUDE, 0.01);
});

test('plays APE through the equalizer after a seek', async (context) => {
  const app = await playFrames(context, repeatFrame(LOW_FRAME, 120));

  setGains(app, createGains({ bands: { 5: -12 } }));
  app.playerStore.getState().seekTo(90_000);
  await waitUntil(() => app.positionStore.getState().positionMs > 90_600);

  assertCloseTo(convertToDecibels((await measureTone()) / TONE_AMPLITUDE), -12, 0.3);
});

test('a seek to minute 60 of a disc image plays that part', async (context) => {
  await seekInDiscImage(context);

  assertCloseTo(await measureTone(3 * TONE_FREQUENCY_HZ), TONE_AMPLITUDE, 0.01);
});

test('a seek to minute 60 of a disc image decodes under a minute of audio', async (context) => {
  const app = await seekInDiscImage(context);

  assert.ok((await app.context.playbackCache.getByteCount()) < 60 * SAMPLE_RATE * 4);
});

test('a source starts at the exact sample of startPositionSec', async (context) => {
  const { audioOutput, audioSourceFactory } = (await launchApp(context)).context;
  context.after(audioOutput.acquire());
  const startIndex = 2_000_003;
  const source = await audioSourceFactory.openSource(
    { kind: 'file', uri: `file://${createApeFile(repeatFrame(LOW_FRAME, 120))}`, format: 'ape' },
    {
      destination: audioOutput.context.destination,
      startPositionSec: startIndex / SAMPLE_RATE,
      signal: context.signal,
      onEvent() {},
    },
  );

  source.start();
  await waitUntil(() => source.getPositionSec() > startIndex / SAMPLE_RATE + 0.3);

  const expectedSamples = computeToneSamples(startIndex, startIndex + 4410);
  assertCloseTo(measureSampleError(takeOutput().channels[0], expectedSamples), 0, 0.001);
});

test('joins two APE tracks with no added or dropped frame', async (context) => {
  const app = await playFrames(context, [LOW_FRAME, LOW_FRAME, LOW_FRAME], [LOW_FRAME]);

  await waitForStatus(app, 'paused');

  const expectedSamples = computeToneSamples(0, 4 * BLOCKS_PER_FRAME);
  assertCloseTo(measureSampleError(takeOutput().channels[0], expectedSamples), 0, 0.001);
});

test('keeps decoding without JavaScript timers', async (context) => {
  disableTimers(context);
  const app = await playFrames(context, repeatFrame(LOW_FRAME, 120));

  setRenderSpeed(15);

  await assert.doesNotReject(waitUntil(() => app.positionStore.getState().positionMs > 40_000));
});

for (const name of [
  'mono-16bit.ape',
  'stereo-8bit.ape',
  'stereo-24bit-96khz.ape',
  '6-channels-24bit.ape',
]) {
  test(`${name} is audible`, async (context) => {
    const app = await launchApp(context);

    await playPaths(app, [getApeFixturePath(name)]);
    await waitForStatus(app, 'paused');

    assert.ok(measurePeak(takeOutput().channels[1]) > 0.1);
  });
}

test('a damaged frame in the middle marks the track as unplayable', async (context) => {
  const damagedFrame = Buffer.from(LOW_FRAME).fill(0, 5000, 5004);
  const app = await playFrames(
    context,
    [LOW_FRAME, LOW_FRAME, damagedFrame, LOW_FRAME],
    repeatFrame(HIGH_FRAME, 10),
  );

  await waitForIndex(app, 1);

  const [{ trackId }] = app.playerStore.getState().items;
  assert.equal((await selectTrack(app.services.database, trackId)).availability, 'unplayable');
});

test('50 skips leave no extra descriptor', async (context) => {
  const app = await playFrames(context, repeatFrame(LOW_FRAME, 120), repeatFrame(HIGH_FRAME, 120));
  await collectGarbage();
  const initialCount = getResourceUsage().descriptorCount;

  for (let skipCount = 1; skipCount <= 50; skipCount++) {
    await app.playerStore.getState().skipToIndex(skipCount % 2);
    await waitForStatus(app, 'playing');
  }
  await waitForRenderedSeconds(0.3);
  await collectGarbage();

  assert.ok(getResourceUsage().descriptorCount <= initialCount);
});
