import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { iterateLines } from '@/domain/text/lines';

import { parseStreamUrl } from './stream-url';

const PLS_HEADER_PATTERN = /^\[playlist\]$/i;
const PLS_ENTRY_PATTERN = /^file(\d+)\s*=\s*(.+)$/i;
const ABSOLUTE_URL_PATTERN = /^[a-z]+:\/\//i;

/** An HLS manifest is also M3U, but it lists the segments of one stream, which the decoder reads. */
export function isHlsManifest(text: string): boolean {
  return /^#EXT-X-/m.test(text);
}

function getEntries(lines: string[]): string[] {
  if (lines.some((line) => PLS_HEADER_PATTERN.test(line))) {
    const matches = compact(lines.map((line) => PLS_ENTRY_PATTERN.exec(line)));
    return sortBy(matches, ([, number]) => Number(number)).map(([, , url = '']) => url);
  }
  const entries = lines.filter((line) => !line.startsWith('#'));
  // Without its header, an M3U differs from other text only by starting with a URL.
  const isM3u =
    lines[0]?.toUpperCase().startsWith('#EXTM3U') || ABSOLUTE_URL_PATTERN.test(entries[0] ?? '');
  return isM3u ? entries : [];
}

/** Returns the http(s) entries of a PLS or M3U playlist in order, and none for any other text. */
export function parseStreamPlaylist(text: string, playlistUrl: string): string[] {
  const lines = [...iterateLines(text)];
  return uniq(compact(getEntries(lines).map((entry) => parseStreamUrl(entry, playlistUrl))));
}
