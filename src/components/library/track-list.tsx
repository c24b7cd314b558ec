import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';

import { createTrackInput } from '@/domain/queue/queue';
import { useStores } from '@/hooks/use-app';
import { useBarLayout } from '@/hooks/use-bar-layout';

import { TrackRow } from './track-row';

interface TrackListProps extends Pick<
  FlashListProps<string>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'onScroll'
> {
  trackIds: string[];
  /** The list's title, which Now Playing shows. */
  origin: string;
  albumArtist?: string;
}

/** Tapping a track replaces the queue with the list and starts there. */
export function TrackList({
  trackIds,
  origin,
  albumArtist,
  ...listProps
}: TrackListProps): ReactElement {
  const { playQueue } = useStores().playerStore.getState();
  const { contentPadding } = useBarLayout();
  const playFromIndex = useCallback(
    (index: number) => void playQueue(createTrackInput(trackIds, origin), index),
    [playQueue, trackIds, origin],
  );
  return (
    <FlashList
      {...listProps}
      data={trackIds}
      keyExtractor={(trackId) => trackId}
      renderItem={({ item, index }) => (
        <TrackRow trackId={item} index={index} albumArtist={albumArtist} onPress={playFromIndex} />
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: contentPadding }}
    />
  );
}
