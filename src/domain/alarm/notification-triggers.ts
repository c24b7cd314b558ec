import compact from 'lodash/compact';

import { HOUR_MS } from '@/domain/clock/durations';
import { type Clock, getLocalDate } from '@/domain/clock/local-time';
import { parseTimeOfDay, type TimeOfDay } from '@/domain/clock/time-of-day';

import type { Alarm } from './alarm';
import { getDayIndex, getDayIndexes, NO_DAYS } from './repeat-days';

/** A running app withdraws a notification for this long on either side of its time. */
const WITHDRAWAL_MARGIN_MS = 5000;
/** Longer than the timeouts of all the fallbacks together. */
const BACKUP_DELAY_MS = 45_000;

/** `backup` sounds if the app has withdrawn a notification and then produces no audio. */
export type AlarmTrigger =
  | ({ kind: 'weekly'; dayIndex: number } & TimeOfDay)
  | { kind: 'once' | 'snooze' | 'backup'; timeMs: number };

function getWithdrawalEnd(fireAt: number, timeZone: string): number {
  // When the clocks go back, a weekly trigger would also match the repeated hour.
  const isRepeated =
    getLocalDate(fireAt + HOUR_MS, timeZone).getTime() <= getLocalDate(fireAt, timeZone).getTime();
  return fireAt + WITHDRAWAL_MARGIN_MS + (isRepeated ? HOUR_MS : 0);
}

function isWithdrawn(timeMs: number, { nowMs, timeZone }: Clock): boolean {
  return nowMs >= timeMs - WITHDRAWAL_MARGIN_MS && nowMs < getWithdrawalEnd(timeMs, timeZone);
}

function getWeeklyTriggers(alarm: Alarm, clock: Clock): AlarmTrigger[] {
  const withdrawnDayIndexes = compact([alarm.lastFireAt, alarm.nextFireAt])
    .filter((fireAt) => isWithdrawn(fireAt, clock))
    .map((fireAt) => getDayIndex(getLocalDate(fireAt, clock.timeZone)));
  return getDayIndexes(alarm.enabled ? alarm.days : NO_DAYS)
    .filter((dayIndex) => !withdrawnDayIndexes.includes(dayIndex))
    .map((dayIndex) => ({ kind: 'weekly', dayIndex, ...parseTimeOfDay(alarm.time) }));
}

/**
 * Returns the notifications that must be scheduled at `clock`. `silentSince` is the start of a ring
 * that has produced no audio yet, or null.
 */
export function getAlarmTriggers(
  alarm: Alarm,
  silentSince: number | null,
  clock: Clock,
): AlarmTrigger[] {
  const { days, nextFireAt, snoozedUntil } = alarm;
  const earliestTimeMs = clock.nowMs + WITHDRAWAL_MARGIN_MS;
  const triggers = getWeeklyTriggers(alarm, clock);
  if (days === NO_DAYS && nextFireAt !== null && nextFireAt > earliestTimeMs) {
    triggers.push({ kind: 'once', timeMs: nextFireAt });
  }
  if (snoozedUntil !== null && snoozedUntil > earliestTimeMs) {
    triggers.push({ kind: 'snooze', timeMs: snoozedUntil });
  }
  const ringAt =
    silentSince ?? compact([nextFireAt, snoozedUntil]).find((timeMs) => isWithdrawn(timeMs, clock));
  if (ringAt !== undefined && ringAt + BACKUP_DELAY_MS > clock.nowMs) {
    triggers.push({ kind: 'backup', timeMs: ringAt + BACKUP_DELAY_MS });
  }
  return triggers;
}

/** Returns the future times at which the alarm rings or the result of getAlarmTriggers changes. */
export function getAlarmDeadlines(alarm: Alarm, { nowMs, timeZone }: Clock): number[] {
  const ringTimes = compact([alarm.nextFireAt, alarm.snoozedUntil]);
  const deadlines = ringTimes.flatMap((timeMs) => [timeMs - WITHDRAWAL_MARGIN_MS, timeMs]);
  if (alarm.lastFireAt !== null) deadlines.push(getWithdrawalEnd(alarm.lastFireAt, timeZone));
  return deadlines.filter((timeMs) => timeMs > nowMs);
}
