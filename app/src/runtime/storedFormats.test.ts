import { sql as statement } from 'drizzle-orm';
import { dayTotals } from '@/db/schema/diary';
import { readExportText } from '@/features/backup/testing/readExportText';
import { importText } from '../../../tests/support/importText';
import { openTestRuntime } from '../../../tests/support/runtime';
import { countDumpedRows, readFixture } from '../../../tests/support/storedFormats';

// Both fixtures were written by one phone on 7 January 2027.
const databaseDump = readFixture('phone-v1.sql');
const exportText = readFixture('export-v1.json');

async function openDatabaseFixture() {
  const { runtime } = await openTestRuntime({ person: null, databaseDump });
  return runtime;
}

async function importExportFixture() {
  const { runtime } = await openTestRuntime({ person: null });
  await importText(runtime, exportText);
  return runtime;
}

test.each(Object.entries(countDumpedRows(databaseDump)))(
  'the version 1 phone database keeps the rows of %s through the migrations',
  async (table, expectedCount) => {
    const { db } = await openDatabaseFixture();
    const rows = await db.read((sql) => sql.values(statement.raw(`SELECT 1 FROM ${table}`)));
    expect(rows).toHaveLength(expectedCount);
  },
);

describe.each([
  ['phone database', openDatabaseFixture],
  ['export file', importExportFixture],
])('the version 1 %s', (_format, openFixture) => {
  let runtime;
  beforeAll(async () => {
    runtime = await openFixture();
  });

  test('holds the targets', () => {
    expect(runtime.profile.current()).toMatchObject({ kcalTarget: 2226, proteinG: 153 });
  });

  test("holds each day's total", async () => {
    const totals = await runtime.db.read((sql) =>
      sql.select().from(dayTotals).orderBy(dayTotals.date),
    );
    expect(totals).toMatchObject([
      { date: '2027-01-06', kcal: 150 },
      { date: '2027-01-07', kcal: 75 },
    ]);
  });

  test('holds the weigh-in', async () => {
    expect(await runtime.weight.findEntry('2027-01-07')).toMatchObject({ kg: 84.3 });
  });

  test('holds the active fast', () => {
    expect(runtime.fasting.store.getState().active).toMatchObject({
      targetHours: 18,
      startAt: Date.parse('2027-01-07T13:20:00+01:00'),
    });
  });

  test('holds every exported record', async () => {
    const { version, ...expectedRecords } = JSON.parse(exportText);
    const currentExport = JSON.parse(await readExportText(runtime.backup, 'everything'));
    expect(currentExport).toMatchObject(expectedRecords);
  });
});
