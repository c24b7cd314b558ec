import { nanoid } from 'nanoid/non-secure';

import { type EqGains, pickGains } from '@/domain/equalizer/gains';
import { getHeadphoneName, parseHeadphoneProfile } from '@/domain/equalizer/headphone-profile';
import { CUSTOM_PRESET, isPresetLocked } from '@/domain/equalizer/presets';
import {
  createUniquePresetName,
  MAX_USER_PRESET_COUNT,
  type UserPreset,
  getPresetNameError,
} from '@/domain/equalizer/user-presets';
import { cleanText } from '@/domain/text/normalize';
import type { EntitlementStore } from '@/stores/premium/entitlement-store';
import type { StoreContext } from '@/stores/store-context';
import { type FileResult, importTextFile } from '@/stores/text-file-actions';

import { type EqualizerStateAccess, findPreset, getCustomChanges } from './equalizer-state';

const PRESET_LIMIT_MESSAGE = `You can keep ${MAX_USER_PRESET_COUNT} presets. Delete one to add another.`;

export interface PresetActions {
  /** Also switches the equalizer on. Does nothing if the preset is locked. */
  selectPreset(presetId: string): void;
  /** Saves the present gains. Returns a message for the user if it refuses, and otherwise null. */
  savePreset(name: string): string | null;
  /** Returns a message for the user if it refuses, and otherwise null. */
  renamePreset(presetId: string, name: string): string | null;
  /** Deleting the active preset keeps its gains as Custom, so the sound does not change. */
  deletePreset(presetId: string): void;
  /** Opens the system picker, then saves and selects the profile that the user chooses. */
  importHeadphoneProfile(): Promise<FileResult<void>>;
}

export function createPresetActions(
  context: StoreContext,
  entitlementStore: EntitlementStore,
  { getState, setState }: EqualizerStateAccess,
): PresetActions {
  const { showToast } = context.toastStore.getState();

  function isPresetLimitReached(): boolean {
    return getState().userPresets.length >= MAX_USER_PRESET_COUNT;
  }

  function selectPreset(presetId: string): void {
    const preset = findPreset(getState(), presetId);
    if (!preset || isPresetLocked(presetId, entitlementStore.getState().premium)) return;
    setState({ ...pickGains(preset), enabled: true, activePresetId: presetId, draggedGains: null });
  }

  function addPreset(name: string, gains: EqGains): UserPreset {
    const preset: UserPreset = { id: nanoid(), name, builtIn: false, ...pickGains(gains) };
    setState({ userPresets: [...getState().userPresets, preset] });
    showToast(`Saved “${name}”`);
    return preset;
  }

  return {
    selectPreset,

    savePreset(name) {
      if (isPresetLimitReached()) return PRESET_LIMIT_MESSAGE;
      const { activePresetId, customGains, userPresets } = getState();
      const errorMessage = getPresetNameError(name, userPresets);
      if (errorMessage) return errorMessage;
      setState({
        activePresetId: addPreset(cleanText(name), getState()).id,
        customGains: activePresetId === CUSTOM_PRESET.id ? null : customGains,
      });
      return null;
    },

    renamePreset(presetId, name) {
      const { userPresets } = getState();
      const otherPresets = userPresets.filter(({ id }) => id !== presetId);
      const errorMessage = getPresetNameError(name, otherPresets);
      if (errorMessage) return errorMessage;
      setState({
        userPresets: userPresets.map((preset) =>
          preset.id === presetId ? { ...preset, name: cleanText(name) } : preset,
        ),
      });
      return null;
    },

    deletePreset(presetId) {
      const state = getState();
      if (state.activePresetId === presetId) setState(getCustomChanges(state));
      setState({ userPresets: state.userPresets.filter(({ id }) => id !== presetId) });
      showToast('Preset deleted');
    },

    async importHeadphoneProfile() {
      if (isPresetLimitReached()) return { outcome: 'failed', message: PRESET_LIMIT_MESSAGE };
      return importTextFile(context, (text, fileName) => {
        const gains = parseHeadphoneProfile(text);
        const name = createUniquePresetName(getHeadphoneName(fileName), getState().userPresets);
        selectPreset(addPreset(name, gains).id);
      });
    },
  };
}
