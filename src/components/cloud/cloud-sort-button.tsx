import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useStoreState } from '@/hooks/use-app';

/** The cloud list shares its order with All songs. */
export function CloudSortButton(): ReactElement | null {
  const isSignedIn = useStoreState('cloudStore', (state) => state.ownerId !== null);
  if (!isSignedIn) return null;
  return (
    <IconButton
      variant="header"
      icon="swap-vertical"
      label="Sort"
      onPress={() => router.push({ pathname: '/sort-tracks', params: { kind: 'all' } })}
    />
  );
}
