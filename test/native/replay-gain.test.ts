import { test } from 'node:test';

import { waitForRenderedSeconds } from './host/runtime';
import { assertCloseTo, launchNativeApp, measureTone, playPaths } from './support/native-app';
import { createToneFile } from './support/tone-file';

/** Plays a tone of amplitude `peak` whose tags ask for +6 dB. */
async function playTaggedTone(context, peak, replayGainMode) {
  const app = await launchNativeApp(context);
  app.settingsStore.getState().updateSettings({ replayGainMode });
  const tags = ['REPLAYGAIN_TRACK_GAIN=+6.00 dB', `REPLAYGAIN_TRACK_PEAK=${peak}`];
  const encoderArguments = tags.flatMap((tag) => ['-metadata', tag]);
  await playPaths(app, [createToneFile('tone.flac', { amplitude: peak, encoderArguments })]);
  return app;
}

test('ReplayGain of +6 dB with peak 0.25 gives 0.5', async (context) => {
  await playTaggedTone(context, 0.25, 'track');

  assertCloseTo(await measureTone(), 0.5, 0.005);
});

test('ReplayGain of +6 dB with peak 0.9 gives 1.0', async (context) => {
  await playTaggedTone(context, 0.9, 'track');

  assertCloseTo(await measureTone(), 1, 0.005);
});

test('a change of ReplayGain mode is heard on the playing track', async (context) => {
  const app = await playTaggedTone(context, 0.25, 'off');

  app.settingsStore.getState().updateSettings({ replayGainMode: 'track' });
  await waitForRenderedSeconds(0.2);

  assertCloseTo(await measureTone(), 0.5, 0.005);
});

test('a change of ReplayGain mode during a pause is heard on resuming', async (context) => {
  const app = await playTaggedTone(context, 0.25, 'track');
  app.playerStore.getState().pause();

  app.settingsStore.getState().updateSettings({ replayGainMode: 'off' });
  await app.playerStore.getState().play();
  await waitForRenderedSeconds(0.2);

  assertCloseTo(await measureTone(), 0.25, 0.005);
});
