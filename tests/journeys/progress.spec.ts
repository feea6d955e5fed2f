import { DAY_MS } from '@mesura/core/days';
import { expect, test } from '../support/journey';
import { swipeHorizontally } from '../support/swipe';

const getWeightChart = (page) => page.getByRole('slider', { name: 'Weight chart' });
const getWeightInput = (page) => page.getByRole('textbox', { name: 'Weight' });

async function openProgress({ app, page }, { dayCount = 0, units = 'metric' } = {}) {
  await app.open({ units });
  await page.evaluate((count) => mesuraDev.loadSampleHistory(mesuraDev.runtime, count), dayCount);
  await page.getByRole('tab', { name: 'Progress' }).tap();
}

async function addWeight({ app, page }, text, date = '2027-01-07') {
  await app.tap('Add weight');
  await getWeightInput(page).fill(text);
  await page.getByLabel('Date', { exact: true }).fill(date);
  await app.tap('Save');
}

test("acceptance check 11: adding 80 kg replaces today's entry and its chart point", async ({
  app,
  page,
}) => {
  await openProgress({ app, page });
  await addWeight({ app, page }, '85');
  await expect(getWeightChart(page)).toHaveAttribute('aria-valuetext', 'Today: 85.0 kg');
  await addWeight({ app, page }, '80');

  await expect(app.button(/Manual/)).toHaveText([/^Today.*80\.0 kg$/]);
  await expect(getWeightChart(page)).toHaveAttribute('aria-valuetext', 'Today: 80.0 kg');
});

test("93,5 typed offline from Today's tile is saved as 93.5 kg", async ({ app, page, context }) => {
  await app.open();
  await context.setOffline(true);
  await addWeight({ app, page }, '93,5');

  await expect(app.button('Weight, 93.5 kg, Today')).toBeVisible();
});

test('a sheet left open overnight saves the weight for the new day', async ({ app, page }) => {
  await app.open();
  await app.tap('Add weight');
  await getWeightInput(page).waitFor();
  await app.advanceClock(DAY_MS);
  await getWeightInput(page).fill('84');
  await app.tap('Save');

  await expect(app.button('Weight, 84.0 kg, Today')).toBeVisible();
});

test('dragging the ruler by ten ticks adds 1 kg', async ({ app, page }) => {
  // Reduced motion disables the fling, whose distance depends on timing.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open();
  await app.tap('Add weight');
  await swipeHorizontally(page.getByRole('slider', { name: 'Weight' }), -100);

  await expect(getWeightInput(page)).toHaveValue('86.0');
});

test('233 lb is unchanged after ten saves in alternating units', async ({ app, page }) => {
  await openProgress({ app, page }, { units: 'imperial' });
  await addWeight({ app, page }, '233');
  for (let index = 0; index < 10; index++) {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    const units = index % 2 === 0 ? 'metric' : 'imperial';
    await page.evaluate((changes) => mesuraDev.runtime.profile.update(changes), { units });
    await app.tap('Add weight');
    await app.tap('Save');
  }

  await expect(app.button(/Manual/)).toHaveText([/233\.0 lb$/]);
});

test('touching the chart shows the nearest weigh-in', async ({ app, page }) => {
  await openProgress({ app, page }, { dayCount: 1 });
  await addWeight({ app, page }, '86.2', '2026-12-24');
  await expect(getWeightChart(page)).toHaveAttribute('aria-valuemax', '1');
  await getWeightChart(page).tap();

  await expect(getWeightChart(page)).toHaveAttribute('aria-valuetext', 'Thu 24 Dec: 86.2 kg');
});

test('a preloaded range includes a weigh-in added later', async ({ app, page }) => {
  await openProgress({ app, page }, { dayCount: 1 });
  await addWeight({ app, page }, '86.2', '2026-11-01');
  await page.getByRole('radio', { name: 'All time' }).tap();

  await expect(getWeightChart(page)).toHaveAttribute('aria-valuemax', '1');
});

test('an unfocused tab reloads only its selected range', async ({ app, page }) => {
  await openProgress({ app, page }, { dayCount: 1 });
  await page.getByRole('radio', { name: '7 days' }).tap();
  await page.getByRole('tab', { name: 'Today' }).tap();
  const listReloadedRanges = () =>
    page.evaluate(async () => {
      const { events, weight } = mesuraDev.runtime;
      const { loadProgress } = weight;
      const ranges = [];
      weight.loadProgress = (range) => {
        ranges.push(range);
        return loadProgress(range);
      };
      events.emit('weightChanged');
      // Invalidated queries refetch in a microtask.
      await new Promise((resolve) => setTimeout(resolve));
      weight.loadProgress = loadProgress;
      return ranges;
    });

  await expect.poll(listReloadedRanges).toEqual(['7d']);
});

test('changing the range clears the selected point', async ({ app, page }) => {
  await openProgress({ app, page }, { dayCount: 1 });
  await addWeight({ app, page }, '86.2', '2026-12-24');
  await expect(getWeightChart(page)).toHaveAttribute('aria-valuemax', '1');
  await getWeightChart(page).tap();
  await page.getByRole('radio', { name: 'All time' }).tap();

  await expect(getWeightChart(page)).toHaveAttribute('aria-valuetext', /^Today/);
});

test('undo restores both entries after one is moved onto the date of another', async ({
  app,
  page,
}) => {
  await openProgress({ app, page }, { dayCount: 2 });
  const rows = app.button(/Manual/);
  await expect(rows).toHaveCount(2);
  const expectedTexts = await rows.allTextContents();

  await rows.first().tap();
  await getWeightInput(page).fill('90');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-06');
  await app.tap('Save');
  await expect(rows).toHaveText([/^Yesterday.*90\.0 kg$/]);
  await app.tap('Undo');

  await expect(rows).toHaveText(expectedTexts);
});

test('deleting an entry removes it from the chart', async ({ app, page }) => {
  await openProgress({ app, page }, { dayCount: 2 });
  await app.tap(/^Today Manual/);
  await app.tap('Delete entry');

  await expect(getWeightChart(page)).toHaveAttribute('aria-valuetext', /^Yesterday/);
});

test('scrolling the entry list loads entries beyond the first page', async ({ app, page }) => {
  await openProgress({ app, page }, { dayCount: 60 });
  await app.tap('See all');
  await expect(async () => {
    await app
      .button(/Manual/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await app.button(/^Mon 9 Nov/).count()).toBe(1);
  }).toPass();
});
