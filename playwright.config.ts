import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';
import { WEB_BUILD_URL } from './dev/scripts/serveWebBuild';

const executablePath = findChromium();
if (!executablePath) throw new Error('Chromium was not found. Add it to PATH or set CHROMIUM_PATH.');

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: WEB_BUILD_URL,
    launchOptions: { executablePath },
    viewport: { width: 360, height: 640 },
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
