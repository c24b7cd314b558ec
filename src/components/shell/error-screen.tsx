import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { closeScreen } from '@/components/ui/navigation';

import { NoticeScreen } from './notice-screen';

/** Replaces a screen that has thrown. The stores, and so playback and the alarm, continue. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <NoticeScreen
      title="Something went wrong"
      message="This screen couldn’t be shown. Your music and your alarm aren’t affected."
    >
      <Button icon="refresh" label="Retry" onPress={() => void retry()} />
      <Button variant="secondary" label="Go back" onPress={closeScreen} />
    </NoticeScreen>
  );
}
