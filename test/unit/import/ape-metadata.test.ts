import { readFileSync } from 'node:fs';

import { createMemoryFile } from '@/services/metadata/file-views';
import { readMetadata } from '@/services/metadata/read-metadata';
import {
  createApeTag,
  createId3v1Tag,
  createId3v2Tag,
  joinApeFiles,
  readApeFixture,
  setApeFields,
} from '@test/support/ape';
import { getFixturePath } from '@test/support/fixtures';

const AUDIO = readApeFixture('stereo-24bit-96khz.ape');
const COVER = readFileSync(getFixturePath('metadata/cover.jpg'));
const APE_TAG = createApeTag({ Title: 'Été 夏', 'Cover Art (Front)': COVER });
const ID3V2_TAG = createId3v2Tag({ TIT2: 'Prefix', TPE1: 'AC/DC', APIC: COVER });
const ID3V1_TAG = createId3v1Tag('Suffix');

function readParts(...parts) {
  return readMetadata(createMemoryFile(Buffer.concat(parts)));
}

test.each([
  ['no tag', [AUDIO]],
  ['every tag', [ID3V2_TAG, AUDIO, APE_TAG, ID3V1_TAG]],
])('a file with %s has its exact length', async (_description, parts) => {
  expect((await readParts(...parts)).properties).toMatchObject({
    format: 'ape',
    sampleRate: 96_000,
    sampleCount: 9600,
    bitDepth: 24,
  });
});

test.each([
  ['an APE tag', 'Été 夏', [AUDIO, APE_TAG]],
  ['an APE tag after stray bytes', 'Été 夏', [AUDIO, Buffer.alloc(9, 'x'), APE_TAG]],
  ['an ID3v2 prefix', 'Prefix', [ID3V2_TAG, AUDIO]],
  ['a padded ID3v2 prefix', 'Prefix', [ID3V2_TAG, Buffer.alloc(5000), AUDIO]],
  ['an ID3v1 tag', 'Suffix', [AUDIO, ID3V1_TAG]],
  ['every tag', 'Été 夏', [ID3V2_TAG, AUDIO, APE_TAG, ID3V1_TAG]],
])('a file with %s has the title "%s"', async (_description, expectedTitle, parts) => {
  expect((await readParts(...parts)).rawTags.title).toBe(expectedTitle);
});

test('an ID3v2 prefix supplies what the APE tag lacks', async () => {
  expect((await readParts(ID3V2_TAG, AUDIO, APE_TAG)).rawTags.artist).toBe('AC/DC');
});

test.each([
  ['an APE tag', [AUDIO, APE_TAG]],
  ['an ID3v2 prefix', [ID3V2_TAG, AUDIO]],
])('artwork is read from %s', async (_description, parts) => {
  expect(Buffer.from((await readParts(...parts)).artwork)).toEqual(COVER);
});

test('a wrong frameDataBytes does not cause the audio to be read', async () => {
  const audio = joinApeFiles(Array(300).fill(readApeFixture('tone-1khz.ape')));
  const file = createMemoryFile(setApeFields(audio, { frameDataBytes: 0 }));
  const readBytes = jest.spyOn(file, 'readBytes');

  await readMetadata(file);

  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBeLessThan(100_000);
});

test.each([
  ['oldApeVersion', setApeFields(AUDIO, { version: 3970 })],
  ['floatingPointApe', Buffer.concat([Buffer.from('MACF'), AUDIO.subarray(4)])],
  ['damaged', AUDIO.subarray(0, 60)],
])('an import fails with the reason %s', async (reason, bytes) => {
  await expect(readParts(bytes)).rejects.toMatchObject({ reason });
});
