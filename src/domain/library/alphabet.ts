/** "#" stands for every name that does not start with a Latin letter. */
export const INDEX_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ#'];

const MIN_INDEXED_ROW_COUNT = 20;

export interface LetterStart {
  letter: string;
  rowIndex: number;
}

/** `initials` holds one of INDEX_LETTERS for each row of a list in alphabetical order. */
export function needsAlphabetIndex(initials: string): boolean {
  return initials.length >= MIN_INDEXED_ROW_COUNT;
}

function findFirstRowIndex(initials: string, letter: string): number {
  // Digits sort before A and other scripts after Z. "#" prefers the end, where it is drawn.
  const lastLatinIndex = letter === '#' ? initials.search(/[A-Z]#/) : -1;
  return initials.indexOf(letter, lastLatinIndex);
}

/** Returns the letters that occur in `initials`, in the order of INDEX_LETTERS. */
export function getLetterStarts(initials: string): LetterStart[] {
  return INDEX_LETTERS.map((letter) => ({
    letter,
    rowIndex: findFirstRowIndex(initials, letter),
  })).filter(({ rowIndex }) => rowIndex !== -1);
}

/** Returns the start of INDEX_LETTERS[letterIndex], or of the next letter that has rows, or the last. */
export function findLetterStart(
  letterStarts: LetterStart[],
  letterIndex: number,
): LetterStart | undefined {
  const nextStart = letterStarts.find(({ letter }) => INDEX_LETTERS.indexOf(letter) >= letterIndex);
  return nextStart ?? letterStarts.at(-1);
}
