import { formatByteCount } from '@/domain/text/format';
import { TextFileError } from '@/domain/text/text-file-error';
import { truncateName } from '@/domain/text/unique-name';
import type { AppServices } from '@/services/app-services';
import { MAX_TEXT_BYTE_COUNT } from '@/services/files/read-text-file';

const EXPORT_DIRECTORY = 'exports';
/** A file name may have 255 bytes, and a code point takes up to four. */
const MAX_BASE_NAME_LENGTH = 60;
/** What a file system or a URI reserves, and the leading dot that would hide the file. */
const UNSAFE_CHARACTER_PATTERN = /^\.|[\u0000-\u001f"#%*/:<>?[\\\]^`{|}]/g;

export interface TextExport {
  /** Any text. It is made safe for a file name. */
  baseName: string;
  extension: string;
  mimeType: string;
  text: string;
}

/** Shares `text` as a UTF-8 file. Rejects with a TextFileError if the app could not read it back. */
export async function shareTextFile(
  { cacheStorage, fileSharer }: Pick<AppServices, 'cacheStorage' | 'fileSharer'>,
  { baseName, extension, mimeType, text }: TextExport,
): Promise<void> {
  const bytes = new TextEncoder().encode(text);
  if (bytes.length > MAX_TEXT_BYTE_COUNT) {
    throw new TextFileError(
      `The file would be over ${formatByteCount(MAX_TEXT_BYTE_COUNT)}, which is more than Duskdial can read back.`,
    );
  }

  // An Android app may read its file after the share sheet has closed, so the next export deletes it.
  for (const { path } of await cacheStorage.listFiles(EXPORT_DIRECTORY)) {
    await cacheStorage.deleteFile(path);
  }
  const safeBaseName = baseName.replace(UNSAFE_CHARACTER_PATTERN, '_');
  const name = `${truncateName(safeBaseName, MAX_BASE_NAME_LENGTH)}.${extension}`;
  const path = `${EXPORT_DIRECTORY}/${name}`;
  await cacheStorage.writeFile(path, bytes);
  await fileSharer.shareFile({ uri: cacheStorage.getUri(path), name, mimeType });
}
