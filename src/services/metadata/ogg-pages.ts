import sum from 'lodash/sum';

import type { RandomAccessFile } from '@/services/files/file-storage';

import { readView } from './file-views';

const CAPTURE_PATTERN = 0x4f676753; // "OggS"
const FLAGS_OFFSET = 5;
const STREAM_START_FLAG = 0x02;
const GRANULE_POSITION_OFFSET = 6;
const SERIAL_NUMBER_OFFSET = 14;
const SEQUENCE_NUMBER_OFFSET = 18;
const SEGMENT_COUNT_OFFSET = 26;
const HEADER_BYTE_COUNT = 27;
const MAX_PAGE_BYTE_COUNT = 65_307;
const BLOCK_BYTE_COUNT = 262_144;

export interface OggPage {
  byteCount: number;
  isStreamStart: boolean;
  /** The stream's sample count at the end of the page. 0 for headers, and -1 if no packet ends. */
  granulePosition: number;
  serialNumber: number;
  sequenceNumber: number;
}

/** Returns null unless a complete page starts at `offset`. */
function parsePage(block: DataView, offset: number): OggPage | null {
  const tableOffset = offset + HEADER_BYTE_COUNT;
  if (tableOffset > block.byteLength || block.getUint32(offset) !== CAPTURE_PATTERN) return null;
  const segmentCount = block.getUint8(offset + SEGMENT_COUNT_OFFSET);
  const bytes = new Uint8Array(block.buffer, block.byteOffset, block.byteLength);
  const bodyByteCount = sum(bytes.subarray(tableOffset, tableOffset + segmentCount));
  const byteCount = HEADER_BYTE_COUNT + segmentCount + bodyByteCount;
  if (offset + byteCount > block.byteLength) return null;
  return {
    byteCount,
    isStreamStart: (block.getUint8(offset + FLAGS_OFFSET) & STREAM_START_FLAG) !== 0,
    granulePosition: Number(block.getBigInt64(offset + GRANULE_POSITION_OFFSET, true)),
    serialNumber: block.getUint32(offset + SERIAL_NUMBER_OFFSET, true),
    sequenceNumber: block.getUint32(offset + SEQUENCE_NUMBER_OFFSET, true),
  };
}

/** Calls `onPage` for each complete page, in order. Other bytes are skipped. */
export async function readOggPages(
  file: RandomAccessFile,
  onPage: (page: OggPage) => void,
): Promise<void> {
  let position = 0;
  let isLastBlock = false;
  while (!isLastBlock) {
    const block = await readView(file, position, BLOCK_BYTE_COUNT);
    isLastBlock = block.byteLength < BLOCK_BYTE_COUNT;
    // A page that starts later may continue in the next block.
    const endOffset = isLastBlock ? block.byteLength : BLOCK_BYTE_COUNT - MAX_PAGE_BYTE_COUNT;
    let offset = 0;
    while (offset < endOffset) {
      const page = parsePage(block, offset);
      if (page) onPage(page);
      offset += page?.byteCount ?? 1;
    }
    position += offset;
  }
}
