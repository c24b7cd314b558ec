import { useIsFetching } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LibraryQueryView } from '@/components/library/library-query-view';
import { NoMatches } from '@/components/library/no-matches';
import { TrackList } from '@/components/library/track-list';
import { useMatchingTrackIds } from '@/components/library/use-search';
import { Button } from '@/components/ui/button';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import { TabScrollView } from '@/components/ui/tab-screen';
import { formatInteger } from '@/domain/text/format';
import { useStores, useStoreState } from '@/hooks/use-app';
import { useImportPicker } from '@/hooks/use-import-picker';
import type { DeviceTrackList } from '@/services/device-library/device-track-repository';

import { DEVICE_LIST_TITLE, DeviceListHeader } from './device-list-header';
import { PermissionDenied, PermissionPrompt } from './permission-prompt';
import { useDeviceScan } from './use-device-scan';

/** The first scan's progress or failure, or a phone that has no music. */
function NoDeviceTracks({ onRetry }: { onRetry(): void }): ReactElement {
  const { queryKey } = useStores().deviceLibraryStore.getState().trackListQuery;
  const scan = useStoreState('deviceLibraryStore', (state) => state.scan);
  const isListLoading = useIsFetching({ queryKey }) > 0;
  const startImport = useImportPicker('push');
  if (scan.status === 'listing' || isListLoading) {
    const itemCount = scan.status === 'listing' ? scan.itemCount : 0;
    return (
      <>
        <SectionHeader
          title="Finding songs"
          detail={itemCount > 0 ? formatInteger(itemCount) : undefined}
        />
        <SkeletonRows />
      </>
    );
  }
  if (scan.status === 'failed') {
    return (
      <ErrorState
        title="Couldn’t list your songs"
        message="Your music wasn’t touched. Check that your phone has free space."
        onRetry={onRetry}
      />
    );
  }
  return (
    <EmptyState
      graphic="musical-notes-outline"
      title="No songs on this phone"
      message="Music that you download or sync to this phone appears here."
    >
      <Button icon="add" label="Import files" onPress={() => startImport('files')} />
    </EmptyState>
  );
}

interface DeviceTracksProps {
  list: DeviceTrackList;
  searchText: string;
  onRetry(): void;
}

function DeviceTracks({ list, searchText, onRetry }: DeviceTracksProps): ReactElement {
  const trackIds = useMatchingTrackIds(list.trackIds, searchText);
  if (list.trackIds.length === 0) {
    return (
      <TabScrollView>
        <NoDeviceTracks onRetry={onRetry} />
      </TabScrollView>
    );
  }
  return (
    <>
      {trackIds.length > 0 && <DeviceListHeader trackIds={trackIds} onRetry={onRetry} />}
      <TrackList
        trackIds={trackIds}
        origin={DEVICE_LIST_TITLE}
        initials={searchText === '' ? list.initials : undefined}
        scrollResetKey={searchText}
        ListEmptyComponent={<NoMatches />}
      />
    </>
  );
}

/** The songs of the phone's own music library, behind its permission. */
export function DeviceLibrarySegment({ searchText }: { searchText: string }): ReactElement {
  const { trackListQuery } = useStores().deviceLibraryStore.getState();
  const permission = useStoreState('deviceLibraryStore', (state) => state.permission);
  const scanAgain = useDeviceScan();
  if (permission === null) {
    return (
      <TabScrollView>
        <NoDeviceTracks onRetry={scanAgain} />
      </TabScrollView>
    );
  }
  if (permission !== 'granted') {
    return (
      <TabScrollView>
        {permission === 'denied' ? <PermissionDenied /> : <PermissionPrompt onAnswer={scanAgain} />}
      </TabScrollView>
    );
  }
  return (
    <LibraryQueryView query={trackListQuery}>
      {(list) => <DeviceTracks list={list} searchText={searchText} onRetry={scanAgain} />}
    </LibraryQueryView>
  );
}
