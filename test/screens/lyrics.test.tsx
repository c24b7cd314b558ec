import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { advanceTime, startPlayback } from '@test/support/playback';
import { pressButton, renderApp } from '@test/support/render-app';
import { importAsFiles } from '@test/support/sidecars';

const LYRICS_FILES = {
  'A.lrc': '[00:00.00]Cast off\n[00:10.00]Into the dark\n[00:20.00]Landfall',
  'B.lrc': 'Words without times',
};

/** Opens Now Playing. Track A has synchronized lyrics, B plain lyrics and C none. */
async function openPlayer(startIndex = 0) {
  const app = await startPlayback({ startIndex });
  await importAsFiles(app, LYRICS_FILES);
  await renderApp(app);
  await pressButton(/^Open Now Playing/);
  return app;
}

async function openLyrics(startIndex) {
  const app = await openPlayer(startIndex);
  await pressButton('Show lyrics');
  await screen.findByLabelText('Lyrics');
  return app;
}

function findCurrentLine(name) {
  return screen.findByRole('button', { name, selected: true });
}

/** Returns how often the view scrolls when the second line begins. */
async function countScrollsToSecondLine(app) {
  ScrollView.prototype.scrollTo.mockClear();
  await advanceTime(app, 10_000);
  await findCurrentLine('Into the dark');
  return ScrollView.prototype.scrollTo.mock.calls.length;
}

afterEach(() => jest.restoreAllMocks());

test('the current line follows the music', async () => {
  const app = await openLyrics();

  await advanceTime(app, 10_000);

  expect(await findCurrentLine('Into the dark')).toBeOnTheScreen();
});

test('a tap on a line seeks to it', async () => {
  const app = await openLyrics();

  await pressButton('Landfall');

  expect(app.positionStore.getState().positionMs).toBe(20_000);
});

test.each([
  ['does not scroll during a long drag', ['scrollBeginDrag'], 60_000, 0],
  ['does not scroll just after a drag', ['scrollBeginDrag', 'scrollEndDrag'], 2999, 0],
  ['scrolls 3 s after a drag', ['scrollBeginDrag', 'scrollEndDrag'], 3000, 1],
])('a new line %s', async (_name, eventNames, elapsedMs, expectedCount) => {
  const app = await openLyrics();
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);

  eventNames.forEach((eventName) => fireEvent(screen.getByLabelText('Lyrics'), eventName));
  getTime.mockReturnValue(elapsedMs);

  expect(await countScrollsToSecondLine(app)).toBe(expectedCount);
});

test('the view stays open for the plain lyrics of the next track', async () => {
  await openLyrics();

  await pressButton('Next');

  expect(await screen.findByText('Words without times')).toBeOnTheScreen();
});

test('a track without lyrics has no lyrics button', async () => {
  await openLyrics(1);

  await pressButton('Next');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /lyrics/ })).not.toBeOnTheScreen(),
  );
});

test('hiding the lyrics brings back the artwork', async () => {
  await openLyrics();

  await pressButton('Hide lyrics');

  expect(await screen.findByLabelText('Artwork for A')).toBeOnTheScreen();
});
