import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/use-theme';
import { RADII } from '@/styles/metrics';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = clamp(progress * 100, 0, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 8,
    borderRadius: RADII.capsule,
    overflow: 'hidden',
    backgroundColor: colors.sliderTrack,
  },
  fill: { height: '100%', borderRadius: RADII.capsule, backgroundColor: colors.accentFill },
}));
