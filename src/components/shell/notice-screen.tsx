import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { SunIllustration } from '@/components/ui/sun-illustration';
import { createStylesHook, useTheme } from '@/hooks/use-theme';

interface NoticeScreenProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** A full-screen message that needs no store, for when the app or a route cannot be shown. */
export function NoticeScreen(props: NoticeScreenProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <EmptyState graphic={<SunIllustration />} {...props} />
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  // Clears the system bars. A failed launch has no safe-area provider.
  content: { flexGrow: 1, paddingVertical: 44 },
}));
