import { expect } from '@playwright/test';

import { getLibraryCasePath, TAGGED_FILES } from '@test/support/fixtures';

import { chooseFiles, getButton, openPreview, test } from './support/preview';

test('acceptance check 1: a fresh install shows "No music yet" with its two buttons', async ({
  page,
}) => {
  await openPreview(page, '/?samples=0');

  await expect(page.getByText('No music yet')).toBeVisible();
  await expect(getButton(page, 'Import files')).toBeVisible();
  await expect(getButton(page, 'Connect cloud')).toBeVisible();
});

test('acceptance check 2: imported files appear under Folders with their tags', async ({
  page,
}) => {
  await openPreview(page, '/?samples=0');

  await chooseFiles(
    page,
    'Import files',
    TAGGED_FILES.map(({ path }) => path),
  );
  await getButton(page, 'Done').tap();
  await getButton(page, /^Imported 4 songs/).tap();

  for (const { title, artist } of TAGGED_FILES) {
    await expect(getButton(page, new RegExp(`^${title} ${artist}`))).toBeVisible();
  }
});

test('an imported folder is listed under its own name', async ({ page }) => {
  await openPreview(page, '/?samples=0');

  await getButton(page, 'Import').tap();
  await chooseFiles(page, 'Import folder', getLibraryCasePath('Night Box'));
  await getButton(page, 'Done').tap();

  await expect(getButton(page, /^Night Box 6 songs/)).toBeVisible();
});
