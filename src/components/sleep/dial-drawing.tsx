import partition from 'lodash/partition';
import range from 'lodash/range';
import { type ReactElement, useId } from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
  Svg,
  Text,
} from 'react-native-svg';

import { getArcPath, getPolarPoint, getTickPath } from '@/components/ui/polar-geometry';
import { SLEEP_DURATION_RANGE_MIN } from '@/domain/sleep/sleep-timer';
import { useTheme } from '@/hooks/use-theme';
import { SLEEP_DIAL_COLORS } from '@/styles/night';
import { FONT_FAMILIES } from '@/styles/typography';

import { DialFace } from './dial-face';
import { ARC_RADIUS, DIAL_CENTER, DIAL_SIZE, getDialDegrees } from './dial-geometry';

const { minimum, maximum, step } = SLEEP_DURATION_RANGE_MIN;
const TICK_MINUTES = range(minimum, maximum + 1, step);
const LABELLED_MINUTES = [5, 30, 60, 90, 120, 150, 180];

function getTicksPath(tickMinutes: number[]): string {
  return tickMinutes
    .map((minutes) => {
      const outerRadius = LABELLED_MINUTES.includes(minutes) ? 149 : 145;
      return getTickPath(DIAL_CENTER, 141, outerRadius, getDialDegrees(minutes));
    })
    .join('');
}

function getArcPathTo(minutes: number): string {
  return getArcPath(DIAL_CENTER, ARC_RADIUS, getDialDegrees(minimum), getDialDegrees(minutes));
}

function DialScale({ durationMin }: { durationMin: number }): ReactElement {
  const { colors } = useTheme();
  const [activeTicks, inactiveTicks] = partition(TICK_MINUTES, (minutes) => minutes <= durationMin);
  return (
    <G strokeWidth={2} strokeLinecap="round">
      <Path d={getTicksPath(activeTicks)} stroke={colors.accentFill} />
      <Path d={getTicksPath(inactiveTicks)} stroke={colors.inactiveTick} />
      {LABELLED_MINUTES.map((minutes) => {
        const { x, y } = getPolarPoint(
          DIAL_CENTER,
          minutes < 100 ? 163 : 166,
          getDialDegrees(minutes),
        );
        const fill = minutes === durationMin ? colors.accentText : colors.tertiaryText;
        return (
          <Text
            key={minutes}
            x={x}
            y={y + 4}
            fill={fill}
            fontFamily={FONT_FAMILIES[600]}
            fontSize={12}
            textAnchor="middle"
          >
            {minutes}
          </Text>
        );
      })}
    </G>
  );
}

/** The dial without its thumb and value. */
export function DialDrawing({ durationMin }: { durationMin: number }): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const thumb = getPolarPoint(DIAL_CENTER, ARC_RADIUS, getDialDegrees(durationMin));
  return (
    <Svg aria-hidden {...DIAL_SIZE}>
      <Defs>
        <LinearGradient
          id={`${id}arc`}
          gradientUnits="userSpaceOnUse"
          x1={90}
          y1={280}
          x2={150}
          y2={60}
        >
          <Stop offset={0} stopColor={SLEEP_DIAL_COLORS.arcStart} />
          <Stop offset={0.5} stopColor={SLEEP_DIAL_COLORS.arcMiddle} />
          <Stop offset={1} stopColor={SLEEP_DIAL_COLORS.arcEnd} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={SLEEP_DIAL_COLORS.glow} stopOpacity={0.55} />
          <Stop offset={1} stopColor={SLEEP_DIAL_COLORS.glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <DialScale durationMin={durationMin} />
      <G fill="none" strokeWidth={24} strokeLinecap="round">
        <Path d={getArcPathTo(maximum)} stroke={colors.liftedBackground} />
        <Path d={getArcPathTo(durationMin)} stroke={`url(#${id}arc)`} />
      </G>
      <DialFace glowFill={`url(#${id}glow)`} />
      <Circle cx={thumb.x} cy={thumb.y} r={36} fill={`url(#${id}glow)`} />
    </Svg>
  );
}
