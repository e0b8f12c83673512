import { defineConfig } from '@playwright/test';
import { PHONE, chromiumOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A worker's tests share a server. A retry gets a fresh one, and is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: chromiumOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
