import { daysFrom } from '../days';
import { DEFAULT_QUIET_HOURS } from './quietHours';
import { suggestAiTimes } from './routine';

const rules = { timeZone: 'Europe/Madrid', quietHours: DEFAULT_QUIET_HOURS };
const DEFAULT_TIMES = ['09:00', '18:30'];

const createEntries = (mealTimes, dayCount = 5) =>
  daysFrom('2027-01-01', dayCount).flatMap((date) =>
    mealTimes.map((time) => ({ date, loggedAt: Date.parse(`${date}T${time}+01:00`) })),
  );
const suggestTimes = (entries) => Object.values(suggestAiTimes(entries, rules));

test.each([
  ['three meals', ['08:10', '14:00', '21:05'], ['07:30', '20:30']],
  ['a 16:8 window', ['12:30', '19:30'], ['12:00', '19:00']],
  ['one evening meal', ['19:00'], ['09:00', '18:30']],
  ['one midday meal', ['13:00'], ['12:30', '18:30']],
  ['meals inside quiet hours', ['06:00', '23:30'], ['07:00', '21:30']],
  ['a snack after midnight', ['00:30', '10:00', '20:00'], ['09:30', '19:30']],
])('suggests times for %s', (_, mealTimes, expected) => {
  expect(suggestTimes(createEntries(mealTimes))).toEqual(expected);
});

test('uses the defaults with fewer than three logged days', () => {
  expect(suggestTimes(createEntries(['12:30', '20:30'], 2))).toEqual(DEFAULT_TIMES);
});

test('ignores entries that were logged for another day', () => {
  const backdated = createEntries(['12:30', '20:30']).map((entry) => ({
    ...entry,
    date: '2026-12-30',
  }));
  expect(suggestTimes(backdated)).toEqual(DEFAULT_TIMES);
});
