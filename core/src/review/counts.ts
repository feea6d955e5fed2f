import type { LibraryFood } from '../catalogue/food';
import type { HouseholdMeasure } from '../catalogue/measures';
import { findHouseholdAmount, type HouseholdAmount } from '../diary/amounts';
import { listMeasures } from '../diary/measures';
import type { ReviewItem } from './review';

/** From this count on, a fraction of a piece is negligible. */
const MIN_ROUNDED_COUNT = 5;

/** The scan's own measure, or else the catalogue's. Ounces are a weight, so they are excluded. */
export const listCountUnits = (item: ReviewItem, food?: LibraryFood | null): HouseholdMeasure[] =>
  (item.unit ? [item.unit] : listMeasures(item, food)).filter(({ measure }) => measure !== 'oz');

/** Returns the item's amount as a count, such as 1 fillet or 18 pieces, or null if none matches. */
export function findItemCount(item: ReviewItem, food?: LibraryFood | null): HouseholdAmount | null {
  const units = listCountUnits(item, food);
  const scanUnit = units.find((unit) => unit === item.unit);
  if (scanUnit && item.grams / scanUnit.grams >= MIN_ROUNDED_COUNT) {
    return { unit: scanUnit, count: Math.round(item.grams / scanUnit.grams) };
  }
  return findHouseholdAmount(item.grams, units);
}
