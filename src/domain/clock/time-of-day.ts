import { getLocalDate } from './local-time';

export const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export interface TimeOfDay {
  /** 0-23. */
  hour: number;
  minute: number;
}

export function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `text` must match TIME_OF_DAY_PATTERN. */
export function parseTimeOfDay(text: string): TimeOfDay {
  return { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3)) };
}

/** Returns "HH:MM". */
export function serializeTimeOfDay({ hour, minute }: TimeOfDay): string {
  return `${padToTwoDigits(hour)}:${padToTwoDigits(minute)}`;
}

export function getTimeOfDay(timeMs: number, timeZone: string): TimeOfDay {
  const localDate = getLocalDate(timeMs, timeZone);
  return { hour: localDate.getUTCHours(), minute: localDate.getUTCMinutes() };
}
