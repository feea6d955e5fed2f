import { findCatalogueFood, searchCatalogue } from '../catalogue/catalogue';
import type { Language } from '../language';
import { buildNameKey } from '../recognition/mealItem';
import type { ReviewFood } from './review';

export type SourceTag = 'usda' | 'estimate' | 'label' | 'user';

/** The origin of a food's nutrients. A catalogue recipe is an estimate, not a USDA measurement. */
export function getSourceTag({ nutrientSource, catalogueId, barcode }: ReviewFood): SourceTag {
  if (barcode) return 'label';
  if (nutrientSource !== 'catalogue') return nutrientSource;
  const isRecipe = !!catalogueId && !findCatalogueFood(catalogueId)?.description;
  return isRecipe ? 'estimate' : 'usda';
}

/** Returns the catalogue food to offer when `food` is renamed to `name`, if it is another food. */
export function findRenamedFood(
  food: ReviewFood,
  name: string,
  language: Language,
): ReviewFood | undefined {
  if (buildNameKey(name) === buildNameKey(food.name)) return undefined;
  const [match] = searchCatalogue(name, language, 1);
  if (!match || match.id === food.catalogueId) return undefined;
  const { id: catalogueId, kind, per100g } = match;
  return { name: match.name[language], kind, per100g, catalogueId, nutrientSource: 'catalogue' };
}
