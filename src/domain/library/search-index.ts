import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { foldText } from '@/domain/text/normalize';

/** Rows that have some of their text in common, such as the tracks of an album. */
interface SearchGroup {
  ids: string[];
  startOffset: number;
  /** The offset that follows the shared line. */
  sharedEndOffset: number;
  /** The offset that follows the line of each id. */
  rowEndOffsets: number[];
  endOffset: number;
}

/**
 * The searchable text of many rows as one string. Without a JIT, one native `indexOf` over it is
 * faster than a call for each row, and a match in a group's shared text settles all of its rows.
 */
export interface SearchIndex {
  /** For each group, the shared line and one line for each id. Each ends with a line feed. */
  text: string;
  groups: SearchGroup[];
}

/** Returns `text` as one folded line. Quotes become straight, because iOS types curly ones. */
export function foldSearchText(text: string): string {
  return foldText(text).replace(/\s/g, ' ').replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

export function createSearchIndex(idGroups: string[][], text: string): SearchIndex {
  let offset = 0;

  function skipLine(): number {
    offset = text.indexOf('\n', offset) + 1;
    return offset;
  }

  const groups = idGroups.map((ids) => {
    const startOffset = offset;
    const sharedEndOffset = skipLine();
    const rowEndOffsets = ids.map(skipLine);
    return { ids, startOffset, sharedEndOffset, rowEndOffsets, endOffset: offset };
  });
  return { text, groups };
}

/** Returns the folded words of `searchText`, longest first: that word matches the fewest lines. */
export function getSearchWords(searchText: string): string[] {
  return sortBy(uniq(compact(foldSearchText(searchText).split(' '))), (word) => -word.length);
}

function hasWords(text: string, words: string[]): boolean {
  return words.every((word) => text.includes(word));
}

function filterGroup(text: string, group: SearchGroup, words: string[]): string[] {
  const groupText = text.slice(group.startOffset, group.endOffset);
  if (!hasWords(groupText, words)) return [];
  const lines = groupText.split('\n');
  const unsharedWords = words.filter((word) => !lines[0]!.includes(word));
  return group.ids.filter((_id, rowIndex) => hasWords(lines[rowIndex + 1]!, unsharedWords));
}

/** Returns the ids, in index order, whose text contains every word of `searchText`. */
export function findMatchingIds({ text, groups }: SearchIndex, searchText: string): string[] {
  const words = getSearchWords(searchText);
  const [longestWord] = words;
  if (longestWord === undefined) return groups.flatMap(({ ids }) => ids);

  const matchingIds: string[] = [];
  let groupIndex = 0;
  let matchOffset = text.indexOf(longestWord);
  while (matchOffset !== -1) {
    while (groups[groupIndex]!.endOffset <= matchOffset) groupIndex++;
    const group = groups[groupIndex]!;
    if (words.length > 1 || matchOffset < group.sharedEndOffset) {
      matchingIds.push(...(words.length > 1 ? filterGroup(text, group, words) : group.ids));
      matchOffset = text.indexOf(longestWord, group.endOffset);
      continue;
    }
    const { ids, rowEndOffsets, endOffset } = group;
    for (let rowIndex = 0; matchOffset !== -1 && matchOffset < endOffset; rowIndex++) {
      while (rowEndOffsets[rowIndex]! <= matchOffset) rowIndex++;
      matchingIds.push(ids[rowIndex]!);
      matchOffset = text.indexOf(longestWord, rowEndOffsets[rowIndex]);
    }
  }
  return matchingIds;
}

/** Applies the rule of findMatchingIds to one name, for a list that is too short to index. */
export function matchesSearch(name: string, searchText: string): boolean {
  return hasWords(foldSearchText(name), getSearchWords(searchText));
}
