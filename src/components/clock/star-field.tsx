import times from 'lodash/times';
import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { STAR_COLOR } from '@/styles/night';

const STAR_COUNT = 22;

/** Returns a fixed, evenly scattered value in [0, 1) for each `index`. */
function getScatter(index: number, prime: number): number {
  return ((index + 1) ** 2 * Math.sqrt(prime)) % 1;
}

/** Stars for an Svg, in the rectangle from its origin to `width` and `height`. */
export function StarField({ width, height }: { width: number; height: number }): ReactElement {
  return (
    <G fill={STAR_COLOR}>
      {times(STAR_COUNT, (index) => (
        <Circle
          key={index}
          cx={width * getScatter(index, 2)}
          cy={height * getScatter(index, 3)}
          r={0.5 + 0.55 * getScatter(index, 5)}
          opacity={0.12 + 0.45 * getScatter(index, 7)}
        />
      ))}
    </G>
  );
}
