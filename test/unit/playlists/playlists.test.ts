import { selectPlaylists } from '@/services/playlists/playlist-repository';
import { seedTracks, selectLibraryTracks } from '@test/support/library';
import { startPlayback } from '@test/support/playback';
import { readPlaylistNames, readPlaylistTrackIds, seedPlaylist } from '@test/support/playlists';
import { getToastMessage, launchTestApp, takeLoggedErrors } from '@test/support/test-app';

const MUSIC_FOLDER = { kind: 'folder', id: 'Music' };

describe('names', () => {
  test('a name is trimmed', async () => {
    const app = await launchTestApp();

    await app.playlistStore.getState().createPlaylist('  Late Drive ');

    expect(await readPlaylistNames(app)).toEqual(['Late Drive']);
  });

  test.each([
    ['one character', 'x'],
    ['80 characters', 'x'.repeat(80)],
    ['80 emoji', '🌙'.repeat(80)],
    ['SQL syntax', `'); DROP TABLE playlists; --`],
  ])('a name of %s is stored as typed', async (_description, name) => {
    const app = await launchTestApp();

    await app.playlistStore.getState().createPlaylist(name);

    expect(await readPlaylistNames(app)).toEqual([name]);
  });

  test.each([
    ['is blank', '   ', 'Enter a name for the playlist.'],
    ['has 81 characters', 'x'.repeat(81), 'Use 80 characters or fewer.'],
    ['differs only in case', 'ÉTÉ', 'You already have a playlist called “Été”.'],
    [
      'belongs to a built-in playlist',
      'favourites',
      'You already have a playlist called “Favourites”.',
    ],
  ])('a name that %s is refused', async (_description, name, expectedMessage) => {
    const app = await launchTestApp();
    await seedPlaylist(app, 'Été');

    const message = await app.playlistStore.getState().createPlaylist(name);

    expect(message).toBe(expectedMessage);
    expect(await readPlaylistNames(app)).toEqual(['Été']);
  });

  test('a playlist can be renamed to its own name in another case', async () => {
    const app = await launchTestApp();
    const { id } = await seedPlaylist(app, 'late drive');

    await app.playlistStore.getState().renamePlaylist(id, 'Late Drive');

    expect(await readPlaylistNames(app)).toEqual(['Late Drive']);
  });

  test('a playlist cannot be renamed to the name of another', async () => {
    const app = await launchTestApp();
    await seedPlaylist(app, 'Late Drive');
    const { id } = await seedPlaylist(app, 'Slow Sunday');

    const message = await app.playlistStore.getState().renamePlaylist(id, 'late drive');

    expect(message).toBe('You already have a playlist called “Late Drive”.');
  });

  test('playlists are listed in natural order', async () => {
    const app = await launchTestApp();

    for (const name of ['Mix 10', 'Été', 'Mix 2']) await seedPlaylist(app, name);

    expect(await readPlaylistNames(app)).toEqual(['Été', 'Mix 2', 'Mix 10']);
  });

  test('a failed write gives a message for the name field', async () => {
    const app = await launchTestApp();
    await app.services.database.executeScript('PRAGMA query_only = ON');

    const message = await app.playlistStore.getState().createPlaylist('Late Drive');

    expect(message).toBe('The playlist couldn’t be saved. Try again.');
    expect(takeLoggedErrors(app)).toHaveLength(1);
  });
});

describe('adding a list', () => {
  async function addFolderToPlaylist(tracks, heldTrackIds) {
    const app = await launchTestApp();
    await seedTracks(app, tracks);
    const playlist = await seedPlaylist(app, 'Late Drive', heldTrackIds);
    await app.playlistStore.getState().addToPlaylist(playlist, MUSIC_FOLDER);
    return { app, trackIds: await readPlaylistTrackIds(app, playlist.id) };
  }

  test('appends the missing tracks in list order', async () => {
    const { trackIds } = await addFolderToPlaylist(['D', 'B', 'A', 'C'], ['C']);

    expect(trackIds).toEqual(['C', 'A', 'B', 'D']);
  });

  test('reports the number added', async () => {
    const { app } = await addFolderToPlaylist(['A', 'B'], ['B']);

    expect(getToastMessage(app)).toBe('1 song added to Late Drive');
  });

  test('says so when every track is already there', async () => {
    const { app } = await addFolderToPlaylist(['A', 'B'], ['A', 'B']);

    expect(getToastMessage(app)).toBe('0 songs added: all are already in Late Drive');
  });

  test('skips a video track', async () => {
    const { trackIds } = await addFolderToPlaylist(['A', { title: 'B', source: 'video' }], []);

    expect(trackIds).toEqual(['A']);
  });
});

test('a saved queue holds a track that was queued twice once', async () => {
  const app = await startPlayback({ tracks: ['C', 'A', 'B'] });
  await app.libraryStore.getState().addListToQueue({ kind: 'track', id: 'C', title: 'Music' });

  await app.playlistStore.getState().createPlaylist('Tonight', { kind: 'queue', id: '' });

  const [playlist] = await selectPlaylists(app.services.database);
  expect(await readPlaylistTrackIds(app, playlist.id)).toEqual(['C', 'A', 'B']);
});

test('a summary has the totals of the playlist', async () => {
  const app = await launchTestApp();
  await seedTracks(app, ['A', 'B', 'C']);

  const playlist = await seedPlaylist(app, 'Late Drive', ['A', 'B']);

  expect(playlist).toMatchObject({ trackCount: 2, durationMs: 120_000 });
});

test('a summary has the first four distinct covers', async () => {
  const app = await launchTestApp();
  const seeds = ['e', 'e', null, 'd', 'c', 'b', 'a'].map((artworkPath, index) => ({
    title: `Track ${9 - index}`,
    artworkPath,
  }));

  const playlist = await seedPlaylist(app, 'Late Drive', await seedTracks(app, seeds));

  expect(playlist.artworkPaths).toEqual(['e', 'd', 'c', 'b']);
});

test('deleting a playlist keeps its tracks in the library', async () => {
  const app = await launchTestApp();
  const playlist = await seedPlaylist(app, 'Late Drive', await seedTracks(app, ['A']));

  await app.playlistStore.getState().deletePlaylist(playlist);

  expect(await readPlaylistNames(app)).toEqual([]);
  expect(await selectLibraryTracks(app)).toHaveLength(1);
});
