import trim from 'lodash/trim';

import { cleanText } from '@/domain/text/normalize';

// ICY does not escape apostrophes, so a title ends only before the next field or the end of the block.
const STREAM_TITLE_PATTERN = /StreamTitle='(.*?)'(?:; ?\w+=|;?$)/;

/** ICY declares no encoding. Icecast sends Latin-1 by default, and most other servers UTF-8. */
function decodeMetadata(byteString: string): string {
  const bytes = Uint8Array.from(byteString, (character) => character.charCodeAt(0));
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return byteString;
  }
}

/**
 * `metadata` has one character for each byte. Returns null if it names no song: between songs, many
 * stations send only " - ".
 */
export function parseIcyTitle(metadata: string): string | null {
  const title = STREAM_TITLE_PATTERN.exec(cleanText(decodeMetadata(metadata)))?.[1] ?? '';
  return trim(title, ' -') || null;
}
