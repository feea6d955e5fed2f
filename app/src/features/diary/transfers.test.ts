import { rowsOf } from '@mesura/core/diary/rows';
import { oats, rice, salmon } from '@mesura/core/diary/testing/foods';
import { openTestRuntime } from '../../../../tests/support/runtime';

const [YESTERDAY, TODAY] = ['2027-01-06', '2027-01-07'];

async function openDiaryWithYesterday() {
  const { diary, foods } = (await openTestRuntime()).runtime;
  const foodId = await foods.save(rice);
  const logging = { date: YESTERDAY, source: 'manual' };
  await diary.log({ ...logging, slot: 'breakfast', time: '08:05', items: [oats] });
  const { entries: dinner } = await diary.log({
    ...logging,
    slot: 'dinner',
    time: '20:30',
    mealName: 'Salmon plate',
    items: [
      { ...salmon, leftoverG: 70 },
      { ...rice, foodId },
    ],
  });
  return { diary, foods, foodId, dinner, day: await diary.entriesOn(YESTERDAY) };
}

describe('copyEntries', () => {
  test("keeps a day's slots and mixed meals", async () => {
    const { diary, day } = await openDiaryWithYesterday();
    await diary.copyEntries(day, { date: TODAY });
    expect(rowsOf(await diary.entriesOn(TODAY))).toMatchObject([
      { slot: 'breakfast', name: 'Oats' },
      { slot: 'dinner', name: 'Salmon plate', total: { kcal: 496 } },
    ]);
  });

  test('uses the corrected values of an own Food', async () => {
    const { diary, foods, foodId, dinner } = await openDiaryWithYesterday();
    await foods.save({ ...rice, foodId, per100g: { ...rice.per100g, kcal: 200 } });
    const { entries } = await diary.copyEntries(dinner, { date: TODAY });
    expect(entries).toMatchObject([{ kcal: 288 }, { grams: 160, kcal: 320 }]);
  });

  test('uses the logged values of a deleted own Food', async () => {
    const { diary, foods, foodId, dinner } = await openDiaryWithYesterday();
    await foods.remove(await foods.byId(foodId));
    const { entries } = await diary.copyEntries(dinner, { date: TODAY });
    expect(entries).toMatchObject([{ kcal: 288 }, { kcal: 208 }]);
  });

  test('does not duplicate leftovers', async () => {
    const { diary, dinner } = await openDiaryWithYesterday();
    const { entries } = await diary.copyEntries(dinner, { date: TODAY });
    expect(entries[0].leftoverG).toBeNull();
  });
});

describe('moveEntries', () => {
  test('empties the source day', async () => {
    const { diary, day } = await openDiaryWithYesterday();
    await diary.moveEntries(day, { date: TODAY });
    expect(await diary.totalsBetween(YESTERDAY, TODAY)).toMatchObject([{ date: TODAY, kcal: 799 }]);
  });

  test.each([
    ['snack', '20:30'],
    ['breakfast', '08:30'],
  ])('to %s sets the time of a 20:30 dinner to %s', async (slot, time) => {
    const { diary, dinner } = await openDiaryWithYesterday();
    const { entries } = await diary.moveEntries(dinner, { date: TODAY, slot });
    expect(diary.getEntryPlacement(entries[0])).toEqual({ date: TODAY, slot, time });
  });
});

test.each(['copyEntries', 'moveEntries'])('undo reverts %s', async (method) => {
  const { diary, day } = await openDiaryWithYesterday();
  const { undo } = await diary[method](day, { date: TODAY });
  await undo();
  // The test clock is frozen, so the two meals have no defined order.
  expect(new Set(await diary.entriesBetween(YESTERDAY, TODAY))).toEqual(new Set(day));
});
