import { router } from 'expo-router';

import { triggerHaptic } from '@/components/ui/haptics';
import { type EqPreset, isPresetLocked } from '@/domain/equalizer/presets';
import { useStores, useStoreState } from '@/hooks/use-app';
import { listOwnPresets } from '@/stores/equalizer/equalizer-state';

interface Presets {
  ownPresets: EqPreset[];
  activePresetId: string;
  isLocked(presetId: string): boolean;
  /** Selects the preset, or opens the premium sheet if it is locked. */
  choosePreset(presetId: string): void;
}

/** Does not render during a drag. */
export function usePresets(): Presets {
  const { selectPreset } = useStores().equalizerStore.getState();
  const activePresetId = useStoreState('equalizerStore', (state) => state.activePresetId);
  const customGains = useStoreState('equalizerStore', (state) => state.customGains);
  const userPresets = useStoreState('equalizerStore', (state) => state.userPresets);
  const hasPremium = useStoreState('entitlementStore', (state) => state.premium);
  return {
    ownPresets: listOwnPresets({ customGains, userPresets }),
    activePresetId,
    isLocked: (presetId) => isPresetLocked(presetId, hasPremium),
    choosePreset(presetId) {
      if (isPresetLocked(presetId, hasPremium)) return router.push('/premium');
      triggerHaptic();
      selectPreset(presetId);
    },
  };
}

export function openPresetMenu(presetId: string): void {
  router.push({ pathname: '/preset-menu', params: { presetId } });
}

export function getPresetAccessibilityLabel(name: string, isLocked: boolean): string {
  return isLocked ? `${name}, needs Premium` : name;
}
