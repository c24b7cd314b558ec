import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
} from 'strtok3/core';

import type { RandomAccessFile } from '@/services/files/file-storage';

/** Lets music-metadata read only the parts of a file that it needs. */
export class FileTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: IRandomAccessFileInfo;
  private readonly file: RandomAccessFile;

  /** `extension` selects the parser; music-metadata's own detection fails under Metro. */
  constructor(file: RandomAccessFile, extension: string) {
    super();
    this.file = file;
    this.fileInfo = { size: file.byteCount, path: `audio.${extension}` };
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: INormalizedReadChunkOptions,
  ): Promise<number> {
    const bytes = await this.file.readBytes(position, length);
    if (bytes.length < length && !mayBeLess) throw new EndOfStreamError();
    target.set(bytes);
    return bytes.length;
  }
}
