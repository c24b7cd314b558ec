import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { SunIllustration } from '@/components/ui/sun-illustration';
import { createStylesHook } from '@/hooks/use-theme';

interface NoticeScreenProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** A full-screen message that needs no store, for when the app or a route cannot be shown. */
export function NoticeScreen(props: NoticeScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState graphic={<SunIllustration />} {...props} />
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  content: { flexGrow: 1 },
}));
