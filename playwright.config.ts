import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.cache/browser',
  globalSetup: './test/browser/support/built-app.ts',
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: [['list'], ['json', { outputFile: '.cache/results/browser.json' }]],
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
