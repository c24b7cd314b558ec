import { findLetterStart, getLetterStarts, INDEX_LETTERS } from '@/domain/library/alphabet';
import { ALL_SONGS } from '@/domain/library/collection';
import { selectCollectionContents } from '@/services/library/collection-contents';
import { launchWithTracks, readCollectionTitles } from '@test/support/library';
import { launchTestApp, relaunchTestApp } from '@test/support/test-app';

function readContents(app, reference, trackOrder) {
  return selectCollectionContents(app.services.database, reference, {
    trackOrder,
    subfolderOrder: 'name',
  });
}

describe('folders', () => {
  const JAZZ_FOLDER = { kind: 'folder', id: 'Jazz' };
  const tracks = [
    { title: 'A', folder: 'Jazz' },
    { title: 'B', folder: 'Jazz/Live Extras' },
    { title: 'C', folder: 'Jazz/Live/1999' },
    { title: 'D', folder: 'Jazz Funk' },
  ];

  test('the segment lists only top-level folders', async () => {
    const app = await launchWithTracks(tracks);

    expect(await readCollectionTitles(app, 'folder')).toEqual(['Jazz', 'Jazz Funk']);
  });

  test('a folder’s screen lists only what is directly in it', async () => {
    const contents = await readContents(await launchWithTracks(tracks), JAZZ_FOLDER, 'folder');

    expect(contents).toMatchObject({
      children: [{ title: 'Live' }, { title: 'Live Extras' }],
      trackIds: ['A'],
    });
  });

  test('a folder plays its subfolders first, as its screen lists them', async () => {
    const app = await launchWithTracks(tracks);

    expect(await app.libraryStore.getState().readTrackIds(JAZZ_FOLDER)).toEqual(['C', 'B', 'A']);
  });
});

describe('sorting', () => {
  const tracks = [
    { title: 'A', album: 'Yew', artist: 'Zed', year: 2020, addedAt: 2, trackNumber: 1 },
    { title: 'C', album: 'Oak', artist: 'Émile', year: 1990, addedAt: 3, trackNumber: 1 },
    { title: 'B', album: 'Oak', artist: 'Émile', year: 1990, addedAt: 4, trackNumber: 2 },
    { title: 'D', album: 'Ash', artist: 'Eve', year: null, addedAt: 1, trackNumber: 1 },
  ];

  test.each([
    [
      ['Zed', 'Eve', 'Émile', 'Adam'],
      ['Adam', 'Émile', 'Eve', 'Zed'],
    ],
    [
      ['Band 10', 'Band 2'],
      ['Band 2', 'Band 10'],
    ],
  ])('%j sorts naturally', async (artists, expectedTitles) => {
    const app = await launchWithTracks(artists.map((artist) => ({ title: artist, artist })));

    expect(await readCollectionTitles(app, 'artist')).toEqual(expectedTitles);
  });

  test.each([
    ['name', ['Ash', 'Oak', 'Yew']],
    ['artist', ['Oak', 'Ash', 'Yew']],
    ['year', ['Yew', 'Oak', 'Ash']],
    ['recentlyAdded', ['Oak', 'Yew', 'Ash']],
    ['trackCount', ['Oak', 'Ash', 'Yew']],
  ])('albums sort by %s', async (order, expectedTitles) => {
    const app = await launchWithTracks(tracks);

    expect(await readCollectionTitles(app, 'album', order)).toEqual(expectedTitles);
  });

  test.each([
    ['title', ['A', 'B', 'C', 'D']],
    ['artist', ['C', 'B', 'D', 'A']],
    ['album', ['D', 'C', 'B', 'A']],
    ['year', ['A', 'C', 'B', 'D']],
    ['recentlyAdded', ['C', 'B', 'A', 'D']],
  ])('tracks sort by %s', async (order, expectedIds) => {
    const { libraryStore } = await launchWithTracks(tracks);

    libraryStore.getState().setTrackOrder('all', order);

    expect(await libraryStore.getState().readTrackIds(ALL_SONGS)).toEqual(expectedIds);
  });

  test('the orders return after a restart', async () => {
    const app = await launchTestApp();
    app.libraryStore.getState().setCollectionOrder('album', 'year');
    app.libraryStore.getState().setTrackOrder('genre', 'title');

    const { libraryStore } = await relaunchTestApp(app);

    expect(libraryStore.getState()).toMatchObject({
      collectionOrders: { album: 'year', artist: 'name' },
      trackOrders: { genre: 'title' },
    });
  });
});

describe('the A-Z index', () => {
  test('has one letter for each track', async () => {
    const app = await launchWithTracks(['99 Steps', '(Almost) Home', 'Été', '夜', '🌙']);

    expect((await readContents(app, ALL_SONGS, 'title')).initials).toBe('#AE##');
  });

  test('is absent in an order that is not alphabetical', async () => {
    const app = await launchWithTracks(['A', 'B']);

    expect((await readContents(app, ALL_SONGS, 'year')).initials).toBe('');
  });

  test.each([
    ['a letter jumps to its first row', 'AACCF', 'C', 2],
    ['a letter without rows jumps to the next letter', 'AACCF', 'D', 4],
    ['a letter after the last row jumps to the last letter', 'AACC', 'Z', 2],
    ['"#" jumps to other scripts', '#AZ##', '#', 3],
    ['"#" jumps to the digits if there is no other script', '##AZ', '#', 0],
  ])('%s', (_description, initials, letter, expectedRowIndex) => {
    const start = findLetterStart(getLetterStarts(initials), INDEX_LETTERS.indexOf(letter));

    expect(start.rowIndex).toBe(expectedRowIndex);
  });
});
