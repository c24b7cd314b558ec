import times from 'lodash/times';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/use-theme';
import { GAPS, INSETS, RADII, SIZES } from '@/styles/metrics';

/** A read that ends within the delay shows no skeleton at all. */
const DELAYED_FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: 150,
  animationDuration: 150,
  animationFillMode: 'backwards',
} as const;

/** Has the height of the ListRow that replaces it. */
export function SkeletonRow({ hasArtwork = true }: { hasArtwork?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {hasArtwork && <View style={styles.artwork} />}
      <View style={styles.lines}>
        <View style={styles.line} />
        {hasArtwork && <View style={[styles.line, styles.shortLine]} />}
      </View>
    </View>
  );
}

export function SkeletonRows({ rowCount = 7 }: { rowCount?: number }): ReactElement {
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={DELAYED_FADE_IN}>
      {times(rowCount, (index) => (
        <SkeletonRow key={index} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: SIZES.rowArtwork,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.row,
    paddingHorizontal: INSETS.screen,
    paddingVertical: 7,
  },
  artwork: {
    width: SIZES.rowArtwork,
    height: SIZES.rowArtwork,
    borderRadius: RADII.artwork,
    backgroundColor: colors.controlBackground,
  },
  lines: { flex: 1, gap: 9 },
  line: {
    width: '62%',
    height: 12,
    borderRadius: RADII.capsule,
    backgroundColor: colors.controlBackground,
  },
  shortLine: { width: '38%', height: 10 },
}));
