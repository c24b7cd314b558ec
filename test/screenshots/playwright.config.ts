import { defineConfig } from '@playwright/test';

import browserTestConfig from '@test/e2e/playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

export default defineConfig(browserTestConfig, {
  testMatch: '*.capture.ts',
  projects: VIEWPORTS.flatMap((viewport) =>
    (['dark', 'light'] as const).map((colorScheme) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
