import { formatByteCount } from '@/domain/text/format';
import { TextFileError } from '@/domain/text/text-file-error';

import type { ExternalFile } from './file-picker';
import type { FileStorage } from './file-storage';
import { readPickedFile } from './read-picked-file';

export const MAX_TEXT_BYTE_COUNT = 50_000_000;

const NOT_UTF8_MESSAGE = 'This file isn’t UTF-8 text. Save it as UTF-8 and try again.';

function decodeUtf8(bytes: Uint8Array): string {
  // UTF-16 without a byte order mark is often valid UTF-8, with a zero byte beside each letter.
  if (bytes.includes(0)) throw new TextFileError(NOT_UTF8_MESSAGE);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new TextFileError(NOT_UTF8_MESSAGE, { cause });
  }
}

/**
 * Returns the text of a user's file, without its byte order mark. Rejects with a TextFileError if
 * the file is too large or is not UTF-8, and with the storage's error if it cannot be read.
 */
export async function readTextFile(fileStorage: FileStorage, file: ExternalFile): Promise<string> {
  if (file.byteCount > MAX_TEXT_BYTE_COUNT) {
    throw new TextFileError(`This file is larger than ${formatByteCount(MAX_TEXT_BYTE_COUNT)}.`);
  }
  return decodeUtf8(await readPickedFile(fileStorage, file));
}
