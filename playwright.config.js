const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./scripts/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  tsconfig: './testing/tsconfig.json',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  // Gestures and toasts run on real timers, which a busy machine can stretch. A retried test is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
