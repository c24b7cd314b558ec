import times from 'lodash/times';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { getTickPath } from '@/components/ui/polar-geometry';
import { useTheme } from '@/hooks/use-theme';

export const RING_SIZE = 340;

const CENTER = { x: RING_SIZE / 2, y: RING_SIZE / 2 };
const OUTER_RADIUS = 167;
const DEGREES_PER_MINUTE = 6;
const MIN_ELAPSED_OPACITY = 0.35;

/** Sixty ticks that brighten towards the current minute. */
export const MinuteRing = memo(function MinuteRing({ minute }: { minute: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${RING_SIZE} ${RING_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      <G strokeWidth={2} strokeLinecap="round">
        {times(60, (tickMinute) => {
          const isElapsed = tickMinute < minute;
          const innerRadius = tickMinute % 5 === 0 ? 155 : 161;
          return (
            <Path
              key={tickMinute}
              d={getTickPath(CENTER, innerRadius, OUTER_RADIUS, tickMinute * DEGREES_PER_MINUTE)}
              stroke={isElapsed ? colors.primaryText : colors.inactiveTick}
              opacity={isElapsed ? Math.max(MIN_ELAPSED_OPACITY, tickMinute / minute) : 1}
            />
          );
        })}
        <Path
          d={getTickPath(CENTER, 146, OUTER_RADIUS, minute * DEGREES_PER_MINUTE)}
          stroke={colors.primaryText}
          strokeWidth={3.5}
        />
      </G>
    </Svg>
  );
});
