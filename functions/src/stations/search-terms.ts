import { foldText } from '@/domain/text/normalize';

const UNSPACED_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/gu;
const WORD_PATTERN = /\p{L}[\p{L}\p{M}]*|\p{N}+/gu;

/** "SWR3 Café" gives swr, 3, cafe. In a script without spaces, each character is a word. */
export function splitWords(text: string): string[] {
  return foldText(text).replace(UNSPACED_SCRIPT_PATTERN, ' $& ').match(WORD_PATTERN) ?? [];
}

/** Classic, fm, uk gives classicfm, fmuk. */
export function joinAdjacentWords(words: readonly string[]): string[] {
  return words.slice(1).map((word, index) => `${words[index]}${word}`);
}
