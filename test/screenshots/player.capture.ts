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
