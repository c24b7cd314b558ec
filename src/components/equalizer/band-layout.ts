import { BAND_FREQUENCIES_HZ } from '@/domain/equalizer/filters';
import { MAX_GAIN_DB } from '@/domain/equalizer/gains';

/** The curve and the sliders share a horizontal axis of this many units, scaled to the card. */
export const AXIS_WIDTH = 350;
export const COLUMN_WIDTH = 33;
export const AXIS_INSET = (AXIS_WIDTH - COLUMN_WIDTH * BAND_FREQUENCIES_HZ.length) / 2;

export const SLIDER_HEIGHT = 226;
export const SLIDER_POINTS_PER_DB = 80 / MAX_GAIN_DB;

/** The limit on text scaling where ten sliders or two knobs share the screen's width. */
export const DENSE_FONT_SCALE = 1.1;

const SLIDER_ZERO_Y = 112;
const REFERENCE_FREQUENCY_HZ = 1000;

/** Returns the centre of a band's column. */
export function getColumnX(bandIndex: number): number {
  return AXIS_INSET + (bandIndex + 0.5) * COLUMN_WIDTH;
}

/** The bands are an octave apart, so each column spans one octave. */
export function getFrequencyAtX(x: number): number {
  const referenceX = getColumnX(BAND_FREQUENCIES_HZ.indexOf(REFERENCE_FREQUENCY_HZ));
  return REFERENCE_FREQUENCY_HZ * 2 ** ((x - referenceX) / COLUMN_WIDTH);
}

export function getSliderY(gainDb: number): number {
  return SLIDER_ZERO_Y - gainDb * SLIDER_POINTS_PER_DB;
}
