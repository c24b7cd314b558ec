import type { Page } from '@playwright/test';

import { getButton, getTab, openPreview } from '@test/e2e/support/preview';

import { captureScreen, freezePosition, test } from './capture';

async function openDeviceLibrary(page: Page, query: string) {
  await openPreview(page, `/?samples=0${query}`);
  await getTab(page, 'Device Library').tap();
}

function setScan(page: Page, scan: object) {
  return page.evaluate(
    (value) => globalThis.duskdial.stores.deviceLibraryStore.setState({ scan: value }),
    scan,
  );
}

/** Lists tagged songs without artwork, as iOS does. */
function listSongs(page: Page, songs: string[][]) {
  return page.evaluate((tagRows) => {
    const { context, stores } = globalThis.duskdial;
    const items = tagRows.map(([title, artist], index) => ({
      ...{ id: `song-${index}`, uri: `${index}`, fileName: '', durationMs: 228_000, changedAt: 0 },
      rawTags: { title, artist },
    }));
    context.deviceLibrary.listItems = async (offset, limit) => items.slice(offset, offset + limit);
    context.deviceLibrary.readDetails = async () => ({});
    return stores.deviceLibraryStore.getState().synchronizeTracks();
  }, songs);
}

test('device library songs', async ({ page }) => {
  await openDeviceLibrary(page, '');
  await captureScreen(page, 'device-prompt');
  await getButton(page, 'Allow access').tap();
  await getButton(page, /^Afterimage Blue Exposure/).tap();
  await page.getByText('On this phone').waitFor();
  await freezePosition(page);
  await captureScreen(page, 'device-playing');

  await listSongs(page, [
    [
      'A Very Long Title About the Last Ferry Leaving the Harbour at Dusk',
      'The Oster Quartet and Friends of the Northern Coast',
    ],
    ['A 夜の港と紙の灯台', '佐藤みどり'],
    ['A أغنية المساء على الشاطئ', 'ليلى حداد'],
    ...Array.from({ length: 1281 }, (_, index) => [`${'BCFLMST'[index % 7]} side ${index}`, '']),
  ]);
  await setScan(page, { status: 'readingTags', percent: 42 });
  await captureScreen(page, 'device-long-text');
  await setScan(page, { status: 'failed' });
  await captureScreen(page, 'device-scan-failed');
  await page.getByLabel('Search library').fill('zzz');
  await page.getByLabel('Search library').blur();
  await captureScreen(page, 'device-no-matches');
});

test('device library without songs', async ({ page }) => {
  await openDeviceLibrary(page, '&device=empty');
  await captureScreen(page, 'device-empty');
  await setScan(page, { status: 'listing', itemCount: 1500 });
  await captureScreen(page, 'device-loading');
  await setScan(page, { status: 'failed' });
  await captureScreen(page, 'device-error');
  await openDeviceLibrary(page, '&device=denied');
  await captureScreen(page, 'device-denied');
});
