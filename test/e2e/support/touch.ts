import { setTimeout as delay } from 'node:timers/promises';

import type { Locator } from '@playwright/test';

import { getEmulationSession } from './connection';

const MOVE_STEP_COUNT = 12;
const FRAME_MS = 16;
const RELEASE_PAUSE_MS = 150;
const LONG_PRESS_MS = 700;

/** Drags a finger from the centre of `locator` with real touch events, after holding for `holdMs`. */
export async function dragTouch(locator: Locator, { deltaX = 0, deltaY = 0, holdMs = 0 }) {
  // Waits until the element is visible, uncovered and no longer moving.
  await locator.hover({ trial: true });
  const box = (await locator.boundingBox())!;
  const session = await getEmulationSession(locator.page());
  const getPoint = (progress: number) => ({
    x: box.x + box.width / 2 + deltaX * progress,
    y: box.y + box.height / 2 + deltaY * progress,
  });

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [getPoint(0)],
  });
  // The page's own timer, so that a busy page still sees the whole hold.
  await locator.page().evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const touchPoints = [getPoint(step / MOVE_STEP_COUNT)];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    await delay(FRAME_MS);
  }
  // A release in motion starts a fling, during which Chromium turns no tap into a click.
  await delay(RELEASE_PAUSE_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function longPressElement(locator: Locator) {
  return dragTouch(locator, { holdMs: LONG_PRESS_MS });
}
