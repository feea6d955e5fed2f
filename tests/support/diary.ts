import { expect, type Page } from '@playwright/test';

/** Also matches while a sheet covers Today. */
export const getCalorieRing = (page: Page) =>
  page.getByRole('progressbar', { name: /^(Calories|Calorías)$/, includeHidden: true });

/** `expectedKcal` is the formatted number, such as "1,200". */
export const expectEatenKcal = (page: Page, expectedKcal: string | number) =>
  expect(getCalorieRing(page)).toHaveAttribute('aria-valuetext', new RegExp(`^${expectedKcal} `));

export const getDiaryRow = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}.* kcal$`) });

export const openDiaryRow = (page: Page, name: string) => getDiaryRow(page, name).tap();

/** Logs through the runtime, without the UI. Defaults to a manual entry for today's lunch. */
export const seedDiary = (page: Page, logging) =>
  page.evaluate(async (overrides) => {
    const { calendar, diary } = mesuraDev.runtime;
    await diary.log({ date: calendar.today(), slot: 'lunch', source: 'manual', ...overrides });
  }, logging);

/** Holds a transaction open, which delays all other database work. Returns a callback that ends it. */
export async function blockDatabase(page: Page) {
  const gate = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers();
    void mesuraDev.runtime.db.write(() => promise);
    return { resolve };
  });
  return () => gate.evaluate(({ resolve }) => resolve());
}

export const getField = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true });

/**
 * Counts user actions from DOM events: each click, and each run of edits to one field. Returns a
 * function that reads the count.
 */
export async function startActionCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { actionCount: 0, lastTarget: null };
    function countAction({ type, target }) {
      if (type === 'click' || target !== state.lastTarget) state.actionCount++;
      state.lastTarget = target;
    }
    document.addEventListener('click', countAction, true);
    document.addEventListener('input', countAction, true);
    return state;
  });
  return () => counter.evaluate(({ actionCount }) => actionCount);
}

export async function fillFields(page: Page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await getField(page, label).fill(text);
}
