import fc from 'fast-check';
import { isWithin } from '../numbers';
import { computeWeightAxis, computeWeightAxisWithGoal } from './axis';

// From 25 kg to 771.6 lb, the extremes that can be displayed.
const anyWeight = fc.integer({ min: 250, max: 7716 }).map((tenths) => tenths / 10);
const anyWeights = fc.array(anyWeight, { minLength: 1 });

test('the axis range contains every weight and tick', () => {
  fc.assert(
    fc.property(anyWeights, (weights) => {
      const axis = computeWeightAxis(weights);
      expect([...weights, ...axis.ticks].filter((value) => !isWithin(value, axis))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the axis has two to four ticks', () => {
  fc.assert(
    fc.property(anyWeights, (weights) => {
      expect([2, 3, 4]).toContain(computeWeightAxis(weights).ticks.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [75, true],
  [60, false],
])('an axis for 84–86 kg contains a goal of %d kg: %s', (goal, expected) => {
  expect(computeWeightAxisWithGoal([84, 86], goal).min <= goal).toBe(expected);
});
