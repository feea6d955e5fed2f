import { HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { SAMPLE_REGIONS } from '@mesura/dev-app/src/region/sampleRegions';
import { createFormat } from '.';

const createTestFormat = (language, overrides = {}) =>
  createFormat({
    language,
    region: language === 'es' ? SAMPLE_REGIONS.ES : SAMPLE_REGIONS.GB,
    timeZone: 'Europe/Madrid',
    today: '2027-01-07',
    ...overrides,
  });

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
  expect(createTestFormat('en', { units: 'imperial' })[method](value)).toBe(expected);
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

describe.each([
  ['en', 'US', '9:05\u00a0PM', 'Monday, January 11', 'Sat, Dec 27, 2025', '85.0 kg'],
  ['en', 'GB', '21:05', 'Monday, 11 January', 'Sat 27 Dec 2025', '85.0 kg'],
  ['en', 'DE', '21:05', 'Monday, 11 January', 'Sat 27 Dec 2025', '85,0 kg'],
  ['en', 'MX', '9:05\u00a0PM', 'Monday, 11 January', 'Sat 27 Dec 2025', '85.0 kg'],
  ['es', 'MX', '9:05\u00a0p.m.', 'Lunes, 11 de enero', 'sáb 27 dic 2025', '85.0 kg'],
  ['es', 'ES', '21:05', 'Lunes, 11 de enero', 'sáb 27 dic 2025', '85,0 kg'],
  ['es', 'US', '9:05\u00a0p.m.', 'Lunes, 11 de enero', 'sáb 27 dic 2025', '85.0 kg'],
])('in %s on a phone in %s', (language, code, time, fullDay, mediumDay, weight) => {
  const format = createTestFormat(language, { region: SAMPLE_REGIONS[code] });

  test(`a time is ${time}`, () => {
    expect(format.time(Date.parse('2027-01-07T21:05+01:00'))).toBe(time);
  });

  test(`a full date is ${fullDay}`, () => {
    expect(format.day('2027-01-11', 'full')).toBe(fullDay);
  });

  test(`a medium date is ${mediumDay}`, () => {
    expect(format.day('2025-12-27')).toBe(mediumDay);
  });

  test(`a weight is ${weight}`, () => {
    expect(format.weight(85)).toBe(weight);
  });

  test.each([999.5, 2226, 1234567.8])('%d has the same separators as in Intl', (value) => {
    expect(format.number(value, 1)).toBe(value.toLocaleString(`${language}-${code}`));
  });
});

test.each([
  ['00:00', '12:00\u00a0AM'],
  ['11:59', '11:59\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
])('on a 12-hour clock, %s is %s', (time, expected) => {
  expect(createTestFormat('en', { region: SAMPLE_REGIONS.US }).clockTime(time)).toBe(expected);
});

test("the 24-hour setting overrides the region's usual clock", () => {
  const region = { ...SAMPLE_REGIONS.US, uses24HourClock: true };
  expect(createTestFormat('en', { region }).clockTime('21:05')).toBe('21:05');
});
