import { sql } from 'drizzle-orm';
import { createMemoryStorage, openTestRuntime } from '../../../tests/support/runtime';
import { createErrorLog, MAX_ENTRY_COUNT } from './createErrorLog';
import { logError } from './logError';

const ERROR = new TypeError('Failed');
const listSources = (log) => log.read().map(({ source }) => source);

test('an entry is readable after a restart', () => {
  const storage = createMemoryStorage();
  createErrorLog(storage, Date).record('first', ERROR);
  expect(listSources(createErrorLog(storage, Date))).toEqual(['first']);
});

test('a repeated error is counted in one entry, which becomes the newest', () => {
  const log = createErrorLog(createMemoryStorage(), Date);
  for (const source of ['repeated', 'other', 'repeated']) log.record(source, ERROR);
  expect(log.read()).toMatchObject([
    { source: 'repeated', count: 2 },
    { source: 'other', count: 1 },
  ]);
});

test('a full log drops its oldest entry', () => {
  const log = createErrorLog(createMemoryStorage(), Date);
  const sources = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) => `source${index}`);
  for (const source of sources) log.record(source, ERROR);
  expect(listSources(log)).toEqual(sources.slice(1).reverse());
});

test.each(['[{"sour', '{}'])('recording continues after the corrupt content %j', (text) => {
  const log = createErrorLog(createMemoryStorage(text), Date);
  log.record('first', ERROR);
  expect(listSources(log)).toEqual(['first', 'errorLog.read']);
});

test('entries stay in memory when the storage cannot be written', () => {
  const storage = createMemoryStorage();
  storage.write = () => {
    throw new Error('No space left on device');
  };
  const log = createErrorLog(storage, Date);
  log.record('first', ERROR);
  expect(listSources(log)).toEqual(['errorLog.write', 'first']);
});

test('a failed query is logged with its reason and without its parameters', async () => {
  const { runtime } = await openTestRuntime();
  await runtime.db
    .write((db) => db.run(sql`INSERT INTO food_entries (name) VALUES (${'Lasagna'})`))
    .catch((error) => logError('test', error));
  const text = JSON.stringify(runtime.services.errorLog.read());
  expect(text).toContain('NOT NULL constraint failed');
  expect(text).not.toContain('Lasagna');
});

test('a wipe clears the log', async () => {
  const { runtime } = await openTestRuntime();
  logError('test', ERROR);
  await runtime.backup.wipe();
  expect(runtime.services.errorLog.read()).toEqual([]);
});
