import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

interface ProgressRingProps {
  size: number;
  /** From 0 to 1. */
  progress: number;
  strokeWidth?: number;
}

export function ProgressRing({ size, progress, strokeWidth = 2 }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <Svg aria-hidden width={size} height={size} style={styles.ring}>
      <Circle {...circle} stroke={colors.sliderTrack} />
      <Circle
        {...circle}
        stroke={colors.accentFill}
        strokeDasharray={[clamp(progress, 0, 1) * circumference, circumference]}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { transform: [{ rotate: '-90deg' }] },
});
