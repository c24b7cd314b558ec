import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { CardRow } from '@/components/ui/card-row';
import { useStoreState } from '@/hooks/use-app';

import { PremiumBanner } from './premium-banner';
import { useUnlockPremium } from './use-unlock-premium';

export function PremiumCard(): ReactElement | null {
  const isPremium = useStoreState('entitlementStore', (state) => state.premium);
  const isRestoring = useStoreState('premiumStore', (state) => state.runningAction === 'restore');
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  const unlockPremium = useUnlockPremium();
  if (isPremium) return null;
  return (
    <Card>
      <PremiumBanner />
      <CardRow
        icon="refresh"
        title={isRestoring ? 'Restoring…' : 'Restore purchases'}
        disabled={isRestoring || !isOnline}
        onPress={() => unlockPremium('restore')}
      />
    </Card>
  );
}
