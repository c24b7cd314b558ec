// music-metadata finds an Ogg file's length by reading every page, and stops at a damaged one.
import sum from 'lodash/sum';

import type { RandomAccessFile } from '@/services/files/file-storage';

import { readView } from './file-views';

const CAPTURE_PATTERN = 0x4f676753; // "OggS"
const GRANULE_POSITION_OFFSET = 6;
const SERIAL_NUMBER_OFFSET = 14;
const PAGE_HEADER_BYTE_COUNT = 27;
const OPUS_PRE_SKIP_OFFSET = 38;
const FIRST_PAGE_READ_BYTE_COUNT = 40;
// The largest page, and a tag that other software may have appended.
const TAIL_BYTE_COUNT = 131_072;

function isCompletePage(view: DataView, offset: number): boolean {
  const tableOffset = offset + PAGE_HEADER_BYTE_COUNT;
  const segmentCount = view.getUint8(tableOffset - 1);
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  const bodyByteCount = sum(bytes.subarray(tableOffset, tableOffset + segmentCount));
  return tableOffset + segmentCount + bodyByteCount <= view.byteLength;
}

/** Returns the sample count that the last page states, or 0 if the file chains several streams. */
export async function readOggSampleCount(
  file: RandomAccessFile,
  codec: 'ogg' | 'opus',
): Promise<number> {
  const firstPage = await readView(file, 0, FIRST_PAGE_READ_BYTE_COUNT);
  const serialNumber = firstPage.getUint32(SERIAL_NUMBER_OFFSET);
  const preSkip = codec === 'opus' ? firstPage.getUint16(OPUS_PRE_SKIP_OFFSET, true) : 0;
  const tail = await readView(file, Math.max(0, file.byteCount - TAIL_BYTE_COUNT), TAIL_BYTE_COUNT);
  for (let offset = tail.byteLength - PAGE_HEADER_BYTE_COUNT; offset >= 0; offset--) {
    if (tail.getUint32(offset) !== CAPTURE_PATTERN) continue;
    if (tail.getUint32(offset + SERIAL_NUMBER_OFFSET) !== serialNumber) continue;
    if (!isCompletePage(tail, offset)) continue;
    const granulePosition = Number(tail.getBigInt64(offset + GRANULE_POSITION_OFFSET, true));
    if (granulePosition > preSkip) return granulePosition - preSkip;
  }
  return 0;
}
