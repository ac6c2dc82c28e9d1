import { defineConfig } from '@playwright/test';
import { APP_URL } from './dev/environment.js';
import { getChromiumOptions } from './dev/stack/chromium.js';
import { PHONE_VIEWPORT } from './test/browser/viewports.js';

// Any step can be the first call of a function, for which the emulator starts a process.
const STEP_TIMEOUT_MS = 30_000;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  globalSetup: './test/browser/globalSetup.js',
  // Enough to keep two cores busy. More would only queue at the one Firestore emulator.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    actionTimeout: STEP_TIMEOUT_MS,
    launchOptions: getChromiumOptions(),
    screenshot: 'only-on-failure',
  },
});
