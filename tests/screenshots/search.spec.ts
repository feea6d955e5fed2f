import { selectCameraFrame } from '../support/barcode';
import { grantConsent } from '../support/coach';
import { getField } from '../support/diary';
import { becomePro } from '../support/pro';
import { pressShutter } from '../support/scan';
import { test } from '../support/screenshots';

async function openSearch(app, t) {
  await app.tap(t('tabs.addFood'));
  await app.tap(t('addFood:options.search'));
}

const selectResult = (page, name) => page.getByRole('checkbox', { name }).first().tap();

test.beforeEach(({ app }) => app.open());

test('Search results and the selection', async ({ app, page, captureScreen, t }) => {
  await page.evaluate(() => mesuraDev.sampleDiary.logWeek(mesuraDev.runtime));
  await openSearch(app, t);
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen('search-initial');
  await getField(page, t('search:fieldLabel')).fill('3 tacos al pastor');
  await selectResult(page, /pastor/);
  await captureScreen('search');
  await getField(page, t('search:fieldLabel')).fill('leche');
  await selectResult(page, /^(Whole milk|Leche entera)/);
  await captureScreen('search-liquid');
  await app.tap(new RegExp(`^${t('search:selection.title')}`));
  await captureScreen('search-selection');
  await app.tap(t('close'));
  await app.tap(new RegExp(`^${t('addFood:placement.slot')}:`));
  await captureScreen('search-slot-picker');
});

test('Search miss, own foods and favourites', async ({ app, context, page, captureScreen, t }) => {
  await grantConsent(page);
  await selectCameraFrame(app, 'Per serving');
  await openSearch(app, t);
  await page.getByRole('radio', { name: t('search:scopes.favorites') }).tap();
  await app.text(t('search:empty.favorites.title')).waitFor();
  await captureScreen('search-favorites-empty');
  await getField(page, t('search:fieldLabel')).fill('xuixo');
  await app.tap(t('search:searchAll'));
  await app.button(t('search:miss.type')).waitFor();
  await captureScreen('search-no-match');
  await app.tap(t('search:miss.label'));
  await pressShutter(page);
  await getField(page, t('calories')).waitFor();
  await captureScreen('search-create-food');
  await app.tap(t('save'));
  await context.setOffline(true);
  await captureScreen('search-offline');

  await app.tap(t('search:clear'));
  await page.getByRole('radio', { name: t('search:scopes.own') }).tap();
  const [{ name }] = await page.evaluate(() => mesuraDev.runtime.foods.all());
  await app.tap(t('search:favorite.add', { name }));
  await captureScreen('search-own-foods');
  await selectResult(page, name);
  await app.tap(t('search:editFood', { name }));
  await captureScreen('own-food-editor');
});

test('Search estimate', async ({ app, page, captureScreen, t }) => {
  await grantConsent(page);
  await becomePro(page);
  await openSearch(app, t);
  await getField(page, t('search:fieldLabel')).fill('salmon xuixo');
  await app.tap(t('search:miss.estimate'));
  await app.text(t('search:groups.estimate')).waitFor();
  await captureScreen('search-estimate');
});
