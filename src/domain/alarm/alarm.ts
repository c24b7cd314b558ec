import * as z from 'zod';

import { TIME_OF_DAY_PATTERN } from '@/domain/clock/time-of-day';
import { sourceReferenceSchema } from '@/domain/source-reference';

import { EVERY_DAY, NO_DAYS } from './repeat-days';

export const SNOOZE_DURATION_MIN = 9;
export const RAMP_RANGE_SEC = { minimum: 0, maximum: 120, step: 5 };
/** The minimum is above zero, so that no setting silences the alarm. */
export const VOLUME_RANGE_PERCENT = { minimum: 10, maximum: 100, step: 5 };

/** What the listener chooses. It holds no timestamps, so it is valid on another day or phone. */
export const alarmSettingsSchema = z.object({
  id: z.string(),
  enabled: z.boolean(),
  /** Local "HH:MM". */
  time: z.string().regex(TIME_OF_DAY_PATTERN),
  /** A bitmask: see repeat-days.ts. */
  days: z.int().min(NO_DAYS).max(EVERY_DAY),
  /** Null plays the built-in tone. */
  sourceRef: sourceReferenceSchema.nullable(),
  volumePercent: z.int().min(VOLUME_RANGE_PERCENT.minimum).max(VOLUME_RANGE_PERCENT.maximum),
  rampSec: z.int().min(RAMP_RANGE_SEC.minimum).max(RAMP_RANGE_SEC.maximum),
});

export const alarmSchema = alarmSettingsSchema.extend({
  /** Null unless `enabled`. A snooze does not change it. */
  nextFireAt: z.number().nullable(),
  /** The latest `nextFireAt` that has passed. */
  lastFireAt: z.number().nullable(),
  snoozedUntil: z.number().nullable(),
});

export type AlarmSettings = z.infer<typeof alarmSettingsSchema>;
export type Alarm = z.infer<typeof alarmSchema>;

export const DEFAULT_ALARM: Alarm = {
  id: 'alarm',
  enabled: false,
  time: '07:00',
  days: NO_DAYS,
  sourceRef: null,
  volumePercent: 80,
  rampSec: 30,
  nextFireAt: null,
  lastFireAt: null,
  snoozedUntil: null,
};
