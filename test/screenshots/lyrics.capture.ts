import type { Page } from '@playwright/test';

import { getButton, openPreview, playSampleAlbum } from '@test/e2e/support/preview';

import { captureScreen, freezePosition, test } from './capture';

const PLAIN_LYRICS = `Fold it twice along the line
Stand it on the sill

A candle and a yard of twine
Will keep it shining still
And every boat that ever lost the coast in weather like tonight’s
Will find the hill

Paper lighthouse
Paper light
Hold until the end of night`;

const MULTILINGUAL_LYRICS = `[00:01.00]潮が止まる、その一瞬に
[00:12.00]بين المد والجزر يهدأ البحر
[00:12.00]Between the tides the sea is still
[00:20.00]Donaudampfschifffahrtsgesellschaftskapitän
[00:24.00]물결이 잠드는 시간`;

/** Imports text files by name, as if the picker had returned them. */
function importTexts(page: Page, textsByName: Record<string, string>) {
  return page.evaluate((entries) => {
    const files = entries.map(([name, text]) => {
      const blob = new Blob([text]);
      return { uri: URL.createObjectURL(blob), name, folder: 'Imported', byteCount: blob.size };
    });
    const { importSelection } = globalThis.duskdial.stores.importStore.getState();
    return importSelection({ kind: 'files', files });
  }, Object.entries(textsByName));
}

test('lyrics', async ({ page }) => {
  await openPreview(page);
  await importTexts(page, {
    '03 Paper Lighthouse.lrc': PLAIN_LYRICS,
    '04 Slack Water.lrc': MULTILINGUAL_LYRICS,
  });
  await playSampleAlbum(page);
  await freezePosition(page, 15_000);
  await getButton(page, /^Open Now Playing/).tap();
  await captureScreen(page, 'lyrics-hidden');
  await getButton(page, 'Show lyrics').tap();
  await captureScreen(page, 'lyrics');
  await getButton(page, 'Next').tap();
  await getButton(page, 'Next').tap();
  await page.getByText('Stand it on the sill').waitFor();
  await captureScreen(page, 'lyrics-plain');
  await getButton(page, 'Next').tap();
  await page.getByText('潮が止まる').waitFor();
  await captureScreen(page, 'lyrics-multilingual');
});

test('lyrics before the first line', async ({ page }) => {
  await openPreview(page);
  await playSampleAlbum(page, 'Salt on the Windows');
  await freezePosition(page, 2000);
  await getButton(page, /^Open Now Playing/).tap();
  await getButton(page, 'Show lyrics').tap();
  await captureScreen(page, 'lyrics-instrumental');
});

test('import warnings', async ({ page }) => {
  await openPreview(page);
  await importTexts(page, {
    'Harbour intro.mp3': '',
    '03 Paper Lighthouse.lrc': PLAIN_LYRICS,
    'Night Crossing.cue': 'FILE "disc.wav" WAVE\nTRACK 01 AUDIO',
    '夜の歌.lrc': PLAIN_LYRICS,
  });
  await getButton(page, 'Import report').tap();
  await captureScreen(page, 'import-warnings');
});
