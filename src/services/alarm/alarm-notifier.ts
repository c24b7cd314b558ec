import type { AlarmTrigger } from '@/domain/alarm/notification-triggers';

/** `denied` can be changed only in the phone's settings. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/**
 * System notifications that sound the tone when the app cannot ring. A tap brings the app to the
 * foreground, where it finds the alarm due.
 */
export interface AlarmNotifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt if the permission is undetermined. */
  requestPermission(): Promise<void>;
  /** Makes `triggers` the only scheduled notifications of the alarm. */
  replaceNotifications(alarmId: string, triggers: readonly AlarmTrigger[]): Promise<void>;
  /** Removes the alarm's delivered notifications, which stops their sound. */
  dismissNotifications(alarmId: string): Promise<void>;
}
