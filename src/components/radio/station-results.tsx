import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import { TabScrollView } from '@/components/ui/tab-screen';
import { TextButton } from '@/components/ui/text-button';
import { getSearchTitle, hasFilters } from '@/domain/radio/station-search';
import { formatQuantity } from '@/domain/text/format';
import { useStores, useStoreState } from '@/hooks/use-app';
import { INSETS, SIZES } from '@/styles/metrics';

import { RetryRow } from './retry-row';
import { StationList } from './station-list';
import { type StationSearchResult, useStationSearch } from './use-station-search';

/** `totalCount` is null while the search is running. */
function ResultSummary({ totalCount }: { totalCount: number | null }): ReactElement {
  const { clearFilters } = useStores().stationSearchStore.getState();
  const isFiltered = useStoreState('stationSearchStore', (state) => hasFilters(state.search));
  return (
    <View style={styles.summary}>
      <AppText aria-live="polite" variant="label" color="secondaryText">
        {totalCount === null ? 'Searching…' : formatQuantity(totalCount, 'station')}
      </AppText>
      {isFiltered && <TextButton isCompact label="Clear filters" onPress={clearFilters} />}
    </View>
  );
}

function NoResults(): ReactElement {
  const { clearFilters } = useStores().stationSearchStore.getState();
  const isFiltered = useStoreState('stationSearchStore', (state) => hasFilters(state.search));
  return (
    <TabScrollView>
      <EmptyState
        graphic="search"
        title="No stations found"
        message={
          isFiltered
            ? 'Try the search without its filters.'
            : 'Try fewer words, or add the station by its stream address.'
        }
      >
        {isFiltered ? (
          <Button label="Clear filters" onPress={clearFilters} />
        ) : (
          <Button
            icon="add"
            label="Add by address"
            onPress={() => router.push('/custom-station')}
          />
        )}
      </EmptyState>
    </TabScrollView>
  );
}

function NextPageFooter({ result }: { result: StationSearchResult }): ReactElement | null {
  if (result.isFetchNextPageError && !result.isFetching) {
    return (
      <RetryRow
        title="Couldn’t load more"
        error={result.error}
        onRetry={() => void result.fetchNextPage()}
      />
    );
  }
  return result.hasNextPage ? <SkeletonRows rowCount={2} /> : null;
}

export function StationResults(): ReactElement {
  const { setLastResults } = useStores().stationSearchStore.getState();
  const search = useStoreState('stationSearchStore', (state) => state.search);
  const result = useStationSearch(search);
  const { data, error, isPlaceholderData } = result;

  useEffect(() => {
    if (data?.totalCount) setLastResults(data.stations);
  }, [data, setLastResults]);

  function loadNextPage(): void {
    if (result.hasNextPage && !result.isFetching && !error) void result.fetchNextPage();
  }

  if (error && !data) {
    return (
      <TabScrollView>
        <ErrorState
          title="Couldn’t search stations"
          message={error.userMessage}
          onRetry={() => void result.refetch()}
        />
      </TabScrollView>
    );
  }
  const totalCount = data && !isPlaceholderData ? data.totalCount : null;
  if (totalCount === 0) return <NoResults />;
  return (
    <StationList
      // Other results start at the top.
      key={`${data?.totalCount} ${data?.stations[0]?.stationId}`}
      stations={data?.stations ?? []}
      origin={getSearchTitle(search)}
      ListHeaderComponent={<ResultSummary totalCount={totalCount} />}
      ListEmptyComponent={<SkeletonRows />}
      ListFooterComponent={<NextPageFooter result={result} />}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: INSETS.screen,
  },
});
