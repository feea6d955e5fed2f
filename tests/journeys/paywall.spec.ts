import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import { signInWithoutUi } from '../support/account';
import { stockPantry } from '../support/coach';
import { expect, test } from '../support/journey';
import { buyOnPaywall, pressStoreControl } from '../support/pro';
import { swipeHorizontally } from '../support/swipe';

test.beforeEach(({ app }) => app.open());

test('opens on the requested feature with own data, and swipes to an example', async ({
  app,
  page,
}) => {
  await stockPantry(page, [{ name: 'Lentils' }, { name: 'Tofu' }]);
  await app.tap('Pantry & Ideas');
  await app.tap(/^Get meal ideas/);
  await expect(app.text('Meals from what you have')).toBeInViewport();
  await expect(app.text('Lentils')).toBeInViewport();
  await expect(app.text('Example')).toBeHidden();

  await swipeHorizontally(app.text('Tofu'), -250);
  await expect(app.text('Your week, reviewed')).toBeInViewport();
  await expect(app.text('Example')).toBeInViewport();
});

test('Describe a meal has a Pro badge, and opens after the purchase', async ({ app, page }) => {
  await app.tap('Add food');
  await app.tap('Describe a meal, Pro');
  await expect(app.text('No photo? Just describe it')).toBeVisible();
  await buyOnPaywall(app);
  await expect(page.getByRole('heading', { name: 'Describe a meal' })).toBeVisible();
});

test('the step after buying turns on AI notifications', async ({ app, page }) => {
  await app.tap('Settings');
  await app.tap('Get Pro');
  await app.tap(/^Subscribe for/);
  await app.tap('Pay');
  await page.getByRole('switch', { name: /^Nudges that fit your day/ }).tap();
  await app.tap(/^Allow/);
  await app.tap('Continue');
  await expect(page.getByRole('switch', { name: 'AI notifications' })).toBeChecked();
});

test.describe('a trial', () => {
  async function openTrialOffer(app) {
    await pressStoreControl(app, 'Offer a trial');
    await app.tap('Settings');
    await app.tap('Get Pro');
  }

  test('promises the reminder only when notifications are allowed', async ({ app, page }) => {
    await openTrialOffer(app);
    await expect(app.text(/^First charge on 14 January\.\sRenews yearly/)).toBeVisible();

    await page.evaluate(() => mesuraDev.runtime.reminders.requestPermission());
    await expect(app.text(/We remind you on 12 January\./)).toBeVisible();
  });

  test('reminds after sign-out, and the reminder opens Subscription', async ({
    app,
    backend,
    page,
  }) => {
    await signInWithoutUi(page, backend, 'buyer@mesura.test');
    await openTrialOffer(app);
    await app.tap('7 days free, then $39.99 a year');
    await app.tap('Pay');
    await page.getByRole('switch', { name: /^Reminder before you pay/ }).tap();
    await expect(app.text('We remind you on 12 January')).toBeVisible();
    await app.tap('Continue');
    await page.evaluate(() => mesuraDev.runtime.account.signOut());
    await page.evaluate(() => mesuraDev.skipOnboarding(mesuraDev.runtime));

    await app.advanceClock(5 * DAY_MS + HOUR_MS);
    await page.getByText('Your free trial ends on 14 January').tap();
    await expect(app.button(/^Manage in the App.Store/)).toBeVisible();
  });
});
