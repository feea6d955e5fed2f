import { remainingOf } from '../nutrition';
import { buildDailyBrief } from './dailyBrief';

const TARGET = { kcal: 2226, proteinG: 153, carbsG: 264, fatG: 62 };
const EATEN = { kcal: 1147, proteinG: 75, carbsG: 110, fatG: 37 };

function buildBrief({ goal = 'fat_loss', eaten = EATEN, changePerWeek = -0.4, dailyKcal = [] }) {
  const summary = {
    goal,
    target: TARGET,
    eaten,
    remaining: remainingOf(TARGET, eaten),
    loggedMeals: ['breakfast', 'lunch'],
    weight: { changePerWeek },
  };
  const days = dailyKcal.map((kcal) => ({ targetKcal: TARGET.kcal, eaten: { ...EATEN, kcal } }));
  return buildDailyBrief(summary, days);
}

test.each([
  ['fat_loss', 'protein', 78],
  ['muscle_gain', 'surplus', 1079],
  ['performance', 'carbs', 154],
  ['habits', 'meals', 2],
])('the %s goal focuses on %s', (goal, kind, amount) => {
  expect(buildBrief({ goal }).focus).toEqual({ kind, amount });
});

test.each([
  [{ kcal: 2400 }, 'overTarget', 174],
  [{ kcal: 2200 }, 'targetReached', 0],
  [{ proteinG: 160 }, 'kcal', 1079],
])('after eating %j, the focus is %s', (overrides, kind, amount) => {
  expect(buildBrief({ eaten: { ...EATEN, ...overrides } }).focus).toEqual({ kind, amount });
});

test('a part-logged day and a day over target are not on target', () => {
  expect(buildBrief({ dailyKcal: [300, 2100, 2500] }).stats).toContainEqual({
    kind: 'daysOnTarget',
    value: 1,
  });
});

test('a fully logged day of very low intake is not on target', () => {
  expect(buildBrief({ dailyKcal: [1120] }).stats).toContainEqual({
    kind: 'daysOnTarget',
    value: 0,
  });
});

test('logged days replace a missing weight trend', () => {
  expect(buildBrief({ changePerWeek: null }).stats.at(-1).kind).toBe('daysLogged');
});
