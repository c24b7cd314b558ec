import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { DEV_SERVER_PORT } from '@dev/dev-server-port';

const ROOT_DIRECTORY = join(__dirname, '../..');
const PREVIEW_PORT = 8082;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = CHROMIUM_COMMANDS.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export default defineConfig({
  outputDir: join(ROOT_DIRECTORY, 'build/playwright'),
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    locale: 'en-GB',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-proxy-server',
        // Blocks every address but loopback, so that no station's stream or logo is requested.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
  webServer: [
    {
      command: `npx tsx test/e2e/support/serve-preview.ts ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      cwd: ROOT_DIRECTORY,
    },
    {
      command: 'npx tsx dev/server/main.ts',
      port: DEV_SERVER_PORT,
      cwd: ROOT_DIRECTORY,
      reuseExistingServer: true,
    },
  ],
});
