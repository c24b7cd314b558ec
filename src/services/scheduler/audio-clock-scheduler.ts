import sortBy from 'lodash/sortBy';

import type { AudioOutput, ReleaseOutput } from '@/services/audio/audio-output';
import type { Logger } from '@/services/logging/logger';

import { KEEP_ALIVE_WINDOW_MS, type Scheduler } from './scheduler';

// Neither timer follows changes to the wall clock, so a long wait is checked in steps.
const MAX_TICK_INTERVAL_MS = 5000;

/** Calls `callback` when the audio clock has advanced by `delayMs`. Returns a cancel function. */
export type StartAudioTimer = (delayMs: number, callback: () => void) => () => void;

interface Deadline {
  timeMs: number;
  callback(): void;
}

interface PendingTick {
  timeMs: number;
  cancel(): void;
}

/**
 * A Scheduler that ticks on whichever fires first: a JavaScript timer, which Android suspends in
 * the background, or a timer on the audio clock, which stops while the output is released.
 */
export function createAudioClockScheduler(
  audioOutput: AudioOutput,
  startAudioTimer: StartAudioTimer,
  logger: Logger,
): Scheduler {
  const deadlines = new Set<Deadline>();
  let pendingTick: PendingTick | null = null;
  let releaseOutput: ReleaseOutput | null = null;
  let hasOutputStarted = false;

  audioOutput.subscribeToStart(() => {
    hasOutputStarted = true;
    scheduleTick();
  });

  /** Returns Infinity if there is no deadline. */
  function getNextDelayMs(): number {
    return Math.max(0, Math.min(...[...deadlines].map(({ timeMs }) => timeMs)) - Date.now());
  }

  function updateOutputHold(): void {
    if (getNextDelayMs() <= KEEP_ALIVE_WINDOW_MS) {
      releaseOutput ??= audioOutput.acquire();
    } else {
      releaseOutput?.();
      releaseOutput = null;
    }
  }

  function scheduleTick(): void {
    pendingTick?.cancel();
    pendingTick = null;
    if (deadlines.size === 0 && !releaseOutput) return;

    const delayMs = Math.min(getNextDelayMs(), MAX_TICK_INTERVAL_MS);
    const startContextTime = audioOutput.context.currentTime;
    const expectsRendering = releaseOutput !== null && delayMs === MAX_TICK_INTERVAL_MS;
    const timer = setTimeout(() => {
      // The system does not always report the end of an interruption.
      const hasStalled = expectsRendering && audioOutput.context.currentTime === startContextTime;
      if (hasStalled) audioOutput.restart();
      handleTick();
    }, delayMs);
    // Starting a node would start a context that has never run, although nothing has acquired it.
    const cancelAudioTimer = hasOutputStarted ? startAudioTimer(delayMs, handleTick) : null;
    pendingTick = {
      timeMs: Date.now() + delayMs,
      cancel() {
        clearTimeout(timer);
        cancelAudioTimer?.();
      },
    };
  }

  function handleTick(): void {
    // The due deadlines still count here, so the output outlasts the work that they start.
    updateOutputHold();
    const dueDeadlines = [...deadlines].filter(({ timeMs }) => timeMs <= Date.now());
    for (const deadline of sortBy(dueDeadlines, 'timeMs')) {
      const isPending = deadlines.delete(deadline);
      try {
        if (isPending) deadline.callback();
      } catch (error) {
        logger.logError(error);
      }
    }
    scheduleTick();
  }

  return {
    getCurrentTimeMs: () => Date.now(),
    scheduleDeadline(timeMs, callback) {
      const deadline = { timeMs, callback };
      deadlines.add(deadline);
      updateOutputHold();
      if (!pendingTick || timeMs < pendingTick.timeMs) scheduleTick();
      return () => void deadlines.delete(deadline);
    },
  };
}
