import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { STATION_FILTER_NAMES, type StationSearch } from '@/domain/radio/station-search';

import { findStationIndexes } from './posting-table';
import { joinAdjacentWords, splitWords } from './search-terms';
import type { StationIndex } from './station-index';
import { type MatchMode, type QueryWord, scoreWord, type StationScores } from './word-scores';

/** Bounds the work of one request. Later words are ignored. */
const MAX_QUERY_WORD_COUNT = 12;
/** A misspelling often matches one or two obscure names exactly. */
const MIN_STRICT_MATCH_COUNT = 3;
/** People add these to names that do not have them, so a lenient match does not require them. */
const GENERIC_WORDS = ['radio', 'fm', 'am', 'the', 'and', 'station', 'live', 'online'];
const GENERIC_WORD_WEIGHT = 0.25;

export interface StationMatches {
  /** In order of popularity. */
  stationIndexes: number[];
  /** The weighted mean score of the query's words, by station index. */
  textScores: StationScores;
}

function applyFilters(index: StationIndex, search: StationSearch): number[] {
  let stationIndexes = range(index.stationCount);
  for (const name of STATION_FILTER_NAMES.filter((filterName) => search[filterName] !== '')) {
    const isSelected = createStationPredicate(
      index,
      findStationIndexes(index.filters[name], search[name]),
    );
    stationIndexes = stationIndexes.filter(isSelected);
  }
  return stationIndexes;
}

/** Returns a constant-time test for membership in `stationIndexes`. */
export function createStationPredicate(
  { stationCount }: StationIndex,
  stationIndexes: Iterable<number>,
): (stationIndex: number) => boolean {
  const flags = new Uint8Array(stationCount);
  for (const stationIndex of stationIndexes) flags[stationIndex] = 1;
  return (stationIndex) => flags[stationIndex] === 1;
}

function parseQuery(query: string): QueryWord[] {
  const words = splitWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  const pairs = joinAdjacentWords(words);
  return words.map((word, wordIndex) => ({
    word,
    phrases: pairs.slice(Math.max(0, wordIndex - 1), wordIndex + 1),
    isLast: wordIndex === words.length - 1,
  }));
}

function getWordWeight({ word }: QueryWord): number {
  return GENERIC_WORDS.includes(word) ? GENERIC_WORD_WEIGHT : 1;
}

function matchWords(
  index: StationIndex,
  candidateIndexes: number[],
  queryWords: QueryWord[],
  mode: MatchMode,
): StationMatches {
  const textScores = new Float32Array(index.stationCount);
  let stationIndexes = candidateIndexes;
  for (const queryWord of queryWords) {
    const scores = scoreWord(index, queryWord, mode);
    const weight = getWordWeight(queryWord) / sumBy(queryWords, getWordWeight);
    const isOptional = mode === 'lenient' && GENERIC_WORDS.includes(queryWord.word);
    if (!isOptional) stationIndexes = stationIndexes.filter((stationIndex) => scores[stationIndex]);
    for (const stationIndex of stationIndexes) {
      textScores[stationIndex] =
        (textScores[stationIndex] ?? 0) + weight * (scores[stationIndex] ?? 0);
    }
  }
  return {
    stationIndexes: stationIndexes.filter((stationIndex) => textScores[stationIndex]),
    textScores,
  };
}

/** Each word of the query must match. Typos are allowed only if almost no station matches without. */
export function matchStations(index: StationIndex, search: StationSearch): StationMatches {
  const stationIndexes = applyFilters(index, search);
  if (search.query === '') return { stationIndexes, textScores: new Float32Array() };
  const queryWords = parseQuery(search.query);
  const matches = matchWords(index, stationIndexes, queryWords, 'strict');
  if (matches.stationIndexes.length >= MIN_STRICT_MATCH_COUNT) return matches;
  return matchWords(index, stationIndexes, queryWords, 'lenient');
}
