import { parseExportFile } from '@mesura/core/backup/parseExportFile';
import { daysFrom } from '@mesura/core/days';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { zeroPagesContaining } from '../../../../tests/support/sqliteInMemory';

const ENTRY_COUNT = 300;
/** An entry takes over 100 bytes of a 4,096-byte page. */
const MAX_ENTRIES_PER_PAGE = 40;

async function openDamagedRuntime(damagedIndex = 150) {
  const { runtime } = await openTestRuntime();
  const lines = daysFrom('2026-01-01', ENTRY_COUNT).map(
    (date, index) => `${date},Soup ${index}.,90`,
  );
  const { source } = runtime.backup.parseImportText(['Date,Food,kcal', ...lines].join('\n'));
  await runtime.backup.importHistory(source.history);
  await zeroPagesContaining('mesura.db', `Soup ${damagedIndex}.`);
  return runtime;
}

test.each([0, 150, ENTRY_COUNT - 1])(
  'an export loses only the damaged page of entry %d',
  async (index) => {
    const { backup } = await openDamagedRuntime(index);
    const { file } = parseExportFile(await backup.buildExportText('everything'));
    expect(file.foodEntries.length).toBeGreaterThan(ENTRY_COUNT - MAX_ENTRIES_PER_PAGE);
  },
);

test('an export reports the damaged section before it is shared', async () => {
  const { backup } = await openDamagedRuntime();
  const confirmPartialExport = jest.fn();
  await backup.shareExport('everything', confirmPartialExport);
  expect(confirmPartialExport).toHaveBeenCalledWith(['foodEntries']);
});

test('a wipe leaves a database that imports the salvaged export', async () => {
  const { backup } = await openDamagedRuntime();
  const text = await backup.buildExportText('everything');
  await backup.wipe();
  await backup.importFile(parseExportFile(text).file);
  expect(await backup.buildExportText('everything')).toBe(text);
});
