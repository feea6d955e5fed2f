import type { LibraryFood } from '../catalogue/food';
import { chooseUnit } from '../diary/amounts';
import { isStandardUnit, type AmountUnit, type FoodMeasures } from '../diary/amountUnits';
import { getFoodMeasures } from '../diary/measures';
import type { UnitSystem } from '../units';
import type { ReviewItem } from './review';

/** From this count on, a fraction of a piece is negligible. */
const MIN_ROUNDED_COUNT = 5;

/** The scan's own measure replaces those of the library. */
export function getItemMeasures(item: ReviewItem, food?: LibraryFood | null): FoodMeasures {
  const { portions, isLiquid } = getFoodMeasures(item, food);
  return {
    portions: item.scanUnit ? [item.scanUnit] : portions,
    isLiquid: isLiquid || item.isDrink,
  };
}

/** The unit that the user chose, or else one that the grams are a simple count of. */
export function chooseItemUnit(
  item: ReviewItem,
  unitSystem: UnitSystem,
  food?: LibraryFood | null,
): AmountUnit {
  const { grams, unit, scanUnit } = item;
  if (
    !unit &&
    scanUnit &&
    !isStandardUnit(scanUnit) &&
    grams / scanUnit.grams >= MIN_ROUNDED_COUNT
  ) {
    return { measure: scanUnit.measure, grams: grams / Math.round(grams / scanUnit.grams) };
  }
  return chooseUnit(item, getItemMeasures(item, food), unitSystem);
}

/** Gives each eaten item the unit of its served amount, which its diary entry will store. */
export const assignItemUnits = <Item extends ReviewItem>(
  eatenItems: Item[],
  unitSystem: UnitSystem,
  getFood?: (catalogueId: string) => LibraryFood | undefined,
) =>
  eatenItems.map((item) => {
    const servedItem = { ...item, grams: item.grams / item.share };
    const food = item.catalogueId ? getFood?.(item.catalogueId) : undefined;
    return { ...item, unit: chooseItemUnit(servedItem, unitSystem, food) };
  });
