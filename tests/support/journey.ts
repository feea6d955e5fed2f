import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { startTestBackend, type TestBackend } from './backend';
import { tapAfterSheetOpens } from './sheets';

export { expect };
export type App = ReturnType<typeof driveApp>;

const isLoopback = (url: URL) => ['127.0.0.1', 'localhost', ''].includes(url.hostname);

export function driveApp(page: Page) {
  const launched = () =>
    page.waitForFunction(() => globalThis.mesuraDev !== undefined, undefined, { timeout: 60_000 });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  async function install() {
    await page.goto(process.env.APP_URL);
    await launched();
  }

  return {
    button,
    tap: (name: string | RegExp) => tapAfterSheetOpens(button(name)),
    /** Text on the page in front; pages beneath it and other tabs do not count. */
    text: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden=true] *)')),
    /** A fresh install, at Welcome. */
    install,
    /** A guest at Today, with Onboarding answered as the sample person. */
    async open(answers = {}) {
      await install();
      await page.evaluate((given) => mesuraDev.skipOnboarding(mesuraDev.runtime, given), answers);
    },
    async restart() {
      await page.reload();
      await launched();
    },
    /** Moves the app's clock and the backend's together. */
    advanceClock: (ms: number) => page.evaluate((by) => mesuraDev.clock.advance(by), ms),
    travel: (timeZone: string) => page.evaluate((to) => mesuraDev.clock.travel(to), timeZone),
    async inDevPanel<Result>(work: (panel: Locator) => Promise<Result>) {
      await page.evaluate(() => mesuraDev.openDrawer());
      const panel = page.getByRole('complementary', { name: 'Dev panel' });
      const result = await work(panel);
      await expect(panel.getByRole('button', { disabled: true })).toHaveCount(0);
      await page.evaluate(() => mesuraDev.closeDrawer());
      return result;
    },
  };
}

/** Points a browser context at a backend and starts its clock at the backend's time. */
export async function connectToBackend(context, backend: TestBackend) {
  await context.addInitScript(
    ({ apiUrl, shiftMs }) => {
      globalThis.mesuraApiUrl = apiUrl;
      if (location.protocol === 'http:')
        localStorage['mesura.dev.clock'] ??= JSON.stringify({ shiftMs });
    },
    { apiUrl: backend.url, shiftMs: backend.clock.shiftMs() },
  );
}

/** Each test has its own install, backend and database, and fails on an uncaught error. */
export const test = base.extend<{ startsAt: string; backend: TestBackend; app: App }>({
  startsAt: ['2027-01-07T14:20:00+01:00', { option: true }],

  async backend({ startsAt }, provide) {
    const backend = await startTestBackend();
    backend.clock.set(startsAt);
    await provide(backend);
    await backend.close();
  },

  async app({ backend, context, page }, provide) {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    await context.route(
      (url) => !isLoopback(url),
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await connectToBackend(context, backend);
    await provide(driveApp(page));
    expect(faults).toEqual([]);
  },
});
