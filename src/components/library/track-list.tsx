import type { FlashListProps, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';
import type { DiscStart } from '@/domain/library/collection';
import { useStores } from '@/hooks/use-app';
import { PREFETCHED_TRACK_COUNT } from '@/stores/library/library-queries';

import { getIndexInset, IndexedList, type IndexProps } from './indexed-list';
import { TrackRow } from './track-row';

/** A track id, or one of `leadingRows`. */
type Row = string | ReactElement;

type ForwardedProps = 'ListHeaderComponent' | 'ListEmptyComponent' | 'onScroll';

interface TrackListProps extends IndexProps, Pick<FlashListProps<Row>, ForwardedProps> {
  trackIds: string[];
  /** The list's title, which Now Playing shows. */
  origin: string;
  /** Keyed rows before the tracks. Unlike a header, they are virtualized. */
  leadingRows?: ReactElement[];
  albumArtist?: string;
  /** Each disc gets a heading, if there are several. */
  discStarts?: DiscStart[];
}

const PREFETCH_INTERVAL_ROW_COUNT = PREFETCHED_TRACK_COUNT / 2;
const NO_ROWS: ReactElement[] = [];

function getRowKey(row: Row): string {
  return typeof row === 'string' ? row : `leading/${row.key}`;
}

/** Reads ahead of a scroll. A recycled row that had to wait would unmount its views for a skeleton. */
function TrackPrefetcher({ trackIds, index }: { trackIds: string[]; index: number }): null {
  const { prefetchTracks } = useStores().libraryQueries;
  useEffect(() => void prefetchTracks(trackIds, index), [prefetchTracks, trackIds, index]);
  return null;
}

/** Tapping a track replaces the queue with the list and starts there. */
export function TrackList({
  trackIds,
  origin,
  leadingRows = NO_ROWS,
  albumArtist,
  discStarts = [],
  ...listProps
}: TrackListProps): ReactElement {
  const { playTracks } = useStores().libraryStore.getState();
  const rows = useMemo(() => (leadingRows as Row[]).concat(trackIds), [leadingRows, trackIds]);
  const playFromTrack = useCallback(
    (trackId: string) => void playTracks(trackIds, origin, trackId),
    [playTracks, trackIds, origin],
  );
  const rowStyle = { paddingRight: getIndexInset(listProps.initials) };

  function renderRow({ item, index }: ListRenderItemInfo<Row>): ReactElement {
    if (typeof item !== 'string') return <View style={rowStyle}>{item}</View>;
    const trackIndex = index - leadingRows.length;
    const discStart = discStarts.find((start) => start.trackIndex === trackIndex);
    return (
      <View style={rowStyle}>
        {discStart && discStarts.length > 1 && (
          <SectionHeader title={`Disc ${discStart.discNumber}`} />
        )}
        <TrackRow
          trackId={item}
          index={trackIndex}
          albumArtist={albumArtist}
          onPress={playFromTrack}
        />
        {trackIndex % PREFETCH_INTERVAL_ROW_COUNT === 0 && (
          <TrackPrefetcher trackIds={trackIds} index={trackIndex} />
        )}
      </View>
    );
  }

  return (
    <IndexedList
      {...listProps}
      data={rows}
      leadingRowCount={leadingRows.length}
      keyExtractor={getRowKey}
      getItemType={(row) => typeof row}
      renderItem={renderRow}
    />
  );
}
