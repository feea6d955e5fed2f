import { listNames, type LibraryFood } from '@mesura/core/catalogue/food';
import type { IndexedName } from '@mesura/core/catalogue/library';
import { termsOf } from '@mesura/core/catalogue/words';
import { languages } from '@mesura/core/language';
import { foldText } from '@mesura/core/text';

const ESTIMATE_SUFFIX = / \(estima(te|do)\)$/;

function listIndexedNames(food: LibraryFood): IndexedName[] {
  const { id: foodId, source } = food;
  const isTranslated = source === 'everyday' || food.name.es !== food.name.en;
  const isLanguageNeutral = !isTranslated && (source === 'branded' || source === 'product');
  const regionalNames = Object.values(food.regionalNames ?? {}).map(foldText);
  return (isTranslated ? languages : (['en'] as const)).flatMap((language) =>
    listNames(food, language).map((name, position) => ({
      foodId,
      source,
      language: isLanguageNeutral ? null : language,
      position,
      isDisplayed: position === 0 || regionalNames.includes(foldText(name)),
      terms: [...new Set(termsOf(name.replace(ESTIMATE_SUFFIX, '')))],
    })),
  );
}

/**
 * Lists every name in the order in which search takes its candidates: products as given, which is
 * by popularity, and other foods by the length of the name.
 */
export function indexNames(foods: LibraryFood[]): IndexedName[] {
  const getSortKey = ({ source, terms }: IndexedName) => (source === 'product' ? 0 : terms.length);
  return foods.flatMap(listIndexedNames).sort((a, b) => getSortKey(a) - getSortKey(b));
}

/** Returns the terms of `foods` in their order. Products are excluded, since their names have typos. */
export function listSpellingTerms(foods: LibraryFood[]): string[] {
  const names = foods.filter(({ source }) => source !== 'product').flatMap(listIndexedNames);
  return [...new Set(names.flatMap(({ terms }) => terms))];
}
