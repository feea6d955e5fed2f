import { addDays, DAY_MS, daysFrom } from '@mesura/core/days';
import { weightEntries } from '@/db/schema/habits';
import { openTestRuntime } from '../../../../tests/support/runtime';

const TODAY = '2027-01-07';

async function createFixture() {
  const { runtime, clock } = await openTestRuntime();
  const { weight, profile, db, diary } = runtime;
  /** Inserts one weigh-in per day up to today, decreasing by 0.01 kg a day to 80 kg. */
  function insertWeighIns(dayCount) {
    const rows = daysFrom(addDays(TODAY, 1 - dayCount), dayCount).map((date, index) => ({
      id: date,
      date,
      kg: 80 + (dayCount - 1 - index) / 100,
      source: 'manual',
      loggedAt: 0,
    }));
    return db.write((sql) => sql.insert(weightEntries).values(rows));
  }
  function logKcal(date, kcal) {
    const per100g = { kcal: kcal / 10, proteinG: null, carbsG: null, fatG: null };
    const items = [{ name: 'Food', kind: 'dish', grams: 1000, per100g }];
    return diary.log({ date, slot: 'lunch', source: 'manual', items });
  }
  return { diary, weight, profile, clock, insertWeighIns, logKcal };
}

describe('record', () => {
  test('replaces the entry of the same date', async () => {
    const { weight } = await createFixture();
    await weight.record({ kg: 85 });
    await weight.record({ kg: 80 });
    expect(await weight.entries(10)).toMatchObject([{ date: TODAY, kg: 80 }]);
  });

  test('moves an entry when given its id and another date', async () => {
    const { weight } = await createFixture();
    const entry = await weight.record({ kg: 85 });
    await weight.record({ ...entry, date: '2027-01-05' });
    expect(await weight.entries(10)).toMatchObject([{ id: entry.id, date: '2027-01-05' }]);
  });

  test.each([24.9, 350.1, NaN])('rejects %d kg', async (kg) => {
    const { weight } = await createFixture();
    await expect(weight.record({ kg })).rejects.toThrow(RangeError);
  });
});

describe('loadProgress', () => {
  test.each([
    ['all', 0, 0],
    ['all', 1, 1],
    ['7d', 100, 7],
    ['90d', 100, 90],
    ['all', 3650, 91],
  ])('for range %s and %d weigh-ins returns %d points', async (range, dayCount, expected) => {
    const { weight, insertWeighIns } = await createFixture();
    if (dayCount > 0) await insertWeighIns(dayCount);
    expect((await weight.loadProgress(range)).weightPoints).toHaveLength(expected);
  });

  test('returns the same trend weight for a daily and a bucketed range', async () => {
    const { weight, insertWeighIns } = await createFixture();
    await insertWeighIns(400);
    const week = await weight.loadProgress('7d');
    expect((await weight.loadProgress('all')).trend.kg).toBe(week.trend.kg);
  });

  test('includes a weigh-in dated tomorrow after westward travel', async () => {
    const { weight } = await createFixture();
    await weight.record({ kg: 80, date: '2027-01-08' });
    expect((await weight.loadProgress('7d')).weightPoints).toMatchObject([{ date: '2027-01-08' }]);
  });

  test('averages intake over logged days before today', async () => {
    const { weight, logKcal } = await createFixture();
    await logKcal('2027-01-02', 1800);
    await logKcal('2027-01-06', 2200);
    await logKcal(TODAY, 300);
    expect((await weight.loadProgress('7d')).averageIntake).toMatchObject({
      dayCount: 2,
      eaten: { kcal: 2000 },
    });
  });

  test('excludes a part-logged day from the average', async () => {
    const { weight, logKcal } = await createFixture();
    await logKcal('2027-01-04', 1830);
    await logKcal('2027-01-05', 380);
    await logKcal('2027-01-06', 2380);
    expect((await weight.loadProgress('7d')).averageIntake.eaten.kcal).toBe(2105);
  });

  test.each([
    [[true], 1530],
    [[true, false], 2105],
  ])('after the confirmations %j of a low day, averages %d kcal', async (values, expectedKcal) => {
    const { diary, weight, logKcal } = await createFixture();
    await logKcal('2027-01-04', 1830);
    await logKcal('2027-01-05', 380);
    await logKcal('2027-01-06', 2380);
    for (const isComplete of values) await diary.setDayComplete('2027-01-05', isComplete);
    expect((await weight.loadProgress('7d')).averageIntake.eaten.kcal).toBe(expectedKcal);
  });

  test('has no average to compare with the target for days of 400 kcal', async () => {
    const { weight, logKcal } = await createFixture();
    for (const date of daysFrom('2027-01-04', 3)) await logKcal(date, 400);
    expect((await weight.loadProgress('7d')).averageIntake).toBeNull();
  });

  test('compares each day with the target that applied on it', async () => {
    const { weight, profile, clock, logKcal } = await createFixture();
    for (const date of daysFrom('2027-01-06', 3)) await logKcal(date, 2100);
    clock.advance(DAY_MS);
    await profile.update({ kcalTarget: 2000 });
    clock.advance(DAY_MS);

    const { pastIntake } = await weight.loadProgress('7d');
    expect(pastIntake.map(({ target }) => target.kcal)).toEqual([2226, 2226, 2000]);
  });

  test('sums both targets in a bucket that spans a target change', async () => {
    const { weight, profile, clock, logKcal } = await createFixture();
    for (const date of daysFrom(TODAY, 3)) await logKcal(date, 2100);
    clock.advance(DAY_MS);
    await profile.update({ kcalTarget: 2000 });
    clock.advance(100 * DAY_MS);

    expect((await weight.loadProgress('all')).pastIntake).toMatchObject([
      { bucketIndex: 0, dayCount: 2, eaten: { kcal: 4200 }, target: { kcal: 2226 + 2000 } },
      { bucketIndex: 1, dayCount: 1, eaten: { kcal: 2100 }, target: { kcal: 2000 } },
    ]);
  });
});
