import { createTrackInput } from '@/domain/queue/queue';
import { seedTracks, type TrackSeed } from '@test/support/library';
import { advanceTime, getAudibleTitles, getQueuedIds, startPlayback } from '@test/support/playback';
import { getToastMessage, relaunchTestApp } from '@test/support/test-app';

function createCorruptSeed(title: string) {
  return { title, audio: { isCorrupt: true } };
}

/** Plays 20 s of B in the queue A, B, C, then starts an alarm queue of `seeds`. */
async function startAlarmQueue(seeds: TrackSeed[] = ['X', 'Y']) {
  const app = await startPlayback({ startIndex: 1, playedMs: 20_000 });
  const input = createTrackInput(await seedTracks(app, seeds), 'Morning');
  await app.playerStore.getState().playAlarmQueue(input);
  await advanceTime(app, 1000);
  return app;
}

test('the alarm queue is the only audible source', async () => {
  expect(getAudibleTitles(await startAlarmQueue())).toEqual(['X']);
});

test('the alarm queue repeats', async () => {
  const app = await startAlarmQueue();

  await advanceTime(app, 125_000);

  expect(getAudibleTitles(app)).toEqual(['X']);
});

test('the suspended queue returns paused at its position', async () => {
  const app = await startAlarmQueue();

  await app.playerStore.getState().restoreSuspendedQueue();

  expect(getQueuedIds(app)).toEqual(['A', 'B', 'C']);
  expect(app.playerStore.getState()).toMatchObject({
    status: 'paused',
    currentIndex: 1,
    repeat: 'off',
  });
  expect(app.positionStore.getState().positionMs).toBe(20_000);
});

test('a relaunch restores the suspended queue', async () => {
  const app = await startAlarmQueue();
  await advanceTime(app, 70_000);

  const relaunchedApp = await relaunchTestApp(app);

  expect(getQueuedIds(relaunchedApp)).toEqual(['A', 'B', 'C']);
  expect(relaunchedApp.positionStore.getState().positionMs).toBe(20_000);
});

test('a kept alarm queue is saved', async () => {
  const app = await startAlarmQueue();

  app.playerStore.getState().keepAlarmQueue();

  expect(getQueuedIds(await relaunchTestApp(app))).toEqual(['X', 'Y']);
});

test('a kept alarm queue takes the repeat mode of the suspended queue', async () => {
  const app = await startAlarmQueue();

  app.playerStore.getState().keepAlarmQueue();

  expect(app.playerStore.getState()).toMatchObject({ repeat: 'off', status: 'playing' });
});

test('a queue that the listener starts during the alarm is saved', async () => {
  const app = await startAlarmQueue();

  await app.playerStore.getState().playQueue(createTrackInput(['C'], 'Music'));

  expect(getQueuedIds(await relaunchTestApp(app))).toEqual(['C']);
});

test('a removed track does not return with the suspended queue', async () => {
  const app = await startAlarmQueue();

  await app.playerStore.getState().removeItems((item) => item.trackId === 'B');
  await app.playerStore.getState().restoreSuspendedQueue();

  expect(getQueuedIds(app)).toEqual(['A', 'C']);
  expect(app.positionStore.getState().positionMs).toBe(0);
});

test('the alarm queue skips more than three failures in a row', async () => {
  const app = await startAlarmQueue([...['1', '2', '3', '4'].map(createCorruptSeed), 'X']);

  expect(getAudibleTitles(app)).toEqual(['X']);
});

test('an alarm queue in which every item fails enters the error status without a toast', async () => {
  const app = await startAlarmQueue(['1', '2'].map(createCorruptSeed));

  expect(app.playerStore.getState().status).toBe('error');
  expect(getToastMessage(app)).toBeUndefined();
});
