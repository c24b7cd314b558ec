import sortBy from 'lodash/sortBy';

import { inspectLibrary } from '@dev/node/inspect-library';
import expected from '@test/fixtures/library-cases/expected.json';
import { getFixturePath, getLibraryCasePath } from '@test/support/fixtures';

let report;
beforeAll(async () => {
  report = await inspectLibrary(getLibraryCasePath(''));
});

test('counts the outcomes of the library cases', () => {
  const { importedCount, skippedCount, failedCount } = expected;

  expect(report).toMatchObject({ importedCount, skippedCount, failedCount });
});

test('groups the library cases into the expected albums', () => {
  expect(sortBy(report.albums, ['title', 'artist'])).toEqual(
    sortBy(expected.albums, ['title', 'artist']),
  );
});

test('gives source paths relative to the directory', () => {
  expect(report.tracks).toContainEqual(
    expect.objectContaining({ sourcePath: 'Loose/Kitchen Demo.MP3' }),
  );
});

test('lists the CUE tracks of an image under its path', async () => {
  const { tracks } = await inspectLibrary(getFixturePath('sidecars'));

  expect(tracks).toMatchObject(
    ['Departure', 'Café on Deck', 'Arrival'].map((title) => ({ title, sourcePath: 'disc.flac' })),
  );
});
