import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useStoreState } from '@/hooks/use-app';

export function UploadButton(): ReactElement | null {
  const isSignedIn = useStoreState('cloudStore', (state) => state.ownerId !== null);
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  if (!isSignedIn) return null;
  return (
    <Button
      variant="header"
      icon="add"
      label="Upload"
      disabled={!isOnline}
      onPress={() => router.push('/upload')}
    />
  );
}
