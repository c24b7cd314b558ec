import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/use-theme';
import { RADII } from '@/styles/metrics';

const BAR_HEIGHTS = [9, 16, 6, 12];

/** Marks the row that is playing. */
export function PlayingIndicator(): ReactElement {
  const styles = useStyles();
  return (
    <View role="img" aria-label="Current song" style={styles.indicator}>
      {BAR_HEIGHTS.map((height) => (
        <View key={height} style={[styles.bar, { height }]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  indicator: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: RADII.capsule, backgroundColor: colors.accentFill },
}));
