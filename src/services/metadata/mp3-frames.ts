// music-metadata estimates an MP3's length. Gapless playback needs the exact number of samples.
import type { RandomAccessFile } from '@/services/files/file-storage';

import { readView } from './file-views';

const MPEG1_BITRATES_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_BITRATES_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_VERSION = 3;
const SAMPLE_RATES_BY_VERSION: Record<number, number[]> = {
  0: [11_025, 12_000, 8000],
  2: [22_050, 24_000, 16_000],
  [MPEG1_VERSION]: [44_100, 48_000, 32_000],
};

const HEADER_BYTE_COUNT = 4;
const SCAN_BYTE_COUNT = 65_536;
const CONFIRMING_FRAME_COUNT = 3;
const DECODER_DELAY_SAMPLE_COUNT = 529;
const XING_ALL_FIELDS = 0xf;
const XING_FRAME_READ_BYTE_COUNT = 192;
// Beyond this difference from the size in the Xing header, the file was cut or concatenated.
const XING_SIZE_TOLERANCE = 1 / 16;

interface FrameHeader {
  byteCount: number;
  sampleCount: number;
  sampleRate: number;
  /** Offset of a Xing header from the start of the frame. */
  xingOffset: number;
}

export interface Mp3Length {
  sampleCount: number;
  sampleRate: number;
}

/** Returns null unless a Layer III frame starts at `offset`. */
function parseFrameHeader(view: DataView, offset: number): FrameHeader | null {
  if (offset + HEADER_BYTE_COUNT > view.byteLength) return null;
  const bits = view.getUint32(offset);
  if (((bits >>> 16) & 0xffe6) !== 0xffe2) return null;

  const version = (bits >>> 19) & 3;
  const isMpeg1 = version === MPEG1_VERSION;
  const bitrateKbps = (isMpeg1 ? MPEG1_BITRATES_KBPS : MPEG2_BITRATES_KBPS)[(bits >>> 12) & 15];
  const sampleRate = SAMPLE_RATES_BY_VERSION[version]?.[(bits >>> 10) & 3];
  if (!bitrateKbps || !sampleRate) return null;

  const sampleCount = isMpeg1 ? 1152 : 576;
  const paddingByteCount = (bits >>> 9) & 1;
  const isMono = ((bits >>> 6) & 3) === 3;
  const sideInfoByteCounts = isMpeg1 ? { mono: 17, stereo: 32 } : { mono: 9, stereo: 17 };
  return {
    byteCount: Math.floor((sampleCount * bitrateKbps * 125) / sampleRate) + paddingByteCount,
    sampleCount,
    sampleRate,
    xingOffset: HEADER_BYTE_COUNT + sideInfoByteCounts[isMono ? 'mono' : 'stereo'],
  };
}

function hasFrameSequence(view: DataView, offset: number, frameCount: number): boolean {
  const header = parseFrameHeader(view, offset);
  if (!header) return false;
  return frameCount === 1 || hasFrameSequence(view, offset + header.byteCount, frameCount - 1);
}

/** Returns the position of the first run of frames within 64 kB of `position`, or null. */
export async function findMp3Frame(
  file: RandomAccessFile,
  position: number,
): Promise<number | null> {
  const view = await readView(file, position, SCAN_BYTE_COUNT);
  for (let offset = 0; offset < view.byteLength; offset++) {
    if (view.getUint8(offset) !== 0xff) continue;
    if (hasFrameSequence(view, offset, CONFIRMING_FRAME_COUNT)) return position + offset;
  }
  return null;
}

/** Returns the sample count that a Xing and LAME header state, less encoder delay and padding. */
function parseXingSampleCount(
  frame: DataView,
  header: FrameHeader,
  streamByteCount: number,
): number | null {
  const { xingOffset } = header;
  const lameOffset = xingOffset + 120;
  if (frame.byteLength < XING_FRAME_READ_BYTE_COUNT) return null;
  const readIdentifier = (offset: number): string =>
    String.fromCharCode(...new Uint8Array(frame.buffer, frame.byteOffset + offset, 4));
  if (!['Xing', 'Info'].includes(readIdentifier(xingOffset))) return null;
  if (frame.getUint32(xingOffset + 4) !== XING_ALL_FIELDS) return null;
  const sizeRatio = streamByteCount / frame.getUint32(xingOffset + 12);
  if (Math.abs(sizeRatio - 1) > XING_SIZE_TOLERANCE) return null;

  const encodedSampleCount = frame.getUint32(xingOffset + 8) * header.sampleCount;
  if (!['LAME', 'Lavf', 'Lavc'].includes(readIdentifier(lameOffset))) return encodedSampleCount;
  const delayAndPadding = frame.getUint32(lameOffset + 20);
  const delay = (delayAndPadding >>> 12) & 0xfff;
  const padding = Math.max(delayAndPadding & 0xfff, DECODER_DELAY_SAMPLE_COUNT);
  return Math.max(0, encodedSampleCount - delay - padding);
}

async function countSamples(file: RandomAccessFile, firstFramePosition: number): Promise<number> {
  let sampleCount = 0;
  let position: number | null = firstFramePosition;
  while (position !== null) {
    const view = await readView(file, position, SCAN_BYTE_COUNT);
    let offset = 0;
    for (let header = parseFrameHeader(view, 0); header; header = parseFrameHeader(view, offset)) {
      sampleCount += header.sampleCount;
      offset += header.byteCount;
    }
    position = offset > 0 ? position + offset : await findMp3Frame(file, position);
  }
  return sampleCount;
}

/** `firstFramePosition` is a result of findMp3Frame. */
export async function readMp3Length(
  file: RandomAccessFile,
  firstFramePosition: number,
): Promise<Mp3Length> {
  const frame = await readView(file, firstFramePosition, XING_FRAME_READ_BYTE_COUNT);
  const header = parseFrameHeader(frame, 0);
  if (!header) throw new Error(`No MP3 frame at firstFramePosition ${firstFramePosition}`);
  const sampleCount =
    parseXingSampleCount(frame, header, file.byteCount - firstFramePosition) ??
    (await countSamples(file, firstFramePosition));
  return { sampleCount, sampleRate: header.sampleRate };
}
