import { interpolate } from 'react-native-reanimated';

import { snapToRange } from '@/components/ui/adjustable-props';
import type { Point } from '@/components/ui/polar-geometry';
import { SLEEP_DURATION_RANGE_MIN } from '@/domain/sleep/sleep-timer';

export const DIAL_SIZE = { width: 390, height: 316 };
export const DIAL_CENTER = { x: 195, y: 180 };
export const ARC_RADIUS = 122;
export const FACE_RADIUS = 98;

/** The first half hour is stretched, so that every 30 minutes is at a multiple of 45 degrees. */
const SCALE_MINUTES = [SLEEP_DURATION_RANGE_MIN.minimum, 30, SLEEP_DURATION_RANGE_MIN.maximum];
const SCALE_DEGREES = [-135, -90, 135];
const MAX_TOUCH_DEGREES = 160;
const MIN_TOUCH_RADIUS = 70;

export function getDialDegrees(durationMin: number): number {
  return interpolate(durationMin, SCALE_MINUTES, SCALE_DEGREES);
}

/** Returns null for a `point` on the face or between the ends of the arc. */
export function getDurationAt(point: Point): number | null {
  const offsetX = point.x - DIAL_CENTER.x;
  const offsetY = point.y - DIAL_CENTER.y;
  const degrees = (Math.atan2(offsetX, -offsetY) * 180) / Math.PI;
  const isOnArc =
    Math.hypot(offsetX, offsetY) >= MIN_TOUCH_RADIUS && Math.abs(degrees) <= MAX_TOUCH_DEGREES;
  if (!isOnArc) return null;
  return snapToRange(interpolate(degrees, SCALE_DEGREES, SCALE_MINUTES), SLEEP_DURATION_RANGE_MIN);
}
