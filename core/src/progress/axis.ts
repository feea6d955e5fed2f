import type { Range } from '../numbers';

const TICK_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 250];
const MAX_TICK_COUNT = 4;
/** In display units. A smaller span would exaggerate normal daily variation. */
const MIN_SPAN = 1.5;
const PADDING_RATIO = 0.08;
const MAX_GOAL_EXTENSION = 8;

function listMultiples(step: number, { min, max }: Range) {
  const firstFactor = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstFactor + 1;
  return Array.from({ length }, (_, index) => (firstFactor + index) * step);
}

/** Returns a range that contains `values`, with two to four round tick values inside it. */
export function computeWeightAxis(values: readonly number[]): Range & { ticks: number[] } {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const midpoint = (minValue + maxValue) / 2;
  const halfSpan = Math.max(maxValue - minValue, MIN_SPAN) * (0.5 + PADDING_RATIO);
  const range = { min: midpoint - halfSpan, max: midpoint + halfSpan };
  const candidates = TICK_STEPS.map((step) => listMultiples(step, range));
  return { ...range, ticks: candidates.find((ticks) => ticks.length <= MAX_TICK_COUNT) ?? [] };
}

/** Also contains `goal`, unless it is so distant that `values` would be drawn flat. */
export function computeWeightAxisWithGoal(values: readonly number[], goal?: number) {
  const axis = computeWeightAxis(values);
  if (goal === undefined) return axis;
  const extended = computeWeightAxis([...values, goal]);
  return extended.max - extended.min <= (axis.max - axis.min) * MAX_GOAL_EXTENSION
    ? extended
    : axis;
}
