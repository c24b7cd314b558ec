import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { NoMatches } from '@/components/library/no-matches';
import { useMatchingTrackIds } from '@/components/library/use-search';
import { useStores, useStoreState } from '@/hooks/use-app';
import { useBarLayout } from '@/hooks/use-bar-layout';

import { CLOUD_LIST_TITLE, FilesHeader, UploadsHeader } from './cloud-section-headers';
import { CloudStatusCard } from './cloud-status-card';
import { CloudTrackRow } from './cloud-track-row';
import { EmptyCloud } from './empty-cloud';
import { UploadRow } from './upload-row';

type Section = 'uploads' | 'files';

interface ListItem {
  section: Section;
  /** Null for the section's header. */
  trackId: string | null;
}

function createSection(section: Section, trackIds: readonly string[]): ListItem[] {
  if (trackIds.length === 0) return [];
  return [null, ...trackIds].map((trackId) => ({ section, trackId }));
}

interface CloudListProps {
  ownerId: string;
  trackIds: string[];
  searchText: string;
}

export function CloudList({ ownerId, trackIds, searchText }: CloudListProps): ReactElement {
  const { cloudStore, libraryStore } = useStores();
  const { contentPadding } = useBarLayout();
  const [isPulled, setIsPulled] = useState(false);
  const jobs = useStoreState('uploadStore', (state) => state.jobs);
  const jobIds = useMemo(() => [...jobs.keys()], [jobs]);
  const uploadIds = useMatchingTrackIds(jobIds, searchText);
  const fileIds = useMatchingTrackIds(trackIds, searchText);
  const playTrack = useCallback(
    (trackId: string) =>
      void libraryStore.getState().playTracks(fileIds, CLOUD_LIST_TITLE, trackId),
    [libraryStore, fileIds],
  );

  async function refreshList(): Promise<void> {
    setIsPulled(true);
    await cloudStore.getState().refreshFiles();
    setIsPulled(false);
  }

  function renderItem({ section, trackId }: ListItem): ReactElement {
    if (section === 'uploads') return trackId ? <UploadRow trackId={trackId} /> : <UploadsHeader />;
    if (!trackId) return <FilesHeader ownerId={ownerId} trackIds={fileIds} />;
    return <CloudTrackRow trackId={trackId} onPress={playTrack} />;
  }

  if (trackIds.length === 0 && jobs.size === 0) return <EmptyCloud />;
  return (
    <FlashList
      data={[...createSection('uploads', uploadIds), ...createSection('files', fileIds)]}
      keyExtractor={({ section, trackId }) => `${section}/${trackId}`}
      getItemType={({ section, trackId }) => `${section}/${trackId ? 'row' : 'header'}`}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={CloudStatusCard}
      ListEmptyComponent={NoMatches}
      refreshing={isPulled}
      onRefresh={() => void refreshList()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: contentPadding }}
    />
  );
}
