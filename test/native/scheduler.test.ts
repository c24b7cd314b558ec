import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measurePeak, takeOutput, waitUntil } from './host/runtime';
import { assertCloseTo, disableTimers, launchNativeApp } from './support/native-app';

/** Resolves to the wall time that a deadline of `delayMs` took. */
async function measureDeadline(scheduler, delayMs: number) {
  const startTimeMs = Date.now();
  let elapsedMs = null;
  scheduler.scheduleDeadline(startTimeMs + delayMs, () => (elapsedMs = Date.now() - startTimeMs));
  await waitUntil(() => elapsedMs !== null);
  return elapsedMs;
}

test('a deadline fires from idle without JavaScript timers', async (context) => {
  disableTimers(context);
  const { services } = await launchNativeApp(context);

  assertCloseTo(await measureDeadline(services.scheduler, 1000), 1250, 250);
});

test('the audio timers are silent', async (context) => {
  disableTimers(context);
  const { services } = await launchNativeApp(context);

  for (let delayMs = 0; delayMs < 20; delayMs++) await measureDeadline(services.scheduler, delayMs);

  assert.equal(measurePeak(takeOutput().channels[0]), 0);
});
