import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Language } from '@mesura/core/language';
import type { Page } from '@playwright/test';
import { createTranslator } from '../../app/src/locales/createTranslator';
import { findBrokenWords } from './brokenWords';
import { PHONE_VIEWPORT } from './chromium';
import { expect, test as base } from './journey';
import { exposeNavigation, logNavigationState } from './routeLog';
import { findSmallTouchTargets } from './touchTargets';
import { findUntranslatedTexts } from './untranslatedText';
import { DEV_TOOLS_SELECTOR, readVisibleTexts } from './visibleText';

export { expect };

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const LONGEST_ANIMATION_MS = 700;

export interface ScreenshotOptions {
  language: Language;
}

interface ScreenshotFixtures {
  /** Translates into the project's language, as in `t('today:empty.title')`. */
  t: (key: string, values?: object) => string;
  /** Saves `<name>.png`, then checks accessibility, line breaks, touch targets and translations. */
  captureScreen: (name: string) => Promise<void>;
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Otherwise axe also builds a selector for every node that passes a rule.
    .options({ resultTypes: ['violations'] })
    .include('body')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}

const EXTERNAL_LOG_PREFIXES = [
  // Chromium logs every failed request, and the tests of failure states cause those on purpose.
  'Failed to load resource',
  // react-native-circular-progress-indicator calls this deprecated function.
  '[Reanimated] `createAnimatedPropAdapter`',
];

function collectConsoleProblems(page: Page) {
  const consoleProblems: string[] = [];
  page.on('console', (message) => {
    const isFromApp = !EXTERNAL_LOG_PREFIXES.some((prefix) => message.text().startsWith(prefix));
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && isFromApp) consoleProblems.push(message.text().slice(0, 300));
  });
  return consoleProblems;
}

export const test = base.extend<ScreenshotOptions & ScreenshotFixtures>({
  language: ['en', { option: true }],

  t: ({ language }, provide) => provide(createTranslator(language).t),

  async page({ page }, provide) {
    await exposeNavigation(page);
    await provide(page);
  },

  async captureScreen({ backend, colorScheme, language, page, viewport }, provide) {
    const variantDirectory = path.join(
      OUTPUT_DIRECTORY,
      `${language}-${colorScheme}-${viewport.width}`,
    );
    const consoleProblems = collectConsoleProblems(page);

    await provide(async (name) => {
      // The team's inbox is in English only, and its CSP reports an injected style.
      const isAppPage = !page.url().startsWith(backend.url);
      await page.waitForTimeout(LONGEST_ANIMATION_MS);
      await page.screenshot({
        path: path.join(variantDirectory, `${name}.png`),
        style: isAppPage ? `${DEV_TOOLS_SELECTOR} { display: none }` : undefined,
      });

      expect.soft(await findSeriousViolations(page), `axe on ${name}`).toEqual([]);
      expect.soft(await findBrokenWords(page), `broken words on ${name}`).toEqual([]);
      // Seven 44-point day columns and the page gutters do not fit in a narrower viewport.
      if (viewport.width >= PHONE_VIEWPORT.width) {
        expect.soft(await findSmallTouchTargets(page), `touch targets on ${name}`).toEqual([]);
      }
      if (isAppPage) {
        await logNavigationState(page);
        const untranslatedTexts = findUntranslatedTexts(await readVisibleTexts(page), language);
        expect.soft(untranslatedTexts, `translations on ${name}`).toEqual([]);
      }
    });

    expect(consoleProblems).toEqual([]);
  },
});
