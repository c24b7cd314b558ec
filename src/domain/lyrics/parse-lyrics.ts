import mapKeys from 'lodash/mapKeys';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { Lrc } from 'lrc-kit';

import { cleanText } from '@/domain/text/normalize';
import { TextFileError } from '@/domain/text/text-file-error';

import { createSynchronizedLyrics, type Lyrics, type TimedLine } from './lyrics';

const MAX_LINE_COUNT = 2000;
const MAX_CHARACTER_COUNT = 200_000;
/** A line, its transliteration and its translation. With more, the times are incidental. */
const MAX_LINES_PER_TIME = 3;

const COMMA_TIME_PATTERN = /(\[\d+:\d+),(\d+\])/g;
const TIME_PATTERN = /[<[]\d+:\d+([.,:]\d+){0,2}[>\]]/g;
/** Editors put these before right-to-left text, where they hide a line's time from the parser. */
const DIRECTION_MARK_PATTERN = /^[\u200b-\u200f\u202a-\u202e]+/gm;
const HEADER_PATTERN = /^\[ ?(al|ar|au|by|id|la|length|offset|re|ti|tool|ve) ?:.*\]$/i;

function checkLength(characterCount: number, lineCount = 0): void {
  if (characterCount > MAX_CHARACTER_COUNT || lineCount > MAX_LINE_COUNT) {
    throw new TextFileError('It’s too long to be lyrics.');
  }
}

function parseTimedLines(text: string): TimedLine[] {
  const lrcText = text.replace(DIRECTION_MARK_PATTERN, '').replace(COMMA_TIME_PATTERN, '$1.$2');
  // lrc-kit's enhanced mode joins words whose separating space has a time of its own.
  const { info, lyrics } = Lrc.parse(lrcText, { enhanced: false });
  // A positive offset shows the lines sooner.
  const offsetMs = Number(mapKeys(info, (_value, name) => name.toLowerCase()).offset) || 0;
  checkLength(sumBy(lyrics, 'content.length'), lyrics.length);
  return lyrics.map(({ timestamp, content }) => ({
    timeMs: Math.max(0, Math.round(timestamp * 1000 - offsetMs)),
    text: cleanText(content.replace(TIME_PATTERN, '')),
  }));
}

function parsePlainLines(text: string): string[] {
  const lines = text.replace(TIME_PATTERN, '').split(/\r\n|\r|\n/);
  checkLength(text.length, lines.length);
  return lines.map(cleanText).filter((line) => !HEADER_PATTERN.test(line));
}

/** Reads LRC or plain text. Returns null if it has no words, and throws a TextFileError if too many. */
export function parseLyrics(text: string): Lyrics | null {
  checkLength(text.length);
  const timedLines = parseTimedLines(text);
  const plainLines = parsePlainLines(text);
  const timeCount = uniqBy(timedLines, 'timeMs').length;
  if (plainLines.filter(Boolean).length <= timeCount * MAX_LINES_PER_TIME) {
    return createSynchronizedLyrics(timedLines);
  }
  const plainText = plainLines.join('\n').replace(/\n{3,}/g, '\n\n');
  return { kind: 'plain', text: plainText.trim() };
}
