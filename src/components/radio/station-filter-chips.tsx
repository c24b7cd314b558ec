import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import {
  getFilterValueLabel,
  STATION_FILTER_NAMES,
  type StationFilterName,
} from '@/domain/radio/station-search';
import { useStores, useStoreState } from '@/hooks/use-app';
import { isShowingResults } from '@/stores/radio/station-search-store';
import { GAPS, INSETS } from '@/styles/metrics';

import { openStationFilter } from './station-navigation';

function FilterChip({ filter }: { filter: StationFilterName }): ReactElement {
  const { updateSearch } = useStores().stationSearchStore.getState();
  const value = useStoreState('stationSearchStore', (state) => state.search[filter]);
  if (value === '') {
    return (
      <Chip
        label={upperFirst(filter)}
        trailingIcon="chevron-down"
        style={styles.chip}
        onPress={() => openStationFilter(filter)}
      />
    );
  }
  const label = getFilterValueLabel(filter, value);
  return (
    <Chip
      isSelected
      label={label}
      aria-label={`Remove the ${filter} filter ${label}`}
      trailingIcon="close"
      style={styles.chip}
      onPress={() => updateSearch({ [filter]: '' })}
    />
  );
}

export function StationFilterChips(): ReactElement {
  const { showFavourites } = useStores().stationSearchStore.getState();
  const showsResults = useStoreState('stationSearchStore', isShowingResults);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chips}
      contentContainerStyle={styles.content}
    >
      <Chip
        icon="star"
        label="Favourites"
        isSelected={!showsResults}
        style={styles.chip}
        onPress={showFavourites}
      />
      {STATION_FILTER_NAMES.map((filter) => (
        <FilterChip key={filter} filter={filter} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 0, flexShrink: 0 },
  // Narrower than other chips, so that all four fit on most phones.
  chip: { gap: 3, paddingHorizontal: 10 },
  content: { gap: GAPS.chip, paddingHorizontal: INSETS.screen, paddingTop: 6, paddingBottom: 9 },
});
