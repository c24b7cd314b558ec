import { HOUR_MS } from '@/domain/clock/durations';
import {
  advanceTimeTo,
  advanceToAlarm,
  getJanuaryTime,
  launchWithAlarm,
  setAlarm,
  WEEKDAYS,
} from '@test/support/alarm';
import { advanceTime, startPlayback } from '@test/support/playback';
import { getToastMessage, launchTestApp, relaunchTestApp } from '@test/support/test-app';

const EVERY_DAY = 0b1111111;

async function setBerlinAlarm(nowText: string, settings) {
  const app = await launchTestApp({ startTimeMs: Date.parse(nowText) });
  app.services.localization.settings.timeZone = 'Europe/Berlin';
  return setAlarm(app, settings);
}

/** Returns the UTC times at which the alarm starts to ring. It is stopped every 10 minutes. */
async function collectRingTimes(app, durationMs: number) {
  const ringTimes = [];
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 600_000) {
    await advanceTime(app, 600_000);
    const { ringing, stopAlarm } = app.alarmStore.getState();
    if (ringing) ringTimes.push(new Date(ringing.startedAt).toISOString().slice(0, 16));
    stopAlarm();
  }
  return ringTimes;
}

describe('toggling', () => {
  test('with no saved alarm turns on 07:00 with the built-in tone', async () => {
    const app = await launchTestApp();

    app.alarmStore.getState().toggleAlarm();

    expect(app.alarmStore.getState().nextFireAt).toBe(getJanuaryTime(12, 7));
    expect(getToastMessage(app)).toBe('Alarm on for 07:00 tomorrow, with the built-in tone');
  });

  test('an alarm that is toggled off does not ring', async () => {
    const app = await launchWithAlarm();

    app.alarmStore.getState().toggleAlarm();

    expect(await collectRingTimes(app, HOUR_MS)).toEqual([]);
  });

  test('turns a snooze off', async () => {
    const { alarmStore } = await advanceToAlarm(await launchWithAlarm());
    alarmStore.getState().snoozeAlarm();

    alarmStore.getState().toggleAlarm();

    expect(alarmStore.getState()).toMatchObject({ enabled: false, snoozedUntil: null });
  });
});

describe('the next time', () => {
  test('an alarm without repeat days turns off when it rings', async () => {
    const { alarmStore } = await advanceToAlarm(await launchWithAlarm());

    expect(alarmStore.getState()).toMatchObject({ enabled: false, nextFireAt: null });
  });

  test('a time that has just passed is set for tomorrow', async () => {
    const { alarmStore } = await launchWithAlarm({ days: EVERY_DAY });

    alarmStore.getState().updateSchedule({ time: '21:55' });

    expect(alarmStore.getState()).toMatchObject({
      ringing: null,
      nextFireAt: getJanuaryTime(12, 21, 55),
    });
  });

  test('a weekday alarm skips the weekend', async () => {
    const app = await setBerlinAlarm('2027-01-14T21:00Z', { time: '07:00', days: WEEKDAYS });

    expect(await collectRingTimes(app, 96 * HOUR_MS)).toEqual([
      '2027-01-15T06:00',
      '2027-01-18T06:00',
    ]);
  });

  test.each([
    ['2027-03-27T21:00Z', '2027-03-28T01:00'],
    ['2027-10-30T21:00Z', '2027-10-31T00:30'],
  ])('02:30 in Berlin rings once in the night after %s', async (nowText, expectedTime) => {
    const app = await setBerlinAlarm(nowText, { time: '02:30', days: EVERY_DAY });

    expect(await collectRingTimes(app, 12 * HOUR_MS)).toEqual([expectedTime]);
  });

  test('after travel, returning to the app moves 07:00 to local 07:00', async () => {
    const app = await setBerlinAlarm('2027-01-11T12:00Z', { time: '07:00' });

    app.services.localization.settings.timeZone = 'Asia/Tokyo';
    app.services.appLifecycle.enterForeground();

    expect(app.alarmStore.getState().nextFireAt).toBe(Date.parse('2027-01-12T07:00+09:00'));
  });

  test('after travel, a launch later than the old time keeps the alarm for local 07:00', async () => {
    const app = await relaunchTestApp(
      await setBerlinAlarm('2027-01-11T12:00Z', { time: '07:00' }),
      {
        startTimeMs: Date.parse('2027-01-12T02:00-05:00'),
        prepareServices: ({ localization }) =>
          (localization.settings.timeZone = 'America/New_York'),
      },
    );

    expect(app.alarmStore.getState().nextFireAt).toBe(Date.parse('2027-01-12T07:00-05:00'));
  });

  test('after travel west in the background, the alarm rings only at local 07:00', async () => {
    const app = await setBerlinAlarm('2027-01-11T21:00Z', { time: '07:00' });

    app.services.localization.settings.timeZone = 'America/New_York';

    expect(await collectRingTimes(app, 24 * HOUR_MS)).toEqual(['2027-01-12T12:00']);
  });
});

describe('an alarm that passed while the app was not running', () => {
  async function relaunchAt(startTimeMs: number, days = 0) {
    return relaunchTestApp(await launchWithAlarm({ time: '07:00', days }), { startTimeMs });
  }

  test('rings at a launch 15 minutes later', async () => {
    const app = await relaunchAt(getJanuaryTime(12, 7, 15));

    expect(app.alarmStore.getState().ringing).not.toBeNull();
  });

  test('is reported instead of ringing after more than 15 minutes', async () => {
    const app = await relaunchAt(getJanuaryTime(12, 7, 15, 1));

    expect(app.alarmStore.getState().ringing).toBeNull();
    expect(getToastMessage(app)).toBe('Missed alarm at 07:00 today: Duskdial wasn’t running.');
  });

  test('is set for its next repeat day', async () => {
    const app = await relaunchAt(getJanuaryTime(12, 12), WEEKDAYS);

    expect(app.alarmStore.getState().nextFireAt).toBe(getJanuaryTime(13, 7));
  });

  test('rings today although earlier days were missed', async () => {
    const app = await relaunchAt(getJanuaryTime(14, 7, 1), WEEKDAYS);

    expect(app.alarmStore.getState().ringing).not.toBeNull();
  });
});

describe('the audio session', () => {
  test.each([
    ['10:00', true, 'Alarm at 10:00'],
    ['10:01', false, null],
  ])('for an alarm at %s, seen from 22:00, is held: %s', async (time, isHeld, expectedText) => {
    const app = await launchWithAlarm({ time });

    expect(app.services.scheduler.isHoldingOutput()).toBe(isHeld);
    expect(app.alarmStore.getState().lockScreenText).toBe(expectedText);
  });

  test.each([
    ['a pause', (app) => app.playerStore.getState().pause()],
    ['the sleep timer', (app) => app.sleepStore.getState().startTimer()],
  ])('is held after %s has ended playback', async (_name, endPlayback) => {
    const app = await setAlarm(await startPlayback(), { time: '07:00' });

    await endPlayback(app);
    await advanceTime(app, HOUR_MS);

    expect(app.services.scheduler.isHoldingOutput()).toBe(true);
  });

  test('is held during a snooze', async () => {
    const app = await advanceToAlarm(await launchWithAlarm());

    app.alarmStore.getState().snoozeAlarm();
    await advanceTime(app, 60_000);

    expect(app.services.scheduler.isHoldingOutput()).toBe(true);
    expect(app.alarmStore.getState().lockScreenText).toBe('Snoozed until 22:10');
  });

  test('shows the alarm once the scheduler acquires the output for it', async () => {
    const app = await launchWithAlarm({ time: '11:00' });
    await advanceTimeTo(app, getJanuaryTime(11, 23));

    app.services.audioOutput.acquire();
    await advanceTime(app);

    expect(app.alarmStore.getState().lockScreenText).toBe('Alarm at 11:00');
  });
});
