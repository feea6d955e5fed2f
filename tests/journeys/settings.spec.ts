import { expect, test } from '../support/journey';
import { findUntranslatedTexts } from '../support/untranslatedText';
import { readVisibleTexts } from '../support/visibleText';

async function selectOption({ app, page }, rowTitle, optionLabel) {
  await app.tap(new RegExp(`^${rowTitle}`));
  await page.getByRole('radio', { name: optionLabel }).tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** A logged meal's name is the user's data, and keeps the language in which it was logged. */
const LOGGED_MEAL_NAME = 'Salmon, rice and broccoli';

const readInterfaceTexts = async (page) =>
  (await readVisibleTexts(page)).map((text) => text.replace(LOGGED_MEAL_NAME, ''));

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.tap('Settings');
});

test('acceptance check 12: switching to Spanish translates the pages already open', async ({
  app,
  page,
}) => {
  const findEnglishTexts = async () => findUntranslatedTexts(await readInterfaceTexts(page), 'es');
  await app.tap('Back');
  await page.evaluate(() => mesuraDev.loadSampleHistory(mesuraDev.runtime, 7));
  for (const name of ['Fasting', 'Coach', 'Progress', 'Today']) {
    await page.getByRole('tab', { name }).tap();
  }
  await app.tap('Settings');
  await expect.poll(findEnglishTexts).toContain('Language');

  await selectOption({ app, page }, 'Language', 'Español');

  await expect.poll(findEnglishTexts).toEqual([]);
  await app.tap('Atrás');
  for (const name of ['Ayuno', 'Coach', 'Progreso', 'Hoy']) {
    await page.getByRole('tab', { name }).tap();
    await expect.poll(findEnglishTexts, `English text on ${name}`).toEqual([]);
  }
});

test('the selected language persists across a restart', async ({ app, page }) => {
  await selectOption({ app, page }, 'Language', 'Español');
  await app.restart();
  await expect(page.getByRole('tab', { name: 'Hoy' })).toBeVisible();
});

test('the dark appearance overrides a light system scheme', async ({ app, page }) => {
  await selectOption({ app, page }, 'Appearance', 'Dark');
  await expect(app.text('Settings')).toHaveCSS('color', 'rgb(235, 241, 238)');
});

test('imperial units apply to the personal details', async ({ app, page }) => {
  await selectOption({ app, page }, 'Units', 'Imperial');
  await app.tap(/^Goals and targets/);
  await expect(app.text('187.4 lb')).toBeVisible();
  await expect(app.text('5 ft 11 in')).toBeVisible();
});

test('changing the height recomputes the targets', async ({ app, page }) => {
  await app.tap(/^Goals and targets/);
  await app.tap(/^Height/);
  await page.getByRole('textbox', { name: 'Height' }).fill('1,90 m');
  await app.tap('Save');
  await expect(app.button('Edit Calories: 2,303 kcal')).toBeVisible();
});

test.describe('after a weigh-in with computed targets', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.tap(/^Goals and targets/);
    await page.evaluate(() => mesuraDev.runtime.weight.record({ kg: 80 }));
  });

  test('changing the goal computes the targets for the new weight', async ({ app, page }) => {
    await selectOption({ app, page }, 'Goal (?!weight)', 'Muscle gain');
    await expect(app.button('Edit Calories: 2,975 kcal')).toBeVisible();
  });

  test('selecting the current goal leaves the targets unchanged', async ({ app, page }) => {
    await selectOption({ app, page }, 'Goal (?!weight)', 'Fat loss');
    await expect(app.button('Edit Calories: 2,226 kcal')).toBeVisible();
  });
});

test.describe('after a weigh-in with edited targets', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.tap(/^Goals and targets/);
    await app.tap(/^Edit Calories/);
    await page.getByRole('textbox', { name: 'Calories' }).fill('2000');
    await app.tap('Save');
    await page.evaluate(() => mesuraDev.runtime.weight.record({ kg: 80 }));
  });

  test('accepting the offer applies the recomputed targets', async ({ app }) => {
    await app.tap('Use new targets');
    await expect(app.button('Edit Calories: 2,164 kcal')).toBeVisible();
  });

  test('declining the offer keeps the edited targets', async ({ app }) => {
    await app.tap('Keep mine');
    await expect(app.button('Use new targets')).toHaveCount(0);
    await expect(app.button('Edit Calories: 2,000 kcal')).toBeVisible();
  });
});

test('Settings and sign-in say that the diary lives only on this phone', async ({ app }) => {
  const notice = app.text(/^Your diary lives only on this phone/);
  await expect(notice).toBeVisible();
  await app.tap(/^Guest/);
  await app.tap('Continue with email');
  await app.button('Send code').waitFor();
  await expect(notice).toBeVisible();
});
