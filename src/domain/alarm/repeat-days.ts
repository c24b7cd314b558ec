// In a `days` bitmask, bit 0 is Monday and bit 6 is Sunday. With no bit set the alarm rings once.
import range from 'lodash/range';

export const NO_DAYS = 0;
export const EVERY_DAY = 0b1111111;

export const DAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const NAMED_DAY_SETS: Record<number, string> = {
  [NO_DAYS]: 'once',
  0b0011111: 'weekdays',
  0b1100000: 'weekends',
  [EVERY_DAY]: 'every day',
};

export function hasDay(days: number, dayIndex: number): boolean {
  return (days & (1 << dayIndex)) !== 0;
}

export function toggleDay(days: number, dayIndex: number): number {
  return days ^ (1 << dayIndex);
}

export function getDayIndexes(days: number): number[] {
  return range(DAY_NAMES.length).filter((dayIndex) => hasDay(days, dayIndex));
}

/** `localDate` is a result of getLocalDate. */
export function getDayIndex(localDate: Date): number {
  return (localDate.getUTCDay() + 6) % 7;
}

/** "weekdays", "Mon, Thu". */
export function formatDays(days: number): string {
  const shortNames = getDayIndexes(days).map((dayIndex) => DAY_NAMES[dayIndex]!.slice(0, 3));
  return NAMED_DAY_SETS[days] ?? shortNames.join(', ');
}
