import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { TextButton } from '@/components/ui/text-button';
import { useServices, useStoreState } from '@/hooks/use-app';
import { PURCHASES_UNAVAILABLE_MESSAGE } from '@/stores/premium/premium-store';

import { useUnlockPremium } from './use-unlock-premium';

function DisabledPurchase({ message }: { message: string }): ReactElement {
  return (
    <>
      <Button label="Unlock Premium" disabled />
      <AppText color="secondaryText" style={styles.note}>
        {message}
      </AppText>
    </>
  );
}

export function PurchaseControls(): ReactElement {
  const { billing } = useServices();
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  const { runningAction, unverifiedReceipt } = useStoreState('premiumStore', (state) => state);
  const unlockPremium = useUnlockPremium();
  const productQuery = useQuery({
    queryKey: ['premiumProduct'],
    queryFn: () => billing.getProduct(),
  });
  const product = productQuery.data;

  if (product === null) return <DisabledPurchase message={PURCHASES_UNAVAILABLE_MESSAGE} />;
  if (!isOnline) return <DisabledPurchase message="You’re offline. Connect to unlock Premium." />;
  if (productQuery.isError) {
    return (
      <>
        <InlineError message="Couldn’t reach the store." />
        <Button icon="refresh" label="Retry" onPress={() => void productQuery.refetch()} />
      </>
    );
  }
  if (unverifiedReceipt) {
    return (
      <>
        <InlineError message="Your purchase couldn’t be confirmed. You won’t be charged again." />
        <Button
          icon="refresh"
          label="Retry"
          isBusy={runningAction !== null}
          onPress={() => unlockPremium('restore')}
        />
      </>
    );
  }
  return (
    <>
      <Button
        label={product ? `Unlock for ${product.displayPrice}` : 'Unlock Premium'}
        isBusy={!product || runningAction === 'purchase'}
        disabled={runningAction !== null}
        onPress={() => unlockPremium('purchase')}
      />
      <TextButton
        label={runningAction === 'restore' ? 'Restoring…' : 'Restore purchases'}
        disabled={runningAction !== null}
        onPress={() => unlockPremium('restore')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: 8, textAlign: 'center' },
});
