import range from 'lodash/range';
import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { getArcPath, getTickPath } from '@/components/ui/polar-geometry';
import { MAX_GAIN_DB } from '@/domain/equalizer/gains';
import { useTheme } from '@/hooks/use-theme';
import { getEqualizerColors } from '@/styles/equalizer-colors';

const MAX_DEGREES = 135;
const ARC_RADIUS = 41;

export const KNOB_SIZE = { width: 136, height: 108 };
export const KNOB_CENTER = { x: 68, y: 58 };
export const KNOB_CAP_RADIUS = 30;
export const KNOB_DEGREES_PER_DB = MAX_DEGREES / MAX_GAIN_DB;

const TRACK_PATH = getArcPath(KNOB_CENTER, ARC_RADIUS, -MAX_DEGREES, MAX_DEGREES);
const TICKS_PATH = range(-MAX_GAIN_DB, MAX_GAIN_DB + 1, 3)
  .map((gainDb) => getTickPath(KNOB_CENTER, 49, 52, gainDb * KNOB_DEGREES_PER_DB))
  .join('');

export function KnobFace({ gainDb }: { gainDb: number }): ReactElement {
  const theme = useTheme();
  const { colors } = theme;
  const { knobTop, knobBottom, controlShadow } = getEqualizerColors(theme);
  const gradientId = useId();
  const degrees = gainDb * KNOB_DEGREES_PER_DB;
  const fillPath = getArcPath(KNOB_CENTER, ARC_RADIUS, Math.min(0, degrees), Math.max(0, degrees));
  const cap = { cx: KNOB_CENTER.x, r: KNOB_CAP_RADIUS };
  return (
    <Svg aria-hidden {...KNOB_SIZE}>
      <Defs>
        <LinearGradient id={gradientId} x2={0} y2={1}>
          <Stop offset={0} stopColor={knobTop} />
          <Stop offset={1} stopColor={knobBottom} />
        </LinearGradient>
      </Defs>
      <Circle {...cap} cy={KNOB_CENTER.y + 2.5} fill={controlShadow} />
      <Circle {...cap} cy={KNOB_CENTER.y} fill={`url(#${gradientId})`} stroke={colors.border} />
      <G fill="none" strokeLinecap="round">
        <Path d={TICKS_PATH} stroke={colors.inactiveTick} strokeWidth={1.5} />
        <Path d={TRACK_PATH} stroke={colors.sliderTrack} strokeWidth={6} />
        {gainDb !== 0 && <Path d={fillPath} stroke={colors.accentFill} strokeWidth={6} />}
        <Path
          d={getTickPath(KNOB_CENTER, 13, 24, degrees)}
          stroke={colors.accentFill}
          strokeWidth={3.5}
        />
      </G>
    </Svg>
  );
}
