import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAPS, SIZES } from '@/styles/metrics';

import { useStoreState } from './use-app';

// The iOS home indicator occupies only the lower part of its inset. Android's buttons fill theirs.
const BOTTOM_INSET_ADJUSTMENT = Platform.OS === 'android' ? 6 : -12;
const MIN_BOTTOM_OFFSET = 10;
const CONTENT_GAP = 16;

export interface BarLayout {
  /** From the bottom of the screen to the tab bar. */
  bottomOffset: number;
  /** The padding that lets a list's last row scroll clear of the floating bars. */
  contentPadding: number;
}

export function useBarLayout(): BarLayout {
  const insets = useSafeAreaInsets();
  const hasQueue = useStoreState('playerStore', (state) => state.items.length > 0);
  const bottomOffset = Math.max(insets.bottom + BOTTOM_INSET_ADJUSTMENT, MIN_BOTTOM_OFFSET);
  const playbackBarHeight = hasQueue ? SIZES.playbackBar + GAPS.chip : 0;
  return {
    bottomOffset,
    contentPadding: bottomOffset + SIZES.tabBar + playbackBarHeight + CONTENT_GAP,
  };
}
