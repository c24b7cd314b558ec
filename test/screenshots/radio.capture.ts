import { getButton } from '@test/e2e/support/preview';
import { getStationRow, openRadio, playStation, searchStations } from '@test/e2e/support/radio';
import { longPressElement } from '@test/e2e/support/touch';

import { captureScreen, test } from './capture';

test.beforeEach(({ page }) => openRadio(page));

test('radio favourites', async ({ page, context }) => {
  await getStationRow(page, 'Night Harbour FM').waitFor();
  await captureScreen(page, 'radio-new');
  for (const name of [
    'Marigold Soul',
    'Alto Sur',
    'Slow Meridian',
    'Cellar Door Jazz',
    'Night Harbour FM',
  ]) {
    await playStation(page, name);
    await page.waitForFunction(() => globalThis.duskdial.stores.playerStore.getState().streamTitle);
    if (name === 'Alto Sur') await captureScreen(page, 'radio-player-logo');
    else if (name !== 'Marigold Soul') await getButton(page, `Add ${name} to Favourites`).tap();
    await getButton(page, 'Close Now Playing').tap();
  }
  await getButton(page, 'Favourites').tap();
  await captureScreen(page, 'radio');
  await getButton(page, 'Browse jazz').tap();
  await searchStations(page, 'night');
  await getStationRow(page, 'Cellar Door Jazz').waitFor({ state: 'hidden' });
  await captureScreen(page, 'radio-results');
  await getButton(page, /^Open Now Playing/).tap();
  await captureScreen(page, 'radio-player');
  await getButton(page, 'Pause').tap();
  await getButton(page, 'Close Now Playing').tap();
  await context.setOffline(true);
  await captureScreen(page, 'radio-offline');
});

test('radio sheets', async ({ page }) => {
  await getButton(page, 'Codec').tap();
  await getButton(page, /^AAC /).waitFor();
  await captureScreen(page, 'radio-codec');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Country').tap();
  await getButton(page, /^United Kingdom /).waitFor();
  await captureScreen(page, 'radio-country');
  await page.getByRole('searchbox', { name: 'Search countries' }).fill('qqqq');
  await page.getByText('No country found').waitFor();
  await captureScreen(page, 'radio-country-empty');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Add station').tap();
  await page.getByLabel('Stream address').fill('attic.example/live');
  await getButton(page, 'Save').tap();
  await captureScreen(page, 'radio-add');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'All stations').tap();
  await page.getByText(/^[\d,]+ stations$/).hover();
  await page.mouse.wheel(0, 900);
  await getStationRow(page, 'Kammermusik').waitFor();
  await captureScreen(page, 'radio-long-names');
  await longPressElement(getStationRow(page, 'Kammermusik'));
  await getButton(page, 'Play next').waitFor();
  await captureScreen(page, 'radio-menu');
});

test('radio failures', async ({ page }) => {
  await searchStations(page, 'qqqqzz');
  await page.getByText('No stations found').waitFor();
  await captureScreen(page, 'radio-no-results');
  await playStation(page, 'Unsupported Stream');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'radio-player-unsupported');
  await page.route('**/searchStations?*', () => {});
  await openRadio(page);
  await searchStations(page, 'night');
  await captureScreen(page, 'radio-loading');
  await page.route('**/searchStations?*', (route) => route.abort());
  await searchStations(page, 'jazz');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'radio-error');
  await openRadio(page);
  await getButton(page, 'Retry').waitFor();
  await getButton(page, 'Retry').evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'radio-new-error');
});
