import { expect } from '@playwright/test';

import { FIXED_BAND_PROFILE_PATH } from '@test/support/headphone-profiles';

import { chooseFiles, getButton, getTab, openPreview, test } from './support/preview';
import { dragTouch } from './support/touch';

const EQUALIZER_URL = '/equalizer?samples=0';

function getControl(page, name) {
  return page.getByRole('slider', { name, exact: true });
}

test.beforeEach(({ page }) => openPreview(page, EQUALIZER_URL));

test('a dragged slider keeps its gain after a reload', async ({ page }) => {
  await dragTouch(getControl(page, '1 kHz'), { deltaY: 130 });
  await expect(getTab(page, 'Custom')).toBeVisible();

  await openPreview(page, EQUALIZER_URL);

  await expect(getControl(page, '1 kHz')).toHaveAttribute('aria-valuetext', '−12 dB');
});

test('a drag continues from the gain that the control has', async ({ page }) => {
  await getTab(page, 'Bass Boost').tap();

  // From +5 dB this reaches the limit. From 0 dB it would stop below +10 dB.
  await dragTouch(getControl(page, 'Bass'), { deltaY: -66 });

  await expect(getControl(page, 'Bass')).toHaveAttribute('aria-valuetext', '+12 dB');
});

test('a tap on a slider selects the gain at that height', async ({ page }) => {
  await getControl(page, '62 Hz').tap({ position: { x: 16, y: 72 } });

  await expect(getControl(page, '62 Hz')).toHaveAttribute('aria-valuetext', '+6 dB');
});

test('a tap on a knob’s scale selects the gain at that angle', async ({ page }) => {
  await getControl(page, 'Treble').tap({ position: { x: 112, y: 58 } });

  await expect(getControl(page, 'Treble')).toHaveAttribute('aria-valuetext', '+8 dB');
});

test('an imported headphone profile becomes the selected preset', async ({ page }) => {
  await getButton(page, 'See all presets').tap();

  await chooseFiles(page, 'Import headphone profile', FIXED_BAND_PROFILE_PATH);

  await expect(getTab(page, 'Acme HP 1')).toHaveAttribute('aria-selected', 'true');
});
