import { findCatalogueFood } from '../catalogue/catalogue';
import type { HouseholdMeasure } from '../catalogue/measures';
import type { Portion } from './portion';

export type MeasurableFood = Pick<Portion, 'name' | 'catalogueId' | 'servingG'>;

/** Returns the food's own serving if it has one, and otherwise its catalogue measures. */
export function listMeasures({ catalogueId, servingG }: MeasurableFood): HouseholdMeasure[] {
  if (servingG) return [{ measure: 'serving', grams: servingG }];
  return catalogueId ? (findCatalogueFood(catalogueId)?.portions ?? []) : [];
}
