import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { RADII } from '@/styles/metrics';

// Blur is costly on Android, where the fill is nearly opaque instead.
const HAS_BLUR = Platform.OS === 'ios';

export function FloatingBar({ style, children, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const tint = useTheme().isDark ? 'dark' : 'light';
  return (
    <View {...props} style={[styles.bar, style]}>
      {HAS_BLUR && (
        <BlurView tint={tint} intensity={40} style={[StyleSheet.absoluteFill, styles.blur]} />
      )}
      <View style={[StyleSheet.absoluteFill, styles.fill]} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.capsule,
    boxShadow: `0 10px 28px ${colors.shadow}`,
  },
  blur: { borderRadius: RADII.capsule, overflow: 'hidden' },
  fill: {
    borderRadius: RADII.capsule,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: HAS_BLUR ? colors.barBackground : colors.opaqueBarBackground,
  },
}));
