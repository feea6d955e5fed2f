import type { LibraryFood } from '../catalogue/food';
import type { HouseholdMeasure } from '../catalogue/measures';
import type { Portion } from './portion';

export type MeasurableFood = Pick<Portion, 'name' | 'catalogueId' | 'servingG'>;

/** Returns the food's own serving if it has one, and otherwise the measures of `libraryFood`. */
export function listMeasures(
  { servingG }: MeasurableFood,
  libraryFood?: LibraryFood | null,
): HouseholdMeasure[] {
  return servingG ? [{ measure: 'serving', grams: servingG }] : (libraryFood?.portions ?? []);
}
