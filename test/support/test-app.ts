import { launchApp } from '@/bootstrap/launch-app';
import type { AppServices } from '@/services/app-services';
import type { App } from '@/stores/app-stores';
import { flushPromises } from '@test/fakeScheduler';

import { createTestServices } from './create-test-services';
import { createTemporaryDirectory } from './temporary-directory';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
export type TestApp = Awaited<ReturnType<typeof launchTestApp>>;

export interface LaunchOptions {
  rootDirectory?: string;
  startTimeMs?: number;
  overrides?: Partial<AppServices>;
  /** Arranges the fakes before the app starts. */
  prepareServices?(services: TestServices): unknown;
}

const apps: App[] = [];

// A test that expects a logged error removes it with takeLoggedErrors.
afterEach(() => {
  const contexts = apps.splice(0).map((app) => app.context);
  contexts.forEach(({ queryClient }) => queryClient.clear());
  const [loggedError] = contexts.flatMap(({ logger }) => logger.loggedErrors);
  if (loggedError) throw loggedError;
});

/** Starts the whole app, without React. Each store is a property of the result. */
export async function launchTestApp(options: LaunchOptions = {}) {
  const {
    rootDirectory = createTemporaryDirectory(),
    startTimeMs,
    overrides,
    prepareServices,
  } = options;
  const services = {
    ...(await createTestServices(rootDirectory, startTimeMs)),
    ...overrides,
  } as TestServices;
  await prepareServices?.(services);
  const app = await launchApp(services);
  apps.push(app);
  await app.backgroundLaunch;
  await flushPromises();
  return { ...app, ...app.stores, services, rootDirectory };
}

/** Starts the app again on what `app` has stored, as after its process was killed. */
export async function relaunchTestApp(app: TestApp, options: LaunchOptions = {}) {
  await flushPromises();
  const { database, keyValueStorage, scheduler } = app.services;
  return launchTestApp({
    rootDirectory: app.rootDirectory,
    startTimeMs: scheduler.getCurrentTimeMs(),
    ...options,
    overrides: { database, keyValueStorage, ...options.overrides },
  });
}

export function takeLoggedErrors(app: TestApp) {
  return app.services.logger.loggedErrors.splice(0);
}

export function getToastMessage(app: TestApp) {
  return app.toastStore.getState().toast?.message;
}
