import { isUsdaId } from '../catalogue/food';
import type { FoodLibrary } from '../catalogue/library';
import { searchLibrary } from '../catalogue/searchLibrary';
import { buildLibraryPortion, markCatalogueValues } from '../diary/searchResult';
import type { Language } from '../language';
import { buildNameKey } from '../recognition/mealItem';
import { createFoodFromPortion, type ReviewFood } from './review';

export type SourceTag = 'usda' | 'estimate' | 'label' | 'user';

/** The origin of a food's nutrients. A catalogue recipe is an estimate, not a USDA measurement. */
export function getSourceTag({ nutrientSource, catalogueId, barcode }: ReviewFood): SourceTag {
  if (barcode) return 'label';
  if (nutrientSource !== 'catalogue') return nutrientSource;
  const isRecipe = !!catalogueId && !isUsdaId(catalogueId);
  return isRecipe ? 'estimate' : 'usda';
}

/** Returns the catalogue food to offer when `food` is renamed to `name`, if it is another food. */
export async function findRenamedFood(
  library: FoodLibrary,
  food: ReviewFood,
  name: string,
  language: Language,
): Promise<ReviewFood | undefined> {
  if (buildNameKey(name) === buildNameKey(food.name)) return undefined;
  const [match] = (await searchLibrary(library, name, { language }, 1)).matches;
  if (!match || match.food.id === food.catalogueId) return undefined;
  const portion = buildLibraryPortion(match.food, { language });
  return createFoodFromPortion(markCatalogueValues(portion, match.food));
}
