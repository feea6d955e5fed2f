import { HOUR_MS } from '../days';
import { listEndOptions, needsEndConfirmation } from './endOptions';

const FAST = { startAt: 0, endAt: null, targetHours: 16 };
const toInstant = (hours) => hours * HOUR_MS;

test.each([
  [23.9, [], false],
  [24, [], true],
  [37, [], true],
  [17.5, [17], false],
  [23, [17], true],
  [17, [3], false],
])('an end at %d h with meals at %j h needs confirmation: %s', (hours, mealHours, expected) => {
  expect(needsEndConfirmation(FAST, mealHours.map(toInstant), toInstant(hours))).toBe(expected);
});

test.each([
  ['the goal without a meal', 37, [], ['goal 16', 'now 37']],
  ['the next meal', 37, [17, 23], ['meal 17', 'goal 16', 'now 37']],
  ['a meal on each side of the goal', 37, [14, 17], ['meal 14', 'meal 17', 'goal 16', 'now 37']],
  ['no meal that was logged just after the start', 37, [0.1], ['goal 16', 'now 37']],
  ['the goal before a meal long after it', 37, [37], ['goal 16', 'meal 37']],
  ['nothing beyond seven days', 829, [828], ['goal 16']],
  ['one option for a meal at the goal', 829, [16], ['meal 16']],
])('listEndOptions suggests %s', (_, hours, mealHours, expected) => {
  const options = listEndOptions(FAST, mealHours.map(toInstant), toInstant(hours));
  expect(options.map(({ kind, endAt }) => `${kind} ${endAt / HOUR_MS}`)).toEqual(expected);
});
