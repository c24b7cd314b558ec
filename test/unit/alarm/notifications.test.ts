import {
  advanceTimeTo,
  advanceToAlarm,
  getAudibleSounds,
  getJanuaryTime,
  launchWithAlarm,
  setAlarm,
  STATION,
  STATION_SOURCE,
} from '@test/support/alarm';
import { advanceTime } from '@test/support/playback';
import { getToastMessage, launchTestApp, takeLoggedErrors } from '@test/support/test-app';

const TUESDAY_AND_SUNDAY = { time: '07:30', days: 0b1000010 };
const TUESDAY_TRIGGER = { kind: 'weekly', dayIndex: 1, hour: 7, minute: 30 };
const SUNDAY_TRIGGER = { kind: 'weekly', dayIndex: 6, hour: 7, minute: 30 };

function getTriggers(app) {
  return app.services.alarmNotifier.triggers;
}

async function setAlarmWithoutPermission() {
  const app = await launchTestApp();
  app.services.alarmNotifier.promptAnswer = 'denied';
  return setAlarm(app);
}

/** The system suspends the app and delivers the notification, and the listener taps it. */
async function tapNotification(app) {
  app.services.scheduler.setCurrentTime(app.alarmStore.getState().nextFireAt + 20_000);
  app.services.alarmNotifier.hasDeliveredNotification = true;
  app.services.appLifecycle.enterForeground();
  await advanceTime(app);
}

test('an alarm without repeat days has one dated notification', async () => {
  const app = await launchWithAlarm({ time: '07:00' });

  expect(getTriggers(app)).toEqual([{ kind: 'once', timeMs: getJanuaryTime(12, 7) }]);
});

test('each repeat day has a weekly notification', async () => {
  expect(getTriggers(await launchWithAlarm(TUESDAY_AND_SUNDAY))).toEqual([
    TUESDAY_TRIGGER,
    SUNDAY_TRIGGER,
  ]);
});

test('turning the alarm off cancels its notifications', async () => {
  const app = await launchWithAlarm(TUESDAY_AND_SUNDAY);

  app.alarmStore.getState().updateSchedule({ enabled: false });
  await advanceTime(app);

  expect(getTriggers(app)).toEqual([]);
});

test('a running app replaces the notification with a later backup just before the alarm', async () => {
  const app = await launchWithAlarm(TUESDAY_AND_SUNDAY);

  await advanceTimeTo(app, getJanuaryTime(12, 7, 29, 55));

  expect(getTriggers(app)).toEqual([
    SUNDAY_TRIGGER,
    { kind: 'backup', timeMs: getJanuaryTime(12, 7, 30, 45) },
  ]);
});

test('just after the alarm has audio, only the weekly notifications are scheduled', async () => {
  const app = await launchWithAlarm(TUESDAY_AND_SUNDAY);

  await advanceTimeTo(app, getJanuaryTime(12, 7, 30, 5));

  expect(getTriggers(app)).toEqual([TUESDAY_TRIGGER, SUNDAY_TRIGGER]);
});

test('the backup stays scheduled if the audio output cannot start', async () => {
  const app = await launchWithAlarm();
  jest
    .spyOn(app.services.audioDriver, 'start')
    .mockRejectedValue(new Error('Session activation failed'));

  await advanceTime(app, 90_000);

  expect(takeLoggedErrors(app)).not.toEqual([]);
  expect(getTriggers(app)).toEqual([{ kind: 'backup', timeMs: getJanuaryTime(11, 22, 1, 45) }]);
});

test('the weekly notification stays withdrawn through an hour that repeats', async () => {
  const app = await launchTestApp({ startTimeMs: Date.parse('2027-10-30T21:00Z') });
  app.services.localization.settings.timeZone = 'Europe/Berlin';
  await setAlarm(app, { time: '02:30', days: 0b1000000 });

  await advanceTimeTo(app, Date.parse('2027-10-31T02:30+01:00'));

  expect(getTriggers(app)).toEqual([]);
});

test('a snooze has its own notification', async () => {
  const app = await advanceToAlarm(await launchWithAlarm());

  app.alarmStore.getState().snoozeAlarm();
  await advanceTime(app);

  expect(getTriggers(app)).toEqual([{ kind: 'snooze', timeMs: getJanuaryTime(11, 22, 10) }]);
});

test('tapping the notification starts the source', async () => {
  const app = await launchWithAlarm({ sourceRef: STATION_SOURCE });

  await tapNotification(app);

  expect(getAudibleSounds(app)).toEqual([STATION.streamUrl]);
});

test('a delivered notification is dismissed when the music starts', async () => {
  const app = await launchWithAlarm({ sourceRef: STATION_SOURCE });

  await tapNotification(app);

  expect(app.services.alarmNotifier.hasDeliveredNotification).toBe(false);
});

test('the running app rings without the notification permission', async () => {
  const app = await setAlarmWithoutPermission();

  expect(getAudibleSounds(await advanceToAlarm(app))).toEqual(['tone']);
});

test('a permission granted in the phone’s settings applies on returning to the app', async () => {
  const app = await setAlarmWithoutPermission();

  app.services.alarmNotifier.permission = 'granted';
  app.services.appLifecycle.enterForeground();
  await advanceTime(app);

  expect(getTriggers(app)).toHaveLength(1);
});

test('a notification that cannot be scheduled is reported', async () => {
  const app = await launchTestApp();
  jest
    .spyOn(app.services.alarmNotifier, 'replaceNotifications')
    .mockRejectedValue(new Error('Refused'));

  await setAlarm(app);

  expect(takeLoggedErrors(app)).toHaveLength(1);
  expect(getToastMessage(app)).toMatch(/^The alarm’s notification couldn’t be set/);
});
