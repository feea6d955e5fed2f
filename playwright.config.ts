import { availableParallelism } from 'node:os';
import { languages, type Language } from '@mesura/core/language';
import { defineConfig, type ViewportSize } from '@playwright/test';
import { getChromiumOptions, PHONE_EMULATION, PHONE_VIEWPORT } from './tests/support/chromium';
import type { ScreenshotOptions } from './tests/support/screenshots';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const BROWSER_LOCALES = { en: 'en-GB', es: 'es-ES' };
/** The variant that `npm test` runs: it visits every screen and sheet in Spanish. */
const ACCEPTANCE_VARIANT = 'es-light-390';
const ACCEPTANCE_PROJECT_NAME = `acceptance check 12: ${ACCEPTANCE_VARIANT}`;

function createScreenshotProject(
  language: Language,
  colorScheme: 'light' | 'dark',
  viewport: ViewportSize,
) {
  const variant = `${language}-${colorScheme}-${viewport.width}`;
  return {
    name: variant === ACCEPTANCE_VARIANT ? ACCEPTANCE_PROJECT_NAME : variant,
    testDir: 'tests/screenshots',
    timeout: 360_000,
    use: { language, locale: BROWSER_LOCALES[language], colorScheme, viewport },
  };
}

const screenshotProjects = languages.flatMap((language) =>
  [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].flatMap((viewport) => [
    createScreenshotProject(language, 'light', viewport),
    createScreenshotProject(language, 'dark', viewport),
  ]),
);

export default defineConfig<ScreenshotOptions>({
  globalSetup: './tests/support/serveWebApp.ts',
  fullyParallel: true,
  // A worker uses about one core and up to 11 connections; PostgreSQL's default is 100.
  workers: Math.min(6, availableParallelism()),
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumOptions(),
    ...PHONE_EMULATION,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    // The longest tests start first, so that no worker is idle at the end of the run.
    ...screenshotProjects,
    { name: 'journeys', testDir: 'tests/journeys' },
    {
      name: 'acceptance check 12: route coverage',
      testDir: 'tests/routeCoverage',
      dependencies: [ACCEPTANCE_PROJECT_NAME],
    },
  ],
});
