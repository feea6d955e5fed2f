import { DAY_MS } from '@mesura/core/days';
import type { Page } from '@playwright/test';
import type { App } from './journey';

/** In a browser test: buys in the local store, and has the backend verify the receipt. */
export async function becomePro(page: Page, { plan = 'yearly', trial = false } = {}) {
  await storeEvent(page, 'buy', { plan, trial });
  const result = await page.evaluate(() => mesuraDev.runtime.subscription.checkout.restore());
  if (result !== 'restored') throw new Error(`Becoming Pro ended as "${result}".`);
}

/** Has the local store `refund`, `expire`, `cancel` and so on, and the app hear of it. */
export const storeEvent = (page: Page, event: string, order = {}) =>
  page.evaluate(
    async (body) => {
      const headers = { 'content-type': 'application/json' };
      await fetch(`${mesuraApiUrl}/dev/store`, { method: 'POST', headers, body });
      await mesuraDev.runtime.subscription.refresh();
    },
    JSON.stringify({ event, ...order }),
  );

/** In a runtime test with no backend: fills the cache as a verified purchase or an expiry would. */
export async function setCachedPro(runtime, isPro = true) {
  if (!runtime.session.store.getState().credentials) await runtime.session.save({ token: 'guest' });
  await runtime.settings.define('entitlement', null).set({
    status: isPro ? 'active' : 'expired',
    store: 'app_store',
    plan: 'yearly',
    nextPlan: null,
    until: runtime.clock.now() + (isPro ? 365 * DAY_MS : 0),
    sandbox: false,
  });
  await runtime.subscription.load();
}

/** Clicks a button in the dev panel's Store section. */
export const pressStoreControl = (app: App, name: string) =>
  app.inDevPanel((panel) =>
    panel
      .getByRole('group', { name: 'Store', exact: true })
      .getByRole('button', { name, exact: true })
      .tap(),
  );

/** On the open Paywall, in English: buys the yearly plan and returns to the previous page. */
export async function buyOnPaywall(app: App) {
  await app.tap(/^Subscribe for/);
  await app.tap('Pay');
  await app.text('Welcome to Pro').waitFor();
  await app.tap('Continue');
}
