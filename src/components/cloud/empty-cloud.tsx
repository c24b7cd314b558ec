import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import { TabScrollView } from '@/components/ui/tab-screen';
import { useStoreState } from '@/hooks/use-app';

import { CloudStatusCard } from './cloud-status-card';

function EmptyCloudContent(): ReactElement {
  const { usage, failureMessage, isRefreshing, refreshFiles } = useStoreState(
    'cloudStore',
    (state) => state,
  );
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  if (!isOnline) {
    return (
      <EmptyState
        graphic="cloud-offline-outline"
        title="No connection"
        message="Your cloud will appear here when you’re back online."
      />
    );
  }
  if (failureMessage !== null && !isRefreshing) {
    return (
      <ErrorState
        title="Couldn’t load your cloud"
        message={failureMessage}
        onRetry={() => void refreshFiles()}
      />
    );
  }
  if (usage === null || failureMessage !== null) return <SkeletonRows />;
  return (
    <>
      <CloudStatusCard />
      <EmptyState
        graphic="cloud-upload-outline"
        title="Your cloud is empty"
        message="Upload songs from this phone to play them on any device."
      >
        <Button icon="add" label="Choose songs" onPress={() => router.push('/upload')} />
      </EmptyState>
    </>
  );
}

/** What a signed-in user sees while this phone knows of no cloud file and no upload. */
export function EmptyCloud(): ReactElement {
  return (
    <TabScrollView>
      <EmptyCloudContent />
    </TabScrollView>
  );
}
