import { defineConfig } from '@playwright/test';
import { PHONE, chromiumOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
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
