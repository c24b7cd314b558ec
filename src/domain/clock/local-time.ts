// Hermes caches the time zone of `Date` until the app restarts, so local getters are wrong after
// travel. Date libraries need `formatToParts`, which is unreliable in Hermes on iOS.
import memoize from 'lodash/memoize';

import { DAY_MS, MINUTE_MS } from './durations';

export interface ClockSettings {
  /** An IANA name, such as "Europe/Berlin". */
  timeZone: string;
  uses24HourClock: boolean;
}

/** The current time, with what is needed to display it. */
export interface Clock extends ClockSettings {
  nowMs: number;
}

const getNumericFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

/** Returns a Date whose UTC fields are the local date, hour and minute of `timeMs`. */
export function getLocalDate(timeMs: number, timeZone: string): Date {
  const text = getNumericFormat(timeZone).format(timeMs);
  const [month, day, year, hour, minute] = text.split(/\D+/).map(Number);
  // Some engines format midnight as hour 24.
  return new Date(Date.UTC(year!, month! - 1, day, hour! % 24, minute));
}

/** Returns the number of days from 1970-01-01 to the local date of `timeMs`. */
export function getLocalDayNumber(timeMs: number, timeZone: string): number {
  return Math.floor(getLocalDate(timeMs, timeZone).getTime() / DAY_MS);
}

/**
 * The inverse of getLocalDate. A local time that occurs twice gives its first occurrence, and one
 * that a clock change skips gives the first minute after the change.
 */
export function convertLocalDateToTime(localDate: Date, timeZone: string): number {
  const localMs = localDate.getTime();
  const offsetsMs = [localMs - DAY_MS, localMs + DAY_MS].map(
    (timeMs) => getLocalDate(timeMs, timeZone).getTime() - timeMs,
  );
  let timeMs = localMs - Math.max(...offsetsMs);
  while (getLocalDate(timeMs, timeZone).getTime() < localMs) timeMs += MINUTE_MS;
  return timeMs;
}
