import range from 'lodash/range';
import { type ReactElement, useId } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Svg,
} from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import { SUN_COLORS } from '@/styles/gradients';

import { getTickPath } from './polar-geometry';

const WIDTH = 300;
const HEIGHT = 196;
const CENTER = { x: 150, y: 124 };
const HORIZON_Y = 144;
const POINTER_DEGREES = 45;
const TICK_DEGREES = range(-90, 91, 7.5);
const REFLECTION_WIDTHS = [104, 68, 32];

function getTicksPath(tickDegrees: number[]): string {
  return tickDegrees
    .map((degrees) => getTickPath(CENTER, 82, degrees % 45 === 0 ? 97 : 89, degrees))
    .join('');
}

const ACTIVE_TICKS = getTicksPath(TICK_DEGREES.filter((degrees) => degrees < POINTER_DEGREES));
const INACTIVE_TICKS = getTicksPath(TICK_DEGREES.filter((degrees) => degrees > POINTER_DEGREES));

/** The app's emblem: a setting sun drawn as a dial. */
export function SunIllustration({ scale = 1 }: { scale?: number }): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  return (
    <Svg
      aria-hidden
      width={WIDTH * scale}
      height={HEIGHT * scale}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Defs>
        <LinearGradient id={`${id}sun`} x2={0} y2={1}>
          <Stop offset={0} stopColor={SUN_COLORS.top} />
          <Stop offset={0.35} stopColor={SUN_COLORS.middle} />
          <Stop offset={0.7} stopColor={SUN_COLORS.bottom} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0.3} stopColor={SUN_COLORS.glow} stopOpacity={0.3} />
          <Stop offset={1} stopColor={SUN_COLORS.glow} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}horizon`}>
          <Stop offset={0} stopColor={SUN_COLORS.reflection} stopOpacity={0} />
          <Stop offset={0.5} stopColor={SUN_COLORS.reflection} />
          <Stop offset={1} stopColor={SUN_COLORS.reflection} stopOpacity={0} />
        </LinearGradient>
        <ClipPath id={`${id}sky`}>
          <Rect width={WIDTH} height={HORIZON_Y} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id}sky)`} strokeLinecap="round" strokeWidth={2.5}>
        <Circle cx={CENTER.x} cy={CENTER.y} r={124} fill={`url(#${id}glow)`} />
        <Path d={ACTIVE_TICKS} stroke={colors.accentFill} />
        <Path d={INACTIVE_TICKS} stroke={colors.inactiveTick} />
        <Path
          d={getTickPath(CENTER, 82, 106, POINTER_DEGREES)}
          stroke={colors.accentFill}
          strokeWidth={4}
        />
        <Circle cx={CENTER.x} cy={CENTER.y} r={64} fill={`url(#${id}sun)`} />
        <Path
          d={getTickPath(CENTER, 26, 50, POINTER_DEGREES)}
          stroke={colors.screenBackground}
          strokeWidth={8}
        />
      </G>
      <Rect y={HORIZON_Y - 0.5} width={WIDTH} height={1.5} fill={`url(#${id}horizon)`} />
      {REFLECTION_WIDTHS.map((width, index) => (
        <Rect
          key={width}
          x={CENTER.x - width / 2}
          y={155 + index * 14}
          width={width}
          height={5}
          rx={2.5}
          fill={SUN_COLORS.reflection}
          opacity={0.85 - index * 0.27}
        />
      ))}
    </Svg>
  );
}
