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
    weighIns: dates.map((date, index) => ({ date, kg: 85 + index * kgPerDay })),
    intakes: dates.map((date) => ({ date, kcal })),
  };
}

describe('on 1,000 simulated people after 28 days', () => {
  const people = simulatePeople(1000, 28);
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
});

test('the terms of the explanation sum to the target', () => {
  expect(suggestTarget(person, createRecords({ dayCount: 42 }))).toMatchObject({
    expenditure: { intakeKcal: 2000, weightChangeKcal: 385, shrinkageKcal: 28, kcal: 2413 },
    goalAdjustmentKcal: -483,
    clampAdjustmentKcal: 0,
    targetKcal: 1930,
  });
});

const { weighIns, intakes } = createRecords({ dayCount: 14 });

test.each([
  ['14 complete days', true, { weighIns, intakes }],
  ['13 complete days', false, createRecords({ dayCount: 13 })],
  ['9 logged days', false, { weighIns, intakes: intakes.slice(0, 9) }],
  ['4 weigh-ins', false, { weighIns: [...weighIns.slice(0, 3), weighIns[13]], intakes }],
  ['no weigh-ins', false, { weighIns: [], intakes }],
])('with %s, isReady is %s', (_, expected, records) => {
  expect(suggestTarget(person, records).isReady).toBe(expected);
});

test('a partially logged day is excluded from the mean intake', () => {
  const records = createRecords({ dayCount: 28 });
  records.intakes[5].kcal = 350;
  expect(suggestTarget(person, records).expenditure.intakeKcal).toBe(2000);
});

test.each([
  [900, 1200],
  [7000, 4500],
])('a stable weight on %d kcal is clamped to a target of %d', (kcal, expected) => {
  const records = createRecords({ dayCount: 42, kcal, kgPerDay: 0 });
  expect(suggestTarget(person, records).targetKcal).toBe(expected);
});
