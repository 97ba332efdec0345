import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser.js';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: '75%',
  // A test that passes only at its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { ...PHONE, launchOptions, actionTimeout: 30_000 },
});
