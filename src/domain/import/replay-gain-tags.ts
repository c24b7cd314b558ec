import type { ReplayGain } from '@/domain/track';

const MAX_GAIN_DB = 60;
/** Lossy audio can exceed full scale, but a value above this is on an integer scale. */
const MAX_PEAK = 10;
const R128_STEPS_PER_DB = 256;
/** Opus gains lead to -23 LUFS, and ReplayGain to -18 LUFS. */
const R128_REFERENCE_OFFSET_DB = 5;

/** Returns NaN unless `text` starts with a number. Some taggers write a decimal comma. */
function parseNumber(text = ''): number {
  return Number.parseFloat(text.replace(',', '.').replace('−', '-'));
}

/** `getTag` takes an upper-case name. A value that is missing or implausible becomes null. */
export function interpretReplayGain(getTag: (name: string) => string | undefined): ReplayGain {
  function getGainDb(scope: 'TRACK' | 'ALBUM'): number | null {
    const gainsDb = [
      parseNumber(getTag(`R128_${scope}_GAIN`)) / R128_STEPS_PER_DB + R128_REFERENCE_OFFSET_DB,
      parseNumber(getTag(`REPLAYGAIN_${scope}_GAIN`)),
    ];
    return gainsDb.find((gainDb) => Math.abs(gainDb) <= MAX_GAIN_DB) ?? null;
  }

  function getPeak(scope: 'TRACK' | 'ALBUM'): number | null {
    const peak = parseNumber(getTag(`REPLAYGAIN_${scope}_PEAK`));
    return peak > 0 && peak <= MAX_PEAK ? peak : null;
  }

  return {
    trackGainDb: getGainDb('TRACK'),
    trackPeak: getPeak('TRACK'),
    albumGainDb: getGainDb('ALBUM'),
    albumPeak: getPeak('ALBUM'),
  };
}
