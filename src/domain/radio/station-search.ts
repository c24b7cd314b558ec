import { joinDetails } from '@/domain/text/format';

import { getCountryName, getTagLabel } from './station-labels';

export const MAX_STATION_QUERY_LENGTH = 100;

export const STATION_FILTER_NAMES = ['country', 'tag', 'codec'] as const;

export type StationFilterName = (typeof STATION_FILTER_NAMES)[number];

/** An empty string restricts nothing. */
export type StationSearch = Record<'query' | StationFilterName, string>;

/** Selects every station. */
export const EMPTY_STATION_SEARCH: StationSearch = { query: '', country: '', tag: '', codec: '' };

export function hasFilters(search: StationSearch): boolean {
  return STATION_FILTER_NAMES.some((name) => search[name] !== '');
}

export function getFilterValueLabel(name: StationFilterName, value: string): string {
  switch (name) {
    case 'country':
      return getCountryName(value);
    case 'tag':
      return getTagLabel(value);
    case 'codec':
      return value;
  }
}

/** "“night” · Portugal · Jazz". */
export function getSearchTitle(search: StationSearch): string {
  const filterLabels = STATION_FILTER_NAMES.map((name) => getFilterValueLabel(name, search[name]));
  const query = search.query.trim();
  return joinDetails(query && `“${query}”`, ...filterLabels) || 'All stations';
}
