import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoAlarmNotifier } from '@/services/alarm/expo-alarm-notifier';

import appConfig from '../../app.config';

// The package's entry needs native modules that jest-expo lacks, so only its enums are real.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const SNOOZE_TRIGGER = { kind: 'snooze', timeMs: 1_800_000_000_000 } as const;

beforeEach(() => jest.clearAllMocks());

async function getScheduledRequest(trigger) {
  await expoAlarmNotifier.replaceNotifications('alarm', [trigger]);
  return jest.mocked(Notifications.scheduleNotificationAsync).mock.calls[0][0];
}

test.each([
  ['Monday', 0, 2],
  ['Sunday', 6, 1],
])('%s, dayIndex %d, is weekday %d of a weekly trigger', async (_name, dayIndex, weekday) => {
  const { trigger } = await getScheduledRequest({ kind: 'weekly', dayIndex, hour: 7, minute: 30 });

  expect(trigger).toEqual({ type: 'weekly', channelId: 'alarm', weekday, hour: 7, minute: 30 });
});

test('the sound of the notification is the file that the app bundles', async () => {
  const [, { sounds }] = appConfig.plugins.find(([name]) => name === 'expo-notifications');

  const { content } = await getScheduledRequest(SNOOZE_TRIGGER);

  expect(sounds).toEqual([expect.stringContaining(`/${content.sound}`)]);
});

test('the notification is time-sensitive', async () => {
  expect((await getScheduledRequest(SNOOZE_TRIGGER)).content.interruptionLevel).toBe(
    'timeSensitive',
  );
});

test('the notification also sounds while the app is in the foreground', async () => {
  await getScheduledRequest(SNOOZE_TRIGGER);

  const [handler] = jest.mocked(Notifications.setNotificationHandler).mock.lastCall ?? [];
  expect(await handler?.handleNotification()).toMatchObject({ shouldPlaySound: true });
});

test('only Android gets a channel, which has the alarm usage', async () => {
  await getScheduledRequest(SNOOZE_TRIGGER);

  const { calls } = jest.mocked(Notifications.setNotificationChannelAsync).mock;
  expect(calls.map(([, channel]) => channel.audioAttributes.usage)).toEqual(
    Platform.select({ android: [Notifications.AndroidAudioUsage.ALARM], ios: [] }),
  );
});

test('replacing cancels only the obsolete notifications of the alarm', async () => {
  const requests = ['alarm-once', 'alarm-snooze', 'other'].map((identifier) => ({ identifier }));
  jest.mocked(Notifications.getAllScheduledNotificationsAsync).mockResolvedValueOnce(requests);

  await expoAlarmNotifier.replaceNotifications('alarm', [SNOOZE_TRIGGER]);

  expect(jest.mocked(Notifications.cancelScheduledNotificationAsync).mock.calls).toEqual([
    ['alarm-once'],
  ]);
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('a denied status with canAskAgain %s is %s', async (canAskAgain, expectedPermission) => {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue({ status: 'denied', canAskAgain });

  expect(await expoAlarmNotifier.getPermission()).toBe(expectedPermission);
});
