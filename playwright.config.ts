import { defineConfig } from '@playwright/test';
import { SECOND_CHANCES } from './tests/support/patience.mts';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: process.env.SCREENSHOTS ? [] : '**/tour/**',
  outputDir: '.local/journeys',
  globalSetup: './e2e/support/globalSetup.ts',
  // The journeys share one database, which is wiped before each.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  retries: SECOND_CHANCES,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: { actionTimeout: 30_000, navigationTimeout: 60_000, screenshot: 'only-on-failure' },
});
