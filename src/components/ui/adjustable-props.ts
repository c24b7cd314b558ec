import clamp from 'lodash/clamp';
import type { ViewProps } from 'react-native';

export interface AdjustableRange {
  minimum: number;
  maximum: number;
  step: number;
}

interface AdjustableOptions extends AdjustableRange {
  label: string;
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  onChange(value: number): void;
}

export function snapToRange(value: number, { minimum, maximum, step }: AdjustableRange): number {
  return clamp(Math.round(value / step) * step, minimum, maximum);
}

/** Makes a View a slider, knob or dial that a screen reader can adjust. */
export function getAdjustableProps({
  label,
  value,
  valueText,
  onChange,
  ...range
}: AdjustableOptions): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    // The native accessibility value takes only integers.
    'aria-valuemin': Math.round(range.minimum),
    'aria-valuemax': Math.round(range.maximum),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent }) {
      const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
      onChange(snapToRange(value + direction * range.step, range));
    },
  };
}
