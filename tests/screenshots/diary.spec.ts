import { openDiaryRow } from '../support/diary';
import { test } from '../support/screenshots';

const logWeek = (page) => page.evaluate(() => mesuraDev.sampleDiary.logWeek(mesuraDev.runtime));

async function fillField(page, name, text) {
  const field = page.getByRole('textbox', { name, exact: true });
  await field.fill(text);
  await field.blur();
}

test('Today and the Add sheet', async ({ app, page, captureScreen, t }) => {
  await app.open();
  await captureScreen('today-first-use');
  await app.tap(t('tabs.addFood'));
  await captureScreen('add-food-empty');
  await app.tap(t('close'));

  await logWeek(page);
  await captureScreen('today');
  await app.tap(t('tabs.addFood'));
  await captureScreen('add-food');
  await page.getByRole('dialog').getByRole('button', { name: /Salm/ }).tap();
  await fillField(page, t('calories'), '350');
  await captureScreen('add-food-calories');
  await app.tap(t('addFood:quickCalories.add'));
  await app.button(t('undo')).waitFor();

  await page.evaluate(() => mesuraDev.sampleDiary.exceedTarget(mesuraDev.runtime, -2));
  await page.getByRole('radio', { name: t('today:dayStatuses.overTarget') }).tap();
  await captureScreen('today-over-target');
  await app.tap(new RegExp(t('today:calendar.title')));
  await captureScreen('today-calendar');
});

test('Manual entry and the editors', async ({ app, page, captureScreen, t }) => {
  await app.open();
  await logWeek(page);
  await app.tap(t('tabs.addFood'));
  await app.tap(t('addFood:options.manual'));
  await captureScreen('manual-empty');
  await app.tap(t('addFood:addTo.lunch'));
  await captureScreen('manual-errors');
  await page.getByRole('radio', { name: t('addFood:form.portion') }).tap();
  await fillField(page, t('addFood:form.name'), 'Lager');
  await fillField(page, t('addFood:amount.label'), '330');
  await fillField(page, t('calories'), '142');
  await fillField(page, t('macros.proteinG'), '1.5');
  await fillField(page, t('macros.carbsG'), '12');
  await fillField(page, t('macros.fatG'), '0');
  await captureScreen('manual-warning');
  await app.tap(new RegExp(t('addFood:addTo.lunch')));

  await openDiaryRow(page, 'Lager');
  await captureScreen('entry-editor');
  await app.text(t('addFood:placement.time')).scrollIntoViewIfNeeded();
  await captureScreen('entry-editor-time');
  await app.tap(t('back'));
  await openDiaryRow(page, 'Salm');
  await app.tap(t('today:meal.repeat'));
  await captureScreen('meal-repeat');
  await app.tap(t('close'));
  await captureScreen('meal');
  await app.tap(t('review:add.action'));
  await app.tap(t('review:add.search'));
  await captureScreen('meal-pick-food');
});

test('Diary read failure', async ({ app, page, captureScreen, t }) => {
  await app.open();
  await page.evaluate(() => {
    mesuraDev.runtime.foods.all = () => Promise.reject(new Error('Simulated read failure'));
  });
  await app.tap(t('tabs.addFood'));
  await captureScreen('add-food-failed');
  await app.tap(t('addFood:options.search'));
  await captureScreen('search-failed');
});
