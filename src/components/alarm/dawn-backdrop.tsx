import { LinearGradient as GradientView } from 'expo-linear-gradient';
import partition from 'lodash/partition';
import range from 'lodash/range';
import { type ReactElement, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { StarField } from '@/components/clock/star-field';
import { getTickPath } from '@/components/ui/polar-geometry';
import { RADII } from '@/styles/metrics';
import { DAWN_COLORS, DAWN_SEA, DAWN_SKY } from '@/styles/night';

const SKY_HEIGHT_FRACTION = 0.663;
/** The sky height at which the sun is drawn at full size. */
const REFERENCE_SKY_HEIGHT = 560;
const SUN_CENTER = { x: 0, y: -15 };
const REFLECTION_WIDTHS = [132, 88, 44];

const [LONG_RAY_DEGREES, SHORT_RAY_DEGREES] = partition(
  range(-90, 91, 7.5),
  (degrees) => degrees % 45 === 0,
);

function getRaysPath(rayDegrees: number[], outerRadius: number): string {
  return rayDegrees.map((degrees) => getTickPath(SUN_CENTER, 104, outerRadius, degrees)).join('');
}

/** Its origin is the middle of the horizon. */
function RisingSun(): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={`${id}sun`} x2={0} y2={1}>
          <Stop offset={0} stopColor={DAWN_COLORS.sunTop} />
          <Stop offset={0.6} stopColor={DAWN_COLORS.sunBottom} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={DAWN_COLORS.glow} stopOpacity={0.6} />
          <Stop offset={1} stopColor={DAWN_COLORS.glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cy={SUN_CENTER.y} r={210} fill={`url(#${id}glow)`} />
      <G stroke={DAWN_COLORS.ray} strokeWidth={2.5} strokeLinecap="round">
        <Path d={getRaysPath(LONG_RAY_DEGREES, 126)} />
        <Path d={getRaysPath(SHORT_RAY_DEGREES, 113)} opacity={0.65} />
      </G>
      <Circle cy={SUN_CENTER.y} r={82} fill={`url(#${id}sun)`} />
    </>
  );
}

export function DawnBackdrop(): ReactElement {
  const { width, height } = useWindowDimensions();
  const skyHeight = Math.round(height * SKY_HEIGHT_FRACTION);
  const scale = Math.min(1, skyHeight / REFERENCE_SKY_HEIGHT);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <GradientView {...DAWN_SKY}>
        <Svg width={width} height={skyHeight}>
          <StarField width={width} height={skyHeight / 2.5} />
          <G transform={`translate(${width / 2} ${skyHeight}) scale(${scale})`}>
            <RisingSun />
          </G>
        </Svg>
      </GradientView>
      <GradientView {...DAWN_SEA} style={styles.sea}>
        {REFLECTION_WIDTHS.map((reflectionWidth, index) => (
          <View
            key={reflectionWidth}
            style={[
              styles.reflection,
              {
                width: reflectionWidth * scale,
                marginTop: 11 * scale,
                opacity: 0.85 - index * 0.28,
              },
            ]}
          />
        ))}
      </GradientView>
    </View>
  );
}

const styles = StyleSheet.create({
  sea: { flex: 1, alignItems: 'center' },
  reflection: { height: 5, borderRadius: RADII.capsule, backgroundColor: DAWN_COLORS.reflection },
});
