import { HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { createFormat } from '.';

const createTestFormat = (language, units = 'metric') =>
  createFormat({ language, units, timeZone: 'Europe/Madrid', today: '2027-01-07' });

test.each([
  ['en', 'kcal', 2226, '2,226 kcal'],
  ['en', 'grams', 2.4, '2.4 g'],
  ['es', 'grams', 2.4, '2,4 g'],
  ['es', 'weight', 83, '83,0 kg'],
  ['en', 'weightChange', -0.3, '−0.3 kg'],
  ['en', 'weightChange', 0.3, '+0.3 kg'],
  ['en', 'weightChange', -0.01, '0.0 kg'],
  ['es', 'input', 1200.5, '1200,5'],
  ['es', 'percent', 0.48, '48\u00a0%'],
  ['en', 'duration', 16 * HOUR_MS + 5 * MINUTE_MS, '16 h 05 min'],
  ['en', 'duration', 45 * MINUTE_MS, '45 min'],
  ['en', 'timer', 3 * HOUR_MS + 36 * MINUTE_MS, '3:36:00'],
  ['en', 'timer', 120 * HOUR_MS + MINUTE_MS, '120 h'],
  ['en', 'timer', -1, '0:00:00'],
  ['es', 'relativeDay', '2027-01-06', 'Ayer'],
  ['es', 'relativeDay', '2027-01-05', 'Mar 5 ene'],
  ['en', 'dayAndTime', Date.parse('2027-01-07T23:30:00Z'), 'Tomorrow 00:30'],
])('in %s, %s(%j) returns %j', (language, method, value, expected) => {
  expect(createTestFormat(language)[method](value)).toBe(expected);
});

test.each([
  ['weight', 85, '187.4 lb'],
  ['height', 182.5, '6 ft 0 in'],
])('in imperial units, %s(%d) returns %j', (method, value, expected) => {
  expect(createTestFormat('en', 'imperial')[method](value)).toBe(expected);
});

test.each([
  ['en', '2027-01-07', 'full', 'Thursday, 7 January'],
  ['es', '2027-01-07', 'full', 'Jueves, 7 de enero'],
  ['en', '2026-12-27', 'medium', 'Sun 27 Dec'],
  ['en', '2026-10-10', 'short', '10 Oct'],
  ['en', '2026-10-09', 'short', '9 Oct 2026'],
  ['en', '2028-01-07', 'short', '7 Jan 2028'],
  ['en', '2025-12-27', 'medium', 'Sat 27 Dec 2025'],
  ['en', '2025-12-27', 'mediumWithoutYear', 'Sat 27 Dec'],
  ['es', '2026-12-27', 'long', '27 de diciembre de 2026'],
  ['es', '2027-01-06', 'weekday', 'mié'],
  ['en', '2027-09-01', 'month', 'Sep 2027'],
  ['es', '2027-09-01', 'monthLong', 'Septiembre de 2027'],
])('in %s, %s in the %s style is %j', (language, day, style, expected) => {
  expect(createTestFormat(language).day(day, style)).toBe(expected);
});
