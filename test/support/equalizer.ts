import type { EqGains } from '@/domain/equalizer/gains';
import type { AppStores } from '@/stores/app-stores';

export const MAXIMUM_GAINS: EqGains = { bands: Array(10).fill(12), bass: 12, treble: 12 };

/** `bands` starts at 31 Hz, and may be an object keyed by band index. The other gains are 0 dB. */
export function createGains({ bands = {}, bass = 0, treble = 0 } = {}): EqGains {
  return { bands: Object.assign(Array(10).fill(0), bands), bass, treble };
}

/** Moves every control to `gains` and releases it. */
export function setGains({ equalizerStore }: Pick<AppStores, 'equalizerStore'>, gains: EqGains) {
  const { previewGain, commitGains } = equalizerStore.getState();
  gains.bands.forEach((gainDb, bandIndex) => previewGain(bandIndex, gainDb));
  previewGain('bass', gains.bass);
  previewGain('treble', gains.treble);
  commitGains();
}
