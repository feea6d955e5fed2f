import { setGrams, setMealName, setShare, swapFood } from '@mesura/core/review/edits';
import { summarizeReview } from '@mesura/core/review/summary';
import {
  BOWL_ITEMS,
  buildReview,
  CHICKEN_ID,
  RICE_ID,
  TOFU,
} from '@mesura/core/review/testing/fixtures';
import { openTestRuntime } from '../../../../tests/support/runtime';

const LUNCH = { date: '2027-01-07', slot: 'lunch' } as const;

const saveBowl = (runtime, ...edits) =>
  runtime.scan.saveMeal(summarizeReview(buildReview(BOWL_ITEMS, ...edits)), LUNCH, 'photo');

test('saveMeal stores one entry per item under a single meal id', async () => {
  const { runtime } = await openTestRuntime();
  const { entries } = await saveBowl(runtime);
  expect(await runtime.diary.meal(entries[0].mealId)).toMatchObject({
    name: 'Chicken and rice',
    source: 'photo',
    entries: [{ kcal: 330 }, { kcal: 195 }, { kcal: 120 }, { kcal: 44 }],
  });
});

test('saveMeal stores a single item under the meal name that the user typed', async () => {
  const { runtime } = await openTestRuntime();
  const review = buildReview(BOWL_ITEMS.slice(0, 1), setMealName('Lunch at work'));
  await runtime.scan.saveMeal(summarizeReview(review), LUNCH, 'photo');
  expect(runtime.diary.store.getState().rows).toMatchObject([{ name: 'Lunch at work' }]);
});

test('saveMeal stores the uneaten share as leftovers', async () => {
  const { runtime } = await openTestRuntime();
  await saveBowl(runtime, setShare(0.25));
  const [chicken] = await runtime.diary.entriesOn(LUNCH.date);
  expect(chicken).toMatchObject({ grams: 50, leftoverG: 150 });
});

test('saveMeal rolls back entries and corrections when one item is invalid', async () => {
  const { runtime } = await openTestRuntime();
  await expect(saveBowl(runtime, setGrams(RICE_ID, 9000))).rejects.toThrow(RangeError);
  expect(await runtime.diary.entriesOn(LUNCH.date)).toEqual([]);
  expect((await runtime.scan.loadCorrections(['name:rice'])).gramsByKey.size).toBe(0);
});

test('the latest corrected amount persists across a restart', async () => {
  const { runtime, restart } = await openTestRuntime();
  await saveBowl(runtime, setGrams(RICE_ID, 200));
  await saveBowl(runtime, setGrams(RICE_ID, 180));
  const { gramsByKey } = await (await restart()).scan.loadCorrections(['name:rice']);
  expect(gramsByKey.get('name:rice')).toBe(180);
});

test('a swapped food is stored under the key of the recognized food', async () => {
  const { runtime } = await openTestRuntime();
  await saveBowl(runtime, swapFood(CHICKEN_ID, TOFU));
  const { foodsByKey } = await runtime.scan.loadCorrections(['name:chicken']);
  expect(foodsByKey.get('name:chicken')).toMatchObject(TOFU);
});

test('start deletes the temporary files of a previous process', async () => {
  const files = { clearTemporaryFiles: jest.fn(async () => undefined) };
  const { runtime } = await openTestRuntime({ services: { files } });
  runtime.scan.start();
  expect(files.clearTemporaryFiles).toHaveBeenCalledTimes(1);
});
