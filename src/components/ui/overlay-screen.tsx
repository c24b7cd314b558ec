import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeContext } from '@/providers/theme-context';
import { ARTWORK_THEME, type Theme } from '@/styles/colors';
import { GAPS } from '@/styles/metrics';

import { EntryTouchBlocker } from './entry-touch-blocker';
import { closeScreen } from './navigation';
import { ToastHost } from './toast-host';
import { useDismissGesture } from './use-dismiss-gesture';

interface OverlayScreenProps {
  /** A dark theme, used whatever the app's theme is. */
  theme?: Theme;
  /** Absolutely positioned content behind the children, which extends under the system bars. */
  backdrop?: ReactNode;
  /** Whether a swipe down closes the screen. */
  isDismissible?: boolean;
  children: ReactNode;
}

/** The frame of every route in app/(overlays). Its children are inside the safe area. */
export function OverlayScreen({
  theme = ARTWORK_THEME,
  backdrop,
  isDismissible = false,
  children,
}: OverlayScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The controls are in the lower half.
  const toastOffset = useWindowDimensions().height / 2;
  const offsetY = useSharedValue(0);
  const dismissGesture = useDismissGesture(offsetY).enabled(isDismissible);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const frameStyle = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, GAPS.row),
    backgroundColor: theme.colors.screenBackground,
  };
  return (
    <GestureHandlerRootView>
      <ThemeContext value={theme}>
        <StatusBar style="light" />
        <GestureDetector gesture={dismissGesture}>
          <Animated.View
            accessibilityViewIsModal
            onAccessibilityEscape={isDismissible ? closeScreen : undefined}
            style={[styles.screen, frameStyle, slideStyle]}
          >
            {backdrop}
            {children}
            <ToastHost bottomOffset={toastOffset} />
          </Animated.View>
        </GestureDetector>
      </ThemeContext>
      <EntryTouchBlocker />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
