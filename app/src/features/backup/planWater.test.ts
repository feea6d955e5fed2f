import { convertFromMl, convertToMl } from '@mesura/core/water/volume';
import { importText, previewText } from '../../../../tests/support/importText';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { readExportText } from './testing/readExportText';

const TODAY = '2027-01-07';

let runtime, csv, json;
beforeEach(async () => {
  ({ runtime } = await openTestRuntime());
  for (const date of ['2027-01-06', TODAY, TODAY]) {
    await runtime.water.addEntry({ date, ml: convertToMl('flOz', 8) });
  }
  csv = await readExportText(runtime.backup, 'water');
  json = await readExportText(runtime.backup, 'everything');
});

const readTotalFlOz = async () =>
  convertFromMl('flOz', await runtime.water.readTotalMl({ from: '2027-01-01', to: TODAY }));

test('the CSV has both units, and no time for an entry logged on a later day', () => {
  expect(csv.split('\r\n')).toEqual([
    '\uFEFFDate,Time,Water (ml),Water (fl oz)',
    '2027-01-06,,236.59,8',
    '2027-01-07,14:20,236.59,8',
    '2027-01-07,14:20,236.59,8',
  ]);
});

test('the preview of a CSV counts its stored entries as duplicates', async () => {
  expect(await previewText(runtime, `${csv}\r\n2027-01-07,15:00,236.59,8`)).toMatchObject({
    added: [{ kind: 'waterEntries', count: 1 }],
    skipped: [{ cause: 'duplicate', count: 3 }],
  });
});

test.each([
  ['csv', 'csv'],
  ['csv', 'json'],
  ['json', 'csv'],
  ['json', 'json'],
])('importing the %s and then the %s stores each entry once', async (...formats) => {
  await runtime.backup.wipe();
  for (const format of formats) await importText(runtime, { csv, json }[format]);
  expect(await readTotalFlOz()).toBe(24);
});

test('an export file does not restore a removed entry', async () => {
  const [entry] = await runtime.water.readEntries(TODAY);
  await runtime.water.removeEntry(entry.id);
  await importText(runtime, json);
  expect(await readTotalFlOz()).toBe(16);
});

test.each([
  ['Fecha;Hora;Agua (ml);Agua (fl oz)\n25/12/2026;9:00;236,59;8', 236.59],
  ['Date,Water (fl oz)\n2026-12-25,10', 295.735],
  ['Date,Energy (kcal),Water (g)\n2026-12-25,2000,1800', 0],
  ['Date,Weight (kg),Water (l)\n2026-12-25,80,2.5', 0],
])('%j imports %d ml', async (text, expectedMl) => {
  await importText(runtime, text);
  const totalMl = await runtime.water.readTotalMl({ from: '2026-12-25', to: '2026-12-25' });
  expect(totalMl).toBeCloseTo(expectedMl, 2);
});
