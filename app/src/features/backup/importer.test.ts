import { listRecentFoods } from '@mesura/core/diary/recents';
import { readUnsyncedFoodEntries, readUnsyncedWeightEntries } from '@/features/health/sampleQueue';
import { importText, parseText, previewText } from '../../../../tests/support/importText';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { exportedTables } from './tables';
import { PINEAPPLE, populateAllTables, TODAY_LUNCH } from './testing/populateAllTables';
import { readExportText } from './testing/readExportText';

const DATE = '2027-01-05';
const FOODS_CSV = `Date,Meal,Food,Calories\n${DATE},Lunch,Taco,200\n${DATE},Lunch,Taco,200`;
const TOTALS_CSV = `Date,Calories,Weight (kg)\n${DATE},1900,81.5`;
const FASTS_CSV = `Date,Start,End,Hours\n${DATE},20:00,12:30,16`;

const exportAll = ({ backup }) => readExportText(backup, 'everything');
const readKcal = async ({ diary }, date = DATE) => (await diary.totalOn(date)).kcal;

async function openWithImports(...texts) {
  const { runtime } = await openTestRuntime();
  for (const text of texts) await importText(runtime, text);
  return runtime;
}

describe("another app's history", () => {
  test('keeps identical rows as separate entries', async () => {
    expect(await readKcal(await openWithImports(FOODS_CSV))).toBe(400);
  });

  test.each([FOODS_CSV, TOTALS_CSV, FASTS_CSV])(
    'is skipped as duplicate the second time (%#)',
    async (text) => {
      expect(await previewText(await openWithImports(text), text)).toMatchObject({
        added: [],
        changed: [],
        skipped: [{ cause: 'duplicate' }],
      });
    },
  );

  test.each([
    ['before', [TOTALS_CSV, FOODS_CSV]],
    ['after', [FOODS_CSV, TOTALS_CSV]],
  ])("ignores a day's total that is imported %s its foods", async (_, texts) => {
    expect(await readKcal(await openWithImports(...texts))).toBe(400);
  });

  test('offers its foods, but not its totals, for logging again', async () => {
    const { diary } = await openWithImports(FOODS_CSV, 'Date,Calories\n2027-01-04,1800');
    const foods = listRecentFoods({ rows: await diary.recentRows(), ownFoods: [] });
    expect(foods.map(({ name }) => name)).toEqual(['Taco']);
  });

  test('is not queued for the health store, even after a move to a new phone', async () => {
    const oldPhone = await openWithImports(TOTALS_CSV, FOODS_CSV, FASTS_CSV);
    for (const { db } of [oldPhone, await openWithImports(await exportAll(oldPhone))]) {
      expect(await db.read((sql) => readUnsyncedFoodEntries(sql, DATE))).toEqual([]);
      expect(await db.read((sql) => readUnsyncedWeightEntries(sql, DATE))).toEqual([]);
    }
  });

  test('asks each open question in turn', async () => {
    const runtime = await openWithImports();
    const orderQuestion = await parseText(runtime, 'Date,Weight\n05/01/2027,80');
    const unitQuestion = await orderQuestion.applyAnswer({ dateOrder: 'dmy' });
    await runtime.backup.applyImport((await unitQuestion.applyAnswer({ weightUnit: 'kg' })).source);
    expect(await runtime.weight.findEntry(DATE)).toMatchObject({ kg: 80 });
  });

  test('lists only the first skipped rows, and counts all', async () => {
    const text = `Date,Calories${'\nnever,100'.repeat(20)}`;
    expect((await previewText(await openWithImports(), text)).skipped).toEqual([
      { cause: 'invalidDate', count: 20, rows: [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14] },
    ]);
  });
});

describe.each(['en', 'es'])("Mesura's CSVs in %s", (language) => {
  async function exportCsv(kind) {
    const { runtime } = await openTestRuntime({ person: { language } });
    await populateAllTables(runtime);
    return { runtime, text: await readExportText(runtime.backup, kind) };
  }

  test.each(['diary', 'weights'])('%s survives a round trip', async (kind) => {
    const { text } = await exportCsv(kind);
    const { runtime } = await openTestRuntime({ person: { language } });
    await importText(runtime, text);
    expect(await readExportText(runtime.backup, kind)).toBe(text);
  });

  test.each(['diary', 'weights'])('%s adds nothing to the phone that wrote it', async (kind) => {
    const { runtime, text } = await exportCsv(kind);
    expect(await previewText(runtime, text)).toMatchObject({ added: [], changed: [] });
  });
});

describe('an export file', () => {
  async function deleteAfterExport(section) {
    const runtime = await openWithImports();
    await populateAllTables(runtime);
    const text = await exportAll(runtime);
    await runtime.db.write((sql) => sql.delete(exportedTables[section]));
    return { runtime, text };
  }

  test.each([
    'foodEntries',
    'foods',
    'favoriteFoods',
    'weightEntries',
    'unconfirmedReadings',
    'fastSessions',
    'pantryItems',
    'coachNotes',
    'chatMessages',
  ])('does not bring back deleted %s', async (section) => {
    const { runtime, text } = await deleteAfterExport(section);
    await importText(runtime, text);
    expect(JSON.parse(await exportAll(runtime))[section]).toEqual([]);
  });

  test('brings back deleted entries on request', async () => {
    const { runtime, text } = await deleteAfterExport('foodEntries');
    await importText(runtime, text, { restoreDeleted: true });
    expect(await readKcal(runtime, TODAY_LUNCH.date)).toBe(75);
  });

  test('lists a food that was corrected later as a change', async () => {
    const runtime = await openWithImports();
    await runtime.diary.logOwnFood(PINEAPPLE, TODAY_LUNCH);
    const file = JSON.parse(await exportAll(runtime));
    Object.assign(file.foods[0], { kcalPer100g: 60, lastUsedAt: runtime.clock.now() + 1 });
    expect((await previewText(runtime, JSON.stringify(file))).changed).toEqual([
      { kind: 'foods', count: 1 },
    ]);
  });
});

describe('a weigh-in on a day that has one', () => {
  async function importOverWeight(msAfterOnboarding, choices) {
    const runtime = await openWithImports();
    const loggedAt = runtime.profile.current().createdAt + msAfterOnboarding;
    await runtime.weight.record({ date: DATE, kg: 70, loggedAt });
    await importText(runtime, TOTALS_CSV, choices);
    return (await runtime.weight.findEntry(DATE)).kg;
  }

  test('replaces the weight from Onboarding', async () => {
    expect(await importOverWeight(-20)).toBe(81.5);
  });

  test('keeps a weight that was logged later', async () => {
    expect(await importOverWeight(5000)).toBe(70);
  });

  test('replaces a later weight on request', async () => {
    expect(await importOverWeight(5000, { overwriteConflicts: true })).toBe(81.5);
  });
});
