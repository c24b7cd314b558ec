import { formatLocalTime, formatTimeOfDay, formatTimeUntil } from '@/domain/clock/format-time';
import { type Clock, getLocalDate, getLocalDayNumber } from '@/domain/clock/local-time';
import { getTimeOfDay, parseTimeOfDay } from '@/domain/clock/time-of-day';

import type { Alarm } from './alarm';
import { DAY_NAMES, formatDays, getDayIndex, NO_DAYS } from './repeat-days';

export const TONE_NAME = 'Built-in tone';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

function formatRelativeDay(timeMs: number, { nowMs, timeZone }: Clock): string {
  const dayOffset = getLocalDayNumber(timeMs, timeZone) - getLocalDayNumber(nowMs, timeZone);
  const dayName = DAY_NAMES[getDayIndex(getLocalDate(timeMs, timeZone))];
  return RELATIVE_DAY_NAMES[dayOffset] ?? `on ${dayName}`;
}

/** "Rings tomorrow, in 7 hr 46 min", or without repeat days "Rings once tomorrow, …". */
export function formatNextRing(fireAt: number, days: number, clock: Clock): string {
  const verb = days === NO_DAYS ? 'Rings once' : 'Rings';
  return `${verb} ${formatRelativeDay(fireAt, clock)}, ${formatTimeUntil(fireAt, clock)}`;
}

export function formatSnooze(snoozedUntil: number, clock: Clock): string {
  return `Snoozed until ${formatLocalTime(snoozedUntil, clock)}`;
}

export function formatMissedAlarm(missedAt: number, clock: Clock): string {
  const time = `${formatLocalTime(missedAt, clock)} ${formatRelativeDay(missedAt, clock)}`;
  return `Missed alarm at ${time}: Duskdial wasn’t running.`;
}

/** "07:00, weekdays", "Snoozed until 07:09" or "Off". */
export function formatAlarmSummary(alarm: Alarm, clock: Clock): string {
  if (alarm.snoozedUntil !== null) return formatSnooze(alarm.snoozedUntil, clock);
  if (!alarm.enabled) return 'Off';
  return `${formatTimeOfDay(parseTimeOfDay(alarm.time), clock)}, ${formatDays(alarm.days)}`;
}

/** Confirms a long press, which shows none of the alarm's settings. */
export function formatToggleResult({ nextFireAt, sourceRef }: Alarm, clock: Clock): string {
  if (nextFireAt === null) return 'Alarm off';
  const time = `${formatLocalTime(nextFireAt, clock)} ${formatRelativeDay(nextFireAt, clock)}`;
  return sourceRef ? `Alarm on for ${time}` : `Alarm on for ${time}, with the built-in tone`;
}

export function getGreeting({ nowMs, timeZone }: Clock): string {
  const { hour } = getTimeOfDay(nowMs, timeZone);
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}
