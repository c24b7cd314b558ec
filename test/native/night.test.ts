import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';

import { createStation } from '@test/support/create-station';
import { seedPlaylist } from '@test/support/playlists';

import {
  captureOutput,
  measureAmplitude,
  measurePeak,
  setRenderSpeed,
  takeOutput,
  waitForRenderedSeconds,
  waitUntil,
} from './host/runtime';
import {
  assertCloseTo,
  disableTimers,
  importPaths,
  launchNativeApp,
  measureTone,
  playTracks,
  waitForStatus,
} from './support/native-app';
import { createToneFile, TONE_AMPLITUDE } from './support/tone-file';

const SAMPLE_RATE = 44_100;
const RENDER_SPEED = 8;
const FIRST_NOTE_HZ = 523.25;
const BEDTIME_MS = new Date(2027, 0, 11, 22).getTime();
const ALARM_AMPLITUDE = 0.8 * TONE_AMPLITUDE;

/**
 * Launches the app with a 07:00 playlist alarm and no JavaScript timers. The wall clock follows the
 * audio clock, so it stops, and the test times out, if the app releases the output too early.
 */
async function launchAtBedtime(context) {
  disableTimers(context);
  const app = await launchNativeApp(context);
  let offsetMs = BEDTIME_MS;
  context.mock.method(Date, 'now', () =>
    Math.round(offsetMs + app.services.audioOutput.context.currentTime * 1000),
  );
  context.after(() => app.alarmStore.getState().stopAlarm());

  const trackIds = await importPaths(app, [createToneFile('music.wav', { durationSec: 90 })]);
  const { id: playlistId } = await seedPlaylist(app, 'Morning', trackIds);
  const sourceRef = { kind: 'playlist', playlistId };
  app.alarmStore.getState().updateSound({ sourceRef, volumePercent: 80, rampSec: 10 });
  app.alarmStore.getState().updateSchedule({ enabled: true, time: '07:00' });
  setRenderSpeed(RENDER_SPEED);
  return { ...app, trackIds, skipToTime: (timeMs: number) => (offsetMs += timeMs - Date.now()) };
}

/** Plays until the sleep timer pauses, and returns the output of its last 36 s and 1 s more. */
async function runSleepTimer(app) {
  await playTracks(app, app.trackIds);
  await app.sleepStore.getState().startTimer();
  takeOutput();
  app.skipToTime(app.sleepStore.getState().endsAt - 36_000);
  await waitForStatus(app, 'paused');
  await waitForRenderedSeconds(1);
  return takeOutput().channels[0];
}

/** Lets the scheduler tick while nothing plays, then skips to just before `ringAt`. */
async function waitForRinging(app, ringAt = app.alarmStore.getState().nextFireAt) {
  await waitForRenderedSeconds(6);
  app.skipToTime(ringAt - 6000);
  takeOutput();
  await waitUntil(() => app.alarmStore.getState().ringing?.hasAudio);
}

/** Returns the peak of the 0.1 s that begin at `timeSec`. */
function measurePeakAt(samples: Float32Array, timeSec: number) {
  return measurePeak(samples.subarray(timeSec * SAMPLE_RATE, (timeSec + 0.1) * SAMPLE_RATE));
}

async function assertRisingAlarm() {
  await waitForRenderedSeconds(11.5);
  const [output] = takeOutput().channels;
  const samples = output.subarray(output.findIndex((sample) => sample !== 0));
  for (const timeSec of [0, 2.5, 5, 7.5, 10]) {
    assertCloseTo(measurePeakAt(samples, timeSec), (ALARM_AMPLITUDE * timeSec) / 10, 0.02);
  }
}

test('a night: the music fades to silence, pauses, and returns as a rising alarm', async (context) => {
  const app = await launchAtBedtime(context);

  const samples = await runSleepTimer(app);
  await waitForRinging(app);

  assertCloseTo(measurePeakAt(samples, 5), TONE_AMPLITUDE, 0.01);
  assertCloseTo(measurePeakAt(samples, 21), TONE_AMPLITUDE / 2, 0.02);
  assertCloseTo(measurePeak(samples.subarray(35.8 * SAMPLE_RATE)), 0, 0.01);
  await assertRisingAlarm();
});

test('the play after a fade-out is at full volume', async (context) => {
  const app = await launchAtBedtime(context);
  await runSleepTimer(app);

  await app.playerStore.getState().play();
  await waitForStatus(app, 'playing');

  assertCloseTo(await measureTone(), TONE_AMPLITUDE, 0.01);
});

test('the alarm rises from idle', async (context) => {
  await waitForRinging(await launchAtBedtime(context));

  await assertRisingAlarm();
});

test('the alarm rises after a manual pause', async (context) => {
  const app = await launchAtBedtime(context);
  await playTracks(app, app.trackIds);
  app.playerStore.getState().pause();

  await waitForRinging(app);

  await assertRisingAlarm();
});

test('the alarm rises again after Snooze', async (context) => {
  const app = await launchAtBedtime(context);
  await waitForRinging(app);
  await waitForRenderedSeconds(3);

  app.alarmStore.getState().snoozeAlarm();
  await waitForRinging(app, app.alarmStore.getState().snoozedUntil);

  await assertRisingAlarm();
});

test('the tone replaces a dead station', async (context) => {
  const server = createServer((_request, response) => response.writeHead(404).end());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());
  const app = await launchAtBedtime(context);
  await seedPlaylist(app, 'An empty first playlist');
  const station = createStation('Dead', {
    streamUrl: `http://127.0.0.1:${server.address().port}/`,
  });
  app.alarmStore.getState().updateSound({ sourceRef: { kind: 'station', station }, rampSec: 0 });

  await waitForRinging(app);

  const [samples] = (await captureOutput(8)).channels;
  assertCloseTo(measurePeak(samples), 0.8 * 0.9, 0.01);
  assert.ok(measureAmplitude(samples, FIRST_NOTE_HZ, SAMPLE_RATE) > 0.01);
});

test('music is alone and at full volume after the tone is stopped', async (context) => {
  const app = await launchAtBedtime(context);
  await playTracks(app, app.trackIds);
  app.alarmStore.getState().updateSound({ sourceRef: null });
  await waitForRinging(app);
  await waitForRenderedSeconds(3);

  app.alarmStore.getState().stopAlarm();
  await app.playerStore.getState().play();
  await waitForStatus(app, 'playing');

  assertCloseTo(measurePeak((await captureOutput(4)).channels[0]), TONE_AMPLITUDE, 0.01);
});
