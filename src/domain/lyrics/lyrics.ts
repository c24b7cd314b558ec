import sortBy from 'lodash/sortBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import type { Segment } from '@/domain/playback/segment';

/** A shorter pause in the singing is not shown. */
const MIN_BREAK_MS = 5000;

export interface TimedLine {
  timeMs: number;
  /** Empty for an instrumental break. */
  text: string;
}

export type Lyrics =
  | { kind: 'plain'; text: string }
  /** The lines have distinct times, in ascending order. */
  | { kind: 'synchronized'; lines: TimedLine[] };

/** Lines that share a time, such as a line and its translation, become one. */
function mergeSimultaneousLines(lines: TimedLine[]): TimedLine[] {
  const textsByTime = new Map<number, Set<string>>();
  for (const { timeMs, text } of sortBy(lines, 'timeMs')) {
    textsByTime.set(timeMs, (textsByTime.get(timeMs) ?? new Set<string>()).add(text));
  }
  return [...textsByTime].map(([timeMs, texts]) => ({
    timeMs,
    text: [...texts].filter(Boolean).join('\n'),
  }));
}

/** `unorderedLines` may include empty lines. Returns null if it has no others. */
export function createSynchronizedLyrics(unorderedLines: TimedLine[]): Lyrics | null {
  const introduction = { timeMs: 0, text: '' };
  const linesAndPauses = mergeSimultaneousLines([introduction, ...unorderedLines]).filter(
    ({ text }, index, lines) => text !== '' || lines[index - 1]?.text !== '',
  );
  const lines = linesAndPauses.filter(({ timeMs, text }, index) => {
    const nextTimeMs = linesAndPauses[index + 1]?.timeMs ?? timeMs;
    return text !== '' || nextTimeMs - timeMs >= MIN_BREAK_MS;
  });
  return lines.length > 0 ? { kind: 'synchronized', lines } : null;
}

/** Returns the part of a file's lyrics that is sung in `segment`. Plain lyrics cannot be divided. */
export function sliceLyrics(lyrics: Lyrics, segment: Segment | null): Lyrics | null {
  if (!segment || lyrics.kind === 'plain') return lyrics;
  const startMs = Math.round(segment.startSec * 1000);
  return createSynchronizedLyrics(
    lyrics.lines
      .map(({ timeMs, text }) => ({ timeMs: timeMs - startMs, text }))
      .filter(({ timeMs }) => timeMs >= 0 && timeMs < segment.durationSec * 1000),
  );
}

/** Returns the index of the line that is sung at `positionMs`, or -1 before the first. */
export function getLineIndexAt(lines: TimedLine[], positionMs: number): number {
  return sortedLastIndexBy(lines, { timeMs: positionMs, text: '' }, 'timeMs') - 1;
}
