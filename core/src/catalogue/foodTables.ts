import type { CatalogueFood } from './food';
import { decodeFood, decodeFoodId } from './foodRecord';
import bundle from './foods.generated.json';
import { createIndexedMatcher } from './matcher';

/** Records are decoded on access, so loading this module does no work per food. */
function createFoodTable(records: string[]) {
  // Lookups by id are mostly for search results, which are already decoded.
  const decodedFoods = new Map<string, CatalogueFood>();

  function decodeRecord(record = '') {
    const food = decodedFoods.get(decodeFoodId(record)) ?? decodeFood(record, bundle.phrases);
    decodedFoods.set(food.id, food);
    return food;
  }

  return {
    getByIndex: (index: number) => decodeRecord(records[index]),
    getAll: () => records.map(decodeRecord),
    findById(id: string) {
      if (decodedFoods.has(id)) return decodedFoods.get(id);
      const record = records.find((candidate) => decodeFoodId(candidate) === id);
      return record ? decodeRecord(record) : undefined;
    },
  };
}

/** The foods labelled in both languages. Of two with the same name, the more common is first. */
export const everydayFoods = createFoodTable(bundle.everyday);
/** The remaining USDA foods, named only by their English description. */
export const otherFoods = createFoodTable(bundle.others);

export const everydayMatcher = {
  en: () => createIndexedMatcher(bundle.indexes.en, everydayFoods.getByIndex),
  es: () => createIndexedMatcher(bundle.indexes.es, everydayFoods.getByIndex),
};
export const descriptionMatcher = createIndexedMatcher(
  bundle.indexes.others,
  otherFoods.getByIndex,
);
