import {defineConfig} from '@playwright/test';

import {getLaunchOptions} from './test/support/chromium';

export default defineConfig({
  globalSetup: './test/support/servePreview.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    // Set by the global setup, before the workers load this file.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'test/e2e',
      testMatch: '*.spec.ts',
      use: {screenshot: 'only-on-failure'},
    },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: 'capture.spec.ts',
      use: {deviceScaleFactor: 2},
    },
    {
      name: 'accessibility',
      testDir: 'test/screenshots',
      testMatch: 'accessibility.spec.ts',
    },
  ],
});
