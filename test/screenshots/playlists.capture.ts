import { getButton, getTab, openPreview } from '@test/e2e/support/preview';
import { seedPreviewPlaylist, seedPreviewTracks } from '@test/e2e/support/seed-preview';

import { captureScreen, test } from './capture';

const PLAYLISTS = {
  'Late Drive': [
    'First Ferry',
    'Night Bus',
    'Bokeh',
    'Right Angle',
    'Cairn',
    'Deep End',
    'Totality',
  ],
  'Slow Sunday': ['Siesta Street', 'Cairn', 'Parasol', 'Fern Study'],
  'Songs for the long train home when the last ferry has already left': ['Penumbra'],
  夜のドライブ: ['Night Bus', 'Phase Garden'],
  'أغاني المساء': [],
};

test('no playlists', async ({ page }) => {
  await openPreview(page, '/playlists?samples=0');
  await captureScreen(page, 'playlists-empty');
  await getButton(page, 'New playlist').tap();
  await page.getByRole('textbox').fill('favourites');
  await getButton(page, 'Create playlist').tap();
  await captureScreen(page, 'playlist-name-error');
  await page.touchscreen.tap(180, 100);
  await captureScreen(page, 'playlist-name-discard');
  await getButton(page, 'Discard').tap();
  await getButton(page, /^Favourites/).tap();
  await captureScreen(page, 'playlist-empty');

  await page.evaluate(() => {
    const { context, stores } = globalThis.duskdial;
    stores.networkStore.setState({ isOnline: false });
    return context.database.executeStatement(`UPDATE activeAccount SET userId = 'ada'`);
  });
  await seedPreviewTracks(page, [
    { title: 'Downloaded', source: 'cloud', ownerId: 'ada', favourite: true, downloaded: true },
    { title: 'Stream Only', source: 'cloud', ownerId: 'ada', favourite: true },
  ]);
  await captureScreen(page, 'playlist-offline');
});

test('playlists', async ({ page }) => {
  await openPreview(page);
  for (const [name, titles] of Object.entries(PLAYLISTS))
    await seedPreviewPlaylist(page, name, titles);
  await getTab(page, 'Playlists').tap();
  await getButton(page, /^Late Drive/).tap();
  await getButton(page, /^Night Bus/).tap();
  await getButton(page, 'Pause').tap();
  await captureScreen(page, 'playlist');
  await getButton(page, 'More options for Late Drive').tap();
  await getButton(page, 'Add all to playlist').tap();
  await captureScreen(page, 'playlist-chooser');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Back').tap();
  await captureScreen(page, 'playlists');
  await getButton(page, 'Edit').tap();
  await captureScreen(page, 'playlists-edit');
  await getButton(page, 'Search playlists').tap();
  await page.getByRole('searchbox', { name: 'Playlist name' }).fill('la');
  await captureScreen(page, 'playlists-search');
});
