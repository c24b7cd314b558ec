import { useEffect, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { triggerHaptic } from '@/components/ui/haptics';

export const WHEEL_HEIGHT = 184;

const POINTS_PER_ROW = 44;
const DRAG_ACTIVATION_DISTANCE = 4;
/** A release moves on by the distance that its velocity covers in this time. */
const FLING_DURATION_SEC = 0.2;
const MIN_FLING_VELOCITY = 500;
const SETTLE_TIMING = { duration: 350, easing: Easing.out(Easing.cubic) };

/** Rows are numbered without end in both directions. Row `n` shows the value `n` modulo the count. */
interface WheelMotion {
  /** The fractional row at the centre. */
  position: SharedValue<number>;
  centerRow: number;
  gesture: ComposedGesture;
}

export function getRowValue(row: number, valueCount: number): number {
  return ((row % valueCount) + valueCount) % valueCount;
}

/** Calls `onChange` on release, before the wheel settles, so that closing the sheet loses nothing. */
export function useWheelMotion(
  value: number,
  valueCount: number,
  onChange: (value: number) => void,
): WheelMotion {
  const position = useSharedValue(value);
  const [centerRow, setCenterRow] = useState(value);
  const [releasedRow, setReleasedRow] = useState(value);
  const selectedRow = value + Math.round((releasedRow - value) / valueCount) * valueCount;

  useEffect(() => position.set(withTiming(selectedRow, SETTLE_TIMING)), [position, selectedRow]);

  useAnimatedReaction(
    () => Math.round(position.get()),
    (row, previousRow) => {
      if (row !== previousRow) scheduleOnRN(setCenterRow, row);
    },
  );

  function selectRowAtOffset(offsetY: number): void {
    const row = Math.round(position.get() + offsetY / POINTS_PER_ROW);
    position.set(withTiming(row, SETTLE_TIMING));
    setReleasedRow(row);
    if (getRowValue(row, valueCount) === value) return;
    triggerHaptic();
    onChange(getRowValue(row, valueCount));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .onChange(({ changeY }) => position.set(position.get() - changeY / POINTS_PER_ROW))
      .onEnd(({ velocityY }) => {
        const isFling = Math.abs(velocityY) >= MIN_FLING_VELOCITY;
        scheduleOnRN(selectRowAtOffset, isFling ? -velocityY * FLING_DURATION_SEC : 0);
      }),
    Gesture.Tap().onEnd(({ y }) => scheduleOnRN(selectRowAtOffset, y - WHEEL_HEIGHT / 2)),
  );
  return { position, centerRow, gesture };
}
