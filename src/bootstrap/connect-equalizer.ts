import throttle from 'lodash/throttle';
import { shallow } from 'zustand/vanilla/shallow';

import type { EqGains } from '@/domain/equalizer/gains';
import { bypassesEffects } from '@/domain/media';
import { rampEqualizerGains, setEqualizerGains } from '@/services/audio/equalizer-nodes';
import type { AppStores } from '@/stores/app-stores';
import { getAppliedGains } from '@/stores/equalizer/equalizer-state';
import type { PlayerState } from '@/stores/player/player-state';
import type { StoreContext } from '@/stores/store-context';

// Keeps a burst of touch events from filling an AudioParam's queue between two renders. Only a
// touch changes the gains, so the JavaScript timer behind this interval runs in the foreground.
const MIN_RAMP_INTERVAL_MS = 30;

function isEqualizerAudible({ status, currentMedia }: PlayerState): boolean {
  return status === 'playing' && currentMedia !== null && !bypassesEffects(currentMedia);
}

/** Keeps the audio graph's filters at the equalizer's gains, and its preset within the plan. */
export function connectEqualizer(
  { audioGraph: { context, equalizer } }: StoreContext,
  { entitlementStore, equalizerStore, playerStore }: AppStores,
): void {
  const rampGains = throttle(rampEqualizerGains, MIN_RAMP_INTERVAL_MS);

  function applyGains(gains: EqGains): void {
    if (isEqualizerAudible(playerStore.getState())) {
      rampGains(context, equalizer, gains);
    } else {
      rampGains.cancel();
      setEqualizerGains(context, equalizer, gains);
    }
  }

  applyGains(getAppliedGains(equalizerStore.getState()));
  equalizerStore.subscribe((state, previousState) => {
    const gains = getAppliedGains(state);
    if (!shallow(gains, getAppliedGains(previousState))) applyGains(gains);
  });

  const { deactivateLockedPreset } = equalizerStore.getState();
  deactivateLockedPreset();
  entitlementStore.subscribe(deactivateLockedPreset);
}
