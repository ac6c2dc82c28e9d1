import { defineConfig } from '@playwright/test';
import { APP_URL } from './dev/environment.js';
import { getChromiumOptions } from './dev/stack/chromium.js';
import { PHONE_VIEWPORT } from './test/browser/viewports.js';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  globalSetup: './test/browser/globalSetup.js',
  workers: '50%',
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
