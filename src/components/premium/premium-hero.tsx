import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ThemeContext } from '@/providers/theme-context';
import { ARTWORK_THEME } from '@/styles/colors';
import { COMPACT_FONT_SCALE, INSETS, RADII } from '@/styles/metrics';
import { PREMIUM_SKY_GRADIENT } from '@/styles/premium';

import { PremiumIllustration } from './premium-illustration';

const SHORT_SCREEN_HEIGHT = 720;

export function PremiumHero({ title, message }: { title: string; message: string }): ReactElement {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <ThemeContext value={ARTWORK_THEME}>
      <LinearGradient
        {...PREMIUM_SKY_GRADIENT}
        style={[styles.sky, isShortScreen && styles.shortSky]}
      >
        <View style={[styles.illustration, isShortScreen && styles.shortIllustration]}>
          <PremiumIllustration />
        </View>
        <AppText variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.text}>
          {title}
        </AppText>
        <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.text}>
          {message}
        </AppText>
      </LinearGradient>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  sky: {
    gap: 3,
    paddingTop: 27,
    paddingBottom: 136,
    paddingHorizontal: INSETS.card,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  shortSky: { paddingTop: 14, paddingBottom: 68 },
  illustration: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 216 },
  shortIllustration: { height: 135 },
  text: { textAlign: 'center' },
});
