import { grantConsent, logLunch, spendFreeMessages, stockPantry } from '../support/coach';
import { becomePro } from '../support/pro';
import { expect, test } from '../support/screenshots';

const createMessageSender =
  ({ app, page, t }) =>
  async (text) => {
    await page.getByRole('textbox', { name: t('coach:placeholder') }).fill(text);
    await app.tap(t('chat:send'));
  };

test('coach', async ({ app, page, context, backend, t, captureScreen }) => {
  await app.open();
  await grantConsent(page);
  await logLunch(page);
  await page.getByRole('tab', { name: t('tabs.Coach') }).tap();
  await captureScreen('coach-empty');

  await app.tap(t('coach:suggestions.progress'));
  await expect(app.button(t('coach:messagesLeft', { count: 4, limit: 5 }))).toBeVisible();
  await captureScreen('coach');

  await page.getByRole('button', { name: t('coach:summary.title') }).tap();
  await captureScreen('coach-summary');
  await app.tap(t('coach:clear.action'));
  await captureScreen('coach-clear');
  await app.tap(t('cancel'));
  await app.tap(t('close'));
  await app.tap(t('coach:report.action'));
  await captureScreen('coach-report');
  await app.tap(t('cancel'));

  let failRequest;
  backend.model.queue({ status: 500, until: new Promise((resolve) => (failRequest = resolve)) });
  await app.tap(t('coach:suggestions.dinner'));
  await captureScreen('coach-typing');
  failRequest();
  await expect(app.button(t('chat:retry'))).toBeVisible();
  await captureScreen('coach-failed');
  await context.setOffline(true);
  await captureScreen('coach-offline');
});

test('coach cards', async ({ app, page, t, captureScreen }) => {
  const sendMessage = createMessageSender({ app, page, t });
  await app.open();
  await grantConsent(page);
  await page.evaluate(async () => {
    await mesuraDev.loadSampleHistory(mesuraDev.runtime, 30);
    await mesuraDev.runtime.fasting.end();
    await mesuraDev.runtime.coach.saveRestrictions({
      diet: 'unrestricted',
      allergens: ['peanut'],
      avoidedFoods: [],
    });
  });
  await page.getByRole('tab', { name: t('tabs.Coach') }).tap();
  await sendMessage('¿Qué cocino esta noche?');
  await app.button(t('coach:cards.logAs.dinner')).waitFor();
  await captureScreen('coach-meal-card');
  await app.button(/^(White rice|Arroz blanco)/).tap();
  await captureScreen('coach-meal-amount');
  await app.tap(t('save'));

  for (const text of ['Algo dulce', 'Cambiar mi objetivo', 'Empieza un ayuno'])
    await sendMessage(text);
  await app.button(t('coach:cards.fast.start')).waitFor();
  await captureScreen('coach-cards');
});

test('coach safety', async ({ app, page, t, captureScreen }) => {
  const sendMessage = createMessageSender({ app, page, t });
  await app.open();
  await grantConsent(page);
  await page.getByRole('tab', { name: t('tabs.Coach') }).tap();
  await sendMessage('Quiero comer 800 calorías');
  await app.button(t('help:title')).waitFor();
  await captureScreen('coach-advice');
  await app.tap(t('help:title'));
  await captureScreen('get-help');
  await app.text(t('help:elsewhere.message')).scrollIntoViewIfNeeded();
  await captureScreen('get-help-end');
  await app.tap(t('back'));

  await spendFreeMessages(page);
  await sendMessage(t('coach:suggestions.progress'));
  await app.button(t('subscription:actions.restore')).waitFor();
  await captureScreen('coach-paywall');
  await app.tap(t('close'));
  await captureScreen('coach-blocked');
  await sendMessage('Quiero suicidarme');
  await app.button(t('chat:retry')).waitFor();
  await captureScreen('coach-advice-unsent');
});

test('coach with Pro', async ({ app, page, t, captureScreen }) => {
  await app.open();
  await grantConsent(page);
  await becomePro(page);
  await page.evaluate(() => mesuraDev.loadSampleHistory(mesuraDev.runtime, 30));
  await page.getByRole('tab', { name: t('tabs.Coach') }).tap();
  await page.getByRole('button', { name: t('coach:summary.title') }).tap();
  await app.tap(t('coach:notes.add'));
  await page
    .getByRole('textbox', { name: t('coach:notes.label') })
    .fill(t('coach:notes.placeholder'));
  await captureScreen('coach-note');
  await app.tap(t('save'));
  await app.button(t('coach:notes.placeholder')).waitFor();
  await captureScreen('coach-summary-notes');
  await app.text(t('coach:summary.foods')).evaluate((element) => element.scrollIntoView());
  await captureScreen('coach-summary-foods');
  await app.text(t('coach:summary.recentDays')).evaluate((element) => element.scrollIntoView());
  await captureScreen('coach-summary-recent-days');
});

test('diet', async ({ app, page, t, captureScreen }) => {
  await app.open();
  await app.tap(t('settings:title'));
  await page.getByRole('button', { name: t('coach:diet.title') }).tap();
  await page.getByRole('switch', { name: t('coach:diet.allergens.milk') }).tap();
  await captureScreen('diet');
  await app.text(t('coach:diet.avoidedHint')).scrollIntoViewIfNeeded();
  await captureScreen('diet-avoided-foods');
});

test('pantry', async ({ app, page, context, backend, t, captureScreen }) => {
  await app.open();
  await grantConsent(page);
  await becomePro(page);
  await logLunch(page);
  await app.tap(t('pantry:title'));
  await captureScreen('pantry-empty');
  await app.tap(t('pantry:items.add'));
  await captureScreen('pantry-add-item');
  await app.tap(t('close'));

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
  await app.text(t('pantry:staples.rice')).tap();
  await captureScreen('pantry-edit-item');
  await app.tap(t('close'));

  let failRequest;
  backend.model.queue({ status: 500, until: new Promise((resolve) => (failRequest = resolve)) });
  await app.tap(t('pantry:ideas.request'));
  await captureScreen('pantry-loading');
  failRequest();
  await expect(app.text(t('failures.unavailable'))).toBeVisible();
  await captureScreen('pantry-failed');

  await app.tap(t('pantry:ideas.request'));
  await expect(app.text(t('pantry:ideas.log'))).toHaveCount(3);
  await captureScreen('pantry-ideas');
  await page
    .getByRole('button', { name: /bowl|Bol de/ })
    .first()
    .tap();
  await captureScreen('pantry-recipe');
  await app.tap(t('pantry:ideas.logMeal'));
  await context.setOffline(true);
  await page.getByText(t('pantry:ideas.method')).waitFor({ state: 'detached' });
  await captureScreen('pantry-logged-offline');
});

test('pantry items', async ({ app, page, t, captureScreen }) => {
  const names = ['Tofu', 'Pasta', 'Quinoa', 'Mango', 'Kiwi', 'Hummus', 'Pesto', 'Feta', 'Papaya'];
  await app.open();
  await stockPantry(
    page,
    names.map((name) => ({ name, quantity: '250 g' })),
  );
  await app.tap(t('pantry:title'));
  await app.tap(t('pantry:items.showAll', { total: names.length }));
  await app.button(/^Tofu/).waitFor();
  await captureScreen('pantry-items');
});

test('pantry over target', async ({ app, page, t, captureScreen }) => {
  await app.open();
  await logLunch(page, { kcal: 2400, proteinG: 120, carbsG: 280, fatG: 88 });
  await app.tap(t('pantry:title'));
  await captureScreen('pantry-over-target');
});
