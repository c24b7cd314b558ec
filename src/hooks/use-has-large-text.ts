import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/styles/metrics';

/** True if the phone's text size is too large for two labels to share a line. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
