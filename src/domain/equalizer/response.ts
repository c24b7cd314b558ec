import { BAND_FREQUENCIES_HZ, BAND_Q, BASS_FREQUENCY_HZ, TREBLE_FREQUENCY_HZ } from './filters';
import { type EqGains, type FilterId, getFilterGainDb } from './gains';

// A BiquadFilterNode is the bilinear transform of an analogue filter from the Audio EQ Cookbook, so
// its magnitude equals that filter's magnitude at the warped frequency. Below, `amplitude` is the
// Cookbook's A, and `ratio` is the warped frequency divided by the filter's own warped frequency.

function getPeakingPowerGain(amplitude: number, ratio: number): number {
  const detuning = (BAND_Q * (ratio - 1 / ratio)) ** 2;
  return (detuning + amplitude * amplitude) / (detuning + 1 / (amplitude * amplitude));
}

function getLowShelfPowerGain(amplitude: number, ratio: number): number {
  return (amplitude ** 2 + ratio ** 4) / (1 / amplitude ** 2 + ratio ** 4);
}

function getHighShelfPowerGain(amplitude: number, ratio: number): number {
  return getLowShelfPowerGain(amplitude, 1 / ratio);
}

interface Filter {
  id: FilterId;
  frequencyHz: number;
  getPowerGain(amplitude: number, ratio: number): number;
}

const FILTERS: Filter[] = [
  { id: 'bass', frequencyHz: BASS_FREQUENCY_HZ, getPowerGain: getLowShelfPowerGain },
  { id: 'treble', frequencyHz: TREBLE_FREQUENCY_HZ, getPowerGain: getHighShelfPowerGain },
  ...BAND_FREQUENCIES_HZ.map((frequencyHz, bandIndex) => ({
    id: bandIndex,
    frequencyHz,
    getPowerGain: getPeakingPowerGain,
  })),
];

/**
 * Returns the combined gain of the twelve filters, before attenuation, at each of `frequenciesHz`.
 * Each frequency must be above 0 and at most `sampleRate / 2`.
 */
export function getResponseDb(
  gains: EqGains,
  frequenciesHz: readonly number[],
  sampleRate: number,
): number[] {
  function warpFrequency(frequencyHz: number): number {
    return Math.tan((Math.PI * frequencyHz) / sampleRate);
  }

  const activeFilters = FILTERS.map(({ id, frequencyHz, getPowerGain }) => ({
    getPowerGain,
    amplitude: 10 ** (getFilterGainDb(gains, id) / 40),
    warpedFilterFrequency: warpFrequency(frequencyHz),
  })).filter(({ amplitude }) => amplitude !== 1);

  return frequenciesHz.map((frequencyHz) => {
    const warpedFrequency = warpFrequency(frequencyHz);
    let powerGain = 1;
    for (const { getPowerGain, amplitude, warpedFilterFrequency } of activeFilters) {
      powerGain *= getPowerGain(amplitude, warpedFrequency / warpedFilterFrequency);
    }
    return 10 * Math.log10(powerGain);
  });
}
