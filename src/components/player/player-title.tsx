import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { COMPACT_FONT_SCALE, GAPS } from '@/styles/metrics';

interface PlayerTitleProps {
  title: string;
  subtitle: string;
  /** Buttons of the `filled` variant. */
  children?: ReactNode;
}

export function PlayerTitle({ title, subtitle, children }: PlayerTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="callout"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAPS.chip, marginTop: 18 },
  text: { flex: 1, gap: 2 },
});
