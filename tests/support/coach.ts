import { FREE_DAILY } from '@mesura/core/limits';
import { scaleNutrients } from '@mesura/core/nutrition';
import type { Page } from '@playwright/test';
import { seedDiary } from './diary';

export const grantConsent = (page: Page) => page.evaluate(() => mesuraDev.runtime.consent.grant());

/** Logs one lunch entry with exactly these totals. */
export function logLunch(page: Page, totals = { kcal: 1077, proteinG: 66, carbsG: 114, fatG: 40 }) {
  const item = { name: 'Paella', kind: 'dish', grams: 1000, per100g: scaleNutrients(totals, 0.1) };
  return seedDiary(page, { items: [item] });
}

export const stockPantry = (page: Page, items: { name: string; quantity?: string }[]) =>
  page.evaluate(async (pantryItems) => {
    for (const item of pantryItems) await mesuraDev.runtime.pantry.saveItem(item);
  }, items);

export const spendFreeMessages = (page: Page) =>
  page.evaluate(async (messageCount) => {
    const { coach, subscription } = mesuraDev.runtime;
    for (let count = 1; count <= messageCount; count += 1) await coach.sendMessage(`${count}?`);
    await subscription.refreshAllowance();
  }, FREE_DAILY.coach);
