import { daysFrom } from '@mesura/core/days';
import { importBatches } from '@/db/schema/imports';
import { createPickedFile, importText, parseText } from '../../../../tests/support/importText';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { populateAllTables } from './testing/populateAllTables';
import { readExportText } from './testing/readExportText';

const OVERSIZED_BYTES = 101 * 2 ** 20;

let exportText;
let runtime;
let restart;

beforeAll(async () => {
  const oldPhone = await openTestRuntime();
  await populateAllTables(oldPhone.runtime);
  exportText = await readExportText(oldPhone.runtime.backup, 'everything');
});

beforeEach(async () => {
  ({ runtime, restart } = await openTestRuntime({ person: null }));
});

const countStagedBatches = ({ db }) => db.read((sql) => sql.$count(importBatches));
const readError = async (text) => (await parseText(runtime, text)).error;

function editExport(applyEdit) {
  const file = JSON.parse(exportText);
  applyEdit(file);
  return JSON.stringify(file);
}

async function importAndExport(text, chunkLength) {
  await runtime.backup.applyImport((await parseText(runtime, text, chunkLength)).source);
  return JSON.parse(await readExportText(runtime.backup, 'everything'));
}

describe('streaming', () => {
  test.each([1, 700])('reads chunks of %d characters', async (chunkLength) => {
    expect(await importAndExport(exportText, chunkLength)).toEqual(JSON.parse(exportText));
  });

  test('accepts the keys in reverse order', async () => {
    const reversed = Object.fromEntries(Object.entries(JSON.parse(exportText)).reverse());
    expect(await importAndExport(JSON.stringify(reversed), 700)).toEqual(JSON.parse(exportText));
  });

  test('restores a table of several batches', async () => {
    const text = editExport((file) => {
      const [entry] = file.foodEntries;
      file.foodEntries = daysFrom('2020-01-01', 1001).map((date) => ({ ...entry, id: date, date }));
    });
    expect(await importAndExport(text, 100_000)).toEqual(JSON.parse(text));
  });

  test('accepts an export file over the limit for other formats', async () => {
    const pickedFile = { ...createPickedFile(exportText, 5), sizeBytes: OVERSIZED_BYTES };
    expect((await runtime.backup.parseImportFile(pickedFile)).status).toBe('parsed');
  });

  test('rejects an oversized file of another format without reading all of it', async () => {
    async function* readChunks() {
      yield 'x'.repeat(5 * 2 ** 20);
      throw new Error('Unexpected read');
    }
    const parsed = await runtime.backup.parseImportFile({ sizeBytes: OVERSIZED_BYTES, readChunks });
    expect(parsed.error).toEqual({ kind: 'tooLarge' });
  });
});

describe('a CSV that exceeds the text buffer', () => {
  const FILLER_ROWS = `2026-06-01,Tea,1,${'x'.repeat(100_000)}\n`.repeat(25);
  const buildCsv = (firstRow, lastRow) =>
    `Date,Food,Calories,Notes\n${firstRow}\n${FILLER_ROWS}${lastRow}`;
  const TACOS_CSV = buildCsv('2026-05-04,Taco,200', '2026-05-04,Taco,200');

  async function importCsv(text) {
    const pickedFile = { ...createPickedFile(text, 2 ** 18), sizeBytes: OVERSIZED_BYTES };
    await runtime.backup.applyImport((await runtime.backup.parseImportFile(pickedFile)).source);
  }

  test('keeps identical rows at its two ends as separate entries', async () => {
    await importCsv(TACOS_CSV);
    expect(await runtime.diary.totalsBetween('2026-01-01', '2026-12-31')).toMatchObject([
      { kcal: 400 },
      { kcal: 25 },
    ]);
  });

  test('takes the date order from its last row', async () => {
    await importCsv(buildCsv('04/05/2026,Taco,200', '13/05/2026,Taco,300'));
    expect(await runtime.diary.totalOn('2026-05-04')).toMatchObject({ kcal: 200 });
  });

  test('leaves nothing staged after the import', async () => {
    await importCsv(TACOS_CSV);
    expect(await countStagedBatches(runtime)).toBe(0);
  });
});

describe('staged records', () => {
  test('are deleted by the import', async () => {
    await importText(runtime, exportText);
    expect(await countStagedBatches(runtime)).toBe(0);
  });

  test('are deleted when the file is refused', async () => {
    await parseText(runtime, exportText.slice(0, -20));
    expect(await countStagedBatches(runtime)).toBe(0);
  });

  test('are deleted when a read fails', async () => {
    async function* readChunks() {
      yield exportText.slice(0, -20);
      throw new Error('Read failed');
    }
    await expect(runtime.backup.parseImportFile({ sizeBytes: 1, readChunks })).rejects.toThrow();
    expect(await countStagedBatches(runtime)).toBe(0);
  });

  test('are deleted at the next launch', async () => {
    await parseText(runtime, exportText);
    const relaunched = await restart();
    relaunched.backup.start();
    expect(await countStagedBatches(relaunched)).toBe(0);
  });

  test.each([
    ['an export file', () => exportText],
    ['a CSV', () => 'Date,Calories\n2026-05-04,200'],
  ])('of %s cannot be imported after they are discarded', async (_, getText) => {
    const { source } = await parseText(runtime, getText());
    await runtime.backup.discardImport();
    await expect(runtime.backup.applyImport(source)).rejects.toThrow('has been deleted');
  });
});

describe('validation', () => {
  test('accepts a reformatted file with a byte order mark', async () => {
    const reformatted = JSON.stringify(JSON.parse(exportText), null, 2).replaceAll('\n', '\r\n');
    expect(await importAndExport(`\uFEFF${reformatted}\r\n`)).toEqual(JSON.parse(exportText));
  });

  test.each([
    ['a CSV', () => 'Date,Steps\n2027-01-07,80', { kind: 'notAnExport' }],
    ['other JSON', () => '{"version":1}', { kind: 'notAnExport' }],
    ['a truncated export', () => exportText.slice(0, -20), { kind: 'malformedJson' }],
    ['text after the export', () => `${exportText}{`, { kind: 'malformedJson' }],
    [
      'a missing section',
      () => editExport((file) => delete file.foodEntries),
      { kind: 'invalidValue', path: 'foodEntries' },
    ],
    [
      'an object in place of a section',
      () => editExport((file) => (file.foodEntries = { ...file.foodEntries })),
      { kind: 'invalidValue', path: 'foodEntries' },
    ],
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
  ])('rejects %s', async (_, buildText, expectedError) => {
    expect(await readError(buildText())).toEqual(expectedError);
  });

  test('rejects a timestamp in microseconds', async () => {
    const text = editExport((file) => (file.weightEntries[0].loggedAt = 1_799_328_000_000_000));
    expect(await readError(text)).toEqual({
      kind: 'invalidValue',
      path: 'weightEntries[0].loggedAt',
    });
  });

  test('reads timestamps in seconds as the same instants', async () => {
    const text = exportText.replace(/(At":\d{10})(\d{3})/g, '$1.$2');
    expect(text).not.toBe(exportText);
    expect(await importAndExport(text)).toEqual(JSON.parse(exportText));
  });

  test('accepts a fast from before 2000, which version 1.0.0 could store', async () => {
    const startAt = Date.UTC(1999, 5, 1);
    const oldFast = { startAt, endAt: startAt + 1, state: 'broken' };
    const text = editExport((file) => Object.assign(file.fastSessions[0], oldFast));
    expect((await importAndExport(text)).fastSessions[0]).toMatchObject(oldFast);
  });

  test.each(['2207-01-07', '1207-01-07'])(
    'imports an entry dated %s, which version 1.0.0 could store',
    async (date) => {
      await importText(
        runtime,
        editExport((file) => (file.foodEntries[0].date = date)),
      );
      expect(await runtime.diary.entriesOn(date)).toHaveLength(1);
    },
  );
});
