import type { HouseholdMeasure } from '../catalogue/measures';
import { clamp, isWithin, roundTo, type Range } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import { parseNumber, type NumberProblem } from '../parseNumber';

/** Relative error allowed in a match: 160 g of rice matches one 158 g cup. */
const MATCH_TOLERANCE = 0.05;
/** In order of preference: whole measures, halves, then quarters. */
const COUNT_PRECISIONS = [
  { step: 1, maxCount: 6 },
  { step: 0.5, maxCount: 4 },
  { step: 0.25, maxCount: 1 },
];
const FRACTION_GLYPHS: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };
const FINE_STEP_BELOW_GRAMS = 50;
const HALF_STEP_BELOW_COUNT = 4;

export interface HouseholdAmount {
  unit: HouseholdMeasure;
  count: number;
}

/** The state of an amount input. It can be saved only while `problem` is undefined. */
export interface AmountDraft {
  /** The last valid amount. */
  grams: number;
  /** The unit of typing and stepping. Undefined means grams. */
  unit?: HouseholdMeasure;
  typedText?: string;
  problem?: NumberProblem;
}

/** Returns the simplest count of one of `units` that matches `grams`, or null. */
export function findHouseholdAmount(
  grams: number,
  units: HouseholdMeasure[],
): HouseholdAmount | null {
  for (const { step, maxCount } of COUNT_PRECISIONS) {
    for (const unit of units) {
      const count = Math.round(grams / unit.grams / step) * step;
      const errorGrams = Math.abs(count * unit.grams - grams);
      const isMatch = errorGrams <= MATCH_TOLERANCE * Math.min(grams, unit.grams);
      if (isMatch && count <= maxCount) return { unit, count };
    }
  }
  return null;
}

/** Formats a multiple of 0.25, such as "2", "½" or "1½". */
export const formatCount = (count: number) =>
  `${Math.floor(count) || ''}${FRACTION_GLYPHS[count % 1] ?? ''}`;

/** Stepper settings in grams: half or all of `unit` if there is one, otherwise 5 or 10 g. */
export function getStepRule({ grams, unit }: AmountDraft): { step: number; range: Range } {
  if (!unit) return { step: grams < FINE_STEP_BELOW_GRAMS ? 5 : 10, range: GRAMS_RANGE };
  const count = roundTo(grams / unit.grams, 1);
  const step = count < HALF_STEP_BELOW_COUNT ? unit.grams / 2 : unit.grams;
  return { step, range: { min: clamp(step, GRAMS_RANGE), max: GRAMS_RANGE.max } };
}

/** Rounds `steppedGrams` to a multiple of the draft's step. */
export function applySteppedGrams(draft: AmountDraft, steppedGrams: number): AmountDraft {
  const { step, range } = getStepRule(draft);
  const grams = clamp(roundTo(Math.round(steppedGrams / step) * step, 2), range);
  return { grams, unit: draft.unit };
}

/** Parses `typedText` as grams, or as a count of the draft's unit. */
export function applyTypedAmount({ grams, unit }: AmountDraft, typedText: string): AmountDraft {
  const parsed = parseNumber(typedText, unit ? {} : { unit: 'g' });
  if (!parsed.ok) return { grams, unit, typedText, problem: parsed.problem };
  const typedGrams = roundTo(parsed.value * (unit?.grams ?? 1), 2);
  return isWithin(typedGrams, GRAMS_RANGE)
    ? { grams: typedGrams, unit, typedText }
    : { grams, unit, typedText, problem: 'outOfRange' };
}

/** Keeps the amount if it is a simple count of `unit`, and otherwise resets it to one `unit`. */
export function applyUnit({ grams }: AmountDraft, unit?: HouseholdMeasure): AmountDraft {
  if (!unit) return { grams };
  const count = findHouseholdAmount(grams, [unit])?.count ?? 1;
  return { grams: clamp(count * unit.grams, GRAMS_RANGE), unit };
}
