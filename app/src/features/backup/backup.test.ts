import { exportRecords } from '@mesura/core/backup/exportFile';
import { MAX_AVOIDED_FOODS, NO_RESTRICTIONS } from '@mesura/core/diet/restrictions';
import { sql as sqlExpression, getTableColumns, getTableName } from 'drizzle-orm';
import fc from 'fast-check';
import { importText, parseText } from '../../../../tests/support/importText';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { exportedTables, sectionNames } from './tables';
import { PINEAPPLE, populateAllTables, TODAY_LUNCH } from './testing/populateAllTables';
import { readExportText } from './testing/readExportText';

let exportText;

beforeAll(async () => {
  const { runtime } = await openTestRuntime();
  await populateAllTables(runtime);
  exportText = await readExportText(runtime.backup, 'everything');
});

const readExport = async (runtime) =>
  JSON.parse(await readExportText(runtime.backup, 'everything'));

function editExport(applyEdit) {
  const file = JSON.parse(exportText);
  applyEdit(file);
  return JSON.stringify(file);
}

describe('export', () => {
  test.each(sectionNames)('includes %s', (name) => {
    expect(JSON.parse(exportText)[name]).not.toHaveLength(0);
  });

  test('omits only derived and device-specific tables', async () => {
    const { runtime } = await openTestRuntime();
    const rows = await runtime.db.read((sql) =>
      sql.values(sqlExpression`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`),
    );
    const exportedNames = ['profiles', ...Object.values(exportedTables).map(getTableName)];
    expect(rows.flat().filter((name) => !exportedNames.includes(name))).toEqual([
      'ai_notifications',
      'day_totals',
      'health_cursors',
      'health_readings',
      'health_samples',
      'health_weight_imports',
      'import_batches',
      'onboarding_drafts',
      'scan_drafts',
      'tombstones',
      'usage',
    ]);
  });

  test('omits only device-specific columns', () => {
    const omittedColumns = sectionNames.flatMap((name) =>
      Object.keys(getTableColumns(exportedTables[name])).filter(
        (column) => !(column in exportRecords.shape[name].element.shape),
      ),
    );
    expect(omittedColumns).toEqual(['syncedToHealth', 'requestBody']);
  });
});

describe('import', () => {
  test('restores the same data after a wipe', async () => {
    const { runtime } = await openTestRuntime();
    await populateAllTables(runtime);
    const expectedFile = await readExport(runtime);
    await runtime.backup.wipe();
    await importText(runtime, JSON.stringify(expectedFile));
    expect(await readExport(runtime)).toEqual(expectedFile);
  });

  test('creates no duplicates when run twice on a new phone', async () => {
    const { runtime } = await openTestRuntime({ person: null });
    await importText(runtime, exportText);
    await importText(runtime, exportText);
    expect(await readExport(runtime)).toEqual(JSON.parse(exportText));
  });

  test("adds the file's entries to those on the phone", async () => {
    const { runtime } = await openTestRuntime();
    await runtime.diary.log({
      ...TODAY_LUNCH,
      source: 'manual',
      items: [{ ...PINEAPPLE, grams: 200 }],
    });
    await importText(runtime, exportText);
    expect((await runtime.diary.totalOn(TODAY_LUNCH.date)).kcal).toBe(175);
  });

  test("applies the file's targets to today", async () => {
    const { runtime } = await openTestRuntime({
      now: '2027-02-01T12:00:00Z',
      person: { kcalTarget: 1800 },
    });
    await importText(runtime, exportText);
    expect(runtime.profile.targetsOn('2027-02-01').kcal).toBe(2226);
  });

  test('does not reopen a fast that has ended since the export', async () => {
    const { runtime } = await openTestRuntime();
    await importText(runtime, exportText);
    await runtime.fasting.end();
    await importText(runtime, exportText);
    expect(runtime.fasting.store.getState().active).toBeNull();
  });

  test("skips a fast that overlaps one of the phone's", async () => {
    const { runtime } = await openTestRuntime();
    const deviceFast = await runtime.fasting.begin();
    await importText(runtime, exportText);
    const activeFasts = (await readExport(runtime)).fastSessions.filter(
      ({ state }) => state === 'active',
    );
    expect(activeFasts).toEqual([deviceFast]);
  });

  test('keeps an allergy that the file lacks', async () => {
    const { runtime } = await openTestRuntime();
    await runtime.coach.saveRestrictions({ diet: 'vegan', allergens: ['soy'], avoidedFoods: [] });
    await importText(runtime, exportText);
    expect((await runtime.coach.readRestrictions()).allergens).toEqual(['soy', 'peanut']);
  });

  test("applies the file's diet when the device has none", async () => {
    const { runtime } = await openTestRuntime();
    await runtime.coach.saveRestrictions(NO_RESTRICTIONS);
    await importText(
      runtime,
      editExport((file) => (file.dietaryRestrictions[0].diet = 'vegan')),
    );
    expect((await runtime.coach.readRestrictions()).diet).toBe('vegan');
  });

  test('adds avoided foods to a list that is already full', async () => {
    const { runtime } = await openTestRuntime();
    const avoidedFoods = Array.from({ length: MAX_AVOIDED_FOODS }, (_, index) => `food ${index}`);
    await runtime.coach.saveRestrictions({ ...NO_RESTRICTIONS, avoidedFoods });
    await importText(
      runtime,
      editExport((file) => file.dietaryRestrictions[0].avoidedFoods.push('mango')),
    );
    expect((await runtime.coach.readRestrictions()).avoidedFoods).toEqual([
      ...avoidedFoods,
      'kiwi',
      'mango',
    ]);
  });

  test('ignores isPro, authUid and healthSync in the file', async () => {
    const { runtime } = await openTestRuntime({ person: null });
    await importText(
      runtime,
      editExport(({ profile }) =>
        Object.assign(profile, { isPro: true, authUid: 'other', healthSync: true }),
      ),
    );
    expect(runtime.profile.current()).toMatchObject({
      isPro: false,
      authUid: null,
      healthSync: false,
    });
  });

  test('changes nothing when a write fails partway', async () => {
    const { runtime } = await openTestRuntime({ person: { birthYear: 1975 } });
    const expectedFile = await readExport(runtime);
    await runtime.db.write((sql) =>
      sql.run(
        sqlExpression`CREATE TRIGGER fail_insert BEFORE INSERT ON quiet_hours BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
      ),
    );
    await expect(importText(runtime, exportText)).rejects.toThrow();
    expect(await readExport(runtime)).toEqual(expectedFile);
  });

  test('either rejects or fully imports a file with one corrupted value', async () => {
    const { runtime } = await openTestRuntime();
    const corruption = fc.record({
      section: fc.constantFrom(...sectionNames),
      columnIndex: fc.nat(),
      value: fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.integer(), fc.string({ unit: 'binary' })),
    });
    await fc.assert(
      fc.asyncProperty(corruption, async ({ section, columnIndex, value }) => {
        const text = editExport((file) => {
          const columns = Object.keys(file[section][0]);
          file[section][0][columns[columnIndex % columns.length]] = value;
        });
        await runtime.backup.wipe();
        const { error, source } = await parseText(runtime, text);
        if (error) return expect(error.path).toContain(section);
        await runtime.backup.applyImport(source);
        expect((await readExport(runtime))[section]).toHaveLength(JSON.parse(text)[section].length);
      }),
      { seed: 11, numRuns: 150 },
    );
  });
});
