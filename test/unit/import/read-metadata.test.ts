import { readFileSync } from 'node:fs';

import { interpretTags } from '@/domain/import/interpret-tags';
import { readMetadata } from '@/services/metadata/read-metadata';
import { getFixturePath, getLibraryCasePath } from '@test/support/fixtures';

/** A file of `byteCount` bytes that starts with `bytes` and continues with zeros. */
function createFile(bytes, byteCount = bytes.length) {
  const file = {
    byteCount,
    readByteCount: 0,
    async readBytes(position, length) {
      const result = new Uint8Array(Math.max(0, Math.min(length, byteCount - position)));
      result.set(bytes.subarray(position, position + result.length));
      file.readByteCount += result.length;
      return result;
    },
  };
  return file;
}

function readFixture(name) {
  return readFileSync(getFixturePath(`metadata/${name}`));
}

function readFixtureMetadata(name) {
  return readMetadata(createFile(readFixture(name)));
}

test('the format comes from the content, not the extension', async () => {
  const file = createFile(readFileSync(getLibraryCasePath('Loose/wrong extension.mp3')));

  expect((await readMetadata(file)).properties.format).toBe('flac');
});

test('an MP3 with other bytes before its first frame is recognized', async () => {
  const file = createFile(Buffer.concat([Buffer.alloc(700), readFixture('no-xing-vbr.mp3')]));

  expect((await readMetadata(file)).properties.format).toBe('mp3');
});

test('an ID3v2.3 artist with a slash stays one artist', async () => {
  expect((await readFixtureMetadata('id3v23.mp3')).rawTags.artist).toBe('AC/DC');
});

test('UTF-8 in a WAV INFO chunk is decoded', async () => {
  expect((await readFixtureMetadata('utf8-info.wav')).rawTags.title).toBe('Été 夏');
});

test.each([
  ['id3v23.mp3', 22_050],
  ['embedded-cover.flac', 22_050],
  ['tone.ogg', 22_050],
  ['tone.opus', 24_000],
])('the half second of %s is exactly %d samples', async (name, sampleCount) => {
  expect((await readFixtureMetadata(name)).properties).toMatchObject({
    sampleCount,
    durationMs: 500,
  });
});

test('a VBR MP3 without a Xing header is measured by counting its 21 frames', async () => {
  expect((await readFixtureMetadata('no-xing-vbr.mp3')).properties.sampleCount).toBe(21 * 1152);
});

test('a 500 MB file is read in less than 1 MB', async () => {
  const file = createFile(readFixture('embedded-cover.flac'), 500_000_000);

  await readMetadata(file);

  expect(file.readByteCount).toBeLessThan(1_000_000);
});

test.each([
  ['an image', () => readFixture('cover.jpg'), 'notAudio'],
  ['text', () => Buffer.from('<html>Not found</html>'), 'notAudio'],
  ['WMA', () => readFixture('tone.wma'), 'unsupportedFormat'],
  [
    'a FLAC file cut in its header',
    () => readFixture('embedded-cover.flac').subarray(0, 20),
    'damaged',
  ],
])('%s fails with its reason', async (_description, getBytes, reason) => {
  await expect(readMetadata(createFile(getBytes()))).rejects.toMatchObject({ reason });
});

test('a missing title is the file name', () => {
  expect(interpretTags({ title: '  ' }, { name: 'Kitchen Demo.MP3', folder: 'Music' }).title).toBe(
    'Kitchen Demo',
  );
});

test('a disc suffix in the album title becomes the disc number', () => {
  const tags = interpretTags({ album: 'Night Box (Disc 2)' }, { name: '1.mp3', folder: 'Music' });

  expect(tags).toMatchObject({ album: 'Night Box', discNumber: 2 });
});
