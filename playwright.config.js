import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/backend/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.cache/playwright',
  globalSetup: './test/browser/support/setup.js',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'checks', testMatch: '*.spec.js' },
    { name: 'pictures-fr', testMatch: '*.tour.js', use: { locale: 'fr-FR', viewport: { width: 360, height: 780 } } },
    { name: 'pictures-en', testMatch: '*.tour.js', use: { viewport: { width: 430, height: 900 } } },
  ],
});
