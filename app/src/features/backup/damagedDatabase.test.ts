import { daysFrom } from '@mesura/core/days';
import { chatMessages } from '@/db/schema/chat';
import { importText } from '../../../../tests/support/importText';
import { openTestRuntime } from '../../../../tests/support/runtime';
import {
  getStatementCount,
  zeroIndexRootPage,
  zeroPagesContaining,
} from '../../../../tests/support/sqliteInMemory';
import { readExportText } from './testing/readExportText';

const ENTRY_COUNT = 300;
/** An entry takes over 100 bytes of a 4,096-byte page. */
const MAX_ENTRIES_PER_PAGE = 40;

/** Reads the chunks before the share sheet would open, as the real port does. */
async function shareFile({ chunks }) {
  for await (const chunk of chunks) expect(chunk).not.toBe('');
}

async function openDamagedRuntime(damagedIndex = 150) {
  const { runtime } = await openTestRuntime({ services: { files: { share: shareFile } } });
  const lines = daysFrom('2026-01-01', ENTRY_COUNT).map(
    (date, index) => `${date},Soup ${index}.,90`,
  );
  await importText(runtime, ['Date,Food,kcal', ...lines].join('\n'));
  await zeroPagesContaining('mesura.db', `Soup ${damagedIndex}.`);
  return runtime;
}

test.each([0, 150, ENTRY_COUNT - 1])(
  'an export loses only the damaged page of entry %d',
  async (index) => {
    const { backup } = await openDamagedRuntime(index);
    const file = JSON.parse(await readExportText(backup, 'everything'));
    expect(file.foodEntries.length).toBeGreaterThan(ENTRY_COUNT - MAX_ENTRIES_PER_PAGE);
  },
);

test('an export skips a damaged last page in a bounded number of statements', async () => {
  const { backup } = await openDamagedRuntime(ENTRY_COUNT - 1);
  const initialCount = getStatementCount();
  await readExportText(backup, 'everything');
  expect(getStatementCount() - initialCount).toBeLessThan(200);
});

const LONG_TEXT = `${'#'.repeat(5000)} last word`;

test.each([
  ['JSON', { conflicts: { diet: 'vegan', allergens: [], avoidedFoods: [LONG_TEXT] } }],
  ['text', { text: LONG_TEXT }],
])('an export skips only the row whose %s ends on a damaged overflow page', async (_, values) => {
  const { runtime } = await openTestRuntime();
  const message = { thread: 'coach', role: 'user', text: 'Hi', status: 'sent', createdAt: 0 };
  await runtime.db.write((sql) =>
    sql.insert(chatMessages).values([
      { ...message, id: 'before' },
      { ...message, id: 'damaged', ...values },
      { ...message, id: 'after' },
    ]),
  );
  await zeroPagesContaining('mesura.db', 'last word');
  const file = JSON.parse(await readExportText(runtime.backup, 'everything'));
  expect(file.chatMessages.map(({ id }) => id)).toEqual(['before', 'after']);
});

test('an export reports the damaged section before it is shared', async () => {
  const { backup } = await openDamagedRuntime();
  const confirmPartialExport = jest.fn();
  await backup.shareExport('everything', confirmPartialExport);
  expect(confirmPartialExport).toHaveBeenCalledWith(['foodEntries']);
});

test('a declined partial export is not shared', async () => {
  const { backup } = await openDamagedRuntime();
  expect(await backup.shareExport('everything', async () => false)).toBe(false);
});

test('an export without its damaged profile restores the entries', async () => {
  const { runtime } = await openTestRuntime();
  await importText(runtime, 'Date,Food,kcal\n2026-01-01,Soup,90');
  await zeroPagesContaining('mesura.db', runtime.profile.current().id);
  const text = await readExportText(runtime.backup, 'everything');
  const { runtime: newPhone } = await openTestRuntime({ person: null });
  await importText(newPhone, text);
  expect(await newPhone.diary.entriesOn('2026-01-01')).toHaveLength(1);
});

test('a wipe leaves a database that imports the salvaged export', async () => {
  const { backup } = await openDamagedRuntime();
  const text = await readExportText(backup, 'everything');
  await backup.wipe();
  await importText({ backup }, text);
  expect(await readExportText(backup, 'everything')).toBe(text);
});

test('a wipe also repairs damage that deleting the rows does not read', async () => {
  const { runtime } = await openTestRuntime();
  await zeroIndexRootPage('mesura.db', 'water_entries_date');
  await runtime.backup.wipe();
  const rows = await runtime.db.read((sql) => sql.values('PRAGMA integrity_check'));
  expect(rows).toEqual([['ok']]);
});
