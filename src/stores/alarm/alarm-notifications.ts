import isEqual from 'lodash/isEqual';

import { type AlarmTrigger, getAlarmTriggers } from '@/domain/alarm/notification-triggers';
import { createTaskQueue } from '@/services/async/task-queue';
import { readClock } from '@/services/clock/localization';
import type { StoreContext } from '@/stores/store-context';

import type { AlarmStateAccess } from './alarm-state';

const FAILURE_MESSAGE =
  'The alarm’s notification couldn’t be set, so it rings only while Duskdial is running.';

interface NotificationPlan {
  triggers: AlarmTrigger[];
  /** Android converts a weekly trigger to a timestamp when it is scheduled. */
  timeZone: string;
}

/** Returns a function that makes the system's notifications match the state. It never rejects. */
export function createNotificationUpdater(
  context: StoreContext,
  { getState, setState }: AlarmStateAccess,
): () => Promise<void> {
  const { alarmNotifier, toastStore } = context;
  const enqueueTask = createTaskQueue();
  let appliedPlan: NotificationPlan | null = null;

  async function updateNotifications(): Promise<void> {
    const permission = await alarmNotifier.getPermission();
    const alarm = getState();
    const clock = readClock(context);
    const silentSince = alarm.ringing && !alarm.ringing.hasAudio ? alarm.ringing.startedAt : null;
    const triggers = permission === 'granted' ? getAlarmTriggers(alarm, silentSince, clock) : [];
    const plan = { triggers, timeZone: clock.timeZone };
    if (!isEqual(plan, appliedPlan)) await alarmNotifier.replaceNotifications(alarm.id, triggers);
    appliedPlan = plan;
    setState({ notificationStatus: permission });
  }

  function handleFailure(error: unknown): void {
    appliedPlan = null;
    if (getState().notificationStatus === 'failed') return;
    setState({ notificationStatus: 'failed' });
    toastStore.getState().showError(FAILURE_MESSAGE, error);
  }

  return () => enqueueTask(() => updateNotifications().catch(handleFailure));
}
