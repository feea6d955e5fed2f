import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE_VIEWPORT } from './tests/support/chromium';

export default defineConfig({
  globalSetup: './tests/support/serveWebApp.ts',
  fullyParallel: true,
  // Each worker's backend opens up to 11 connections; PostgreSQL's default is 100.
  workers: Math.min(6, Math.ceil(availableParallelism() / 2)),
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
