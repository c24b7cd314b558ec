import clamp from 'lodash/clamp';
import * as z from 'zod';

import { BAND_FREQUENCIES_HZ } from './filters';

export const MAX_GAIN_DB = 12;
const GAIN_STEP_DB = 0.5;

/** A drag holds 0 dB for this much extra travel on each side. */
const DETENT_TRAVEL_DB = 0.75;

const gainSchema = z.number().min(-MAX_GAIN_DB).max(MAX_GAIN_DB);

export const eqGainsSchema = z.object({
  bands: z.array(gainSchema).length(BAND_FREQUENCIES_HZ.length),
  bass: gainSchema,
  treble: gainSchema,
});

/** The gain of each filter, in dB. */
export type EqGains = z.infer<typeof eqGainsSchema>;

export type ShelfId = 'bass' | 'treble';

/** A shelf, or the index of a band. */
export type FilterId = ShelfId | number;

export const FLAT_GAINS: EqGains = { bands: BAND_FREQUENCIES_HZ.map(() => 0), bass: 0, treble: 0 };

/** Drops the other fields of a preset or of the settings. */
export function pickGains({ bands, bass, treble }: EqGains): EqGains {
  return { bands, bass, treble };
}

export function getFilterGainDb(gains: EqGains, filterId: FilterId): number {
  return typeof filterId === 'number' ? (gains.bands[filterId] ?? 0) : gains[filterId];
}

export function replaceFilterGain(gains: EqGains, filterId: FilterId, gainDb: number): EqGains {
  if (typeof filterId !== 'number') return { ...pickGains(gains), [filterId]: gainDb };
  const bands = gains.bands.map((bandDb, index) => (index === filterId ? gainDb : bandDb));
  return { ...pickGains(gains), bands };
}

/** Returns the nearest gain that a slider or knob can select. */
export function snapGainDb(gainDb: number): number {
  const steppedDb = Math.round(gainDb / GAIN_STEP_DB) * GAIN_STEP_DB;
  // A small negative gain rounds to -0.
  return steppedDb === 0 ? 0 : clamp(steppedDb, -MAX_GAIN_DB, MAX_GAIN_DB);
}

/** Returns the gain after a drag of `travelDb`. The detent adds travel, so it hides no step. */
export function getDraggedGainDb(startGainDb: number, travelDb: number): number {
  const positionDb = startGainDb + Math.sign(startGainDb) * DETENT_TRAVEL_DB + travelDb;
  if (Math.abs(positionDb) <= DETENT_TRAVEL_DB) return 0;
  return snapGainDb(positionDb - Math.sign(positionDb) * DETENT_TRAVEL_DB);
}
