import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useDebounce } from 'use-debounce';

import { HOUR_MS } from '@/domain/clock/durations';
import type { StationSearch } from '@/domain/radio/station-search';
import { useServices } from '@/hooks/use-app';
import type { BackendError } from '@/services/backend/backend-client';
import { fetchFilterChoices, searchStations } from '@/services/radio/station-directory';
import type {
  FilterChoicesRequest,
  FilterChoicesResponse,
  SearchStationsResponse,
} from '@functions/stations/station-api-types';

const TYPING_DEBOUNCE_MS = 200;
const STALE_TIME_MS = HOUR_MS;

export type StationSearchResult = UseInfiniteQueryResult<SearchStationsResponse, BackendError>;

/** Pages repeat a station if the catalogue is replaced between two of them. */
function mergePages({ pages }: { pages: SearchStationsResponse[] }): SearchStationsResponse {
  const stations = pages.flatMap((page) => page.stations);
  return { stations: uniqBy(stations, 'stationId'), totalCount: pages[0]?.totalCount ?? 0 };
}

/**
 * Returns the loaded pages of `search` as one. Each search has its own cache entry, so a late
 * response never replaces a newer one. The previous results stay until the next arrive.
 */
export function useStationSearch(typedSearch: StationSearch): StationSearchResult {
  const { backendClient } = useServices();
  const [query] = useDebounce(typedSearch.query.trim(), TYPING_DEBOUNCE_MS);
  const search = { ...typedSearch, query };
  return useInfiniteQuery({
    queryKey: ['stations', search],
    queryFn: ({ pageParam, signal }) =>
      searchStations(backendClient, { ...search, offset: pageParam }, signal),
    initialPageParam: 0,
    getNextPageParam({ stations, totalCount }, _pages, offset) {
      const nextOffset = offset + stations.length;
      return nextOffset < totalCount ? nextOffset : null;
    },
    select: mergePages,
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
}

export function useFilterChoices(
  typedRequest: FilterChoicesRequest,
): UseQueryResult<FilterChoicesResponse, BackendError> {
  const { backendClient } = useServices();
  const [choiceQuery] = useDebounce(typedRequest.choiceQuery.trim(), TYPING_DEBOUNCE_MS);
  const request = { ...typedRequest, choiceQuery };
  return useQuery({
    queryKey: ['stationFilterChoices', request],
    queryFn: ({ signal }) => fetchFilterChoices(backendClient, request, signal),
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
}
