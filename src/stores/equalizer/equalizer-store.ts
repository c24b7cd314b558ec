import { createStore, type StoreApi } from 'zustand/vanilla';

import { type FilterId, getFilterGainDb, replaceFilterGain } from '@/domain/equalizer/gains';
import { isPresetLocked } from '@/domain/equalizer/presets';
import { persistStore } from '@/stores/persist-store';
import type { EntitlementStore } from '@/stores/premium/entitlement-store';
import type { StoreContext } from '@/stores/store-context';

import {
  eqSettingsSchema,
  type EqualizerState,
  getCustomChanges,
  getDisplayedGains,
  INITIAL_EQUALIZER_STATE,
} from './equalizer-state';
import { createPresetActions, type PresetActions } from './preset-actions';

export interface EqualizerStoreState extends EqualizerState, PresetActions {
  setEnabled(enabled: boolean): void;
  /** Makes `gainDb` audible without storing it. Also switches the equalizer on. */
  previewGain(filterId: FilterId, gainDb: number): void;
  /** Stores the previewed gains as Custom. */
  commitGains(): void;
  /** Turns an active preset that has become locked into Custom, so the sound does not change. */
  deactivateLockedPreset(): void;
}

export type EqualizerStore = StoreApi<EqualizerStoreState>;

export function createEqualizerStore(
  context: StoreContext,
  entitlementStore: EntitlementStore,
): Promise<EqualizerStore> {
  const store = createStore<EqualizerStoreState>((setState, getState) => ({
    ...INITIAL_EQUALIZER_STATE,
    ...createPresetActions(context, entitlementStore, { getState, setState }),

    setEnabled: (enabled) => setState({ enabled }),

    previewGain(filterId, gainDb) {
      const gains = getDisplayedGains(getState());
      if (gainDb === getFilterGainDb(gains, filterId)) return;
      setState({ enabled: true, draggedGains: replaceFilterGain(gains, filterId, gainDb) });
    },

    commitGains() {
      const { draggedGains } = getState();
      if (draggedGains) setState(getCustomChanges(draggedGains));
    },

    deactivateLockedPreset() {
      const state = getState();
      if (!isPresetLocked(state.activePresetId, entitlementStore.getState().premium)) return;
      setState(getCustomChanges(state));
    },
  }));
  return persistStore(context, store, {
    key: 'equalizer',
    version: 1,
    schema: eqSettingsSchema,
    label: 'equalizer settings',
  });
}
