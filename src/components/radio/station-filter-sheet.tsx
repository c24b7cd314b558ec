import { FlashList } from '@shopify/flash-list';
import upperFirst from 'lodash/upperFirst';
import { type ReactElement, useState } from 'react';
import * as z from 'zod';

import { AppText } from '@/components/ui/app-text';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { closeScreen } from '@/components/ui/navigation';
import { SearchField } from '@/components/ui/search-field';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import {
  getFilterValueLabel,
  MAX_STATION_QUERY_LENGTH,
  STATION_FILTER_NAMES,
  type StationFilterName,
} from '@/domain/radio/station-search';
import { formatQuantity } from '@/domain/text/format';
import { useStores, useStoreState } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';
import type { FilterChoice } from '@functions/stations/station-api-types';

import { useFilterChoices } from './use-station-search';

const paramsSchema = z.object({ filter: z.enum(STATION_FILTER_NAMES) });

function ChoiceRow({
  filter,
  choice,
}: {
  filter: StationFilterName;
  choice: FilterChoice;
}): ReactElement {
  const { updateSearch } = useStores().stationSearchStore.getState();
  return (
    <ListRow
      title={getFilterValueLabel(filter, choice.value)}
      detail={
        <AppText variant="subtitle" color="secondaryText" isTabular>
          {formatQuantity(choice.stationCount, 'station')}
        </AppText>
      }
      onPress={() => {
        closeScreen();
        updateSearch({ [filter]: choice.value });
      }}
    />
  );
}

interface ChoiceLoaderProps {
  filter: StationFilterName;
  choiceQuery: string;
  children(choices: FilterChoice[]): ReactElement;
}

/** Renders the loading, error and empty states of a filter's choices, and `children` with them. */
function ChoiceLoader({ filter, choiceQuery, children }: ChoiceLoaderProps): ReactElement {
  const search = useStoreState('stationSearchStore', (state) => state.search);
  const { data, error, refetch } = useFilterChoices({
    ...search,
    [filter]: '',
    filter,
    choiceQuery,
  });
  if (data?.choices.length) return children(data.choices);
  if (!data && !error) return <SkeletonRows rowCount={3} />;
  return (
    <SheetScrollView>
      {error ? (
        <ErrorState
          title="Couldn’t load the list"
          message={error.userMessage}
          onRetry={() => void refetch()}
        />
      ) : (
        <EmptyState
          graphic="search"
          title={`No ${filter} found`}
          message="Try another spelling, or clear the station search and the other filters."
        />
      )}
    </SheetScrollView>
  );
}

function CodecSheet(): ReactElement {
  return (
    <Sheet title="Codec" closeLabel="Cancel">
      <ChoiceLoader filter="codec" choiceQuery="">
        {(choices) => (
          <SheetScrollView hasInsets={false}>
            {choices.map((choice) => (
              <ChoiceRow key={choice.value} filter="codec" choice={choice} />
            ))}
          </SheetScrollView>
        )}
      </ChoiceLoader>
    </Sheet>
  );
}

function SearchableFilterSheet({ filter }: { filter: 'country' | 'tag' }): ReactElement {
  const [choiceQuery, setChoiceQuery] = useState('');
  const searchLabel = filter === 'country' ? 'Search countries' : 'Search tags';
  return (
    <Sheet isFullHeight title={upperFirst(filter)} closeLabel="Cancel">
      <SearchField
        label={searchLabel}
        placeholder={searchLabel}
        maxLength={MAX_STATION_QUERY_LENGTH}
        value={choiceQuery}
        onChangeText={setChoiceQuery}
      />
      <ChoiceLoader filter={filter} choiceQuery={choiceQuery}>
        {(choices) => (
          <FlashList
            // Other choices start at the top.
            key={`${choices.length} ${choices[0]?.value}`}
            data={choices}
            keyExtractor={({ value }) => value}
            renderItem={({ item }) => <ChoiceRow filter={filter} choice={item} />}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </ChoiceLoader>
    </Sheet>
  );
}

export function StationFilterSheet(): ReactElement {
  const { filter } = useRouteParams(paramsSchema);
  return filter === 'codec' ? <CodecSheet /> : <SearchableFilterSheet filter={filter} />;
}
