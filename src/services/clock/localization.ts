import type { Clock, ClockSettings } from '@/domain/clock/local-time';
import type { Scheduler } from '@/services/scheduler/scheduler';

export interface Localization {
  /** Reads the phone's settings, which can change while the app runs. */
  getClockSettings(): ClockSettings;
}

export function readClock(services: { localization: Localization; scheduler: Scheduler }): Clock {
  return {
    ...services.localization.getClockSettings(),
    nowMs: services.scheduler.getCurrentTimeMs(),
  };
}
