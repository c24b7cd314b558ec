import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/hooks/use-theme';

/** Each tab has its own stack, so that it keeps its screen while another tab is shown. */
export function TabStack(): ReactElement {
  const backgroundColor = useTheme().colors.screenBackground;
  const animation = useReducedMotion() ? 'fade' : 'slide_from_right';
  return (
    <Stack screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor } }} />
  );
}
