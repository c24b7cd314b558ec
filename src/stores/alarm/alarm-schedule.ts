import min from 'lodash/min';

import { formatMissedAlarm, formatSnooze } from '@/domain/alarm/alarm-labels';
import { advanceAlarm, getNextRingTime, MAX_LATENESS_MS } from '@/domain/alarm/fire-times';
import { getAlarmDeadlines } from '@/domain/alarm/notification-triggers';
import { formatLocalTime } from '@/domain/clock/format-time';
import type { Clock } from '@/domain/clock/local-time';
import { readClock } from '@/services/clock/localization';
import { type CancelDeadline, KEEP_ALIVE_WINDOW_MS } from '@/services/scheduler/scheduler';
import type { StoreContext } from '@/stores/store-context';

import type { AlarmRinger } from './alarm-ringer';
import type { AlarmState, AlarmStateAccess } from './alarm-state';

function getLockScreenText(alarm: AlarmState, clock: Clock): string | null {
  if (alarm.ringing) return 'Alarm';
  const ringAt = getNextRingTime(alarm);
  if (ringAt === null || ringAt - clock.nowMs > KEEP_ALIVE_WINDOW_MS) return null;
  return ringAt === alarm.snoozedUntil
    ? formatSnooze(ringAt, clock)
    : `Alarm at ${formatLocalTime(ringAt, clock)}`;
}

/**
 * Returns a function that recomputes the schedule from local time, rings or reports what is due,
 * and calls `onDeadline` when that next needs doing.
 */
export function createScheduleUpdater(
  context: StoreContext,
  { getState, setState }: AlarmStateAccess,
  ringer: AlarmRinger,
  onDeadline: () => void,
): () => void {
  const { alarmNotifier, logger, scheduler, toastStore } = context;
  let cancelDeadline: CancelDeadline | null = null;

  function handleDueAlarm(dueAt: number, clock: Clock): void {
    const isMissed = clock.nowMs - dueAt > MAX_LATENESS_MS;
    setState({ missedAt: isMissed ? dueAt : null, snoozedUntil: null });
    alarmNotifier.dismissNotifications(getState().id).catch(logger.logError);
    if (isMissed) toastStore.getState().showError(formatMissedAlarm(dueAt, clock));
    else ringer.startRinging();
  }

  return () => {
    const clock = readClock(context);
    const { changes, dueAt } = advanceAlarm(getState(), clock);
    setState(changes);
    const deadlineMs = min(getAlarmDeadlines(getState(), clock));
    cancelDeadline?.();
    cancelDeadline =
      deadlineMs === undefined ? null : scheduler.scheduleDeadline(deadlineMs, onDeadline);
    if (dueAt !== null) handleDueAlarm(dueAt, clock);
    setState({ lockScreenText: getLockScreenText(getState(), clock) });
  };
}
