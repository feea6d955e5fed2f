import { getField } from '../support/diary';
import { test } from '../support/screenshots';

test.beforeEach(({ app }) => app.open());

test('Repeating, copying and saving a meal', async ({ app, page, captureScreen, t }) => {
  await page.evaluate(() => mesuraDev.sampleDiary.logWeek(mesuraDev.runtime));
  await app.button(new RegExp(`^${t('today:sameAsYesterday')}`)).waitFor();
  await captureScreen('today-same-as-yesterday');
  await app.tap(t('today:transfer.dayOptions'));
  await captureScreen('today-copy-day');
  await app.tap(t('close'));
  await app.tap(t('today:transfer.mealOptions', { name: t('slots.lunch') }));
  await captureScreen('today-copy-meal');
  await app.tap(t('recipes:saveAs'));
  await app.tap(t('recipes:save'));
  await captureScreen('recipe-new-invalid');
  await getField(page, t('recipes:servings')).fill('2');
  await app.tap(t('recipes:save'));
  await app.button(t('today:transfer.dayOptions')).waitFor();
  await app.advanceClock(18 * 3_600_000);
  await app.text(t('today:empty.title')).waitFor();
  await captureScreen('today-next-morning');
});

test('Logging and editing a recipe', async ({ app, page, captureScreen, t }) => {
  const { name } = await page.evaluate(() => mesuraDev.sampleDiary.saveRecipe(mesuraDev.runtime));
  await app.tap(t('tabs.addFood'));
  await page.getByRole('radio', { name: t('recipes:title') }).tap();
  await captureScreen('add-food-recipes');
  await app.tap(t('addFood:options.search'));
  await getField(page, t('search:fieldLabel')).waitFor();
  await page.getByRole('radio', { name: t('search:scopes.recipes') }).tap();
  await app.button(t('search:editFood', { name })).waitFor();
  await captureScreen('search-recipes');
  await app.tap(t('search:editFood', { name }));
  await page.getByRole('button', { name: /kcal/, expanded: false }).first().tap();
  await captureScreen('recipe-editor');
});
