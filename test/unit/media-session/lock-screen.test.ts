import { createStation } from '@test/support/create-station';
import { advanceTime, getAudibleTitles, startPlayback } from '@test/support/playback';
import { launchTestApp, relaunchTestApp } from '@test/support/test-app';

async function startStation(favicon = '') {
  const app = await launchTestApp();
  await app.stationStore
    .getState()
    .playStations([createStation('Harbour FM', { favicon })], 0, 'Radio');
  await advanceTime(app);
  return app;
}

async function sendCommand(app, event) {
  app.services.mediaSession.emitEvent(event);
  await advanceTime(app);
}

describe('the lock screen', () => {
  test('shows the playing track', async () => {
    const app = await startPlayback({ tracks: [{ title: 'A', album: 'Tides' }] });

    expect(app.services.mediaSession.nowPlaying).toMatchObject({
      title: 'A',
      subtitle: 'Saltmarsh',
      album: 'Tides',
      durationMs: 60_000,
      isPlaying: true,
    });
  });

  test('shows the artwork from its stored file', async () => {
    const app = await startPlayback({ tracks: [{ artworkPath: 'artwork/a.jpg' }] });

    expect(app.services.mediaSession.nowPlaying.artworkUri).toMatch(/^file:.*\/artwork\/a\.jpg$/);
  });

  test('follows the queue to the next track', async () => {
    const app = await startPlayback({ playedMs: 60_500 });

    expect(app.services.mediaSession.nowPlaying).toMatchObject({ title: 'B', positionMs: 0 });
  });

  test('shows the position of a pause', async () => {
    const app = await startPlayback({ playedMs: 2000 });

    app.playerStore.getState().pause();

    expect(app.services.mediaSession.nowPlaying).toMatchObject({
      isPlaying: false,
      positionMs: 2000,
    });
  });

  test('shows the position of a seek', async () => {
    const app = await startPlayback();

    app.playerStore.getState().seekTo(40_000);

    expect(app.services.mediaSession.nowPlaying.positionMs).toBe(40_000);
  });

  test('is not updated while the position only advances', async () => {
    const app = await startPlayback();
    const { updateCount } = app.services.mediaSession;

    await advanceTime(app, 20_000);

    expect(app.services.mediaSession.updateCount).toBe(updateCount);
  });

  test('disables Next on the last track', async () => {
    const app = await startPlayback({ startIndex: 2 });

    expect(app.services.mediaSession.nowPlaying.canSkipToNext).toBe(false);
  });

  test('is cleared when the queue becomes empty', async () => {
    const app = await startPlayback();

    await app.playerStore.getState().removeItems(() => true);

    expect(app.services.mediaSession.nowPlaying).toBeNull();
  });

  test('does not show a restored queue before it plays', async () => {
    const app = await relaunchTestApp(await startPlayback());

    expect(app.services.mediaSession.nowPlaying).toBeNull();
  });

  test('shows the song that a station announces', async () => {
    const app = await startStation();

    app.playerStore.setState({ streamTitle: 'Saltmarsh - First Ferry' });

    expect(app.services.mediaSession.nowPlaying).toMatchObject({
      title: 'Harbour FM',
      subtitle: 'Saltmarsh - First Ferry',
      durationMs: 0,
    });
  });

  test('ignores a station logo that is not an HTTP URL', async () => {
    const app = await startStation('file:///logo.png');

    expect(app.services.mediaSession.nowPlaying.artworkUri).toBeNull();
  });
});

describe('a remote command', () => {
  test.each([
    ['pause', []],
    ['stop', []],
    ['skipToNext', ['C']],
    ['skipToPrevious', ['A']],
  ])('%s on track B leaves %j audible', async (type, expectedTitles) => {
    const app = await startPlayback({ startIndex: 1 });

    await sendCommand(app, { type });

    expect(getAudibleTitles(app)).toEqual(expectedTitles);
  });

  test('play resumes the paused track', async () => {
    const app = await startPlayback();
    app.playerStore.getState().pause();

    await sendCommand(app, { type: 'play' });

    expect(getAudibleTitles(app)).toEqual(['A']);
  });

  test('seek moves the position', async () => {
    const app = await startPlayback();

    await sendCommand(app, { type: 'seek', positionMs: 30_000 });

    expect(app.positionStore.getState().positionMs).toBe(30_000);
  });

  test('stop clears the lock screen', async () => {
    const app = await startPlayback();

    await sendCommand(app, { type: 'stop' });

    expect(app.services.mediaSession.nowPlaying).toBeNull();
  });
});

describe('audio focus', () => {
  test('is not requested at launch', async () => {
    const app = await relaunchTestApp(await startPlayback());

    expect(app.services.mediaSession.focusRequestCount).toBe(0);
  });

  test('is requested on each play', async () => {
    const app = await startPlayback();
    app.playerStore.getState().pause();

    await app.playerStore.getState().play();

    expect(app.services.mediaSession.focusRequestCount).toBe(2);
  });
});
