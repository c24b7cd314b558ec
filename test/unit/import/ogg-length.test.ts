import { readFileSync } from 'node:fs';

import { createMemoryFile } from '@/services/metadata/file-views';
import { readMetadata } from '@/services/metadata/read-metadata';
import { getFixturePath } from '@test/support/fixtures';

/** The pages of a half-second file: two of headers, then one of audio. */
function readPages(format: string) {
  const text = readFileSync(getFixturePath(`metadata/tone.${format}`), 'latin1');
  return text.split(/(?=OggS)/).map((page) => Buffer.from(page, 'latin1'));
}

/** Returns the audio pages of a longer Vorbis stream. Page N ends at N half seconds. */
function createAudioPages(pageNumbers: number[], firstSequenceNumber = pageNumbers[0] + 1) {
  return pageNumbers.map((pageNumber, index) => {
    const page = readPages('ogg')[2];
    page.writeBigInt64LE(BigInt(pageNumber * 22_050), 6);
    page.writeUInt32LE(firstSequenceNumber + index, 18);
    return page;
  });
}

async function readProperties(pages: Buffer[]) {
  return (await readMetadata(createMemoryFile(new Uint8Array(Buffer.concat(pages))))).properties;
}

const HEADER_PAGES = readPages('ogg').slice(0, 2);

test.each(['ogg', 'opus'])('a chained %s file is as long as all its streams', async (format) => {
  const { durationMs } = await readProperties([...readPages(format), ...readPages(format)]);

  expect(durationMs).toBeCloseTo(1000, -2);
});

describe.each([
  ['that keeps its page numbers', createAudioPages([7, 8, 9, 10])],
  ['whose pages were renumbered', createAudioPages([7001, 7002, 7003, 7004], 2)],
])('a recording of a live stream %s', (_description, audioPages) => {
  test('is as long as its own audio', async () => {
    expect((await readProperties([...HEADER_PAGES, ...audioPages])).durationMs).toBe(2000);
  });

  test('has no exact sample count', async () => {
    expect((await readProperties([...HEADER_PAGES, ...audioPages])).sampleCount).toBeNull();
  });
});

test('the pages after damaged bytes count towards the length', async () => {
  const [firstPage, secondPage] = createAudioPages([1, 2]);

  const pages = [...HEADER_PAGES, firstPage, Buffer.alloc(100_000), secondPage];

  expect((await readProperties(pages)).durationMs).toBe(1000);
});

test('a last page that is cut off does not count towards the length', async () => {
  const [firstPage, secondPage] = createAudioPages([1, 2]);

  const pages = [...HEADER_PAGES, firstPage, secondPage.subarray(0, 100)];

  expect((await readProperties(pages)).durationMs).toBe(500);
});
