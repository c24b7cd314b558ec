import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { joinApeFiles, readApeFixture } from '@test/support/ape';
import { createCueSheet } from '@test/support/cue-sheet';

import { measureSampleError, takeOutput, waitUntil } from './host/runtime';
import {
  assertCloseTo,
  disableTimers,
  importPaths,
  launchNativeApp,
  playTracks,
  waitForStatus,
} from './support/native-app';
import { createRunDirectory, createToneFile, decodeFile } from './support/tone-file';

// The host runtime installs the TurboModule, so this import must follow it.
const { nativeApeDecoder } = await import('@/services/ape/native-ape-decoder');

// Neither start is a multiple of the 128-frame render quantum or a zero crossing of the tone.
const START_TIMES = ['00:00:00', '00:01:22', '00:02:29'];
const SECOND_TRACK_RANGE = [57_036, 105_252];
/** Reaches back past both joins. */
const COMPARED_SAMPLE_COUNT = 110_000;

function isAudible(sample) {
  return Math.abs(sample) > 0.001;
}

function createImage(extension) {
  if (extension !== 'ape') return createToneFile(`disc.${extension}`, { durationSec: 3 });
  const path = join(createRunDirectory(), 'disc.ape');
  writeFileSync(path, joinApeFiles(Array(2).fill(readApeFixture('tone-1khz.ape'))));
  return path;
}

async function importImage(context, extension = 'flac') {
  const app = await launchNativeApp(context, () => ({ apeDecoder: nativeApeDecoder }));
  const imagePath = createImage(extension);
  const sheetPath = join(createRunDirectory(), 'album.cue');
  writeFileSync(sheetPath, createCueSheet('disc.wav', START_TIMES));
  return { app, imagePath, trackIds: await importPaths(app, [imagePath, sheetPath]) };
}

/** Returns the output from its first audible frame to its last, once the queue has ended. */
async function takeAudibleSamples(app) {
  await waitForStatus(app, 'paused');
  const [samples] = takeOutput().channels;
  return samples.subarray(samples.findIndex(isAudible), samples.findLastIndex(isAudible) + 1);
}

for (const extension of ['flac', 'wav', 'ape']) {
  test(`joins the CUE tracks of disc.${extension} with no added or dropped frame`, async (context) => {
    const { app, imagePath, trackIds } = await importImage(context, extension);

    await playTracks(app, trackIds);

    // Aligned at the end, because a decoder that is only just starting can underrun.
    const samples = (await takeAudibleSamples(app)).slice(-COMPARED_SAMPLE_COUNT);
    const expectedSamples = decodeFile(imagePath).slice(-COMPARED_SAMPLE_COUNT);
    assertCloseTo(measureSampleError(samples, expectedSamples), 0, 0.001);
  });
}

test('a CUE track that nothing follows plays exactly its frames, without timers', async (context) => {
  disableTimers(context);
  const { app, imagePath, trackIds } = await importImage(context);
  const expectedSamples = decodeFile(imagePath).slice(...SECOND_TRACK_RANGE);

  await playTracks(app, [trackIds[1]]);

  const samples = await takeAudibleSamples(app);
  assert.equal(samples.filter(isAudible).length, expectedSamples.filter(isAudible).length);
});

const INTERRUPTIONS = {
  seek: (player) => player.seekTo(900),
  pause(player) {
    player.pause();
    return player.play();
  },
};

for (const [name, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`a CUE track ends on its last frame after a ${name}`, async (context) => {
    const { app, imagePath, trackIds } = await importImage(context);
    const lastSample = decodeFile(imagePath)[SECOND_TRACK_RANGE[1] - 1];
    await playTracks(app, [trackIds[1]]);
    await waitUntil(() => app.positionStore.getState().positionMs > 200);

    await interrupt(app.playerStore.getState());

    assertCloseTo((await takeAudibleSamples(app)).at(-1), lastSample, 0.0002);
  });
}
