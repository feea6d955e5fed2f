import { runScenario } from '../support/checkIn';
import { expect, test } from '../support/journey';
import { becomePro, buyOnPaywall } from '../support/pro';

const ANNOUNCEMENT = /^Your check-in is ready/;
const getKcalTarget = (page) => page.evaluate(() => mesuraDev.runtime.profile.current().kcalTarget);

test.beforeEach(({ app }) => app.open());

test("buying Pro from Today's announcement opens the check-in", async ({ app, page }) => {
  await runScenario(page, 'loadReadyCheckIn');
  await app.tap(ANNOUNCEMENT);
  await buyOnPaywall(app);
  await app.tap(/^You burn/);

  await expect(app.text('So you burn about')).toBeVisible();
});

test('offline, the suggested target is applied only when tapped', async ({
  app,
  page,
  context,
}) => {
  await runScenario(page, 'loadReadyCheckIn');
  await becomePro(page);
  await context.setOffline(true);
  await app.tap(ANNOUNCEMENT);
  const acceptButton = app.button(/^Use [\d,]+ kcal$/);
  const suggestedKcal = Number((await acceptButton.textContent()).replace(/\D/g, ''));
  expect(await getKcalTarget(page)).toBe(2226);
  await acceptButton.tap();

  await expect.poll(() => getKcalTarget(page)).toBe(suggestedKcal);
});

test("a subscriber's check-in replaces the formula's offer", async ({ app, page }) => {
  await runScenario(page, 'loadReadyCheckIn');
  await page.evaluate(() => mesuraDev.runtime.weight.record({ kg: 83.9 }));
  await page.getByRole('tab', { name: 'Progress' }).tap();
  await expect(app.button('Use new targets')).toBeVisible();
  await becomePro(page);

  await expect(app.button('Use new targets')).toHaveCount(0);
});

test('Today shows what is left of a goal weight set in Settings', async ({ app, page }) => {
  for (const name of ['Settings', /^Goals and targets/, /^Goal weight/]) await app.tap(name);
  await page.getByRole('textbox', { name: 'Goal weight' }).fill('78,5');
  for (const name of ['Save', 'Back', 'Back']) await app.tap(name);

  await expect(app.button('Weight, 85.0 kg, 6.5 kg to go')).toBeVisible();
});

test('maintaining a reached goal ends the deficit', async ({ app, page }) => {
  await runScenario(page, 'loadReachedGoal');
  await app.tap('Maintain my weight');

  await expect.poll(() => getKcalTarget(page)).toBeGreaterThan(2750);
});
