import { listNames, type CatalogueFood } from '@mesura/core/catalogue/food';
import { termsOf } from '@mesura/core/catalogue/words';

const FILLER_TERMS = new Set(
  termsOf('original classic flavored flavor brand premium breakfast cereal candy snack soda'),
);
/** Below this, unrelated drinks have equal nutrients. */
const MIN_DISTINCTIVE_KCAL = 5;

const listKeyTerms = (name: string) =>
  [...new Set(termsOf(name))].filter((term) => !FILLER_TERMS.has(term)).sort();

const isSubset = (terms: string[], otherTerms: string[]) =>
  terms.every((term) => otherTerms.includes(term));

/**
 * Drops each of `candidates` that repeats one of `existingFoods` or an earlier candidate: its name
 * has the same words, or its nutrients are equal and one name has all the words of the other.
 */
export function removeNearDuplicates(candidates: CatalogueFood[], existingFoods: CatalogueFood[]) {
  const nameKeys = new Set<string>();
  const namesByNutrients = new Map<string, string[][]>();
  const buildNutrientKey = ({ per100g }: CatalogueFood) =>
    [per100g.kcal, per100g.proteinG, per100g.carbsG, per100g.fatG].map(Math.round).join();

  function registerFood(food: CatalogueFood) {
    const displayNames = [food.name.en, food.regionalNames?.['en-US'] ?? food.name.en];
    displayNames.forEach((name) => nameKeys.add(listKeyTerms(name).join()));
    const key = buildNutrientKey(food);
    const names = listNames(food, 'en').map(listKeyTerms);
    namesByNutrients.set(key, [...(namesByNutrients.get(key) ?? []), ...names]);
  }

  function isDuplicate(food: CatalogueFood) {
    const terms = listKeyTerms(food.name.en);
    if (nameKeys.has(terms.join())) return true;
    if (food.per100g.kcal < MIN_DISTINCTIVE_KCAL) return false;
    const names = namesByNutrients.get(buildNutrientKey(food)) ?? [];
    return names.some((otherTerms) => isSubset(terms, otherTerms) || isSubset(otherTerms, terms));
  }

  existingFoods.forEach(registerFood);
  return candidates.filter((food) => {
    if (isDuplicate(food)) return false;
    registerFood(food);
    return true;
  });
}
