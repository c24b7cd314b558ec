import range from 'lodash/range';

import type { EqGains } from '@/domain/equalizer/gains';
import { getResponseDb } from '@/domain/equalizer/response';
import { OUTPUT_SAMPLE_RATE } from '@/services/audio/audio-output';

import { AXIS_WIDTH, getFrequencyAtX } from './band-layout';

export const CURVE_HEIGHT = 100;
export const CURVE_ZERO_Y = 54;
export const CURVE_TOP_Y = 4;
export const CURVE_BOTTOM_Y = 94;
export const CURVE_VIEW_BOX = `0 0 ${AXIS_WIDTH} ${CURVE_HEIGHT}`;

const MAX_UNITS_PER_DB = 6.25;
const POINT_SPACING = 2;

const CURVE_FREQUENCIES_HZ = range(0, AXIS_WIDTH + 1, POINT_SPACING).map((x) =>
  Math.min(getFrequencyAtX(x), OUTPUT_SAMPLE_RATE / 2),
);

/** Returns the SVG paths of the response. Their scale shrinks when the curve would not fit. */
export function getCurvePaths(gains: EqGains): { linePath: string; areaPath: string } {
  const responseDb = getResponseDb(gains, CURVE_FREQUENCIES_HZ, OUTPUT_SAMPLE_RATE);
  const unitsPerDb = Math.min(
    MAX_UNITS_PER_DB,
    (CURVE_ZERO_Y - CURVE_TOP_Y) / Math.max(0, ...responseDb),
    (CURVE_BOTTOM_Y - CURVE_ZERO_Y) / Math.abs(Math.min(0, ...responseDb)),
  );
  const points = responseDb.map(
    (gainDb, index) =>
      `${index * POINT_SPACING},${(CURVE_ZERO_Y - gainDb * unitsPerDb).toFixed(2)}`,
  );
  const linePath = `M${points.join('L')}`;
  return { linePath, areaPath: `${linePath}V${CURVE_ZERO_Y}H0Z` };
}
