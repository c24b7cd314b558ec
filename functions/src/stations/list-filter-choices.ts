import sumBy from 'lodash/sumBy';

import { getCountryName } from '@/domain/radio/station-labels';
import type { StationFilterName } from '@/domain/radio/station-search';
import { foldText } from '@/domain/text/normalize';

import { createStationPredicate, matchStations } from './match-stations';
import { getStationIndexes } from './posting-table';
import type { FilterChoicesRequest, FilterChoicesResponse } from './station-api-types';
import type { StationIndex } from './station-index';

/** More than there are countries. Rarer tags are reached through `choiceQuery`. */
const MAX_CHOICE_COUNT = 300;

function getSearchText(filter: StationFilterName, value: string): string {
  return foldText(filter === 'country' ? `${getCountryName(value)} ${value}` : value);
}

export function listFilterChoices(
  index: StationIndex,
  { filter, choiceQuery, ...search }: FilterChoicesRequest,
): FilterChoicesResponse {
  const table = index.filters[filter];
  const matches = matchStations(index, { ...search, [filter]: '' });
  const isMatch = createStationPredicate(index, matches.stationIndexes);
  const foldedQuery = foldText(choiceQuery);
  const choices = table.keys
    .map((value, keyIndex) => ({
      value,
      stationCount: sumBy(getStationIndexes(table, keyIndex), (stationIndex) =>
        Number(isMatch(stationIndex)),
      ),
    }))
    .filter(({ stationCount }) => stationCount > 0)
    .filter(({ value }) => foldedQuery === '' || getSearchText(filter, value).includes(foldedQuery))
    .sort((left, right) => right.stationCount - left.stationCount);
  return { choices: choices.slice(0, MAX_CHOICE_COUNT) };
}
