import { useEffect, useReducer } from 'react';

import { MINUTE_MS } from '@/domain/clock/durations';
import type { Clock } from '@/domain/clock/local-time';
import { readClock } from '@/services/clock/localization';

import { useServices } from './use-app';

const TICK_INTERVALS_MS = { second: 1000, minute: MINUTE_MS };

/** Returns the current time, and renders again at the start of each `resolution`. */
export function useClock(resolution: keyof typeof TICK_INTERVALS_MS = 'minute'): Clock {
  const services = useServices();
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const intervalMs = TICK_INTERVALS_MS[resolution];
    const delayMs = intervalMs - (services.scheduler.getCurrentTimeMs() % intervalMs);
    const timer = setTimeout(incrementTickCount, delayMs);
    return () => clearTimeout(timer);
  }, [resolution, services, tickCount]);

  useEffect(() => services.appLifecycle.subscribeToForeground(incrementTickCount), [services]);

  return readClock(services);
}
