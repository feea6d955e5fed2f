import { addDays, DAY_MS, daysFrom } from '@mesura/core/days';
import { resolveWaterSettings } from '@mesura/core/water/settings';
import { convertFromMl, convertToMl } from '@mesura/core/water/volume';
import { insertMissingRows } from '@/db/insertMissingRows';
import { waterEntries } from '@/db/schema/water';
import { openTestRuntime } from '../../../../tests/support/runtime';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';

let runtime, clock, water;
beforeEach(async () => {
  ({ runtime, clock } = await openTestRuntime());
  ({ water } = runtime);
});

describe('entries', () => {
  test('concurrent additions are all stored, and each reports the running total', async () => {
    const results = await Promise.all(
      [1, 2, 3].map(() => water.addEntry({ date: TODAY, ml: 250 })),
    );
    expect(results.map(({ dayTotalMl }) => dayTotalMl)).toEqual([250, 500, 750]);
  });

  test('a removed entry is restored with its id and time', async () => {
    await water.addEntry({ date: YESTERDAY, ml: 330 });
    const [entry] = await water.readEntries(YESTERDAY);
    await water.removeEntry(entry.id);
    expect(await water.readEntries(YESTERDAY)).toEqual([]);
    clock.advance(1000);
    await water.addEntry(entry);
    expect(await water.readEntries(YESTERDAY)).toEqual([entry]);
  });

  test.each([
    { date: TODAY, ml: 0 },
    { date: TODAY, ml: NaN },
    { date: TODAY, ml: 3001 },
    { date: '2027-02-30', ml: 250 },
  ])('rejects %p', async (draft) => {
    await expect(water.addEntry(draft)).rejects.toThrow(RangeError);
  });
});

describe('settings', () => {
  const resolveSettings = (units) => resolveWaterSettings(water.store.getState(), units);

  test('the defaults follow the unit system', () => {
    expect(resolveSettings('metric')).toMatchObject({ unit: 'ml', goalMl: 2000, glassMl: 250 });
    expect(resolveSettings('imperial')).toMatchObject({
      unit: 'flOz',
      goalMl: convertToMl('flOz', 64),
      glassMl: convertToMl('flOz', 8),
    });
  });

  test('a glass size survives unit changes and a reload unchanged', async () => {
    await water.updateSettings({ unit: 'flOz', glassMl: convertToMl('flOz', 8) });
    await water.updateSettings({ unit: 'ml' });
    await water.updateSettings({ unit: 'flOz' });
    await water.load();
    const { unit, glassMl } = resolveSettings('metric');
    expect(convertFromMl(unit, glassMl)).toBe(8);
  });

  test('a wipe resets them', async () => {
    await water.updateSettings({ goalMl: 3000, isHidden: true });
    await runtime.backup.wipe();
    expect(resolveSettings('metric')).toMatchObject({ goalMl: 2000, isHidden: false });
  });
});

describe('progress', () => {
  test('the average leaves out today and days without water', async () => {
    await water.addEntry({ date: '2027-01-02', ml: 1000 });
    await water.addEntry({ date: YESTERDAY, ml: 1500 });
    await water.addEntry({ date: YESTERDAY, ml: 500 });
    await water.addEntry({ date: TODAY, ml: 250 });
    expect(await water.readProgress('7d')).toMatchObject({
      averageMl: 1500,
      dayCount: 2,
      pastBuckets: [
        { bucketIndex: 1, averageMl: 1000 },
        { bucketIndex: 5, averageMl: 2000 },
      ],
      todayBucket: { bucketIndex: 6, averageMl: 250 },
    });
  });

  test('ten years are aggregated into at most 90 buckets of daily averages', async () => {
    const rows = daysFrom(addDays(TODAY, -3650), 3650).flatMap((date) =>
      [500, 700].map((ml) => ({ id: `${date}-${ml}`, date, ml, loggedAt: 0 })),
    );
    await runtime.db.write((sql) => insertMissingRows(sql, waterEntries, rows));
    const { pastBuckets, dayCount, averageMl } = await water.readProgress('all');
    expect({ dayCount, averageMl }).toEqual({ dayCount: 3650, averageMl: 1200 });
    expect(pastBuckets.map(({ bucketIndex }) => bucketIndex)).toEqual([...Array(90).keys()]);
  });
});

describe("the coach's summary", () => {
  const buildSummary = () => runtime.coach.buildChatSummary();

  test("has today's total and the goal in the user's unit", async () => {
    await water.updateSettings({ unit: 'flOz' });
    await water.addEntry({ date: TODAY, ml: convertToMl('flOz', 16.9) });
    expect((await buildSummary()).water).toEqual({
      unit: 'fl oz',
      drunkToday: 16.9,
      dailyGoal: 64,
    });
  });

  test('has 0 on the day after the last entry', async () => {
    await water.addEntry({ date: YESTERDAY, ml: 250 });
    expect((await buildSummary()).water.drunkToday).toBe(0);
  });

  test('omits water after 14 days without an entry', async () => {
    await water.addEntry({ date: TODAY, ml: 250 });
    clock.advance(14 * DAY_MS);
    expect(await buildSummary()).not.toHaveProperty('water');
  });

  test('omits water while the tile is hidden', async () => {
    await water.addEntry({ date: TODAY, ml: 250 });
    await water.updateSettings({ isHidden: true });
    expect(await buildSummary()).not.toHaveProperty('water');
  });
});
