import * as z from 'zod';

import { type EqGains, eqGainsSchema, FLAT_GAINS, pickGains } from '@/domain/equalizer/gains';
import {
  CUSTOM_PRESET,
  type EqPreset,
  FLAT_PRESET,
  FREE_PRESETS,
  PREMIUM_PRESETS,
} from '@/domain/equalizer/presets';
import { userPresetsSchema } from '@/domain/equalizer/user-presets';

export const eqSettingsSchema = eqGainsSchema.extend({
  enabled: z.boolean(),
  activePresetId: z.string(),
  /** The last unsaved gains, so that trying a preset does not lose them. */
  customGains: eqGainsSchema.nullable(),
  userPresets: userPresetsSchema,
});

export type EqSettings = z.infer<typeof eqSettingsSchema>;

export interface EqualizerState extends EqSettings {
  /** Overrides the gains during a drag. It is not stored, so a drag is saved once, when it ends. */
  draggedGains: EqGains | null;
}

export interface EqualizerStateAccess {
  getState(): EqualizerState;
  setState(changes: Partial<EqualizerState>): void;
}

export const INITIAL_EQUALIZER_STATE: EqualizerState = {
  ...FLAT_GAINS,
  enabled: true,
  activePresetId: FLAT_PRESET.id,
  customGains: null,
  userPresets: [],
  draggedGains: null,
};

/** The gains that the controls show. The result is a new object, so compare it shallowly. */
export function getDisplayedGains(state: EqualizerState): EqGains {
  return pickGains(state.draggedGains ?? state);
}

/** The gains that the filters apply. The result is a new object, so compare it shallowly. */
export function getAppliedGains(state: EqualizerState): EqGains {
  return state.enabled ? getDisplayedGains(state) : FLAT_GAINS;
}

type PresetSources = Pick<EqSettings, 'customGains' | 'userPresets'>;

/** Returns Custom, if there are unsaved gains, and then the saved presets. */
export function listOwnPresets({ customGains, userPresets }: PresetSources): EqPreset[] {
  return customGains ? [{ ...CUSTOM_PRESET, ...customGains }, ...userPresets] : userPresets;
}

function listPresets(sources: PresetSources): EqPreset[] {
  return [...listOwnPresets(sources), ...FREE_PRESETS, ...PREMIUM_PRESETS];
}

export function findPreset(sources: PresetSources, presetId: string): EqPreset | undefined {
  return listPresets(sources).find(({ id }) => id === presetId);
}

export function getActivePresetName(state: EqualizerState): string {
  const preset = state.draggedGains ? undefined : findPreset(state, state.activePresetId);
  return (preset ?? CUSTOM_PRESET).name;
}

/** Returns the changes that make `gains` the active Custom preset. */
export function getCustomChanges(gains: EqGains): Partial<EqualizerState> {
  const customGains = pickGains(gains);
  return { ...customGains, customGains, activePresetId: CUSTOM_PRESET.id, draggedGains: null };
}
