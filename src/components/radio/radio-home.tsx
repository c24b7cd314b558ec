import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import { EMPTY_STATION_SEARCH } from '@/domain/radio/station-search';
import { useStores, useStoreState } from '@/hooks/use-app';

import { RecentStations } from './recent-stations';
import { RetryRow } from './retry-row';
import { StationList, StationRows } from './station-list';
import { TagGrid } from './tag-grid';
import { useStationSearch } from './use-station-search';

const POPULAR_STATION_COUNT = 10;

function PopularStations(): ReactElement {
  const { data, error, refetch } = useStationSearch(EMPTY_STATION_SEARCH);
  if (data)
    return (
      <StationRows stations={data.stations.slice(0, POPULAR_STATION_COUNT)} origin="Popular" />
    );
  if (error)
    return <RetryRow title="Couldn’t load stations" error={error} onRetry={() => void refetch()} />;
  return <SkeletonRows rowCount={3} />;
}

/** The default view: favourites, followed by other stations to tap. */
export function RadioHome(): ReactElement {
  const { showAllStations } = useStores().stationSearchStore.getState();
  const favourites = useStoreState('stationStore', (state) => state.favourites);
  return (
    <StationList
      stations={favourites}
      origin="Favourites"
      ListEmptyComponent={
        <ListRow
          title="No favourites yet"
          subtitle="Tap a station’s star to keep it here."
          leading={<IconTile icon="star-outline" />}
        />
      }
      ListFooterComponent={
        <>
          <RecentStations />
          <TagGrid />
          <SectionHeader
            title="Popular"
            action={{ label: 'All stations', onPress: showAllStations }}
          />
          <PopularStations />
        </>
      }
    />
  );
}
