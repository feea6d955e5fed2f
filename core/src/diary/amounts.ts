import { clamp, isWithin, roundTo, type Range } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import { parseNumber, type NumberProblem } from '../parseNumber';
import type { UnitSystem } from '../units';
import {
  GRAM,
  isHouseholdUnit,
  isStandardUnit,
  listStandardUnits,
  UNWEIGHED_PORTION,
  type AmountUnit,
  type FoodMeasures,
  type UnitMeasure,
} from './amountUnits';
import type { Portion } from './portion';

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
/** Above one, these step by whole units. */
const WHOLE_STEP_MEASURES: UnitMeasure[] = [
  'portion',
  'piece',
  'small',
  'medium',
  'large',
  'slice',
  'thinSlice',
  'round',
  'wedge',
];

type PortionAmount = Pick<Portion, 'grams' | 'unit' | 'unweighed'>;

export interface Amount {
  grams: number;
  unit: AmountUnit;
}

/** The state of an amount input. `grams` is the last valid value. Do not save with a `problem`. */
export interface AmountDraft extends Amount {
  typedText?: string;
  problem?: NumberProblem;
}

/** Returns the simplest count of one of `units` that matches `grams`, or null. */
export function findHouseholdAmount<Unit extends AmountUnit>(grams: number, units: Unit[]) {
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

export const getAmount = ({ grams, unit = GRAM, unweighed }: PortionAmount): Amount => ({
  grams,
  unit: unweighed ? UNWEIGHED_PORTION : unit,
});

export const applyAmount = (portion: Portion, { grams, unit }: Amount): Portion => ({
  ...portion,
  grams,
  unit,
});

/** The portion's own unit, or else a household unit that matches its grams, or else a standard one. */
export function chooseUnit(
  { grams, unit, unweighed }: PortionAmount,
  { portions, isLiquid }: FoodMeasures,
  unitSystem: UnitSystem,
): AmountUnit {
  if (unweighed) return UNWEIGHED_PORTION;
  const householdUnits = portions.filter(isHouseholdUnit);
  return (
    unit ??
    findHouseholdAmount(grams, householdUnits)?.unit ??
    listStandardUnits(isLiquid, unitSystem)[0]
  );
}

/** The number of units, rounded for display. */
export function computeQuantity({ grams, unit }: Amount): number {
  const quantity = grams / unit.grams;
  if (isStandardUnit(unit)) return roundTo(quantity, quantity < 0.95 ? 2 : 1);
  return findHouseholdAmount(grams, [unit])?.count ?? roundTo(quantity, 2);
}

/** Formats a multiple of 0.25, such as "2", "½" or "1½". */
export const formatCount = (count: number) =>
  `${Math.floor(count) || ''}${FRACTION_GLYPHS[count % 1] ?? ''}`;

/** The rule for a quantity typed in `unit`. The limits are rounded inwards, so that they are valid. */
export const getQuantityRule = ({ measure, grams }: AmountUnit) => ({
  unit: measure === 'g' || measure === 'oz' ? measure : undefined,
  range: {
    min: Math.ceil((GRAMS_RANGE.min / grams) * 10) / 10,
    max: Math.floor((GRAMS_RANGE.max / grams) * 10) / 10,
  },
});

/** Stepper settings, in grams. */
export function getStepRule({ grams, unit }: Amount): { step: number; range: Range } {
  if (unit.measure === 'g' || unit.measure === 'ml') {
    return { step: grams < FINE_STEP_BELOW_GRAMS ? 5 : 10, range: GRAMS_RANGE };
  }
  const count = roundTo(grams / unit.grams, 1);
  const isHalfStep = WHOLE_STEP_MEASURES.includes(unit.measure)
    ? count <= 1
    : count < HALF_STEP_BELOW_COUNT;
  return {
    step: isHalfStep ? unit.grams / 2 : unit.grams,
    range: { min: clamp(roundTo(unit.grams / 2, 2), GRAMS_RANGE), max: GRAMS_RANGE.max },
  };
}

/** Rounds `steppedGrams` to a multiple of the step that applies there. */
export function applySteppedGrams({ unit }: Amount, steppedGrams: number): Amount {
  const { step, range } = getStepRule({ grams: steppedGrams, unit });
  const stepCount = Math.round(roundTo(steppedGrams / step, 1));
  return { grams: clamp(roundTo(stepCount * step, 2), range), unit };
}

/** Parses `typedText` as a quantity of the amount's unit. */
export function applyTypedAmount({ grams, unit }: Amount, typedText: string): AmountDraft {
  const parsed = parseNumber(typedText, { unit: getQuantityRule(unit).unit });
  if (!parsed.ok) return { grams, unit, typedText, problem: parsed.problem };
  const typedGrams = roundTo(parsed.value * unit.grams, 2);
  return isWithin(typedGrams, GRAMS_RANGE)
    ? { grams: typedGrams, unit, typedText }
    : { grams, unit, typedText, problem: 'outOfRange' };
}

/** Keeps the grams, unless they are no simple count of a household `unit`: they then become one. */
export function applyUnit({ grams }: Amount, unit: AmountUnit): Amount {
  if (isStandardUnit(unit)) return { grams, unit };
  const exactCount = roundTo(grams / unit.grams, 2);
  const count = Number.isInteger(exactCount)
    ? exactCount
    : findHouseholdAmount(grams, [unit])?.count;
  return { grams: clamp((count || 1) * unit.grams, GRAMS_RANGE), unit };
}
