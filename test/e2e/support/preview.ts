import { test as baseTest, expect, type Page } from '@playwright/test';

import { setOnline } from './connection';

/** Fails a test whose page throws, or logs an error or a warning. */
export const test = baseTest.extend({
  expectedConsoleText: [null, { option: true }],

  async page({ page, expectedConsoleText }, runTest) {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      // Chromium itself logs each failed request, including those that a test provokes.
      if (message.text().startsWith('Failed to load resource')) return;
      if (['error', 'warning'].includes(message.type())) messages.push(message.text());
    });
    await runTest(page);
    expect(messages.filter((message) => !expectedConsoleText?.test(message))).toEqual([]);
  },
});

/** Opens the preview and waits for the sample music, unless `url` has `?samples=0`. */
export async function openPreview(page: Page, url = '/') {
  await setOnline(page);
  await page.goto(url);
  await page.waitForFunction(() => 'duskdial' in globalThis);
}

/** A string matches a whole accessible name. A row's name is its title followed by its details. */
export function getButton(page: Page, name: string | RegExp) {
  // A sheet or the player follows, in the document, the screen that it covers.
  return page.getByRole('button', { name, exact: true }).last();
}

export function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true });
}

/** Plays the eight-track sample album, which begins First Ferry, Salt on the Windows, Paper Lighthouse. */
export async function playSampleAlbum(page: Page, title = 'First Ferry') {
  await getTab(page, 'Albums').tap();
  await getButton(page, /^Low Tide Almanac/).tap();
  await page.getByText(title).tap();
  await expect(getButton(page, new RegExp(`^Open Now Playing: ${title}`))).toBeVisible();
}

/** Returns the peak of the audio that leaves the app's graph during the next 100 ms. */
export function measureOutputPeak(page: Page) {
  return page.evaluate(async () => {
    const { context, alarmGain } = globalThis.duskdial.context.audioGraph;
    const analyser = context.createAnalyser();
    const samples = new Float32Array(analyser.fftSize);
    alarmGain.connect(analyser);
    await new Promise((resolve) => setTimeout(resolve, 100));
    analyser.getFloatTimeDomainData(samples);
    alarmGain.disconnect(analyser);
    return Math.max(...samples);
  });
}

/** Taps `buttonName` and answers the file chooser that it opens. */
export async function chooseFiles(page: Page, buttonName: string, paths: string | string[]) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).tap();
  await (await chooser).setFiles(paths);
}

/** Overwrites the stored files of sample tracks with bytes that are not audio. */
export function corruptTracks(page: Page, titles: string[]) {
  return page.evaluate(async (corruptTitles) => {
    const { database, fileStorage } = globalThis.duskdial.context;
    for (const title of corruptTitles) {
      const [{ uri }] = await database.selectRows('SELECT uri FROM tracks WHERE title = ?', [
        title,
      ]);
      await fileStorage.writeFile(uri, new Uint8Array(10_000));
    }
  }, titles);
}
