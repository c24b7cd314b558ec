import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import sumBy from 'lodash/sumBy';

/** The offset and size of each field, in a file with no prefix. */
const FIELDS = {
  version: [4, 2],
  descriptorBytes: [8, 4],
  headerBytes: [12, 4],
  seekTableBytes: [16, 4],
  sourceHeaderBytes: [20, 4],
  frameDataBytes: [24, 4],
  compressionLevel: [52, 2],
  formatFlags: [54, 2],
  blocksPerFrame: [56, 4],
  finalFrameBlocks: [60, 4],
  frameCount: [64, 4],
  bitsPerSample: [68, 2],
  channelCount: [70, 2],
  sampleRate: [72, 4],
};
const SEEK_TABLE_OFFSET = 76;

export const BLOCKS_PER_FRAME = 73_728;
export const FRAME_DURATION_SEC = BLOCKS_PER_FRAME / 44_100;
/** tone-1khz.ape is one frame of exactly 1,672 cycles at amplitude 0.5. tone-3khz.ape has three times as many. */
export const TONE_FREQUENCY_HZ = 1672 / FRAME_DURATION_SEC;

// Relative to the project root, because a bundled native test has no __dirname.
export function getApeFixturePath(name: string) {
  return resolve('test/fixtures/ape', name);
}

export function readApeFixture(name: string) {
  return readFileSync(getApeFixturePath(name));
}

export function setApeFields(file: Buffer, values: Partial<Record<keyof typeof FIELDS, number>>) {
  const result = Buffer.from(file);
  for (const [name, value] of Object.entries(values)) result.writeUIntLE(value, ...FIELDS[name]);
  return result;
}

/** Joins files of one full frame each. Frames are independent, so the result is a valid file. */
export function joinApeFiles(files: Buffer[]) {
  const frames = files.map((file) => file.subarray(file.readUInt32LE(SEEK_TABLE_OFFSET)));
  const seekTable = Buffer.alloc(frames.length * 4);
  let frameOffset = SEEK_TABLE_OFFSET + seekTable.length;
  frames.forEach((frame, index) => {
    seekTable.writeUInt32LE(frameOffset, index * 4);
    frameOffset += frame.length;
  });
  const headers = setApeFields(files[0].subarray(0, SEEK_TABLE_OFFSET), {
    seekTableBytes: seekTable.length,
    sourceHeaderBytes: 0,
    frameDataBytes: sumBy(frames, 'length'),
    frameCount: frames.length,
  });
  return Buffer.concat([headers, seekTable, ...frames]);
}

function encodeIntegers(...values: number[]) {
  return Buffer.from(new Uint32Array(values).buffer);
}

/** Returns an APEv2 tag with a footer and no header. A Buffer value is a picture. */
export function createApeTag(items: Record<string, string | Buffer>) {
  const itemBytes = Object.entries(items).map(([key, value]) => {
    const isText = typeof value === 'string';
    const bytes = isText ? Buffer.from(value) : Buffer.concat([Buffer.from('cover.jpg\0'), value]);
    return Buffer.concat([
      encodeIntegers(bytes.length, isText ? 0 : 2),
      Buffer.from(`${key}\0`),
      bytes,
    ]);
  });
  const footerFields = encodeIntegers(
    2000,
    sumBy(itemBytes, 'length') + 32,
    itemBytes.length,
    0,
    0,
    0,
  );
  return Buffer.concat([...itemBytes, Buffer.from('APETAGEX'), footerFields]);
}

/** Returns an ID3v2.3 tag. A Buffer value is a front cover. */
export function createId3v2Tag(frames: Record<string, string | Buffer>) {
  const frameBytes = Object.entries(frames).map(([id, value]) => {
    const prefix = typeof value === 'string' ? '\0' : '\0image/jpeg\0\x03\0';
    const body = Buffer.concat([Buffer.from(prefix), Buffer.from(value)]);
    return Buffer.concat([
      Buffer.from(id),
      encodeIntegers(body.length).reverse(),
      Buffer.alloc(2),
      body,
    ]);
  });
  const size = [21, 14, 7, 0].map((shift) => (sumBy(frameBytes, 'length') >> shift) & 0x7f);
  return Buffer.concat([Buffer.from('ID3\x03\0\0'), Buffer.from(size), ...frameBytes]);
}

export function createId3v1Tag(title: string) {
  return Buffer.from(`TAG${title}`.padEnd(127, '\0') + '\xff', 'latin1');
}
