import { getIdentityKey } from './normalize';

/** Returns the first `maxLength` code points of `text`, without a trailing space. */
export function truncateName(text: string, maxLength: number): string {
  // A code point has at most two code units, so the rest of a long text need not be split.
  return [...text.slice(0, maxLength * 2)].slice(0, maxLength).join('').trimEnd();
}

/** Returns `baseName`, shortened and numbered until its identity key is not in `usedNameKeys`. */
export function createUniqueName(
  baseName: string,
  maxLength: number,
  usedNameKeys: ReadonlySet<string>,
): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? '' : ` (${copyNumber})`;
    const name = truncateName(baseName, maxLength - suffix.length) + suffix;
    if (!usedNameKeys.has(getIdentityKey(name))) return name;
  }
}
