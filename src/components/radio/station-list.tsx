import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';

import type { Station } from '@/domain/station';
import { useBarLayout } from '@/hooks/use-bar-layout';

import { StationRow } from './station-row';
import { usePlayStations } from './use-play-stations';

interface StationRowsProps {
  stations: readonly Station[];
  /** The list's title, which Now Playing shows. */
  origin: string;
}

type StationListProps = StationRowsProps &
  Pick<
    FlashListProps<Station>,
    'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached'
  >;

/** Tapping a station replaces the queue with the list and starts there. */
export function StationList({ stations, origin, ...listProps }: StationListProps): ReactElement {
  const playFromIndex = usePlayStations(stations, origin);
  const { contentPadding } = useBarLayout();
  const listRef = useRef<FlashListRef<Station>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={stations}
      keyExtractor={({ stationId }) => stationId}
      renderItem={({ item, index }) => (
        <StationRow station={item} index={index} onPress={playFromIndex} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: contentPadding }}
    />
  );
}

/** A short list inside the footer of a StationList. */
export function StationRows({ stations, origin }: StationRowsProps): ReactElement[] {
  const playFromIndex = usePlayStations(stations, origin);
  return stations.map((station, index) => (
    <StationRow key={station.stationId} station={station} index={index} onPress={playFromIndex} />
  ));
}
