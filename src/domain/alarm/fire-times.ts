import compact from 'lodash/compact';
import max from 'lodash/max';
import min from 'lodash/min';

import { DAY_MS, MINUTE_MS } from '@/domain/clock/durations';
import { type Clock, convertLocalDateToTime, getLocalDayNumber } from '@/domain/clock/local-time';
import { parseTimeOfDay } from '@/domain/clock/time-of-day';

import type { Alarm } from './alarm';
import { getDayIndex, hasDay, NO_DAYS } from './repeat-days';

/** An alarm that is later than this is reported as missed and does not ring. */
export const MAX_LATENESS_MS = 15 * MINUTE_MS;

export interface AlarmAdvance {
  changes: Pick<Alarm, 'enabled' | 'nextFireAt' | 'lastFireAt' | 'snoozedUntil'>;
  /** The latest alarm or snooze time that has passed, or null if none has. */
  dueAt: number | null;
}

/** Returns the first time after `afterMs` that matches the local `time` and `days`. */
export function getNextFireTime(
  { time, days }: Pick<Alarm, 'time' | 'days'>,
  afterMs: number,
  timeZone: string,
): number {
  const { hour, minute } = parseTimeOfDay(time);
  const firstDayNumber = getLocalDayNumber(afterMs, timeZone);
  for (let dayOffset = 0; dayOffset <= 7; dayOffset++) {
    const localDate = new Date((firstDayNumber + dayOffset) * DAY_MS);
    localDate.setUTCHours(hour, minute);
    if (days !== NO_DAYS && !hasDay(days, getDayIndex(localDate))) continue;
    const fireAt = convertLocalDateToTime(localDate, timeZone);
    if (fireAt > afterMs) return fireAt;
  }
  throw new RangeError(`No fire time matches time "${time}" and days ${days}`);
}

/** Returns the earlier of the alarm and its snooze, or null if neither is set. */
export function getNextRingTime({ nextFireAt, snoozedUntil }: Alarm): number | null {
  return min(compact([nextFireAt, snoozedUntil])) ?? null;
}

/** Returns the latest fire time that has passed without being handled, or null. */
function getDueFireTime(alarm: Alarm, { nowMs, timeZone }: Clock): number | null {
  const { nextFireAt, days } = alarm;
  if (nextFireAt === null) return null;
  const candidateFireAt = getNextFireTime(alarm, nowMs - MAX_LATENESS_MS - 1, timeZone);
  const recentFireAt = candidateFireAt <= nowMs ? candidateFireAt : null;

  const hasTimeZoneChanged = getNextFireTime(alarm, nextFireAt - 1, timeZone) !== nextFireAt;
  if (hasTimeZoneChanged) return recentFireAt;
  if (nextFireAt > nowMs) return null;
  // A repeating alarm may have been missed on earlier days and still be due today.
  return days === NO_DAYS ? nextFireAt : (recentFireAt ?? nextFireAt);
}

/** Moves the alarm's schedule forward to `clock`. An alarm without repeat days turns off when due. */
export function advanceAlarm(alarm: Alarm, clock: Clock): AlarmAdvance {
  const dueFireAt = getDueFireTime(alarm, clock);
  const isSnoozeDue = alarm.snoozedUntil !== null && alarm.snoozedUntil <= clock.nowMs;
  const enabled = alarm.enabled && (dueFireAt === null || alarm.days !== NO_DAYS);
  return {
    changes: {
      enabled,
      nextFireAt: enabled ? getNextFireTime(alarm, clock.nowMs, clock.timeZone) : null,
      lastFireAt: dueFireAt ?? alarm.lastFireAt,
      snoozedUntil: isSnoozeDue ? null : alarm.snoozedUntil,
    },
    dueAt: max(compact([dueFireAt, isSnoozeDue && alarm.snoozedUntil])) ?? null,
  };
}
