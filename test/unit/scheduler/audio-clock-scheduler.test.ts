import { HOUR_MS } from '@/domain/clock/durations';
import { createAudioOutput } from '@/services/audio/audio-output';
import { createAudioClockScheduler } from '@/services/scheduler/audio-clock-scheduler';

const STEP_MS = 500;

beforeEach(() => jest.useFakeTimers({ now: 0 }));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** A scheduler on a driver whose clock, like the phone's, advances only while it renders. */
function createTestScheduler({ hasTimers = true } = {}) {
  if (!hasTimers) jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);
  const logger = { logError: jest.fn() };
  const context = { currentTime: 0 };
  const driver = {
    context,
    isRunning: false,
    start: async () => void (driver.isRunning = true),
    stop: async () => void (driver.isRunning = false),
  };
  const audioOutput = createAudioOutput(driver, logger);
  const audioTimers = new Set();

  function startAudioTimer(delayMs, callback) {
    const timer = { endTime: context.currentTime + delayMs / 1000, callback };
    audioTimers.add(timer);
    return () => audioTimers.delete(timer);
  }

  async function advanceTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      await jest.advanceTimersByTimeAsync(STEP_MS);
      if (driver.isRunning) context.currentTime += STEP_MS / 1000;
      [...audioTimers].find(({ endTime }) => endTime <= context.currentTime)?.callback();
    }
  }

  const scheduler = createAudioClockScheduler(audioOutput, startAudioTimer, logger);
  return { ...scheduler, advanceTime, audioOutput, audioTimers, driver, logger };
}

test.each([true, false])('fires once at the deadline when hasTimers is %s', async (hasTimers) => {
  const { scheduleDeadline, advanceTime } = createTestScheduler({ hasTimers });
  const fireTimes = [];

  scheduleDeadline(12_000, () => fireTimes.push(Date.now()));
  await advanceTime(30_000);

  expect(fireTimes).toEqual([12_000]);
});

test('fires a deadline that is earlier than a pending one on time', async () => {
  const { scheduleDeadline, advanceTime } = createTestScheduler();
  const callback = jest.fn();
  scheduleDeadline(HOUR_MS, jest.fn());
  await advanceTime(1000);

  scheduleDeadline(2000, callback);
  await advanceTime(1000);

  expect(callback).toHaveBeenCalled();
});

test('does not fire a deadline that an earlier callback of the same tick cancels', async () => {
  const { scheduleDeadline, advanceTime } = createTestScheduler();
  const callback = jest.fn();
  scheduleDeadline(HOUR_MS, scheduleDeadline(HOUR_MS + 1, callback));

  jest.setSystemTime(2 * HOUR_MS);
  await advanceTime(10_000);

  expect(callback).not.toHaveBeenCalled();
});

test('fires within 5 seconds when the wall clock jumps past the deadline', async () => {
  const { scheduleDeadline, advanceTime } = createTestScheduler({ hasTimers: false });
  const callback = jest.fn();
  scheduleDeadline(HOUR_MS, callback);
  await advanceTime(1000);

  jest.setSystemTime(HOUR_MS);
  await advanceTime(5000);

  expect(callback).toHaveBeenCalled();
});

test('a callback that throws does not prevent a later deadline', async () => {
  const { scheduleDeadline, advanceTime, logger } = createTestScheduler();
  const callback = jest.fn();
  scheduleDeadline(1000, () => JSON.parse('{'));
  scheduleDeadline(2000, callback);

  await advanceTime(2000);

  expect(logger.logError).toHaveBeenCalledTimes(1);
  expect(callback).toHaveBeenCalled();
});

test.each([
  [12 * HOUR_MS, true],
  [13 * HOUR_MS, false],
])('for a deadline in %d ms the output is running: %s', async (deadlineMs, expected) => {
  const { scheduleDeadline, advanceTime, driver } = createTestScheduler();

  scheduleDeadline(deadlineMs, jest.fn());
  await advanceTime(1000);

  expect(driver.isRunning).toBe(expected);
});

test('starts no audio timer on an output that has never run', async () => {
  const { scheduleDeadline, advanceTime, audioTimers } = createTestScheduler();

  scheduleDeadline(13 * HOUR_MS, jest.fn());
  await advanceTime(10_000);

  expect(audioTimers.size).toBe(0);
});

test('acquires the output when a deadline comes within 12 hours during background playback', async () => {
  const { scheduleDeadline, advanceTime, audioOutput, driver } = createTestScheduler({
    hasTimers: false,
  });
  scheduleDeadline(12 * HOUR_MS + 20_000, jest.fn());
  const stopPlayback = audioOutput.acquire();
  await advanceTime(30_000);

  stopPlayback();
  await advanceTime(10_000);

  expect(driver.isRunning).toBe(true);
});

test('keeps the output running for the work that the last deadline starts', async () => {
  const { scheduleDeadline, advanceTime, driver } = createTestScheduler();

  scheduleDeadline(1000, jest.fn());
  await advanceTime(4000);

  expect(driver.isRunning).toBe(true);
});

test('releases the output after the last deadline is cancelled', async () => {
  const { scheduleDeadline, advanceTime, driver } = createTestScheduler({ hasTimers: false });
  const cancelDeadline = scheduleDeadline(HOUR_MS, jest.fn());

  cancelDeadline();
  await advanceTime(6000);

  expect(driver.isRunning).toBe(false);
});

test('restarts an output that the system stopped without an event', async () => {
  const { scheduleDeadline, advanceTime, driver } = createTestScheduler();
  scheduleDeadline(HOUR_MS, jest.fn());
  await advanceTime(1000);

  driver.isRunning = false;
  await advanceTime(10_000);

  expect(driver.isRunning).toBe(true);
});
