import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, type ReactElement, useDeferredValue, useState } from 'react';

import { CloudSegment } from '@/components/cloud/cloud-segment';
import { CloudSortButton } from '@/components/cloud/cloud-sort-button';
import { UploadButton } from '@/components/cloud/upload-button';
import { DeviceLibrarySegment } from '@/components/device-library/device-library-segment';
import { ImportButton } from '@/components/import/import-button';
import { ChipGroup, type ChoiceOption } from '@/components/ui/chip-group';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { TabScreen } from '@/components/ui/tab-screen';
import { ALL_SONGS, type SegmentKind } from '@/domain/library/collection';
import { useServices, useStores } from '@/hooks/use-app';
import { prefetchSearchIndexes } from '@/stores/library/search-query';

import { LocalSegment } from './local-segment';
import { SearchResults } from './search-results';
import { VideoSegment } from './video-segment';

type Segment = SegmentKind | 'device' | 'cloud' | 'video';

const SEGMENTS: ChoiceOption<Segment>[] = [
  { value: 'folder', label: 'Folders' },
  { value: 'artist', label: 'Artists' },
  { value: 'album', label: 'Albums' },
  { value: 'genre', label: 'Genres' },
  { value: 'device', label: 'Device Library' },
  { value: 'cloud', label: 'Cloud' },
  { value: 'video', label: 'Video' },
];

const MAX_SEARCH_LENGTH = 200;

interface SegmentContentProps {
  segment: Segment;
  searchText: string;
  onSelectSegment(segment: Segment): void;
}

// Memoized, so that a keystroke renders the field first and the results after it.
const SegmentContent = memo(function SegmentContent({
  segment,
  searchText,
  onSelectSegment,
}: SegmentContentProps): ReactElement {
  if (segment === 'device') return <DeviceLibrarySegment searchText={searchText} />;
  if (segment === 'cloud') return <CloudSegment searchText={searchText} />;
  if (searchText !== '') return <SearchResults searchText={searchText} />;
  if (segment === 'video') return <VideoSegment onBrowse={() => onSelectSegment('folder')} />;
  return <LocalSegment kind={segment} onConnectCloud={() => onSelectSegment('cloud')} />;
});

export function LibraryScreen(): ReactElement {
  const { queryClient } = useServices();
  const { libraryQueries } = useStores();
  const [segment, setSegment] = useState<Segment>('folder');
  const [typedText, setTypedText] = useState('');
  const hasMusic = Boolean(useQuery(libraryQueries.getCollection(ALL_SONGS)).data);
  const hasOwnTracks = segment === 'device' || segment === 'cloud';
  const isSearchable = hasMusic || hasOwnTracks || typedText !== '';
  const searchText = useDeferredValue(typedText.trim());
  const isSortable = hasMusic && !hasOwnTracks && segment !== 'video' && searchText === '';

  function selectSegment(value: Segment): void {
    setSegment(value);
    setTypedText('');
  }

  return (
    <TabScreen
      title="Library"
      actions={
        <>
          {isSortable && (
            <IconButton
              variant="header"
              icon="swap-vertical"
              label="Sort"
              onPress={() =>
                router.push({ pathname: '/sort-collections', params: { kind: segment } })
              }
            />
          )}
          {segment === 'cloud' && <CloudSortButton />}
          {segment === 'cloud' ? <UploadButton /> : <ImportButton />}
        </>
      }
    >
      {isSearchable && (
        <SearchField
          label="Search library"
          placeholder="Songs, artists, albums"
          maxLength={MAX_SEARCH_LENGTH}
          value={typedText}
          onChangeText={setTypedText}
          onFocus={() => prefetchSearchIndexes(queryClient, libraryQueries)}
        />
      )}
      <ChipGroup options={SEGMENTS} selectedValue={segment} onSelect={selectSegment} />
      <SegmentContent segment={segment} searchText={searchText} onSelectSegment={setSegment} />
    </TabScreen>
  );
}
