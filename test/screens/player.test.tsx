import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTrack } from '@test/support/create-track';
import { writeFakeAudio } from '@test/support/library';
import { advanceTime, getAudibleTitles, getQueuedIds, startPlayback } from '@test/support/playback';
import { adjustControl, pressButton, renderApp } from '@test/support/render-app';

const CORRUPT_TRACKS = ['A', 'B', 'C'].map((title) => ({ title, audio: { isCorrupt: true } }));

async function openPlayer(options) {
  const app = await startPlayback(options);
  await renderApp(app);
  await pressButton(/^Open Now Playing/);
  await screen.findByRole('button', { name: 'Close Now Playing' });
  return app;
}

async function openQueue() {
  const app = await openPlayer({ tracks: ['One', 'Two', 'Three'] });
  await pressButton('Queue');
  return app;
}

async function swipeArtwork(app, translationX, velocityX = 0) {
  fireGestureHandler(getByGestureTestId('skip-swipe'), [{ translationX, velocityX }]);
  await advanceTime(app);
}

async function removeQueueRow(title) {
  const handle = await screen.findByRole('adjustable', { name: `Reorder ${title}` });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
}

describe('Now Playing', () => {
  test('acceptance check 3: a swipe left plays track 2', async () => {
    const app = await openPlayer();

    await swipeArtwork(app, -300);

    expect(getAudibleTitles(app)).toEqual(['B']);
  });

  test('acceptance check 3: a swipe right within 3 s returns to track 1', async () => {
    const app = await openPlayer({ startIndex: 1, playedMs: 2000 });

    await swipeArtwork(app, 300);

    expect(getAudibleTitles(app)).toEqual(['A']);
  });

  test('a short, slow swipe changes nothing', async () => {
    const app = await openPlayer();

    await swipeArtwork(app, -40);

    expect(getAudibleTitles(app)).toEqual(['A']);
  });

  test('a short, fast swipe skips', async () => {
    const app = await openPlayer();

    await swipeArtwork(app, -40, -700);

    expect(getAudibleTitles(app)).toEqual(['B']);
  });

  test('the caption names the format', async () => {
    await openPlayer();

    expect(screen.getByText('FLAC · 16-bit · 44.1 kHz')).toBeOnTheScreen();
  });

  test('the seek bar moves the position', async () => {
    const app = await openPlayer();

    await adjustControl('Position', 'increment');

    expect(app.positionStore.getState().positionMs).toBe(10_000);
  });

  test('the repeat button steps from off to all to one', async () => {
    const app = await openPlayer();

    await pressButton('Repeat off');
    await pressButton('Repeat all');

    expect(app.playerStore.getState().repeat).toBe('one');
  });

  test('the shuffle button turns shuffle on', async () => {
    await openPlayer();

    await pressButton('Shuffle off');

    expect(await screen.findByRole('button', { name: 'Shuffle on' })).toBeOnTheScreen();
  });

  test('the heart adds the track to Favourites', async () => {
    await openPlayer();

    await pressButton('Add to Favourites');

    expect(await screen.findByRole('button', { name: 'Remove from Favourites' })).toBeOnTheScreen();
  });

  test('"Go to album" in the menu closes the player onto the album', async () => {
    await openPlayer({ tracks: [{ title: 'A', album: 'Tides' }] });

    await pressButton('More options');
    await pressButton('Go to album');

    expect(await screen.findByRole('button', { name: 'Shuffle Tides' })).toBeOnTheScreen();
  });

  test('a stalled source shows that it is loading', async () => {
    const app = await openPlayer();

    app.services.audioSourceFactory.sources[0].emitStall();

    expect(await screen.findByRole('button', { name: 'Pause', busy: true })).toBeOnTheScreen();
  });

  test('Retry plays a track that has been repaired', async () => {
    const app = await openPlayer({ tracks: CORRUPT_TRACKS });
    await writeFakeAudio(app, createTrack({ title: 'C' }));

    await pressButton('Retry');
    await advanceTime(app);

    expect(getAudibleTitles(app)).toEqual(['C']);
  });

  test('Next continues after the track that failed', async () => {
    const app = await openPlayer({ tracks: [...CORRUPT_TRACKS, 'D'] });

    await pressButton('Next');
    await advanceTime(app);

    expect(getAudibleTitles(app)).toEqual(['D']);
  });

  test('Previous returns to the track before the one that failed', async () => {
    const app = await openPlayer({ tracks: CORRUPT_TRACKS });
    await writeFakeAudio(app, createTrack({ title: 'B' }));

    await pressButton('Previous');
    await advanceTime(app);

    expect(getAudibleTitles(app)).toEqual(['B']);
  });
});

test('acceptance check 12: a corrupt file is marked Unplayable while the next track plays', async () => {
  const app = await startPlayback({ tracks: [CORRUPT_TRACKS[0], 'B'] });
  await renderApp(app);

  await pressButton('All songs');

  expect(await screen.findByText('Unplayable')).toBeOnTheScreen();
  expect(getAudibleTitles(app)).toEqual(['B']);
});

describe('Queue', () => {
  test('acceptance check 4: track 3, moved above track 2, plays next', async () => {
    const app = await openQueue();

    await adjustControl('Reorder Three', 'decrement');
    app.playerStore.getState().seekTo(59_000);
    await advanceTime(app, 1500);

    expect(getAudibleTitles(app)).toEqual(['Three']);
  });

  test('acceptance check 4: the move does not interrupt track 1', async () => {
    const app = await openQueue();

    await adjustControl('Reorder Three', 'decrement');
    await advanceTime(app);

    expect(app.services.audioSourceFactory.sources).toMatchObject([
      { title: 'One', state: 'playing' },
    ]);
  });

  test('the header totals the upcoming tracks', async () => {
    await openQueue();

    expect(await screen.findByText('2 songs · 2 min')).toBeOnTheScreen();
  });

  test('tapping a row jumps to it', async () => {
    const app = await openQueue();

    await pressButton('Three');
    await advanceTime(app);

    expect(getAudibleTitles(app)).toEqual(['Three']);
  });

  test('a row can be removed', async () => {
    const app = await openQueue();

    await removeQueueRow('Two');

    expect(getQueuedIds(app)).toEqual(['One', 'Three']);
  });

  test('Undo puts a removed row back at its index', async () => {
    const app = await openQueue();
    await removeQueueRow('Two');

    await pressButton('Undo');

    expect(getQueuedIds(app)).toEqual(['One', 'Two', 'Three']);
  });

  test('"Clear upcoming" leaves nothing up next', async () => {
    await openQueue();

    await pressButton('Clear upcoming');

    expect(await screen.findByText('Nothing up next')).toBeOnTheScreen();
  });

  test('Undo brings back what "Clear upcoming" removed', async () => {
    const app = await openQueue();
    await pressButton('Clear upcoming');

    await pressButton('Undo');

    expect(getQueuedIds(app)).toEqual(['One', 'Two', 'Three']);
  });
});

describe('Settings', () => {
  test('the ReplayGain control selects a mode', async () => {
    const app = await startPlayback();
    await renderApp(app, '/settings');

    fireEvent.press(await screen.findByRole('radio', { name: 'Album' }));

    expect(app.settingsStore.getState().replayGainMode).toBe('album');
  });

  test('the gapless switch turns gapless off', async () => {
    const app = await startPlayback();
    await renderApp(app, '/settings');

    fireEvent.press(await screen.findByRole('switch', { name: 'Gapless playback' }));

    expect(app.settingsStore.getState().gapless).toBe(false);
  });

  test('a crossfade explains that album tracks stay joined', async () => {
    await renderApp(await startPlayback(), '/settings');

    await adjustControl('Crossfade', 'increment');

    expect(await screen.findByText(/joined, not crossfaded/)).toBeOnTheScreen();
  });

  test('choosing Dark recolours the screen', async () => {
    await renderApp(await startPlayback({ settings: { themePreference: 'light' } }), '/settings');

    fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

    await waitFor(() => expect(screen.getByText('Theme')).toHaveStyle({ color: '#F4F1EC' }));
  });
});
