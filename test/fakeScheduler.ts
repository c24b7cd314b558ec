import { setImmediate } from 'node:timers/promises';

import minBy from 'lodash/minBy';

import { KEEP_ALIVE_WINDOW_MS } from '@/services/scheduler/scheduler';

/** Lets pending promises settle. The fake services do all their work in microtasks. */
export async function flushPromises() {
  await setImmediate();
}

/** A Scheduler whose clock moves only in advanceTime. It starts on a Monday at 22:00 local time. */
export function createFakeScheduler(startTimeMs = new Date(2027, 0, 11, 22, 0).getTime()) {
  const deadlines = new Set<{ deadlineMs: number; callback: () => void }>();
  let currentTimeMs = startTimeMs;

  function findDueDeadline(endTimeMs: number) {
    const dueDeadlines = [...deadlines].filter(({ deadlineMs }) => deadlineMs <= endTimeMs);
    return minBy(dueDeadlines, 'deadlineMs');
  }

  return {
    getCurrentTimeMs: () => currentTimeMs,
    scheduleDeadline(deadlineMs: number, callback: () => void) {
      const deadline = { deadlineMs, callback };
      deadlines.add(deadline);
      return () => void deadlines.delete(deadline);
    },
    /** Whether the phone's scheduler would hold the audio output for the pending deadlines. */
    isHoldingOutput: () => findDueDeadline(currentTimeMs + KEEP_ALIVE_WINDOW_MS) !== undefined,
    /** Moves the clock without firing deadlines, as when the phone has suspended the app. */
    setCurrentTime(timeMs: number) {
      currentTimeMs = timeMs;
    },
    /** Fires the deadlines of the next `durationMs` in order, settling promises after each. */
    async advanceTime(durationMs: number) {
      const endTimeMs = currentTimeMs + durationMs;
      await flushPromises();
      for (let due = findDueDeadline(endTimeMs); due; due = findDueDeadline(endTimeMs)) {
        deadlines.delete(due);
        currentTimeMs = Math.max(currentTimeMs, due.deadlineMs);
        due.callback();
        await flushPromises();
      }
      currentTimeMs = endTimeMs;
    },
  };
}
