import { formatWeekdays } from './formatWeekdays';

const SHORT_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

test.each([
  [[3], 'Wed'],
  [[1, 2], 'Mon, Tue'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[1, 2, 3, 4, 5, 6], 'Mon–Sat'],
  [[1, 2, 3, 5], 'Mon–Wed, Fri'],
  [[1, 2, 3, 5, 6, 7], 'Mon–Wed, Fri–Sun'],
  [[7, 1, 2, 3, 4], 'Sun–Thu'],
])('weekdays %j are formatted as %j', (days, expected) => {
  const weekdays = days.map((weekday) => ({ weekday, shortName: SHORT_NAMES[weekday - 1] }));
  expect(formatWeekdays(weekdays)).toBe(expected);
});
