import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { DISABLED_OPACITY } from '@/styles/metrics';

import { triggerHaptic } from './haptics';

const PRESSED_SCALE = 0.96;
const PRESS_TIMING = { duration: 90 };
const RELEASE_SPRING = { damping: 20, stiffness: 280, mass: 0.5 };
const LONG_PRESS_DELAY_MS = 350;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface LabelledAction {
  label: string;
  onPress(): void;
}

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onLongPress'> {
  style?: StyleProp<ViewStyle>;
  /** Screen readers offer it as an action with this label. */
  longPressAction?: LabelledAction;
}

function getLongPressProps({ label, onPress }: LabelledAction): PressableProps {
  return {
    delayLongPress: LONG_PRESS_DELAY_MS,
    onLongPress() {
      triggerHaptic();
      onPress();
    },
    accessibilityActions: [{ name: 'longpress', label }],
    onAccessibilityAction: () => onPress(),
  };
}

/** The base of every control: a button that shrinks while it is pressed. */
export function Touchable({
  style,
  longPressAction,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const navigation = useNavigation();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      // Otherwise a double tap opens a sheet twice, or closes two.
      onPress={(event) => navigation.isFocused() && onPress?.(event)}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withSpring(1, RELEASE_SPRING))}
      {...(longPressAction && getLongPressProps(longPressAction))}
      {...props}
      style={[style, props.disabled && styles.disabled, scaleStyle]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});
