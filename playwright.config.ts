import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE_VIEWPORT } from './tests/support/chromium';

export default defineConfig({
  globalSetup: './tests/support/serveWebApp.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'tests/journeys' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
  ],
});
