import { defineConfig } from '@playwright/test';
import { APP_URL } from './dev/environment.js';
import { getChromiumOptions } from './dev/stack/chromium.js';
import { PHONE_VIEWPORT } from './test/browser/viewports.js';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  globalSetup: './test/browser/globalSetup.js',
  // Enough to keep two cores busy. More would only queue at the one Firestore emulator.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    actionTimeout: 15_000,
    launchOptions: getChromiumOptions(),
    screenshot: 'only-on-failure',
  },
});
