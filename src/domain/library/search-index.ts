import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { foldText } from '@/domain/text/normalize';

/**
 * The searchable text of many rows as one string. Without a JIT, one native `indexOf` over it is
 * several times faster than a call for each row.
 */
export interface SearchIndex {
  ids: string[];
  /** One line of folded text for each id. Every line ends with a line feed. */
  text: string;
  /** The offset in `text` that follows each line. */
  lineEndOffsets: number[];
}

/** Returns `text` as one folded line. Quotes become straight, because iOS types curly ones. */
export function foldSearchText(text: string): string {
  return foldText(text).replace(/\s/g, ' ').replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

export function createSearchIndex(ids: string[], text: string): SearchIndex {
  let offset = 0;
  const lineEndOffsets = ids.map(() => {
    offset = text.indexOf('\n', offset) + 1;
    return offset;
  });
  return { ids, text, lineEndOffsets };
}

/** Returns the folded words of `searchText`, longest first: that word matches the fewest lines. */
export function getSearchWords(searchText: string): string[] {
  return sortBy(uniq(compact(foldSearchText(searchText).split(' '))), (word) => -word.length);
}

/** Returns the ids, in index order, whose line contains every word of `searchText`. */
export function findMatchingIds(index: SearchIndex, searchText: string): string[] {
  const { ids, text, lineEndOffsets } = index;
  const [longestWord, ...otherWords] = getSearchWords(searchText);
  if (longestWord === undefined) return ids;

  function hasOtherWords(lineIndex: number): boolean {
    const line = text.slice(lineEndOffsets[lineIndex - 1], lineEndOffsets[lineIndex]);
    return otherWords.every((word) => line.includes(word));
  }

  const isSingleWord = otherWords.length === 0;
  const matchingIds: string[] = [];
  let lineIndex = 0;
  let matchOffset = text.indexOf(longestWord);
  while (matchOffset !== -1) {
    while (lineEndOffsets[lineIndex]! <= matchOffset) lineIndex++;
    if (isSingleWord || hasOtherWords(lineIndex)) matchingIds.push(ids[lineIndex]!);
    matchOffset = text.indexOf(longestWord, lineEndOffsets[lineIndex]);
  }
  return matchingIds;
}

/** Applies the rule of findMatchingIds to one name, for a list that is too short to index. */
export function matchesSearch(name: string, searchText: string): boolean {
  const foldedName = foldSearchText(name);
  return getSearchWords(searchText).every((word) => foldedName.includes(word));
}
