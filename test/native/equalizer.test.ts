import { test } from 'node:test';

import range from 'lodash/range';

import { createGains, MAXIMUM_GAINS, setGains } from '@test/support/equalizer';

import {
  captureOutput,
  convertToDecibels,
  measureDiscontinuity,
  measurePeak,
  takeOutput,
  waitForRenderedSeconds,
  waitUntil,
} from './host/runtime';
import {
  assertCloseTo,
  launchNativeApp,
  measureTone,
  playPaths,
  waitForStatus,
} from './support/native-app';
import { createToneFile, TONE_AMPLITUDE } from './support/tone-file';

const KILOHERTZ_BAND_INDEX = 5;
/** Longer than a ramp and the ringing of the lowest band. */
const SETTLING_SEC = 0.6;
/** Where the response peaks with every gain at +12 dB. */
const LOUDEST_FREQUENCY_HZ = 61;

async function playTone(context, gains, frequencyHz = 1000) {
  const app = await launchNativeApp(context);
  setGains(app, gains);
  await playPaths(app, [createToneFile('tone.flac', { frequencyHz })]);
  await waitForRenderedSeconds(SETTLING_SEC);
  return app;
}

async function measureGainDb(frequencyHz = 1000) {
  return convertToDecibels((await measureTone(frequencyHz)) / TONE_AMPLITUDE);
}

async function measurePeakGainDb() {
  const { channels } = await captureOutput(SETTLING_SEC);
  return convertToDecibels(measurePeak(channels[0]) / TONE_AMPLITUDE);
}

/** Makes 200 changes, far more than an AudioParam's queue holds, and ends at -6 dB. */
function sendChangeBurst({ equalizerStore }) {
  const { previewGain } = equalizerStore.getState();
  range(200).forEach((index) => previewGain(KILOHERTZ_BAND_INDEX, -1 - (index % 2)));
  previewGain(KILOHERTZ_BAND_INDEX, -6);
}

test('the 1 kHz band at -9 dB lowers a 1 kHz tone by 9 dB', async (context) => {
  await playTone(context, createGains({ bands: { [KILOHERTZ_BAND_INDEX]: -9 } }));

  assertCloseTo(await measureGainDb(), -9, 0.1);
});

test('bass at -8 dB lowers a 100 Hz tone by 4 dB', async (context) => {
  await playTone(context, createGains({ bass: -8 }), 100);

  assertCloseTo(await measureGainDb(100), -4, 0.1);
});

// The tones are below full scale, because the library scales down a block that exceeds it.
test('with every gain at the maximum, the loudest frequency keeps its level', async (context) => {
  await playTone(context, MAXIMUM_GAINS, LOUDEST_FREQUENCY_HZ);

  assertCloseTo(await measureGainDb(LOUDEST_FREQUENCY_HZ), 0, 0.1);
});

test('a drag makes no click', async (context) => {
  const app = await playTone(context, createGains());
  takeOutput();

  for (const gainDb of [...range(1, 12, 2), ...range(12, -13, -2)]) {
    app.equalizerStore.getState().previewGain(KILOHERTZ_BAND_INDEX, gainDb);
    await waitForRenderedSeconds(0.016);
  }
  await waitForRenderedSeconds(SETTLING_SEC);

  const { channels, sampleRate } = takeOutput();
  assertCloseTo(measureDiscontinuity(channels[0], 1000, sampleRate), 0, 0.01);
});

test('adding the maximum boost does not overshoot', async (context) => {
  const app = await playTone(context, createGains(), LOUDEST_FREQUENCY_HZ);

  setGains(app, MAXIMUM_GAINS);

  assertCloseTo(await measurePeakGainDb(), 0, 0.3);
});

test('removing a boost of the lowest band does not overshoot', async (context) => {
  const app = await playTone(context, createGains({ bands: [12] }), 31);

  app.equalizerStore.getState().setEnabled(false);

  assertCloseTo(await measurePeakGainDb(), 0, 0.3);
});

test('the last of a burst of changes applies during playback', async (context) => {
  const app = await playTone(context, createGains());

  sendChangeBurst(app);
  await waitForRenderedSeconds(SETTLING_SEC);

  assertCloseTo(await measureGainDb(), -6, 0.1);
});

test('the last of a burst of changes while paused applies on resume', async (context) => {
  const app = await playTone(context, createGains());
  app.playerStore.getState().pause();
  await waitUntil(() => app.services.audioOutput.context.state === 'suspended');

  sendChangeBurst(app);
  await app.playerStore.getState().play();
  await waitForStatus(app, 'playing');

  assertCloseTo(await measureGainDb(), -6, 0.1);
});
