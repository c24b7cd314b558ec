import * as z from 'zod';

import { sourceReferenceSchema } from '@/domain/source-reference';

export const SLEEP_DURATION_RANGE_MIN = { minimum: 5, maximum: 180, step: 5 };
export const SLEEP_FADE_MS = 30_000;

export const sleepTimerSchema = z.object({
  enabled: z.boolean(),
  durationMin: z.int().min(SLEEP_DURATION_RANGE_MIN.minimum).max(SLEEP_DURATION_RANGE_MIN.maximum),
  fadeOut: z.boolean(),
  /** Null unless `enabled`. */
  endsAt: z.number().nullable(),
  /** Null plays the current queue. */
  sourceRef: sourceReferenceSchema.nullable(),
});

export type SleepTimer = z.infer<typeof sleepTimerSchema>;
export type SleepSettings = Pick<SleepTimer, 'durationMin' | 'fadeOut' | 'sourceRef'>;

export const DEFAULT_SLEEP_TIMER: SleepTimer = {
  enabled: false,
  durationMin: 30,
  fadeOut: true,
  endsAt: null,
  sourceRef: null,
};
