import { addDays, daysBetween, daysFrom } from '../days';
import { quantile } from '../numbers';
import { targetsFor } from '../targets';
import { simulatePeople } from './testing/simulatedPeople';
import { computeGoalProgress, findGoalProblem, getWeightGoal, projectGoalDate } from './weightGoal';

const TODAY = '2027-02-18';
const PROFILE = { goal: 'fat_loss', heightCm: 180, goalWeightKg: 75, goalStartKg: 85 };
const LOSS = { kg: 75, startKg: 85, direction: -1 };
const GAIN = { kg: 90, startKg: 85, direction: 1 };

const createWeighIns = (dayCount, getKg) =>
  daysFrom(addDays(TODAY, 1 - dayCount), dayCount).map((date, index) => ({
    date,
    kg: getKg(index),
  }));

describe('getWeightGoal', () => {
  test('raises a goal under BMI 18.5 to that limit', () => {
    expect(getWeightGoal({ ...PROFILE, goalWeightKg: 50 }).kg).toBeCloseTo(59.94);
  });

  test('is null for a goal at maintenance', () => {
    expect(getWeightGoal({ ...PROFILE, goal: 'habits' })).toBeNull();
  });
});

test.each([
  ['halfway through a loss', LOSS, 80, { isReached: false, remainingKg: 5, fraction: 0.5 }],
  ['above the start of a loss', LOSS, 87, { isReached: false, remainingKg: 12, fraction: 0 }],
  ['past a loss', LOSS, 74, { isReached: true, remainingKg: 0, fraction: 1 }],
  ['at the start of a gain', GAIN, 85, { isReached: false, remainingKg: 5, fraction: 0 }],
  ['at the end of a gain', GAIN, 90, { isReached: true, remainingKg: 0, fraction: 1 }],
])('computeGoalProgress %s', (_, goal, currentKg, expected) => {
  expect(computeGoalProgress(goal, currentKg)).toEqual(expected);
});

test.each([
  [{ ...LOSS, kg: 59.9 }, 'tooLow'],
  [{ ...LOSS, kg: 60 }, null],
  [{ ...LOSS, kg: 85 }, 'notBelow'],
  [{ ...GAIN, kg: 80 }, 'notAbove'],
])('findGoalProblem for %j at 180 cm is %s', (goal, expected) => {
  expect(findGoalProblem(goal, 180)).toBe(expected);
});

describe('projectGoalDate', () => {
  const steadyLoss = createWeighIns(41, (index) => 85 - index / 10);

  test('extends a steady loss to the goal', () => {
    const dayCount = daysBetween(TODAY, projectGoalDate(steadyLoss, LOSS, TODAY));
    expect(Math.abs(dayCount - 60)).toBeLessThanOrEqual(1);
  });

  test.each([
    ['two weeks of weigh-ins', createWeighIns(14, (index) => 85 - index / 10)],
    ['a constant weight', createWeighIns(41, () => 85)],
    ['a move away from the goal', createWeighIns(41, (index) => 85 + index / 10)],
    [
      'only water lost in the first week',
      createWeighIns(28, (index) => 85 - Math.min(index, 6) / 3),
    ],
    ['a three-week plateau', createWeighIns(49, (index) => 85 - Math.min(index, 28) / 8)],
  ])('is null for %s', (_, weighIns) => {
    expect(projectGoalDate(weighIns, LOSS, TODAY)).toBeNull();
  });

  test('is null after three weeks without a weigh-in', () => {
    expect(projectGoalDate(steadyLoss, LOSS, addDays(TODAY, 21))).toBeNull();
  });

  test('is null for a goal more than two years away', () => {
    const slowLoss = createWeighIns(49, (index) => 120 - index / 30);
    expect(projectGoalDate(slowLoss, LOSS, TODAY)).toBeNull();
  });

  describe('on 500 simulated people with a goal of losing 10 kg', () => {
    const DAY_COUNT = 49;
    const results = simulatePeople(500, DAY_COUNT).map(({ person, trueKcal, records }) => {
      const goal = { kg: person.weightKg - 10, startKg: person.weightKg, direction: -1 };
      const date = projectGoalDate(records.weighIns, goal, records.today);
      return {
        trueKgPerDay: (trueKcal - targetsFor(person).kcal) / 7700,
        totalDays: date && DAY_COUNT + daysBetween(records.today, date),
      };
    });

    test('under 2% of those who are not losing get a date', () => {
      const notLosing = results.filter(({ trueKgPerDay }) => trueKgPerDay <= 0);
      const projected = notLosing.filter(({ totalDays }) => totalDays !== null);
      expect(projected.length / notLosing.length).toBeLessThan(0.02);
    });

    test('the median error of the duration is under 20% for a loss over 0.35 kg a week', () => {
      const relativeErrors = results
        .filter(({ trueKgPerDay }) => trueKgPerDay > 0.05)
        .map(({ trueKgPerDay, totalDays }) => Math.abs((totalDays * trueKgPerDay) / 10 - 1));
      expect(quantile(relativeErrors, 0.5)).toBeLessThan(0.2);
    });
  });
});
