import { openTestRuntime } from '../../../../tests/support/runtime';
import { mergeDiary } from './mergeDiary';
import { populateAllTables, TODAY_LUNCH } from './testing/populateAllTables';
import { readExportText } from './testing/readExportText';

const readExport = async ({ backup }) => JSON.parse(await readExportText(backup, 'everything'));

let source;
let target;

beforeAll(async () => {
  ({ runtime: source } = await openTestRuntime());
  await populateAllTables(source);
  ({ runtime: target } = await openTestRuntime({ person: { kcalTarget: 1800 } }));
  await target.coach.saveRestrictions({ diet: 'vegan', allergens: ['soy'], avoidedFoods: [] });
  await target.fasting.begin();
  await mergeDiary(source.db, target.db);
});

test.each(['foodEntries', 'foods', 'weightEntries', 'chatMessages'])('adds %s', async (name) => {
  expect((await readExport(target))[name]).toEqual((await readExport(source))[name]);
});

test("rebuilds the day's total", async () => {
  expect((await target.diary.totalOn(TODAY_LUNCH.date)).kcal).toBe(75);
});

test("keeps the target's profile and settings", async () => {
  expect(await readExport(target)).toMatchObject({ profile: { kcalTarget: 1800 }, reminders: [] });
});

test('combines allergies', async () => {
  expect((await target.coach.readRestrictions()).allergens).toEqual(['soy', 'peanut']);
});

test("keeps only the target's active fast", async () => {
  const { fastSessions } = await readExport(target);
  expect(fastSessions.filter(({ endAt }) => endAt === null)).toEqual([
    target.fasting.store.getState().active,
  ]);
});

test('changes nothing the second time', async () => {
  const expectedFile = await readExport(target);
  await mergeDiary(source.db, target.db);
  expect(await readExport(target)).toEqual(expectedFile);
});
