import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { closeScreen } from './navigation';

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 110;
const DISMISS_VELOCITY = 800;

export const SLIDE_TIMING = { duration: 220 };

/**
 * Returns a downward drag that moves `offsetY` and, if it is long or fast, closes the screen.
 * With `showPrompt`, the screen slides back and that function is called instead.
 */
export function useDismissGesture(
  offsetY: SharedValue<number>,
  showPrompt?: (() => void) | null,
): PanGesture {
  const { height } = useWindowDimensions();
  return Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetX([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isReleased) => {
      const shouldDismiss =
        isReleased && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY);
      offsetY.set(withTiming(shouldDismiss && !showPrompt ? height : 0, SLIDE_TIMING));
      if (shouldDismiss) scheduleOnRN(showPrompt ?? closeScreen);
    });
}
