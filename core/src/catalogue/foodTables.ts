import type { CatalogueFood } from './food';
import { decodeFood, decodeFoodId } from './foodRecord';
import bundle from './foods.generated.json';
import { createIndexedMatcher } from './matcher';

// Lookups by id are mostly for search results, which are already decoded.
const decodedFoods = new Map<string, CatalogueFood>();

function decodeRecord(record = '') {
  const food = decodedFoods.get(decodeFoodId(record)) ?? decodeFood(record, bundle.phrases);
  decodedFoods.set(food.id, food);
  return food;
}

export function findCatalogueFood(id: string): CatalogueFood | undefined {
  if (decodedFoods.has(id)) return decodedFoods.get(id);
  const hasId = (record: string) => decodeFoodId(record) === id;
  const record = bundle.everyday.find(hasId) ?? bundle.others.find(hasId);
  return record ? decodeRecord(record) : undefined;
}

/** Records are decoded on access, so loading this module does no work per food. */
function createFoodTable(records: string[]) {
  return {
    getByIndex: (index: number) => decodeRecord(records[index]),
    getAll: () => records.map(decodeRecord),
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
