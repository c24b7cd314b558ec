import { expect } from '@playwright/test';

import { chooseFiles, getButton, getTab, openPreview } from '@test/e2e/support/preview';
import { createTrack } from '@test/support/create-track';
import { MAXIMUM_GAINS } from '@test/support/equalizer';
import { FIXED_BAND_PROFILE_PATH, PARAMETRIC_PROFILE_PATH } from '@test/support/headphone-profiles';

import { captureScreen, test } from './capture';

const WARM_GAINS = { bands: [2, 3, 2, -1, -5, -3, 0, 5, 4, 2], bass: 4, treble: 3 };
const WIDEST_GAINS = {
  bands: [-10.5, -10.8, 10.4, 10.6, -11.5, 0, 0.5, 10.5, -10.5, 10.9],
  bass: -10.5,
  treble: -10.5,
};
const LONG_NAME = 'Studio monitors on the long night train home, with the window left half open';

/** The first preset is the active one. */
async function openEqualizer(page, presets) {
  await openPreview(page, '/settings?samples=0');
  const userPresets = presets.map((preset) => ({ ...preset, id: preset.name, builtIn: false }));
  await page.evaluate((userPresets) => {
    const { equalizerStore } = globalThis.duskdial.stores;
    equalizerStore.setState({ userPresets });
    equalizerStore.getState().selectPreset(userPresets[0].id);
  }, userPresets);
  await getButton(page, /^Equalizer/).tap();
}

test('equalizer', async ({ page }) => {
  await openEqualizer(page, [{ name: 'Warm Night', ...WARM_GAINS }]);
  await captureScreen(page, 'equalizer');

  await page.getByRole('switch', { name: /^Equalizer on/ }).tap();
  await captureScreen(page, 'equalizer-off');

  await getButton(page, 'Reset').tap();
  await getTab(page, 'Hall, needs Premium').scrollIntoViewIfNeeded();
  await captureScreen(page, 'equalizer-flat');

  await getTab(page, 'Warm Night').tap();
  await page.evaluate(
    (track) => {
      globalThis.duskdial.stores.playerStore.setState({ currentMedia: { kind: 'track', track } });
    },
    createTrack({ source: 'deviceLibrary' }),
  );
  await page.getByText('EQ not available').scrollIntoViewIfNeeded();
  await captureScreen(page, 'equalizer-disabled');
});

test('equalizer presets', async ({ page }) => {
  await openEqualizer(page, [
    { name: LONG_NAME, ...WIDEST_GAINS },
    { name: '夜のドライブ', ...MAXIMUM_GAINS },
    { name: 'ليلة دافئة', ...WARM_GAINS },
  ]);
  await captureScreen(page, 'equalizer-long-text');

  await getButton(page, 'See all presets').tap();
  await captureScreen(page, 'equalizer-presets');

  await getButton(page, `More options for ${LONG_NAME}`).tap();
  await captureScreen(page, 'equalizer-preset-menu');
  await getButton(page, 'Delete').tap();
  await captureScreen(page, 'equalizer-preset-delete');
  await getButton(page, 'Cancel').tap();

  await chooseFiles(page, 'Import headphone profile', PARAMETRIC_PROFILE_PATH);
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByRole('radio', { name: /^Bedtime/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'equalizer-import-error');

  await chooseFiles(page, 'Import headphone profile', FIXED_BAND_PROFILE_PATH);
  await expect(page.getByText('Saved “Acme HP 1”')).toBeVisible();
  await captureScreen(page, 'equalizer-imported');

  await getButton(page, 'Save preset').tap();
  await page.getByLabel('Name').fill('Rock');
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'equalizer-save-error');
});
