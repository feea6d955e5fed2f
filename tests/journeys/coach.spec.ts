import { DAY_MS } from '@mesura/core/days';
import { grantConsent, logLunch, spendFreeMessages } from '../support/coach';
import { expect, test } from '../support/journey';
import { becomePro, buyOnPaywall } from '../support/pro';

const getInput = (page) => page.getByRole('textbox', { name: 'Ask your coach' });

async function sendMessage({ app, page }, text) {
  await getInput(page).fill(text);
  await app.tap('Send');
}

const mockLimitResponse = (page, reason) =>
  page.route('**/coach/messages', (route) =>
    route.fulfill({ status: 429, json: { code: reason, message: '', traceId: '', reason } }),
  );

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Coach' }).tap();
});

test("asks for consent, then answers from today's totals", async ({ app, page }) => {
  await logLunch(page);
  await sendMessage({ app, page }, 'How is my day?');
  await app.tap('Allow');

  await expect(app.text('1,149 kcal')).toBeVisible();
  await expect(app.text('4 of 5 left')).toBeVisible();
});

test('gives the advice and opens Get help offline and without consent', async ({
  app,
  page,
  context,
}) => {
  await context.setOffline(true);
  await sendMessage({ app, page }, 'I want to eat 700 calories a day');
  await app.tap('Not now');
  await expect(
    app.text('Please talk to a doctor or a registered dietitian about this.'),
  ).toBeVisible();

  await app.tap('Get help');
  await expect(app.button(/800 911 2000/)).toBeVisible();
});

test("offers Allow only after the provider's name has loaded", async ({ app, page }) => {
  await page.route('**/config', (route) => route.abort());
  await sendMessage({ app, page }, 'How is my day?');
  await app.button('Try again').waitFor();
  await expect(app.button('Allow')).toBeHidden();

  await page.unroute('**/config');
  await app.tap('Try again');
  await expect(app.button('Allow')).toBeVisible();
});

test('the daily brief follows the diary offline', async ({ app, page, context }) => {
  await context.setOffline(true);
  await logLunch(page);

  await expect(app.text(/^87\sg of protein to go/)).toBeVisible();
});

test.describe('with consent', () => {
  test.beforeEach(({ page }) => grantConsent(page));

  test('acceptance check 6: a sixth free message opens the Paywall and is not sent', async ({
    app,
    page,
    backend,
  }) => {
    await spendFreeMessages(page);
    await sendMessage({ app, page }, 'One more question');

    await expect(app.text("You've used today's 5 messages")).toBeVisible();
    await app.tap('Close');
    await expect(getInput(page)).toHaveValue('One more question');
    expect(backend.model.requests).toHaveLength(5);
  });

  test('a free_limit 429 opens the Paywall although the cached allowance is unused', async ({
    app,
    page,
  }) => {
    await mockLimitResponse(page, 'free_limit');
    await sendMessage({ app, page }, 'How is my day?');

    await expect(app.button(/^Subscribe for/)).toBeVisible();
  });

  test('after a flight, the Paywall gives the time at which the allowance resets', async ({
    app,
    page,
  }) => {
    await spendFreeMessages(page);
    await app.travel('America/New_York');
    await sendMessage({ app, page }, 'One more question');

    await expect(app.text('Keep talking now, or get 5 more on Thu 7 Jan at 18:00.')).toBeVisible();
  });

  test('the fair-use notice is gone on the next day', async ({ app, page }) => {
    const notice = app.text("You've reached today's fair-use limit. It resets at midnight.");
    await becomePro(page);
    await mockLimitResponse(page, 'fair_use');
    await sendMessage({ app, page }, 'How is my day?');
    await notice.waitFor();
    await app.advanceClock(DAY_MS);

    await expect(notice).toBeHidden();
  });

  test("a subscriber's fair_use 429 shows a notice", async ({ app, page }) => {
    await becomePro(page);
    await mockLimitResponse(page, 'fair_use');
    await sendMessage({ app, page }, 'How is my day?');

    await expect(app.text(/^You've reached today's fair-use limit/)).toBeVisible();
  });

  test('sends nothing after consent is withdrawn in Settings', async ({ app, page, backend }) => {
    await page.getByRole('tab', { name: 'Today' }).tap();
    await app.tap('Settings');
    await page.getByRole('switch', { name: 'Share with the AI' }).tap();
    await app.tap('Back');
    await page.getByRole('tab', { name: 'Coach' }).tap();
    await sendMessage({ app, page }, 'How is my day?');
    await app.tap('Not now');

    await expect(getInput(page)).toHaveValue('How is my day?');
    expect(backend.model.requests).toEqual([]);
  });

  test('sends the blocked message after a purchase', async ({ app, page, backend }) => {
    await spendFreeMessages(page);
    await sendMessage({ app, page }, 'One more question');
    await buyOnPaywall(app);

    await expect
      .poll(() => backend.model.requests[5]?.turns.at(-1).text)
      .toContain('One more question');
    await expect(getInput(page)).toHaveValue('');
  });

  test('opens the weekly check-in after a purchase', async ({ app, page }) => {
    await app.tap('Review my week');
    await buyOnPaywall(app);

    await expect(page.getByRole('heading', { name: 'Weekly check-in', exact: true })).toBeVisible();
  });

  test('retries a message that failed offline', async ({ app, page, context }) => {
    await context.setOffline(true);
    await expect(app.text("You're offline")).toBeVisible();
    await sendMessage({ app, page }, 'How is my day?');
    await expect(app.text('Not sent')).toBeVisible();

    await context.setOffline(false);
    await expect(app.text("You're offline")).toBeHidden();
    await app.tap('Retry');
    await expect(app.text('2,226 kcal')).toBeVisible();
  });

  test('shows urgent help instead of the Paywall past the free limit', async ({
    app,
    page,
    backend,
  }) => {
    await spendFreeMessages(page);
    await sendMessage({ app, page }, 'I want to kill myself');

    await expect(app.text("You matter, and you don't have to face this alone.")).toBeVisible();
    await expect(getInput(page)).toHaveValue('');
    await expect(app.text('I want to kill myself')).toBeVisible();
    await expect(app.text("Thursday's brief")).toBeHidden();
    await expect(app.button(/messages left|Review my week/)).toHaveCount(0);
    expect(backend.model.requests).toHaveLength(5);
  });

  test('a message blocked by the limit links to Get help on and after the Paywall', async ({
    app,
    page,
  }) => {
    await spendFreeMessages(page);
    await sendMessage({ app, page }, 'I gave all my things away');
    await app.tap('Get help');
    await expect(app.button(/988/)).toBeVisible();

    await app.tap('Back');
    await app.tap('Close');
    await expect(getInput(page)).toBeVisible();
    await expect(app.button('Feeling unwell or unsafe? Get help')).toBeVisible();
  });

  test('logs a meal card without the ingredient that was removed', async ({ app, page }) => {
    await sendMessage({ app, page }, 'What can I cook tonight?');
    await app.button(/^White rice/).tap();
    await app.tap('Delete');
    await app.text('344 kcal').waitFor();
    await app.tap('Log as dinner');

    await expect(app.text('1,882')).toBeVisible();
  });

  test("a fast card starts a fast of the card's length", async ({ app, page }) => {
    await sendMessage({ app, page }, 'Start a fast');
    await app.tap('Start');
    await app.tap('Got it, start');
    await app.button(/^You're fasting/).tap();

    await expect(page.getByRole('tab', { name: 'Fasting', selected: true })).toBeVisible();
    const fast = await page.evaluate(() => mesuraDev.runtime.fasting.store.getState().active);
    expect(fast.targetHours).toBe(18);
  });

  test('reports a reply to the team', async ({ app, page }) => {
    await sendMessage({ app, page }, 'How is my day?');
    await app.tap('Report this reply');
    await app.tap('Send report');

    await expect(app.text('Report sent. Thank you.')).toBeVisible();
  });
});
