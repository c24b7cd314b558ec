import {
  advanceToAlarm,
  getAudibleSounds,
  getJanuaryTime,
  launchWithAlarm,
  setAlarm,
  STATION,
  STATION_SOURCE,
} from '@test/support/alarm';
import { advanceTime, startPlayback } from '@test/support/playback';

async function emitEvents(app, ...types) {
  for (const type of types) app.services.mediaSession.emitEvent({ type, shouldResume: true });
  await advanceTime(app);
}

describe('a pending alarm', () => {
  test('is on the lock screen while the queue is empty', async () => {
    const app = await launchWithAlarm();

    expect(app.services.mediaSession.nowPlaying).toMatchObject({
      title: 'Alarm at 22:01',
      isPlaying: false,
    });
  });

  test('replaces the artist of a paused track', async () => {
    const app = await setAlarm(await startPlayback());

    app.playerStore.getState().pause();

    expect(app.services.mediaSession.nowPlaying.subtitle).toBe('Alarm at 22:01');
  });

  test('leaves the artist of a playing track', async () => {
    const app = await setAlarm(await startPlayback());

    expect(app.services.mediaSession.nowPlaying.subtitle).toBe('Saltmarsh');
  });

  test('is shown again after its notification was dismissed', async () => {
    const app = await launchWithAlarm();
    app.services.mediaSession.nowPlaying = null;

    await emitEvents(app, 'stop');

    expect(app.services.mediaSession.nowPlaying.title).toBe('Alarm at 22:01');
  });

  test('leaves the lock screen when it is turned off', async () => {
    const app = await launchWithAlarm();

    app.alarmStore.getState().toggleAlarm();

    expect(app.services.mediaSession.nowPlaying).toBeNull();
  });

  test('does not take audio focus from other apps', async () => {
    const app = await launchWithAlarm();

    expect(app.services.mediaSession.focusRequestCount).toBe(0);
  });
});

describe('a ringing alarm', () => {
  test('takes audio focus for the built-in tone', async () => {
    const app = await advanceToAlarm(await launchWithAlarm());

    expect(app.services.mediaSession.focusRequestCount).toBe(1);
  });

  test('shows the built-in tone as playing', async () => {
    const app = await advanceToAlarm(await launchWithAlarm());

    expect(app.services.mediaSession.nowPlaying).toMatchObject({ title: 'Alarm', isPlaying: true });
  });

  test('is not silenced by disconnected headphones', async () => {
    const app = await advanceToAlarm(await launchWithAlarm({ sourceRef: STATION_SOURCE }));

    await emitEvents(app, 'outputDisconnected');

    expect(getAudibleSounds(app)).toEqual([STATION.streamUrl]);
  });

  test.each(['pause', 'stop', 'interruptionBegan'])('is snoozed by %s', async (type) => {
    const app = await advanceToAlarm(await launchWithAlarm());

    await emitEvents(app, type);

    expect(app.alarmStore.getState().snoozedUntil).toBe(getJanuaryTime(11, 22, 10));
  });

  test('stays snoozed when the call ends', async () => {
    const app = await advanceToAlarm(await launchWithAlarm({ sourceRef: STATION_SOURCE }));

    await emitEvents(app, 'interruptionBegan', 'interruptionEnded');

    expect(getAudibleSounds(app)).toEqual([]);
  });
});

test('the foreground service never stops between setting, ringing and snoozing', async () => {
  const app = await launchWithAlarm({ sourceRef: STATION_SOURCE });
  const setNowPlaying = jest.spyOn(app.services.mediaSession, 'setNowPlaying');

  await advanceToAlarm(app);
  await emitEvents(app, 'pause');
  await advanceTime(app, 9 * 60_000);

  expect(setNowPlaying).not.toHaveBeenCalledWith(null);
});
