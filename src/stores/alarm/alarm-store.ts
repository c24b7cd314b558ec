import { createStore, type StoreApi } from 'zustand/vanilla';

import { alarmSchema, type AlarmSettings, SNOOZE_DURATION_MIN } from '@/domain/alarm/alarm';
import { formatSnooze, formatToggleResult } from '@/domain/alarm/alarm-labels';
import { getNextRingTime } from '@/domain/alarm/fire-times';
import { MINUTE_MS } from '@/domain/clock/durations';
import { readClock } from '@/services/clock/localization';
import { persistStore } from '@/stores/persist-store';
import type { StoreContext } from '@/stores/store-context';

import { createNotificationUpdater } from './alarm-notifications';
import { createAlarmRinger } from './alarm-ringer';
import { createScheduleUpdater } from './alarm-schedule';
import {
  type AlarmDependencies,
  type AlarmState,
  type AlarmStateAccess,
  INITIAL_ALARM_STATE,
} from './alarm-state';

type ScheduleSettings = Pick<AlarmSettings, 'enabled' | 'time' | 'days'>;
type SoundSettings = Pick<AlarmSettings, 'sourceRef' | 'volumePercent' | 'rampSec'>;

export interface AlarmActions {
  /** Cancels a snooze. An alarm that is on asks for the notification permission. */
  updateSchedule(changes: Partial<ScheduleSettings>): void;
  updateSound(changes: Partial<SoundSettings>): void;
  /** Turns the alarm on, or it and its snooze off, and says which in a toast. */
  toggleAlarm(): void;
  /** Recomputes `nextFireAt` from local time, and rings or reports an alarm that has passed. */
  checkAlarm(): void;
  requestNotificationPermission(): Promise<void>;
  /** Does nothing unless the alarm is ringing. */
  snoozeAlarm(): void;
  /** Ends the ringing or the snooze. The listener's queue returns, paused. */
  stopAlarm(): void;
  /** Ends the ringing and makes its music the listener's queue. */
  keepListening(): void;
}

export type AlarmStore = StoreApi<AlarmState & AlarmActions>;

function createAlarmActions(
  context: StoreContext,
  dependencies: AlarmDependencies,
  access: AlarmStateAccess,
): AlarmActions {
  const { getState, setState } = access;
  const { showToast } = context.toastStore.getState();
  const ringer = createAlarmRinger(context, dependencies, access);
  const advanceSchedule = createScheduleUpdater(context, access, ringer, checkAlarm);
  const updateNotifications = createNotificationUpdater(context, access);

  function checkAlarm(): void {
    advanceSchedule();
    void updateNotifications();
  }

  async function requestNotificationPermission(): Promise<void> {
    await context.alarmNotifier.requestPermission().catch(context.logger.logError);
    await updateNotifications();
  }

  function updateSchedule(changes: Partial<ScheduleSettings>): void {
    const isTurningOn = changes.enabled && !getState().enabled;
    setState({ ...changes, nextFireAt: null, snoozedUntil: null, missedAt: null });
    checkAlarm();
    if (isTurningOn) void requestNotificationPermission();
  }

  return {
    checkAlarm,
    requestNotificationPermission,
    updateSchedule,
    updateSound: setState,
    toggleAlarm() {
      updateSchedule({ enabled: getNextRingTime(getState()) === null });
      showToast(formatToggleResult(getState(), readClock(context)));
    },
    snoozeAlarm() {
      if (!getState().ringing) return;
      const clock = readClock(context);
      const snoozedUntil = clock.nowMs + SNOOZE_DURATION_MIN * MINUTE_MS;
      setState({ snoozedUntil });
      ringer.stopRinging();
      checkAlarm();
      showToast(formatSnooze(snoozedUntil, clock));
    },
    stopAlarm() {
      setState({ snoozedUntil: null });
      ringer.stopRinging();
      checkAlarm();
    },
    keepListening() {
      ringer.keepListening();
      checkAlarm();
    },
  };
}

/** Nothing is scheduled until the first checkAlarm, which must follow the restored queue. */
export function createAlarmStore(
  context: StoreContext,
  dependencies: AlarmDependencies,
): Promise<AlarmStore> {
  const store = createStore<AlarmState & AlarmActions>((setState, getState) => ({
    ...INITIAL_ALARM_STATE,
    ...createAlarmActions(context, dependencies, { getState, setState }),
  }));
  return persistStore(context, store, {
    key: 'alarm',
    version: 1,
    schema: alarmSchema,
    label: 'alarm',
  });
}
