import { selectCollectionContents } from '@/services/library/collection-contents';
import {
  selectCollections,
  selectCollectionTrackIds,
} from '@/services/library/collection-repository';
import { launchWithTracks, readCollectionTitles, seedTracks } from '@test/support/library';

const ORDERS = { trackOrder: 'album', subfolderOrder: 'name' };

async function readAlbums({ services: { database } }) {
  const albums = await selectCollections(database, 'album');
  return Promise.all(
    albums.map(async (album) => ({
      artist: album.subtitle,
      trackIds: await selectCollectionTrackIds(database, album),
    })),
  );
}

async function readOnlyAlbumContents({ services: { database } }) {
  const [album] = await selectCollections(database, 'album');
  return selectCollectionContents(database, album, ORDERS);
}

function readArtistContents({ services: { database } }, id) {
  return selectCollectionContents(database, { kind: 'artist', id }, ORDERS);
}

test('one album title in one folder with several artists is one album', async () => {
  const app = await launchWithTracks([
    { title: 'A', album: 'Score', artist: 'Adam' },
    { title: 'B', album: 'Score', artist: 'Eve' },
  ]);

  expect(await readAlbums(app)).toEqual([{ artist: 'Various Artists', trackIds: ['A', 'B'] }]);
});

test('the compilation flag gives "Various Artists"', async () => {
  const app = await launchWithTracks([
    { title: 'A', album: 'Sampler', artist: 'Adam', isCompilation: true },
  ]);

  expect(await readAlbums(app)).toEqual([{ artist: 'Various Artists', trackIds: ['A'] }]);
});

test.each([
  ['their own folders', 'Adam', 'Eve'],
  ['"Imported"', 'Imported', 'Imported'],
])(
  'two artists’ "Greatest Hits" stay apart in %s',
  async (_description, firstFolder, secondFolder) => {
    const app = await launchWithTracks([
      { title: 'A', album: 'Greatest Hits', artist: 'Adam', trackNumber: 1, folder: firstFolder },
      { title: 'B', album: 'Greatest Hits', artist: 'Eve', trackNumber: 2, folder: secondFolder },
    ]);

    expect(await readAlbums(app)).toEqual([
      { artist: 'Adam', trackIds: ['A'] },
      { artist: 'Eve', trackIds: ['B'] },
    ]);
  },
);

describe('an album in the folders CD1 and CD2', () => {
  const tracks = [
    { title: 'A', album: 'Box', folder: 'Box/CD2', discNumber: 2, trackNumber: 1, artist: 'Eve' },
    { title: 'B', album: 'Box', folder: 'Box/CD1', discNumber: 1, trackNumber: 10 },
    { title: 'C', album: 'Box', folder: 'Box/CD1', discNumber: 1, trackNumber: 2 },
  ];

  test('is one album, ordered by disc, then track', async () => {
    const app = await launchWithTracks(tracks);

    expect(await readAlbums(app)).toMatchObject([{ trackIds: ['C', 'B', 'A'] }]);
  });

  test('reports where each disc starts', async () => {
    const { discStarts } = await readOnlyAlbumContents(await launchWithTracks(tracks));

    expect(discStarts).toEqual([
      { discNumber: 1, trackIndex: 0 },
      { discNumber: 2, trackIndex: 2 },
    ]);
  });
});

test.each([
  ['Unicode forms do', 'Cafe\u0301 Bleu'],
  ['padding does', ' Café  Bleu '],
])('%s not split an album', async (_description, otherSpelling) => {
  const app = await launchWithTracks([
    { title: 'A', album: 'Caf\u00e9 Bleu', trackNumber: 1 },
    { title: 'B', album: otherSpelling, trackNumber: 2 },
  ]);

  expect(await readAlbums(app)).toEqual([{ artist: 'Saltmarsh', trackIds: ['A', 'B'] }]);
});

test('a featured artist does not make an album a compilation', async () => {
  const app = await launchWithTracks([
    { title: 'A', album: 'Duets', artist: 'Adam' },
    { title: 'B', album: 'Duets', artist: 'Adam feat. Eve' },
  ]);

  expect(await readAlbums(app)).toEqual([{ artist: 'Adam', trackIds: ['A', 'B'] }]);
});

describe('an album with a guest track', () => {
  const tracks = [
    { title: 'A', album: 'Duets', albumArtist: 'Adam', artist: 'Adam' },
    { title: 'B', album: 'Duets', albumArtist: 'Adam', artist: 'Eve' },
  ];

  test('is complete on the album artist’s page', async () => {
    const { trackIds } = await readArtistContents(await launchWithTracks(tracks), 'adam');

    expect(trackIds).toEqual(['A', 'B']);
  });

  test('is among the guest’s albums', async () => {
    const { children } = await readArtistContents(await launchWithTracks(tracks), 'eve');

    expect(children).toMatchObject([{ title: 'Duets', subtitle: 'Adam' }]);
  });
});

test('a track that is imported later joins its album', async () => {
  const app = await launchWithTracks([{ title: 'A', album: 'Score', artist: 'Adam' }]);

  await seedTracks(app, [{ title: 'B', album: 'Score', artist: 'Eve' }]);

  expect(await readAlbums(app)).toEqual([{ artist: 'Various Artists', trackIds: ['A', 'B'] }]);
});

test('"Various Artists" goes when a deletion leaves its album with one artist', async () => {
  const app = await launchWithTracks([
    { title: 'A', album: 'Score', artist: 'Adam' },
    { title: 'B', album: 'Score', artist: 'Eve' },
  ]);

  await app.libraryStore.getState().deleteTracks(['B']);

  expect(await readCollectionTitles(app, 'artist')).toEqual(['Adam']);
});

test('an album reports each of its formats once', async () => {
  const app = await launchWithTracks([
    { title: 'A', album: 'Mixed', format: 'mp3' },
    { title: 'B', album: 'Mixed', format: 'flac' },
    { title: 'C', album: 'Mixed', format: 'flac' },
  ]);

  expect((await readOnlyAlbumContents(app)).formats).toEqual(['flac', 'mp3']);
});
