import { exportRecords } from '@mesura/core/backup/exportFile';
import { parseExportFile } from '@mesura/core/backup/parseExportFile';
import { MAX_AVOIDED_FOODS, NO_RESTRICTIONS } from '@mesura/core/diet/restrictions';
import { sql as sqlExpression, getTableColumns, getTableName } from 'drizzle-orm';
import fc from 'fast-check';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { exportedTables, sectionNames } from './tables';
import { PINEAPPLE, populateAllTables, TODAY_LUNCH } from './testing/populateAllTables';

let exportText;

beforeAll(async () => {
  const { runtime } = await openTestRuntime();
  await populateAllTables(runtime);
  exportText = await runtime.backup.buildExportText('everything');
});

const importText = (runtime, text = exportText) =>
  runtime.backup.importFile(parseExportFile(text).file);
const readExport = async (runtime) =>
  JSON.parse(await runtime.backup.buildExportText('everything'));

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
    await importText(runtime);
    await importText(runtime);
    expect(await readExport(runtime)).toEqual(JSON.parse(exportText));
  });

  test("adds the file's entries to those on the phone", async () => {
    const { runtime } = await openTestRuntime();
    await runtime.diary.log({
      ...TODAY_LUNCH,
      source: 'manual',
      items: [{ ...PINEAPPLE, grams: 200 }],
    });
    await importText(runtime);
    expect((await runtime.diary.totalOn(TODAY_LUNCH.date)).kcal).toBe(175);
  });

  test("applies the file's targets to today", async () => {
    const { runtime } = await openTestRuntime({
      now: '2027-02-01T12:00:00Z',
      person: { kcalTarget: 1800 },
    });
    await importText(runtime);
    expect(runtime.profile.targetsOn('2027-02-01').kcal).toBe(2226);
  });

  test('does not reopen a fast that has ended since the export', async () => {
    const { runtime } = await openTestRuntime();
    await importText(runtime);
    await runtime.fasting.end();
    await importText(runtime);
    expect(runtime.fasting.store.getState().active).toBeNull();
  });

  test("skips a fast that overlaps one of the phone's", async () => {
    const { runtime } = await openTestRuntime();
    const deviceFast = await runtime.fasting.begin();
    await importText(runtime);
    const activeFasts = (await readExport(runtime)).fastSessions.filter(
      ({ state }) => state === 'active',
    );
    expect(activeFasts).toEqual([deviceFast]);
  });

  test('keeps an allergy that the file lacks', async () => {
    const { runtime } = await openTestRuntime();
    await runtime.coach.saveRestrictions({ diet: 'vegan', allergens: ['soy'], avoidedFoods: [] });
    await importText(runtime);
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
    await expect(importText(runtime)).rejects.toThrow();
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
        const parsed = parseExportFile(
          editExport((file) => {
            const columns = Object.keys(file[section][0]);
            file[section][0][columns[columnIndex % columns.length]] = value;
          }),
        );
        if (!parsed.ok) return expect(parsed.error.path).toContain(section);
        await runtime.backup.wipe();
        await runtime.backup.importFile(parsed.file);
        expect((await readExport(runtime))[section]).toHaveLength(parsed.file[section].length);
      }),
      { seed: 11, numRuns: 150 },
    );
  });
});

describe('validation', () => {
  test('accepts a reformatted file with a byte order mark', () => {
    const reformatted = JSON.stringify(JSON.parse(exportText), null, 2).replaceAll('\n', '\r\n');
    expect(parseExportFile(`\uFEFF${reformatted}\r\n`)).toEqual(parseExportFile(exportText));
  });

  test.each([
    ['a CSV', () => 'Date,kg\n2027-01-07,80', { kind: 'notAnExport' }],
    ['other JSON', () => '{"version":1}', { kind: 'notAnExport' }],
    ['a truncated export', () => exportText.slice(0, -20), { kind: 'malformedJson' }],
    ['a later version', () => editExport((file) => (file.version += 1)), { kind: 'newerVersion' }],
    [
      'negative grams',
      () => editExport((file) => (file.foodEntries[1].grams = -5)),
      { kind: 'invalidValue', path: 'foodEntries[1].grams' },
    ],
    [
      'two active fasts',
      () => editExport(({ fastSessions }) => fastSessions.push({ ...fastSessions[1], id: 'copy' })),
      { kind: 'invalidValue', path: 'fastSessions' },
    ],
  ])('rejects %s', (_, buildText, expectedError) => {
    expect(parseExportFile(buildText()).error).toEqual(expectedError);
  });

  test('rejects a timestamp in microseconds', () => {
    const text = editExport((file) => (file.weightEntries[0].loggedAt = 1_799_328_000_000_000));
    expect(parseExportFile(text).error).toEqual({
      kind: 'invalidValue',
      path: 'weightEntries[0].loggedAt',
    });
  });

  test('reads timestamps in seconds as the same instants', () => {
    const text = exportText.replace(/(At":\d{10})(\d{3})/g, '$1.$2');
    expect(text).not.toBe(exportText);
    expect(parseExportFile(text)).toEqual(parseExportFile(exportText));
  });

  test('accepts a fast from before 2000, which version 1.0.0 could store', () => {
    const startAt = Date.UTC(1999, 5, 1);
    const oldFast = { startAt, endAt: startAt + 1, state: 'broken' };
    const text = editExport((file) => Object.assign(file.fastSessions[0], oldFast));
    expect(parseExportFile(text).file.fastSessions[0]).toMatchObject(oldFast);
  });

  test.each(['2207-01-07', '1207-01-07'])(
    'imports an entry dated %s, which version 1.0.0 could store',
    async (date) => {
      const { runtime } = await openTestRuntime();
      await importText(
        runtime,
        editExport((file) => (file.foodEntries[0].date = date)),
      );
      expect(await runtime.diary.entriesOn(date)).toHaveLength(1);
    },
  );

  test('rejects an oversized file without reading it', async () => {
    const pickedFile = {
      sizeBytes: 101 * 1024 * 1024,
      readChunks() {
        throw new Error('Unexpected read');
      },
    };
    const { runtime } = await openTestRuntime({
      services: { files: { pick: async () => pickedFile } },
    });
    expect((await runtime.backup.pickImportFile()).error).toEqual({ kind: 'tooLarge' });
  });
});
