import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { timeoutManager } from '@tanstack/react-query';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import { LaunchGate } from '@/components/shell/launch-gate';

import { failOnConsoleMessages } from './console-guard';
import type { TestApp } from './test-app';

const ROUTE_DIRECTORY = join(__dirname, '../../src/app');

// A query's garbage collection timer must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

configure({ asyncUtilTimeout: 15_000 });
failOnConsoleMessages();

// The stores change outside React by design, so tests wait with findBy and waitFor, not act.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Jest has no require.context. */
function createRouteContext() {
  const paths = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' });
  const keys = paths.filter((path) => path.endsWith('.tsx')).map((path) => `./${path}`);
  const loadRoute = (key: string) => jest.requireActual(join(ROUTE_DIRECTORY, key));
  return Object.assign(loadRoute, { keys: () => keys });
}

export function renderRoutes(app: TestApp, url: string) {
  render(
    <LaunchGate launch={Promise.resolve(app)}>
      <ExpoRoot context={createRouteContext()} location={url} />
    </LaunchGate>,
  );
}

/** Renders the real routes on `app`, starting at `url`, and waits for the tabs. */
export async function renderApp(app: TestApp, url = '/') {
  renderRoutes(app, url);
  await screen.findByLabelText('Settings', { includeHiddenElements: true });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function longPressButton(name: string | RegExp) {
  fireEvent(await screen.findByRole('button', { name }), 'longPress');
}

export async function pressTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Moves a slider, knob or drag handle by one step, as a screen reader does. */
export async function adjustControl(name: string | RegExp, actionName: 'increment' | 'decrement') {
  const control = await screen.findByRole('adjustable', { name });
  fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
}
