import { readFileSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { chooseFiles, getButton, openPreview } from '@test/e2e/support/preview';
import { seedPreviewPlaylist, seedPreviewTracks } from '@test/e2e/support/seed-preview';
import { createStation } from '@test/support/create-station';

import { captureScreen, test } from './capture';

const LONG_TITLE = 'Variations on a Theme of the Harbour at Dusk, for Two Pianos and Orchestra';
const M3U_LINES = [
  'D:\\Music\\Ambient\\Low Tide Almanac\\01 First Ferry.mp3',
  '../Umbra Hours/01 Penumbra.flac',
  '../Umbra Hours/01 Penumbra.flac',
  'file:///Music/Lido%20Steps/02%20Deep%20End.mp3',
  'Casa Lenta/03 Tejas Rojas.ogg',
  `/storage/emulated/0/Music/Classical/The Complete Recordings, 1962 to 1984/${LONG_TITLE}.flac`,
  'Music/夜の海/03 灯台.flac',
  'Music/فيروز/ليلة هادئة.mp3',
  'http://radio.invalid/night-harbour',
];

async function chooseText(page: Page, buttonName: string, fileName: string, text: string) {
  const path = test.info().outputPath(fileName);
  writeFileSync(path, text);
  await chooseFiles(page, buttonName, path);
}

test('playlist files', async ({ page }) => {
  await openPreview(page, '/playlists');
  await seedPreviewTracks(
    page,
    ['X', 'Y'].map((folder) => ({ title: folder, folder, fileName: 'Track 01.mp3' })),
  );
  await getButton(page, 'Import playlist').tap();
  await captureScreen(page, 'm3u-prompt');
  await chooseText(page, 'Choose file', 'notes.txt', 'Notes');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'm3u-refused');
  await chooseText(page, 'Choose another file', 'Gone.m3u', 'Demos/Rehearsal.mp3');
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'm3u-no-match');
  await getButton(page, 'Done').tap();

  await getButton(page, 'Import playlist').tap();
  await chooseText(
    page,
    'Choose file',
    'Late Drive.m3u8',
    ['Rips/Track 01.mp3', ...M3U_LINES].join('\n'),
  );
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'm3u-report');
  await getButton(page, 'Done').tap();
  await getButton(page, /^Late Drive/).tap();
  await getButton(page, 'More options for Late Drive').tap();
  await captureScreen(page, 'm3u-export');
});

test('backup', async ({ page }) => {
  await openPreview(page, '/settings');
  await seedPreviewPlaylist(page, 'Late Drive', ['First Ferry', 'Penumbra', 'Deep End']);
  const download = page.waitForEvent('download');
  await getButton(page, /^Export backup/).tap();
  const backup = JSON.parse(readFileSync(await (await download).path(), 'utf8'));
  await captureScreen(page, 'backup-settings');

  const { tracks, playlists } = backup.library;
  playlists[0].id = 'other';
  for (const title of [LONG_TITLE, '灯台', 'ليلة هادئة']) {
    tracks.push({
      ...tracks[0],
      contentHash: title,
      title,
      fileName: `${title}.flac`,
      favourite: true,
    });
  }
  Object.assign(backup.alarm, { enabled: true, days: 0b0011111 });
  backup.stations.push(createStation('Night Harbour FM'));

  await getButton(page, 'Restore backup').tap();
  await captureScreen(page, 'backup-prompt');
  await chooseText(page, 'Choose file', 'newer.json', JSON.stringify({ ...backup, version: 2 }));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'backup-refused');
  await chooseText(page, 'Choose another file', 'backup.json', JSON.stringify(backup));
  await getButton(page, 'Restore').waitFor();
  await captureScreen(page, 'backup-confirm');
  await getButton(page, 'Restore').tap();
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'backup-report');
});
