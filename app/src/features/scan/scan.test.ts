import { listSuggestions } from '@mesura/core/diary/quickAdd';
import { buildHistory } from '@mesura/core/diary/testing/entries';
import { getUsualTareG, TARE_KEY } from '@mesura/core/review/corrections';
import { addItems, removeItem, setGrams, setMealName, swapFood } from '@mesura/core/review/edits';
import { createReviewFromMeal } from '@mesura/core/review/savedMeal';
import { setItemShare, setMealLeftovers, setMealShare } from '@mesura/core/review/shares';
import {
  PLATE_ITEMS,
  buildPortion,
  buildReview,
  buildScanItem,
  CHICKEN_ID,
  RICE_ID,
  TOFU,
} from '@mesura/core/review/testing/fixtures';
import { setScaleReading } from '@mesura/core/review/weighing';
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

test('saveDraft stores a single food as a meal under its own name', async () => {
  const { runtime } = await openTestRuntime();
  await saveReview(runtime, buildReview(PLATE_ITEMS.slice(0, 1)));
  expect(runtime.diary.store.getState().rows).toMatchObject([{ name: 'Chicken', isMeal: true }]);
});

test('saveDraft stores a count that the review took from the library', async () => {
  const { runtime } = await openTestRuntime();
  await runtime.library.findFood('01129');
  const review = buildReview([buildScanItem('Boiled egg', 100, 155, { catalogueId: '01129' })]);
  const { entries } = await saveReview(runtime, review);
  expect(entries).toMatchObject([{ grams: 100, unitG: 50 }]);
});

test('saveDraft stores the leftovers that the user keeps', async () => {
  const { runtime } = await openTestRuntime();
  await savePlate(runtime, setMealShare(0.25), setMealLeftovers(true));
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

test("saveDraft remembers the plate's weight", async () => {
  const { runtime } = await openTestRuntime();
  await savePlate(runtime, setScaleReading(820, 320));
  expect(getUsualTareG(await runtime.scan.loadCorrections([TARE_KEY]))).toBe(320);
});

describe('a food that is kept whole as leftovers', () => {
  let runtime;
  let meal;

  beforeEach(async () => {
    ({ runtime } = await openTestRuntime());
    const edits = [setItemShare(RICE_ID, 0), setMealLeftovers(true)];
    const { entries } = await saveReview(runtime, buildReview(PLATE_ITEMS.slice(0, 2), ...edits));
    meal = await runtime.diary.meal(entries[0].mealId);
  });

  const listLeftoverFoods = ({ entries }) =>
    listSuggestions(buildHistory(entries), { now: runtime.clock.now(), slot: 'dinner' })
      .filter(({ leftoversOf }) => leftoversOf)
      .flatMap(({ items }) => items);

  function finishMeal() {
    const review = setMealShare(1)(createReviewFromMeal(meal, runtime.newId));
    return runtime.scan.saveMealEdits(meal.id, review);
  }

  test('is offered by Quick add', () => {
    expect(listLeftoverFoods(meal)).toMatchObject([{ name: 'Rice', grams: 200 }]);
  });

  test('adds no calories', () => {
    expect(meal.total.kcal).toBe(248);
  });

  test('is not copied with its meal', async () => {
    expect(listLeftoverFoods(await runtime.diary.copyEntries(meal.entries, LUNCH))).toEqual([]);
  });

  test('becomes an entry once it is eaten in the reopened meal', async () => {
    expect((await finishMeal()).entries).toMatchObject([{ kcal: 248 }, { kcal: 260 }]);
  });

  test('is not offered once it is eaten in the reopened meal', async () => {
    expect(listLeftoverFoods(await finishMeal())).toEqual([]);
  });
});

describe('saveMealEdits', () => {
  /** Saves half of the plate with its leftovers, reopens it, and saves `edit`. */
  async function editSavedPlate(edit, destination) {
    const { runtime } = await openTestRuntime();
    const { entries } = await savePlate(runtime, setMealShare(0.5), setMealLeftovers(true));
    const readMeal = () => runtime.diary.meal(entries[0].mealId);
    const original = await readMeal();
    const review = edit(createReviewFromMeal(original, runtime.newId));
    const { undo } = await runtime.scan.saveMealEdits(original.id, review, destination);
    return { original, edited: await readMeal(), readMeal, undo };
  }
  const addBanana = addItems([buildPortion('Banana', 118, 89)], () => 'banana');

  test('appends added items', async () => {
    const { edited } = await editSavedPlate(addBanana);
    expect(edited.entries.map(({ name }) => name)).toEqual([
      'Chicken',
      'Rice',
      'Broccoli',
      'Banana',
    ]);
  });

  test('deletes removed items', async () => {
    const { edited } = await editSavedPlate((review) => removeItem(review.items[1].id)(review));
    expect(edited.entries.map(({ name }) => name)).toEqual(['Chicken', 'Broccoli']);
  });

  test('renames the meal and changes nothing else', async () => {
    const { original, edited } = await editSavedPlate(setMealName('Supper'));
    expect(edited.entries).toEqual(
      original.entries.map((entry) => ({ ...entry, mealName: 'Supper' })),
    );
  });

  test('moves every item', async () => {
    const { edited } = await editSavedPlate(addBanana, { ...LUNCH, slot: 'dinner', time: '20:00' });
    expect(edited.entries.map(({ slot }) => slot)).toEqual(Array(4).fill('dinner'));
  });

  test('clears the leftovers of a meal that was finished', async () => {
    const { edited } = await editSavedPlate(setMealShare(1));
    expect(edited.entries.map(({ leftoverG }) => leftoverG)).toEqual([null, null, null]);
  });

  test('can be undone', async () => {
    const { original, readMeal, undo } = await editSavedPlate(addBanana);
    await undo();
    expect(await readMeal()).toEqual(original);
  });
});
