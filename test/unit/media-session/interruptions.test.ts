import { advanceTime, getAudibleTitles, startPlayback } from '@test/support/playback';
import { launchTestApp } from '@test/support/test-app';

const CALL_START = { type: 'interruptionBegan' };
const CALL_END = { type: 'interruptionEnded', shouldResume: true };
const DISCONNECTION = { type: 'outputDisconnected' };

async function emitEvents(app, ...events) {
  for (const event of events) {
    app.services.mediaSession.emitEvent(event);
    await advanceTime(app);
  }
}

/** The output is held, as for an alarm, when the system stops it. */
async function interruptHeldOutput(app) {
  app.services.audioOutput.acquire();
  await emitEvents(app, CALL_START);
  app.services.audioDriver.isRunning = false;
}

test('a call pauses playback', async () => {
  const app = await startPlayback();

  await emitEvents(app, CALL_START);

  expect(app.playerStore.getState().status).toBe('paused');
});

test('playback resumes after a call', async () => {
  const app = await startPlayback();

  await emitEvents(app, CALL_START, CALL_END);

  expect(getAudibleTitles(app)).toEqual(['A']);
});

test('playback resumes after a call whose start is reported twice', async () => {
  const app = await startPlayback();

  await emitEvents(app, CALL_START, CALL_START, CALL_END);

  expect(getAudibleTitles(app)).toEqual(['A']);
});

test('a track that was paused before a call stays paused', async () => {
  const app = await startPlayback();
  app.playerStore.getState().pause();

  await emitEvents(app, CALL_START, CALL_END);

  expect(getAudibleTitles(app)).toEqual([]);
});

test('playback stays paused if the system advises against resuming', async () => {
  const app = await startPlayback();

  await emitEvents(app, CALL_START, { ...CALL_END, shouldResume: false });

  expect(getAudibleTitles(app)).toEqual([]);
});

test.each([DISCONNECTION, { type: 'pause' }])(
  '$type during an interruption cancels the resume',
  async (event) => {
    const app = await startPlayback();

    await emitEvents(app, CALL_START, event, CALL_END);

    expect(getAudibleTitles(app)).toEqual([]);
  },
);

test('an interruption that never ended does not resume a later pause', async () => {
  const app = await startPlayback();
  await emitEvents(app, CALL_START);
  await app.playerStore.getState().play();
  app.playerStore.getState().pause();

  await emitEvents(app, CALL_START, CALL_END);

  expect(getAudibleTitles(app)).toEqual([]);
});

test('disconnecting headphones pauses playback', async () => {
  const app = await startPlayback();

  await emitEvents(app, DISCONNECTION);

  expect(app.playerStore.getState().status).toBe('paused');
});

test('a held output restarts after a call while nothing plays', async () => {
  const app = await launchTestApp();
  await interruptHeldOutput(app);

  await emitEvents(app, { ...CALL_END, shouldResume: false });

  expect(app.services.audioDriver.isRunning).toBe(true);
});

test('a held output restarts in the foreground if the interruption never ends', async () => {
  const app = await launchTestApp();
  await interruptHeldOutput(app);

  app.services.appLifecycle.enterForeground();
  await advanceTime(app);

  expect(app.services.audioDriver.isRunning).toBe(true);
});

test('playback stays paused if the sleep timer ended during the call', async () => {
  const app = await startPlayback();
  await app.sleepStore.getState().startTimer();
  await emitEvents(app, CALL_START);

  await advanceTime(app, 30 * 60_000);
  await emitEvents(app, CALL_END);

  expect(getAudibleTitles(app)).toEqual([]);
});
