import partition from 'lodash/partition';
import range from 'lodash/range';
import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { getTickPath } from '@/components/ui/polar-geometry';
import { PREMIUM_SUN_COLORS as COLORS } from '@/styles/premium';

const WIDTH = 350;
const HEIGHT = 216;
const CENTER = { x: WIDTH / 2, y: HEIGHT };

/** x, y, radius and opacity. */
const STARS = [
  [62, 4, 1, 0.75],
  [89, 3, 0.75, 0.4],
  [145, 9, 1, 0.7],
  [251, 10, 1.1, 0.7],
  [258, 6, 0.7, 0.35],
  [27, 30, 0.9, 0.5],
  [318, 22, 0.8, 0.45],
  [16, 62, 0.7, 0.35],
  [72, 91, 0.7, 0.35],
  [111, 92, 0.85, 0.25],
  [264, 89, 1, 0.25],
  [335, 101, 0.85, 0.2],
  [30, 115, 0.8, 0.25],
] as const;

const [MAJOR_TICK_DEGREES, MINOR_TICK_DEGREES] = partition(
  range(-82.5, 83, 7.5),
  (degrees) => degrees % 45 === 0,
);
const MAJOR_TICKS = MAJOR_TICK_DEGREES.map((degrees) => getTickPath(CENTER, 80, 94, degrees));
const MINOR_TICKS = MINOR_TICK_DEGREES.map((degrees) => getTickPath(CENTER, 80, 88, degrees));

/** Stars and a sun dial that fill their parent, with the sun on its bottom edge. */
export function PremiumIllustration(): ReactElement {
  const id = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMax meet"
    >
      <Defs>
        <LinearGradient id={`${id}sun`} x2={0} y2={1}>
          <Stop offset={0} stopColor={COLORS.top} />
          <Stop offset={0.5} stopColor={COLORS.bottom} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={COLORS.bottom} stopOpacity={0.53} />
          <Stop offset={1} stopColor={COLORS.bottom} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {STARS.map(([x, y, radius, opacity]) => (
        <Circle key={x} cx={x} cy={y} r={radius} opacity={opacity} fill={COLORS.star} />
      ))}
      <Circle cx={CENTER.x} cy={CENTER.y} r={130} fill={`url(#${id}glow)`} />
      <Circle cx={CENTER.x} cy={CENTER.y} r={62} fill={`url(#${id}sun)`} />
      <G strokeLinecap="round" strokeWidth={2.5} stroke={COLORS.tick}>
        <Path d={MAJOR_TICKS.join('')} />
        <Path d={MINOR_TICKS.join('')} opacity={0.65} />
        <Path d={getTickPath(CENTER, 26, 48, 45)} stroke={COLORS.pointer} strokeWidth={8} />
      </G>
    </Svg>
  );
}
