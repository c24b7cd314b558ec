/** Yields each line that is not blank, trimmed. It is lazy, so that a caller can stop at a limit. */
export function* iterateLines(text: string): Generator<string> {
  for (const [line] of text.matchAll(/\S[^\r\n]*/g)) yield line.trimEnd();
}
