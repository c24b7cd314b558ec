import times from 'lodash/times';

import { flushPromises } from '@test/fakeScheduler';
import { seedTracks } from '@test/support/library';
import { readPlaylistTrackIds, seedPlaylist } from '@test/support/playlists';
import { getToastMessage, launchTestApp, takeLoggedErrors } from '@test/support/test-app';

async function launchWithPlaylist(titles = ['A', 'B', 'C']) {
  const app = await launchTestApp();
  const playlist = await seedPlaylist(app, 'Late Drive', await seedTracks(app, titles));
  return { app, playlist, ...app.playlistStore.getState() };
}

function getUndoAction(app) {
  const { onPress } = app.toastStore.getState().toast.action;
  return () => {
    onPress();
    return flushPromises();
  };
}

test('a moved track takes its new index', async () => {
  const { app, playlist, moveTrack } = await launchWithPlaylist();

  await moveTrack(playlist.id, 2, 0);

  expect(await readPlaylistTrackIds(app, playlist.id)).toEqual(['C', 'A', 'B']);
});

test('a move writes only the moved item', async () => {
  const { app, playlist, moveTrack } = await launchWithPlaylist(times(50, String));
  await app.services.database.executeScript(`
    CREATE TABLE writtenItems (trackId TEXT);
    CREATE TRIGGER logItemWrite AFTER INSERT ON playlistItems
    BEGIN INSERT INTO writtenItems VALUES (new.trackId); END`);

  await moveTrack(playlist.id, 40, 3);

  const writtenItems = await app.services.database.selectRows('SELECT * FROM writtenItems');
  expect(writtenItems).toEqual([{ trackId: '40' }]);
});

test('a move reorders the covers that the list of playlists shows', async () => {
  const { app, playlist, moveTrack } = await launchWithPlaylist([
    { title: 'A', artworkPath: 'a.jpg' },
    { title: 'B', artworkPath: 'b.jpg' },
  ]);
  const readPlaylists = () =>
    app.context.queryClient.fetchQuery(app.playlistQueries.getPlaylists());
  await readPlaylists();

  await moveTrack(playlist.id, 1, 0);

  expect(await readPlaylists()).toMatchObject([{ artworkPaths: ['b.jpg', 'a.jpg'] }]);
});

test('the order survives moves that exhaust the gap between two positions', async () => {
  const { app, playlist, moveTrack } = await launchWithPlaylist();

  await Promise.all(times(41, () => moveTrack(playlist.id, 2, 1)));

  expect(await readPlaylistTrackIds(app, playlist.id)).toEqual(['A', 'C', 'B']);
});

test('a move to an index outside the playlist changes nothing', async () => {
  const { app, playlist, moveTrack } = await launchWithPlaylist();

  await moveTrack(playlist.id, 1, 3);

  expect(await readPlaylistTrackIds(app, playlist.id)).toEqual(['A', 'B', 'C']);
});

test('a move that cannot be saved returns to the saved order', async () => {
  const { app, playlist, moveTrack } = await launchWithPlaylist();
  await app.services.database.executeScript('PRAGMA query_only = ON');

  await moveTrack(playlist.id, 2, 0);

  const items = await app.context.queryClient.fetchQuery(app.playlistQueries.getItems(playlist.id));
  expect(items.map(({ trackId }) => trackId)).toEqual(['A', 'B', 'C']);
  expect(getToastMessage(app)).toBe('The playlist couldn’t be saved. Try again.');
  expect(takeLoggedErrors(app)).toHaveLength(1);
});

test('a removed track leaves the playlist', async () => {
  const { app, playlist, removeTrack } = await launchWithPlaylist();

  await removeTrack(playlist.id, 'B');

  expect(await readPlaylistTrackIds(app, playlist.id)).toEqual(['A', 'C']);
});

test('Undo returns a removed track to its index', async () => {
  const { app, playlist, removeTrack } = await launchWithPlaylist();
  await removeTrack(playlist.id, 'B');
  const undoRemoval = getUndoAction(app);

  await undoRemoval();

  expect(await readPlaylistTrackIds(app, playlist.id)).toEqual(['A', 'B', 'C']);
});

test('Undo does not duplicate a track that was added again', async () => {
  const { app, playlist, removeTrack, addToPlaylist } = await launchWithPlaylist();
  await removeTrack(playlist.id, 'B');
  const undoRemoval = getUndoAction(app);
  await addToPlaylist(playlist, { kind: 'track', id: 'B' });

  await undoRemoval();

  expect(await readPlaylistTrackIds(app, playlist.id)).toEqual(['A', 'C', 'B']);
});
