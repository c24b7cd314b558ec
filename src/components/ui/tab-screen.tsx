import { LinearGradient } from 'expo-linear-gradient';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBarLayout } from '@/hooks/use-bar-layout';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { COMPACT_FONT_SCALE, GAPS, INSETS } from '@/styles/metrics';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { closeScreen } from './navigation';

interface TabScreenProps {
  title: string;
  hasBackButton?: boolean;
  /** Buttons of the `header` variant. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The frame of a screen inside a tab: the header gradient and a large title. */
export function TabScreen({
  title,
  hasBackButton,
  actions,
  style,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }, style]}>
      <LinearGradient
        colors={[colors.headerGradientStart, colors.headerGradientMiddle, colors.headerGradientEnd]}
        locations={[0, 0.45, 1]}
        style={styles.gradient}
      />
      <View style={styles.header}>
        {hasBackButton && (
          <IconButton variant="header" icon="chevron-back" label="Back" onPress={closeScreen} />
        )}
        <AppText
          role="heading"
          variant={hasBackButton ? 'title' : 'largeTitle'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={hasBackButton ? COMPACT_FONT_SCALE : 1}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </View>
  );
}

interface TabScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls content that is not a virtualized list, and keeps it clear of the floating bars. */
export function TabScrollView({ contentStyle, children }: TabScrollViewProps): ReactElement {
  const { contentPadding } = useBarLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ flexGrow: 1, paddingBottom: contentPadding }, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 480 },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.chip,
    paddingHorizontal: INSETS.screen,
    paddingTop: 8,
    paddingBottom: 4,
  },
  title: { flex: 1 },
}));
