import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { BrowserContext, Page } from '@playwright/test';
import { createTranslator } from '../../app/src/locales/createTranslator';
import type { TestBackend } from './backend';
import { expect, test, type App } from './journey';
import { findSmallTouchTargets } from './touchTargets';

export const SCREENSHOTS_FOLDER = path.join(__dirname, '../../build/screenshots');
const LONGEST_ANIMATION_MS = 700;
const HIDE_DEV_TOOLS_STYLE =
  '[aria-label="Open dev panel"], [data-testid="dev-notice"] { display: none }';
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

interface Tour {
  app: App;
  page: Page;
  context: BrowserContext;
  backend: TestBackend;
  language: 'en' | 'es';
  /** The app's own text in the tour's language, as in `t('today:empty.title')`. */
  t: (key: string, values?: object) => string;
  /** Saves a picture of the screen, and has axe check it. */
  shot: (name: string) => Promise<void>;
}

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).include('body').setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}

/** Walks some screens once for each language, colour scheme and width. */
export function tour(title: string, walk: (tour: Tour) => Promise<void>) {
  for (const language of ['en', 'es'] as const) {
    for (const colorScheme of ['light', 'dark'] as const) {
      for (const viewport of VIEWPORTS) {
        const look = `${language}-${colorScheme}-${viewport.width}`;
        test.describe(look, () => {
          test.use({ locale: { en: 'en-GB', es: 'es-ES' }[language], colorScheme, viewport });

          test(title, async ({ app, page, context, backend }) => {
            test.slow();
            const complaints: string[] = [];
            page.on('console', (message) => {
              // The browser itself reports each refused request, which tours of failures cause.
              const fromApp = !message.text().startsWith('Failed to load resource');
              if (message.type() === 'error' && fromApp)
                complaints.push(message.text().slice(0, 300));
            });
            async function shot(name: string) {
              await page.waitForTimeout(LONGEST_ANIMATION_MS);
              await page.screenshot({
                path: path.join(SCREENSHOTS_FOLDER, look, `${name}.png`),
                // The backend's pages have no dev tools, and their CSP reports an injected style.
                style: page.url().startsWith(backend.url) ? undefined : HIDE_DEV_TOOLS_STYLE,
              });
              expect.soft(await seriousViolations(page), `axe on ${name}`).toEqual([]);
              // Seven 44-point day columns and the page gutters do not fit in the narrow viewport.
              if (viewport === VIEWPORTS[0]) {
                expect
                  .soft(await findSmallTouchTargets(page), `touch targets on ${name}`)
                  .toEqual([]);
              }
            }
            await walk({
              app,
              page,
              context,
              backend,
              language,
              t: createTranslator(language).t,
              shot,
            });
            expect(complaints).toEqual([]);
          });
        });
      }
    }
  }
}
