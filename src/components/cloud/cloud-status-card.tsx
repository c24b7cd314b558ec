import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PremiumBanner } from '@/components/premium/premium-banner';
import { Card } from '@/components/ui/card';
import { CardRow } from '@/components/ui/card-row';
import { TextButton } from '@/components/ui/text-button';
import { useStoreState } from '@/hooks/use-app';
import { INSETS } from '@/styles/metrics';

import { UsageMeter } from './usage-meter';

function CloudStatus(): ReactElement {
  const { failureMessage, isRefreshing, refreshFiles } = useStoreState(
    'cloudStore',
    (state) => state,
  );
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  const isPremium = useStoreState('entitlementStore', (state) => state.premium);
  if (!isOnline) {
    return (
      <CardRow
        icon="cloud-offline-outline"
        title="No connection"
        subtitle="Songs on this phone still play."
      />
    );
  }
  if (failureMessage !== null) {
    return (
      <CardRow
        icon="alert-circle-outline"
        title="Couldn’t update your cloud"
        subtitle={failureMessage}
        trailing={
          <TextButton
            isCompact
            label="Retry"
            disabled={isRefreshing}
            onPress={() => void refreshFiles()}
          />
        }
      />
    );
  }
  return isPremium ? <UsageMeter /> : <PremiumBanner />;
}

export function CloudStatusCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <CloudStatus />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: INSETS.screen, marginTop: 8 },
});
