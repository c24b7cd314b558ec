import { writeFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { createApeTag, joinApeFiles, readApeFixture, setApeFields } from '@test/support/ape';

import { chooseFiles, getButton, measureOutputPeak, openPreview, test } from './support/preview';

const TONE = joinApeFiles(Array(30).fill(readApeFixture('tone-1khz.ape')));

async function playApeFile(page, audio) {
  const path = test.info().outputPath('tone.ape');
  writeFileSync(path, Buffer.concat([audio, createApeTag({ Title: 'Tuning Fork' })]));
  await openPreview(page, '/?samples=0');
  await chooseFiles(page, 'Import files', path);
  await getButton(page, 'Done').tap();
  await getButton(page, /^Imported 1 song/).tap();
  await getButton(page, /^Tuning Fork/).tap();
}

test('an imported APE file plays', async ({ page }) => {
  await playApeFile(page, TONE);

  await expect.poll(() => measureOutputPeak(page)).toBeCloseTo(0.5, 1);
});

test('an unsupported APE file says why it does not play', async ({ page }) => {
  await playApeFile(page, setApeFields(TONE, { bitsPerSample: 32 }));

  await expect(page.getByText('32-bit APE files aren’t supported.').first()).toBeVisible();
});
