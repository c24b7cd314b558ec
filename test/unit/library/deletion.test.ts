import { selectTrack } from '@/services/library/track-repository';
import { listStoredPaths } from '@test/support/import';
import { launchWithTracks, readCollectionTitles } from '@test/support/library';
import { advanceTime, getAudibleTitles, getQueuedIds, startPlayback } from '@test/support/playback';
import { readPlaylistTrackIds, seedPlaylist } from '@test/support/playlists';
import { getToastMessage, relaunchTestApp, takeLoggedErrors } from '@test/support/test-app';

test('deleting a track deletes its file', async () => {
  const app = await launchWithTracks(['A', 'B']);

  await app.libraryStore.getState().deleteTracks(['A']);

  expect(await listStoredPaths(app)).toEqual(['tracks/B.flac']);
});

test('deleting a track removes it from playlists', async () => {
  const app = await launchWithTracks(['A', 'B']);
  const playlist = await seedPlaylist(app, 'Late Drive', ['A', 'B']);

  await app.libraryStore.getState().deleteTracks(['A']);

  expect(await readPlaylistTrackIds(app, playlist.id)).toEqual(['B']);
});

test('deleting a track removes each of its queue items', async () => {
  const app = await startPlayback();
  await app.libraryStore.getState().addListToQueue({ kind: 'track', id: 'B', title: 'Music' });

  await app.libraryStore.getState().deleteTracks(['B']);

  expect(getQueuedIds(app)).toEqual(['A', 'C']);
});

test('a deleted track is not in the queue after a restart', async () => {
  const app = await startPlayback();

  await app.libraryStore.getState().deleteTracks(['A']);

  expect(getQueuedIds(await relaunchTestApp(app))).toEqual(['B', 'C']);
});

test('deleting the playing track advances playback', async () => {
  const app = await startPlayback();

  await app.libraryStore.getState().deleteTracks(['A']);
  await advanceTime(app);

  expect(getAudibleTitles(app)).toEqual(['B']);
});

test('deleting a folder deletes its subfolders', async () => {
  const app = await launchWithTracks([
    { title: 'A', folder: 'Jazz' },
    { title: 'B', folder: 'Jazz/Live' },
    { title: 'C', folder: 'Jazz Funk' },
  ]);

  await app.libraryStore.getState().deleteList({ kind: 'folder', id: 'Jazz' });

  expect(await readCollectionTitles(app, 'folder')).toEqual(['Jazz Funk']);
});

test('a cover stays while another track uses it', async () => {
  const artworkPath = 'artwork/cover.jpg';
  const app = await launchWithTracks([
    { title: 'A', artworkPath },
    { title: 'B', artworkPath },
  ]);
  await app.services.fileStorage.writeFile(artworkPath, new Uint8Array(1));

  await app.libraryStore.getState().deleteTracks(['A']);

  expect(await listStoredPaths(app, ['artwork'])).toEqual([artworkPath]);
});

test.each(['deviceLibrary', 'cloud'])('a %s track is not deleted', async (source) => {
  const app = await launchWithTracks([{ title: 'A', source }]);

  await app.libraryStore.getState().deleteTracks(['A']);

  expect(await selectTrack(app.services.database, 'A')).not.toBeNull();
});

test('a subscriber receives the ids of the deleted tracks', async () => {
  const app = await launchWithTracks(['A', { title: 'B', source: 'deviceLibrary' }]);
  const listener = jest.fn();
  app.libraryStore.getState().subscribeToDeletions(listener);

  await app.libraryStore.getState().deleteTracks(['A', 'B']);

  expect(listener.mock.calls).toEqual([[['A']]]);
});

describe('a deletion that cannot be saved', () => {
  async function failDeletion() {
    const app = await launchWithTracks(['A']);
    await app.services.database.executeScript('PRAGMA query_only = ON');
    await app.libraryStore.getState().deleteList({ kind: 'track', id: 'A' });
    takeLoggedErrors(app);
    return app;
  }

  test('keeps the file', async () => {
    expect(await listStoredPaths(await failDeletion())).toEqual(['tracks/A.flac']);
  });

  test('is reported', async () => {
    expect(getToastMessage(await failDeletion())).toBe(
      'Those songs couldn’t be deleted. Try again.',
    );
  });
});
