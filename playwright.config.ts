import { defineConfig } from '@playwright/test';
import { requireChromium } from './dev/findChromium';
import { WEB_BUILD_URL } from './dev/scripts/serveWebBuild';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: WEB_BUILD_URL,
    launchOptions: { executablePath: requireChromium() },
    viewport: { width: 360, height: 640 },
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
