import { openDiaryRow } from '../support/diary';
import { tour } from '../support/tour';

const logWeek = (page) => page.evaluate(() => mesuraDev.sampleDiary.logWeek(mesuraDev.runtime));
const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

tour('Today and the Add sheet', async ({ app, page, shot, t }) => {
  await app.open();
  await shot('today-first-use');
  await app.tap(t('tabs.addFood'));
  await shot('add-food-empty');
  await app.tap(t('close'));

  await logWeek(page);
  await shot('today');
  await app.tap(t('tabs.addFood'));
  await shot('add-food');
  await page.getByRole('dialog').getByRole('button', { name: /Salm/ }).click();
  await fillField(page, t('calories'), '350');
  await shot('add-food-calories');
  await app.tap(t('addFood:quickCalories.add'));
  await app.button(t('undo')).waitFor();

  await page.evaluate(() => mesuraDev.sampleDiary.exceedTarget(mesuraDev.runtime, -2));
  await page.getByRole('radio', { name: t('today:dayStatuses.overTarget') }).click();
  await shot('today-over-target');
  await app.tap(new RegExp(t('today:calendar.title')));
  await shot('today-calendar');
});

tour('Manual entry and the editors', async ({ app, page, shot, t }) => {
  await app.open();
  await logWeek(page);
  await app.tap(t('tabs.addFood'));
  await app.tap(t('addFood:options.manual'));
  await shot('manual-empty');
  await app.tap(t('addFood:addTo.lunch'));
  await shot('manual-errors');
  await page.getByRole('radio', { name: t('addFood:form.portion') }).click();
  await fillField(page, t('addFood:form.name'), 'Lager');
  await fillField(page, t('addFood:amount.label'), '330');
  await fillField(page, t('calories'), '142');
  await fillField(page, t('macros.proteinG'), '1.5');
  await fillField(page, t('macros.carbsG'), '12');
  await fillField(page, t('macros.fatG'), '0');
  await shot('manual-warning');
  await app.tap(new RegExp(t('addFood:addTo.lunch')));

  await openDiaryRow(page, 'Lager');
  await shot('entry-editor');
  await app.tap(t('back'));
  await openDiaryRow(page, 'Salm');
  await app.tap(/160 g$/);
  await shot('meal-amount');
  await app.tap(t('done'));
  await app.tap(t('today:meal.move'));
  await shot('meal-move');
  await app.tap(t('close'));
  await app.tap(t('today:meal.rename'));
  await shot('meal-rename');
  await app.tap(t('close'));
  await shot('meal');
});

tour('Search and own foods', async ({ app, page, shot, t }) => {
  await app.open();
  await logWeek(page);
  await app.tap(t('tabs.addFood'));
  await app.tap(t('addFood:options.search'));
  await shot('search-initial');
  await page.getByRole('checkbox').first().click();
  await fillField(page, t('search:fieldLabel'), 'yogur');
  await page.getByRole('checkbox', { name: /yogur/i }).first().click();
  await shot('search');
  await app.tap(new RegExp(`^${t('search:selection.title')}`));
  await shot('search-selection');
  await app.tap(t('close'));
  await app.tap(new RegExp(`^${t('addFood:placement.slot')}:`));
  await shot('search-slot-picker');
  await app.tap(t('close'));

  await fillField(page, t('search:fieldLabel'), 'xuixo');
  await shot('search-no-match');
  await app.tap(t('search:createFood'));
  await fillField(page, t('calories'), '410');
  await app.tap(t('save'));
  await page.getByRole('radio', { name: t('search:scopes.own') }).click();
  await shot('search-own-foods');
  await app.tap(t('search:editFood', { name: 'Xuixo' }));
  await shot('own-food-editor');
});

tour('Diary read failure', async ({ app, page, shot, t }) => {
  await app.open();
  await page.evaluate(() => {
    mesuraDev.runtime.foods.all = () => Promise.reject(new Error('Simulated read failure'));
  });
  await app.tap(t('tabs.addFood'));
  await shot('add-food-failed');
  await app.tap(t('addFood:options.search'));
  await shot('search-failed');
});
