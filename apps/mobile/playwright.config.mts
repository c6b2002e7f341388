import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import getPort from 'get-port';
import { API_DIRECTORY, PYTHON_PATH } from './scripts/paths.mts';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROME_PATH =
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

// Each worker loads this file again, and inherits the ports of the first load.
process.env.API_PORT ??= String(await getPort());
process.env.PREVIEW_PORT ??= String(await getPort());
const { API_PORT, PREVIEW_PORT, CHROMIUM_PATH, PATH = '' } = process.env;

/** Undefined selects the browser that `playwright install chromium` downloads. */
function findChromium(): string | undefined {
  return PATH.split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name)),
    )
    .concat(MACOS_CHROME_PATH)
    .find(existsSync);
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: `build/e2e/${API_PORT}`,
  globalSetup: './e2e/support/servePreview.mts',
  fullyParallel: true,
  workers: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: CHROMIUM_PATH ?? findChromium(),
      // Headless Chromium emulates a GPU, which is slower than drawing without one.
      args: ['--disable-gpu'],
    },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    name: 'API',
    command: `"${PYTHON_PATH}" -m dev serve --port ${API_PORT} --throwaway ginnel_e2e_${API_PORT}`,
    cwd: API_DIRECTORY,
    // The sync simulation sends one account's requests without pausing.
    env: { ACCOUNT_REQUESTS_PER_MINUTE: '1000000' },
    url: `http://127.0.0.1:${API_PORT}/health/ready`,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
