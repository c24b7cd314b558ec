import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/search-field';
import { TabScreen } from '@/components/ui/tab-screen';
import { EMPTY_STATION_SEARCH, MAX_STATION_QUERY_LENGTH } from '@/domain/radio/station-search';
import { formatQuantity } from '@/domain/text/format';
import { useStores, useStoreState } from '@/hooks/use-app';
import { useBackButton } from '@/hooks/use-back-button';
import { isShowingResults } from '@/stores/radio/station-search-store';

import { OfflineRadio } from './offline-radio';
import { RadioHome } from './radio-home';
import { StationFilterChips } from './station-filter-chips';
import { StationResults } from './station-results';
import { useStationSearch } from './use-station-search';

function StationSearchField(): ReactElement {
  const { updateSearch } = useStores().stationSearchStore.getState();
  const query = useStoreState('stationSearchStore', (state) => state.search.query);
  const totalCount = useStationSearch(EMPTY_STATION_SEARCH).data?.totalCount;
  return (
    <SearchField
      label="Search stations"
      placeholder={`Search ${totalCount ? formatQuantity(totalCount, 'station') : 'stations'}`}
      maxLength={MAX_STATION_QUERY_LENGTH}
      value={query}
      onChangeText={(text) => updateSearch({ query: text })}
    />
  );
}

function OnlineRadio(): ReactElement {
  const { showFavourites } = useStores().stationSearchStore.getState();
  const showsResults = useStoreState('stationSearchStore', isShowingResults);
  useBackButton(showsResults ? showFavourites : null);
  return (
    <>
      <StationSearchField />
      <StationFilterChips />
      {showsResults ? <StationResults /> : <RadioHome />}
    </>
  );
}

export function RadioScreen(): ReactElement {
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  return (
    <TabScreen
      title="Radio"
      actions={
        <Button
          variant="header"
          icon="add"
          label="Add station"
          onPress={() => router.push('/custom-station')}
        />
      }
    >
      {isOnline ? <OnlineRadio /> : <OfflineRadio />}
    </TabScreen>
  );
}
