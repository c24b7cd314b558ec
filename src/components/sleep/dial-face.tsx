import { memo, type ReactElement, useId } from 'react';
import { Circle, ClipPath, Defs, Ellipse, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { StarField } from '@/components/clock/star-field';
import { useTheme } from '@/hooks/use-theme';
import { SLEEP_DIAL_COLORS } from '@/styles/night';

import { DIAL_CENTER, FACE_RADIUS } from './dial-geometry';

const DIAMETER = 2 * FACE_RADIUS;
const HORIZON_Y = FACE_RADIUS + 60;
const OUTLINE = { cx: FACE_RADIUS, cy: FACE_RADIUS, r: FACE_RADIUS };
const REFLECTION_WIDTHS = [38, 24, 10];

/** The sunset in the middle of the dial. */
export const DialFace = memo(function DialFace({ glowFill }: { glowFill: string }): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  return (
    <G transform={`translate(${DIAL_CENTER.x - FACE_RADIUS} ${DIAL_CENTER.y - FACE_RADIUS})`}>
      <Defs>
        <LinearGradient id={`${id}sky`} x2={0} y2={1}>
          <Stop offset={0} stopColor={SLEEP_DIAL_COLORS.skyTop} />
          <Stop offset={0.45} stopColor={SLEEP_DIAL_COLORS.skyMiddle} />
          <Stop offset={0.76} stopColor={SLEEP_DIAL_COLORS.skyBottom} />
        </LinearGradient>
        <LinearGradient id={`${id}sun`} x2={0} y2={1}>
          <Stop offset={0} stopColor={SLEEP_DIAL_COLORS.sunTop} />
          <Stop offset={0.55} stopColor={SLEEP_DIAL_COLORS.sunBottom} />
        </LinearGradient>
        <ClipPath id={`${id}outline`}>
          <Circle {...OUTLINE} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id}outline)`}>
        <Circle {...OUTLINE} fill={`url(#${id}sky)`} />
        <StarField width={DIAMETER} height={120} />
        <Ellipse cx={FACE_RADIUS} cy={HORIZON_Y} rx={104} ry={36} fill={glowFill} />
        <Circle cx={FACE_RADIUS} cy={HORIZON_Y + 3} r={23} fill={`url(#${id}sun)`} />
        <Rect
          y={HORIZON_Y}
          width={DIAMETER}
          height={DIAMETER - HORIZON_Y}
          fill={SLEEP_DIAL_COLORS.sea}
        />
        {REFLECTION_WIDTHS.map((width, index) => (
          <Rect
            key={width}
            x={FACE_RADIUS - width / 2}
            y={HORIZON_Y + 5 + index * 7}
            width={width}
            height={2.5}
            rx={1.25}
            fill={SLEEP_DIAL_COLORS.reflection}
            opacity={0.85 - index * 0.25}
          />
        ))}
      </G>
      <Circle {...OUTLINE} fill="none" stroke={colors.border} />
    </G>
  );
});
