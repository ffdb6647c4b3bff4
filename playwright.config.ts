import { defineConfig } from '@playwright/test';
import {
  findChromium,
  SERVER_START_TIMEOUT_MS,
} from './dev/scripts/environment';
import { preview, server } from './e2e/support/processes';

const reuseExistingServer = process.env.REUSE_SERVERS === '1';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: preview.url,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // The sample town's time zone.
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      ...server,
      url: `${server.url}/healthz`,
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer,
    },
    { ...preview, timeout: SERVER_START_TIMEOUT_MS, reuseExistingServer },
  ],
});
