import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { triggerHaptic } from '@/components/ui/haptics';
import { useStores } from '@/hooks/use-app';
import { INSETS } from '@/styles/metrics';

const ACTIVATION_DISTANCE = 10;
const COMMIT_WIDTH_FRACTION = 0.22;
const COMMIT_VELOCITY = 620;
const RETURN_SPRING = { damping: 26, stiffness: 260, mass: 0.7 };

/** Its content follows the finger. A swipe left is Next, and a swipe right is Previous. */
export function SkipSwipeArea({ children }: { children: ReactNode }): ReactElement {
  const { playerStore } = useStores();
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offsetX.get()) / width,
    transform: [{ translateX: offsetX.get() }],
  }));

  function commitSwipe(isLeftward: boolean): void {
    const { currentIndex, skipToNext, skipToPrevious } = playerStore.getState();
    triggerHaptic();
    void (isLeftward ? skipToNext() : skipToPrevious());
    const hasSkipped = playerStore.getState().currentIndex !== currentIndex;
    const oppositeSideX = isLeftward ? width / 2 : -width / 2;
    const startX = hasSkipped ? oppositeSideX : offsetX.get();
    offsetX.set(withSequence(withTiming(startX, { duration: 0 }), withSpring(0, RETURN_SPRING)));
  }

  const gesture = Gesture.Pan()
    .withTestId('skip-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }) => {
      const isFarEnough = Math.abs(translationX) > width * COMMIT_WIDTH_FRACTION;
      const isFastEnough = velocityX * Math.sign(translationX) > COMMIT_VELOCITY;
      if (isFarEnough || isFastEnough) scheduleOnRN(commitSwipe, translationX < 0);
      else offsetX.set(withSpring(0, RETURN_SPRING));
    });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.area, slideStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, paddingHorizontal: INSETS.player },
});
