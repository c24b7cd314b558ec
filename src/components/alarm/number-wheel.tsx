import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getAdjustableProps } from '@/components/ui/adjustable-props';
import { AppText } from '@/components/ui/app-text';
import { TEXT_STYLES } from '@/styles/typography';

import { getRowValue, useWheelMotion, WHEEL_HEIGHT } from './use-wheel-motion';

/** More rows than are visible, because React learns of the centre row after the animation does. */
const RENDERED_ROW_OFFSETS = range(-5, 6);

/** The appearance of a row at each distance from the centre. */
const ROW_DISTANCES = [0, 1, 2, 3];
const ROW_OFFSETS_Y = [0, 50, 79, 92];
const ROW_SCALES_X = [1, 0.62, 0.62, 0.62];
const ROW_SCALES_Y = [1, 0.53, 0.31, 0.05];
const ROW_OPACITIES = [1, 1, 0.3, 0];

interface WheelRowProps {
  row: number;
  position: SharedValue<number>;
  isCentered: boolean;
  text: string;
}

function WheelRow({ row, position, isCentered, text }: WheelRowProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const offset = row - position.get();
    const interpolateByDistance = (values: number[]): number =>
      interpolate(Math.abs(offset), ROW_DISTANCES, values, 'clamp');
    return {
      opacity: interpolateByDistance(ROW_OPACITIES),
      transform: [
        { translateY: Math.sign(offset) * interpolateByDistance(ROW_OFFSETS_Y) },
        { scaleX: interpolateByDistance(ROW_SCALES_X) },
        { scaleY: interpolateByDistance(ROW_SCALES_Y) },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.row, animatedStyle]}>
      <AppText
        variant="wheelSelected"
        color={isCentered ? 'primaryText' : 'tertiaryText'}
        isTabular
        allowFontScaling={false}
        style={!isCentered && styles.neighbour}
      >
        {text}
      </AppText>
    </Animated.View>
  );
}

interface NumberWheelProps {
  label: string;
  /** From 0 to `valueCount` - 1. The wheel wraps around. */
  value: number;
  valueCount: number;
  formatValue(value: number): string;
  onChange(value: number): void;
}

export function NumberWheel({
  label,
  value,
  valueCount,
  formatValue,
  onChange,
}: NumberWheelProps): ReactElement {
  const { position, centerRow, gesture } = useWheelMotion(value, valueCount, onChange);
  const accessibilityProps = getAdjustableProps({
    label,
    value,
    valueText: formatValue(value),
    minimum: 0,
    maximum: valueCount - 1,
    step: 1,
    onChange,
  });
  return (
    <GestureDetector gesture={gesture}>
      <View {...accessibilityProps} style={styles.wheel}>
        {RENDERED_ROW_OFFSETS.map((offset) => (
          <WheelRow
            key={centerRow + offset}
            row={centerRow + offset}
            position={position}
            isCentered={offset === 0}
            text={formatValue(getRowValue(centerRow + offset, valueCount))}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: {
    width: 96,
    height: WHEEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  row: { position: 'absolute', pointerEvents: 'none' },
  neighbour: { fontFamily: TEXT_STYLES.wheelNeighbour.fontFamily },
});
