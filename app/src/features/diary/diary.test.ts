import { portionOfEntry } from '@mesura/core/diary/entry';
import { oats, rice, salmon } from '@mesura/core/diary/testing/foods';
import { totalOf } from '@mesura/core/nutrition';
import fc from 'fast-check';
import { dayTotals } from '@/db/schema/diary';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { rebuildDerived } from './totals';

const [YESTERDAY, TODAY, TOMORROW] = ['2027-01-06', '2027-01-07', '2027-01-08'];
const mixedMeal = {
  date: TODAY,
  slot: 'lunch',
  source: 'photo',
  mealName: 'Salmon plate',
  items: [salmon, rice],
};

async function openDiaryWithMeal() {
  const { runtime, restart } = await openTestRuntime();
  const { entries } = await runtime.diary.log(mixedMeal);
  return { ...runtime, restart, meal: await runtime.diary.meal(entries[0].mealId) };
}

describe('a mixed meal', () => {
  test('is one row that holds its items', async () => {
    const { diary } = await openDiaryWithMeal();
    expect(diary.store.getState().rows).toMatchObject([
      { name: 'Salmon plate', total: { kcal: 496 }, entries: [{ kcal: 288 }, { kcal: 208 }] },
    ]);
  });

  test('survives a restart', async () => {
    const { meal, restart } = await openDiaryWithMeal();
    expect((await restart()).diary.store.getState().rows).toEqual([meal]);
  });

  test('is rolled back with its accompanying writes if one item is invalid', async () => {
    const { diary, foods } = (await openTestRuntime()).runtime;
    const items = [salmon, { ...rice, grams: 5001 }];
    const alongside = (sql) => foods.upsertFood(sql, oats);

    await expect(diary.log({ ...mixedMeal, items, alongside })).rejects.toThrow(RangeError);
    expect(await diary.entriesOn(TODAY)).toEqual([]);
    expect(await foods.all()).toEqual([]);
  });

  test('moves with all its items', async () => {
    const { diary, meal } = await openDiaryWithMeal();
    await diary.moveEntries(meal.entries, { date: YESTERDAY, slot: 'dinner' });
    expect(await diary.totalsBetween(YESTERDAY, TODAY)).toMatchObject([
      { date: YESTERDAY, kcal: 496 },
    ]);
  });

  test('is repeated as an independent copy', async () => {
    const { diary, meal } = await openDiaryWithMeal();
    await diary.copyEntries(meal.entries, { date: TOMORROW, slot: 'lunch' });
    await diary.remove(meal.id);
    expect(await diary.totalsBetween(TODAY, TOMORROW)).toMatchObject([
      { date: TOMORROW, kcal: 496 },
    ]);
  });

  test('is repeated with the source "recent"', async () => {
    const { diary, meal } = await openDiaryWithMeal();
    const { entries } = await diary.copyEntries(meal.entries, { date: TOMORROW, slot: 'lunch' });
    expect(entries).toMatchObject([{ source: 'recent' }, { source: 'recent' }]);
  });

  test('is restored once when undo is called twice after a delete', async () => {
    const { diary, meal } = await openDiaryWithMeal();
    const { undo } = await diary.remove(meal.id);
    await undo();
    await undo();
    expect(diary.store.getState().rows).toEqual([meal]);
  });
});

test('changing grams and changing them back restores the exact values', async () => {
  const { diary, meal } = await openDiaryWithMeal();
  const [original] = meal.entries;
  for (const grams of [1, 4999, 12.5, original.grams]) {
    await diary.edit(original.id, { ...portionOfEntry(await diary.entry(original.id)), grams });
  }
  expect(await diary.entry(original.id)).toEqual(original);
});

describe('logOptimistically', () => {
  test('updates the store before the write completes', async () => {
    const { diary } = await openDiaryWithMeal();
    const write = diary.logOptimistically(mixedMeal);
    expect(diary.store.getState().rows).toHaveLength(2);
    await write;
  });

  test('reverts the store if the write fails', async () => {
    const { diary, meal } = await openDiaryWithMeal();
    const alongside = () => Promise.reject(new Error('Disk full'));
    await expect(diary.logOptimistically({ ...mixedMeal, alongside })).rejects.toThrow('Disk full');
    expect(diary.store.getState().rows).toEqual([meal]);
  });

  test('publishes each entry exactly once during overlapping writes', async () => {
    const { diary } = (await openTestRuntime()).runtime;
    const writes = [diary.logOptimistically(mixedMeal), diary.logOptimistically(mixedMeal)];
    const publishedKcal = new Set();
    diary.store.subscribe(({ rows }) =>
      publishedKcal.add(totalOf(rows.map((row) => row.total)).kcal),
    );
    await Promise.all(writes);
    expect([...publishedKcal]).toEqual([2 * 496]);
  });
});

describe('day totals', () => {
  test('equal the sum of the entries after any sequence of changes', async () => {
    const { diary } = await openDiaryWithMeal();
    const days = [YESTERDAY, TODAY, TOMORROW];
    const stepArbitrary = fc.record({
      operation: fc.constantFrom('log', 'log', 'edit', 'move', 'remove'),
      entryIndex: fc.nat(),
      date: fc.constantFrom(...days),
      grams: fc.integer({ min: 1, max: 5000 }),
      isUndone: fc.boolean(),
    });

    for (const step of fc.sample(stepArbitrary, { seed: 7, numRuns: 50 })) {
      const { operation, entryIndex, date, grams, isUndone } = step;
      const entries = await diary.entriesBetween(YESTERDAY, TOMORROW);
      const entry = entries[entryIndex % entries.length];
      const operations = {
        log: () => diary.log({ ...mixedMeal, date }),
        edit: () => diary.edit(entry.id, { ...oats, grams }),
        move: () =>
          diary.moveEntries(
            entries.filter(({ mealId }) => mealId === entry.mealId),
            { date, slot: 'snack' },
          ),
        remove: () => diary.remove(entry.id),
      };
      const change = await operations[entry ? operation : 'log']();
      if (isUndone) await change.undo();

      for (const day of days) {
        expect((await diary.totalOn(day)).kcal).toBe(totalOf(await diary.entriesOn(day)).kcal);
      }
    }
  });

  test('can be rebuilt from the entries', async () => {
    const { diary, db } = await openDiaryWithMeal();
    await db.write((sql) => sql.delete(dayTotals));
    await db.write((sql) => rebuildDerived(sql));
    expect((await diary.totalOn(TODAY)).kcal).toBe(496);
  });
});

test.each([
  [120, 40],
  [160, null],
  [200, null],
])('raising a half-eaten 160 g entry to %d g leaves %p g', async (grams, expectedLeftoverG) => {
  const { diary } = (await openTestRuntime()).runtime;
  const { entries } = await diary.log({
    ...mixedMeal,
    items: [{ ...rice, grams: 80, leftoverG: 80 }],
  });
  await diary.edit(entries[0].id, { ...rice, grams });
  expect((await diary.entry(entries[0].id)).leftoverG).toBe(expectedLeftoverG);
});

test('moving an entry to the year 2207 is refused', async () => {
  const { diary } = (await openTestRuntime()).runtime;
  const { entries } = await diary.log({
    date: '2027-01-07',
    slot: 'lunch',
    source: 'manual',
    items: [oats],
  });
  await expect(diary.moveEntries(entries, { date: '2207-01-07', slot: 'lunch' })).rejects.toThrow(
    'day 2207-01-07 is outside',
  );
});

test('an entry stores the unit that was used', async () => {
  const { diary } = (await openTestRuntime()).runtime;
  const items = [{ ...oats, unit: { measure: 'cup', grams: 40 } }];
  await diary.log({ date: '2027-01-07', slot: 'lunch', source: 'manual', items });
  expect(await diary.entriesOn('2027-01-07')).toMatchObject([
    { grams: 80, unit: 'cup', unitG: 40 },
  ]);
});
