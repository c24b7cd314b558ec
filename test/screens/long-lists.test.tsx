import { act, fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { ScrollView } from 'react-native';

import * as listRowModule from '@/components/ui/list-row';
import * as skeletonModule from '@/components/ui/skeleton-rows';
import { advanceTime, getQueuedIds, startPlayback } from '@test/support/playback';
import { seedPlaylist } from '@test/support/playlists';
import { renderApp } from '@test/support/render-app';

const TITLES = times(1000, (index) => `Song ${index}`);
const ALL_SONGS_URL = '/collection?kind=all&id=all';
const ROW_HEIGHT = 62;
const MAX_MOUNTED_ROW_COUNT = 80;

const LISTS = [
  ['All songs', () => ALL_SONGS_URL],
  ['a playlist', (playlistId) => `/playlists/playlist?playlistId=${playlistId}`],
  ['the queue', () => '/queue'],
];

const renderListRow = jest.spyOn(listRowModule, 'ListRow');
const renderSkeletonRow = jest.spyOn(skeletonModule, 'SkeletonRow');

beforeEach(() => jest.clearAllMocks());

async function renderList(getUrl) {
  const app = await startPlayback({ tracks: TITLES });
  const playlist = await seedPlaylist(app, 'Everything', getQueuedIds(app));
  await renderApp(app, getUrl(playlist.id));
  await screen.findByText('Song 9');
  return app;
}

function countMountedRows() {
  return screen.getAllByText(/^Song \d+$/).length;
}

test.each(LISTS)('%s mounts a bounded number of rows', async (_name, getUrl) => {
  await renderList(getUrl);

  expect(countMountedRows()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('the mounted rows stay bounded while All songs scrolls', async () => {
  await renderList(() => ALL_SONGS_URL);

  for (const rowIndex of times(10, (step) => 100 + step * 20)) {
    fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView).at(-1), {
      nativeEvent: {
        contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
        contentSize: { width: 390, height: TITLES.length * ROW_HEIGHT },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await screen.findByText(`Song ${rowIndex + 5}`);
  }

  expect(countMountedRows()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test.each(LISTS)('a position update renders no row of %s', async (_name, getUrl) => {
  const app = await renderList(getUrl);
  // Only the first rows count, because a list may still be mounting later ones.
  const countRenders = () =>
    renderListRow.mock.calls.filter(([{ title }]) => TITLES.indexOf(title) < 10).length;
  await act(() => advanceTime(app));
  const renderCount = countRenders();

  await act(() => advanceTime(app, 10_000));

  expect(renderCount).toBeGreaterThan(0);
  expect(countRenders()).toBe(renderCount);
});

test.each(LISTS.slice(0, 2))(
  'the first rows of %s appear without skeletons',
  async (_name, getUrl) => {
    await renderList(getUrl);

    expect(renderSkeletonRow).not.toHaveBeenCalled();
  },
);
