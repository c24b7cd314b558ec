import trim from 'lodash/trim';

import { cleanText } from '@/domain/text/normalize';

// ICY does not escape apostrophes, so a title ends only before the next field or the end of the block.
const STREAM_TITLE_PATTERN = /StreamTitle='(.*?)'(?:; ?\w+=|;?$)/;

/** Returns null if `metadata` names no song. Between songs, many stations send only " - ". */
export function parseIcyTitle(metadata: string): string | null {
  const title = STREAM_TITLE_PATTERN.exec(cleanText(metadata))?.[1] ?? '';
  return trim(title, ' -') || null;
}
