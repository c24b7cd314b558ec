import type { AlarmTrigger } from '@/domain/alarm/notification-triggers';
import type { NotificationPermission } from '@/services/alarm/alarm-notifier';

/** Records what is scheduled, and delivers nothing. */
export function createFakeAlarmNotifier() {
  const notifier = {
    permission: 'undetermined' as NotificationPermission,
    /** The listener's answer to the system's prompt. */
    promptAnswer: 'granted' as NotificationPermission,
    triggers: [] as readonly AlarmTrigger[],
    hasDeliveredNotification: false,
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.promptAnswer;
    },
    async replaceNotifications(_alarmId: string, triggers: readonly AlarmTrigger[]) {
      notifier.triggers = triggers;
    },
    async dismissNotifications() {
      notifier.hasDeliveredNotification = false;
    },
  };
  return notifier;
}
