import type { LibraryFood } from '../catalogue/food';
import { isDrinkKind } from '../recognition/mealItem';
import { isVolumeUnit, type FoodMeasures } from './amountUnits';
import type { Portion } from './portion';

/** The portion's own serving replaces the measures of `libraryFood`, which it came from. */
export function getFoodMeasures(
  { kind, servingG, unit }: Pick<Portion, 'kind' | 'servingG' | 'unit'>,
  libraryFood?: LibraryFood | null,
): FoodMeasures {
  const isLiquidFood = libraryFood ? !!libraryFood.isLiquid : isDrinkKind(kind);
  return {
    portions: servingG ? [{ measure: 'serving', grams: servingG }] : (libraryFood?.portions ?? []),
    isLiquid: isLiquidFood || (!!unit && isVolumeUnit(unit)),
  };
}

/** The library lists milk as dairy, so dairy that is served by the glass is a drink too. */
export function isDrinkPortion({ kind, unit }: Portion, libraryFood?: LibraryFood) {
  const units = [unit, ...(libraryFood?.portions ?? [])];
  return (
    isDrinkKind(kind) ||
    (kind === 'dairy' && units.some((candidate) => candidate?.measure === 'glass'))
  );
}

export const getLibraryId = ({ catalogueId, barcode }: Portion) => catalogueId ?? barcode;
