import type { Scheduler } from '@/services/scheduler/scheduler';

// A timer does not follow changes to the wall clock, so a long wait is checked in steps.
const MAX_TIMER_DELAY_MS = 10_000;

/** A Scheduler on JavaScript timers alone, which is reliable only in the foreground. */
export const timerScheduler: Scheduler = {
  getCurrentTimeMs: () => Date.now(),
  scheduleDeadline(deadlineMs, callback) {
    let timer = startTimer();

    function startTimer(): ReturnType<typeof setTimeout> {
      const delayMs = Math.max(0, Math.min(deadlineMs - Date.now(), MAX_TIMER_DELAY_MS));
      return setTimeout(() => {
        if (Date.now() >= deadlineMs) callback();
        else timer = startTimer();
      }, delayMs);
    }

    return () => clearTimeout(timer);
  },
};
