import { type ReactElement, type ReactNode, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

/** Content this far from the viewport's edges is opaque. */
export const FADE_INSET = 24;
const MIN_VISIBLE_FRACTION = 0.2;

export interface Viewport {
  scrollOffset: SharedValue<number>;
  height: number;
}

interface EdgeFadeProps {
  viewport: Viewport;
  /** Reports the distance from the top of the scrolled content. */
  onMeasure?(offset: number): void;
  children: ReactNode;
}

/** Fades a child of a scroll view as it leaves. No gradient could match the artwork behind it. */
export function EdgeFade({ viewport, onMeasure, children }: EdgeFadeProps): ReactElement {
  const [{ y, height }, setLayout] = useState({ y: 0, height: 0 });
  const fadeStyle = useAnimatedStyle(() => {
    const top = viewport.scrollOffset.get() + FADE_INSET;
    const bottom = viewport.scrollOffset.get() + viewport.height - FADE_INSET;
    const fullHeight = Math.min(height, bottom - top);
    if (fullHeight <= 0) return { opacity: 1 };
    const fraction = (Math.min(y + height, bottom) - Math.max(y, top)) / fullHeight;
    return {
      opacity: interpolate(fraction, [MIN_VISIBLE_FRACTION, 1], [0, 1], Extrapolation.CLAMP),
    };
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setLayout(layout);
    onMeasure?.(layout.y);
  }

  return (
    <Animated.View onLayout={handleLayout} style={fadeStyle}>
      {children}
    </Animated.View>
  );
}
