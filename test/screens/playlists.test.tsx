import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { launchWithTracks } from '@test/support/library';
import { advanceTime, getQueuedIds, startPlayback } from '@test/support/playback';
import { readPlaylistTrackIds, seedPlaylist } from '@test/support/playlists';
import {
  adjustControl,
  longPressButton,
  pressButton,
  pressTab,
  renderApp,
  renderRoutes,
} from '@test/support/render-app';

async function renderPlaylists() {
  const app = await launchWithTracks(['Song A', 'Song B', 'Song C']);
  await seedPlaylist(app, 'Late Drive', ['Song C', 'Song A']);
  await seedPlaylist(app, 'Été');
  await renderApp(app, '/playlists');
  return app;
}

async function submitName(name: string, submitLabel = 'Create playlist') {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton(submitLabel);
}

function getListedTitles() {
  return screen.getAllByText(/^Song /).map(({ props }) => props.children);
}

test('acceptance check 6: adding an album of 8 to a playlist that holds 2 of them adds 6', async () => {
  const titles = times(8, (index) => `${index + 1}`);
  const app = await launchWithTracks(
    titles.map((title) => ({ title, album: 'Low Tide', trackNumber: Number(title) })),
  );
  const playlist = await seedPlaylist(app, 'Late Drive', ['5', '2']);
  await renderApp(app);
  await pressTab('Albums');
  await pressButton('Low Tide');

  await pressButton('More options for Low Tide');
  await pressButton('Add all to playlist');
  await pressButton('Late Drive');

  expect(await screen.findByText('6 songs added to Late Drive')).toBeOnTheScreen();
  expect(await readPlaylistTrackIds(app, playlist.id)).toEqual([...'52134678']);
});

test('"New playlist" in the chooser creates a playlist of the list', async () => {
  renderRoutes(await launchWithTracks(['A', 'B']), '/add-to-playlist?kind=folder&id=Music');

  await pressButton('New playlist');
  await submitName('Tonight');

  expect(await screen.findByText('2 songs added to Tonight')).toBeOnTheScreen();
});

test('"Save as playlist" saves the queue', async () => {
  renderRoutes(await startPlayback(), '/queue');

  await pressButton('Save as playlist');
  await submitName('Tonight');

  expect(await screen.findByText('3 songs added to Tonight')).toBeOnTheScreen();
});

test('the first playlist replaces the empty state', async () => {
  await renderApp(await launchWithTracks([]), '/playlists');
  await screen.findByText('No playlists yet');

  await pressButton('New playlist');
  await submitName('Tonight');

  expect(await screen.findByRole('button', { name: 'Tonight' })).toBeOnTheScreen();
});

test('a refused name stays in the field beside its error', async () => {
  await renderPlaylists();

  await pressButton('New playlist');
  await submitName('late drive');

  expect(
    await screen.findByText('You already have a playlist called “Late Drive”.'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('late drive')).toBeOnTheScreen();
});

test('Edit renames a playlist in the list', async () => {
  await renderPlaylists();

  await pressButton('Edit');
  await pressButton('Rename Late Drive');
  await submitName('Night Drive', 'Save');

  expect(await screen.findByRole('button', { name: 'Night Drive' })).toBeOnTheScreen();
});

test('deleting an open playlist returns to a list without it', async () => {
  await renderPlaylists();
  await pressButton('Late Drive');

  await pressButton('More options for Late Drive');
  await pressButton('Delete');
  await pressButton('Delete playlist');

  await screen.findByText('Your playlists');
  expect(screen.queryByRole('button', { name: 'Late Drive' })).not.toBeOnTheScreen();
});

test('search keeps the playlists whose name matches', async () => {
  await renderPlaylists();

  await pressButton('Search playlists');
  fireEvent.changeText(await screen.findByLabelText('Playlist name'), 'ete');

  expect(await screen.findByText('Été')).toBeOnTheScreen();
  expect(screen.queryByText('Late Drive')).not.toBeOnTheScreen();
});

test('a long press shuffle-plays a playlist', async () => {
  const app = await renderPlaylists();

  await longPressButton('Late Drive');
  await advanceTime(app);

  expect(app.playerStore.getState()).toMatchObject({ shuffle: true, items: { length: 2 } });
});

test('tapping a track queues the playlist in its order', async () => {
  const app = await renderPlaylists();
  await pressButton('Late Drive');

  await pressButton('Song A');

  await screen.findByRole('button', { name: /^Open Now Playing: Song A/ });
  expect(getQueuedIds(app)).toEqual(['Song C', 'Song A']);
});

test('a moved row is at its new index in the same render', async () => {
  await renderPlaylists();
  await pressButton('Late Drive');

  await adjustControl('Reorder Song A', 'decrement');

  expect(getListedTitles()).toEqual(['Song A', 'Song C']);
});

test('Undo brings back a removed track', async () => {
  await renderPlaylists();
  await pressButton('Late Drive');
  await pressButton('More options for Song C');
  await pressButton('Remove from playlist');
  await waitFor(() => expect(getListedTitles()).toEqual(['Song A']));

  await pressButton('Undo');

  await waitFor(() => expect(getListedTitles()).toEqual(['Song C', 'Song A']));
});

test('a favourite appears in Favourites', async () => {
  await renderPlaylists();
  await pressButton('Late Drive');
  await pressButton('More options for Song A');

  await pressButton('Add to Favourites');
  await pressButton('Back');
  await pressButton('Favourites');

  await waitFor(() => expect(getListedTitles()).toEqual(['Song A']));
});

test.each([
  [false, true],
  [true, false],
])('offline, a cloud track with downloaded %s has disabled %s', async (downloaded, disabled) => {
  const app = await launchWithTracks([{ title: 'A', source: 'cloud', ownerId: 'ada', downloaded }]);
  await app.services.database.executeStatement(`UPDATE activeAccount SET userId = 'ada'`);
  app.services.networkMonitor.setOnline(false);
  await renderApp(app, '/playlists');

  await pressButton('Recently added');

  expect(await screen.findByRole('button', { name: 'A', disabled })).toBeOnTheScreen();
});
