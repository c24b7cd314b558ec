import { getJanuaryTime, seedPlaylistSource, STATION, STATION_SOURCE } from '@test/support/alarm';
import { recordGain } from '@test/support/gain-recorder';
import { advanceTime, getAudibleTitles, getQueuedIds, startPlayback } from '@test/support/playback';
import { getToastMessage, launchTestApp, relaunchTestApp } from '@test/support/test-app';

const DURATION_MS = 5 * 60_000;
const MID_FADE_MS = DURATION_MS - 15_000;

/** Plays the four-minute tracks A and B for `elapsedMs` of a five-minute timer. */
async function runTimer(elapsedMs: number, settings = {}) {
  const app = await startPlayback({
    tracks: ['A', 'B'].map((title) => ({ title, durationMs: 240_000 })),
  });
  const sleepGain = recordGain(app, 'sleepGain');
  await startTimer(app, { durationMin: 5, ...settings });
  await advanceTime(app, elapsedMs);
  return { ...app, sleepGain };
}

async function startTimer(app, settings = {}) {
  app.sleepStore.getState().updateSettings(settings);
  await app.sleepStore.getState().startTimer();
  await advanceTime(app);
}

describe('toggling', () => {
  test('uses 30 minutes if no duration was ever set', async () => {
    const { sleepStore } = await launchTestApp();

    await sleepStore.getState().toggleTimer();

    expect(sleepStore.getState()).toMatchObject({
      enabled: true,
      endsAt: getJanuaryTime(11, 22, 30),
    });
  });

  test('uses the last duration, also after a restart', async () => {
    const app = await launchTestApp();
    app.sleepStore.getState().updateSettings({ durationMin: 90 });
    const { sleepStore } = await relaunchTestApp(app);

    await sleepStore.getState().toggleTimer();

    expect(sleepStore.getState().endsAt).toBe(getJanuaryTime(11, 23, 30));
  });

  test('a timer that is toggled off does not pause playback', async () => {
    const app = await runTimer(0);

    await app.sleepStore.getState().toggleTimer();
    await advanceTime(app, DURATION_MS);

    expect(getAudibleTitles(app)).toEqual(['B']);
  });
});

describe('the end of the timer', () => {
  test('pauses at the same queue item and position', async () => {
    const app = await runTimer(DURATION_MS + 10_000);

    expect(getQueuedIds(app)).toEqual(['A', 'B']);
    expect(app.playerStore.getState()).toMatchObject({ status: 'paused', currentIndex: 1 });
    expect(app.positionStore.getState().positionMs / 1000).toBeCloseTo(60, 0);
  });

  test('turns the timer off', async () => {
    const { sleepStore } = await runTimer(DURATION_MS);

    expect(sleepStore.getState()).toMatchObject({ enabled: false, endsAt: null });
  });

  test('pauses a player in the error state, so that a station cannot reconnect later', async () => {
    const app = await startPlayback({ tracks: [{ title: 'A', audio: { isCorrupt: true } }] });
    await startTimer(app, { durationMin: 5 });

    await advanceTime(app, DURATION_MS);

    expect(app.playerStore.getState()).toMatchObject({ status: 'paused', failure: null });
  });
});

describe('the fade-out', () => {
  test.each([
    [31, 1],
    [15, 0.5],
    [0, 0],
  ])('with %d s remaining the gain is %d', async (remainingSec, expectedGain) => {
    const { sleepGain } = await runTimer(DURATION_MS - remainingSec * 1000);

    expect(sleepGain.value).toBeCloseTo(expectedGain);
  });

  test('does not happen when it is off', async () => {
    const { sleepGain } = await runTimer(MID_FADE_MS, { fadeOut: false });

    expect(sleepGain.value).toBe(1);
  });

  test('leaves the next play at full volume', async () => {
    const app = await runTimer(DURATION_MS + 1000);

    await app.playerStore.getState().play();

    expect(app.sleepGain.value).toBe(1);
  });

  test.each([
    ['cancelling', (app) => app.sleepStore.getState().cancelTimer()],
    ['pausing', (app) => app.playerStore.getState().pause()],
    ['restarting the timer', (app) => app.sleepStore.getState().startTimer()],
    ['turning it off', (app) => app.sleepStore.getState().updateSettings({ fadeOut: false })],
  ])('%s mid-fade restores full volume', async (_name, interruptFade) => {
    const app = await runTimer(MID_FADE_MS);

    await interruptFade(app);
    await advanceTime(app, 500);

    expect(app.sleepGain.value).toBe(1);
  });

  test('continues when playback resumes before the end', async () => {
    const app = await runTimer(MID_FADE_MS);
    app.playerStore.getState().pause();
    await advanceTime(app, 6000);

    await app.playerStore.getState().play();
    await advanceTime(app, 6000);

    expect(app.sleepGain.value).toBeCloseTo(0.1);
  });
});

describe('a restart', () => {
  test('keeps the end time', async () => {
    const app = await relaunchTestApp(await runTimer(60_000));
    await app.playerStore.getState().play();

    await advanceTime(app, DURATION_MS - 60_000);

    expect(app.playerStore.getState().status).toBe('paused');
  });

  test('after the end time finds the timer off', async () => {
    const app = await relaunchTestApp(await runTimer(0), { startTimeMs: getJanuaryTime(12, 8) });

    expect(app.sleepStore.getState()).toMatchObject({ enabled: false, endsAt: null });
  });
});

describe('the source', () => {
  test('the current queue resumes if it is paused', async () => {
    const app = await startPlayback();
    app.playerStore.getState().pause();

    await startTimer(app);

    expect(getAudibleTitles(app)).toEqual(['A']);
  });

  test('a playlist replaces the queue', async () => {
    const app = await startPlayback();

    await startTimer(app, { sourceRef: await seedPlaylistSource(app, 'Calm', ['X', 'Y']) });

    expect(getQueuedIds(app)).toEqual(['X', 'Y']);
  });

  test('a playlist that is already playing is not restarted', async () => {
    const app = await launchTestApp();
    await startTimer(app, { sourceRef: await seedPlaylistSource(app, 'Calm', ['X', 'Y']) });
    await advanceTime(app, 70_000);

    await startTimer(app);

    expect(getAudibleTitles(app)).toEqual(['Y']);
  });

  test('a station replaces the queue', async () => {
    const app = await startPlayback();

    await startTimer(app, { sourceRef: STATION_SOURCE });

    expect(getAudibleTitles(app)).toEqual([STATION.streamUrl]);
  });

  test('one that is selected while the timer runs starts at once', async () => {
    const app = await runTimer(0);

    await app.sleepStore.getState().selectSource(STATION_SOURCE);

    expect(getQueuedIds(app)).toEqual([STATION.stationId]);
  });

  test('a deleted playlist is reported', async () => {
    const app = await startPlayback();

    await startTimer(app, { sourceRef: { kind: 'playlist', playlistId: 'deleted' } });

    expect(getToastMessage(app)).toBe(
      'The sleep timer is on, but its playlist is empty or was deleted.',
    );
  });
});
