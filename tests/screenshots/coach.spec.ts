import { grantConsent, logLunch, stockPantry } from '../support/coach';
import { expect } from '../support/journey';
import { becomePro } from '../support/pro';
import { tour } from '../support/tour';

tour('coach', async ({ app, page, context, backend, t, shot }) => {
  await app.open();
  await grantConsent(page);
  await logLunch(page);
  await page.getByRole('tab', { name: t('tabs.Coach') }).click();
  await shot('coach-empty');

  await app.tap(t('coach:suggestions.progress'));
  await expect(app.text(t('coach:messagesLeft', { left: 4, limit: 5 }))).toBeVisible();
  await shot('coach');

  await page.getByRole('button', { name: t('coach:summary.title') }).click();
  await shot('coach-summary');
  await app.tap(t('close'));

  let failRequest;
  backend.model.queue({ status: 500, until: new Promise((resolve) => (failRequest = resolve)) });
  await app.tap(t('coach:suggestions.dinner'));
  await shot('coach-typing');
  failRequest();
  await expect(app.button(t('chat:retry'))).toBeVisible();
  await shot('coach-failed');
  await context.setOffline(true);
  await shot('coach-offline');
});

tour('diet', async ({ app, page, t, shot }) => {
  await app.open();
  await app.tap(t('settings:title'));
  await page.getByRole('button', { name: t('coach:diet.title') }).click();
  await page.getByRole('switch', { name: t('coach:diet.allergens.milk') }).click();
  await shot('diet');
});

tour('pantry', async ({ app, page, context, backend, t, shot }) => {
  await app.open();
  await grantConsent(page);
  await becomePro(page);
  await logLunch(page);
  await app.tap(t('pantry:title'));
  await shot('pantry-empty');

  const quantities = {
    chicken: '400 g',
    rice: '1 kg',
    spinach: '300 g',
    eggs: '6',
    lentils: '500 g',
    tomatoes: '4',
  };
  await stockPantry(
    page,
    Object.entries(quantities).map(([staple, quantity]) => ({
      name: t(`pantry:staples.${staple}`),
      quantity,
    })),
  );
  await app.text(t('pantry:staples.rice')).click();
  await shot('pantry-edit-item');
  await app.tap(t('close'));

  let failRequest;
  backend.model.queue({ status: 500, until: new Promise((resolve) => (failRequest = resolve)) });
  await app.tap(t('pantry:ideas.request'));
  await shot('pantry-loading');
  failRequest();
  await expect(app.text(t('failures.unavailable'))).toBeVisible();
  await shot('pantry-failed');

  await app.tap(t('pantry:ideas.request'));
  await expect(app.text(t('pantry:ideas.log'))).toHaveCount(3);
  await shot('pantry-ideas');
  await page
    .getByRole('button', { name: /bowl|Bol de/ })
    .first()
    .click();
  await shot('pantry-recipe');
  await app.tap(t('pantry:ideas.logMeal'));
  await context.setOffline(true);
  await shot('pantry-logged-offline');
});

tour('pantry over target', async ({ app, page, t, shot }) => {
  await app.open();
  await logLunch(page, { kcal: 2400, proteinG: 120, carbsG: 280, fatG: 88 });
  await app.tap(t('pantry:title'));
  await shot('pantry-over-target');
});
