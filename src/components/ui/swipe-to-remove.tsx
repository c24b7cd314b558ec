import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStylesHook } from '@/hooks/use-theme';
import { INSETS, RADII } from '@/styles/metrics';

import { AppText } from './app-text';
import { Icon } from './icon';

const ACTION_WIDTH = 76;
const ACTIVATION_DISTANCE = 14;
const REMOVE_DISTANCE = 90;

interface SwipeToRemoveProps {
  isEnabled: boolean;
  onRemove(): void;
  children: ReactNode;
}

export function SwipeToRemove({ isEnabled, onRemove, children }: SwipeToRemoveProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const revealStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, -offsetX.get() / ACTION_WIDTH),
  }));

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isReleased) => {
      const shouldRemove = isReleased && translationX < -REMOVE_DISTANCE;
      offsetX.set(withTiming(shouldRemove ? -width : 0));
      if (shouldRemove) scheduleOnRN(onRemove);
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View>
        <Animated.View aria-hidden style={[styles.action, revealStyle]}>
          <Icon name="trash-outline" color="onErrorText" />
          <AppText variant="caption" color="onErrorText" allowFontScaling={false}>
            Remove
          </AppText>
        </Animated.View>
        <Animated.View style={slideStyle}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.background, revealStyle]} />
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: INSETS.highlight,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.errorFill,
  },
  background: {
    marginHorizontal: INSETS.highlight,
    borderRadius: RADII.field,
    backgroundColor: colors.fieldBackground,
  },
}));
