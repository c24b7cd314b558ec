import { createTrackInput } from '@/domain/queue/queue';
import { createStation } from '@test/support/create-station';
import { advanceTime, getAudibleTitles, getQueuedIds, startPlayback } from '@test/support/playback';
import { getToastMessage, relaunchTestApp, takeLoggedErrors } from '@test/support/test-app';

function createFailingTrigger({ services }, event) {
  return services.database.executeScript(
    `CREATE TRIGGER failWrite BEFORE ${event} BEGIN SELECT raise(ROLLBACK, 'disk I/O error'); END`,
  );
}

describe('a queue that cannot be saved', () => {
  let app;

  beforeEach(async () => {
    app = await startPlayback();
    await createFailingTrigger(app, 'UPDATE ON playerState');
    app.playerStore.getState().moveItem(2, 1);
    await advanceTime(app);
  });
  afterEach(() => takeLoggedErrors(app));

  test('is reported', () => {
    expect(getToastMessage(app)).toBe('Your queue still plays, but it couldn’t be saved.');
  });

  test('is not reported again while playback continues', async () => {
    app.toastStore.getState().dismissToast();

    await advanceTime(app, 20_000);

    expect(getToastMessage(app)).toBeUndefined();
  });

  test('keeps playing', async () => {
    await advanceTime(app, 61_000);

    expect(getAudibleTitles(app)).toEqual(['C']);
  });

  test('is saved as soon as that is possible again', async () => {
    await app.services.database.executeScript('DROP TRIGGER failWrite');

    await advanceTime(app, 6000);

    expect(getQueuedIds(await relaunchTestApp(app))).toEqual(['A', 'C', 'B']);
  });
});

test('the queue returns at a launch that cannot write', async () => {
  const app = await startPlayback();
  await app.stationStore.getState().addStationToQueue(createStation('Night FM'));
  await app.playerStore.getState().removeItems(({ stationId }) => stationId !== null);
  await createFailingTrigger(app, 'DELETE ON queuedStations');

  const reopenedApp = await relaunchTestApp(app);

  takeLoggedErrors(reopenedApp);
  expect(getQueuedIds(reopenedApp)).toEqual(['A', 'B', 'C']);
});

test('an item whose track no longer exists does not prevent the save', async () => {
  const app = await startPlayback();

  await app.playerStore.getState().addToQueue(createTrackInput(['Deleted', 'A'], 'Music'));

  expect(getQueuedIds(await relaunchTestApp(app))).toEqual(['A', 'B', 'C', 'A']);
});

test('a track that is queued during its deletion leaves the queue', async () => {
  const app = await startPlayback();
  app.services.fileStorage.deleteFile = () =>
    app.playerStore.getState().addToQueue(createTrackInput(['B'], 'Music'));

  await app.libraryStore.getState().deleteTracks(['B']);

  expect(getQueuedIds(app)).toEqual(['A', 'C']);
});

test('an item that Undo brings over from the alarm’s queue does not prevent the save', async () => {
  const app = await startPlayback({ tracks: ['A', 'B'] });
  const player = app.playerStore.getState();
  await player.playAlarmQueue(createTrackInput(['B'], 'Alarm'));
  const [alarmItem] = app.playerStore.getState().items;
  await player.restoreSuspendedQueue();

  await player.restoreItems([alarmItem], 2);
  await player.addToQueue(createTrackInput(['A'], 'Music'));

  expect(getQueuedIds(await relaunchTestApp(app))).toEqual(['A', 'B', 'B', 'A']);
});
