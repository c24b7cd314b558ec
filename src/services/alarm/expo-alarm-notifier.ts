import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlarmTrigger } from '@/domain/alarm/notification-triggers';

import type { AlarmNotifier } from './alarm-notifier';

const CHANNEL_ID = 'alarm';
/** Bundled by the expo-notifications plugin in app.config.js. */
const SOUND_FILE_NAME = 'alarm_tone.wav';

const CONTENT: Notifications.NotificationContentInput = {
  title: 'Alarm',
  body: 'Time to wake up. Tap to open your alarm.',
  sound: SOUND_FILE_NAME,
  interruptionLevel: 'timeSensitive',
  priority: Notifications.AndroidNotificationPriority.MAX,
};

/** Without a handler, a notification is dropped while the app is open, as on the bedside clock. */
const FOREGROUND_HANDLER: Notifications.NotificationHandler = {
  handleNotification: async () => ({
    shouldPlaySound: true,
    shouldSetBadge: false,
    shouldShowBanner: true,
    shouldShowList: true,
  }),
};

/** With the alarm usage, Android plays the sound at the alarm volume, also in silent mode. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Alarm',
    importance: Notifications.AndroidImportance.MAX,
    sound: SOUND_FILE_NAME,
    enableVibrate: true,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
  });
}

function createRequest(
  alarmId: string,
  trigger: AlarmTrigger,
): Notifications.NotificationRequestInput {
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.kind !== 'weekly') {
    return {
      identifier: `${alarmId}-${trigger.kind}`,
      content: CONTENT,
      trigger: { type: DATE, channelId: CHANNEL_ID, date: trigger.timeMs },
    };
  }
  const { dayIndex, hour, minute } = trigger;
  // expo-notifications numbers the days from Sunday, which is 1.
  const weekday = ((dayIndex + 1) % 7) + 1;
  return {
    identifier: `${alarmId}-weekly-${dayIndex}`,
    content: CONTENT,
    trigger: { type: WEEKLY, channelId: CHANNEL_ID, weekday, hour, minute },
  };
}

export const expoAlarmNotifier: AlarmNotifier = {
  async getPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    // Android reports `denied` before its first prompt.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async replaceNotifications(alarmId, triggers) {
    const requests = triggers.map((trigger) => createRequest(alarmId, trigger));
    Notifications.setNotificationHandler(FOREGROUND_HANDLER);
    await createChannel();
    // Scheduling comes first, so that the alarm keeps a notification if the process ends here.
    await Promise.all(requests.map((request) => Notifications.scheduleNotificationAsync(request)));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      const isCurrent = requests.some((request) => request.identifier === identifier);
      if (identifier.startsWith(alarmId) && !isCurrent) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
  },

  async dismissNotifications(alarmId) {
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      if (request.identifier.startsWith(alarmId)) {
        await Notifications.dismissNotificationAsync(request.identifier);
      }
    }
  },
};
