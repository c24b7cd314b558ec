import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { BAND_FREQUENCIES_HZ } from '@/domain/equalizer/filters';
import { useStoreState } from '@/hooks/use-app';
import { useTheme } from '@/hooks/use-theme';
import { getDisplayedGains } from '@/stores/equalizer/equalizer-state';
import { getEqualizerColors } from '@/styles/equalizer-colors';

import { AXIS_WIDTH, getColumnX } from './band-layout';
import {
  CURVE_BOTTOM_Y,
  CURVE_HEIGHT,
  CURVE_TOP_Y,
  CURVE_VIEW_BOX,
  CURVE_ZERO_Y,
  getCurvePaths,
} from './curve-paths';

const ZERO_LINE_PATH = `M0,${CURVE_ZERO_Y}H${AXIS_WIDTH}`;
const GRID_PATH = BAND_FREQUENCIES_HZ.map(
  (_, bandIndex) => `M${getColumnX(bandIndex)},${CURVE_TOP_Y}V${CURVE_BOTTOM_Y}`,
).join('');

/** The only part of the drawing that renders during a drag. */
function CurvePaths({ gradientId }: { gradientId: string }): ReactElement {
  const { colors } = useTheme();
  const gains = useStoreState('equalizerStore', useShallow(getDisplayedGains));
  const { linePath, areaPath } = getCurvePaths(gains);
  return (
    <>
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accentFill}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </>
  );
}

/** The combined response of the bands and shelves, aligned with the sliders beneath it. */
export function ResponseCurve(): ReactElement {
  const theme = useTheme();
  const { curveFill } = getEqualizerColors(theme);
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={CURVE_HEIGHT}
      viewBox={CURVE_VIEW_BOX}
      preserveAspectRatio="none"
    >
      <Defs>
        <LinearGradient id={gradientId} x2={0} y2={1}>
          <Stop offset={0} stopColor={curveFill} stopOpacity={0.5} />
          <Stop offset={1} stopColor={curveFill} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={GRID_PATH} stroke={theme.colors.border} />
      <Path d={ZERO_LINE_PATH} stroke={theme.colors.inactiveTick} strokeDasharray={[2, 4]} />
      <CurvePaths gradientId={gradientId} />
    </Svg>
  );
}
