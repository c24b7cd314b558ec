import { HOUR_MS } from '@/domain/clock/durations';

/** The audio session stays active while a deadline is at most this far away. */
export const KEEP_ALIVE_WINDOW_MS = 12 * HOUR_MS;

export type CancelDeadline = () => void;

/**
 * The app's clock and timers. Android suspends JavaScript timers in the background, so anything
 * that must happen with the screen off is scheduled here.
 */
export interface Scheduler {
  /** Milliseconds since the Unix epoch. */
  getCurrentTimeMs(): number;
  /**
   * Calls `callback` once, when the wall clock reaches `deadlineMs`. A pending deadline keeps the
   * audio session active, so use this only for playback, the sleep timer and the alarm.
   */
  scheduleDeadline(deadlineMs: number, callback: () => void): CancelDeadline;
}

export function scheduleTimeout(
  scheduler: Scheduler,
  delayMs: number,
  callback: () => void,
): CancelDeadline {
  return scheduler.scheduleDeadline(scheduler.getCurrentTimeMs() + delayMs, callback);
}
