import { daysFrom } from '@mesura/core/days';
import { openTestRuntime } from '../../../tests/support/runtime';
import { insertMissingRows } from './insertMissingRows';
import { dietaryRestrictions, pantryItems } from './schema/coach';
import { foods } from './schema/diary';
import { weightEntries } from './schema/habits';

async function insertAndSelect(table, rows) {
  const { db } = (await openTestRuntime()).runtime;
  await db.write((sql) => insertMissingRows(sql, table, rows));
  return db.read((sql) => sql.select().from(table));
}

const buildWeighIn = (date, kg = 80) => ({ id: date, date, kg, source: 'manual', loggedAt: 1 });
const food = { id: 'oats', name: 'Oats', kcalPer100g: 380, lastUsedAt: 1 };

test('inserts more rows than fit in one batch', async () => {
  const rows = daysFrom('2020-01-01', 2001).map((date) => buildWeighIn(date));
  expect(await insertAndSelect(weightEntries, rows)).toEqual(rows);
});

test('skips a row that conflicts with a unique key', async () => {
  const first = buildWeighIn('2027-01-07', 80);
  const second = { ...first, id: 'second', kg: 81 };
  expect(await insertAndSelect(weightEntries, [first, second])).toEqual([first]);
});

test('fills an omitted column with its default, or with null', async () => {
  expect(await insertAndSelect(foods, [food])).toMatchObject([
    { kind: 'dish', unweighed: false, servingG: null },
  ]);
});

test.each(['007', 'null', '["json"]', `it's "quoted" \\ ?`, 'piña 🍍\nsecond line'])(
  'stores the text %p unchanged',
  async (name) => {
    const row = { id: 'item', name, quantity: null, addedAt: 1 };
    expect(await insertAndSelect(pantryItems, [row])).toEqual([row]);
  },
);

test('stores JSON columns unchanged', async () => {
  const row = { id: 'own', diet: 'vegan', allergens: [], avoidedFoods: ['"blue" cheese'] };
  expect(await insertAndSelect(dietaryRestrictions, [row])).toEqual([row]);
});
