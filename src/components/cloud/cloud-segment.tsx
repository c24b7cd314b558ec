import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { LibraryQueryView } from '@/components/library/library-query-view';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import { TabScrollView } from '@/components/ui/tab-screen';
import { useServices, useStores, useStoreState } from '@/hooks/use-app';

import { CloudList } from './cloud-list';

function SignInPrompt(): ReactElement {
  const { isConfigured } = useServices().authService;
  return (
    <TabScrollView>
      {isConfigured ? (
        <EmptyState
          graphic="cloud-outline"
          title="Your music, anywhere"
          message="Sign in to keep songs in your cloud and play them on any device."
        >
          <Button label="Sign in" onPress={() => router.push('/sign-in')} />
        </EmptyState>
      ) : (
        <EmptyState
          graphic="cloud-offline-outline"
          title="Cloud isn’t available"
          message="This version of Duskdial isn’t connected to cloud storage."
        />
      )}
    </TabScrollView>
  );
}

export function CloudSegment({ searchText }: { searchText: string }): ReactElement {
  const { cloudQueries, cloudStore, networkStore } = useStores();
  const isSignedIn = useStoreState('accountStore', (state) => state.user !== null);
  const ownerId = useStoreState('cloudStore', (state) => state.ownerId);
  const order = useStoreState('libraryStore', (state) => state.trackOrders.all);

  useEffect(() => {
    if (networkStore.getState().isOnline) void cloudStore.getState().refreshFiles();
  }, [cloudStore, networkStore]);

  if (!isSignedIn) return <SignInPrompt />;
  if (ownerId === null) return <SkeletonRows />;
  return (
    <LibraryQueryView query={cloudQueries.getTrackIds(ownerId, order)}>
      {(trackIds) => <CloudList ownerId={ownerId} trackIds={trackIds} searchText={searchText} />}
    </LibraryQueryView>
  );
}
