import fc from 'fast-check';

import { createSearchIndex, findMatchingIds } from '@/domain/library/search-index';
import { launchWithTracks, seedTracks } from '@test/support/library';

const TRACKS = [
  { id: 'cafe', title: 'Café con Hielo', artist: 'Trío del Patio', album: 'Casa Lenta' },
  { id: 'percent', title: '100% Pure' },
  { id: 'underscore', title: 'take_two' },
  { id: 'quote', title: 'The "Lost" Tape' },
  { id: 'apostrophe', title: "Don't Wake" },
  { id: 'cyrillic', title: 'Ночной Город' },
  { id: 'greek', title: 'Θάλασσας' },
  { id: 'japanese', title: '夜明けの港' },
  { id: 'arabic', title: 'لَيْلَة' },
];

async function searchLibrary(app, searchText, scope = 'track') {
  const index = await app.context.queryClient.fetchQuery(app.libraryQueries.getSearchIndex(scope));
  return findMatchingIds(index, searchText);
}

test.each([
  ['matches a title', 'hielo', ['cafe']],
  ['matches an artist', 'patio', ['cafe']],
  ['matches an album', 'lenta', ['cafe']],
  ['ignores case', 'HIELO', ['cafe']],
  ['ignores accents in the tags', 'cafe', ['cafe']],
  ['ignores accents in the search text', 'púre', ['percent']],
  ['ignores word order', 'lenta trio hielo', ['cafe']],
  ['requires every word', 'hielo pure', []],
  ['matches Cyrillic', 'ГОРОД', ['cyrillic']],
  ['matches Greek', 'ΘΑΛΑΣΣΑΣ', ['greek']],
  ['matches Japanese', '明け', ['japanese']],
  ['matches Arabic without vowel marks', 'ليلة', ['arabic']],
  ['treats % as text', '%', ['percent']],
  ['treats _ as text', '_', ['underscore']],
  ['treats a double quote as text', '"', ['quote']],
  ['treats an apostrophe as text', "'", ['apostrophe']],
  ['matches the typographic apostrophe that a phone keyboard types', 'don’t', ['apostrophe']],
])('search %s', async (_description, searchText, expectedIds) => {
  const app = await launchWithTracks(TRACKS);

  expect(await searchLibrary(app, searchText)).toEqual(expectedIds);
});

test('an album is found by its artist', async () => {
  const app = await launchWithTracks(TRACKS);

  expect(await searchLibrary(app, 'trio', 'album')).toHaveLength(1);
});

test('a line break in a title does not shift later results', async () => {
  const app = await launchWithTracks(['First\nLine', 'Second']);

  expect(await searchLibrary(app, 'second')).toEqual(['Second']);
});

test('a track that is imported after a search is found', async () => {
  const app = await launchWithTracks([]);
  await searchLibrary(app, 'ferry');

  await seedTracks(app, ['Ferry']);

  expect(await searchLibrary(app, 'ferry')).toEqual(['Ferry']);
});

test('search omits the cloud tracks of another account', async () => {
  const app = await launchWithTracks([
    { title: 'Song 1', source: 'cloud', ownerId: 'ada' },
    { title: 'Song 2', source: 'cloud', ownerId: 'ben' },
  ]);
  await app.services.database.executeStatement(`UPDATE activeAccount SET userId = 'ada'`);

  expect(await searchLibrary(app, 'song')).toEqual(['Song 1']);
});

test('a guest artist finds only their own track of an album', async () => {
  const app = await launchWithTracks([
    { title: 'Solo', artist: 'Ines', albumArtist: 'Ines', album: 'Umbra' },
    { title: 'Duet', artist: 'Miko', albumArtist: 'Ines', album: 'Umbra' },
  ]);

  expect(await searchLibrary(app, 'miko umbra')).toEqual(['Duet']);
});

test('the matching tracks of an album are in the album’s order', async () => {
  const app = await launchWithTracks([
    { title: 'A', album: 'Umbra', discNumber: 2, trackNumber: 1 },
    { title: 'B', album: 'Umbra', discNumber: 1, trackNumber: 10 },
    { title: 'C', album: 'Umbra', discNumber: 1, trackNumber: 2 },
  ]);

  expect(await searchLibrary(app, 'umbra')).toEqual(['C', 'B', 'A']);
});

test('the joined index finds the rows that a filter finds', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', 'c', ' '), maxLength: 6 });
  // The first line of a group is the text that its rows share.
  const groupsArbitrary = fc.array(fc.array(textArbitrary, { minLength: 1 }));
  const property = fc.property(groupsArbitrary, textArbitrary, (groups, searchText) => {
    const idGroups = groups.map(([sharedLine, ...lines], groupIndex) =>
      lines.map((line, rowIndex) => `${groupIndex}.${rowIndex} ${sharedLine} ${line}`),
    );
    const text = groups
      .flat()
      .map((line) => `${line}\n`)
      .join('');
    const expectedIds = idGroups
      .flat()
      .filter((id) => searchText.split(' ').every((word) => id.includes(word)));

    expect(findMatchingIds(createSearchIndex(idGroups, text), searchText)).toEqual(expectedIds);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
