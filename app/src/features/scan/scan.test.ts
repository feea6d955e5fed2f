import { setGrams, setMealName, swapFood } from '@mesura/core/review/edits';
import { setMealShare } from '@mesura/core/review/shares';
import {
  PLATE_ITEMS,
  buildReview,
  CHICKEN_ID,
  RICE_ID,
  TOFU,
} from '@mesura/core/review/testing/fixtures';
import { createReadyDraft } from '../../../../tests/support/drafts';
import { openTestRuntime } from '../../../../tests/support/runtime';

const LUNCH = { date: '2027-01-07', slot: 'lunch' } as const;

const saveReview = async (runtime, review) =>
  runtime.scan.saveDraft(await createReadyDraft(runtime, { review }));
const savePlate = (runtime, ...edits) => saveReview(runtime, buildReview(PLATE_ITEMS, ...edits));

test('saveDraft stores one entry per item under a single meal id', async () => {
  const { runtime } = await openTestRuntime();
  const { entries } = await savePlate(runtime);
  expect(await runtime.diary.meal(entries[0].mealId)).toMatchObject({
    name: 'Chicken and rice',
    source: 'photo',
    entries: [{ kcal: 248 }, { kcal: 260 }, { kcal: 35 }],
  });
});

test('saveDraft stores a single item under the meal name that the user typed', async () => {
  const { runtime } = await openTestRuntime();
  const review = buildReview(PLATE_ITEMS.slice(0, 1), setMealName('Lunch at work'));
  await saveReview(runtime, review);
  expect(runtime.diary.store.getState().rows).toMatchObject([{ name: 'Lunch at work' }]);
});

test('saveDraft stores the uneaten share as leftovers', async () => {
  const { runtime } = await openTestRuntime();
  await savePlate(runtime, setMealShare(0.25));
  const [chicken] = await runtime.diary.entriesOn(LUNCH.date);
  expect(chicken).toMatchObject({ grams: 37.5, leftoverG: 112.5 });
});

test('saveDraft rolls back entries and corrections when one item is invalid', async () => {
  const { runtime } = await openTestRuntime();
  await expect(savePlate(runtime, setGrams(RICE_ID, 9000))).rejects.toThrow(RangeError);
  expect(await runtime.diary.entriesOn(LUNCH.date)).toEqual([]);
  expect((await runtime.scan.loadCorrections(['name:rice'])).gramsByKey.size).toBe(0);
});

test('the latest corrected amount persists across a restart', async () => {
  const { runtime, restart } = await openTestRuntime();
  await savePlate(runtime, setGrams(RICE_ID, 200));
  await savePlate(runtime, setGrams(RICE_ID, 180));
  const { gramsByKey } = await (await restart()).scan.loadCorrections(['name:rice']);
  expect(gramsByKey.get('name:rice')).toBe(180);
});

test('a swapped food is stored under the key of the recognized food', async () => {
  const { runtime } = await openTestRuntime();
  await savePlate(runtime, swapFood(CHICKEN_ID, TOFU));
  const { foodsByKey } = await runtime.scan.loadCorrections(['name:chicken']);
  expect(foodsByKey.get('name:chicken')).toMatchObject(TOFU);
});

test('start deletes the temporary files of a previous process', async () => {
  const files = { clearTemporaryFiles: jest.fn(async () => undefined) };
  const { runtime } = await openTestRuntime({ services: { files } });
  runtime.scan.start();
  expect(files.clearTemporaryFiles).toHaveBeenCalledTimes(1);
});
