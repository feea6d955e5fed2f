import { DAY_MS } from '@mesura/core/days';
import { signInWithoutUi } from '../support/account';
import { grantConsent, logLunch } from '../support/coach';
import { expectEatenKcal } from '../support/diary';
import { connectToBackend, driveApp, expect, test } from '../support/journey';
import { becomePro, buyOnPaywall, pressStoreControl, storeEvent } from '../support/pro';
import { scanWithCamera, spendFreeScans } from '../support/scan';

const YEARLY_BUTTON = 'Subscribe for $39.99 a year';
const YEARLY_RENEWAL = 'Renews on 7 January 2028';

async function openPaywall(app) {
  await app.tap('Settings');
  await app.tap('Get Pro');
}

async function openSubscriptionPage(app) {
  await app.tap('Settings');
  await app.tap(/^Subscription/);
}

test.beforeEach(({ app }) => app.open());

test.describe('buying', () => {
  test('a guest buys the monthly plan and returns to Settings as Pro', async ({ app, page }) => {
    await openPaywall(app);
    await page.getByRole('radio', { name: /^Monthly/ }).tap();
    await buyOnPaywall(app);
    await expect(app.text('Renews on 6 February')).toBeVisible();
  });

  test('a cancelled purchase changes nothing', async ({ app }) => {
    await openPaywall(app);
    await app.tap(YEARLY_BUTTON);
    await app.tap('Cancel');
    await expect(app.text('Nothing was charged.')).toBeVisible();
    await expect(app.button(YEARLY_BUTTON)).toBeEnabled();
    await app.tap('Close');
    await expect(app.text('Free plan')).toBeVisible();
  });

  test('a failed purchase says so and changes nothing', async ({ app }) => {
    await openPaywall(app);
    await app.tap(YEARLY_BUTTON);
    await app.tap('Decline the card');
    await expect(app.text("The purchase didn't go through")).toBeVisible();
    await app.tap('Close');
    await expect(app.text('Free plan')).toBeVisible();
  });

  test('a payment during a verification outage becomes Pro by itself', async ({ app }) => {
    await pressStoreControl(app, 'Verification down');
    await openPaywall(app);
    await app.tap(YEARLY_BUTTON);
    await app.tap('Pay');
    await expect(app.text('Payment received')).toBeVisible();
    await expect(app.button(YEARLY_BUTTON)).toBeHidden();

    await pressStoreControl(app, 'Verification down');
    await app.text('Welcome to Pro').waitFor();
  });

  test('a payment that the app never received is verified at launch', async ({ app, page }) => {
    await openPaywall(app);
    await app.tap(YEARLY_BUTTON);
    await app.tap('Pay, and never tell the app');
    await page.waitForFunction(
      () => JSON.parse(localStorage['mesura.dev.store'] ?? '{}').state?.unfinishedToken,
    );
    await app.restart();
    await app.tap('Settings');
    await expect(app.text(YEARLY_RENEWAL)).toBeVisible();
  });

  test('an approved payment goes to its buyer, not to the account that is signed in', async ({
    app,
    backend,
    page,
  }) => {
    await signInWithoutUi(page, backend, 'buyer@mesura.test');
    await openPaywall(app);
    await app.tap(YEARLY_BUTTON);
    await app.tap('Wait for approval');
    await expect(app.text('Waiting for approval')).toBeVisible();
    await expect(app.button(YEARLY_BUTTON)).toBeHidden();

    await page.evaluate(() => mesuraDev.runtime.account.signOut());
    await signInWithoutUi(page, backend, 'other@mesura.test');
    const upload = page.waitForResponse(
      (response) => response.url().endsWith('/receipts') && response.request().method() === 'POST',
    );
    await pressStoreControl(app, 'Approve the payment');

    expect((await (await upload).json()).entitlement).toBeNull();
    const buyer = await backend.signIn('buyer@mesura.test');
    expect((await buyer.get('/subscription')).json().entitlement.status).toBe('active');
  });

  test('the early-access switch opens the Paywall and turns on after buying', async ({
    app,
    page,
  }) => {
    const earlyAccessSwitch = page.getByRole('switch', { name: /^Early access/ });
    await app.tap('Settings');
    await earlyAccessSwitch.tap();
    await expect(app.text('No photo? Just describe it')).toBeVisible();
    await buyOnPaywall(app);
    await expect(earlyAccessSwitch).toBeChecked();
  });
});

test.describe('a subscriber', () => {
  test('restores Pro on a fresh install', async ({ backend, browser, page }) => {
    await becomePro(page);
    const newContext = await browser.newContext();
    await connectToBackend(newContext, backend);
    const newPhone = driveApp(await newContext.newPage());
    await newPhone.open();

    await openPaywall(newPhone);
    await newPhone.tap('Restore purchases');
    await expect(newPhone.text('Welcome back to Pro')).toBeVisible();
    await newContext.close();
  });

  test('loses Pro after a refund and keeps the diary', async ({ app, page }) => {
    await becomePro(page);
    await logLunch(page);
    await pressStoreControl(app, 'Refund');
    await expectEatenKcal(page, '1,077');
    await openSubscriptionPage(app);
    await expect(app.text('Refunded')).toBeVisible();
    await expect(app.text('Free plan')).toBeVisible();
  });

  test('keeps Pro offline for three days past the renewal date', async ({ app, context, page }) => {
    await becomePro(page, { plan: 'monthly' });
    await context.route('**/subscription', (route) => route.abort());
    await app.advanceClock(32 * DAY_MS);
    await app.restart();
    await openSubscriptionPage(app);
    await expect(app.text('Mesura Pro')).toBeVisible();
    await expect(app.text("We're confirming your renewal")).toBeVisible();

    await app.advanceClock(2 * DAY_MS);
    await expect(app.text("We haven't confirmed your renewal yet")).toBeVisible();
  });

  test('who switches from monthly to yearly has one subscription', async ({
    app,
    backend,
    page,
  }) => {
    await becomePro(page, { plan: 'monthly' });
    await openSubscriptionPage(app);
    await app.tap('Change plan');
    await app.tap('Switch to $39.99 a year');
    await app.tap('Pay');
    await expect(app.text(YEARLY_RENEWAL)).toBeVisible();
    expect((await backend.db.$client.query('SELECT FROM purchases')).rowCount).toBe(1);
  });

  test('with a deferred plan change sees that plan labelled as the next one', async ({
    app,
    page,
  }) => {
    await becomePro(page);
    await storeEvent(page, 'buy', { plan: 'monthly' });
    await openSubscriptionPage(app);
    await app.tap('Change plan');
    await expect(page.getByRole('radiogroup', { name: 'Plans' })).toHaveText(/Monthly.*Next plan$/);
  });

  test('fixes a payment problem from its notice', async ({ app, page }) => {
    await becomePro(page);
    await storeEvent(page, 'hold');
    await openSubscriptionPage(app);
    await app.tap('Update payment');
    await app.tap('Pay and keep renewing');
    await expect(app.text(YEARLY_RENEWAL)).toBeVisible();
  });
});

test.describe('with the camera', () => {
  test.use({ permissions: ['camera'] });

  test('a forged isPro gets no fourth scan from the server', async ({ page }) => {
    await grantConsent(page);
    await spendFreeScans(page);
    // Rewriting the response keeps the forgery in place across refreshes.
    const entitlement = {
      status: 'active',
      store: 'app_store',
      plan: 'yearly',
      nextPlan: null,
      until: Date.parse('2030-01-01'),
      sandbox: false,
    };
    await page.route('**/subscription', (route) => route.fulfill({ json: { entitlement } }));
    await page.evaluate(() => mesuraDev.runtime.subscription.refresh());
    await page.waitForFunction(() => mesuraDev.runtime.profile.current().isPro);

    const scanResponse = page.waitForResponse(
      (response) =>
        response.url().endsWith('/scan/photo') && response.request().method() === 'POST',
    );
    await scanWithCamera(page);
    expect(await (await scanResponse).json()).toMatchObject({ reason: 'free_limit' });
  });
});
