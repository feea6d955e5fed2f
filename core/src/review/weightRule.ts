import { GRAMS_RANGE } from '../nutrition';
import { FOOD_WEIGHT_UNITS, type UnitSystem } from '../units';

/** The rule for a typed food weight. The limits are rounded inwards, so that they are valid. */
export function getFoodWeightRule(units: UnitSystem) {
  const { symbol, grams } = FOOD_WEIGHT_UNITS[units];
  return {
    unit: symbol,
    range: {
      min: Math.ceil((GRAMS_RANGE.min / grams) * 10) / 10,
      max: Math.floor((GRAMS_RANGE.max / grams) * 10) / 10,
    },
  };
}
