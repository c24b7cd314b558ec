export type CancelDeadline = () => void;

/**
 * The app's clock and timers. Android suspends JavaScript timers in the background, so anything
 * that must happen with the screen off is scheduled here.
 */
export interface Scheduler {
  /** Milliseconds since the Unix epoch. */
  getCurrentTimeMs(): number;
  /**
   * Calls `callback` once, when the wall clock reaches `deadlineMs`. The audio session stays active
   * while a deadline is pending, so use this only for playback, the sleep timer and the alarm.
   */
  scheduleDeadline(deadlineMs: number, callback: () => void): CancelDeadline;
}
