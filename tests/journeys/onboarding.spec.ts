import { expect, test } from '../support/journey';
import { swipeHorizontally } from '../support/swipe';

const selectOption = (page, name) =>
  page.getByRole('radio', { name: new RegExp(`^${name}`) }).tap();
const getField = (page, name) => page.getByRole('textbox', { name });
const getCalorieRing = (page) => page.getByRole('progressbar', { name: 'Calories' });

const STEP_ANSWERS = {
  preferences: (page) => selectOption(page, 'Metric'),
  goal: (page) => selectOption(page, 'Fat loss'),
  async demographics(page) {
    await selectOption(page, 'Male');
    await getField(page, 'Birth year').fill('1990');
  },
  height: (page) => getField(page, 'Height').fill('180'),
  weight: (page) => getField(page, 'Weight').fill('85'),
  activity: (page) => selectOption(page, 'Moderately active'),
};

/** Installs the app and answers every step before `stepName`. */
async function advanceToStep({ app, page }, stepName, answerOverrides = {}) {
  await app.install();
  await app.tap('Continue without account');
  for (const [name, answerStep] of Object.entries({ ...STEP_ANSWERS, ...answerOverrides })) {
    if (name === stepName) return;
    await answerStep(page);
    await app.tap('Continue');
  }
}

async function finishOnboarding(app) {
  await app.tap('Use these targets');
  await app.tap('Start my diary');
  await app.button('Add food').waitFor();
}

test('acceptance check 1: onboarding computes about 2,187 kcal and 153 g of protein', async ({
  app,
  page,
}) => {
  await advanceToStep({ app, page }, 'targets');
  await expect(app.button('Edit Calories: 2,226 kcal')).toBeVisible();
  await expect(app.button('Edit Protein: 153 g')).toBeVisible();

  await finishOnboarding(app);
  const { kcalTarget } = await page.evaluate(() => mesuraDev.runtime.profile.current());
  expect(Math.abs(kcalTarget / 2187 - 1)).toBeLessThan(0.02);
});

test('a guest reaches Today without an API request', async ({ app, backend, page }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await advanceToStep({ app, page }, 'targets');
  await finishOnboarding(app);

  const apiUrls = requestUrls.filter(
    (url) => url.startsWith(backend.url) && !url.includes('/dev/'),
  );
  expect(apiUrls).toEqual([]);
});

test('a target edited in onboarding persists across a restart', async ({ app, page }) => {
  await advanceToStep({ app, page }, 'targets');
  await app.tap(/^Edit Calories/);
  await getField(page, 'Calories').fill('2.000');
  await app.tap('Save');
  await finishOnboarding(app);
  await app.restart();
  await expect(getCalorieRing(page)).toHaveAttribute('aria-valuetext', '0 of 2,000 kcal');
});

test('a restart resumes at the same step, above the earlier answers', async ({ app, page }) => {
  await advanceToStep({ app, page }, 'activity');
  await app.text('6 of 8').waitFor();
  // A read is queued behind the draft's pending writes.
  await page.evaluate(() => mesuraDev.runtime.db.read(async () => undefined));
  await app.restart();
  await expect(app.text('6 of 8')).toBeVisible();
  await app.tap('Back');

  await expect(getField(page, 'Weight')).toHaveValue('85.0');
});

test('imperial answers are stored in metric units without rounding', async ({ app, page }) => {
  await advanceToStep({ app, page }, 'targets', {
    preferences: () => selectOption(page, 'Imperial'),
    async height() {
      await getField(page, 'Feet').fill('6');
      await getField(page, 'Inches').fill('1');
    },
    weight: () => getField(page, 'Weight').fill('233'),
  });
  await finishOnboarding(app);
  expect(await page.evaluate(() => mesuraDev.runtime.profile.current())).toMatchObject({
    heightCm: expect.closeTo(185.42, 6),
    weightKg: expect.closeTo(105.687022, 6),
  });
});

test('233 lb is unchanged after switching units ten times', async ({ app, page }) => {
  await advanceToStep({ app, page }, 'weight');
  await selectOption(page, 'lb');
  await getField(page, 'Weight').fill('233');
  for (let switchCount = 0; switchCount < 10; switchCount++) {
    await selectOption(page, switchCount % 2 === 0 ? 'kg' : 'lb');
  }
  await expect(getField(page, 'Weight')).toHaveValue('233.0');
});

test('dragging the ruler by 100 points adds 1 kg', async ({ app, page }) => {
  // Reduced motion disables the fling, whose distance depends on timing.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await advanceToStep({ app, page }, 'weight');
  await swipeHorizontally(page.getByRole('slider', { name: 'Weight' }), -100);
  await expect(getField(page, 'Weight')).toHaveValue('71.0');
});

test('a user under 18 cannot pass the birth year step', async ({ app, page }) => {
  await advanceToStep({ app, page }, 'demographics');
  await selectOption(page, 'Female');
  await getField(page, 'Birth year').fill('2010');
  await app.tap('Continue');
  await expect(app.text('Mesura is for people aged 18 and over.')).toBeVisible();
  await expect(app.text('3 of 8')).toBeVisible();
});

test('fat loss under BMI 18.5 offers a maintenance goal', async ({ app, page }) => {
  await advanceToStep({ app, page }, 'targets', {
    weight: () => getField(page, 'Weight').fill('55'),
  });
  await app.tap('Switch to better habits');
  await expect(app.button('Edit Calories: 2,317 kcal')).toBeVisible();
});

test('selecting Spanish translates onboarding immediately', async ({ app, page }) => {
  await advanceToStep({ app, page }, 'preferences');
  await selectOption(page, 'Español');
  await expect(app.text('Mesura, a tu medida')).toBeVisible();
});

test('accepted offers enable health sync and reminders', async ({ app, page }) => {
  await advanceToStep({ app, page }, 'targets');
  await app.tap('Use these targets');
  for (const name of ['Apple Health', 'Reminders']) {
    await page.getByRole('switch', { name }).tap();
    await expect(page.getByRole('switch', { name })).toBeChecked();
  }
  await app.tap('Start my diary');
  await app.tap('Settings');
  await expect(page.getByRole('switch', { name: 'Health sync' })).toBeChecked();
  await expect(app.button(/^Reminders/)).toContainText('4 on');
});
