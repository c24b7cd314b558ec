import { createTrackInput } from '@/domain/queue/queue';
import {
  advanceToAlarm,
  getAudibleSounds,
  getJanuaryTime,
  launchWithAlarm,
  seedPlaylistSource,
  setAlarm,
  STATION,
  STATION_SOURCE,
  WEEKDAYS,
} from '@test/support/alarm';
import { recordGain } from '@test/support/gain-recorder';
import { advanceTime, getQueuedIds, startPlayback } from '@test/support/playback';
import { relaunchTestApp } from '@test/support/test-app';

const SNOOZE_MS = 9 * 60_000;

/** The playlist X, Y interrupts the queue A, B, C. */
async function ringDuringPlayback(settings = {}) {
  const app = await startPlayback();
  const sourceRef = await seedPlaylistSource(app, 'Morning', ['X', 'Y']);
  return advanceToAlarm(await setAlarm(app, { sourceRef, ...settings }));
}

describe('starting', () => {
  test('acceptance check 9: an alarm 1 minute ahead starts a favourite station, whose volume rises over the ramp time', async () => {
    const app = await launchWithAlarm({ volumePercent: 80, rampSec: 40 });
    app.stationStore.getState().toggleFavourite(STATION);
    const [station] = app.stationStore.getState().favourites;
    app.alarmStore.getState().updateSound({ sourceRef: { kind: 'station', station } });
    const observations = [];

    for (const stepMs of [59_999, 1, 20_000, 20_000]) {
      await advanceTime(app, stepMs);
      observations.push(getAudibleSounds(app).map((sound) => [sound, app.alarmGain.value]));
    }

    const url = STATION.streamUrl;
    expect(observations).toEqual([[], [[url, 0]], [[url, 0.4]], [[url, 0.8]]]);
  });

  test('the ramp begins when audio starts', async () => {
    const app = await launchWithAlarm({
      sourceRef: STATION_SOURCE,
      volumePercent: 100,
      rampSec: 10,
    });
    const { audioSourceFactory, scheduler } = app.services;
    const { openSource } = audioSourceFactory;
    jest.spyOn(audioSourceFactory, 'openSource').mockImplementation(async (...parameters) => {
      await new Promise((resolve) =>
        scheduler.scheduleDeadline(getJanuaryTime(11, 22, 1, 8), resolve),
      );
      return openSource(...parameters);
    });

    await advanceTime(app, 70_000);

    expect(app.alarmGain.value).toBeCloseTo(0.2);
  });

  test('a ramp of 0 s starts at the set volume', async () => {
    const app = await ringDuringPlayback({ volumePercent: 60, rampSec: 0 });

    expect(app.alarmGain.value).toBe(0.6);
  });

  test('the tone ramps too', async () => {
    const app = await launchWithAlarm({ volumePercent: 100, rampSec: 20 });

    await advanceTime(app, 65_000);

    expect(app.alarmGain.value).toBeCloseTo(0.25);
  });

  test('the tone bypasses the equalizer', async () => {
    const app = await advanceToAlarm(await launchWithAlarm());

    const [tone] = app.playingTones;
    expect(tone.connect.mock.calls[0][0]).toBe(app.context.audioGraph.alarmGain);
  });

  test('the tone silences the music that was playing', async () => {
    expect(getAudibleSounds(await ringDuringPlayback({ sourceRef: null }))).toEqual(['tone']);
  });

  test('a fading sleep timer neither lowers nor pauses the alarm', async () => {
    const playingApp = await startPlayback({ tracks: [{ title: 'A', durationMs: 600_000 }] });
    const app = await setAlarm(playingApp, { time: '22:05', sourceRef: STATION_SOURCE });
    const sleepGain = recordGain(app, 'sleepGain');
    await advanceTime(app, 10_000);
    app.sleepStore.getState().updateSettings({ durationMin: 5 });
    await app.sleepStore.getState().startTimer();

    await advanceTime(app, 305_000);

    expect(sleepGain.value).toBe(1);
    expect(getAudibleSounds(app)).toEqual([STATION.streamUrl]);
  });

  test('a playlist that ends repeats', async () => {
    const app = await ringDuringPlayback();

    await advanceTime(app, 130_000);

    expect(getAudibleSounds(app)).toEqual(['X']);
  });
});

describe('Snooze', () => {
  test('is silent for 9 minutes', async () => {
    const app = await ringDuringPlayback();

    app.alarmStore.getState().snoozeAlarm();
    await advanceTime(app, SNOOZE_MS - 1);

    expect(getAudibleSounds(app)).toEqual([]);
  });

  test('rings again from zero volume after 9 minutes', async () => {
    const app = await ringDuringPlayback();

    app.alarmStore.getState().snoozeAlarm();
    await advanceTime(app, SNOOZE_MS);

    expect(getAudibleSounds(app)).toEqual(['X']);
    expect(app.alarmGain.value).toBe(0);
  });

  test('leaves tomorrow unchanged', async () => {
    const { alarmStore } = await ringDuringPlayback({ days: WEEKDAYS });

    alarmStore.getState().snoozeAlarm();

    expect(alarmStore.getState().nextFireAt).toBe(getJanuaryTime(12, 22, 1));
  });

  test('survives a restart', async () => {
    const app = await ringDuringPlayback();
    app.alarmStore.getState().snoozeAlarm();
    const relaunchedApp = await relaunchTestApp(app);

    await advanceTime(relaunchedApp, SNOOZE_MS);

    expect(relaunchedApp.alarmStore.getState().ringing).toMatchObject({ hasAudio: true });
  });

  test('is cancelled by Stop', async () => {
    const app = await ringDuringPlayback();
    app.alarmStore.getState().snoozeAlarm();

    app.alarmStore.getState().stopAlarm();
    await advanceTime(app, SNOOZE_MS);

    expect(getAudibleSounds(app)).toEqual([]);
  });

  test('is what pausing the player does', async () => {
    const app = await ringDuringPlayback();

    app.playerStore.getState().pause();

    expect(app.alarmStore.getState().snoozedUntil).toBe(getJanuaryTime(11, 22, 10));
  });
});

describe('Stop', () => {
  test('restores the previous queue, paused', async () => {
    const app = await ringDuringPlayback();

    app.alarmStore.getState().stopAlarm();

    expect(getQueuedIds(app)).toEqual(['A', 'B', 'C']);
    expect(app.playerStore.getState().status).toBe('paused');
  });

  test.each([
    ['a station', STATION_SOURCE],
    ['the tone', null],
  ])('silences %s for good', async (_name, sourceRef) => {
    const app = await ringDuringPlayback({ sourceRef });

    app.alarmStore.getState().stopAlarm();
    await advanceTime(app, SNOOZE_MS);

    expect(getAudibleSounds(app)).toEqual([]);
  });

  test('leaves the next play at full volume', async () => {
    const app = await ringDuringPlayback();

    app.alarmStore.getState().stopAlarm();
    await advanceTime(app, 500);

    expect(app.alarmGain.value).toBe(1);
  });

  test('is equivalent to a relaunch after the app was killed while ringing', async () => {
    const app = await relaunchTestApp(await ringDuringPlayback({ days: WEEKDAYS }));

    expect(getQueuedIds(app)).toEqual(['A', 'B', 'C']);
    expect(app.playerStore.getState().status).toBe('paused');
  });
});

describe('Keep listening', () => {
  test('continues the music at full volume', async () => {
    const app = await ringDuringPlayback();

    app.alarmStore.getState().keepListening();
    await advanceTime(app, 4000);

    expect(getAudibleSounds(app)).toEqual(['X']);
    expect(app.alarmGain.value).toBe(1);
  });

  test('makes a later pause an ordinary pause', async () => {
    const app = await ringDuringPlayback();
    app.alarmStore.getState().keepListening();

    app.playerStore.getState().pause();
    await advanceTime(app, SNOOZE_MS);

    expect(getAudibleSounds(app)).toEqual([]);
  });

  test('is what starting other music does', async () => {
    const app = await ringDuringPlayback({ sourceRef: null });

    await app.playerStore.getState().playQueue(createTrackInput(['C'], 'Music'));
    await advanceTime(app);

    expect(getAudibleSounds(app)).toEqual(['C']);
  });
});
