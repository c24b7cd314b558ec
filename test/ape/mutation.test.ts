import * as fc from 'fast-check';

import { buildApeProgram, SANITIZER_FLAGS } from '@dev/node/build-ape-decoder';
import { readApeFixture } from '@test/support/ape';

import { runDecoder } from './run-decoder';

const SEED = 3990;
const MUTATION_COUNT = 50;
/** The descriptor, the header, the seek table and the first frame's header. */
const HEADER_BYTE_COUNT = 136;

function createMutationArbitrary(file: Buffer) {
  const offset = fc.oneof(fc.nat(HEADER_BYTE_COUNT), fc.nat(file.length - 1));
  const edits = fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1, maxLength: 3 });
  const byteCount = fc.option(fc.constant(file.length), { nil: file.length >> 1 });
  return fc.tuple(edits, byteCount).map(([byteEdits, mutatedByteCount]) => {
    const mutation = Buffer.from(file);
    for (const [byteOffset, value] of byteEdits) mutation[byteOffset] = value;
    return mutation.subarray(0, mutatedByteCount);
  });
}

test.each([
  '3-channels-16bit.ape',
  '6-channels-24bit.ape',
  '7-channels-16bit.ape',
  'stereo-24bit-loud-onset.ape',
  'stereo-8bit.ape',
])('a mutation of %s gives PCM or a decode error under ASan and UBSan', async (name) => {
  const executablePath = await buildApeProgram({ entryDirectory: 'cli', flags: SANITIZER_FLAGS });

  const property = fc.property(createMutationArbitrary(readApeFixture(name)), (mutation) => {
    const { status, stderr } = runDecoder(executablePath, mutation);
    expect(`${status} ${stderr}`).toMatch(/^(0 |1 (damaged|unsupported): .*\n)$/);
  });

  fc.assert(property, { seed: SEED, numRuns: MUTATION_COUNT, unbiased: true });
});
