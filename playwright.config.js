const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./scripts/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  tsconfig: './testing/tsconfig.json',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
