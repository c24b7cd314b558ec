import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { ThemeContext } from '@/providers/theme-context';
import { ARTWORK_THEME } from '@/styles/colors';
import { GAPS, INSETS, SIZES } from '@/styles/metrics';
import { PREMIUM_BANNER_GRADIENT } from '@/styles/premium';

/** The app's only advertisement. Show it inside a Card, and only on the free plan. */
export function PremiumBanner(): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <ThemeContext value={ARTWORK_THEME}>
      <LinearGradient
        {...PREMIUM_BANNER_GRADIENT}
        style={[styles.banner, !hasLargeText && styles.row]}
      >
        <View style={styles.text}>
          <AppText variant="rowTitle">Duskdial Premium</AppText>
          <AppText variant="subtitle">20 GB cloud, extra presets, no&nbsp;ads</AppText>
        </View>
        <Button
          isCompact
          label="Unlock"
          aria-label="Unlock Premium"
          hitSlop={4}
          style={styles.button}
          onPress={() => router.push('/premium')}
        />
      </LinearGradient>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  banner: { gap: GAPS.chip, paddingHorizontal: INSETS.card, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
  button: { minHeight: SIZES.chip },
});
