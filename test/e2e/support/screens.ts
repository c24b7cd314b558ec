import type { Page } from '@playwright/test';

import { createStation } from '@test/support/create-station';

import { getButton, getTab, openPreview, playSampleAlbum } from './preview';
import { seedPreviewPlaylist } from './seed-preview';

const LIBRARY_SEGMENTS = [
  'Folders',
  'Artists',
  'Albums',
  'Genres',
  'Device Library',
  'Cloud',
  'Video',
];

/** Every route, with a text that it shows once it has loaded. */
export const TEXT_BY_PATH = {
  '/': 'Library',
  '/collection': 'Lido Steps',
  '/playlists': 'Your playlists',
  '/playlists/playlist': 'Cairn',
  '/radio': 'Night Harbour FM',
  '/settings': 'Crossfade',
  '/settings/about': 'Privacy',
  '/settings/licences': 'MIT',
  '/+not-found': 'Nothing here',
  '/add-to-playlist': 'New playlist',
  '/alarm': 'Ramp up',
  '/alarm-source': 'Most played',
  '/bedside': 'Next alarm',
  '/custom-station': 'Stream address',
  '/delete-account': 'Delete your account?',
  '/delete-cloud-file': 'Remove download',
  '/delete-collection': 'Delete 3 songs',
  '/delete-playlist': 'Delete playlist',
  '/delete-preset': 'Delete preset',
  '/delete-track': 'Delete song',
  '/equalizer': 'Save preset',
  '/import': 'Import folder',
  '/import-playlist': 'Choose file',
  '/import-progress': 'No music found',
  '/licence': 'Done',
  '/list-menu': 'Delete folder',
  '/new-playlist': 'Create playlist',
  '/notices': 'Nothing to report',
  '/player': 'Playing from',
  '/premium': 'Unlock for $9.99',
  '/preset-menu': 'Rename',
  '/presets': 'Built in',
  '/queue': 'Clear upcoming',
  '/rename-playlist': 'Rename playlist',
  '/rename-preset': 'Rename preset',
  '/restore-backup': 'Choose file',
  '/save-preset': 'Save preset',
  '/sign-in': 'Forgot password?',
  '/sign-out': 'Sign out?',
  '/sleep': 'Fade out',
  '/sleep-source': 'Most played',
  '/sort-collections': 'Most songs',
  '/sort-tracks': 'Folder order',
  '/station-filter': 'Jazz',
  '/station-menu': 'Play next',
  '/track-details': 'Imported file',
  '/track-menu': 'Go to album',
  '/upload': 'Afterimage',
  '/alarm-ringing': 'Stop',
};

/** The state without which a route closes itself. */
const REQUIRED_STATES = {
  '/delete-account': ['accountStore', { user: { id: 'ada', email: 'ada@duskdial.test' } }],
  '/sign-in': ['accountStore', { user: null }],
  '/alarm-ringing': ['alarmStore', { ringing: { sound: 'tone' } }],
};

/** Returns params that satisfy every route. Each ignores those of the others. */
async function createRouteParams(page: Page) {
  await seedPreviewPlaylist(page, 'Late Drive', ['Cairn', 'Bokeh']);
  const ids = await page.evaluate(async () => {
    const { context, stores } = globalThis.duskdial;
    const [item] = await context.database.selectRows(
      'SELECT playlistId, trackId FROM playlistItems',
    );
    stores.equalizerStore.getState().savePreset('Warm Night');
    stores.toastStore.getState().dismissToast();
    return { ...item, presetId: stores.equalizerStore.getState().activePresetId };
  });
  const station = JSON.stringify(createStation('Kiln Radio'));
  return {
    ...ids,
    station,
    kind: 'folder',
    id: 'Jazz',
    title: 'Jazz',
    filter: 'tag',
    name: 'expo',
  };
}

/** Shows each Library segment and each route in turn, and calls `inspectScreen` for it. */
export async function visitEveryScreen(page: Page, inspectScreen: (name: string) => Promise<void>) {
  await openPreview(page);
  await playSampleAlbum(page);
  await getButton(page, 'Pause').tap();
  await getButton(page, 'Back').tap();
  const params = await createRouteParams(page);

  for (const segment of LIBRARY_SEGMENTS) {
    await getTab(page, segment).tap();
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
    await inspectScreen(segment);
  }

  for (const [pathname, text] of Object.entries(TEXT_BY_PATH)) {
    await page.evaluate(
      ({ href, requiredState: [storeName, state] = [] }) => {
        const { router, stores } = globalThis.duskdial;
        if (router.canDismiss()) router.dismiss();
        stores[storeName]?.setState(state);
        router.navigate(href);
      },
      { href: { pathname, params }, requiredState: REQUIRED_STATES[pathname] },
    );
    await page
      .getByText(text, { exact: true })
      .and(page.locator(':not([aria-hidden="true"] *)'))
      .first()
      .waitFor();
    await inspectScreen(pathname);
  }
}
