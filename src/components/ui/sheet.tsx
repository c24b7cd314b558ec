import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, ScrollView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/use-back-button';
import { createStylesHook } from '@/hooks/use-theme';
import { COMPACT_FONT_SCALE, GAPS, INSETS, RADII } from '@/styles/metrics';

import { AppText } from './app-text';
import { DiscardPrompt } from './discard-prompt';
import { EntryTouchBlocker } from './entry-touch-blocker';
import { closeScreen } from './navigation';
import { TextButton } from './text-button';
import { ToastHost } from './toast-host';
import { SLIDE_TIMING, useDismissGesture } from './use-dismiss-gesture';

const ENTRY_OFFSET = 160;
const TOP_GAP = 7;
/** A toast appears above a sheet that leaves this much space, and otherwise over its content. */
const MIN_TOAST_SPACE = 90;

/** How far the scrolling content may extend beneath the home indicator. */
const ScrollInsetContext = createContext(0);

interface SheetHeaderProps {
  title: string;
  /** The label of the header button that closes the sheet. Null omits the button. */
  closeLabel?: string | null;
  /** A button before the one that closes the sheet. */
  headerAction?: ReactNode;
}

function SheetHeader({ title, closeLabel = 'Done', headerAction }: SheetHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="sheetTitle"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {headerAction}
      {closeLabel !== null && <TextButton label={closeLabel} onPress={closeScreen} />}
    </View>
  );
}

interface SheetProps extends SheetHeaderProps {
  /** By default the sheet is as tall as its content. A virtualized list needs the full height. */
  isFullHeight?: boolean;
  /** Makes a tap outside, a drag down and Android's Back button ask before they close the sheet. */
  hasUnsavedInput?: boolean;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  /** A SheetScrollView or a list. */
  children: ReactNode;
}

/** The frame of every route in app/(sheets). Only its header drags it, so controls never do. */
export function Sheet({
  isFullHeight,
  hasUnsavedInput,
  footer,
  children,
  ...headerProps
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, INSETS.card);
  const [hasToastSpace, setHasToastSpace] = useState(!isFullHeight);
  const [isPromptShown, setIsPromptShown] = useState(false);
  const showPrompt = hasUnsavedInput ? () => setIsPromptShown(true) : null;
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const dismissGesture = useDismissGesture(offsetY, showPrompt);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const heightStyle = isFullHeight ? styles.fullHeight : styles.contentHeight;
  const shownFooter = isPromptShown ? (
    <DiscardPrompt onKeep={() => setIsPromptShown(false)} />
  ) : (
    footer
  );

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);
  useBackButton(showPrompt);

  return (
    <GestureHandlerRootView>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={showPrompt ?? closeScreen}
        style={styles.scrim}
      />
      <KeyboardAvoidingView
        role="dialog"
        aria-modal
        aria-label={headerProps.title}
        onAccessibilityEscape={showPrompt ?? closeScreen}
        behavior="padding"
        // The keyboard covers the home indicator, so the padding for that may lie beneath it.
        keyboardVerticalOffset={INSETS.card - paddingBottom}
        style={[styles.container, { paddingTop: insets.top + TOP_GAP }]}
      >
        {!isFullHeight && (
          <View
            onLayout={(event) =>
              setHasToastSpace(event.nativeEvent.layout.height > MIN_TOAST_SPACE)
            }
            style={styles.container}
          >
            {hasToastSpace && <ToastHost bottomOffset={GAPS.row} />}
          </View>
        )}
        <Animated.View style={[styles.panel, heightStyle, { paddingBottom }, slideStyle]}>
          <GestureDetector gesture={dismissGesture}>
            <View>
              <View style={styles.grabber} />
              <SheetHeader {...headerProps} />
            </View>
          </GestureDetector>
          <View style={heightStyle}>
            <ScrollInsetContext value={shownFooter ? 0 : paddingBottom}>
              {children}
            </ScrollInsetContext>
            {!hasToastSpace && <ToastHost bottomOffset={0} />}
          </View>
          {shownFooter && <View style={styles.footer}>{shownFooter}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <EntryTouchBlocker />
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
  const bottomInset = use(ScrollInsetContext);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginBottom: -bottomInset }}
      contentContainerStyle={[hasInsets && styles.scrollContent, { paddingBottom: bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, pointerEvents: 'box-none' },
  panel: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.sheetBackground,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  fullHeight: { flex: 1 },
  contentHeight: { flexShrink: 1 },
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
