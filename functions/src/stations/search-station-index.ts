import { matchStations, type StationMatches } from './match-stations';
import { splitWords } from './search-terms';
import type { SearchStationsRequest, SearchStationsResponse } from './station-api-types';
import { readStation, type StationIndex } from './station-index';

/** The share that is added to the score of a query that spells the whole name. */
const COVERAGE_WEIGHT = 0.2;
/** The score lost for each tenfold fall in popularity rank. */
const POPULARITY_WEIGHT = 0.18;
/** Makes the differences among the most popular stations small. */
const POPULARITY_RANK_OFFSET = 100;

function rankMatches(
  { nameLengths, stationCount }: StationIndex,
  { stationIndexes, textScores }: StationMatches,
  query: string,
): number[] {
  const queryLength = splitWords(query).join('').length;
  const scores = new Float32Array(stationCount);
  for (const stationIndex of stationIndexes) {
    const coverage = Math.min(1, queryLength / (nameLengths[stationIndex] ?? 0));
    scores[stationIndex] =
      (textScores[stationIndex] ?? 0) * (1 + COVERAGE_WEIGHT * coverage ** 2) -
      POPULARITY_WEIGHT * Math.log10(stationIndex + POPULARITY_RANK_OFFSET);
  }
  return stationIndexes.sort((left, right) => (scores[right] ?? 0) - (scores[left] ?? 0));
}

/** Returns one page of stations: by relevance, or by popularity if the query is empty. */
export function searchStationIndex(
  index: StationIndex,
  request: SearchStationsRequest,
): SearchStationsResponse {
  const { query, offset, limit } = request;
  const matches = matchStations(index, request);
  const stationIndexes = query === '' ? matches.stationIndexes : rankMatches(index, matches, query);
  return {
    stations: stationIndexes
      .slice(offset, offset + limit)
      .map((stationIndex) => readStation(index, stationIndex)),
    totalCount: stationIndexes.length,
  };
}
