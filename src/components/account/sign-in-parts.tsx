import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { createStylesHook } from '@/hooks/use-theme';
import { GAPS, INSETS, RADII } from '@/styles/metrics';

export function SignInIntroduction({
  heading,
  message,
}: {
  heading: string;
  message: string;
}): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.introduction}>
      {!hasLargeText && (
        <Image aria-hidden alt="" source={require('@assets/images/icon.png')} style={styles.icon} />
      )}
      <View style={styles.text}>
        <AppText variant="heading">{heading}</AppText>
        <AppText color="secondaryText">{message}</AppText>
      </View>
    </View>
  );
}

export function LabelledDivider({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <AppText variant="subtitle" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: INSETS.card,
    paddingVertical: 8,
  },
  icon: { width: 68, height: 68, borderRadius: RADII.field },
  text: { flex: 1, gap: 3 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: GAPS.row, paddingVertical: 5 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
