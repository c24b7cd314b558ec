import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { closeScreen } from '@/components/ui/navigation';
import type { TitledListReference } from '@/domain/library/list-reference';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { ThemeContext } from '@/providers/theme-context';
import { ARTWORK_THEME } from '@/styles/colors';
import { COMPACT_FONT_SCALE, GAPS, INSETS } from '@/styles/metrics';

import { openListMenu } from './library-routes';

const CONTENT_HEIGHT = 60;
const FADE_TIMING = { duration: 150 };

export function useTitleBarHeight(): number {
  return useSafeAreaInsets().top + CONTENT_HEIGHT;
}

interface TitleBarProps {
  /** Absent until the list has loaded. */
  list?: TitledListReference;
  /** False while the bar lies over the cover, where only its buttons show. */
  isSolid: boolean;
}

export function TitleBar({ list, isSolid }: TitleBarProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const height = useTitleBarHeight();
  // The screen stays mounted beneath other screens, whose status bar it must not set.
  const isFocused = useIsFocused();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isSolid ? 1 : 0, FADE_TIMING) }));
  return (
    <View style={[styles.bar, { height }, !isSolid && styles.passThrough]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      {isFocused && !isSolid && <StatusBar style="light" />}
      <ThemeContext value={isSolid ? theme : ARTWORK_THEME}>
        <View style={[styles.content, styles.passThrough]}>
          <IconButton variant="header" icon="chevron-back" label="Back" onPress={closeScreen} />
          {list && isSolid && (
            <AppText
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.title}
            >
              {list.title}
            </AppText>
          )}
          {list && (
            <IconButton
              variant="header"
              icon="ellipsis-horizontal"
              label={`More options for ${list.title}`}
              onPress={() => openListMenu(list)}
            />
          )}
        </View>
      </ThemeContext>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0, justifyContent: 'flex-end' },
  passThrough: { pointerEvents: 'box-none' },
  background: {
    pointerEvents: 'none',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.screenBackground,
  },
  content: {
    height: CONTENT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAPS.row,
    paddingHorizontal: INSETS.screen,
  },
  title: { flex: 1, textAlign: 'center' },
}));
