import { type EqGains, FLAT_GAINS } from './gains';

export interface EqPreset extends EqGains {
  id: string;
  name: string;
  builtIn: boolean;
}

function createPreset(id: string, name: string, gains: Partial<EqGains>): EqPreset {
  return { id, name, builtIn: true, ...FLAT_GAINS, ...gains };
}

export const FLAT_PRESET = createPreset('flat', 'Flat', FLAT_GAINS);

/** Stands for gains that the user has set but not saved. */
export const CUSTOM_PRESET = createPreset('custom', 'Custom', FLAT_GAINS);

export const FREE_PRESETS = [
  FLAT_PRESET,
  createPreset('bass-boost', 'Bass Boost', { bands: [0, 1, 2, 0, 0, 0, 0, 0, 0, 0], bass: 5 }),
  createPreset('treble-boost', 'Treble Boost', {
    bands: [0, 0, 0, 0, 0, 0, 0, 2, 1, 0],
    treble: 4,
  }),
  createPreset('vocal', 'Vocal', { bands: [-3, -2, -1, 0, 1, 3, 3, 2, 0, -1] }),
  createPreset('rock', 'Rock', { bands: [3, 3, 2, -1, -2, -1, 1, 3, 3, 2] }),
  createPreset('pop', 'Pop', { bands: [0, 2, 1, 0, 1, 2, 2, 1, 2, 1] }),
  createPreset('jazz', 'Jazz', { bands: [2, 2, 1, 1, -1, -1, 0, 1, 2, 2] }),
  createPreset('classical', 'Classical', { bands: [2, 2, 1, 0, 0, 0, -1, 0, 1, 3] }),
];

export const PREMIUM_PRESETS = [
  createPreset('vinyl', 'Vinyl', { bands: [-3, 1, 3, 2, 1, 0, -1, -1, 0, -3], treble: -3 }),
  createPreset('hall', 'Hall', { bands: [3, 3, 2, 1, 0, -1, -3, -2, 1, 2] }),
  createPreset('deep-club', 'Deep Club', { bands: [4, 4, 0, -2, -2, 0, 0, 1, 2, 1], bass: 3 }),
  createPreset('electronic', 'Electronic', { bands: [4, 4, 1, -1, -2, 1, 0, 1, 3, 4] }),
  createPreset('acoustic', 'Acoustic', { bands: [0, 1, 2, 1, -1, 0, 2, 3, 2, 1] }),
  createPreset('spoken-word', 'Spoken Word', {
    bands: [-6, -2, 0, 0, 1, 2, 4, 3, -1, -4],
    bass: -3,
  }),
  createPreset('small-speaker', 'Small Speaker', { bands: [-9, -4, 3, 4, 2, 0, -1, -2, 1, 1] }),
  createPreset('bedtime', 'Bedtime', { bands: [-5, -2, 1, 1, 0, 0, -2, -4, -2, 0], treble: -6 }),
];

export function isPresetLocked(presetId: string, hasPremium: boolean): boolean {
  return !hasPremium && PREMIUM_PRESETS.some(({ id }) => id === presetId);
}
