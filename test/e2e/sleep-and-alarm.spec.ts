import { expect } from '@playwright/test';

import {
  getButton,
  getTab,
  measureOutputPeak,
  openPreview,
  playSampleAlbum,
  test,
} from './support/preview';
import { dragTouch, longPressElement } from './support/touch';

test('a long press on Sleep starts the timer instead of opening its sheet', async ({ page }) => {
  await openPreview(page);
  await playSampleAlbum(page);
  await getButton(page, /^Open Now Playing/).tap();

  await longPressElement(getButton(page, 'Sleep timer off'));

  await expect(getButton(page, 'Sleep timer on, 30 min left')).toBeVisible();
  await expect(page.getByRole('dialog', { name: 'Sleep timer' })).toBeHidden();
});

test('dragging the dial to three o’clock selects 150 minutes', async ({ page }) => {
  await openPreview(page, '/sleep?samples=0');
  const dial = page.getByRole('slider', { name: 'Duration' });

  await dragTouch(dial, { deltaX: 122, deltaY: 22 });

  await expect(dial).toHaveAttribute('aria-valuenow', '150');
});

test('dragging the minute wheel down from 00 wraps around', async ({ page }) => {
  await openPreview(page, '/alarm?samples=0');
  const wheel = page.getByRole('slider', { name: 'Minute' });

  await dragTouch(wheel, { deltaY: 60 });

  await expect(wheel).toHaveAttribute('aria-valuenow', '59');
});

test('the alarm becomes audible at its time', async ({ page }) => {
  await page.clock.setFixedTime(new Date(2027, 0, 12, 6, 59, 59));
  await openPreview(page, '/?samples=0');
  await getTab(page, 'Settings').tap();
  await getButton(page, /^Alarm/).tap();
  await page.getByRole('switch', { name: /^Alarm off/ }).tap();
  await page.getByText('Alarm on').waitFor();

  await page.clock.setFixedTime(new Date(2027, 0, 12, 7));

  await expect(getButton(page, /^Snooze/)).toBeVisible();
  await expect.poll(() => measureOutputPeak(page)).toBeGreaterThan(0.01);
});
