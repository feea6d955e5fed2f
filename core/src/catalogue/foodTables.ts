import { decodeFood, decodeFoodId } from './foodRecord';
import bundle from './foods.generated.json';
import { createIndexedMatcher } from './matcher';

/** Records are decoded on access, so loading this module does no work per food. */
function createFoodTable(records: string[]) {
  const decodeRecord = (record = '') => decodeFood(record, bundle.phrases);
  let recordsById: Map<string, string> | undefined;
  return {
    getByIndex: (index: number) => decodeRecord(records[index]),
    getAll: () => records.map(decodeRecord),
    findById(id: string) {
      recordsById ??= new Map(records.map((record) => [decodeFoodId(record), record]));
      const record = recordsById.get(id);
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
