import { daysFrom } from '../days';
import { quantile } from '../numbers';
import { maintenanceKcal } from '../targets';
import { suggestTarget } from './suggestion';
import { simulatePeople } from './testing/simulatedPeople';

// maintenanceKcal(person) is 2,782.
const person = {
  goal: 'fat_loss',
  sex: 'male',
  ageYears: 37,
  heightCm: 180,
  weightKg: 85,
  activity: 3,
};

function createRecords({ dayCount, kcal = 2000, kgPerDay = -0.05 }) {
  const dates = daysFrom('2027-01-01', dayCount);
  return {
    today: dates.at(-1),
    weighIns: dates.map((date, index) => ({ date, kg: 85 + index * kgPerDay })),
    intakes: dates.slice(0, -1).map((date) => ({ date, kcal, targetKcal: kcal })),
  };
}

describe('on 1,000 simulated people 28 days after their first week', () => {
  const people = simulatePeople(1000, 35);
  const computeMedianError = (estimateKcal) =>
    quantile(
      people.map((subject) => Math.abs(estimateKcal(subject) - subject.trueKcal)),
      0.5,
    );
  const medianError = computeMedianError(
    (subject) => suggestTarget(subject.person, subject.records).expenditure.kcal,
  );

  test('the median error of the expenditure is under 100 kcal', () => {
    expect(medianError).toBeLessThan(100);
  });

  test("the median error is under 60% of the formula's", () => {
    const formulaError = computeMedianError((subject) => maintenanceKcal(subject.person));
    expect(medianError).toBeLessThan(formulaError * 0.6);
  });

  describe('for those who lose water in the first week of a deficit', () => {
    const relativeErrors = people
      .filter((subject) => subject.person.goal === 'fat_loss')
      .map(
        (subject) =>
          suggestTarget(subject.person, subject.records).expenditure.kcal / subject.trueKcal - 1,
      );

    test('the bias is under 1%', () => {
      expect(Math.abs(quantile(relativeErrors, 0.5))).toBeLessThan(0.01);
    });

    test('nine in ten estimates are within 10%', () => {
      expect(quantile(relativeErrors.map(Math.abs), 0.9)).toBeLessThan(0.1);
    });
  });
});

test('the terms of the explanation sum to the target', () => {
  expect(suggestTarget(person, createRecords({ dayCount: 49 }))).toMatchObject({
    expenditure: { intakeKcal: 2000, weightChangeKcal: 385, shrinkageKcal: 25, kcal: 2410 },
    goalAdjustmentKcal: -482,
    clampAdjustmentKcal: 0,
    targetKcal: 1928,
  });
});

const threeWeeks = createRecords({ dayCount: 21 });
const { weighIns, intakes } = threeWeeks;

test('three complete weeks give a suggestion', () => {
  expect(suggestTarget(person, threeWeeks).isReady).toBe(true);
});

test.each([
  ['20 complete days', createRecords({ dayCount: 20 }), { spanDays: 1 }],
  [
    '9 logged days after the first week',
    { intakes: [...intakes.slice(0, 10), ...intakes.slice(14)] },
    { loggedDays: 1 },
  ],
  ['2 weigh-ins', { weighIns: [weighIns[7], weighIns[20]] }, { weighIns: 3 }],
  ['no weigh-ins', { weighIns: [] }, { spanDays: 14, weighIns: 5 }],
  ['no records', { weighIns: [], intakes: [] }, { spanDays: 21, loggedDays: 10, weighIns: 5 }],
])('with %s, it counts the missing samples', (_, records, expected) => {
  expect(suggestTarget(person, { ...threeWeeks, ...records })).toEqual({
    isReady: false,
    missingCounts: { spanDays: 0, loggedDays: 0, weighIns: 0, ...expected },
  });
});

test("another person's 58 kg does not change the expenditure", () => {
  const records = createRecords({ dayCount: 28, kcal: 2700, kgPerDay: 0 });
  records.weighIns[27].kg = 58;
  expect(suggestTarget(person, records).expenditure.weightChangeKcal).toBe(0);
});

test.each([
  ['on the first logged day', 0, 21],
  ['after three weeks at maintenance', 21, 42],
])(
  '2 kg of water lost by a diet that starts %s leaves an error under 3%',
  (_, startIndex, dayCount) => {
    const trueKcal = 2782;
    const records = createRecords({ dayCount, kcal: trueKcal, kgPerDay: 0 });
    records.intakes
      .slice(startIndex)
      .forEach((day) => Object.assign(day, { kcal: 2226, targetKcal: 2226 }));
    records.weighIns.slice(startIndex).forEach((weighIn, index) => {
      weighIn.kg -= (index * (trueKcal - 2226)) / 7700 + 2 * (1 - Math.exp(-index / 2.5));
    });
    const { kcal } = suggestTarget(person, records).expenditure;
    expect(Math.abs(kcal / trueKcal - 1)).toBeLessThan(0.03);
  },
);

test('weight gained in two unlogged weeks is not attributed to the logged intake', () => {
  const records = createRecords({ dayCount: 49, kcal: 2700, kgPerDay: 0 });
  records.intakes.splice(18, 14);
  records.weighIns.slice(25).forEach((weighIn) => (weighIn.kg += 2));
  expect(suggestTarget(person, records).expenditure.weightChangeKcal).toBe(0);
});

test('a partially logged day is excluded from the mean intake', () => {
  const records = createRecords({ dayCount: 28 });
  records.intakes[15].kcal = 350;
  expect(suggestTarget(person, records).expenditure.intakeKcal).toBe(2000);
});

test.each([
  [900, 1200],
  [7000, 4500],
])('a stable weight on %d kcal is clamped to a target of %d', (kcal, expected) => {
  const records = createRecords({ dayCount: 42, kcal, kgPerDay: 0 });
  expect(suggestTarget(person, records).targetKcal).toBe(expected);
});
