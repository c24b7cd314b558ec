import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';

import { launchApp } from '@/bootstrap/launch-app';
import { createTrackInput } from '@/domain/queue/queue';
import type { AppServices } from '@/services/app-services';
import { createNativeAudio } from '@/services/audio/native-audio';
import { selectIds } from '@/services/database/json-sql';
import { consoleLogger } from '@/services/logging/logger';
import { createNativeScheduler } from '@/services/scheduler/native-scheduler';
import {
  captureOutput,
  measureAmplitude,
  setRenderSpeed,
  waitUntil,
} from '@test/native/host/runtime';
import { createTestServices } from '@test/support/create-test-services';
import { selectFiles } from '@test/support/import';

import { createRunDirectory } from './tone-file';

export type NativeApp = Awaited<ReturnType<typeof launchNativeApp>>;

/** Starts the whole app, without React, on the phone's audio adapter. It pauses when `test` ends. */
export async function launchNativeApp(
  test: TestContext,
  getOverrides: (services: AppServices) => Partial<AppServices> = () => ({}),
) {
  const audio = createNativeAudio(consoleLogger);
  const defaultServices = {
    ...(await createTestServices(createRunDirectory())),
    ...audio,
    logger: consoleLogger,
    scheduler: createNativeScheduler(audio.audioOutput, consoleLogger),
  };
  const services = { ...defaultServices, ...getOverrides(defaultServices) };
  const app = await launchApp(services);
  await app.backgroundLaunch;
  test.after(() => {
    app.stores.playerStore.getState().pause();
    setRenderSpeed(1);
  });
  return { ...app, ...app.stores, services };
}

/** Imports `paths` through the real importer and returns the library's track ids in that order. */
export async function importPaths(app: NativeApp, paths: string[]) {
  await app.importStore.getState().importSelection(selectFiles(...paths));
  assert.deepEqual(app.importStore.getState().failures, []);
  return selectIds(app.services.database, 'SELECT id FROM tracks ORDER BY rowid');
}

export function waitForStatus(app: NativeApp, status: string) {
  return waitUntil(() => app.playerStore.getState().status === status);
}

export function waitForIndex(app: NativeApp, index: number) {
  return waitUntil(() => {
    const { currentIndex, status } = app.playerStore.getState();
    return currentIndex === index && status === 'playing';
  });
}

export async function playTracks(app: NativeApp, trackIds: string[]) {
  await app.playerStore.getState().playQueue(createTrackInput(trackIds, 'Imported'));
  await waitForStatus(app, 'playing');
}

export async function playPaths(app: NativeApp, paths: string[]) {
  await playTracks(app, await importPaths(app, paths));
}

/** Makes JavaScript timers never fire until `test` ends, as on Android with the screen off. */
export function disableTimers(test: TestContext) {
  test.mock.method(globalThis, 'setTimeout', () => 0);
  test.mock.method(globalThis, 'setInterval', () => 0);
}

/** Returns the amplitude at `frequencyHz` in the next 0.3 s of output. */
export async function measureTone(frequencyHz = 1000, channelIndex = 0) {
  const { channels, sampleRate } = await captureOutput(0.3);
  return measureAmplitude(channels[channelIndex], frequencyHz, sampleRate);
}

export function assertCloseTo(actual: number, expected: number, tolerance: number) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `expected ${expected} ± ${tolerance}, received ${actual}`,
  );
}
