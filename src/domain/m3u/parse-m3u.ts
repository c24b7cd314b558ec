import { removeFileExtension } from '@/domain/import/import-plan';
import { isHlsManifest } from '@/domain/radio/stream-playlist';
import { formatInteger } from '@/domain/text/format';
import { iterateLines } from '@/domain/text/lines';
import { cleanText } from '@/domain/text/normalize';
import { TextFileError } from '@/domain/text/text-file-error';

/** Holds the getTrackKey of an exported entry. Other players read it as a comment. */
export const TRACK_KEY_DIRECTIVE = 'DUSKDIAL-TRACK';

const MAX_ENTRY_COUNT = 100_000;
const DEFAULT_NAME = 'Imported playlist';
const DIRECTIVE_PATTERN = /^#\s*([\w-]+)\s*:([^]*)$/;

export interface M3uEntry {
  /** A path or URL, as the file spells it. */
  location: string;
  /** The text of #EXTINF, usually "Artist - Title". */
  label?: string;
  durationMs?: number;
  trackKey?: string;
}

export interface M3uPlaylist {
  name: string;
  entries: M3uEntry[];
}

type EntryDetails = Omit<M3uEntry, 'location'>;

/** Parses "215,Artist - Title". A duration of -1 or 0 means that it is unknown. */
function parseExtinf(value: string): EntryDetails {
  const durationSec = parseFloat(value);
  return {
    label: cleanText(value.replace(/^[^,]*,?/, '')),
    durationMs: durationSec > 0 ? durationSec * 1000 : undefined,
  };
}

function assertM3u(text: string, fileName: string): void {
  if (!/\.m3u8?$/i.test(fileName) && !/^\s*#EXTM3U/i.test(text)) {
    throw new TextFileError('This isn’t a playlist file. Choose one that ends in .m3u or .m3u8.');
  }
  if (isHlsManifest(text)) {
    throw new TextFileError('This file describes a live stream, not a list of songs.');
  }
}

/** Parses plain or extended M3U. Throws a TextFileError if it is neither, is empty or is too long. */
export function parseM3u(text: string, fileName: string): M3uPlaylist {
  assertM3u(text, fileName);
  const entries: M3uEntry[] = [];
  let name = '';
  let details: EntryDetails = {};

  for (const line of iterateLines(text)) {
    if (line.startsWith('#')) {
      const [, keyword = '', value = ''] = DIRECTIVE_PATTERN.exec(line) ?? [];
      const directive = keyword.toUpperCase();
      if (directive === 'PLAYLIST') name = cleanText(value);
      if (directive === 'EXTINF') Object.assign(details, parseExtinf(value));
      if (directive === TRACK_KEY_DIRECTIVE) details.trackKey = cleanText(value);
    } else if (entries.length < MAX_ENTRY_COUNT) {
      // "Copy as path" in Windows adds the quotes.
      entries.push({ ...details, location: line.replace(/^"(.+)"$/, '$1') });
      details = {};
    } else {
      throw new TextFileError(
        `This playlist has more than ${formatInteger(MAX_ENTRY_COUNT)} entries. Split it and try again.`,
      );
    }
  }

  if (entries.length === 0) throw new TextFileError('This playlist file lists no songs.');
  return { name: name || cleanText(removeFileExtension(fileName)) || DEFAULT_NAME, entries };
}
