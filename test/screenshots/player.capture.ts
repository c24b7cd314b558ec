import type { Page } from '@playwright/test';

import type { Track } from '@/domain/track';
import { corruptTracks, getButton, openPreview, playSampleAlbum } from '@test/e2e/support/preview';

import { captureScreen, freezePosition, test } from './capture';

test('player and queue', async ({ page }) => {
  await openPreview(page);
  await playSampleAlbum(page, 'Salt on the Windows');
  await freezePosition(page);
  await getButton(page, /^Open Now Playing/).tap();
  await getButton(page, 'Repeat off').tap();
  await captureScreen(page, 'player');
  await getButton(page, 'Queue').tap();
  await captureScreen(page, 'queue');
  await getButton(page, 'Clear upcoming').tap();
  await captureScreen(page, 'queue-empty');
});

test('player error', async ({ page }) => {
  await openPreview(page);
  await corruptTracks(page, ['Salt on the Windows', 'Paper Lighthouse', 'Slack Water']);
  await playSampleAlbum(page);
  await getButton(page, /^Open Now Playing/).tap();
  await getButton(page, 'Next').tap();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'player-error');
});

const UNUSUAL_TAGS = {
  long: {
    title: 'Symphony No. 9 in D minor, Op. 125: IV. Presto – Allegro assai – Andante maestoso',
    artist: 'The Royal Harbour Philharmonic Orchestra and Evening Chorus',
  },
  cjk: { title: '夜明けの港で君を待つ、紙の灯台と最後の連絡船', artist: '青葉ひかり' },
  arabic: { title: 'ليلة على شاطئ البحر', artist: 'ليلى حداد' },
};

function replaceTrackFields(page: Page, fields: Partial<Track>) {
  return page.evaluate((changes) => {
    globalThis.duskdial.stores.playerStore.setState(({ currentMedia }) => ({
      currentMedia: { kind: 'track', track: { ...currentMedia.track, ...changes } },
    }));
  }, fields);
}

/** Overwrites the sample album's cover with an almost white one. */
function setPaleArtwork(page: Page) {
  return page.evaluate(async () => {
    const { database, fileStorage } = globalThis.duskdial.context;
    const drawing = new OffscreenCanvas(600, 600).getContext('2d')!;
    drawing.fillStyle = '#FFFFFF';
    drawing.fillRect(0, 0, 600, 600);
    drawing.fillStyle = '#F1EBDD';
    drawing.arc(300, 300, 150, 0, 2 * Math.PI);
    drawing.fill();
    const [{ artworkPath }] = await database.selectRows(
      `SELECT artworkPath FROM tracks WHERE title = 'First Ferry'`,
    );
    await fileStorage.copyFile(
      URL.createObjectURL(await drawing.canvas.convertToBlob()),
      artworkPath,
    );
  });
}

test('player with unusual tags', async ({ page }) => {
  await openPreview(page);
  await playSampleAlbum(page);
  await getButton(page, 'Pause').tap();
  await getButton(page, /^Open Now Playing/).tap();
  for (const [name, tags] of Object.entries(UNUSUAL_TAGS)) {
    await replaceTrackFields(page, tags);
    await captureScreen(page, `player-${name}-title`);
  }
  await replaceTrackFields(page, { title: 'Track 01', artist: '', artworkPath: null });
  await captureScreen(page, 'player-no-artwork');
});

test('pale artwork', async ({ page }) => {
  await openPreview(page);
  await setPaleArtwork(page);
  await playSampleAlbum(page);
  await getButton(page, 'Pause').tap();
  await captureScreen(page, 'album-pale-artwork');
  await getButton(page, /^Open Now Playing/).tap();
  await captureScreen(page, 'player-pale-artwork');
});

test('player before any sound', async ({ page }) => {
  await openPreview(page, '/player');
  await captureScreen(page, 'player-empty');
  await getButton(page, 'Go back').tap();

  await page.evaluate(() => {
    globalThis.duskdial.context.audioSourceFactory.openSource = () => new Promise(() => {});
  });
  await playSampleAlbum(page);
  await getButton(page, /^Open Now Playing/).tap();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'player-loading');
});
