import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test } from './support/preview';
import { TEXT_BY_PATH, visitEveryScreen } from './support/screens';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each scan.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // The outer rows of a wheel fade out by design.
    .exclude('[role="slider"] [aria-hidden="true"]')
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const colorScheme of ['dark', 'light'] as const) {
  test(`every ${colorScheme} screen passes the WCAG 2.2 AA scan`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });

    await visitEveryScreen(page, async (name) => {
      expect.soft(await findViolations(page), name).toEqual([]);
    });
  });
}

test('the scan covers every route', () => {
  const routePaths = readdirSync(join(__dirname, '../../src/app'), { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => `/${path.replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, '')}`);

  expect(Object.keys(TEXT_BY_PATH).sort()).toEqual(routePaths.sort());
});
