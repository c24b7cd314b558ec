import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { launchWithTracks, seedTracks, selectLibraryTracks } from '@test/support/library';
import { advanceTime, getAudibleTitles, getQueuedIds, startPlayback } from '@test/support/playback';
import {
  adjustControl,
  longPressButton,
  pressButton,
  pressTab,
  renderApp,
  renderRoutes,
} from '@test/support/render-app';

const ALBUM_TRACKS = [
  { title: 'First Ferry', album: 'Low Tide', genre: 'Ambient', trackNumber: 1 },
  { title: 'Slack Water', album: 'Low Tide', genre: 'Ambient', trackNumber: 2 },
];

async function renderLibrary(tracks = ALBUM_TRACKS) {
  const app = await launchWithTracks(tracks);
  await renderApp(app);
  return app;
}

async function renderAlbum(tracks = ALBUM_TRACKS) {
  const app = await renderLibrary(tracks);
  await pressTab('Albums');
  await pressButton('Low Tide');
  return app;
}

async function typeSearch(searchText: string) {
  fireEvent.changeText(await screen.findByLabelText('Search library'), searchText);
}

describe('segments', () => {
  test('the Library has seven segments', async () => {
    await renderLibrary();

    const labels = screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);

    expect(labels.slice(0, 7)).toEqual([
      'Folders',
      'Artists',
      'Albums',
      'Genres',
      'Device Library',
      'Cloud',
      'Video',
    ]);
  });

  test('Video shows "Temporarily unavailable"', async () => {
    await renderLibrary();

    await pressTab('Video');

    expect(await screen.findByText('Temporarily unavailable')).toBeOnTheScreen();
  });

  test('a segment without tagged songs says so', async () => {
    await renderLibrary([{ title: 'Untagged' }]);

    await pressTab('Genres');

    expect(await screen.findByText('No genres yet')).toBeOnTheScreen();
  });

  test('Retry reads a segment that failed', async () => {
    const app = await renderLibrary();
    await screen.findByText('Music');
    jest.spyOn(app.services.database, 'selectRows').mockRejectedValueOnce(new Error('I/O error'));
    await pressTab('Artists');

    await pressButton('Retry');

    expect(await screen.findByText('Saltmarsh')).toBeOnTheScreen();
  });

  test('a subfolder opens from its parent', async () => {
    await renderLibrary([{ title: 'Encore', folder: 'Jazz/Live' }]);

    await pressButton('Jazz');
    await pressButton('Live');

    expect(await screen.findByText('Encore')).toBeOnTheScreen();
  });

  test('the sort sheet reorders the segment', async () => {
    await renderLibrary([
      { title: 'A', folder: 'Folder A', addedAt: 1 },
      { title: 'B', folder: 'Folder B', addedAt: 2 },
    ]);

    await pressButton('Sort');
    fireEvent.press(await screen.findByRole('radio', { name: 'Recently added' }));

    await waitFor(() => expect(screen.getAllByText(/^Folder /)[0]).toHaveTextContent('Folder B'));
  });

  test('a screen reader steps the A-Z index to the next letter in use', async () => {
    await renderLibrary(
      times(20, (index) => ({ title: `${index}`, folder: `${index < 10 ? 'A' : 'M'}${index}` })),
    );

    await adjustControl('Jump to letter', 'increment');

    expect(await screen.findByRole('adjustable', { value: { text: 'M' } })).toBeOnTheScreen();
  });
});

describe('a long press', () => {
  test('acceptance check 5: a folder of 10 tracks plays shuffled with all 10 queued', async () => {
    const titles = times(10, String);
    const app = await renderLibrary([
      ...titles.map((title, index) => ({ title, folder: index < 6 ? 'Jazz' : 'Jazz/Live' })),
      { title: 'Other', folder: 'Rock' },
    ]);

    await longPressButton('Jazz');
    await advanceTime(app);

    expect(app.playerStore.getState().shuffle).toBe(true);
    expect(getQueuedIds(app).sort()).toEqual(titles);
    expect(getAudibleTitles(app)).toHaveLength(1);
  });

  test.each([
    ['Artists', 'Saltmarsh'],
    ['Albums', 'Low Tide'],
    ['Genres', 'Ambient'],
  ])('shuffle-plays a row of %s', async (segment, title) => {
    const app = await renderLibrary();
    await pressTab(segment);

    await longPressButton(title);
    await advanceTime(app);

    expect(app.playerStore.getState()).toMatchObject({ shuffle: true, items: { length: 2 } });
  });
});

describe('search', () => {
  test('lists the matching artist, album and songs', async () => {
    await renderLibrary();

    await typeSearch('saltmarsh');

    for (const name of ['Artists', 'Albums', 'Songs']) {
      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  test('says when nothing matches', async () => {
    await renderLibrary();

    await typeSearch('zzz');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  test('has a menu that queues the results', async () => {
    const app = await renderLibrary();
    await typeSearch('slack');

    await pressButton('More options for Search results');
    await pressButton('Add to queue');

    await waitFor(() => expect(getQueuedIds(app)).toEqual(['Slack Water']));
  });
});

describe('an album', () => {
  test('has its format in the caption', async () => {
    await renderAlbum();

    expect(await screen.findByText('2 songs · 2 min · FLAC')).toBeOnTheScreen();
  });

  test('has a heading for each of several discs', async () => {
    await renderAlbum(ALBUM_TRACKS.map((track, index) => ({ ...track, discNumber: index + 1 })));

    expect(await screen.findByRole('heading', { name: 'Disc 2' })).toBeOnTheScreen();
  });

  test('shows its title in the bar once the header has scrolled away', async () => {
    await renderAlbum();
    const heading = await screen.findByRole('heading', { name: 'Low Tide' });

    fireEvent.scroll(heading, { nativeEvent: { contentOffset: { x: 0, y: 600 } } });

    await waitFor(() => expect(screen.getAllByText('Low Tide')).toHaveLength(2));
  });

  test('closes when it has been deleted', async () => {
    await renderAlbum();

    await pressButton('More options for Low Tide');
    await pressButton('Delete album');
    await pressButton('Delete 2 songs');

    expect(await screen.findByText('No music yet')).toBeOnTheScreen();
  });
});

describe('the track menu', () => {
  test.each([
    ['Play next', ['A', 'X', 'B']],
    ['Add to queue', ['A', 'B', 'X']],
  ])('"%s" queues the track', async (label, expectedIds) => {
    const app = await startPlayback({ tracks: ['A', 'B'] });
    await seedTracks(app, ['X']);
    renderRoutes(app, '/track-menu?trackId=X');

    await pressButton(label);

    await waitFor(() => expect(getQueuedIds(app)).toEqual(expectedIds));
  });

  test.each([
    ['Go to album', 'Low Tide'],
    ['Go to artist', 'Saltmarsh'],
  ])('"%s" opens it', async (label, name) => {
    await renderLibrary();
    await pressButton('All songs');

    await pressButton('More options for Slack Water');
    await pressButton(label);

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  test('"Details" shows the audio format', async () => {
    await renderAlbum();

    await pressButton('More options for Slack Water');
    await pressButton('Details');

    expect(await screen.findByText('FLAC · 16-bit · 44.1 kHz')).toBeOnTheScreen();
  });

  test.each([
    ['Delete song', 1],
    ['Cancel', 2],
  ])('"Delete" followed by "%s" leaves %i of 2 tracks', async (answer, expectedCount) => {
    const app = await renderAlbum();
    await pressButton('More options for Slack Water');
    await pressButton('Delete');
    await screen.findByText('Delete “Slack Water”?');

    await pressButton(answer);
    await advanceTime(app);

    expect(await selectLibraryTracks(app)).toHaveLength(expectedCount);
  });

  test.each([
    ['deviceLibrary', 'Delete'],
    ['cloud', 'Delete'],
    ['video', 'Add to playlist'],
    ['video', 'Play next'],
  ])('of a %s track has no "%s"', async (source, name) => {
    renderRoutes(await launchWithTracks([{ title: 'A', source }]), '/track-menu?trackId=A');
    await screen.findByRole('button', { name: 'Details' });

    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  });
});

test('a stored video track is disabled as "Unavailable"', async () => {
  await renderLibrary([{ title: 'Clip', source: 'video' }]);

  await pressButton('All songs');

  expect(await screen.findByRole('button', { name: 'Clip' })).toBeDisabled();
  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
});
