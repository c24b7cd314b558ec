import { getButton, getTab, openPreview, playSampleAlbum } from '@test/e2e/support/preview';
import { refreshQueries, seedPreviewTracks } from '@test/e2e/support/seed-preview';

import { captureScreen, freezePosition, test } from './capture';

const FOLDER_NAMES =
  `Blues Choral Dub Early Folk Funk Garage Live Lounge Opera Piano Punk Soul Tango Vinyl 78s`.split(
    ' ',
  );

const LONG_ALBUM = {
  album: 'A Very Long Album Title That Goes On Well Past the Edge of Any Phone (Deluxe Edition)',
  albumArtist: 'The Royal Harbour Philharmonic Orchestra and Evening Chorus',
  folder: 'Box sets',
};

const LONG_ALBUM_TRACKS = [
  {
    title: 'Symphony No. 9 in D minor, Op. 125: IV. Presto – Allegro assai',
    artist: LONG_ALBUM.albumArtist,
  },
  { title: '夜明けの港で君を待つ', artist: '青葉ひかり' },
  { title: 'ليلة على شاطئ البحر', artist: 'ليلى حداد' },
  { title: 'Slack Water', availability: 'unplayable' as const },
  { title: 'Live at the Pier', source: 'video' as const },
].map((fields, index) => ({
  ...LONG_ALBUM,
  ...fields,
  discNumber: Math.floor(index / 3) + 1,
  trackNumber: (index % 3) + 1,
}));

test('empty library', async ({ page }) => {
  await openPreview(page, '/?samples=0');
  await page.getByText('No music yet').waitFor();
  await captureScreen(page, 'library-empty');
  await seedPreviewTracks(page, [{ title: 'Untagged' }]);
  await getTab(page, 'Genres').tap();
  await captureScreen(page, 'library-no-genres');
  await getTab(page, 'Video').tap();
  await captureScreen(page, 'library-video');

  await page.evaluate(() => {
    globalThis.duskdial.context.database.selectRows = () => new Promise(() => {});
  });
  await getTab(page, 'Artists').tap();
  await captureScreen(page, 'library-loading');
  await page.evaluate(async () => {
    const { database, queryClient } = globalThis.duskdial.context;
    database.selectRows = () => Promise.reject(new Error('disk I/O error'));
    await queryClient.cancelQueries();
  });
  await refreshQueries(page);
  await captureScreen(page, 'library-error');
});

test('library', async ({ page }) => {
  await openPreview(page);
  await playSampleAlbum(page, 'Salt on the Windows');
  await freezePosition(page);
  await captureScreen(page, 'album');
  await getButton(page, 'Pause').tap();
  await getTab(page, 'Library').tap();
  await captureScreen(page, 'library-albums');
  await getButton(page, 'Sort').tap();
  await captureScreen(page, 'library-sort');
  await getButton(page, 'Done').tap();
  await getTab(page, 'Genres').tap();
  await captureScreen(page, 'library-genres');
  await getTab(page, 'Artists').tap();
  await captureScreen(page, 'library-artists');
  await page.getByRole('searchbox').fill('night');
  await captureScreen(page, 'library-search');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'library-search-empty');
});

test('menus', async ({ page }) => {
  await openPreview(page);
  await getButton(page, /^CD rips/).tap();
  await captureScreen(page, 'folder');
  await getButton(page, 'More options for CD rips').tap();
  await captureScreen(page, 'folder-menu');
  await getButton(page, 'Delete folder').tap();
  await captureScreen(page, 'folder-delete');
  await getButton(page, 'Cancel').tap();
  await getButton(page, /^Soft Aperture/).tap();
  await getButton(page, 'More options for Bokeh').tap();
  await captureScreen(page, 'track-menu');
  await getButton(page, 'Details').tap();
  await captureScreen(page, 'track-details');
  await getButton(page, 'Done').tap();
  await getButton(page, 'More options for Bokeh').tap();
  await getButton(page, 'Go to artist').tap();
  await captureScreen(page, 'artist');
});

test('long lists and long text', async ({ page }) => {
  await openPreview(page);
  await seedPreviewTracks(page, [
    ...LONG_ALBUM_TRACKS,
    ...FOLDER_NAMES.map((folder) => ({ folder, title: `${folder} sketch` })),
  ]);
  await playSampleAlbum(page);
  await getButton(page, 'Pause').tap();
  await getTab(page, 'Library').tap();
  await getTab(page, 'Folders').tap();
  await captureScreen(page, 'library-folders');
  await getButton(page, /^All songs/).tap();
  await captureScreen(page, 'all-songs');
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 600);
  await page.getByRole('slider', { name: 'Jump to letter' }).getByText('F').tap();
  await captureScreen(page, 'all-songs-scrolled');
  await getButton(page, 'Back').tap();
  await getTab(page, 'Albums').tap();
  await getButton(page, /^A Very Long/).tap();
  await captureScreen(page, 'album-long-text');
});
