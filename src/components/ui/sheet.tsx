import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, ScrollView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/use-theme';
import { GAPS, INSETS, RADII, SIZES } from '@/styles/metrics';

import { AppText } from './app-text';
import { closeScreen } from './navigation';
import { TextButton } from './text-button';
import { ToastHost } from './toast-host';
import { SLIDE_TIMING, useDismissGesture } from './use-dismiss-gesture';

const ENTRY_OFFSET = 160;
const TOP_GAP = 7;

interface SheetProps {
  title: string;
  /** The label of the header button that closes the sheet. Null omits the button. */
  closeLabel?: string | null;
  /** A button before the one that closes the sheet. */
  headerAction?: ReactNode;
  /** By default the sheet is as tall as its content. A virtualized list needs the full height. */
  isFullHeight?: boolean;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  /** A SheetScrollView or a list. */
  children: ReactNode;
}

/** The frame of every route in app/(sheets). Only its header drags it, so controls never do. */
export function Sheet({
  title,
  closeLabel = 'Done',
  headerAction,
  isFullHeight,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, INSETS.card);
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const dismissGesture = useDismissGesture(offsetY);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  return (
    <GestureHandlerRootView>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={closeScreen}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + TOP_GAP }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={closeScreen}
          style={[styles.panel, isFullHeight && styles.fullHeight, { paddingBottom }, slideStyle]}
        >
          <GestureDetector gesture={dismissGesture}>
            <View>
              <View style={styles.grabber} />
              <View style={styles.header}>
                <AppText role="heading" variant="sheetTitle" numberOfLines={2} style={styles.title}>
                  {title}
                </AppText>
                {headerAction}
                {closeLabel !== null && <TextButton label={closeLabel} onPress={closeScreen} />}
              </View>
            </View>
          </GestureDetector>
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost bottomOffset={paddingBottom + GAPS.row + (footer ? SIZES.button : 0)} />
    </GestureHandlerRootView>
  );
}

interface SheetScrollViewProps {
  /** Pass false for rows that have their own insets, such as ListRow. */
  hasInsets?: boolean;
  children: ReactNode;
}

/** Scrolls a sheet's content on a small screen, and yields to a gesture on a control inside it. */
export function SheetScrollView({
  hasInsets = true,
  children,
}: SheetScrollViewProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={hasInsets && styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.sheetBackground,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  fullHeight: { flex: 1 },
  grabber: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: 8,
    borderRadius: RADII.capsule,
    backgroundColor: colors.inactiveTick,
  },
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.row,
    paddingHorizontal: INSETS.screen,
  },
  title: { flex: 1, marginVertical: 8 },
  scrollContent: { gap: GAPS.row, paddingHorizontal: INSETS.screen, paddingTop: 4 },
  footer: { gap: GAPS.tile, paddingHorizontal: INSETS.screen, paddingTop: INSETS.card },
}));
