import times from 'lodash/times';

import { createTrackInput } from '@/domain/queue/queue';
import { seedTracks } from '@test/support/library';
import { advanceTime, getAudibleTitles, getQueuedIds, startPlayback } from '@test/support/playback';
import { launchTestApp, relaunchTestApp } from '@test/support/test-app';

test('edits survive turning shuffle on, then off', async () => {
  const app = await startPlayback();
  const { addToQueue, removeItems, toggleShuffle } = app.playerStore.getState();

  await addToQueue(createTrackInput(await seedTracks(app, ['X']), 'Music'));
  await removeItems(({ trackId }) => trackId === 'B');
  toggleShuffle();
  toggleShuffle();

  expect(getQueuedIds(app)).toEqual(['A', 'C', 'X']);
});

test('the same track can be queued twice', async () => {
  const app = await startPlayback();

  await app.playerStore.getState().playNext(createTrackInput(['C'], 'Music'));

  expect(getQueuedIds(app)).toEqual(['A', 'C', 'B', 'C']);
});

test('adding to an empty queue waits, paused', async () => {
  const app = await launchTestApp();

  await app.playerStore
    .getState()
    .addToQueue(createTrackInput(await seedTracks(app, ['A']), 'Music'));

  expect(app.playerStore.getState()).toMatchObject({
    status: 'paused',
    currentMedia: { track: { title: 'A' } },
  });
});

test('"Clear upcoming" keeps the current track playing', async () => {
  const app = await startPlayback();

  app.playerStore.getState().clearUpcoming();

  expect(getQueuedIds(app)).toEqual(['A']);
  expect(getAudibleTitles(app)).toEqual(['A']);
});

test('removing the current track plays the next one', async () => {
  const app = await startPlayback();

  await app.playerStore.getState().removeItems(({ trackId }) => trackId === 'A');
  await advanceTime(app);

  expect(getAudibleTitles(app)).toEqual(['B']);
});

test('removing every track leaves the player idle', async () => {
  const app = await startPlayback();

  await app.playerStore.getState().removeItems(() => true);

  expect(app.playerStore.getState()).toMatchObject({ status: 'idle', currentMedia: null });
});

describe('after a restart', () => {
  test('the queue returns, paused, as it was', async () => {
    const app = await startPlayback({ tracks: [...'ABCDEFGH'], startIndex: 1 });
    app.playerStore.getState().toggleShuffle();
    app.playerStore.getState().cycleRepeatMode();
    await advanceTime(app);
    app.playerStore.getState().moveItem(7, 2);

    const { playerStore } = await relaunchTestApp(app);

    const { items } = app.playerStore.getState();
    expect(playerStore.getState()).toMatchObject({
      status: 'paused',
      items,
      currentIndex: 1,
      shuffle: true,
      repeat: 'all',
    });
  });

  test('a long queue returns once it has started to play', async () => {
    const app = await relaunchTestApp(await startPlayback({ tracks: times(1000, String) }));

    expect(getQueuedIds(app)).toHaveLength(1000);
  });

  test('playback continues from where it was paused', async () => {
    const previousApp = await startPlayback({ playedMs: 12_500 });
    previousApp.playerStore.getState().pause();
    const app = await relaunchTestApp(previousApp);

    await app.playerStore.getState().play();
    await advanceTime(app, 1000);

    expect(app.positionStore.getState().positionMs).toBe(13_500);
  });

  test('a process killed while playing loses less than 5 seconds', async () => {
    const app = await relaunchTestApp(await startPlayback({ playedMs: 24_000 }));

    expect(app.positionStore.getState().positionMs).toBe(20_000);
  });

  test('shuffle can still be turned off', async () => {
    const previousApp = await startPlayback({ tracks: [...'ABCDEFGH'] });
    previousApp.playerStore.getState().toggleShuffle();
    const app = await relaunchTestApp(previousApp);

    app.playerStore.getState().toggleShuffle();

    expect(getQueuedIds(app)).toEqual([...'ABCDEFGH']);
  });
});
