import type { CatalogueFood } from './food';
import { decodeFood, decodeFoodId } from './foodRecord';
import bundle from './foods.generated.json';
import { createIndexedMatcher } from './matcher';

// Lookups by id are mostly for search results, which are already decoded.
const decodedFoods = new Map<string, CatalogueFood>();

/** Records are decoded on access, so loading this module does no work per food. */
function createFoodTable(records: string[], spanishNames: string[] = []) {
  function getByIndex(index: number) {
    const record = records[index] ?? '';
    const food =
      decodedFoods.get(decodeFoodId(record)) ??
      decodeFood(record, bundle.phrases, spanishNames[index]);
    decodedFoods.set(food.id, food);
    return food;
  }

  return {
    getByIndex,
    getAll: () => records.map((_, index) => getByIndex(index)),
    findById(id: string) {
      const index = records.findIndex((record) => decodeFoodId(record) === id);
      return index < 0 ? undefined : getByIndex(index);
    },
  };
}

/** The foods labelled in both languages. Of two with the same name, the more common is first. */
export const everydayFoods = createFoodTable(bundle.everyday, bundle.everydaySpanishNames);
/** The remaining USDA foods, named only by their English description. */
export const otherFoods = createFoodTable(bundle.others);

export const findCatalogueFood = (id: string) =>
  decodedFoods.get(id) ?? everydayFoods.findById(id) ?? otherFoods.findById(id);

export const everydayMatcher = {
  en: () => createIndexedMatcher(bundle.indexes.en, everydayFoods.getByIndex),
  es: () => createIndexedMatcher(bundle.indexes.es, everydayFoods.getByIndex),
};
export const descriptionMatcher = createIndexedMatcher(
  bundle.indexes.others,
  otherFoods.getByIndex,
);
