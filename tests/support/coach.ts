import type { Page } from '@playwright/test';

export const grantConsent = (page: Page) => page.evaluate(() => mesuraDev.runtime.consent.grant());

/** Logs one lunch entry with exactly these totals. */
export const logLunch = (
  page: Page,
  totals = { kcal: 1077, proteinG: 66, carbsG: 114, fatG: 40 },
) =>
  page.evaluate(async ({ kcal, proteinG, carbsG, fatG }) => {
    const { calendar, diary } = mesuraDev.runtime;
    const per100g = {
      kcal: kcal / 10,
      proteinG: proteinG / 10,
      carbsG: carbsG / 10,
      fatG: fatG / 10,
    };
    const items = [{ name: 'Paella', kind: 'dish', grams: 1000, per100g }];
    await diary.log({ date: calendar.today(), slot: 'lunch', source: 'manual', items });
  }, totals);

export const stockPantry = (page: Page, items: { name: string; quantity?: string }[]) =>
  page.evaluate(async (pantryItems) => {
    for (const item of pantryItems) await mesuraDev.runtime.pantry.saveItem(item);
  }, items);
