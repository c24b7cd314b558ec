import { execFileSync, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import { buildApeCli, buildApeProgram, runCompiler } from '@dev/node/build-ape-decoder';
import { createId3v2Tag, joinApeFiles, readApeFixture, setApeFields } from '@test/support/ape';

import { INPUT_PATH, runDecoder } from './run-decoder';

const EXPECTED_RESULTS = JSON.parse(readApeFixture('expected.json').toString());
const THREE_FRAME_NAME = 'three-frames-silent-identical-stereo.ape';
const THREE_FRAME_FILE = readApeFixture(THREE_FRAME_NAME);
const THREE_FRAME_MD5 = EXPECTED_RESULTS[THREE_FRAME_NAME].pcmMd5;

async function decodeBytes(input, options?) {
  return runDecoder(await buildApeCli(), input, options);
}

function computeMd5(bytes) {
  return createHash('md5').update(bytes).digest('hex');
}

function invertByte(file, offset) {
  const result = Buffer.from(file);
  result[offset] ^= 0xff;
  return result;
}

describe('a valid file', () => {
  test.each(Object.keys(EXPECTED_RESULTS))('%s decodes to its checksum', async (name) => {
    const { pcm } = await decodeBytes(readApeFixture(name));

    expect(computeMd5(pcm)).toBe(EXPECTED_RESULTS[name].pcmMd5);
  });

  test.each(['1', '2', '8'])('decodes to the same PCM on %s threads', async (threadCount) => {
    const { pcm } = await decodeBytes(THREE_FRAME_FILE, ['--threads', threadCount]);

    expect(computeMd5(pcm)).toBe(THREE_FRAME_MD5);
  });

  test.each([0, 1001])('decodes after an ID3v2 tag with %d padding bytes', async (byteCount) => {
    const tag = createId3v2Tag({ TPE1: 'FLEETWOOD MAC ' });

    const { pcm } = await decodeBytes(
      Buffer.concat([tag, Buffer.alloc(byteCount), THREE_FRAME_FILE]),
    );

    expect(computeMd5(pcm)).toBe(THREE_FRAME_MD5);
  });

  test.each([1, 73_727, 73_728, 150_001])('decodes exactly from block %d', async (blockIndex) => {
    const { pcm: completePcm } = await decodeBytes(THREE_FRAME_FILE);

    const { pcm } = await decodeBytes(THREE_FRAME_FILE, ['--start', String(blockIndex / 44_100)]);

    expect(computeMd5(pcm)).toBe(computeMd5(completePcm.subarray(blockIndex * 4)));
  });

  test('gives its last block for a start beyond its end', async () => {
    expect((await decodeBytes(THREE_FRAME_FILE, ['--start', '99'])).pcm).toHaveLength(4);
  });

  test('gives a WAV header that states its format', async () => {
    const { output } = await decodeBytes(readApeFixture('stereo-24bit-96khz.ape'));

    expect({
      channelCount: output.readUInt16LE(22),
      sampleRate: output.readUInt32LE(24),
      bitsPerSample: output.readUInt16LE(34),
      dataByteCount: output.readUInt32LE(40),
    }).toEqual({ channelCount: 2, sampleRate: 96_000, bitsPerSample: 24, dataByteCount: 57_600 });
  });

  test('gives an RF64 header for more than 4 GiB of PCM', async () => {
    const frames = joinApeFiles(Array(1000).fill(readApeFixture('8-channels-16bit.ape')));
    writeFileSync(INPUT_PATH, setApeFields(frames, { blocksPerFrame: 1e6, finalFrameBlocks: 1e6 }));

    const header = execFileSync('sh', [
      '-c',
      '"$0" "$1" /dev/stdout 2>/dev/null | cat',
      await buildApeCli(),
      INPUT_PATH,
    ]);

    expect([header.toString('latin1', 0, 4), Number(header.readBigUInt64LE(28))]).toEqual([
      'RF64',
      16e9,
    ]);
  });
});

describe('an invalid file', () => {
  test.each([
    ['unsupported', 'version', 3970],
    ['unsupported', 'version', 4000],
    ['unsupported', 'bitsPerSample', 32],
    ['unsupported', 'channelCount', 0],
    ['unsupported', 'channelCount', 9],
    ['unsupported', 'sampleRate', 0],
    ['unsupported', 'compressionLevel', 2500],
    ['unsupported', 'formatFlags', 4096],
    ['damaged', 'descriptorBytes', 4_294_967_295],
    ['damaged', 'headerBytes', 0],
    ['damaged', 'seekTableBytes', 4_294_967_295],
    ['damaged', 'blocksPerFrame', 0],
    ['damaged', 'blocksPerFrame', 1_000_001],
    ['damaged', 'finalFrameBlocks', 73_729],
    ['damaged', 'frameCount', 4],
  ])('is %s when %s is %d', async (kind, field, value) => {
    const { stderr } = await decodeBytes(setApeFields(THREE_FRAME_FILE, { [field]: value }));

    expect(stderr).toContain(`${kind}: ${field} is ${value}, expected`);
  });

  test.each([
    ['is empty', Buffer.alloc(0), "the input has no Monkey's Audio signature"],
    ['ends in its header', THREE_FRAME_FILE.subarray(0, 60), 'the input ends inside the header'],
    ['lacks a frame', THREE_FRAME_FILE.subarray(0, 1000), 'frame 2 starts beyond the end'],
    ['ends in its last frame', THREE_FRAME_FILE.subarray(0, -100), "a frame's range-coded data"],
    ['has a wrong CRC', invertByte(THREE_FRAME_FILE, 132), 'frame 0 fails its CRC check'],
  ])('is damaged when it %s', async (_description, input, expectedDetail) => {
    expect((await decodeBytes(input)).stderr).toContain(`damaged: ${expectedDetail}`);
  });

  test('leaves no incomplete output', async () => {
    expect(await decodeBytes(THREE_FRAME_FILE.subarray(0, -100))).toMatchObject({
      status: 1,
      output: null,
    });
  });
});

describe('the command', () => {
  test.each([
    ['--threads', '0'],
    ['--start', '-1'],
    ['--start', 'soon'],
  ])('refuses %s %s', async (option, value) => {
    const { stderr } = await decodeBytes(THREE_FRAME_FILE, [option, value]);

    expect(stderr).toContain(`${option} must be`);
  });

  test('does not overwrite its input', async () => {
    writeFileSync(INPUT_PATH, THREE_FRAME_FILE);

    spawnSync(await buildApeCli(), [INPUT_PATH, INPUT_PATH]);

    expect(computeMd5(readFileSync(INPUT_PATH))).toBe(computeMd5(THREE_FRAME_FILE));
  });

  test('names a missing compiler', async () => {
    const build = buildApeProgram({ entryDirectory: 'cli', flags: [], compiler: 'missing-c++' });

    await expect(build).rejects.toThrow('needs a C++20 compiler, and missing-c++ is not on PATH');
  });
});

test('the TurboModule compiles against React Native’s headers', async () => {
  const includeFlags = ['', 'jsi', 'callinvoker', 'react/nativemodule/core'].flatMap(
    (directory) => ['-isystem', `node_modules/react-native/ReactCommon/${directory}`],
  );
  const sourcePath = 'modules/ape-decoder/turbo-module/ApeDecoderModule.cpp';

  const compilation = runCompiler(['-fsyntax-only', '-Werror', ...includeFlags, sourcePath]);

  await expect(compilation).resolves.toBeUndefined();
});
