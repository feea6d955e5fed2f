import { compareWeeks } from '../coach/weeklyStats';
import { simulatePeople } from '../progress/testing/simulatedPeople';
import { targetsFor } from '../targets';
import { buildCheckInReport, getLastFullWeek } from './buildReport';
import { checkInReport } from './report';

const PERSON = {
  goal: 'fat_loss',
  sex: 'male',
  ageYears: 37,
  heightCm: 180,
  weightKg: 85,
  activity: 3,
};
const createTotal = (date, kcal) => ({ date, kcal, proteinG: 100, carbsG: 0, fatG: 0 });
const DAY_TOTALS = [
  createTotal('2026-12-28', 1830),
  createTotal('2026-12-29', 380),
  createTotal('2026-12-30', 2380),
];

const buildReport = (records) =>
  buildCheckInReport({
    today: '2027-01-07',
    week: { from: '2026-12-28', to: '2027-01-03' },
    person: PERSON,
    weightGoal: null,
    getTargets: () => targetsFor(PERSON),
    weighIns: [],
    dayTotals: DAY_TOTALS,
    weekEntries: [],
    fastDays: [],
    ...records,
  });

test.each([
  ['2027-01-04', 1, { from: '2026-12-28', to: '2027-01-03' }],
  ['2027-01-10', 1, { from: '2026-12-28', to: '2027-01-03' }],
  ['2027-01-10', 7, { from: '2027-01-03', to: '2027-01-09' }],
])('getLastFullWeek on %s with firstWeekday %d', (today, firstWeekday, expected) => {
  expect(getLastFullWeek(today, firstWeekday)).toEqual(expected);
});

describe('days of 1,830, 380 and 2,380 kcal average 2,105', () => {
  test('in the check-in', () => {
    expect(buildReport().averages).toMatchObject({ fullDayCount: 2, eaten: { kcal: 2105 } });
  });

  test('in the weekly review', () => {
    const days = DAY_TOTALS.map((eaten) => ({ eaten, targetKcal: 2226, fastedHours: null }));
    expect(compareWeeks(days).lastWeek.averageKcal).toBe(2105);
  });
});

test('a week of part-logged days has no averages', () => {
  expect(buildReport({ dayTotals: [createTotal('2026-12-29', 400)] }).averages).toBeNull();
});

test('a meal is averaged over the full days that have it', () => {
  const weekEntries = [
    { ...createTotal('2026-12-28', 300), slot: 'breakfast', proteinG: 14 },
    { ...createTotal('2026-12-28', 100), slot: 'breakfast', proteinG: null },
    { ...createTotal('2026-12-29', 380), slot: 'breakfast' },
  ];
  expect(buildReport({ weekEntries }).averages.meals).toEqual([
    { slot: 'breakfast', kcal: 400, proteinG: 14 },
  ]);
});

test('fasts count once per day of the week', () => {
  const fastDays = ['2026-12-27', '2026-12-28', '2026-12-28', '2027-01-03', '2027-01-04'];
  expect(buildReport({ fastDays }).fastDayCount).toBe(2);
});

test('weigh-ins on two consecutive days give no change for the week', () => {
  const weighIns = [
    { date: '2026-12-28', kg: 85 },
    { date: '2026-12-29', kg: 84 },
  ];
  expect(buildReport({ weighIns }).weight.weekChangeKg).toBeNull();
});

test.each([1, 9, 22, 49])(
  'reports of simulated people after %d days are valid as JSON',
  (dayCount) => {
    for (const { person, records } of simulatePeople(50, dayCount)) {
      const report = buildReport({
        ...records,
        person,
        week: getLastFullWeek(records.today, 1),
        weightGoal: { kg: person.weightKg - 5, startKg: person.weightKg, direction: -1 },
        getTargets: () => targetsFor(person),
        dayTotals: records.intakes.map(({ date, kcal }) => createTotal(date, kcal)),
      });
      expect(checkInReport.safeParse(JSON.parse(JSON.stringify(report))).error).toBeUndefined();
    }
  },
);
