import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { CardRow } from '@/components/ui/card-row';
import { useStoreState } from '@/hooks/use-app';

export function DeleteAccountCard(): ReactElement | null {
  const isSignedIn = useStoreState('accountStore', (state) => state.user !== null);
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  if (!isSignedIn) return null;
  return (
    <Card>
      <CardRow
        icon="person-remove-outline"
        title="Delete account"
        disabled={!isOnline}
        onPress={() => router.push('/delete-account')}
      />
    </Card>
  );
}
