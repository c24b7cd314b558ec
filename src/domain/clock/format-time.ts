import memoize from 'lodash/memoize';

import { formatDuration } from '@/domain/text/format';

import { MINUTE_MS } from './durations';
import type { Clock, ClockSettings } from './local-time';
import { getTimeOfDay, padToTwoDigits, serializeTimeOfDay, type TimeOfDay } from './time-of-day';

export interface TimeParts {
  digits: string;
  /** Null on a 24-hour clock. */
  period: 'am' | 'pm' | null;
}

const getDateFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', { timeZone, weekday: 'long', day: 'numeric', month: 'long' }),
);

/** Converts an hour of 0-23 to 1-12. */
export function getTwelveHour(hour: number): number {
  return hour % 12 || 12;
}

export function getTimeParts(time: TimeOfDay, { uses24HourClock }: ClockSettings): TimeParts {
  if (uses24HourClock) return { digits: serializeTimeOfDay(time), period: null };
  return {
    digits: `${getTwelveHour(time.hour)}:${padToTwoDigits(time.minute)}`,
    period: time.hour < 12 ? 'am' : 'pm',
  };
}

/** "07:00", or "7:00 am". */
export function formatTimeOfDay(time: TimeOfDay, settings: ClockSettings): string {
  const { digits, period } = getTimeParts(time, settings);
  return period ? `${digits} ${period}` : digits;
}

export function formatLocalTime(timeMs: number, settings: ClockSettings): string {
  return formatTimeOfDay(getTimeOfDay(timeMs, settings.timeZone), settings);
}

/** "Tuesday 12 January". */
export function formatLocalDate({ nowMs, timeZone }: Clock): string {
  return getDateFormat(timeZone).format(nowMs);
}

/** Rounds up, so that the last minute of a countdown reads 1. */
export function getMinutesUntil(timeMs: number, { nowMs }: Clock): number {
  return Math.max(1, Math.ceil((timeMs - nowMs) / MINUTE_MS));
}

/** "in 7 hr 46 min". */
export function formatTimeUntil(timeMs: number, clock: Clock): string {
  return `in ${formatDuration(getMinutesUntil(timeMs, clock) * MINUTE_MS)}`;
}
