import UFuzzy from '@leeoniya/ufuzzy';

import {
  findKeyIndexesByPrefix,
  findStationIndexes,
  getStationIndexes,
  type PostingTable,
} from './posting-table';
import type { StationIndex } from './station-index';

/** How well a query word matches a station, by where it is found. */
const MATCH_SCORES = {
  phrase: 1.15,
  word: 1,
  joinedWords: 0.95,
  typo: 0.7,
  topic: 0.6,
  infix: 0.4,
};
/** The share of a score that the shortest prefix keeps. A longer prefix keeps more. */
const MIN_PREFIX_SHARE = 0.7;
const MIN_INFIX_LENGTH = 4;
const MIN_TYPO_WORD_LENGTH = 4;

const NUMBER_WORDS = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
];

/** Allows one inserted, missing, wrong or transposed letter, after the first. */
const typoMatcher = new UFuzzy({
  // The defaults know only Latin letters. A needle is one folded word, in any script.
  interSplit: ' ',
  intraChars: '.',
  intraMode: 1,
  intraRules: () => ({
    intraSlice: [1, Infinity],
    intraIns: 1,
    intraSub: 1,
    intraTrn: 1,
    intraDel: 1,
  }),
});

/** One score a station, by station index. 0 means no match. */
export type StationScores = Float32Array;

function raiseScores(scores: StationScores, stationIndexes: Uint32Array, score: number): void {
  for (const stationIndex of stationIndexes) {
    scores[stationIndex] = Math.max(scores[stationIndex] ?? 0, score);
  }
}

/** Gives `fullScore` for a key as long as `text`, and less for a longer key. */
function scoreKeys(
  scores: StationScores,
  table: PostingTable,
  keyIndexes: readonly number[],
  text: string,
  fullScore: number,
): void {
  for (const keyIndex of keyIndexes) {
    const typedShare = Math.min(1, text.length / (table.keys[keyIndex]?.length ?? 1));
    const share = MIN_PREFIX_SHARE + (1 - MIN_PREFIX_SHARE) * typedShare ** 2;
    raiseScores(scores, getStationIndexes(table, keyIndex), fullScore * share);
  }
}

function scorePrefixes(
  scores: StationScores,
  table: PostingTable,
  text: string,
  fullScore: number,
): void {
  scoreKeys(scores, table, findKeyIndexesByPrefix(table, text), text, fullScore);
}

function scoreInfixes(scores: StationScores, table: PostingTable, word: string): void {
  table.keys.forEach((key, keyIndex) => {
    if (key.includes(word))
      raiseScores(scores, getStationIndexes(table, keyIndex), MATCH_SCORES.infix);
  });
}

function scoreTypos(scores: StationScores, table: PostingTable, word: string): void {
  const candidateIndexes = findKeyIndexesByPrefix(table, word.charAt(0));
  const keyIndexes = typoMatcher.filter(table.keys, word, candidateIndexes) ?? [];
  scoreKeys(scores, table, keyIndexes, word, MATCH_SCORES.typo);
}

function scoreExactKey(
  scores: StationScores,
  table: PostingTable,
  key: string,
  score: number,
): void {
  raiseScores(scores, findStationIndexes(table, key), score);
}

export interface QueryWord {
  word: string;
  /** `word` joined to each of its neighbours in the query. */
  phrases: string[];
  /** The last word may be only partly typed. */
  isLast: boolean;
}

/** `lenient` also allows a typo in each word, and any word to be incomplete. */
export type MatchMode = 'strict' | 'lenient';

/** Returns the best match of one query word in each station. */
export function scoreWord(
  { stationCount, nameWords, joinedNameWords, topicWords }: StationIndex,
  { word, phrases, isLast }: QueryWord,
  mode: MatchMode,
): StationScores {
  const scores = new Float32Array(stationCount);
  const mayBePartial = isLast || mode === 'lenient';
  const scoreText = mayBePartial ? scorePrefixes : scoreExactKey;
  scoreText(scores, nameWords, word, MATCH_SCORES.word);
  scoreText(scores, joinedNameWords, word, MATCH_SCORES.joinedWords);
  scoreExactKey(scores, topicWords, word, MATCH_SCORES.topic);
  for (const phrase of phrases) {
    scorePrefixes(scores, nameWords, phrase, MATCH_SCORES.phrase);
    scorePrefixes(scores, joinedNameWords, phrase, MATCH_SCORES.phrase);
  }
  if (NUMBER_WORDS.includes(word)) {
    scoreExactKey(scores, nameWords, String(NUMBER_WORDS.indexOf(word)), MATCH_SCORES.word);
  }
  if (mayBePartial && word.length >= MIN_INFIX_LENGTH) scoreInfixes(scores, nameWords, word);
  if (mode === 'lenient' && word.length >= MIN_TYPO_WORD_LENGTH && !/\d/.test(word)) {
    scoreTypos(scores, nameWords, word);
    scoreTypos(scores, joinedNameWords, word);
  }
  return scores;
}
