import { expect } from '@playwright/test';

import { getButton, measureOutputPeak, test } from './support/preview';
import { getStationRow, openRadio, playStation } from './support/radio';
import { longPressElement } from './support/touch';

test.beforeEach(({ page }) => openRadio(page));

test('a station behind a .pls is audible through the audio graph', async ({ page }) => {
  await playStation(page, 'Kiln Radio');

  await expect.poll(() => measureOutputPeak(page)).toBeGreaterThan(0.01);
});

test('Now Playing shows the song that a station announces', async ({ page }) => {
  await playStation(page, 'Cellar Door Jazz');

  await expect(page.getByText('The Corner Quartet - Right Angle').last()).toBeVisible();
});

test('a dead station offers Retry', async ({ page }) => {
  await playStation(page, 'Dead Stream');

  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('a long press on a station opens its menu', async ({ page }) => {
  await longPressElement(getStationRow(page, 'Night Harbour FM'));

  await expect(getButton(page, 'Play next')).toBeVisible();
});

test('acceptance check 10: offline, Radio shows "No connection" with the favourites', async ({
  page,
  context,
}) => {
  await getButton(page, 'Add Slow Meridian to Favourites').tap();
  await openRadio(page);

  await context.setOffline(true);

  await expect(page.getByText('No connection')).toBeVisible();
  await expect(getStationRow(page, 'Slow Meridian')).toBeVisible();
});
