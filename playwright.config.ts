import { defineConfig } from '@playwright/test';

import { LAUNCH, PATIENCE_MS } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'dist/browser-tests',
  reporter: 'list',
  fullyParallel: true,
  // These tests take longest, so they get most of the cores.
  workers: '75%',
  forbidOnly: !!process.env.CI,
  // A test that passes at the second try has found a race.
  retries: 0,
  timeout: 480_000,
  expect: { timeout: PATIENCE_MS, toPass: { timeout: PATIENCE_MS } },
  use: { launchOptions: LAUNCH, screenshot: 'only-on-failure' },
});
