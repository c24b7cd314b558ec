import deburr from 'lodash/deburr';

// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. The combining marks of
// other scripts, such as Devanagari vowel signs, are part of the spelling.
const DIACRITIC_PATTERN = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]/g;

const SORTED_DIGIT_COUNT = 10;

/** Returns `text` in NFC, with control characters and runs of white space reduced to one space. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim();
}

/** Two names with the same key are the same artist, album, genre or playlist. */
export function getIdentityKey(name: string): string {
  return cleanText(name).toLowerCase();
}

/** Removes the differences that search and sorting ignore: case, accents and character width. */
export function foldText(text: string): string {
  const unaccentedText = text.normalize('NFKD').replace(DIACRITIC_PATTERN, '').normalize('NFC');
  return deburr(unaccentedText.toLowerCase()).replace(/ς/g, 'σ');
}

/** Returns a key whose binary order is the natural order of names: "Émile" < "Eve", "2" < "10". */
export function getSortKey(name: string): string {
  return foldText(name)
    .replace(/^["'‘“([¿¡.]+/, '')
    .replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGIT_COUNT, '0'));
}
