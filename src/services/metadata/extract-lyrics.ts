import compact from 'lodash/compact';
import { type ILyricsTag, TimestampFormat } from 'music-metadata';

import type { Lyrics } from '@/domain/lyrics/lyrics';
import { parseLyrics } from '@/domain/lyrics/parse-lyrics';
import { TextFileError } from '@/domain/text/text-file-error';

import type { NativeTag } from './native-tags';

const TAG_NAME_PATTERN = /^(US?LT|SYLT|©LYR|((UN)?SYNCED ?)?LYRICS(-\w+)?)$/;
const LINE_START_PATTERN = /^[\r\n]+/;

/** A SYLT frame times either whole lines, or syllables with a line break before each line. */
function convertSyncTextToLrc(syncText: ILyricsTag['syncText']): string {
  const hasSyllables = syncText.some(({ text }) => LINE_START_PATTERN.test(text));
  return syncText
    .map(({ text, timestamp = 0 }, index) => {
      const startsLine = index === 0 || !hasSyllables || LINE_START_PATTERN.test(text);
      return startsLine ? `\n[0:${timestamp / 1000}]${text.trimStart()}` : text;
    })
    .join('');
}

function getTagText({ name, value }: NativeTag): string {
  if (typeof value === 'string') return value;
  const { text = '', syncText, timeStampFormat } = value as ILyricsTag;
  if (name !== 'SYLT') return text;
  return timeStampFormat === TimestampFormat.milliseconds ? convertSyncTextToLrc(syncText) : '';
}

/** Lyrics that are refused are no reason to refuse the music. */
function parseTag(tag: NativeTag): Lyrics | null {
  try {
    return parseLyrics(getTagText(tag));
  } catch (error) {
    if (error instanceof TextFileError) return null;
    throw error;
  }
}

/** Prefers synchronized lyrics. music-metadata's own LRC parser drops a line's repeated times. */
export function extractLyrics(tags: NativeTag[]): Lyrics | null {
  const lyricsTags = tags.filter(({ name, value }) => value && TAG_NAME_PATTERN.test(name));
  const candidates = compact(lyricsTags.map(parseTag));
  return candidates.find(({ kind }) => kind === 'synchronized') ?? candidates[0] ?? null;
}
