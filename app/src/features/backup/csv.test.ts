import { daysFrom } from '@mesura/core/days';
import { importText } from '../../../../tests/support/importText';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { serializeCsv } from './csv';
import { PINEAPPLE, TODAY_LUNCH } from './testing/populateAllTables';
import { readExportText } from './testing/readExportText';

test('the diary CSV quotes names and leaves an unknown macro blank', async () => {
  const { runtime } = await openTestRuntime();
  await runtime.diary.log({ ...TODAY_LUNCH, source: 'manual', items: [PINEAPPLE] });
  expect((await readExportText(runtime.backup, 'diary')).split('\r\n')).toEqual([
    '\uFEFFDate,Meal,Dish,Food,Amount (g),kcal,Protein (g),Carbs (g),Fat (g),Time',
    '2027-01-07,Lunch,,"Piña, ""light""",150,75,0.75,19.65,,14:20',
  ]);
});

test.each([
  ['the time that the user set', { ...TODAY_LUNCH, time: '13:05' }, '13:05'],
  ['no time for a food logged on a later day', { ...TODAY_LUNCH, date: '2027-01-05' }, ''],
])('the diary CSV has %s', async (_name, placement, expectedTime) => {
  const { runtime } = await openTestRuntime();
  await runtime.diary.log({ ...placement, source: 'manual', items: [PINEAPPLE] });
  const csv = await readExportText(runtime.backup, 'diary');
  expect(csv.split(',').at(-1)).toBe(expectedTime);
});

test('the diary CSV keeps every row in order across batches', async () => {
  const { runtime } = await openTestRuntime();
  const dates = daysFrom('2025-01-01', 350).flatMap((date) => [date, date, date]);
  const lines = dates.map((date) => `${date},Soup,90`).reverse();
  await importText(runtime, ['Date,Food,kcal', ...lines].join('\n'));
  const [, ...rows] = (await readExportText(runtime.backup, 'diary')).split('\r\n');
  expect(rows.map((row) => row.split(',')[0])).toEqual(dates);
});

test("the weight CSV has both units and headers in the user's language", async () => {
  const { runtime } = await openTestRuntime({ person: { language: 'es' } });
  await runtime.weight.record({ kg: 80 });
  expect(await readExportText(runtime.backup, 'weights')).toBe(
    '\uFEFFFecha,kg,lb\r\n2027-01-07,80,176.37',
  );
});

test.each([
  '=1+1',
  '+1',
  '-1',
  '@SUM(A1)',
  '\t=1',
  '  =1',
  'Rice;=1+1',
  'Rice\n=1',
  'Rice;"=1"',
  '＝1',
])('no delimiter turns %j into a formula cell', (name) => {
  const cells = serializeCsv([[name]]).split(/[,;\t\r\n]/);
  expect(cells.filter((cell) => /^[ "]*[=+\-@＝]/.test(cell))).toEqual([]);
});
