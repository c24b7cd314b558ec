import { ImportError } from '@/domain/import/import-error';
import type { RandomAccessFile } from '@/services/files/file-storage';

import { createMemoryFile, readView } from './file-views';

const SUPPORTED_VERSION = 3990;
const MAX_PADDING_BYTE_COUNT = 1_048_576;
const PADDING_BLOCK_BYTE_COUNT = 4096;

const DESCRIPTOR_BYTE_COUNT = 52;
const VERSION_OFFSET = 4;
const DESCRIPTOR_SIZE_OFFSET = 8;
const HEADER_BYTE_COUNT = 24;

const ID3V1_BYTE_COUNT = 128;
const TAG_FOOTER_BYTE_COUNT = 32;
const TAG_SIZE_OFFSET = 12;
const MAX_TAG_BYTE_COUNT = 32_000_000;

export interface ApeSections {
  /** An APE file of only the stream header and the APE tag. */
  container: RandomAccessFile;
  id3v1Tag: RandomAccessFile | null;
}

async function hasSignature(
  file: RandomAccessFile,
  position: number,
  signature: string,
): Promise<boolean> {
  if (position < 0) return false;
  return String.fromCharCode(...(await file.readBytes(position, signature.length))) === signature;
}

/** Returns where an APE stream starts, at `startPosition` or after zero padding, or else null. */
export async function findApeStream(
  file: RandomAccessFile,
  startPosition: number,
): Promise<number | null> {
  const endPosition = Math.min(file.byteCount, startPosition + MAX_PADDING_BYTE_COUNT);
  for (let position = startPosition; position < endPosition; position += PADDING_BLOCK_BYTE_COUNT) {
    const block = await file.readBytes(position, PADDING_BLOCK_BYTE_COUNT);
    const index = block.findIndex((byte) => byte !== 0);
    if (index === -1) continue;
    if (await hasSignature(file, position + index, 'MACF'))
      throw new ImportError('floatingPointApe');
    return (await hasSignature(file, position + index, 'MAC ')) ? position + index : null;
  }
  return null;
}

/** Returns the items and footer of the APE tag that ends at `endPosition`, or no bytes. */
async function readApeTag(stream: RandomAccessFile, endPosition: number): Promise<Uint8Array> {
  const footerPosition = endPosition - TAG_FOOTER_BYTE_COUNT;
  if (!(await hasSignature(stream, footerPosition, 'APETAGEX'))) return new Uint8Array(0);
  const footer = await readView(stream, footerPosition, TAG_FOOTER_BYTE_COUNT);
  const byteCount = footer.getUint32(TAG_SIZE_OFFSET, true);
  if (byteCount > Math.min(endPosition, MAX_TAG_BYTE_COUNT)) return new Uint8Array(0);
  return stream.readBytes(endPosition - byteCount, byteCount);
}

async function readStreamHeader(stream: RandomAccessFile): Promise<Uint8Array> {
  const descriptor = await readView(stream, 0, DESCRIPTOR_BYTE_COUNT);
  if (descriptor.byteLength < DESCRIPTOR_BYTE_COUNT) throw new ImportError('damaged');
  if (descriptor.getUint16(VERSION_OFFSET, true) < SUPPORTED_VERSION) {
    throw new ImportError('oldApeVersion');
  }
  const headerPosition = descriptor.getUint32(DESCRIPTOR_SIZE_OFFSET, true);
  const header = await stream.readBytes(headerPosition, HEADER_BYTE_COUNT);
  if (header.length < HEADER_BYTE_COUNT) throw new ImportError('damaged');
  return header;
}

/**
 * music-metadata loads everything after the audio's stated end, and throws unless that is an APE
 * tag. So the tags are found from the end of the file, and it is given a copy with no audio.
 */
export async function readApeSections(stream: RandomAccessFile): Promise<ApeSections> {
  const header = await readStreamHeader(stream);
  const id3v1Position = stream.byteCount - ID3V1_BYTE_COUNT;
  const finalTag = await readApeTag(stream, stream.byteCount);
  const hasId3v1Tag = finalTag.length === 0 && (await hasSignature(stream, id3v1Position, 'TAG'));
  const apeTag = hasId3v1Tag ? await readApeTag(stream, id3v1Position) : finalTag;

  const bytes = new Uint8Array(DESCRIPTOR_BYTE_COUNT + HEADER_BYTE_COUNT + apeTag.length);
  bytes.set(await stream.readBytes(0, DESCRIPTOR_SIZE_OFFSET));
  bytes[DESCRIPTOR_SIZE_OFFSET] = DESCRIPTOR_BYTE_COUNT;
  bytes.set(header, DESCRIPTOR_BYTE_COUNT);
  bytes.set(apeTag, DESCRIPTOR_BYTE_COUNT + HEADER_BYTE_COUNT);
  const id3v1Bytes = hasId3v1Tag ? await stream.readBytes(id3v1Position, ID3V1_BYTE_COUNT) : null;
  return {
    container: createMemoryFile(bytes),
    id3v1Tag: id3v1Bytes && createMemoryFile(id3v1Bytes),
  };
}
