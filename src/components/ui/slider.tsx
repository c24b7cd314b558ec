import clamp from 'lodash/clamp';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createStylesHook } from '@/hooks/use-theme';
import { RADII, SIZES } from '@/styles/metrics';

import { type AdjustableRange, getAdjustableProps, snapToRange } from './adjustable-props';

const THUMB_SIZE = 20;
const DRAG_ACTIVATION_DISTANCE = 4;

interface SliderProps extends AdjustableRange {
  label: string;
  value: number;
  valueText: string;
  /** The step for a screen reader, if `step` is too fine for one. */
  accessibilityStep?: number;
  hasThumb?: boolean;
  /** Called throughout a drag. */
  onChange(value: number): void;
  /** Called once, with the final value. */
  onCommit?(value: number): void;
}

export function Slider({
  label,
  value,
  valueText,
  accessibilityStep,
  hasThumb = true,
  onChange,
  onCommit,
  ...range
}: SliderProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const span = range.maximum - range.minimum;
  const percent = span > 0 ? clamp(((value - range.minimum) / span) * 100, 0, 100) : 0;

  function getValueAt(x: number): number {
    return snapToRange(range.minimum + (x / width) * span, range);
  }

  function commitValue(finalValue: number): void {
    onChange(finalValue);
    onCommit?.(finalValue);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .onUpdate(({ x }) => onChange(getValueAt(x)))
      .onEnd(({ x }) => commitValue(getValueAt(x))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_ACTIVATION_DISTANCE * 2)
      .onEnd(({ x }) => commitValue(getValueAt(x))),
  );

  const step = accessibilityStep ?? range.step;
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps({ ...range, step, label, value, valueText, onChange: commitValue })}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
        {hasThumb && <View style={[styles.thumb, { left: `${percent}%` }]} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  slider: { flexGrow: 1, height: SIZES.touchTarget, justifyContent: 'center' },
  track: { height: 6, borderRadius: RADII.capsule, backgroundColor: colors.sliderTrack },
  fill: { height: '100%', borderRadius: RADII.capsule, backgroundColor: colors.accentFill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADII.capsule,
    backgroundColor: colors.thumb,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
}));
