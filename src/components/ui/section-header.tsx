import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INSETS, LABEL_FONT_SCALE, SIZES } from '@/styles/metrics';

import { AppText } from './app-text';
import { TextButton } from './text-button';
import type { LabelledAction } from './touchable';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: LabelledAction;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={LABEL_FONT_SCALE}>
          {title}
        </AppText>
        {detail ? (
          <AppText
            variant="subtitle"
            color="secondaryText"
            maxFontSizeMultiplier={LABEL_FONT_SCALE}
          >
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && <TextButton isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 6,
    paddingHorizontal: INSETS.screen,
  },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
